import type { User } from '@runut/domain/account/account';
import type { HoldReach, HoldTarget } from '@runut/domain/evidence/hold';
import sql, { empty, raw, type Sql } from 'sql-template-tag';
import type { Queryable } from '../database/database';
import { lots } from '../lots/queries';
import { orchards } from '../orchards/queries';
import { packingHouses } from '../packing-houses/queries';
import { orNotFound, visibleTo, type Resource, type Stored } from '../records/resource';
import { shipments } from '../shipments/resources';

interface TargetKind {
  resource: Resource<Stored>;
  name: Sql;
  owner: Sql;
  /** Where its id stands, seen from one lot of one shipment. */
  link: Sql;
}

const KINDS: Record<HoldTarget['targetKind'], TargetKind> = {
  orchard: {
    resource: orchards,
    name: sql`name`,
    owner: sql`owner_user_id`,
    link: sql`lots.orchard_id`,
  },
  lot: { resource: lots, name: sql`lot_code`, owner: sql`created_by`, link: sql`line.lot_id` },
  packing_house: {
    resource: packingHouses,
    name: sql`name`,
    owner: sql`admin_user_id`,
    link: sql`shipments.packing_house_id`,
  },
  shipment: {
    resource: shipments,
    name: sql`container_no`,
    owner: sql`admin_user_id`,
    link: sql`shipments.id`,
  },
};

export interface FoundTarget {
  name: string;
  ownerId: string;
  regionCode: string;
}

/** The record that a hold is about. `locked` keeps it from being deleted meanwhile. */
export async function readTarget(
  db: Queryable,
  user: User,
  { targetKind, targetId }: HoldTarget,
  { locked = false } = {},
): Promise<FoundTarget> {
  const { resource, name, owner } = KINDS[targetKind];
  const target = await db.first<FoundTarget>(sql`
    SELECT ${name} AS name, ${owner} AS "ownerId", region_code AS "regionCode"
    FROM ${raw(resource.table)}
    WHERE id = ${targetId} AND deleted_at IS NULL AND ${visibleTo(resource, user)}
    ${locked ? sql`FOR SHARE` : empty}`);
  return orNotFound(target);
}

export const measureReach = (db: Queryable, { targetKind, targetId }: HoldTarget) =>
  db.one<Omit<HoldReach, 'targetName'>>(sql`
    SELECT count(*) AS shipments, coalesce(sum(total_boxes), 0) AS boxes,
           coalesce(sum(own_boxes), 0) AS "ownBoxes",
           count(*) FILTER (WHERE qc_status = 'passed') AS "passedShipments"
    FROM (
      SELECT total_boxes, qc_status, sum(line.boxes) AS own_boxes FROM shipments
      JOIN shipment_lots line ON line.shipment_id = shipments.id AND line.deleted_at IS NULL
      LEFT JOIN lots ON lots.id = line.lot_id
      WHERE ${KINDS[targetKind].link} = ${targetId} AND shipments.deleted_at IS NULL
      GROUP BY shipments.id) touched`);
