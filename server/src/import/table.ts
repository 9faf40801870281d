import type { ConsoleLanguage } from '../console/language';
import { FileRefusal } from './causes';
import { isBlank, type Columns, type Row } from './columns';
import { readCsv } from './csv';
import { assertComplete, findHeader, missingColumns, type Header } from './header';
import { MAX_FILE_BYTES, MAX_FILE_MEGABYTES } from './limits';
import { isWorkbook, readWorkbook } from './workbook';

export interface Table {
  header: Header;
  rows: Row[];
  isCsv: boolean;
}

const TOTAL = /^((sub|grand) ?)?(jumlah|total)( total)?:?$/i;

/** A repeat of the headings, the column numbers below them, a total, or a number on a blank line. */
function isFurniture({ cells }: Row, { headings }: Header): boolean {
  const texts = cells.map((cell) => String(cell ?? '').trim());
  // Every record has an email, so a row with one is never passed over.
  if (texts.some((text) => text.includes('@'))) return false;
  const filled = texts.filter(Boolean);
  return (
    headings.every(({ text, field }, at) => !field || texts[at] === text) ||
    headings.every(({ field }, at) => !field || isBlank(cells[at])) ||
    (filled.length > 1 && filled.every((text, at) => text.replace(/[-()]/g, '') === `${at + 1}`)) ||
    TOTAL.test(filled[0] ?? '')
  );
}

/** Finds the one table of a CSV or XLSX file, or refuses the file with the cause. */
export async function readTable(
  bytes: Buffer,
  { columns, maxRows }: { columns: Columns; maxRows: number },
  language: ConsoleLanguage,
): Promise<Table> {
  if (bytes.length > MAX_FILE_BYTES) {
    throw new FileRefusal('file_too_large', { megabytes: MAX_FILE_MEGABYTES });
  }
  const isCsv = !isWorkbook(bytes);
  const sheets = isCsv
    ? [{ name: '', rows: await readCsv(bytes, columns, maxRows) }]
    : await readWorkbook(bytes);

  const tables = sheets.flatMap(({ name, rows }) => {
    const header = findHeader(rows, columns);
    if (!header) return [];
    const isRecord = (row: Row) => row.number > header.lastRowNumber && !isFurniture(row, header);
    return { name, header, rows: rows.filter(isRecord) };
  });
  tables.sort((a, b) => b.header.known - a.header.known);
  const [table = tables[0], rival] = tables.filter(
    ({ header, rows }) => rows.length > 0 && missingColumns(header, columns).length === 0,
  );
  if (table && rival) {
    throw new FileRefusal('several_sheets', { first: table.name, second: rival.name });
  }
  const { header, rows = [] } = table ?? {};
  assertComplete(header, columns, language);
  if (rows.length === 0) throw new FileRefusal('no_rows');
  if (rows.length > maxRows) throw new FileRefusal('too_many_rows', { max: maxRows });
  return { header, rows, isCsv };
}
