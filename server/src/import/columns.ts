import type { Bilingual } from '../console/language';

/** A workbook tells numbers and dates from text. A CSV file has only text. */
export type Cell = string | number | boolean | Date | null;

export interface Row {
  /** As the spreadsheet numbers it. */
  number: number;
  cells: Cell[];
}

export interface Column {
  heading: Bilingual;
  /** Other headings that offices use for it. */
  aliases: string[];
  /** What to put in it, for the template. A column without one is understood but not offered. */
  hint?: Bilingual;
  optional?: true;
  /** The column that may stand in for this one. */
  or?: string;
}

export type Columns = Record<string, Column>;

export const isBlank = (cell: Cell | undefined): boolean => String(cell ?? '').trim() === '';

const squash = (text: string) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');

/** Finds a value by any of its names, whatever their letter case, spaces and punctuation. */
export function lookUp<Value extends string>(
  values: readonly Value[],
  namesOf: (value: Value) => string[],
): (text: string) => Value | undefined {
  const byName = new Map(
    values.flatMap((value) => [value, ...namesOf(value)].map((name) => [squash(name), value])),
  );
  return (text) => byName.get(squash(text));
}
