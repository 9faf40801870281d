import { randomUUID } from 'node:crypto';
import { FINDING_CODES } from '@runut/domain/evidence/finding';
import { dayInRegion } from '@runut/domain/place/regions';
import { afterAll, expect, test } from 'vitest';
import { addLot, addOrchard, addPhoto, addShipment } from '../records';
import { photoForm, PLACE, sampleJpeg } from '../samples';
import { startTestServer } from '../server';
import { addLotWithPhoto, codesOf, findingsOf, load } from './steps';
import { addSuspectShipment } from './suspect';

const server = await startTestServer();
afterAll(server.close);
const team = await server.team();
const bali = await server.team('BA');
const { grower, packer, officer } = team;

const now = Date.now();
const minutesAhead = (minutes) => new Date(now + minutes * 60_000);
const daysAgo = (days) => dayInRegion('ST', minutesAhead(-days * 1440));
const ship = (lot, more = {}) => addShipment(team, 'submitted', { lotIds: [lot.id], ...more });
const foundIn = async (lot, more = {}) => findingsOf(officer, await ship(lot, more));

test('an honest shipment of 100 lots raises nothing', async () => {
  const orchards = await Promise.all(Array.from({ length: 10 }, () => addOrchard(grower)));
  const lots = await Promise.all(
    Array.from({ length: 100 }, (_, n) =>
      addLotWithPhoto(
        grower,
        { orchardId: orchards[n % 10].id, harvestDate: daysAgo(n % 3) },
        { lat: PLACE.lat + n / 50_000, accuracyM: 4 + (n % 40) },
      ),
    ),
  );
  const shipment = await addShipment(team, 'submitted', { lots: lots.map((lot) => load(lot, 60)) });
  expect(shipment.lots).toHaveLength(100);
  expect(await findingsOf(officer, shipment)).toEqual([]);
});

test('no finding hides another, and the gravest come first', async () => {
  expect(await codesOf(officer, await addSuspectShipment(team))).toEqual(FINDING_CODES);
});

test.each([
  [
    'photo_far_from_orchard',
    { lat: PLACE.lat + 0.1 },
    { lat: PLACE.lat + 0.004 },
    { distanceKm: 11.12 },
  ],
  ['photo_mocked', { mocked: true }, { mocked: false }, {}],
  ['photo_low_accuracy', { accuracyM: 51 }, { accuracyM: 50 }, { accuracyM: 51, limitM: 50 }],
  [
    'photo_far_from_harvest',
    { takenAt: `${daysAgo(4)}T09:00:00+08:00` },
    { takenAt: `${daysAgo(3)}T09:00:00+08:00` },
    { days: 4 },
  ],
  [
    'photo_dated_after_upload',
    { takenAt: minutesAhead(60).toISOString() },
    { takenAt: minutesAhead(9).toISOString() },
    {},
  ],
])('%s names its photo', async (code, breach, nearMiss, params) => {
  const lot = await addLotWithPhoto(grower, { harvestDate: daysAgo(0) }, nearMiss);
  const photo = await addPhoto(grower, lot.id, breach);
  expect(await foundIn(lot)).toMatchObject([
    {
      code,
      params: { lotCode: lot.lotCode, count: 1, ...params },
      evidence: { lotId: lot.id, photoIds: [photo.id] },
    },
  ]);
});

test('photo_reused needs another lot, and names it only inside the region', async () => {
  const image = await sampleJpeg();
  const upload = (owner, { id }) => owner.must('POST', `/lots/${id}/photos`, photoForm(image));
  const [lot, near, far] = [await addLot(grower), await addLot(grower), await addLot(bali.grower)];
  const photoIds = [(await upload(grower, lot)).id, (await upload(grower, lot)).id];
  await grower.must('DELETE', `/photos/${(await upload(grower, near)).id}`);
  const shipment = await ship(lot);
  expect(await findingsOf(officer, shipment)).toEqual([]);

  await upload(bali.grower, far);
  expect(await findingsOf(officer, shipment)).toEqual([
    {
      key: expect.any(String),
      code: 'photo_reused',
      params: { lotCode: lot.lotCode, count: 2 },
      evidence: { lotId: lot.id, photoIds },
    },
  ]);

  await upload(grower, near);
  expect(await findingsOf(officer, shipment)).toMatchObject([
    { params: { otherLotCode: near.lotCode }, evidence: { otherLotId: near.id } },
  ]);
});

test('lot_without_photo stands until a photo has arrived', async () => {
  const lot = await addLot(grower);
  await grower.must('DELETE', `/photos/${(await addPhoto(grower, lot.id)).id}`);
  const id = randomUUID();
  await grower.must('POST', `/lots/${lot.id}/expected-photos`, { id });
  const draft = await addShipment(team, 'draft', { lotIds: [lot.id] });
  expect(await codesOf(officer, draft)).toEqual(['lot_without_photo']);
  await addPhoto(grower, lot.id, { id });
  expect(await codesOf(officer, draft)).toEqual([]);
});

