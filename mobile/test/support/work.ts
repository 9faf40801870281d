import { randomUUID } from 'node:crypto';
import {
  houseInput,
  lotInput,
  orchardInput,
  PLACE,
  sampleJpeg,
  shipmentInput,
} from '@runut/server/test/samples';
import { addLot } from '../../services/records/lots';
import { addOrchard } from '../../services/records/orchards';
import { addHouse } from '../../services/records/packing-houses';
import { addPhoto } from '../../services/records/photos';
import { addShipment } from '../../services/records/shipments';

// Each saves a record on a phone as its form would, and gives it as the phone then shows it.

async function saved(phone, kind, add, fields) {
  const id = randomUUID();
  await add(phone.session, id, fields);
  return phone.find(kind, id);
}

export const saveOrchard = (phone, more = {}) =>
  saved(phone, 'orchards', addOrchard, orchardInput(more));
export const saveLot = (phone, orchard, more = {}) =>
  saved(phone, 'lots', addLot, lotInput(orchard.id, more));
export const saveHouse = (phone, more = {}) =>
  saved(phone, 'packingHouses', addHouse, houseInput(more));
export const saveShipment = (phone, house, lot) =>
  saved(phone, 'shipments', addShipment, shipmentInput(house.id, [lot.id]));

/** Gives the photo's bytes. */
export async function takePhoto({ session, device }, lot, jpeg = undefined) {
  const bytes = jpeg ?? (await sampleJpeg());
  await addPhoto(session, lot.id, {
    uri: device.files.stage(bytes),
    sizeBytes: bytes.length,
    stamp: {
      ...PLACE,
      takenAt: '2026-09-15T06:30:12+08:00',
      mocked: false,
      stampedCode: lot.lotCode,
    },
  });
  return bytes;
}
