import { once } from 'node:events';
import { Readable } from 'node:stream';
import { Worker } from 'node:worker_threads';
import { Parse, type Entry } from 'unzipper-esm';
import { serverPath } from '../paths';
import { FileRefusal } from './causes';
import { isBlank, type Cell, type Row } from './columns';
import { MAX_CELLS, MAX_UNPACKED_BYTES } from './limits';

export interface Sheet {
  name: string;
  rows: Row[];
}

// XLSX is a zip archive. The second form is the older XLS, or an XLSX with a password.
const SIGNATURES = ['504b0304', 'd0cf11e0'];

export const isWorkbook = (bytes: Buffer): boolean =>
  SIGNATURES.includes(bytes.toString('hex', 0, 4));

// The address of a row (`r="7"`) or a cell (`r="C7"`), and whether the tag is an empty cell's.
const ADDRESS = /\br\s*=\s*["']([A-Z]{0,9})([^"']{0,20})["']((?: s="\d+")?(?: t="\w+")? ?\/>)?/g;

const columnNumber = (letters: string) =>
  Array.from(letters).reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

/** The reader fills every gap, so one stray cell far away costs it the whole rectangle. */
function cellsSpanned(sheetXml: string): number {
  let [rows, filledRows, filledColumns] = [0, 0, 0];
  for (const [, letters, digits, isEmpty] of sheetXml.matchAll(ADDRESS)) {
    rows = Math.max(rows, Number(digits) || Infinity);
    if (!letters || isEmpty) continue;
    filledRows = rows;
    filledColumns = Math.max(filledColumns, columnNumber(letters));
  }
  return Math.max(rows, filledRows * filledColumns);
}

/** Unpacks as the reader will, and stops as soon as it comes to too much. */
const assertModest = (bytes: Buffer) =>
  new Promise((resolve, reject) => {
    let [declared, unpacked, cells] = [0, 0, 0];

    function measure(part: Entry & { vars: { uncompressedSize?: number } }): void {
      let xml = '';
      function check(): void {
        if (Math.max(declared, unpacked) <= MAX_UNPACKED_BYTES && cells <= MAX_CELLS) return;
        reject(new FileRefusal('workbook_too_large'));
        part.pause();
        archive.destroy();
      }
      // The reader sets aside what a part declares, and unpacks what it really holds.
      declared += part.vars.uncompressedSize ?? 0;
      part.on('error', reject);
      part.on('data', (piece: Buffer) => {
        unpacked += piece.length;
        xml += piece.toString('latin1');
        check();
      });
      part.on('end', () => {
        if (/<(\w+:)?sheetData\b/.test(xml)) cells += cellsSpanned(xml);
        xml = '';
        check();
      });
    }

    const archive = Parse().on('entry', measure).on('error', reject).on('finish', resolve);
    Readable.from(bytes).pipe(archive);
  });

async function parseInThread(bytes: Buffer) {
  const worker = new Worker(serverPath('workers/read-workbook.js'), {
    workerData: bytes,
    execArgv: [],
    resourceLimits: { maxYoungGenerationSizeMb: 4, maxOldGenerationSizeMb: 200 },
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
