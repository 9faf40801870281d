import { finished, pipeline } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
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
async function split(bytes: Buffer, delimiter: string, maxRows: number, fromLine = 1) {
  const rows: Row[] = [];
  let [number, cellCount] = [0, 0];
  const parser = parse({
    delimiter,
    from_line: fromLine,
    record_delimiter: ['\r\n', '\n', '\r'],
    ltrim: delimiter !== '\t',
    relax_quotes: true,
    relax_column_count: true,
    ignore_last_delimiters: MAX_CSV_COLUMNS,
    max_record_size: MAX_CSV_ROW_CHARACTERS,
  });
  parser.on('data', (cells: string[]) => {
    number += 1;
    if (!cells.every(isBlank)) {
      rows.push({ number, cells });
      cellCount += cells.length;
    }
    if (number > MAX_CSV_ROWS || cellCount > MAX_CELLS) {
      parser.destroy(new FileRefusal('too_many_rows', { max: maxRows }));
    }
  });
  try {
    await pipeline(piecesOf(bytes), parser);
    await finished(parser);
    return { rows };
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    return { rows, brokenAt: parser.info.records + 1 };
  }
}

/** The file's filled rows. Its separator is the one under which the most headings are known. */
export async function readCsv(file: Buffer, columns: Columns, maxRows: number): Promise<Row[]> {
  // Decoded first, because the parser trims and splits by the byte, which garbles UTF-16.
  const bytes = Buffer.from(legacyHookDecode(file));
  let best = { separator: '', known: 0, rowNumber: 1 };
  for (const separator of SEPARATORS) {
    const top = await split(bytes.subarray(0, PIECE_BYTES), separator, maxRows);
    const header = findHeader(top.rows, columns);
    if (header && header.known > best.known) best = { separator, ...header };
  }
  if (best.known === 0) return [];

  // The title is left out, because the parser is far slower on rows unlike its first in length.
  const { rows, brokenAt } = await split(bytes, best.separator, maxRows, best.rowNumber);
  const leftOut = best.rowNumber - (findHeader(rows, columns)?.rowNumber ?? 1);
  if (brokenAt) throw new FileRefusal('unreadable_csv', { row: String(leftOut + brokenAt) });
  for (const row of rows) row.number += leftOut;
  return rows;
}
