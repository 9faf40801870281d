import type { Write } from '../api/api';
import type { Failure } from '../failure';
import type { Reader, Transaction } from './database';

export type Fields = Record<string, unknown>;

export interface NewEntry extends Write {
  /** What the write does to the record on this phone: all of it for a create. */
  effect: Fields;
  /** What the user saw when they made the write, to tell their change from someone else's. */
  seen: Fields;
  /** The records that must be on the server first. */
  needs: string[];
  /** The record's name or code, for the queue screen. */
  title: string;
  queuedAt: string;
  /** Set once the entry waits for the user: it was refused, or it clashes with another edit. */
  failure?: Failure;
}

export interface Entry extends NewEntry {
  seq: number;
}

async function select(db: Reader, where: string, values: string[]): Promise<Entry[]> {
  const rows = await db.all<{ seq: number; entry: string }>(
    `SELECT seq, entry FROM outbox ${where} ORDER BY seq`,
    values,
  );
  return rows.map(({ seq, entry }) => ({ ...(JSON.parse(entry) as NewEntry), seq }));
}

export const listEntries = (db: Reader) => select(db, '', []);

export const entriesOf = (db: Reader, recordId: string) =>
  select(db, 'WHERE record_id = ?', [recordId]);

/** The entry as it is now, unless it has been sent, discarded or corrected since it was read. */
export const findEntry = async (db: Reader, { recordId, idempotencyKey }: Write) =>
  (await entriesOf(db, recordId)).find((entry) => entry.idempotencyKey === idempotencyKey);

export const putEntry = (tx: Transaction, { seq, ...entry }: NewEntry & { seq?: number }) =>
  tx.run('INSERT OR REPLACE INTO outbox (seq, entry) VALUES (?, ?)', [
    seq ?? null,
    JSON.stringify(entry),
  ]);

export const deleteEntry = (tx: Transaction, { seq }: Entry) =>
  tx.run('DELETE FROM outbox WHERE seq = ?', [seq]);
