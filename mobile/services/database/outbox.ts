import type { Write } from '../api/api';
import type { Random } from '../device/random';
import type { SqlValue } from '../device/sqlite';
import type { Failure } from '../failure';
import type { Reader, Transaction } from './database';

export type Fields = Record<string, unknown>;

export interface NewEntry extends Write {
  /** What the write does to the record on this phone: all of it for a create. */
  effect: Fields;
  /** What the user saw when they made the write, to tell their change from someone else's. */
  seen: Fields;
  /** The records that this one belongs to. */
  needs: string[];
  /** The record's name or code, for the queue screen. */
  title: string;
  queuedAt: string;
  /** Set once the entry waits for the user: it was refused, or it clashes with another edit. */
  failure?: Failure;
  /** It went out and no answer came, so the server may have it. */
  isInDoubt?: boolean;
  /** A create that the server may already have with other values, and would then not act on. */
  isRecreate?: boolean;
  /** A deletion of what the server last said it has. "Not found" may then mean "no longer yours". */
  isOfLiveRecord?: boolean;
}

export interface Entry extends NewEntry {
  seq: number;
}

/** An entry before it has its key. */
export type Step = Pick<NewEntry, 'kind' | 'action' | 'recordId' | 'title'> & Partial<NewEntry>;

export const newEntry = (random: Random, step: Step): NewEntry => ({
  body: {},
  effect: {},
  seen: {},
  needs: [],
  ...step,
  failure: undefined,
  idempotencyKey: random.uuid(),
  queuedAt: new Date().toISOString(),
});

async function select(db: Reader, where: string, values: SqlValue[] = []): Promise<Entry[]> {
  const rows = await db.all<{ seq: number; entry: string }>(
    `SELECT seq, entry FROM outbox ${where} ORDER BY seq`,
    values,
  );
  return rows.map(({ seq, entry }) => ({ ...(JSON.parse(entry) as NewEntry), seq }));
}

export const listEntries = (db: Reader) => select(db, '');

export const listFailedEntries = (db: Reader) => select(db, 'WHERE has_failed = 1');

export const entriesOf = (db: Reader, recordId: string) =>
  select(db, 'WHERE record_id = ?', [recordId]);

export const entryAt = async (db: Reader, seq: number) =>
  (await select(db, 'WHERE seq = ?', [seq]))[0];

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

export const deleteEntriesOf = (tx: Transaction, recordId: string) =>
  tx.run('DELETE FROM outbox WHERE record_id = ?', [recordId]);
