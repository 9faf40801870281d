import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { race } from '../race';
import { addHouse, addLot, addPhoto, addShipment, pullAll } from '../records';
import { houseInput } from '../samples';
import { startTestServer } from '../server';
import { load, placeHold } from './steps';

const server = await startTestServer();
afterAll(server.close);
const team = await server.team();
const { grower, packer, officer } = team;

const lift = ({ id }) => officer.must('POST', `/holds/${id}/lift`);

test.each([
  ['orchard', ({ lots }) => lots[0].orchardId],
  ['lot', ({ lots }) => lots[0].lotId],
  ['packing_house', ({ packingHouseId }) => packingHouseId],
  ['shipment', ({ id }) => id],
])('a hold on its %s stops a submit, a pass and labels until it is lifted', async (kind, idOf) => {
  const STEPS = {
    draft: ({ id }) => packer.post(`/shipments/${id}/submit`),
    submitted: ({ id }) => officer.post(`/shipments/${id}/qc`, { qcStatus: 'passed' }),
    passed: ({ id }) => packer.post('/labels', { shipmentId: id }),
  };
  for (const [status, step] of Object.entries(STEPS)) {
    const [shipment, bystander] = [
      await addShipment(team, status),
      await addShipment(team, status),
    ];
    const hold = await placeHold(officer, kind, idOf(shipment));
    expect((await step(shipment)).body.code).toBe('on_hold');
    expect((await packer.must('GET', `/shipments/${shipment.id}`)).qcStatus).toBe(status);
    expect((await step(bystander)).status).toBeLessThan(300);
    await lift(hold);
    expect((await step(shipment)).status).toBeLessThan(300);
  }
});

test('a held orchard keeps its number, and its lots their codes and photos', async () => {
  const lot = await addLot(grower);
  const photo = await addPhoto(grower, lot.id);
  const orchard = `/orchards/${lot.orchardId}`;
  const attempts = [
    () => grower.patch(orchard, { gaccRegNo: 'ID-RENUMBERED' }),
    () => grower.patch(`/lots/${lot.id}`, { harvestDate: '2026-01-15' }),
    () => grower.delete(`/photos/${photo.id}`),
  ];
  const hold = await placeHold(officer, 'orchard', lot.orchardId);
  for (const attempt of attempts) expect((await attempt()).body.code).toBe('on_hold');
  await grower.must('PATCH', orchard, { areaHa: 3, gaccRegNo: lot.gaccRegNo });
  await lift(hold);
  for (const attempt of attempts) expect((await attempt()).status).toBeLessThan(300);
});

test('a held packing house’s number is neither given up nor taken by another record', async () => {
  const [held, other] = [await addHouse(packer, { regNo: 'PH-72-HELD' }), await addHouse(packer)];
  const attempts = [
    () => packer.post('/packing-houses', houseInput({ regNo: 'ph 72.held' })),
    () => packer.patch(`/packing-houses/${other.id}`, { regNo: held.regNo }),
    () => packer.patch(`/packing-houses/${held.id}`, { regNo: 'PH-72-NEW' }),
  ];
  const hold = await placeHold(officer, 'packing_house', held.id);
  for (const attempt of attempts) expect((await attempt()).body.code).toBe('on_hold');
  await lift(hold);
  for (const attempt of attempts) expect((await attempt()).status).toBeLessThan(300);
});

test('the reach counts whole containers, and the boxes from the target', async () => {
  const lot = await addLot(grower);
  const sibling = await addLot(grower, { orchardId: lot.orchardId });
  const { id: packingHouseId } = await addHouse(packer);
  const mixed = await addShipment(team, 'passed', {
    packingHouseId,
    lots: [load(lot, 10), load(sibling, 20), load(await addLot(grower), 40)],
  });
  await addShipment(team, 'draft', { packingHouseId, lots: [load(sibling, 5)] });
  const deleted = await addShipment(team, 'draft', { packingHouseId, lots: [load(lot, 900)] });
  await packer.must('DELETE', `/shipments/${deleted.id}`);

  const reach = async (kind, id) =>
    Object.values(
      await officer.must('GET', `/holds/reach?targetKind=${kind}&targetId=${id}`),
    ).slice(1);
  expect(await reach('orchard', lot.orchardId)).toEqual([2, 75, 35, 1]);
  expect(await reach('lot', lot.id)).toEqual([1, 70, 10, 1]);
  expect(await reach('packing_house', packingHouseId)).toEqual([2, 75, 75, 1]);
  expect(await reach('shipment', mixed.id)).toEqual([1, 70, 70, 1]);
  expect(await reach('lot', (await addLot(grower)).id)).toEqual([0, 0, 0, 0]);
});

