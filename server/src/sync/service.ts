import { hash } from 'node:crypto';
import type { User } from '@runut/domain/account/account';
import type { FeedKind, FeedPage } from '@runut/domain/sync/feed';
import type { Database } from '../database/database';
import { holds } from '../holds/queries';
import { lots } from '../lots/queries';
import { orchards } from '../orchards/queries';
import { packingHouses } from '../packing-houses/queries';
import { photos } from '../photos/queries';
import { writeCursor } from '../records/cursor';
import type { Resource, Stored } from '../records/resource';
import { deliveries, shipments } from '../shipments/resources';
import { BEFORE_EVERYTHING, readSnapshot, type FeedCursor } from './cursor';
import { beginEpoch, countChanged, listChanged, readClock, tablesChanged } from './queries';

/** In the order that they are pulled. `weight` is the room that one record takes on a page. */
const FEEDS: { kind: FeedKind; resource: Resource<Stored>; weight: number }[] = [
  { kind: 'orchards', resource: orchards, weight: 1 },
  { kind: 'packingHouses', resource: packingHouses, weight: 1 },
  { kind: 'holds', resource: holds, weight: 1 },
  { kind: 'shipments', resource: shipments, weight: 40 },
  { kind: 'deliveries', resource: deliveries, weight: 1 },
  { kind: 'lots', resource: lots, weight: 1 },
  { kind: 'photos', resource: photos, weight: 1 },
];

const RESOURCES = FEEDS.map(({ resource }) => resource);

type Pull = NonNullable<FeedCursor['pull']>;

/** Where the feed stands. It begins a new epoch if the database was restarted or restored. */
export async function currentClock(db: Database, cursor?: FeedCursor) {
  for (;;) {
    const clock = await readClock(db, cursor?.epoch);
    if (clock) return clock;
    const tables = RESOURCES.map(({ table }) => table);
    await db.transaction((tx) => beginEpoch(tx, tables));
  }
}

/** Kept short, because it travels both ways in every sync. */
const scopeOf = ({ id, role, regionCode }: User): string =>
  hash('sha256', [id, role, regionCode].join('/'), 'base64url').slice(0, 8);

function reasonToReset(cursor: FeedCursor, scope: string, reachedXid: number | null) {
  const seenXid = readSnapshot(cursor.pull?.began ?? cursor.since).xmax;
  if (reachedXid === null || seenXid > reachedXid) return 'restored';
  return cursor.scope === scope ? null : 'access';
}

/** Fills one page, and says where the next starts if this one is full. */
async function fillPage(db: Database, user: User, since: string, pull: Pull, size: number) {
  const changed: Record<string, Stored[]> = {};
  const deleted: FeedPage['deleted'] = {};
  const tables = await tablesChanged(db, RESOURCES, user, since);
  let room = size;
  for (const [feed, { kind, resource, weight }] of FEEDS.entries()) {
    if (feed < pull.feed || !tables.includes(resource.table)) continue;
    const limit = Math.ceil(Math.max(room, 1) / weight);
    const after = feed === pull.feed ? pull.after : undefined;
    const rows = await listChanged(db, resource, user, { since, after, limit });
    for (const { changedXid: _xid, ...record } of rows) {
      if (record.deletedAt) (deleted[kind] ??= []).push(record.id);
      else (changed[kind] ??= []).push(record);
    }
    const last = rows[limit - 1];
    if (last) {
      return {
        changed,
        deleted,
        next: { ...pull, feed, after: { xid: last.changedXid, id: last.id } },
      };
    }
    room -= rows.length * weight;
  }
  return { changed, deleted };
}

async function countAll(db: Database, user: User, since: string): Promise<number> {
  let total = 0;
  for (const { resource } of FEEDS) total += await countChanged(db, resource, user, since);
  return total;
}

export async function pullChanges(
  db: Database,
  user: User,
  given: FeedCursor | undefined,
  size: number,
): Promise<FeedPage> {
  const { epoch, snapshot, reachedXid } = await currentClock(db, given);
  const scope = scopeOf(user);
  const reset = given ? reasonToReset(given, scope, reachedXid) : null;
  const cursor = reset ? undefined : given;
  const since = cursor?.since ?? BEFORE_EVERYTHING;
  const pull = cursor?.pull ?? { began: snapshot, feed: 0 };

  const { changed, deleted, next } = await fillPage(db, user, since, pull, size);
  const nextCursor: FeedCursor = { epoch, scope, since: next ? since : pull.began, pull: next };
  return {
    reset,
    changed,
    deleted,
    total: next && !cursor?.pull ? await countAll(db, user, since) : null,
    hasMore: next !== undefined,
    nextCursor: writeCursor(nextCursor),
    user,
  };
}
