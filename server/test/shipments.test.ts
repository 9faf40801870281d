import { afterAll, describe, expect, test } from 'vitest';
import { addHouse, addLot, addShipment } from './records';
import { shipmentInput } from './samples';
import { startTestServer } from './server';

const server = await startTestServer();
afterAll(server.close);
const team = await server.team();
const { grower, packer, officer } = team;

describe('QC', () => {
  const STEPS = {
    edit: ({ id }) => packer.patch(`/shipments/${id}`, { destPort: 'Nansha' }),
    submit: ({ id }) => packer.post(`/shipments/${id}/submit`),
    pass: ({ id }) => officer.post(`/shipments/${id}/qc`, { qcStatus: 'passed' }),
    label: ({ id }) => packer.post('/labels', { shipmentId: id }),
  };

  test.each([
    ['draft', [200, 200, 422, 422]],
    ['submitted', [422, 422, 200, 422]],
    ['returned', [200, 200, 422, 422]],
    ['passed', [422, 422, 422, 201]],
    ['failed', [422, 422, 422, 422]],
  ])('edit, submit, pass and label of a %s shipment answer %j', async (status, expected) => {
    const replies = await Promise.all(
      Object.values(STEPS).map(async (step) => step(await addShipment(team, status))),
    );
    expect(replies.map((reply) => reply.status)).toEqual(expected);
  });

  test('a fail needs a reason, and a decision the version that the officer saw', async () => {
    const { id, version } = await addShipment(team, 'submitted');
    const decide = async (body) => (await officer.post(`/shipments/${id}/qc`, body)).body;
    expect((await decide({ qcStatus: 'failed', qcReason: ' ' })).code).toBe('reason_required');
    expect((await decide({ qcStatus: 'passed', version: version - 1 })).code).toBe('stale_version');
    expect(
      (await decide({ qcStatus: 'failed', qcReason: 'Pests', version })).history,
    ).toMatchObject([
      { status: 'submitted', actorName: packer.user.fullName },
      { status: 'failed', actorName: officer.user.fullName, reason: 'Pests' },
    ]);
  });

  test('a submit freezes the names, and a return lets corrections show', async () => {
    const { id, lots, packingHouseId, packingHouseName } = await addShipment(team, 'submitted');
    await grower.must('PATCH', `/orchards/${lots[0].orchardId}`, { name: 'Kebun Lain' });
    await packer.must('PATCH', `/packing-houses/${packingHouseId}`, { name: 'PT Lain' });
    expect(await officer.must('GET', `/shipments/${id}`)).toMatchObject({ lots, packingHouseName });
    expect(
      await officer.must('POST', `/shipments/${id}/qc`, { qcStatus: 'returned' }),
    ).toMatchObject({
      lots: [{ orchardName: 'Kebun Lain' }],
      packingHouseName: 'PT Lain',
    });
  });
});

describe('lots in shipments', () => {
  test('a lot of another region is refused on its line', async () => {
    const lots = [await addLot(grower), await addLot(await server.as('operator', 'BA'))];
    const input = shipmentInput(
      (await addHouse(packer)).id,
      lots.map(({ id }) => id),
    );
    expect((await packer.post('/shipments', input)).body.fields['lots.1.lotId'].code).toBe(
      'lot_unavailable',
    );
  });

  test('submitted and passed shipments claim weight, and the grower sees where it went', async () => {
    const lot = await addLot(grower);
    for (const status of ['draft', 'submitted', 'passed', 'failed', 'returned']) {
      await addShipment(team, status, { lotIds: [lot.id] });
    }
    expect((await grower.must('GET', `/lots/${lot.id}`)).claimedKg).toBe(640);
    const { items } = await grower.must('GET', `/lots/${lot.id}/deliveries`);
    expect(items).toHaveLength(5);
    expect(JSON.stringify(items)).not.toContain('Guangxi');
    expect((await grower.get(`/shipments/${items[0].shipmentId}`)).status).toBe(404);
  });
});

describe('labels', () => {
  test('a reprint keeps its serials, and another split counts on from the last', async () => {
    const { id: shipmentId, shortId, lots } = await addShipment(team, 'passed');
    const issue = (boxesPerLabel) => packer.must('POST', '/labels', { shipmentId, boxesPerLabel });
    const whole = await issue(undefined);
    const serial = `${lots[0].lotCode}-${shortId}-0001`;
    expect(whole.items).toMatchObject([
      { serial, boxFrom: 1, boxTo: 40, verifyUrl: `${server.url}/verify?s=${serial}` },
    ]);

    const split = await issue(15);
    expect(
      split.items.map(({ number, boxTo, netWeightKg }) => [number, boxTo, netWeightKg]),
    ).toEqual([
      [2, 15, 120],
      [3, 30, 120],
      [4, 40, 80],
    ]);
    expect(await issue(40)).toEqual(whole);
    expect((await officer.must('GET', `/labels?shipmentId=${shipmentId}`)).items).toEqual([
      ...whole.items,
      ...split.items,
    ]);
  });

  test('the cursor of an issue lists the rest of that run alone', async () => {
    const { id: shipmentId } = await addShipment(team, 'passed');
    const first = await packer.must('POST', '/labels?limit=30', { shipmentId, boxesPerLabel: 1 });
    await packer.must('POST', '/labels', { shipmentId });
    const rest = await packer.must(
      'GET',
      `/labels?shipmentId=${shipmentId}&cursor=${first.nextCursor}`,
    );
    expect([first.items.length, rest.items.length, rest.nextCursor]).toEqual([30, 10, null]);
  });
});
