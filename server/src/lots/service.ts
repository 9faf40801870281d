import { randomUUID } from 'node:crypto';
import type { User } from '@runut/domain/account/account';
import { lotHoldIds } from '@runut/domain/evidence/hold';
import {
  assertHarvested,
  editLot,
  type Lot,
  type LotCreate,
  type LotFields,
} from '@runut/domain/lot/lot';
import { lotCode } from '@runut/domain/lot/lot-code';
import { Problem } from '@runut/domain/problem/problem';
import type { Queryable } from '../database/database';
import { assertNotHeld } from '../holds/queries';
import { deletePhotosOfLot } from '../photos/queries';
import { softDelete } from '../records/resource';
import { insertLot, isInShipment, lots, takeSequence, updateLot } from './queries';

async function nextCode(tx: Queryable, user: User, lot: LotCreate) {
  const orchard = await takeSequence(tx, user, lot);
  if (!orchard) throw Problem.at('orchardId', 'not_found');
  return {
    lotCode: lotCode(orchard, lot.harvestDate, orchard.sequence),
    regionCode: orchard.regionCode,
  };
}

export async function createLot(
  tx: Queryable,
  user: User,
  { id = randomUUID(), notes = '', ...fields }: LotCreate,
): Promise<Lot> {
  const coded = await nextCode(tx, user, fields);
  assertHarvested(fields.harvestDate, coded.regionCode, new Date());
  return insertLot(tx, { ...fields, ...coded, id, notes, createdBy: user.id });
}

export async function changeLot(
  tx: Queryable,
  lot: Lot,
  edit: Partial<LotFields>,
  user: User,
): Promise<Lot> {
  const edited = editLot(lot, edit, {
    inShipment: await isInShipment(tx, lot.id),
    now: new Date(),
  });
  if (edited.harvestDate === lot.harvestDate) return updateLot(tx, edited);
  await assertNotHeld(tx, lotHoldIds(lot));
  return updateLot(tx, { ...edited, ...(await nextCode(tx, user, edited)) });
}

export async function removeLot(tx: Queryable, lot: Lot): Promise<Lot> {
  if (await isInShipment(tx, lot.id)) throw new Problem('lot_in_shipment');
  await assertNotHeld(tx, lotHoldIds(lot));
  await deletePhotosOfLot(tx, lot.id);
  return softDelete(tx, lots, lot);
}
