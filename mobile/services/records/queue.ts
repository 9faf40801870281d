import { entryAt, listEntries, newEntry, type Entry } from '../database/outbox';
import { findRecord } from '../database/records';
import { deleteUpload } from '../database/uploads';
import type { Session } from '../session/session';
import { discard, withDependents } from '../sync/discard';
import { enqueue } from '../sync/overlay';
import type { QueueItem } from '../sync/queue';
import { retryPhoto } from './photos';
import { gatherEdits } from './save';

export async function retryItem(session: Session, { seq, recordId }: QueueItem): Promise<void> {
  if (seq === null) return retryPhoto(session, recordId);
  await session.db.write(async (tx) => {
    const entry = await entryAt(tx, seq);
    if (!entry?.failure) return;
    const gathered = await gatherEdits(tx, entry);
    // A key stands for one request, so it is kept only while that is the same.
    await enqueue(
      tx,
      gathered === entry ? { ...entry, failure: undefined } : newEntry(session.random, gathered),
    );
  });
  await session.sync.now();
}

/** The entries that discarding an item would drop, its own first. None for a photo's bytes. */
export async function entriesGoingWith({ db }: Session, { seq }: QueueItem): Promise<Entry[]> {
  const outbox = await listEntries(db);
  const entry = outbox.find((one) => one.seq === seq);
  return entry ? withDependents(entry, outbox) : [];
}

/** Returns false if the item was sent while the user was making up their mind. */
export async function discardItem(
  { db, sync, random }: Session,
  item: QueueItem,
): Promise<boolean> {
  const { seq, kind, recordId, title } = item;
  const wasInTime = await db.write(async (tx) => {
    if (seq !== null) {
      const entry = await entryAt(tx, seq);
      if (entry) await discard(tx, random, withDependents(entry, await listEntries(tx)));
      return entry !== undefined;
    }
    const photo = await findRecord(tx, 'photos', recordId);
    if (photo?.uploadState === 'done') return false;
    await deleteUpload(tx, recordId);
    // The server would otherwise go on waiting for it, and hold up the lot's shipment.
    if (photo) await enqueue(tx, newEntry(random, { kind, action: 'delete', recordId, title }));
    return true;
  });
  void sync.now();
  return wasInTime;
}
