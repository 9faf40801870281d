import sql, { empty, type Sql } from 'sql-template-tag';

/** A part of a statement that is there only when an optional filter is. */
export const when = <Value>(value: Value | undefined, part: (value: Value) => Sql): Sql =>
  value === undefined ? empty : part(value);

/** A pattern for `LIKE` that finds this text anywhere, taken literally. */
export const containing = (text: string): string => `%${text.replace(/[\\%_]/g, '\\$&')}%`;

/** A timestamp for JSON built in SQL, spelled as the API spells every other. */
export const isoTime = (column: Sql): Sql =>
  sql`to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** What every edit of a versioned record sets. */
export const NEXT_VERSION = sql`version = version + 1, updated_at = now()`;
