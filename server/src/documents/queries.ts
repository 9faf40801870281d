import type { User } from '@runut/domain/account/account';
import type { TraceStart } from '@runut/domain/evidence/trace';
import type { Lot } from '@runut/domain/lot/lot';
import { Problem } from '@runut/domain/problem/problem';
import type { Shipment } from '@runut/domain/shipment/shipment';
import sql, { empty } from 'sql-template-tag';
import type { Queryable } from '../database/database';
import { SHIPMENT_IS_HELD } from '../holds/queries';
import { lots } from '../lots/queries';
import { visibleTo } from '../records/resource';
import { HOUSE_NAME, ITS_HOUSE } from '../shipments/resources';
import { tracedLots, withLoads } from '../trace/scope';
import type { Boxes, Harvest } from './columns';

// A workbook is built in memory. This is a lot a day for 27 years.
const MAX_RECALL_ROWS = 10_000;

interface Carrier
  extends
    Pick<Shipment, 'containerNo' | 'sealNo' | 'qcStatus' | 'plannedShipDate' | 'packingHouseName'>,
    Pick<Shipment, 'buyerName' | 'buyerCountry' | 'destPort' | 'shortId'> {
  onHold: boolean;
  isLabelled: boolean;
  loads: (Harvest & Boxes)[];
}

/** One lot's boxes in one shipment, under the names that their labels show. */
export type RecalledLoad = Omit<Carrier, 'loads'> & Harvest & Boxes;

/** A recall list with rows missing would be worse than none. */
function unlessTooLong<Row>(rows: Row[]): Row[] {
  if (rows.length <= MAX_RECALL_ROWS) return rows;
  throw new Problem('recall_too_long', { params: { limit: MAX_RECALL_ROWS } });
}

export const listTracedLots = async (db: Queryable, user: User, start: TraceStart) =>
  unlessTooLong(
    await db.all<Lot>(sql`
      SELECT ${lots.columns(user, 'many')} FROM lots ${lots.joins ?? empty}
      WHERE ${tracedLots(start)} AND ${visibleTo(lots, user)}
      ORDER BY harvest_date DESC, lot_code LIMIT ${MAX_RECALL_ROWS + 1}`),
  );

const listCarriers = (db: Queryable, user: User, start: TraceStart) =>
  db.all<Carrier>(sql`${withLoads(user, start)}
    SELECT shipments.id, short_id AS "shortId", container_no AS "containerNo", seal_no AS "sealNo",
           qc_status AS "qcStatus", planned_ship_date AS "plannedShipDate",
           ${HOUSE_NAME} AS "packingHouseName", buyer_name AS "buyerName",
           buyer_country AS "buyerCountry", dest_port AS "destPort", ${SHIPMENT_IS_HELD} AS "onHold",
           EXISTS (SELECT FROM label_runs WHERE shipment_id = shipments.id) AS "isLabelled",
           share.loads
    FROM (
      SELECT shipment_id, json_agg(json_build_object(
        'boxFrom', box_to - boxes + 1, 'boxTo', box_to, 'netWeightKg', net_weight_kg,
        'lotCode', lot_code, 'harvestDate', harvest_date, 'commodity', commodity,
        'commodityOther', coalesce(frozen_commodity_other, commodity_other),
        'orchardName', coalesce(frozen_orchard_name, orchards.name),
        'gaccRegNo', coalesce(frozen_gacc_reg_no, orchards.gacc_reg_no)
      ) ORDER BY box_to) AS loads
      FROM (SELECT * FROM loads LIMIT ${MAX_RECALL_ROWS + 1}) loads
      JOIN lots ON lots.id = loads.lot_id JOIN orchards ON orchards.id = lots.orchard_id
      GROUP BY shipment_id) share
    JOIN shipments ON shipments.id = share.shipment_id ${ITS_HOUSE}
    ORDER BY planned_ship_date DESC, container_no, shipments.id`);

export async function listRecalledLoads(db: Queryable, user: User, start: TraceStart) {
  const carriers = await listCarriers(db, user, start);
  return unlessTooLong<RecalledLoad>(
    carriers.flatMap(({ loads, ...carrier }) => loads.map((load) => ({ ...carrier, ...load }))),
  );
}
