import { randomUUID } from 'node:crypto';
import { sequenceOf } from '@runut/domain/lot/lot-code';
import { afterAll, describe, expect, test } from 'vitest';
import { closeGate, race } from './race';
import { addHouse, addLot, addOrchard, addShipment } from './records';
import { lotInput, orchardInput, photoForm, sampleJpeg, shipmentInput } from './samples';
import { startTestServer } from './server';

const server = await startTestServer();
afterAll(server.close);
const team = await server.team();
const { grower, packer, officer } = team;

const outcomeOf = ({ status, body }) => (status < 300 ? 'done' : body.code);
const outcomes = async (first, second) => (await race(server, first, second)).map(outcomeOf);
const itemsOf = async (client, path) => (await client.must('GET', path)).items;

/** Sends them all, and lets none commit until every connection of the server is in the race. */
async function together(count, send) {
  const gate = await closeGate(server);
  const replies = Promise.all(Array.from({ length: count }, send));
  await gate.untilWaiting(Math.min(count, server.context.settings.databaseConnections));
  await gate.open();
  return replies;
}

test('50 lots for one orchard and day are numbered 1 to 50', async () => {
  const orchard = await addOrchard(grower);
  const lots = await together(50, () => addLot(grower, { orchardId: orchard.id }));
  expect(lots.map(({ lotCode }) => sequenceOf(lotCode)).sort((a, b) => a - b)).toEqual(
    Array.from({ length: 50 }, (_, index) => index + 1),
  );
});

test.each([
  ['its id', { id: randomUUID() }, {}],
  ['its key', {}, { 'idempotency-key': randomUUID() }],
])(
  'one lot sent five times at once is known by %s, and takes one number',
  async (_, more, headers) => {
    const orchard = await addOrchard(grower);
    const replies = await together(5, () =>
      grower.post('/lots', lotInput(orchard.id, more), headers),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 201]);
    expect(new Set(replies.map(({ body }) => body.id)).size).toBe(1);
    expect(sequenceOf((await addLot(grower, { orchardId: orchard.id })).lotCode)).toBe(2);
  },
);

