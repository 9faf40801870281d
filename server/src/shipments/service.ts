import { randomBytes, randomUUID } from 'node:crypto';
import type { User } from '@runut/domain/account/account';
import { holdableIds } from '@runut/domain/evidence/hold';
import type { RegionCode } from '@runut/domain/place/regions';
import { Problem } from '@runut/domain/problem/problem';
import { assertEditable } from '@runut/domain/shipment/qc';
import {
  lotIdsOf,
  type Shipment,
  type ShipmentCreate,
  type ShipmentFields,
} from '@runut/domain/shipment/shipment';
import { SHIPMENT_SHORT_ID_LENGTH, shortIdFrom } from '@runut/domain/short-id';
import type { Queryable } from '../database/database';
import { assertNotHeld, resendHolds } from '../holds/queries';
import { lockLots } from '../lots/queries';
import { packingHouses } from '../packing-houses/queries';
import { lock, read, softDelete } from '../records/resource';
import { insertShipment, replaceLoads, updateShipment } from './queries';
import { shipments } from './resources';

/** Its refusal names the field, or it would read as if the shipment were missing. */
const lockHouse = (tx: Queryable, user: User, id: string) =>
  lock(tx, packingHouses, user, id).catch((error: unknown) => {
    const isMissing = error instanceof Problem && error.code === 'not_found';
    throw isMissing ? Problem.at('packingHouseId', 'not_found') : error;
  });

/** Puts the lots in the shipment and reads it back. Each must be in its region and the packer's. */
async function load(
  tx: Queryable,
  user: User,
  shipment: Pick<ShipmentFields, 'lots'> & { id: string; regionCode: RegionCode },
): Promise<Shipment> {
  const found = await lockLots(tx, lotIdsOf(shipment));
  const usable = new Set(
    found
      .filter(
        ({ regionCode }) => regionCode === shipment.regionCode && regionCode === user.regionCode,
      )
      .map(({ id }) => id),
  );
  const unusable = shipment.lots.findIndex(({ lotId }) => !usable.has(lotId));
  if (unusable >= 0) throw Problem.at(`lots.${unusable}.lotId`, 'lot_unavailable');

  await replaceLoads(tx, shipment.id, shipment.lots);
  const loaded = await read(tx, shipments, user, shipment.id);
  await resendHolds(tx, holdableIds(loaded));
  return loaded;
}

export async function createShipment(
  tx: Queryable,
  user: User,
  { id = randomUUID(), ...fields }: ShipmentCreate,
): Promise<Shipment> {
  const house = await lockHouse(tx, user, fields.packingHouseId);
  const shortId = shortIdFrom(randomBytes(SHIPMENT_SHORT_ID_LENGTH));
  await insertShipment(tx, house, { ...fields, id, shortId });
  return load(tx, user, { id, lots: fields.lots, regionCode: house.regionCode });
}

export async function changeShipment(
  tx: Queryable,
  shipment: Shipment,
  edit: Partial<ShipmentFields>,
  user: User,
): Promise<Shipment> {
  assertEditable(shipment.qcStatus);
  const edited = { ...shipment, ...edit };
  const house = await lockHouse(tx, user, edited.packingHouseId);
  if (house.regionCode !== shipment.regionCode)
    throw Problem.at('packingHouseId', 'lot_unavailable');
  await updateShipment(tx, edited);
  return edit.lots ? load(tx, user, edited) : read(tx, shipments, user, shipment.id);
}

export async function removeShipment(tx: Queryable, shipment: Shipment): Promise<Shipment> {
  assertEditable(shipment.qcStatus);
  await assertNotHeld(tx, [shipment.id]);
  await replaceLoads(tx, shipment.id, []);
  return softDelete(tx, shipments, shipment);
}
