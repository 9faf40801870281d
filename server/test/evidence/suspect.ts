import { randomUUID } from 'node:crypto';
import { addLot, addOrchard, addPhoto, addShipment } from '../records';
import { photoForm, PLACE, sampleJpeg } from '../samples';
import { load } from './steps';

const HOUR_MS = 3_600_000;
const hoursAhead = (hours) => new Date(Date.now() + hours * HOUR_MS).toISOString();

/** A submitted shipment of two lots that raises each finding once. */
export async function addSuspectShipment(team) {
  const { grower } = team;
  const orchard = await addOrchard(grower, { areaHa: 0.1, locationSource: 'manual' });
  const lot = await addLot(grower, { orchardId: orchard.id, estWeightKg: 2000 });

  const image = await sampleJpeg();
  for (const { id } of [lot, await addLot(grower)]) {
    await grower.must('POST', `/lots/${id}/photos`, photoForm(image));
  }
  const far = { lat: PLACE.lat + 0.1115 };
  await addPhoto(grower, lot.id, { ...far, mocked: true, takenAt: hoursAhead(2) });
  await addPhoto(grower, lot.id, { ...far, accuracyM: 140, takenAt: hoursAhead(-240) });
  const { id } = await grower.must('POST', `/lots/${lot.id}/expected-photos`, { id: randomUUID() });
  await grower.must('DELETE', `/photos/${id}`);

  const { sealNo } = await addShipment(team, 'failed', { lots: [load(lot, 100)] });
  await grower.must('PATCH', `/lots/${lot.id}`, { estWeightKg: 2500 });
  return addShipment(team, 'submitted', {
    containerNo: 'TEMU1234560',
    sealNo,
    lots: [load(lot, 400, 3200.5), load(await addLot(grower), 40)],
  });
}
