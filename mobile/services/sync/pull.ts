import type { FeedKind, FeedPage } from '@runut/domain/sync/feed';
import type { Reader, Transaction } from '../database/database';
import { TABLES } from '../database/records';
import { takeFromServer } from './overlay';
import type { Link } from './push';

const KINDS = Object.keys(TABLES) as FeedKind[];

export const readPullState = (db: Reader) =>
  db.first<{ cursor: string | null; syncedAt: string | null }>(
    'SELECT cursor, synced_at AS syncedAt FROM pull_state',
  );

async function dropSyncedRecords(tx: Transaction): Promise<void> {
  for (const kind of KINDS) await tx.run(`DELETE FROM ${TABLES[kind]} WHERE sync_state = 'synced'`);
}

/** Pulls one page. It commits with its cursor, so an interrupted pull goes on where it stopped. */
export async function pullPage({ db, api }: Link): Promise<FeedPage> {
  const page = await api.pull((await readPullState(db))?.cursor ?? undefined);
  await db.write(async (tx) => {
    if (page.reset === 'access') await dropSyncedRecords(tx);
    for (const kind of KINDS)
      await takeFromServer(tx, kind, page.changed[kind] ?? [], page.deleted[kind]);
    await tx.run('UPDATE pull_state SET cursor = ?, synced_at = coalesce(?, synced_at)', [
      page.nextCursor,
      page.hasMore ? null : new Date().toISOString(),
    ]);
  });
  return page;
}

export const sizeOfPage = ({ changed, deleted }: FeedPage): number =>
  KINDS.reduce(
    (size, kind) => size + (changed[kind]?.length ?? 0) + (deleted[kind]?.length ?? 0),
    0,
  );
