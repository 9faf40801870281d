import type { Load } from '@runut/domain/shipment/shipment';
import type { FeedKind, FeedPage } from '@runut/domain/sync/feed';
import { hasCode } from '../api/api-error';
import type { Transaction } from '../database/database';
import { listFailedEntries, type Entry } from '../database/outbox';
import { readPullState, writePullState } from '../database/pull-state';
import { AMONG, TABLES } from '../database/records';
import { deleteOldUploads, matchUploadsToPhotos } from '../database/uploads';
import { refreshUnsentNames } from './borrowed-names';
import { recordsOf } from './dependencies';
import { takeDeletions } from './gone';
import type { Link } from './link';
import { enqueue, takeFromServer } from './overlay';
import { KEEP_SENT_BYTES, KEEP_SENT_MS } from './photo-files';
import { checkReceipts } from './receipts';
import { resendWhatWasLost } from './resend';
import { startOver } from './start-over';

const KINDS = Object.keys(TABLES) as FeedKind[];

/** Whether a page may have taken away the reason for which an entry was refused. */
function secondChances({ reset, changed, deleted }: FeedPage): (entry: Entry) => boolean {
  const arrived = new Set(Object.values(changed).flatMap((records) => records.map(({ id }) => id)));
  const gone = new Set(Object.values(deleted).flat());
  return (entry) => {
    const { action, body, failure } = entry;
    // Never more than that for a deletion, submit or decision, which the user may no longer want.
    if (reset && (action === 'create' || action === 'edit')) return true;
    if (failure?.code === 'not_found') return recordsOf(entry).some((id) => arrived.has(id));
    if (failure?.code === 'lot_unavailable')
      return ((body.lots ?? []) as Load[]).some(({ lotId }) => arrived.has(lotId));
    return action === 'delete' && gone.has(entry.recordId);
  };
}

async function takePage(tx: Transaction, link: Link, page: FeedPage, askedAt: number) {
  if (page.reset) await startOver(tx, link.userId, page.reset);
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
  } else {
    if (isRestoring) await resendWhatWasLost(tx, link.random, page.user.role);
    await matchUploadsToPhotos(tx, askedAt);
    await deleteOldUploads(tx, askedAt - KEEP_SENT_MS, KEEP_SENT_BYTES);
    await writePullState(tx, { cursor, syncedAt: new Date().toISOString() });
  }
  return { hasNews: size > 0, hasQueuedWork: retried.length > 0 || isRestoring === true };
}

/** The next page, or the first of a full pull if the server has lost writes without knowing it. */
async function fetchPage({ db, api }: Link): Promise<FeedPage> {
  const { cursor, progress } = await readPullState(db);
  const fromTheStart = async () => ({ ...(await api.pull()), reset: 'restored' as const });
  try {
    const page = await api.pull(cursor);
    if (page.reset) return page;
    const isWholePull = !progress && !page.hasMore;
    const { hasLostWrites } = await db.writeQuietly((tx) => checkReceipts(tx, page, isWholePull));
    return hasLostWrites ? await fromTheStart() : page;
  } catch (error) {
    if (hasCode(error, 'invalid_cursor')) return fromTheStart();
    throw error;
  }
}

/** Pulls one page. It commits with its cursor, so an interrupted pull goes on where it stopped. */
export async function pullPage(link: Link) {
  const askedAt = Date.now();
  const page = await fetchPage(link);
  // Before the commit, so that it is done again if the app dies in between.
  if (page.reset) await link.photoCache.empty();
  else if (page.deleted.photos) await link.photoCache.forget(page.deleted.photos);
  const taken = await link.db.write((tx) => takePage(tx, link, page, askedAt));
  return { user: page.user, hasMore: page.hasMore, ...taken };
}

/** Asks, at the cost of one record, whether the server still has all that this phone has pulled. */
export async function wasRestored({ db, api }: Link): Promise<boolean> {
  const { reset } = await api.pull((await readPullState(db)).cursor, 1);
  return reset === 'restored';
}
