import type { InformedDecision } from '@runut/domain/evidence/finding';
import { Problem } from '@runut/domain/problem/problem';
import {
  assertDecidable,
  assertEditable,
  assertPhotosArrived,
  assertSubmittable,
} from '@runut/domain/shipment/qc';
import {
  lotIdsOf,
  totalBoxes,
  type Shipment,
  type ShipmentFields,
  type ShipmentLot,
} from '@runut/domain/shipment/shipment';
import type { Reader } from '../database/database';
import { lotsAwaitingPhotos } from '../database/photos';
import { findRecord } from '../database/records';
import { intendedStatus } from '../database/shipments';
import type { Session } from '../session/session';
import { editStep, FIELDS, valuesOf } from '../sync/merge';
import { AS_DRAFT } from '../sync/steps';
import { firstVersion, requireRecord, save } from './save';

const about = (shipment: Shipment) => ({
  kind: 'shipments' as const,
  recordId: shipment.id,
  title: shipment.containerNo,
  needs: [shipment.packingHouseId],
});

/** A form's fields, with the names and totals that the server will add. */
async function filledIn(db: Reader, fields: ShipmentFields, known: readonly ShipmentLot[] = []) {
  const house = await requireRecord(db, 'packingHouses', fields.packingHouseId);
  const lots: ShipmentLot[] = [];
  for (const [index, load] of fields.lots.entries()) {
    const lot =
      known.find(({ lotId }) => lotId === load.lotId) ?? (await findRecord(db, 'lots', load.lotId));
    if (!lot) throw Problem.at(`lots.${index}.lotId`, 'lot_unavailable');
    const { lotCode, harvestDate, orchardId, orchardName, gaccRegNo, commodity, commodityOther } =
      lot;
    lots.push({
      ...load,
      lotCode,
      harvestDate,
      orchardId,
      orchardName,
      gaccRegNo,
      commodity,
      commodityOther,
    });
  }
  return {
    ...fields,
    lots,
    totalBoxes: totalBoxes(lots),
    regionCode: house.regionCode,
    packingHouseName: house.name,
    packingHouseRegNo: house.regNo,
  };
}

export const addShipment = (session: Session, id: string, fields: ShipmentFields) =>
  save(session, async (tx) => {
    if (await findRecord(tx, 'shipments', id)) return undefined;
    const effect = {
      ...firstVersion(id),
      ...(await filledIn(tx, fields)),
      ...AS_DRAFT,
    } satisfies Shipment;
    return { ...about(effect), action: 'create', body: { ...fields, id }, effect };
  });

export const changeShipment = (session: Session, opened: Shipment, edit: Partial<ShipmentFields>) =>
  save(session, async (tx) => {
    const current = await requireRecord(tx, 'shipments', opened.id);
    assertEditable(intendedStatus(current));
    const edited = { ...opened, ...(await filledIn(tx, { ...opened, ...edit }, opened.lots)) };
    return editStep('shipments', opened, edited);
  });

export const removeShipment = (session: Session, shipment: Shipment) =>
  save(session, async (tx) => {
    const current = await requireRecord(tx, 'shipments', shipment.id);
    assertEditable(intendedStatus(current));
    return { ...about(shipment), action: 'delete' };
  });

/** Submits the shipment as `seen`. If someone has changed it meanwhile, the server refuses. */
export const submitShipment = (session: Session, seen: Shipment) =>
  save(session, async (tx) => {
    const current = await requireRecord(tx, 'shipments', seen.id);
    assertSubmittable(intendedStatus(current));
    assertPhotosArrived(await lotsAwaitingPhotos(tx, lotIdsOf(seen)));
    return {
      ...about(seen),
      action: 'submit',
      seen: valuesOf({ ...seen }, [...FIELDS.shipments, 'qcAt']),
      effect: { pendingStatus: 'submitted' },
    };
  });

/** The server refuses a pass while a finding stands that is not among `seenFindings`. */
export const decideShipment = (session: Session, seen: Shipment, decision: InformedDecision) =>
  save(session, async (tx) => {
    const current = await requireRecord(tx, 'shipments', seen.id);
    assertDecidable(intendedStatus(current), decision);
    return {
      ...about(seen),
      action: 'decide',
      body: { ...decision, seenFindings: decision.seenFindings ?? [] },
      // A restored server counts versions again, so the number alone would not do.
      seen: { version: seen.version, updatedAt: seen.updatedAt },
      effect: { pendingStatus: decision.qcStatus },
    };
  });
