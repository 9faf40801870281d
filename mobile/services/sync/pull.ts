import type { FeedPage } from '@runut/domain/sync/feed';
import { hasCode } from '../api/api-error';
import { readPullState } from '../database/pull-state';
import type { Link } from './link';
import { checkReceipts } from './receipts';
import { takePage } from './take-page';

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
export async function wasRestored({ db, api }: Pick<Link, 'db' | 'api'>): Promise<boolean> {
  const { reset } = await api.pull((await readPullState(db)).cursor, 1);
  return reset === 'restored';
}
