import type { FeedKind } from '@runut/domain/sync/feed';
import type { Reader, Transaction } from '../database/database';
import { entriesOf, putEntry, type Entry, type Fields, type NewEntry } from '../database/outbox';
import { AMONG, TABLES, type SyncState } from '../database/records';
import { refreshNamesOf } from './borrowed-names';

// A record on the phone is always the server's copy with the outbox replayed over it. Nothing edits
// it directly, so a pull cannot undo an unsent change, and a discarded change leaves no trace.

/** A record as the server last told of it, without any unsent change. */
export async function serverCopyOf(db: Reader, kind: FeedKind, id: string): Promise<Fields | null> {
  const copy = await db.first<{ doc: string | null }>(
    `SELECT doc FROM server_copies WHERE id = ?1
     UNION ALL SELECT doc FROM ${TABLES[kind]} WHERE id = ?1 AND sync_state = 'synced'`,
    [id],
  );
  return JSON.parse(copy?.doc ?? 'null') as Fields | null;
}

function replay(record: Fields | null, entry: Entry): Fields | null {
  if (entry.action === 'create') return record ?? entry.effect;
  // A refused edit stays in view, to be corrected. Any other refused step did not happen.
  if (entry.failure && entry.action !== 'edit') return record;
  return entry.action === 'delete' ? null : record && { ...record, ...entry.effect };
}

function stateOf(entries: Entry[]): SyncState {
  if (entries.length === 0) return 'synced';
  return entries.some(({ failure }) => failure) ? 'failed' : 'local';
}

/** Rebuilds a record after its outbox entries or its server copy changed. */
export async function rebuild(tx: Transaction, kind: FeedKind, id: string): Promise<void> {
  const entries = await entriesOf(tx, id);
  const record = entries.reduce(replay, await serverCopyOf(tx, kind, id));
  if (record) {
    await tx.run(`INSERT OR REPLACE INTO ${TABLES[kind]} (id, doc, sync_state) VALUES (?, ?, ?)`, [
      id,
      JSON.stringify(record),
      stateOf(entries),
    ]);
    await refreshNamesOf(tx, kind, id);
  } else {
    await tx.run(`DELETE FROM ${TABLES[kind]} WHERE id = ?`, [id]);
  }
  if (entries.length === 0) await tx.run('DELETE FROM server_copies WHERE id = ?', [id]);
}

/** Adds an entry to the outbox, or replaces the one with its `seq`. */
export async function enqueue(tx: Transaction, entry: NewEntry & { seq?: number }): Promise<void> {
  await tx.run(
    `INSERT OR IGNORE INTO server_copies VALUES (?1, (SELECT doc FROM ${TABLES[entry.kind]} WHERE id = ?1))`,
    [entry.recordId],
  );
  await putEntry(tx, entry);
  await rebuild(tx, entry.kind, entry.recordId);
}

/** Takes in what the server says of some records. */
export async function takeFromServer(
  tx: Transaction,
  kind: FeedKind,
  changed: readonly { id: string }[],
  deletedIds: readonly string[] = [],
): Promise<void> {
  if (changed.length + deletedIds.length === 0) return;
  const table = TABLES[kind];
  await tx.run(
    `INSERT OR REPLACE INTO ${table} (id, doc) SELECT value ->> 'id', value FROM json_each(?)`,
    [JSON.stringify(changed)],
  );
  await tx.run(`DELETE FROM ${table} WHERE id ${AMONG}`, [JSON.stringify(deletedIds)]);

  const withUnsentWork = await tx.all<{ id: string }>(
    `SELECT id FROM server_copies WHERE id ${AMONG}`,
    [JSON.stringify([...changed.map(({ id }) => id), ...deletedIds])],
  );
  for (const { id } of withUnsentWork) {
    await tx.run(
      `UPDATE server_copies SET doc = (SELECT doc FROM ${table} WHERE id = ?1) WHERE id = ?1`,
      [id],
    );
    await rebuild(tx, kind, id);
  }
}
