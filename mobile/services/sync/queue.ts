import type { Reader, Transaction } from '../database/database';
import { deleteEntry, listEntries, type Entry } from '../database/outbox';
import { deleteUpload } from '../database/uploads';
import { withDependents } from './dependencies';
import { rebuild } from './overlay';

/** Drops an entry and all that depends on it. The records go back to what the server has. */
export async function discard(tx: Transaction, entry: Entry): Promise<void> {
  for (const gone of withDependents(entry, await listEntries(tx))) {
    await deleteEntry(tx, gone);
    if (gone.kind === 'photos' && gone.action === 'create') await deleteUpload(tx, gone.recordId);
    await rebuild(tx, gone.kind, gone.recordId);
  }
}

/** How many records and photos are not yet on the server, and how many of them need the user. */
export async function countUnsent(db: Reader) {
  const counts = await db.first<{ unsent: number; failed: number }>(`
    SELECT count(DISTINCT id) AS unsent, count(DISTINCT id) FILTER (WHERE failed) AS failed FROM (
      SELECT record_id AS id, entry -> 'failure' IS NOT NULL AS failed FROM outbox
      UNION ALL
      SELECT photo_id, state = 'failed' FROM uploads WHERE state IN ('queued', 'uploading', 'failed'))`);
  return counts ?? { unsent: 0, failed: 0 };
}