test('photo_withdrawn counts a photo that never came, and not one deleted for a retake', async () => {
  const lot = await addLotWithPhoto(grower);
  await grower.must('DELETE', `/photos/${(await addPhoto(grower, lot.id)).id}`);
  const { id } = await grower.must('POST', `/lots/${lot.id}/expected-photos`, { id: randomUUID() });
  await officer.must('DELETE', `/photos/${id}`);
  expect(await foundIn(lot)).toMatchObject([
    { code: 'photo_withdrawn', evidence: { photoIds: [id] } },
  ]);
});

test('lot_estimate_raised follows a raise after the claim, and not one before it', async () => {
  const lot = await addLotWithPhoto(grower);
  await grower.must('PATCH', `/lots/${lot.id}`, { estWeightKg: 600 });
  const shipment = await ship(lot);
  expect(await codesOf(officer, shipment)).toEqual([]);
  await grower.must('PATCH', `/lots/${lot.id}`, { estWeightKg: 900 });
  expect(await findingsOf(officer, shipment)).toMatchObject([
    { code: 'lot_estimate_raised', params: { fromKg: 600, toKg: 900 } },
  ]);
});

test('lot_in_failed_shipment follows a fail, and not a return', async () => {
  const lot = await addLotWithPhoto(grower, { estWeightKg: 1000 });
  await addShipment(team, 'returned', { lotIds: [lot.id] });
  const shipment = await ship(lot);
  expect(await codesOf(officer, shipment)).toEqual([]);
  const failed = await addShipment(team, 'failed', { lotIds: [lot.id] });
  expect(await findingsOf(officer, shipment)).toMatchObject([
    { code: 'lot_in_failed_shipment', evidence: { otherShipmentId: failed.id } },
  ]);
  expect(await codesOf(officer, failed)).toEqual([]);
});

test('orchard_placed_manually is raised by a dragged pin, and not by a poor fix', async () => {
  const lotAt = async (place) =>
    addLotWithPhoto(grower, { orchardId: (await addOrchard(grower, place)).id });
  const lot = await lotAt({ locationSource: 'manual' });
  expect(await foundIn(lot)).toMatchObject([
    { code: 'orchard_placed_manually', evidence: { orchardId: lot.orchardId } },
  ]);
  expect(await foundIn(await lotAt({ accuracyM: 120 }))).toEqual([]);
});

test('orchard_yield_implausible adds up twelve months, at the claim where that is more', async () => {
  const { id: orchardId } = await addOrchard(grower, { areaHa: 1 });
  await addLot(grower, { orchardId, harvestDate: daysAgo(367), estWeightKg: 25_000 });
  await addLot(grower, { orchardId, harvestDate: daysAgo(363), estWeightKg: 29_500 });
  await grower.must('DELETE', `/lots/${(await addLot(grower, { orchardId })).id}`);
  const lot = await addLotWithPhoto(grower, { orchardId });
  expect(await foundIn(lot)).toEqual([]);
  expect(await foundIn(lot)).toMatchObject([
    {
      code: 'orchard_yield_implausible',
      params: { yearKg: 30_140, tonnesPerHa: 30.2, ceiling: 30 },
    },
    { code: 'lot_overclaimed' },
  ]);
});

test('container_check_digit gives the digit that was expected', async () => {
  const lot = await addLotWithPhoto(grower, { estWeightKg: 1000 });
  expect(await foundIn(lot, { containerNo: 'csqu 305438-3' })).toEqual([]);
  expect(await foundIn(lot, { containerNo: 'CSQU3054384' })).toMatchObject([
    { code: 'container_check_digit', params: { expectedDigit: 3 } },
  ]);
});

test('seal_reused ignores drafts and separators, and names no shipment of another region', async () => {
  const shipment = await ship(await addLotWithPhoto(grower), { sealNo: 'ID-004217' });
  await addShipment(team, 'draft', { sealNo: 'ID-004217' });
  await addShipment(team, 'passed', { sealNo: 'ID-004218' });
  expect(await codesOf(officer, shipment)).toEqual([]);

  await addShipment(bali, 'passed', { sealNo: 'id 004217' });
  expect(await findingsOf(officer, shipment)).toEqual([
    { key: expect.any(String), code: 'seal_reused', params: { sealNo: 'ID-004217' }, evidence: {} },
  ]);

  const other = await addShipment(team, 'passed', { sealNo: 'ID004217' });
  expect(await findingsOf(officer, shipment)).toMatchObject([
    { evidence: { otherShipmentId: other.id } },
  ]);
});

test('a packer sees only findings about their own entries, and outsiders see none', async () => {
  const lots = [
    load(await addLotWithPhoto(grower, {}, { mocked: true }), 70),
    load(await addLot(grower), 1),
  ];
  const draft = await addShipment(team, 'draft', { lots, containerNo: 'CSQU3054384' });
  const own = ['lot_overclaimed', 'lot_without_photo', 'container_check_digit'];
  expect(await codesOf(packer, draft)).toEqual(own);
  expect(await codesOf(officer, draft)).toEqual(['photo_mocked', ...own]);

  const outsiders = [grower, bali.officer, await server.as('packhouse_admin')];
  const replies = await Promise.all(
    outsiders.map((who) => who.get(`/shipments/${draft.id}/findings`)),
  );
  expect(replies.map(({ status }) => status)).toEqual([403, 404, 404]);
});
