import type { Write } from '../api/api';
import type { Reader } from '../database/database';
import { entriesOf, type Entry } from '../database/outbox';
import { findRecord, pageOf } from '../database/records';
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
  /** It is a failed write whose record is still on the phone, to be corrected. */
  canOpen: boolean;
}

/** How many items are in the queue, and how many of them need the user. */
export async function countUnsent(db: Reader) {
  const counts = await db.first<{ unsent: number; failed: number }>(
    'SELECT count(*) AS unsent, count(*) FILTER (WHERE has_failed) AS failed FROM queue',
  );
  return counts ?? { unsent: 0, failed: 0 };
}

/** Reads each record's entries once, however many items on a page depend on them. */
function outboxReader(db: Reader) {
  const read = new Map<string, Entry[]>();
  const heldBack = new Map<Entry, boolean>();

  async function entriesFor(id: string): Promise<Entry[]> {
    const entries = read.get(id) ?? (await entriesOf(db, id));
    read.set(id, entries);
    return entries;
  }

  async function isHeldBack(entry: Entry): Promise<boolean> {
    let answer = false;
    for (const id of recordsOf(entry)) {
      for (const other of (await entriesFor(id)).filter((one) => waitsFor(entry, one)))
        answer ||=
          other.failure !== undefined || (heldBack.get(other) ?? (await isHeldBack(other)));
    }
    heldBack.set(entry, answer);
    return answer;
  }

  return { entriesFor, isHeldBack };
}

async function entryItem(db: Reader, entry: Entry, isHeldBack: boolean): Promise<QueueItem> {
  const { seq, kind, action, recordId, title, failure = null } = entry;
  return {
    id: String(seq),
    seq,
    kind,
    action,
    recordId,
    title,
    failure,
    savedAt: entry.queuedAt,
    state: failure ? 'failed' : isHeldBack ? 'heldBack' : 'waiting',
    fields: action === 'edit' ? Object.keys(entry.body) : [],
    canOpen: failure !== null && (await findRecord(db, kind, recordId)) !== null,
  };
}

async function uploadItem(db: Reader, id: string): Promise<QueueItem | undefined> {
  const [upload] = await selectUploads(db, 'photo_id = ?', [id]);
  if (!upload || upload.state === 'done') return undefined;
  const lot = await findRecord(db, 'lots', upload.lotId);
  return {
    id,
    seq: null,
    kind: 'photos',
    action: 'create',
    recordId: id,
    fields: [],
    title: lot?.lotCode ?? upload.stamp.stampedCode,
    savedAt: upload.stamp.takenAt,
    state: upload.state === 'queued' ? 'waiting' : upload.state,
    failure: upload.failure,
    canOpen: false,
  };
}

/** One page of the queue: what has failed, then the rest in the order of sending. */
export async function listQueue(db: Reader, page: number): Promise<QueueItem[]> {
  const rows = await db.all<{ seq: number | null; id: string }>(
    `SELECT seq, record_id AS id FROM queue ORDER BY has_failed DESC, seq IS NULL, place ${pageOf(page)}`,
  );
  const outbox = outboxReader(db);
  const items = [];
  for (const { seq, id } of rows) {
    const entry = seq !== null && (await outbox.entriesFor(id)).find((one) => one.seq === seq);
    items.push(
      entry ? await entryItem(db, entry, await outbox.isHeldBack(entry)) : await uploadItem(db, id),
    );
  }
  return items.filter((item) => item !== undefined);
}
