import type { Load } from '@runut/domain/shipment/shipment';
import type { FeedKind, FeedPage } from '@runut/domain/sync/feed';
import type { Transaction } from '../database/database';
import { listFailedEntries, newEntry, type Entry } from '../database/outbox';
import { readPullState, writePullState } from '../database/pull-state';
import { AMONG, TABLES } from '../database/records';
import { deleteOldUploads, matchUploadsToPhotos } from '../database/uploads';
import { refreshUnsentNames } from './borrowed-names';
import { recordsOf } from './dependencies';
import { takeDeletions } from './gone';
import type { Link } from './link';
import { enqueue, takeFromServer } from './overlay';
import { KEEP_SENT_BYTES, KEEP_SENT_MS } from './photo-files';
import { resendWhatWasLost } from './resend';
import { takeUndoneDeletions } from './sent-deletions';
import { startOver } from './start-over';

const KINDS = Object.keys(TABLES) as FeedKind[];

/** Whether a page may have taken away the reason for which an entry was refused. */
function secondChances({ reset, changed, deleted }: FeedPage): (entry: Entry) => boolean {
  const arrived = new Set(Object.values(changed).flatMap((records) => records.map(({ id }) => id)));
  const gone = new Set(Object.values(deleted).flat());
  return (entry) => {
    const { action, body, failure } = entry;
    // Not a deletion, submit or decision, which the user may no longer want.
    if (reset && (action === 'create' || action === 'edit')) return true;
    if (action === 'delete' && gone.has(entry.recordId)) return true;
    if (failure?.code === 'not_found') return recordsOf(entry).some((id) => arrived.has(id));
    const loads = (failure?.code === 'lot_unavailable' && body.lots) || [];
    return (loads as Load[]).some(({ lotId }) => arrived.has(lotId));
  };
}

/** What can be told only once the phone has all that the server has. True if it queued anything. */
async function finishPull(tx: Transaction, { random }: Link, askedAt: number): Promise<boolean> {
  const deletions = await takeUndoneDeletions(tx);
  for (const step of deletions) await enqueue(tx, newEntry(random, step));
  await matchUploadsToPhotos(tx, askedAt);
  await deleteOldUploads(tx, askedAt - KEEP_SENT_MS, KEEP_SENT_BYTES);
  return deletions.length > 0;
}

export async function takePage(tx: Transaction, link: Link, page: FeedPage, askedAt: number) {
  if (page.reset) await startOver(tx, link.userIds, page.reset);
  const { syncedAt, progress, isRestoring } = await readPullState(tx);

  let size = 0;
  for (const kind of KINDS) {
    const [changed, deleted] = [page.changed[kind] ?? [], page.deleted[kind] ?? []];
    await takeFromServer(tx, kind, changed);
    await takeDeletions(tx, kind, deleted);
    if (isRestoring)
      await tx.run(`DELETE FROM before_restore WHERE id ${AMONG}`, [JSON.stringify(deleted)]);
    size += changed.length + deleted.length;
  }
  if (size > 0) await refreshUnsentNames(tx);
  const retried = (await listFailedEntries(tx)).filter(secondChances(page));
  for (const entry of retried) await enqueue(tx, { ...entry, failure: undefined });

  const cursor = page.nextCursor;
  if (page.hasMore) {
    const done = (progress?.done ?? 0) + size;
    const total = Math.max(done, page.total ?? progress?.total ?? 0);
    await writePullState(tx, { cursor, syncedAt, isRestoring, progress: { done, total } });
    return { hasNews: true, hasQueuedWork: retried.length > 0 };
  }

  if (isRestoring) await resendWhatWasLost(tx, link.random, page.user.role);
  const hasQueuedWork = (await finishPull(tx, link, askedAt)) || retried.length > 0 || isRestoring;
  await writePullState(tx, { cursor, syncedAt: new Date().toISOString() });
  return { hasNews: size > 0, hasQueuedWork };
}
