import { check } from '@runut/domain/problem/validate';
import type { z } from 'zod';
import type { ImportCause } from './causes';
import { isBlank, type Cell, type Row } from './columns';
import type { Table } from './table';

/** Something to say about a cell, or about a whole row. */
export interface Remark {
  row: number;
  /** The column's letter and heading, such as `C · Luas`. */
  column: string;
  value: string;
  cause: ImportCause;
}

/** One row of a table, read by field. It keeps the first thing wrong with each cell. */
export interface RowReader {
  number: number;
  has(field: string): boolean;
  cell(field: string): Cell;
  text(field: string): string;
  /** The row cannot be imported. */
  refuse(field: string, cause: ImportCause): void;
  /** The row can, but the sysadmin should know. */
  note(field: string, cause: ImportCause): void;
  /** The clean record, unless the schema or anything before it has refused the row. */
  parse<Value>(schema: z.ZodType<Value>, input: object): Value | undefined;
}

const WHOLE_ROW = '';
const SHOWN_CHARACTERS = 80;
const FORMULA_ERROR = /^#(N\/A|NAME\?|(REF|VALUE|DIV\/0|NUM|NULL)!)$/;

const letterOf = (index: number): string =>
  (index >= 26 ? letterOf(Math.floor(index / 26) - 1) : '') +
  String.fromCharCode(65 + (index % 26));

/** Without the `'…` or `="…"` that people put around digits to keep them as text. */
const textOf = (cell: Cell): string =>
  cell instanceof Date
    ? JSON.stringify(cell).slice(1, 11)
    : String(cell ?? '')
        .trim()
        .replace(/^['’`](?=[-\d])|^="(.*)"$/, '$1');

/** Enough to recognise a cell by. A terminal's output may be logged, so a NIK keeps only its end. */
const excerptOf = (text: string) =>
  text.replace(/\d{12}(?=\d{4})/g, '…').slice(0, SHOWN_CHARACTERS);

function damageTo(cell: Cell): ImportCause | undefined {
  if (cell instanceof Date) return { code: 'became_a_date' };
  if (/[\0\ufffd]/.test(String(cell))) return { code: 'not_utf8' };
  return FORMULA_ERROR.test(String(cell)) ? { code: 'formula_error' } : undefined;
}

export function readRow(
  { header: { headings, known }, isCsv }: Table,
  { number, cells }: Row,
  tell: (kind: 'problems' | 'notes', remark: Remark) => void,
): RowReader {
  const refused: string[] = [];
  const placeOf = (wanted: string) => headings.findIndex(({ field }) => field === wanted);
  const cell = (field: string) => cells[placeOf(field)] ?? null;
  const text = (field: string) => textOf(cell(field));

  function remark(field: string, cause: ImportCause): Remark {
    const heading = headings[placeOf(field)];
    const column = heading ? `${letterOf(placeOf(field))} · ${heading.text}` : '';
    const value = field === WHOLE_ROW ? cells.map(textOf).filter(Boolean).join(' | ') : text(field);
    return { row: number, column, value: excerptOf(value), cause };
  }

  function refuse(field: string, cause: ImportCause): void {
    if (refused.includes(field) || refused.includes(WHOLE_ROW)) return;
    refused.push(field);
    tell('problems', remark(field, cause));
  }

  if (isCsv && !cells.slice(headings.length).every(isBlank)) {
    refuse(WHOLE_ROW, { code: 'extra_cells' });
  }
  if (cells.filter((each) => !isBlank(each)).length <= known / 3) {
    refuse(WHOLE_ROW, { code: 'mostly_empty' });
  }
  for (const [place, { field }] of headings.entries()) {
    const damage = field && damageTo(cells[place] ?? null);
    if (damage) refuse(field, damage);
  }

  return {
    number,
    has: (field) => placeOf(field) >= 0,
    cell,
    text,
    refuse,
    note: (field, cause) => tell('notes', remark(field, cause)),
    parse(schema, input) {
      const { value, fields = {} } = check(schema, input);
      for (const [field, cause] of Object.entries(fields)) refuse(field, cause);
      return refused.length === 0 ? value : undefined;
    },
  };
}
