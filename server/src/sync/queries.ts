import type { User } from '@runut/domain/account/account';
import sql, { empty, join, raw } from 'sql-template-tag';
import type { Queryable } from '../database/database';
import { visibleTo, type Resource, type Stored } from '../records/resource';
import { readSnapshot, type Position } from './cursor';

const LAST_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

// Differs after a restore into another cluster, a point-in-time recovery or a restore of the tables.
const FINGERPRINT = sql`concat_ws('/',
  (pg_control_system()).system_identifier, (pg_control_checkpoint()).timeline_id,
  to_regclass('feed_epoch')::oid)`;

const NEXT_XID = sql`pg_snapshot_xmax(pg_current_snapshot())`;

/**
 * The present epoch and snapshot, and how far the epoch `asked` went, if this database had it.
 * Undefined after a restart or a restore, until the next epoch has begun.
 */
export const readClock = (db: Queryable, asked?: string) =>
  db.first<{ epoch: string; snapshot: string; reachedXid: number | null }>(sql`
    SELECT id AS epoch, pg_current_snapshot()::text AS snapshot,
           (SELECT coalesce(end_xid, ${NEXT_XID})::text::bigint FROM feed_epoch WHERE id = ${asked})
             AS "reachedXid"
    FROM feed_epoch
    WHERE end_xid IS NULL AND started_at = pg_postmaster_start_time()
      AND fingerprint = ${FINGERPRINT}`);

export async function beginEpoch(tx: Queryable, tables: string[]): Promise<void> {
  await tx.run(sql`LOCK feed_epoch IN EXCLUSIVE MODE`);
  if (await readClock(tx)) return;

  await tx.run(sql`DELETE FROM feed_epoch WHERE fingerprint <> ${FINGERPRINT}`);
  const isSameCluster = await tx.exists(sql`
    UPDATE feed_epoch SET end_xid = ${NEXT_XID} WHERE end_xid IS NULL RETURNING 1`);
  await tx.run(sql`
    INSERT INTO feed_epoch (fingerprint, started_at)
    VALUES (${FINGERPRINT}, pg_postmaster_start_time())`);
  if (isSameCluster) return;

  // Another cluster's transaction ids may lie in this one's future, and would come with every pull.
  for (const table of tables) {
    await tx.run(sql`
      UPDATE ${raw(table)} SET changed_xid = DEFAULT WHERE changed_xid > pg_current_xact_id()`);
  }
}

/**
 * Rows whose last change was not committed in `since`. Comparing with a snapshot, and not with a
 * time or a counter, is what catches a slow transaction that commits after a later one.
 */
function changedSince(resource: Resource<Stored>, user: User, since: string, after?: Position) {
  const table = raw(resource.table);
  const { xid, id } = after ?? { xid: String(readSnapshot(since).xmin - 1), id: LAST_ID };
  return sql`
    ${visibleTo(resource, user)} AND (${table}.changed_xid, ${table}.id) > (${xid}::xid8, ${id})
    AND NOT pg_visible_in_snapshot(${table}.changed_xid, ${since})`;
}

/** The tables with any change. Most syncs find none, and so cost this one statement. */
export async function tablesChanged(
  db: Queryable,
  resources: Resource<Stored>[],
  user: User,
  since: string,
): Promise<string[]> {
  // The order keeps PostgreSQL to the index, where it might hope for an early match in the table.
  const probes = resources.map(
    (resource) => sql`(
    SELECT ${resource.table} AS name FROM ${raw(resource.table)}
    WHERE ${changedSince(resource, user, since)} ORDER BY changed_xid, id LIMIT 1)`,
  );
  const rows = await db.all<{ name: string }>(join(probes, ' UNION ALL '));
  return rows.map(({ name }) => name);
}

export type ChangedRow = Stored & { changedXid: string; deletedAt?: string | null };

export function listChanged(
  db: Queryable,
  resource: Resource<Stored>,
  user: User,
  { since, after, limit }: { since: string; after?: Position; limit: number },
) {
  const table = raw(resource.table);
  return db.all<ChangedRow>(sql`
    SELECT ${resource.columns(user, 'many')}, ${table}.changed_xid AS "changedXid"
    FROM ${table} ${resource.joins ?? empty}
    WHERE ${changedSince(resource, user, since, after)}
    ORDER BY ${table}.changed_xid, ${table}.id LIMIT ${limit}`);
}

export async function countChanged(
  db: Queryable,
  resource: Resource<Stored>,
  user: User,
  since: string,
): Promise<number> {
  const { count } = await db.one<{ count: number }>(sql`
    SELECT count(*) FROM ${raw(resource.table)} WHERE ${changedSince(resource, user, since)}`);
  return count;
}
