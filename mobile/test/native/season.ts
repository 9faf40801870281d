import { randomUUID } from 'node:crypto';
import { createFakeServer } from '../fake/server';

const PLACE = { lat: -0.812345, lng: 120.176543, accuracyM: 8 };

/** A fake server with one of each role, and one lot that a submitted and a passed shipment carry. */
export async function season() {
  const server = createFakeServer();
  const [grower, packer, officer] = ['operator', 'packhouse_admin', 'officer'].map((role) =>
    server.as(role),
  );
  const write = (account, kind, body, action = 'create', recordId = randomUUID()) =>
    server
      .connect({ current: () => account })
      .push({ kind, action, recordId, body, idempotencyKey: randomUUID() });

  const orchard = await write(grower, 'orchards', {
    name: 'Kebun Lembah Hijau',
    gaccRegNo: 'ID-OR-000123',
    commodity: 'durian',
    areaHa: 2.5,
    ownerName: 'Siti',
    ownerIdNo: '7208990000000001',
    ...PLACE,
  });
  const harvest = { orchardId: orchard.id, harvestDate: '2026-09-15', estWeightKg: 900 };
  const lot = await write(grower, 'lots', harvest);
  const house = await write(packer, 'packingHouses', {
    name: 'PT Buah Nusantara',
    regNo: 'PH-72-08-0001',
    addressText: 'Parigi',
    contactName: 'Budi',
    ...PLACE,
  });

  async function submit(containerNo) {
    const { id } = await write(packer, 'shipments', {
      packingHouseId: house.id,
      buyerName: 'Guangxi Fresh',
      buyerCountry: 'CN',
      destPort: 'Qinzhou',
      containerNo,
      sealNo: `SL-${containerNo}`,
      plannedShipDate: '2026-09-18',
      lots: [{ lotId: lot.id, boxes: 40, netWeightKg: 320 }],
    });
    return write(packer, 'shipments', {}, 'submit', id);
  }
  await submit('MSKU9070323');
  const { id } = await submit('CSQU3054383');
  await write(officer, 'shipments', { qcStatus: 'passed' }, 'decide', id);
  return { server, grower, packer, officer, lot };
}
