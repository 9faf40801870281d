import { assertHarvested, editLot, type Lot, type LotFields } from '@runut/domain/lot/lot';
import { provisionalLotCode, sequenceOf } from '@runut/domain/lot/lot-code';
import type { Orchard } from '@runut/domain/orchard/orchard';
import { Problem } from '@runut/domain/problem/problem';
import type { Reader } from '../database/database';
import { exists, findRecord } from '../database/records';
import type { Session } from '../session/session';
import { editStep } from '../sync/merge';
import { firstVersion, requireRecord, save } from './save';

const isInShipment = (db: Reader, id: string) =>
  exists(db, 'SELECT 1 FROM deliveries WHERE lot_id = ?', [id]);

async function proposeCode(db: Reader, orchard: Orchard, harvestDate: string): Promise<string> {
  const sameDay = await db.all<{ code: string }>(
    `SELECT doc ->> 'lotCode' AS code FROM lots WHERE orchard_id = ? AND harvest_date = ?`,
    [orchard.id, harvestDate],
  );
  const last = Math.max(0, ...sameDay.map(({ code }) => sequenceOf(code)));
  return provisionalLotCode(orchard, harvestDate, last + 1);
}

export const addLot = (session: Session, id: string, fields: LotFields) =>
  save(session, async (tx) => {
    if (await findRecord(tx, 'lots', id)) return undefined;
    const orchard = await requireRecord(tx, 'orchards', fields.orchardId);
    assertHarvested(fields.harvestDate, orchard.regionCode, new Date());
    const effect = {
      ...firstVersion(id),
      ...fields,
      notes: fields.notes ?? '',
      lotCode: await proposeCode(tx, orchard, fields.harvestDate),
      orchardName: orchard.name,
      gaccRegNo: orchard.gaccRegNo,
      commodity: orchard.commodity,
      commodityOther: orchard.commodityOther,
      regionCode: orchard.regionCode,
      claimedKg: 0,
      createdBy: session.user.id,
    } satisfies Lot;
    return {
      kind: 'lots',
      action: 'create',
      recordId: id,
      title: effect.lotCode,
      body: { ...fields, id },
      effect,
      needs: [orchard.id],
    };
  });

export const changeLot = (session: Session, opened: Lot, edit: Partial<LotFields>) =>
  save(session, async (tx) => {
    const edited = editLot(opened, edit, {
      inShipment: await isInShipment(tx, opened.id),
      now: new Date(),
    });
    if (edited.harvestDate !== opened.harvestDate) {
      const orchard = await requireRecord(tx, 'orchards', opened.orchardId);
      edited.lotCode = await proposeCode(tx, orchard, edited.harvestDate);
    }
    return editStep('lots', opened, edited);
  });

export const removeLot = (session: Session, lot: Lot) =>
  save(session, async (tx) => {
    if (await isInShipment(tx, lot.id)) throw new Problem('lot_in_shipment');
    return {
      kind: 'lots',
      action: 'delete',
      recordId: lot.id,
      title: lot.lotCode,
      needs: [lot.orchardId],
    };
  });
