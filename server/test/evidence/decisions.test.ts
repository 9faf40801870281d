import sql from 'sql-template-tag';
import { afterAll, describe, expect, test } from 'vitest';
import { addPhoto, addShipment, pullAll } from '../records';
import { startTestServer } from '../server';
import { addLotWithPhoto, codesOf, findingsOf, load } from './steps';

const server = await startTestServer();
afterAll(server.close);
const team = await server.team();
const { grower, packer, officer } = team;

describe('the weight balance', () => {
  test('stays right when houses submit at once, and the excess reaches every shipment', async () => {
    const lots = [
      await addLotWithPhoto(grower),
      await addLotWithPhoto(grower, { estWeightKg: 600.6 }),
    ];
    const houses = await Promise.all(
      Array.from({ length: 6 }, async (_, n) => {
        const packer = await server.as('packhouse_admin');
        const loads = lots.map((lot) => load(lot, 10, 100.1));
        const more = { lots: n % 2 ? loads : loads.reverse() };
        return { packer, draft: await addShipment({ ...team, packer }, 'draft', more) };
      }),
    );
    await Promise.all(
      houses.map(({ packer, draft }) => packer.must('POST', `/shipments/${draft.id}/submit`)),
    );

    for (const { id } of lots)
      expect((await grower.must('GET', `/lots/${id}`)).claimedKg).toBe(600.6);
    for (const { draft } of houses) {
      expect(await findingsOf(officer, draft)).toMatchObject([
        {
          code: 'lot_overclaimed',
          params: { estWeightKg: 500, claimedKg: 600.6, excessKg: 100.6 },
          evidence: { lotId: lots[0].id },
        },
      ]);
    }
  });

  test('a corrected estimate is audited, and the officer is told of it', async () => {
    const lot = await addLotWithPhoto(grower);
    const shipment = await addShipment(team, 'submitted', { lots: [load(lot, 70)] });
    await grower.must('PATCH', `/lots/${lot.id}`, { estWeightKg: 560 });
    expect(await codesOf(officer, shipment)).toEqual(['lot_estimate_raised']);
    expect(
      await server.db.all(sql`
        SELECT actor_id, changes FROM audit_log WHERE record_id = ${lot.id} AND action = 'edit'`),
    ).toEqual([{ actor_id: grower.user.id, changes: { estWeightKg: [500, 560] } }]);
  });

  test('a new ship date reaches the grower', async () => {
    const { id } = await addShipment(team);
    const { cursor } = await pullAll(grower);
    await packer.must('PATCH', `/shipments/${id}`, { plannedShipDate: '2099-01-02' });
    expect((await pullAll(grower, cursor)).changed.deliveries).toMatchObject([
      { shipmentId: id, plannedShipDate: '2099-01-02' },
    ]);
  });
});

describe('a decision', () => {
  async function suspicious() {
    const lot = await addLotWithPhoto(grower, {}, { mocked: true });
    const shipment = await addShipment(team, 'submitted', { lots: [load(lot, 70)] });
    const path = `/shipments/${shipment.id}`;
    return {
      lot,
      path,
      keys: async () => (await findingsOf(officer, shipment)).map(({ key }) => key),
      decide: async (body) => (await officer.post(`${path}/qc`, body)).body,
      record: async (who = officer) => (await who.must('GET', `${path}/findings`)).decisions,
    };
  }

  test('keeps the findings that stood, whatever changes later, for officers alone', async () => {
    const { lot, path, keys, decide, record } = await suspicious();
    await decide({ qcStatus: 'passed', seenFindings: await keys() });
    await grower.must('PATCH', `/lots/${lot.id}`, { estWeightKg: 900 });
    expect(await record()).toMatchObject([
      {
        status: 'passed',
        actorName: officer.user.fullName,
        findings: [
          { code: 'photo_mocked', seen: true },
          { code: 'lot_overclaimed', params: { excessKg: 60 }, seen: true },
        ],
      },
    ]);
    expect(await record(packer)).toEqual([]);
    expect(JSON.stringify(await packer.must('GET', path))).not.toContain('photo_mocked');
  });

  test.each([
    ['a new finding', (lot) => addPhoto(grower, lot.id, { accuracyM: 300 })],
    ['a larger excess', (lot) => addShipment(team, 'submitted', { lotIds: [lot.id] })],
  ])('to pass is refused after %s, until the officer has seen it', async (_, change) => {
    const { lot, keys, decide } = await suspicious();
    const seenFindings = await keys();
    await change(lot);
    expect((await decide({ qcStatus: 'passed', seenFindings })).code).toBe('findings_changed');
    expect((await decide({ qcStatus: 'passed', seenFindings: await keys() })).qcStatus).toBe(
      'passed',
    );
  });

  test('to pass goes through when a finding has gone meanwhile', async () => {
    const shipment = await addShipment(team, 'submitted');
    const seenFindings = (await findingsOf(officer, shipment)).map(({ key }) => key);
    expect(seenFindings).toHaveLength(1);
    await addPhoto(grower, shipment.lots[0].lotId);
    const reply = await officer.post(`/shipments/${shipment.id}/qc`, {
      qcStatus: 'passed',
      seenFindings,
    });
    expect(reply.body.qcStatus).toBe('passed');
  });

  test.each([{ qcStatus: 'passed' }, { qcStatus: 'returned', seenFindings: [] }])(
    'sent as %j is recorded with its findings unseen',
    async (body) => {
      const { decide, record } = await suspicious();
      expect((await decide(body)).qcStatus).toBe(body.qcStatus);
      expect(await record()).toMatchObject([{ findings: [{ seen: false }, { seen: false }] }]);
    },
  );
});
