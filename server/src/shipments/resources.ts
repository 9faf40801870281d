import { shipmentFields, type Delivery, type Shipment } from '@runut/domain/shipment/shipment';
import sql from 'sql-template-tag';
import { isoTime } from '../database/fragments';
import { pick } from '../records/pick';
import type { Resource } from '../records/resource';

export const ITS_HOUSE = sql`JOIN packing_houses house ON house.id = shipments.packing_house_id`;
export const HOUSE_NAME = sql`coalesce(shipments.frozen_house_name, house.name)`;

const LOTS = sql`
  SELECT coalesce(json_agg(json_build_object(
    'lotId', lot_id, 'boxes', boxes, 'netWeightKg', net_weight_kg, 'lotCode', lot_code,
    'harvestDate', harvest_date, 'orchardId', orchard_id, 'orchardName', orchard_name,
    'gaccRegNo', gacc_reg_no, 'commodity', commodity, 'commodityOther', commodity_other
  ) ORDER BY position), '[]') FROM shipment_lines WHERE shipment_id = shipments.id`;

const HISTORY = sql`
  SELECT coalesce(json_agg(json_build_object(
    'status', status, 'at', ${isoTime(sql`at`)}, 'actorName', actor_name, 'reason', reason
  ) ORDER BY id), '[]') FROM shipment_events WHERE shipment_id = shipments.id`;

const LABEL_RUNS = sql`
  SELECT coalesce(json_agg(json_build_object(
    'id', id, 'boxesPerLabel', boxes_per_label, 'firstNumber', first_number,
    'labelCount', label_count, 'verifyBaseUrl', verify_base_url,
    'createdAt', ${isoTime(sql`created_at`)}
  ) ORDER BY first_number), '[]') FROM label_runs WHERE shipment_id = shipments.id`;

export const shipments: Resource<Shipment> = {
  table: 'shipments',
  columns: () => sql`
    shipments.id, short_id AS "shortId", shipments.region_code AS "regionCode",
    packing_house_id AS "packingHouseId", ${HOUSE_NAME} AS "packingHouseName",
    coalesce(frozen_house_reg_no, house.reg_no) AS "packingHouseRegNo",
    buyer_name AS "buyerName", buyer_country AS "buyerCountry", dest_port AS "destPort",
    container_no AS "containerNo", seal_no AS "sealNo", planned_ship_date AS "plannedShipDate",
    total_boxes AS "totalBoxes", qc_status AS "qcStatus", qc_reason AS "qcReason",
    qc_officer_id AS "qcOfficerId", qc_at AS "qcAt",
    (${LOTS}) AS lots, (${HISTORY}) AS history, (${LABEL_RUNS}) AS "labelRuns",
    shipments.version, shipments.created_at AS "createdAt", shipments.updated_at AS "updatedAt",
    shipments.deleted_at AS "deletedAt"`,
  joins: ITS_HOUSE,
  visibility: {
    packhouse_admin: (user) => sql`shipments.admin_user_id = ${user.id}`,
    officer: (user) => sql`shipments.region_code = ${user.regionCode}`,
  },
  audited: (shipment) => ({
    ...pick(shipment, [...shipmentFields.keyof().options, 'qcStatus', 'qcReason']),
    lots: shipment.lots.map((lot) => pick(lot, ['lotCode', 'boxes', 'netWeightKg'])),
  }),
};

/** A shipment as the grower of one of its lots sees it: no buyer, and no one else's lots. */
export const deliveries: Resource<Delivery> = {
  table: 'shipment_lots',
  columns: () => sql`
    shipment_lots.id, shipment_id AS "shipmentId", lot_id AS "lotId", boxes,
    net_weight_kg AS "netWeightKg", ${HOUSE_NAME} AS "packingHouseName",
    planned_ship_date AS "plannedShipDate", qc_status AS "qcStatus",
    shipment_lots.created_at AS "createdAt", shipment_lots.deleted_at AS "deletedAt"`,
  joins: sql`JOIN shipments ON shipments.id = shipment_lots.shipment_id ${ITS_HOUSE}`,
  visibility: { operator: (user) => sql`shipment_lots.grower_id = ${user.id}` },
};
