import { pipeline } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';
import { CsvError, parse } from 'csv-parse';
import { FileRefusal } from './causes';
import { isBlank, type Columns, type Row } from './columns';
import { findHeader } from './header';
import { MAX_CELLS, MAX_CSV_COLUMNS, MAX_CSV_ROW_CHARACTERS, MAX_CSV_ROWS } from './limits';

const SEPARATORS = [',', ';', '\t', '|'];
const PIECE_BYTES = 16_384;

/** Lets other requests in between pieces. */
async function* piecesOf(bytes: Buffer) {
  for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
    yield await setImmediate(bytes.subarray(start, start + PIECE_BYTES));
  }
}

/** The filled rows, up to the one that breaks the format, if any does. */
async function split(bytes: Buffer, delimiter: string, maxRows: number) {
  const rows: Row[] = [];
  let cellCount = 0;
  const parser = parse({
    delimiter,
    bom: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    ltrim: delimiter !== '\t',
    relax_quotes: true,
    relax_column_count: true,
    skip_empty_lines: true,
    ignore_last_delimiters: MAX_CSV_COLUMNS,
    max_record_size: MAX_CSV_ROW_CHARACTERS,
    on_record(cells, { records, empty_lines }) {
      if (!cells.every(isBlank)) {
        rows.push({ number: records + empty_lines, cells });
        cellCount += cells.length;
      }
      if (records > MAX_CSV_ROWS || cellCount > MAX_CELLS) {
        throw new FileRefusal('too_many_rows', { max: maxRows });
      }
      return null;
    },
  });
  try {
    await pipeline(piecesOf(bytes), parser.resume());
    return { rows };
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    return { rows, brokenAt: parser.info.records + parser.info.empty_lines + 1 };
  }
}

/** The file's filled rows. Its separator is the one under which the most headings are known. */
export async function readCsv(bytes: Buffer, columns: Columns, maxRows: number): Promise<Row[]> {
  let best = { separator: '', known: 0 };
  for (const separator of SEPARATORS) {
    const top = await split(bytes.subarray(0, PIECE_BYTES), separator, maxRows);
    const known = findHeader(top.rows, columns)?.known ?? 0;
    if (known > best.known) best = { separator, known };
  }
  if (best.known === 0) return [];

  const { rows, brokenAt } = await split(bytes, best.separator, maxRows);
  if (brokenAt) throw new FileRefusal('unreadable_csv', { row: String(brokenAt) });
  return rows;
}