describe.each([
  ['in this order', (a, b) => [a, b]],
  ['the other way round', (a, b) => [b, a]],
])('%s', (_, ordered) => {
  /** What holds when the one named first goes first, or else when the other does. */
  const ofWinner = (a, b) => ordered(a, b)[0];

  test('a new orchard against an edit, for one GACC number', async () => {
    const neighbour = await server.as('operator');
    const [input, other] = [orchardInput(), await addOrchard(neighbour)];
    const create = () => grower.post('/orchards', input);
    const edit = () =>
      neighbour.patch(`/orchards/${other.id}`, { gaccRegNo: input.gaccRegNo.toLowerCase() });
    expect(await outcomes(...ordered(create, edit))).toEqual(['done', 'duplicate_gacc']);
    const orchards = await itemsOf(officer, '/orchards');
    expect(orchards.filter(({ gaccRegNo }) => gaccRegNo === input.gaccRegNo)).toMatchObject([
      { ownerUserId: ofWinner(grower, neighbour).user.id },
    ]);
  });

  test('an upload against an announcement, for the 20th photo', async () => {
    const lot = await addLot(grower);
    const announce = () => grower.post(`/lots/${lot.id}/expected-photos`, { id: randomUUID() });
    const upload = async () => grower.post(`/lots/${lot.id}/photos`, photoForm(await sampleJpeg()));
    await Promise.all(Array.from({ length: 19 }, announce));
    expect(await outcomes(...ordered(upload, announce))).toEqual(['done', 'photo_limit']);
    expect(await itemsOf(grower, `/lots/${lot.id}/photos`)).toHaveLength(20);
  });

  test('Pass against Fail', async () => {
    const [{ id, lots }, colleague] = [
      await addShipment(team, 'submitted'),
      await server.as('officer'),
    ];
    const pass = () => officer.post(`/shipments/${id}/qc`, { qcStatus: 'passed' });
    const fail = () =>
      colleague.post(`/shipments/${id}/qc`, { qcStatus: 'failed', qcReason: 'Rot' });
    expect(await outcomes(...ordered(pass, fail))).toEqual(['done', 'qc_transition']);
    const status = ofWinner('passed', 'failed');
    expect(await officer.must('GET', `/shipments/${id}`)).toMatchObject({
      qcStatus: status,
      history: [{ status: 'submitted' }, { status }],
    });
    expect((await grower.must('GET', `/lots/${lots[0].lotId}`)).claimedKg).toBe(ofWinner(320, 0));
  });

  test('an edit against a submit', async () => {
    const { id, version } = await addShipment(team);
    const edit = () => packer.patch(`/shipments/${id}`, { destPort: 'Xiamen' });
    const submit = () => packer.post(`/shipments/${id}/submit`, { version });
    expect(await outcomes(...ordered(edit, submit))).toEqual([
      'done',
      ofWinner('stale_version', 'shipment_locked'),
    ]);
    expect(await packer.must('GET', `/shipments/${id}`)).toMatchObject(
      ofWinner(
        { qcStatus: 'draft', destPort: 'Xiamen' },
        { qcStatus: 'submitted', destPort: 'Qinzhou' },
      ),
    );
  });

  test('deleting a lot against attaching it', async () => {
    const [lot, house] = [await addLot(grower), await addHouse(packer)];
    const input = shipmentInput(house.id, [lot.id], { id: randomUUID() });
    const remove = () => grower.delete(`/lots/${lot.id}`);
    const attach = () => packer.post('/shipments', input);
    expect(await outcomes(...ordered(remove, attach))).toEqual([
      'done',
      ofWinner('lot_unavailable', 'lot_in_shipment'),
    ]);
    expect((await grower.get(`/lots/${lot.id}`)).status).toBe(ofWinner(404, 200));
    expect((await packer.get(`/shipments/${input.id}`)).status).toBe(ofWinner(404, 200));
  });

  test('deleting an orchard against adding a lot', async () => {
    const { id } = await addOrchard(grower);
    const remove = () => grower.delete(`/orchards/${id}`);
    const add = () => grower.post('/lots', lotInput(id));
    expect(await outcomes(...ordered(remove, add))).toEqual([
      'done',
      ofWinner('not_found', 'orchard_has_lots'),
    ]);
    expect((await grower.get(`/orchards/${id}`)).status).toBe(ofWinner(404, 200));
    expect(await itemsOf(grower, `/lots?orchardId=${id}`)).toHaveLength(ofWinner(0, 1));
  });

  test('deleting a packing house against shipping from it', async () => {
    const [lot, house] = [await addLot(grower), await addHouse(packer)];
    const remove = () => packer.delete(`/packing-houses/${house.id}`);
    const ship = () => packer.post('/shipments', shipmentInput(house.id, [lot.id]));
    expect(await outcomes(...ordered(remove, ship))).toEqual([
      'done',
      ofWinner('not_found', 'house_has_shipments'),
    ]);
  });

  test('announcing a photo against a submit', async () => {
    const { id, lots } = await addShipment(team);
    const announce = () =>
      grower.post(`/lots/${lots[0].lotId}/expected-photos`, { id: randomUUID() });
    const submit = () => packer.post(`/shipments/${id}/submit`);
    expect(await outcomes(...ordered(announce, submit))).toEqual([
      'done',
      ofWinner('photos_missing', 'done'),
    ]);
  });
});

describe('a rename reaches the phones of a shipment that changed at the same moment', () => {
  /** Both were last marked for the phones by one transaction, the rename's. */
  async function expectSentTogether(table, id, shipmentId) {
    const { rowCount } = await server.db.pool.query(
      `SELECT FROM ${table} renamed JOIN shipments USING (changed_xid)
       WHERE renamed.id = $1 AND shipments.id = $2`,
      [id, shipmentId],
    );
    expect(rowCount).toBe(1);
  }

  test('an orchard, as its lot is attached', async () => {
    const [lot, house] = [await addLot(grower), await addHouse(packer)];
    const [shipment] = await race(
      server,
      () => packer.must('POST', '/shipments', shipmentInput(house.id, [lot.id])),
      () => grower.must('PATCH', `/orchards/${lot.orchardId}`, { name: 'Baru' }),
    );
    await expectSentTogether('orchards', lot.orchardId, shipment.id);
  });

  test('a packing house, as its shipment is returned', async () => {
    const { id, packingHouseId } = await addShipment(team, 'submitted');
    await race(
      server,
      () => officer.must('POST', `/shipments/${id}/qc`, { qcStatus: 'returned' }),
      () => packer.must('PATCH', `/packing-houses/${packingHouseId}`, { name: 'Baru' }),
    );
    await expectSentTogether('packing_houses', packingHouseId, id);
  });
});

test('a sign-in with the old password does not outlive a password change', async () => {
  const { user, password, post } = await server.as('operator');
  const change = () =>
    post('/auth/password', { currentPassword: password, newPassword: 'a new one' });
  const signIn = () => server.stranger.post('/auth/login', { email: user.email, password });
  expect(await outcomes(change, signIn)).toEqual(['done', 'wrong_credentials']);
});
