import type { Transaction } from '../database/database';
import type { Entry, Step } from '../database/outbox';
import { TABLES } from '../database/records';
import { KEEP_SENT_MS } from './photo-files';

// A deleted record can come back: with a restore, from the user's other phone after one, or by a
// request that was given up on and arrived all the same. So deletions are remembered for a while.

export async function noteDeletion(
  tx: Transaction,
  { kind, action, recordId, title, needs }: Entry,
) {
  await tx.run('DELETE FROM sent_deletions WHERE sent_at < ?', [Date.now() - KEEP_SENT_MS]);
  await tx.run('INSERT OR REPLACE INTO sent_deletions VALUES (?, ?, ?)', [
    recordId,
    JSON.stringify({ kind, action, recordId, title, needs }),
    Date.now(),
  ]);
}

const IS_BACK = Object.values(TABLES)
  .map((table) => `EXISTS (SELECT 1 FROM ${table} WHERE id = record_id)`)
  .join(' OR ');

/** The deletions to send again, in their old order. Each is given once. */
export async function takeUndoneDeletions(tx: Transaction): Promise<Step[]> {
  const rows = await tx.all<{ step: string }>(
    `SELECT step FROM sent_deletions WHERE ${IS_BACK} ORDER BY rowid`,
  );
  if (rows.length > 0) await tx.run(`DELETE FROM sent_deletions WHERE ${IS_BACK}`);
  return rows.map(({ step }) => JSON.parse(step) as Step);
}
