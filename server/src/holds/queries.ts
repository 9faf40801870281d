import type { User } from '@runut/domain/account/account';
import type { Hold, HoldCreate } from '@runut/domain/evidence/hold';
import { Problem } from '@runut/domain/problem/problem';
import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from '../database/database';
import { pick } from '../records/pick';
import { visibleTo, type Resource } from '../records/resource';
import type { FoundTarget } from './targets';

const touchesPacker = (user: User) => sql`(
  holds.target_owner_id = ${user.id} OR EXISTS (
    SELECT FROM lots
    JOIN shipment_lots line ON line.lot_id = lots.id AND line.deleted_at IS NULL
    JOIN shipments ON shipments.id = line.shipment_id
    WHERE (lots.id = holds.target_id OR lots.orchard_id = holds.target_id)
      AND shipments.admin_user_id = ${user.id}))`;

const reasonFor = (user: User) =>
  user.role === 'packhouse_admin'
    ? sql`CASE WHEN ${touchesPacker(user)} THEN holds.reason END`
    : sql`holds.reason`;

const ITS_OFFICERS = sql`
  JOIN users placer ON placer.id = holds.placed_by
  LEFT JOIN users lifter ON lifter.id = holds.lifted_by`;

export const holds: Resource<Hold> = {
  table: 'holds',
  permanent: true,
  columns: (user) => sql`
    holds.id, holds.target_kind AS "targetKind", holds.target_id AS "targetId",
    holds.target_name AS "targetName", ${reasonFor(user)} AS reason,
    placer.full_name AS "placedByName", holds.created_at AS "createdAt",
    lifter.full_name AS "liftedByName", holds.lifted_at AS "liftedAt"`,
  joins: ITS_OFFICERS,
  visibility: {
    operator: (user) => sql`holds.target_owner_id = ${user.id}`,
    // A packer must know which lots not to pick.
    packhouse_admin: (user) => sql`
      holds.target_owner_id = ${user.id}
      OR (holds.region_code = ${user.regionCode} AND holds.target_kind IN ('orchard', 'lot'))`,
    officer: (user) => sql`holds.region_code = ${user.regionCode}`,
  },
  audited: (hold) => pick(hold, ['targetKind', 'targetId', 'reason', 'liftedAt']),
};

/** Every hold on these records that the user may see, lifted or not. */
export const listHoldsOn = (db: Queryable, user: User, targetIds: string[]) =>
  db.all<Hold>(sql`
    SELECT ${holds.columns(user, 'many')} FROM holds ${ITS_OFFICERS}
    WHERE holds.target_id = ANY(${targetIds}) AND ${visibleTo(holds, user)}
    ORDER BY holds.created_at, holds.id`);

/** Whether a hold stands on any id of an array. */
export const isHeld = (ids: Sql) => sql`
  EXISTS (SELECT FROM holds WHERE holds.target_id = ANY(${ids}) AND holds.lifted_at IS NULL)`;

/** Whether a hold stands on any of the `holdableIds` of the row `shipments`. */
export const SHIPMENT_IS_HELD = isHeld(sql`
  ARRAY[shipments.id, shipments.packing_house_id] || ARRAY(
    SELECT unnest(ARRAY[packed.lot_id, packed.orchard_id]) FROM shipment_lots packed
    WHERE packed.shipment_id = shipments.id AND packed.deleted_at IS NULL)`);

// Work that a hold would stop shares this lock, and placing a hold takes it alone. So once a hold
// is placed, no submit, pass or label that was checked before it can still commit.
const GATE = sql`hashtext('runut.holds')`;

export async function assertNotHeld(tx: Queryable, targetIds: string[]): Promise<void> {
  await tx.run(sql`SELECT pg_advisory_xact_lock_shared(${GATE})`);
  if (await tx.exists(sql`SELECT WHERE ${isHeld(sql`${targetIds}`)}`)) throw new Problem('on_hold');
}

/** Sends holds to the phones again, for a packer who has just come under them and may see why. */
export const resendHolds = (tx: Queryable, targetIds: string[]) =>
  tx.run(sql`
    UPDATE holds SET changed_xid = DEFAULT WHERE target_id = ANY(${targetIds}) AND lifted_at IS NULL`);

export async function insertHold(
  tx: Queryable,
  officer: User,
  hold: Required<HoldCreate>,
  target: FoundTarget,
): Promise<void> {
  await tx.run(sql`SELECT pg_advisory_xact_lock(${GATE})`);
  await tx.run(sql`
    INSERT INTO holds (id, target_kind, target_id, target_name, target_owner_id, region_code,
                       reason, placed_by, created_at)
    VALUES (${hold.id}, ${hold.targetKind}, ${hold.targetId}, ${target.name}, ${target.ownerId},
            ${target.regionCode}, ${hold.reason}, ${officer.id}, clock_timestamp())`);
}

export const markLifted = (tx: Queryable, officer: User, id: string) =>
  tx.run(sql`UPDATE holds SET lifted_by = ${officer.id}, lifted_at = now() WHERE id = ${id}`);
