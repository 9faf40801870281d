import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { addLot, addPhoto, addShipment } from './records';
import { photoForm, sampleJpeg } from './samples';
import { startTestServer } from './server';

const server = await startTestServer();
afterAll(server.close);
const team = await server.team();
const { grower, packer, officer } = team;
const jpeg = await sampleJpeg();

const upload = (lot, bytes, more) => grower.post(`/lots/${lot.id}/photos`, photoForm(bytes, more));
const announce = (lotId, id = randomUUID()) =>
  grower.post(`/lots/${lotId}/expected-photos`, { id });

test('a photo comes back byte for byte with its stamp, once however often it is sent', async () => {
  const lot = await addLot(grower);
  const stamp = { id: randomUUID(), takenAt: '2025-09-15T06:30:12+08:00' };
  await announce(lot.id, stamp.id);
  const [first, again] = [await upload(lot, jpeg, stamp), await upload(lot, jpeg, stamp)];
  expect([first.status, again.status]).toEqual([201, 200]);
  expect((await officer.must('GET', `/lots/${lot.id}/photos`)).items).toEqual([first.body]);
  expect(first.body).toMatchObject({ ...stamp, stampedCode: lot.lotCode, sizeBytes: jpeg.length });
  expect(jpeg.equals(await packer.must('GET', `/photos/${stamp.id}`))).toBe(true);
});

test('only a whole JPEG of at most 300,000 bytes is taken', async () => {
  const lot = await addLot(grower);
  const padded = (size) => Buffer.concat([jpeg], size);
  const cutShort = jpeg.subarray(0, jpeg.length >> 1);
  const files = [
    padded(300_000),
    padded(300_001),
    cutShort,
    Buffer.concat([cutShort, Buffer.from([0xff, 0xd9])]),
    await sharp(jpeg).png().toBuffer(),
  ];
  const replies = await Promise.all(files.map((bytes) => upload(lot, bytes)));
  expect(replies.map(({ status }) => status)).toEqual([201, 413, 400, 400, 400]);
});

test('announced photos count towards the limit of 20', async () => {
  const lot = await addLot(grower);
  const announced = await Promise.all(Array.from({ length: 20 }, () => announce(lot.id)));
  expect((await upload(lot, jpeg)).body.code).toBe('photo_limit');
  expect((await upload(lot, jpeg, { id: announced[0].body.id })).status).toBe(201);
});

test('a submit waits for an announced photo until an officer withdraws it', async () => {
  const shipment = await addShipment(team);
  const { body: photo } = await announce(shipment.lots[0].lotId);
  const submit = () => packer.post(`/shipments/${shipment.id}/submit`);
  expect((await submit()).body).toMatchObject({
    code: 'photos_missing',
    params: { lotCodes: shipment.lots[0].lotCode },
  });
  await officer.must('DELETE', `/photos/${photo.id}`);
  expect((await submit()).status).toBe(200);
});

test('only the grower deletes a stored photo, and not once its lot has gone to QC', async () => {
  const lot = await addLot(grower);
  const [spare, kept] = [await addPhoto(grower, lot.id), await addPhoto(grower, lot.id)];
  expect((await officer.delete(`/photos/${spare.id}`)).status).toBe(403);
  expect((await grower.delete(`/photos/${spare.id}`)).status).toBe(204);
  await addShipment(team, 'submitted', { lotIds: [lot.id] });
  expect((await grower.delete(`/photos/${kept.id}`)).body.code).toBe('photo_is_evidence');
});
