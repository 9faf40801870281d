import type { User } from '@runut/domain/account/account';
import type { TraceStart } from '@runut/domain/evidence/trace';
import type { Lot } from '@runut/domain/lot/lot';
import { Problem } from '@runut/domain/problem/problem';
import type { Shipment } from '@runut/domain/shipment/shipment';
import sql, { empty, type Sql } from 'sql-template-tag';
import type { Queryable } from '../database/database';
import { SHIPMENT_IS_HELD } from '../holds/queries';
import { lots } from '../lots/queries';
import { visibleTo } from '../records/resource';
import { HOUSE_NAME, ITS_HOUSE } from '../shipments/resources';
import { tracedLots, withLoads } from '../trace/scope';
import type { Boxes, Harvest } from './columns';

// A workbook is built in memory. This is decades of a large orchard's harvests.
const MAX_RECALL_ROWS = 10_000;

/** One lot's boxes in one shipment, under the names that their labels show. */
export interface RecalledLoad
  extends
    Harvest,
    Boxes,
    Pick<Shipment, 'containerNo' | 'sealNo' | 'qcStatus' | 'plannedShipDate' | 'packingHouseName'>,
    Pick<Shipment, 'buyerName' | 'buyerCountry' | 'destPort' | 'shortId'> {
  onHold: boolean;
  isLabelled: boolean;
}

/** A recall list with rows missing would be worse than none. */
async function allOrRefuse<Row>(db: Queryable, rows: Sql): Promise<Row[]> {
  const found = await db.all<Row>(sql`${rows} LIMIT ${MAX_RECALL_ROWS + 1}`);
  if (found.length <= MAX_RECALL_ROWS) return found;
  throw new Problem('recall_too_long', { params: { limit: MAX_RECALL_ROWS } });
}

export const listTracedLots = (db: Queryable, user: User, start: TraceStart) =>
  allOrRefuse<Lot>(
    db,
    sql`
    SELECT ${lots.columns(user, 'many')} FROM lots ${lots.joins ?? empty}
    WHERE ${tracedLots(start)} AND ${visibleTo(lots, user)} ORDER BY harvest_date DESC, lot_code`,
  );

export const listRecalledLoads = (db: Queryable, user: User, start: TraceStart) =>
  allOrRefuse<RecalledLoad>(
    db,
    sql`${withLoads(user, start)}, carriers AS MATERIALIZED (
      SELECT shipments.id, short_id AS "shortId", container_no AS "containerNo", seal_no AS "sealNo",
             qc_status AS "qcStatus", planned_ship_date AS "plannedShipDate",
             ${HOUSE_NAME} AS "packingHouseName", buyer_name AS "buyerName",
             buyer_country AS "buyerCountry", dest_port AS "destPort", ${SHIPMENT_IS_HELD} AS "onHold",
             EXISTS (SELECT FROM label_runs WHERE shipment_id = shipments.id) AS "isLabelled"
      FROM reached JOIN shipments USING (id) ${ITS_HOUSE})
    SELECT carriers.*, box_to - boxes + 1 AS "boxFrom", box_to AS "boxTo",
           net_weight_kg AS "netWeightKg", lot_code AS "lotCode", harvest_date AS "harvestDate",
           coalesce(frozen_orchard_name, orchards.name) AS "orchardName",
           coalesce(frozen_gacc_reg_no, orchards.gacc_reg_no) AS "gaccRegNo", commodity,
           coalesce(frozen_commodity_other, commodity_other) AS "commodityOther"
    FROM loads
    JOIN carriers ON carriers.id = loads.shipment_id
    JOIN lots ON lots.id = loads.lot_id
    JOIN orchards ON orchards.id = lots.orchard_id
    ORDER BY "plannedShipDate" DESC, "containerNo", carriers.id, box_to`,
  );