test('the public page says "On hold" at once, without the reason', async () => {
  const shipment = await addShipment(team, 'passed');
  const [{ serial }] = (await packer.must('POST', '/labels', { shipmentId: shipment.id })).items;
  const page = async () => String((await server.stranger.get(`/verify?s=${serial}`)).body);
  const hold = await placeHold(officer, 'orchard', shipment.lots[0].orchardId);
  expect(await page()).toContain('On hold');
  expect(await page()).not.toContain(hold.reason);
  await lift(hold);
  expect(await page()).not.toContain('On hold');
});

test('the owner and the packers under a hold see why, and other packers only that it stands', async () => {
  const { lots } = await addShipment(team);
  const { id, reason } = await placeHold(officer, 'lot', lots[0].lotId);
  const reasonFor = async (client) =>
    (await pullAll(await client)).changed.holds?.find((hold) => hold.id === id)?.reason;
  expect([await reasonFor(grower), await reasonFor(packer)]).toEqual([reason, reason]);
  expect(await reasonFor(server.as('packhouse_admin'))).toBeNull();
  expect(await reasonFor(server.as('operator'))).toBeUndefined();
  expect(await reasonFor(server.as('officer', 'BA'))).toBeUndefined();
});

test('only an officer of the region places or lifts a hold, once, and with a reason', async () => {
  const outsider = await server.as('officer', 'BA');
  const targetId = (await addLot(grower)).id;
  const body = { id: randomUUID(), targetKind: 'lot', targetId, reason: 'Pests' };
  const place = async (who, more = {}) => (await who.post('/holds', { ...body, ...more })).status;
  expect([await place(packer), await place(outsider)]).toEqual([403, 404]);
  expect((await outsider.get(`/holds/reach?targetKind=lot&targetId=${targetId}`)).status).toBe(404);
  expect(await place(officer, { reason: ' ' })).toBe(400);
  expect(await place(officer, { targetKind: 'orchard' })).toBe(404);
  expect([await place(officer), await place(officer)]).toEqual([201, 200]);
  expect(await place(officer, { id: randomUUID() })).toBe(409);

  expect((await grower.post(`/holds/${body.id}/lift`)).status).toBe(403);
  expect((await outsider.post(`/holds/${body.id}/lift`)).status).toBe(404);
  const lifted = await lift(body);
  expect(lifted.liftedByName).toBe(officer.user.fullName);
  expect(await (await server.as('officer')).must('POST', `/holds/${body.id}/lift`)).toEqual(lifted);
  expect((await grower.must('GET', `/holds?targetId=${targetId}`)).items).toEqual([lifted]);
});

test('a pass that arrives while a hold is being placed does not slip by', async () => {
  const { id, lots } = await addShipment(team, 'submitted');
  const [, pass] = await race(
    server,
    () => placeHold(officer, 'orchard', lots[0].orchardId),
    () => officer.post(`/shipments/${id}/qc`, { qcStatus: 'passed' }),
  );
  expect(pass.body.code).toBe('on_hold');
});

test('the history tells who submitted, held, returned and passed, in order', async () => {
  const lot = await addLot(grower);
  await lift(await placeHold(officer, 'lot', lot.id, 'Before this shipment'));
  const { id } = await addShipment(team, 'submitted', { lotIds: [lot.id] });
  const hold = await placeHold(officer, 'orchard', lot.orchardId);
  await officer.must('POST', `/shipments/${id}/qc`, { qcStatus: 'returned' });
  await lift(hold);
  await packer.must('POST', `/shipments/${id}/submit`);
  await officer.must('POST', `/shipments/${id}/qc`, { qcStatus: 'passed' });

  const target = { targetKind: 'orchard', targetName: lot.orchardName };
  expect((await packer.must('GET', `/shipments/${id}/history`)).items).toMatchObject([
    { step: 'submitted', actorName: packer.user.fullName },
    {
      step: 'held',
      actorName: officer.user.fullName,
      at: hold.createdAt,
      reason: hold.reason,
      target,
    },
    { step: 'returned' },
    { step: 'lifted', target },
    { step: 'submitted' },
    { step: 'passed' },
  ]);
});
