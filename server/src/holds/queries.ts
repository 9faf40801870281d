import type { User } from '@runut/domain/account/account';
import type { Hold } from '@runut/domain/evidence/hold';
import { Problem } from '@runut/domain/problem/problem';
import sql from 'sql-template-tag';
import type { Queryable } from '../database/database';
import { pick } from '../records/pick';
import type { Resource } from '../records/resource';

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

export const holds: Resource<Hold> = {
  table: 'holds',
  permanent: true,
  columns: (user) => sql`
    holds.id, holds.target_kind AS "targetKind", holds.target_id AS "targetId",
    holds.target_name AS "targetName", ${reasonFor(user)} AS reason,
    placer.full_name AS "placedByName", holds.created_at AS "createdAt",
    lifter.full_name AS "liftedByName", holds.lifted_at AS "liftedAt"`,
  joins: sql`
    JOIN users placer ON placer.id = holds.placed_by
    LEFT JOIN users lifter ON lifter.id = holds.lifted_by`,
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

export async function assertNotHeld(tx: Queryable, targetIds: string[]): Promise<void> {
  const isHeld = await tx.exists(sql`
    SELECT FROM holds WHERE target_id = ANY(${targetIds}) AND lifted_at IS NULL LIMIT 1`);
  if (isHeld) throw new Problem('on_hold');
}

/** Sends holds to the phones again, for a packer who has just come under them and may see why. */
export const resendHolds = (tx: Queryable, targetIds: string[]) =>
  tx.run(sql`
    UPDATE holds SET changed_xid = DEFAULT WHERE target_id = ANY(${targetIds}) AND lifted_at IS NULL`);
