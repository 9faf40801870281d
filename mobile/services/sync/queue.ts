import type { Write } from '../api/api';
import type { Reader } from '../database/database';
import { entriesOf, entryAt, type Entry } from '../database/outbox';
import { exists, findRecord, pageOf, TABLES } from '../database/records';
import { selectUploads } from '../database/uploads';
import type { Failure } from '../failure';
import { recordsOf, waitsFor } from './dependencies';

/** One thing that the server does not have yet: an outbox entry, or a photo's bytes. */
export interface QueueItem extends Pick<Write, 'kind' | 'action' | 'recordId'> {
  id: string;
  /** Null for a photo's bytes. */
  seq: number | null;
  title: string;
  savedAt: string;
  /** `heldBack`: it depends on an item that has failed. */
  state: 'waiting' | 'heldBack' | 'uploading' | 'failed';
  failure: Failure | null;
  /** The fields that an edit changes. */
  fields: string[];
  /** False when the record has been deleted, or may no longer be seen. */
  isOnPhone: boolean;
}

/** How many items are in the queue, and how many of them need the user. */
export async function countUnsent(db: Reader) {
  const counts = await db.first<{ unsent: number; failed: number }>(
    'SELECT count(*) AS unsent, count(*) FILTER (WHERE has_failed) AS failed FROM queue',
  );
  return counts ?? { unsent: 0, failed: 0 };
}

async function isHeldBack(db: Reader, entry: Entry, known: Map<number, boolean>): Promise<boolean> {
  let answer = known.get(entry.seq);
  if (answer !== undefined) return answer;
  answer = false;
  for (const id of recordsOf(entry)) {
    for (const other of await entriesOf(db, id))
      answer ||=
        waitsFor(entry, other) && (!!other.failure || (await isHeldBack(db, other, known)));
  }
  known.set(entry.seq, answer);
  return answer;
}

async function entryItem(
  db: Reader,
  seq: number,
  known: Map<number, boolean>,
): Promise<QueueItem | undefined> {
  const entry = await entryAt(db, seq);
  if (!entry) return undefined;
  const { kind, action, recordId, title, failure = null } = entry;
  return {
    ...{ id: String(seq), seq, kind, action, recordId, title, failure },
    savedAt: entry.queuedAt,
    state: failure ? 'failed' : (await isHeldBack(db, entry, known)) ? 'heldBack' : 'waiting',
    fields: action === 'edit' ? Object.keys(entry.body) : [],
    isOnPhone: await exists(db, `SELECT 1 FROM ${TABLES[kind]} WHERE id = ?`, [recordId]),
  };
}

async function uploadItem(db: Reader, id: string): Promise<QueueItem | undefined> {
  const [upload] = await selectUploads(db, 'photo_id = ?', [id]);
  if (!upload || upload.state === 'done') return undefined;
  const lot = await findRecord(db, 'lots', upload.lotId);
  return {
    ...{ id, seq: null, kind: 'photos', action: 'create', recordId: id, fields: [] },
    title: lot?.lotCode ?? upload.stamp.stampedCode,
    savedAt: upload.stamp.takenAt,
    state: upload.state === 'queued' ? 'waiting' : upload.state,
    failure: upload.failure,
    isOnPhone: lot !== null,
  };
}

/** One page of the queue: what has failed, then the rest in the order of sending. */
export async function listQueue(db: Reader, page: number): Promise<QueueItem[]> {
  const rows = await db.all<{ seq: number | null; id: string }>(
    `SELECT seq, record_id AS id FROM queue ORDER BY has_failed DESC, seq IS NULL, place ${pageOf(page)}`,
  );
  const known = new Map<number, boolean>();
  const items = [];
  for (const { seq, id } of rows)
    items.push(await (seq === null ? uploadItem(db, id) : entryItem(db, seq, known)));
  return items.filter((item) => item !== undefined);
}
