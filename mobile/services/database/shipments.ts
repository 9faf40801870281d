import type { Lot } from '@runut/domain/lot/lot';
import type { QcStatus } from '@runut/domain/shipment/qc';
import { tidyContainerNo } from '@runut/domain/shipment/container';
import type { Shipment } from '@runut/domain/shipment/shipment';
import type { Reader } from './database';
import { AMONG, containing, pageOf, selectRecords, type Local } from './records';

/** The status that a shipment will have once its queued submit or decision is accepted. */
export const intendedStatus = ({ pendingStatus, qcStatus }: Local<Shipment>): QcStatus =>
  pendingStatus ?? qcStatus;

export interface ShipmentFilter {
  search?: string;
  qcStatus?: QcStatus;
  /** Shipments in this status lead the list, the oldest first. The rest follow, the newest first. */
  first?: QcStatus;
}

export function listShipments(
  db: Reader,
  { search = '', qcStatus, first }: ShipmentFilter,
  page: number,
) {
  const order = 'qc_status IS NOT ?4, iif(qc_status = ?4, created_at, NULL), created_at DESC';
  // The page is found in the index alone, because each document holds all of its lots.
  return selectRecords<Shipment>(
    db,
    `SELECT doc, sync_state FROM shipments WHERE rowid IN (
       SELECT rowid FROM shipments INDEXED BY shipments_by_date
       WHERE (?3 IS NULL OR qc_status = ?3)
         AND (search LIKE ?1 ESCAPE '!' OR search LIKE ?2 ESCAPE '!')
       ORDER BY ${order} ${pageOf(page)})
     ORDER BY ${order}`,
    [containing(search), containing(tidyContainerNo(search)), qcStatus ?? null, first ?? null],
  );
}

export const latestShipmentsOf = (db: Reader, packingHouseId: string) =>
  selectRecords<Shipment>(
    db,
    `SELECT doc, sync_state FROM shipments INDEXED BY shipments_by_date
     WHERE rowid IN (SELECT rowid FROM shipments WHERE packing_house_id = ?)
     ORDER BY created_at DESC LIMIT 3`,
    [packingHouseId],
  );

/** These lots by id. One that is not on the phone is null. */
export async function findLots(db: Reader, ids: string[]): Promise<Record<string, Lot | null>> {
  const found = await selectRecords<Lot>(db, `SELECT doc, sync_state FROM lots WHERE id ${AMONG}`, [
    JSON.stringify(ids),
  ]);
  const byId = new Map(found.map((lot) => [lot.id, lot]));
  return Object.fromEntries(ids.map((id) => [id, byId.get(id) ?? null]));
}
