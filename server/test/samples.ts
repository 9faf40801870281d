import { randomBytes } from 'node:crypto';
import { dayInRegion } from '@runut/domain/place/regions';
import sharp from 'sharp';

const unique = () => randomBytes(5).toString('hex').toUpperCase();

export const PLACE = { lat: -0.812345, lng: 120.176543, accuracyM: 8 };

/** Today in Indonesia's westernmost time zone, so never in the future of any region. */
export const today = () => dayInRegion('AC', new Date());

export const orchardInput = (more = {}) => ({
  name: 'Kebun Lembah Hijau',
  gaccRegNo: `ID-OR-${unique()}`,
  commodity: 'durian',
  areaHa: 2.5,
  ownerName: 'Siti Rahmawati',
  ownerIdNo: '7208015507800001',
  ...PLACE,
  ...more,
});

export const lotInput = (orchardId: string, more = {}) => ({
  orchardId,
  harvestDate: today(),
  estWeightKg: 500,
  ...more,
});

export const houseInput = (more = {}) => ({
  name: 'PT Buah Nusantara',
  regNo: 'KEMTAN RI PH-72-08-0001-0126',
  addressText: 'Jl. Trans Sulawesi 12, Parigi',
  contactName: 'Budi Santoso',
  ...PLACE,
  ...more,
});

export const shipmentInput = (packingHouseId: string, lotIds: string[], more = {}) => ({
  packingHouseId,
  buyerName: 'Guangxi Fresh Import Co.',
  buyerCountry: 'CN',
  destPort: 'Qinzhou',
  containerNo: 'CSQU3054383',
  sealNo: `SL${unique()}`,
  plannedShipDate: today(),
  lots: lotIds.map((lotId) => ({ lotId, boxes: 40, netWeightKg: 320 })),
  ...more,
});

/** A small JPEG unlike any other. */
export const sampleJpeg = () =>
  sharp(randomBytes(16 * 12 * 3), { raw: { width: 16, height: 12, channels: 3 } })
    .resize(160, 120)
    .jpeg()
    .toBuffer();

export function photoForm(bytes: Uint8Array, more = {}) {
  const form = new FormData();
  const fields = { takenAt: new Date().toISOString(), ...PLACE, ...more };
  for (const [name, value] of Object.entries(fields)) form.set(name, String(value));
  form.set('photo', new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}
