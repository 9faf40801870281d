import { addLot, addPhoto } from '../records';

export async function addLotWithPhoto(grower, lot = {}, photo = {}) {
  const added = await addLot(grower, lot);
  await addPhoto(grower, added.id, photo);
  return added;
}

export const findingsOf = async (client, { id }) =>
  (await client.must('GET', `/shipments/${id}/findings`)).items;

export const codesOf = async (client, shipment) =>
  (await findingsOf(client, shipment)).map(({ code }) => code);

export const placeHold = (officer, targetKind, targetId, reason = 'Fruit fly found at Qinzhou') =>
  officer.must('POST', '/holds', { targetKind, targetId, reason });

export const load = (lot, boxes, netWeightKg = boxes * 8) => ({
  lotId: lot.id,
  boxes,
  netWeightKg,
});
