import type { ConsoleLanguage } from '../console/language';
import { FileRefusal } from './causes';
import { lookUp, type Column, type Columns, type Row } from './columns';
import { MAX_TITLE_ROWS } from './limits';

export interface Header {
  rowNumber: number;
  /** The next row's number where the headings take two. */
  lastRowNumber: number;
  /** Each column's heading as the file has it, and the field that it stands for, if any. */
  headings: { text: string; field: string | undefined }[];
  known: number;
}

const countFields = (headings: Header['headings']) =>
  new Set(headings.flatMap(({ field }) => field ?? [])).size;

/** Takes in a second row of headings, as where "Koordinat" spans "Lintang" and "Bujur". */
function withSubheadings(top: Header, below: Header | undefined): Header {
  const isRecord = below?.headings.some(({ text }) => text.includes('@'));
  if (!below || below.known < 2 || isRecord) return top;
  const headings = [...top.headings];
  for (const [at, heading] of below.headings.entries()) {
    const isNew = heading.field && top.headings.every(({ field }) => field !== heading.field);
    if (isNew || !headings[at]) headings[at] = heading;
  }
  return { ...top, lastRowNumber: below.rowNumber, headings, known: countFields(headings) };
}

/** The row near the top that names the most columns. One name alone may be part of a title. */
export function findHeader(rows: Row[], columns: Columns): Header | undefined {
  const fieldOf = lookUp(Object.keys(columns), (field) => {
    const { heading = {}, aliases = [] } = columns[field] ?? {};
    return [...Object.values<string>(heading), ...aliases];
  });
  const candidates = rows.slice(0, MAX_TITLE_ROWS + 1).map(({ number, cells }) => {
    const texts = cells.map((cell) => String(cell ?? '').trim());
    const headings = texts.map((text) => ({ text, field: fieldOf(text) }));
    return { rowNumber: number, lastRowNumber: number, headings, known: countFields(headings) };
  });
  const [best] = candidates.filter(({ known }) => known > 1).sort((a, b) => b.known - a.known);
  return best && withSubheadings(best, candidates[candidates.indexOf(best) + 1]);
}

export function missingColumns(header: Header | undefined, columns: Columns): Column[] {
  const has = (wanted = '') => header?.headings.some(({ field }) => field === wanted);
  return Object.entries(columns)
    .filter(([field, { optional, or }]) => !optional && !has(field) && !has(or))
    .map(([, column]) => column);
}

/** Refuses a header that lacks a column, or has two for one field. */
export function assertComplete(
  header: Header | undefined,
  columns: Columns,
  language: ConsoleLanguage,
): asserts header is Header {
  const found = new Map<string | undefined, string>();
  for (const { text, field } of header?.headings ?? []) {
    const first = found.get(field);
    if (first) throw new FileRefusal('repeated_column', { first, second: text });
    if (field) found.set(field, text);
  }
  const missing = missingColumns(header, columns)
    .map(({ heading }) => heading[language])
    .join(', ');
  if (!header) throw new FileRefusal('no_header', { columns: missing });
  if (missing) {
    throw new FileRefusal('missing_columns', { row: String(header.rowNumber), columns: missing });
  }
}
