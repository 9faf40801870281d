import type { FeedPage } from '@runut/domain/sync/feed';
import type { Transaction } from '../database/database';
import { AMONG } from '../database/records';

// The server knows a restore by the phone's cursor, but a write can be newer than that cursor. So
// each accepted write leaves a receipt, until a pull shows that the server still has it.

export const DELETED = Number.MAX_SAFE_INTEGER;

/** A photo has no version: it is there or it is not. */
export const versionOf = (record: object | null): number =>
  record ? ((record as { version?: number }).version ?? 1) : 0;

export const keepReceipt = (tx: Transaction, id: string, version: number) =>
  tx.run('INSERT OR REPLACE INTO receipts VALUES (?, ?)', [id, version]);

/** Clears the receipts that a page bears out, and says whether it belies any. */
export async function checkReceipts(tx: Transaction, page: FeedPage, isWholePull: boolean) {
  const receipts = await tx.all<{ id: string; version: number }>('SELECT * FROM receipts');
  if (receipts.length === 0) return { hasLostWrites: false };

  const pulled = new Map<string, number>();
  for (const record of Object.values(page.changed).flat()) pulled.set(record.id, versionOf(record));
  for (const id of Object.values(page.deleted).flat()) pulled.set(id, DELETED);

  const open = receipts
    .filter(({ id, version }) => (pulled.get(id) ?? 0) < version)
    .map(({ id }) => id);
  await tx.run(`DELETE FROM receipts WHERE id NOT ${AMONG}`, [JSON.stringify(open)]);
  return { hasLostWrites: open.some((id) => isWholePull || pulled.has(id)) };
}
