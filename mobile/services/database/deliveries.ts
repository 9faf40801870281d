import type { QcStatus } from '@runut/domain/shipment/qc';
import type { Delivery } from '@runut/domain/shipment/shipment';
import type { Reader } from './database';
import { pageOf, selectRecords } from './records';

/** Where a grower's lots went, the latest ship date first. */
export const listDeliveries = (db: Reader, qcStatus: QcStatus | null, page: number) =>
  selectRecords<Delivery & { lotCode: string }>(
    db,
    `SELECT deliveries.doc, deliveries.sync_state, lots.doc ->> 'lotCode' AS lotCode
     FROM deliveries CROSS JOIN lots ON lots.id = lot_id
     WHERE qc_status = coalesce(?, qc_status)
     ORDER BY ship_date DESC, deliveries.rowid DESC ${pageOf(page)}`,
    [qcStatus],
  );

export const deliveriesOfLot = (db: Reader, lotId: string) =>
  selectRecords<Delivery>(
    db,
    'SELECT doc, sync_state FROM deliveries WHERE lot_id = ? ORDER BY ship_date DESC, id',
    [lotId],
  );
