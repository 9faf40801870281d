import type { User } from '@runut/domain/account/account';
import type { RecordedFinding } from '@runut/domain/evidence/finding';
import type { PackingHouse } from '@runut/domain/packing-house/packing-house';
import type { QcStatus } from '@runut/domain/shipment/qc';
import { totalBoxes, type Load, type ShipmentFields } from '@runut/domain/shipment/shipment';
import sql from 'sql-template-tag';
import type { Queryable } from '../database/database';
import { NEXT_VERSION } from '../database/fragments';

export const insertShipment = (
  tx: Queryable,
  house: PackingHouse,
  shipment: ShipmentFields & { id: string; shortId: string },
) =>
  tx.run(sql`
    INSERT INTO shipments (id, short_id, packing_house_id, admin_user_id, region_code, buyer_name,
                           buyer_country, dest_port, container_no, seal_no, planned_ship_date,
                           total_boxes)
    VALUES (${shipment.id}, ${shipment.shortId}, ${house.id}, ${house.adminUserId},
            ${house.regionCode}, ${shipment.buyerName}, ${shipment.buyerCountry},
            ${shipment.destPort}, ${shipment.containerNo}, ${shipment.sealNo},
            ${shipment.plannedShipDate}, ${totalBoxes(shipment.lots)})`);

/** Its lines go to the growers again too, since they show the packing house and the ship date. */
export const updateShipment = (tx: Queryable, shipment: ShipmentFields & { id: string }) =>
  tx.run(sql`
    WITH resent AS (
      UPDATE shipment_lots SET changed_xid = DEFAULT
      WHERE shipment_id = ${shipment.id} AND deleted_at IS NULL)
    UPDATE shipments
    SET packing_house_id = ${shipment.packingHouseId}, buyer_name = ${shipment.buyerName},
        buyer_country = ${shipment.buyerCountry}, dest_port = ${shipment.destPort},
        container_no = ${shipment.containerNo}, seal_no = ${shipment.sealNo},
        planned_ship_date = ${shipment.plannedShipDate}, total_boxes = ${totalBoxes(shipment.lots)},
        ${NEXT_VERSION}
    WHERE id = ${shipment.id}`);

/** Makes these the shipment's lots. One that leaves stays as a deleted row, for its grower's sync. */
export const replaceLoads = (tx: Queryable, shipmentId: string, loads: readonly Load[]) =>
  tx.run(sql`
    WITH wanted AS (
      SELECT * FROM unnest(${loads.map(({ lotId }) => lotId)}::uuid[],
                           ${loads.map(({ boxes }) => boxes)}::integer[],
                           ${loads.map(({ netWeightKg }) => netWeightKg)}::numeric[])
        WITH ORDINALITY AS load (lot_id, boxes, net_weight_kg, position)
    ), dropped AS (
      UPDATE shipment_lots SET deleted_at = now()
      WHERE shipment_id = ${shipmentId} AND deleted_at IS NULL
        AND lot_id NOT IN (SELECT lot_id FROM wanted)
    )
    INSERT INTO shipment_lots (shipment_id, lot_id, grower_id, orchard_id, position, boxes,
                               net_weight_kg)
    SELECT ${shipmentId}, lot_id, lots.created_by, lots.orchard_id, position, boxes, net_weight_kg
    FROM wanted JOIN lots ON lots.id = wanted.lot_id
    ON CONFLICT (shipment_id, lot_id) DO UPDATE
    SET position = excluded.position, boxes = excluded.boxes,
        net_weight_kg = excluded.net_weight_kg, deleted_at = NULL`);

/** Marks a shipment submitted, and copies what its labels will show. */
export const markSubmitted = (tx: Queryable, shipmentId: string) =>
  tx.run(sql`
    WITH frozen AS (
      UPDATE shipment_lots line
      SET frozen_orchard_name = orchards.name, frozen_gacc_reg_no = orchards.gacc_reg_no,
          frozen_commodity_other = orchards.commodity_other
      FROM lots JOIN orchards ON orchards.id = lots.orchard_id
      WHERE line.shipment_id = ${shipmentId} AND line.deleted_at IS NULL AND lots.id = line.lot_id)
    UPDATE shipments
    SET qc_status = 'submitted', qc_reason = NULL, qc_officer_id = NULL, qc_at = NULL,
        (frozen_house_name, frozen_house_reg_no) =
          (SELECT name, reg_no FROM packing_houses WHERE id = shipments.packing_house_id),
        ${NEXT_VERSION}
    WHERE id = ${shipmentId}`);

export interface Step {
  shipmentId: string;
  status: QcStatus;
  actor: User;
  reason: string | null;
  findings: RecordedFinding[];
}

/** Records a decision. `thaw` drops the frozen copy, so that corrections show. */
export const markDecided = (tx: Queryable, step: Step, { thaw }: { thaw: boolean }) =>
  tx.run(sql`
    WITH lines AS (
      UPDATE shipment_lots
      SET frozen_orchard_name = CASE WHEN NOT ${thaw} THEN frozen_orchard_name END,
          frozen_gacc_reg_no = CASE WHEN NOT ${thaw} THEN frozen_gacc_reg_no END,
          frozen_commodity_other = CASE WHEN NOT ${thaw} THEN frozen_commodity_other END
      WHERE shipment_id = ${step.shipmentId} AND deleted_at IS NULL)
    UPDATE shipments
    SET qc_status = ${step.status}, qc_reason = ${step.reason}, qc_officer_id = ${step.actor.id},
        qc_at = now(), ${NEXT_VERSION},
        frozen_house_name = CASE WHEN NOT ${thaw} THEN frozen_house_name END,
        frozen_house_reg_no = CASE WHEN NOT ${thaw} THEN frozen_house_reg_no END
    WHERE id = ${step.shipmentId}`);

export const insertEvent = (tx: Queryable, { shipmentId, status, actor, reason, findings }: Step) =>
  tx.run(sql`
    INSERT INTO shipment_events (shipment_id, status, actor_id, actor_name, reason, findings)
    VALUES (${shipmentId}, ${status}, ${actor.id}, ${actor.fullName}, ${reason},
            ${JSON.stringify(findings)})`);
