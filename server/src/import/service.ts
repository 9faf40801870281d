import type { ConsoleLanguage } from '../console/language';
import type { Queryable } from '../database/database';
import { accountImport } from './accounts';
import type { ImportKind, KindName, Plan } from './kind';
import { orchardImport } from './orchards';
import { readRow, type Remark } from './row-reader';
import { readTable } from './table';

export const KINDS: Record<KindName, ImportKind> = {
  users: accountImport,
  orchards: orchardImport,
};

// Few enough rows that other requests barely wait for a batch.
const BATCH_SIZE = 200;
const MAX_LISTED_REMARKS = 2000;

interface Remarks {
  count: number;
  /** The first of them, in row order. */
  listed: Remark[];
}

/** What a file holds, and what is wrong with it. */
export interface Report extends Omit<Plan, 'prepare'> {
  rows: number;
  ignoredColumns: string[];
  problems: Remarks;
  notes: Remarks;
}

/** Reads and checks a file, and writes nothing. `prepare` is there only if all of it can go in. */
export async function planImport(
  db: Queryable,
  kind: KindName,
  bytes: Buffer,
  language: ConsoleLanguage,
): Promise<{ report: Report; prepare?: Plan['prepare'] }> {
  const table = await readTable(bytes, KINDS[kind], language);
  const rows = table.rows.length;
  const remarks: Pick<Report, 'problems' | 'notes'> = {
    problems: { count: 0, listed: [] },
    notes: { count: 0, listed: [] },
  };
  function tell(list: keyof typeof remarks, remark: Remark): void {
    remarks[list].count += 1;
    if (remarks[list].count <= MAX_LISTED_REMARKS) remarks[list].listed.push(remark);
  }
  function* batches() {
    // Taken out of the table, so that each batch's memory is free once it has been read.
    while (table.rows.length > 0) {
      yield table.rows.splice(0, BATCH_SIZE).map((row) => readRow(table, row, tell));
    }
  }

  const { prepare, ...plan } = await KINDS[kind].plan(db, batches(), language);
  for (const { listed } of Object.values(remarks)) {
    listed.sort((a, b) => a.row - b.row || a.column.localeCompare(b.column));
  }
  const ignoredColumns = table.header.headings.flatMap(({ text, field }) =>
    text && !field ? text : [],
  );
  const report = { ...plan, ...remarks, rows, ignoredColumns };
  return report.problems.count > 0 ? { report } : { report, prepare };
}

/** How many rows a run has to get through. */
export const rowsToDo = (report: Report, renewPasswords: boolean): number =>
  report.added + (renewPasswords ? report.renewable : 0);
