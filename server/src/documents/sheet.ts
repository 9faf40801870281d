import { sumKg } from '@runut/domain/input/weight';
import { inAllLanguages } from '@runut/domain/label/wording';
import { LANGUAGES, type Trilingual } from '@runut/domain/languages';
import type { CellObject, FileContent, Row, Sheet } from 'write-excel-file/node';
import { WORDS } from './wording';

const HEADING_STYLE = {
  fontWeight: 'bold',
  textColor: '#FFFFFF',
  backgroundColor: '#101828',
  wrap: true,
  alignVertical: 'top',
  height: 48,
} as const;

/** The Text format keeps `=1+1` or `0012` as typed, even after someone edits the cell. */
export const text = (value: string): CellObject => ({ value, type: String, format: '@' });

export const words = (value: Trilingual): CellObject => text(inAllLanguages(value));

export const day = (value: string): CellObject => ({
  value: new Date(value),
  type: Date,
  format: 'yyyy-mm-dd',
  align: 'left',
});

export interface Column<Item> {
  caption: Trilingual;
  /** In characters. */
  width: number;
  cell(item: Item): CellObject | number | null;
  summed?: true;
}

interface Table<Item> {
  name: string;
  title: Trilingual;
  /** What stands between the title and the table. */
  facts: [Trilingual, CellObject][];
  columns: Column<Item>[];
  items: Item[];
}

function totalsRow<Item>({ columns, items }: Table<Item>): Row {
  const style = { fontWeight: 'bold', topBorderStyle: 'thin' } as const;
  return columns.map(({ cell, summed }, place) => {
    if (summed) return { ...style, value: sumKg(items.map((item) => Number(cell(item)))) };
    return place === 0 ? { ...words(WORDS.total), ...style } : style;
  });
}

/** A title, some facts, and a table that can be filtered, with its totals below. */
export function sheetOf<Item>(table: Table<Item>): Sheet<FileContent> {
  const { name, title, facts, columns, items } = table;
  const top: Row[] = [
    [{ ...words(title), fontWeight: 'bold', fontSize: 16 }],
    // A trilingual caption runs on into the empty cell beside it.
    ...facts.map(([caption, value]): Row => [
      { ...words(caption), fontWeight: 'bold' },
      null,
      value,
    ]),
    [],
    columns.map(({ caption }) => ({
      ...text(LANGUAGES.map((language) => caption[language]).join('\n')),
      ...HEADING_STYLE,
    })),
  ];
  const rows = items.map((item) => columns.map(({ cell }) => cell(item)));
  return {
    sheet: name,
    // The empty row keeps Excel from sorting the totals in with the rest.
    data: [...top, ...rows, [], totalsRow(table)],
    columns: columns.map(({ width }) => ({ width })),
    orientation: 'landscape',
    autoFilter: {
      from: { row: top.length, column: 1 },
      to: { row: top.length + rows.length, column: columns.length },
    },
  };
}
