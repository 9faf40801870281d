import type { ConsoleLanguage } from '../console/language';
import type { Queryable } from '../database/database';
import type { PasswordSlip } from '../users/administration';
import type { Columns } from './columns';
import type { RowReader } from './row-reader';

export const IMPORT_KINDS = ['users', 'orchards'] as const;
export type KindName = (typeof IMPORT_KINDS)[number];

export interface Run {
  /** Null for a command run in a terminal. */
  actorId: string | null;
  /** Also gives a new password to each listed account that still has a temporary one. */
  renewPasswords: boolean;
  onProgress(rowsDone: number): Promise<void> | void;
}

/** What importing a file would do. */
export interface Plan {
  added: number;
  existing: number;
  renewable: number;
  /** The first new records as they were understood, by field. */
  sample: Record<string, string | number>[];
  /** Does the slow work that needs no transaction, and gives the write that does. */
  prepare(run: Run): Promise<{ slips: PasswordSlip[]; write(tx: Queryable): Promise<void> }>;
}

/** One kind of record that a file can hold. */
export interface ImportKind {
  columns: Columns;
  maxRows: number;
  plan(db: Queryable, batches: Iterable<RowReader[]>, language: ConsoleLanguage): Promise<Plan>;
}

export const SAMPLE_SIZE = 10;

/** Refuses each row whose value in this column an earlier row had. */
export function uniqueColumn(field: string, tidy: (text: string) => string) {
  const firstRows = new Map<string, number>();
  return (row: RowReader): void => {
    const value = tidy(row.text(field));
    const first = firstRows.get(value);
    if (first) row.refuse(field, { code: 'repeated_row', params: { row: String(first) } });
    else if (value) firstRows.set(value, row.number);
  };
}

/** An import never changes a record, so it says where the file differs from one. */
export function noteDifferences<Field extends string>(
  row: RowReader,
  fields: readonly Field[],
  given: Partial<Record<Field, unknown>>,
  kept: Partial<Record<Field, unknown>>,
): void {
  for (const field of fields) {
    if (given[field] !== kept[field]) row.note(field, { code: 'kept_as_is' });
  }
}
