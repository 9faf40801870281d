import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { serverPath } from '../paths';
import { FileRefusal } from './causes';
import { isBlank, type Cell, type Row } from './columns';
import { assertModest } from './workbook-size';

export interface Sheet {
  name: string;
  rows: Row[];
}

// XLSX is a zip archive. The second form is the older XLS, or an XLSX with a password.
const SIGNATURES = ['504b0304', 'd0cf11e0'];

export const isWorkbook = (bytes: Buffer): boolean =>
  SIGNATURES.includes(bytes.toString('hex', 0, 4));

async function parseInThread(bytes: Buffer) {
  const worker = new Worker(serverPath('workers/read-workbook.js'), {
    workerData: bytes,
    execArgv: [],
    resourceLimits: { maxYoungGenerationSizeMb: 4, maxOldGenerationSizeMb: 128 },
  });
  const [message] = await Promise.all([once(worker, 'message'), once(worker, 'exit')]);
  return message[0] as { sheet: string; data: Cell[][] }[];
}

/** Every sheet's filled rows. */
export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  try {
    await assertModest(bytes);
    return (await parseInThread(bytes)).map(({ sheet, data }) => ({
      name: sheet,
      rows: data.flatMap((cells, index) =>
        cells.every(isBlank) ? [] : { number: index + 1, cells },
      ),
    }));
  } catch (error) {
    throw error instanceof FileRefusal ? error : new FileRefusal('unreadable_workbook');
  }
}
