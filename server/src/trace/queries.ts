import type { User } from '@runut/domain/account/account';
import {
  MAX_STAGE_ITEMS,
  type Stage,
  type Trace,
  type TracedDestination,
  type TracedLot,
  type TracedOrchard,
  type TracedShipment,
  type TraceStart,
} from '@runut/domain/evidence/trace';
import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from '../database/database';
import { isHeld, SHIPMENT_IS_HELD } from '../holds/queries';
import { HOUSE_NAME, ITS_HOUSE } from '../shipments/resources';
import { tracedLots, withLoads } from './scope';

const TOTAL = sql`count(*) OVER () AS total`;

async function stage<Item>(db: Queryable, rows: Sql): Promise<Stage<Item>> {
  const found = await db.all<{ total: number }>(sql`${rows} LIMIT ${MAX_STAGE_ITEMS}`);
  return { items: found.map(({ total, ...item }) => item as Item), total: found[0]?.total ?? 0 };
}

export const orchardStage = (db: Queryable, start: TraceStart) =>
  stage<TracedOrchard>(
    db,
    // An orchard with no lots yet is still the head of its own chain.
    sql`
    SELECT id, name, gacc_reg_no AS "gaccRegNo", commodity, commodity_other AS "commodityOther",
           ${isHeld(sql`ARRAY[orchards.id]`)} AS "onHold", ${TOTAL}
    FROM orchards
    WHERE id = ANY(${start.id}::uuid || ARRAY(SELECT orchard_id FROM lots WHERE ${tracedLots(start)}))
    ORDER BY name, id`,
  );

export const lotStage = (db: Queryable, start: TraceStart) =>
  stage<TracedLot>(
    db,
    sql`
    SELECT lots.id, orchard_id AS "orchardId", orchards.name AS "orchardName", lot_code AS "lotCode",
           harvest_date AS "harvestDate", est_weight_kg AS "estWeightKg", claimed_kg AS "claimedKg",
           ${isHeld(sql`ARRAY[lots.id, lots.orchard_id]`)} AS "onHold", ${TOTAL}
    FROM lots JOIN orchards ON orchards.id = lots.orchard_id
    WHERE ${tracedLots(start)} ORDER BY harvest_date DESC, lot_code DESC`,
  );

/** `firstId` leads, so that the shipment that a trace began at is never cut from it. */
export const shipmentStage = (db: Queryable, user: User, start: TraceStart, firstId: string) =>
  stage<TracedShipment>(
    db,
    sql`${withLoads(user, start)}
    SELECT shipments.id, container_no AS "containerNo", ${HOUSE_NAME} AS "packingHouseName",
           planned_ship_date AS "plannedShipDate", qc_status AS "qcStatus",
           buyer_name AS "buyerName", buyer_country AS "buyerCountry", dest_port AS "destPort",
           total_boxes AS "totalBoxes", share.boxes, share.ranges AS "boxRanges",
           ${SHIPMENT_IS_HELD} AS "onHold", ${TOTAL}
    FROM (
      SELECT shipment_id, sum(boxes) AS boxes,
             json_agg(json_build_object('boxFrom', box_to - boxes + 1, 'boxTo', box_to)
                      ORDER BY box_to) AS ranges
      FROM loads GROUP BY shipment_id) share
    JOIN shipments ON shipments.id = share.shipment_id ${ITS_HOUSE}
    ORDER BY shipments.id = ${firstId} DESC, planned_ship_date DESC, shipments.created_at DESC`,
  );

/** Every destination. Packers spell a port as they please, so its letter case is ignored. */
export const listDestinations = (db: Queryable, user: User, start: TraceStart) =>
  db.all<TracedDestination>(sql`${withLoads(user, start)}
    SELECT buyer_country AS "buyerCountry", mode() WITHIN GROUP (ORDER BY dest_port) AS "destPort",
           count(DISTINCT shipment_id) AS shipments, sum(boxes) AS boxes,
           coalesce(sum(boxes) FILTER (WHERE qc_status = 'passed'), 0) AS "passedBoxes"
    FROM loads JOIN shipments ON shipments.id = loads.shipment_id
    GROUP BY buyer_country, lower(dest_port) ORDER BY boxes DESC, "destPort"`);

export const findLabel = (db: Queryable, id: string) =>
  db.one<Trace['label']>(sql`
    SELECT shipment_id AS "shipmentId", lot_id AS "lotId", box_from AS "boxFrom", box_to AS "boxTo"
    FROM labels WHERE id = ${id}`);
