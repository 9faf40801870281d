import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { afterAll, describe, expect, test } from 'vitest';
import { addLot, addOrchard, addShipment } from './records';
import { lotInput, orchardInput, PLACE } from './samples';
import { startTestServer } from './server';

const server = await startTestServer();
afterAll(server.close);
const team = await server.team();
const { grower, packer, officer } = team;

describe('orchards', () => {
  test('a GACC number is unique however it is typed, until its orchard is deleted', async () => {
    const first = await addOrchard(grower, { gaccRegNo: 'ID-ST-000123' });
    const other = await server.as('operator', 'BA');
    const input = orchardInput({ gaccRegNo: ' id–st—000123 ' });
    const refused = await other.post('/orchards', input);
    expect([refused.status, refused.body.fields.gaccRegNo.code]).toEqual([409, 'duplicate_gacc']);
    await grower.must('DELETE', `/orchards/${first.id}`);
    expect((await other.post('/orchards', input)).status).toBe(201);
  });

  test('a short id that is taken in the region is replaced', async () => {
    expect((await addOrchard(grower, { shortId: 'A7K2' })).shortId).toBe('A7K2');
    expect((await addOrchard(grower, { shortId: 'A7K2' })).shortId).toMatch(/^(?!A7K2)\w{4}$/);
  });

  test('a rename keeps the place, and new coordinates do not keep the old fix', async () => {
    const { id } = await addOrchard(grower);
    const renamed = await grower.must('PATCH', `/orchards/${id}`, { name: 'Kebun Baru' });
    expect(renamed).toMatchObject({ ...PLACE, locationSource: 'gps', version: 2 });
    const moved = await grower.must('PATCH', `/orchards/${id}`, { lat: 1 });
    expect(moved).toMatchObject({
      lat: 1,
      lng: PLACE.lng,
      accuracyM: null,
      locationSource: 'manual',
    });
  });

  test('one with lots keeps its commodity and cannot be deleted', async () => {
    const { orchardId } = await addLot(grower);
    const path = `/orchards/${orchardId}`;
    expect((await grower.patch(path, { commodity: 'salak' })).body.code).toBe('commodity_fixed');
    expect((await grower.delete(path)).body.code).toBe('orchard_has_lots');
  });

  test('an officer gets the ID number only by reading one orchard, and a packer never', async () => {
    const { id, ownerIdNo } = await addOrchard(grower);
    const lot = await addLot(grower, { orchardId: id });
    expect((await officer.must('GET', `/orchards/${id}`)).ownerIdNo).toBe(ownerIdNo);
    const elsewhere = [
      await officer.must('GET', '/orchards'),
      await officer.must('GET', '/sync'),
      await packer.must('GET', `/lots/${lot.id}`),
      await server.db.all(sql`SELECT changes FROM audit_log`),
    ];
    expect(JSON.stringify(elsewhere)).not.toContain(ownerIdNo);
    expect((await packer.get(`/orchards/${id}`)).status).toBe(404);
  });

  test('a list pages through each of the owner’s records once', async () => {
    const owner = await server.as('operator');
    const made = await Promise.all([1, 2, 3, 4, 5].map(() => addOrchard(owner)));
    const seen = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await owner.must('GET', `/orchards?limit=2&cursor=${cursor}`);
      seen.push(...page.items.map(({ id }) => id));
      cursor = page.nextCursor;
    }
    expect(seen.sort()).toEqual(made.map(({ id }) => id).sort());
  });
});

describe('lots', () => {
  test('the sequence counts an orchard’s day and is never reused', async () => {
    const { id: orchardId } = await addOrchard(grower, { shortId: 'B8M3' });
    const harvest = (harvestDate) => addLot(grower, { orchardId, harvestDate });
    const first = await harvest('2025-09-15');
    expect(first.lotCode).toBe('DUR-ST-20250915-B8M3-001');
    await grower.must('DELETE', `/lots/${first.id}`);
    expect((await harvest('2025-09-15')).lotCode).toBe('DUR-ST-20250915-B8M3-002');
    const misdated = await harvest('2025-09-16');
    const corrected = await grower.must('PATCH', `/lots/${misdated.id}`, {
      harvestDate: '2025-09-15',
    });
    expect(corrected.lotCode).toBe('DUR-ST-20250915-B8M3-003');
  });

  test('a future date and another grower’s orchard are refused', async () => {
    const { id } = await addOrchard(grower);
    expect(
      (await grower.post('/lots', lotInput(id, { harvestDate: '2099-01-01' }))).body.code,
    ).toBe('future_harvest');
    expect((await (await server.as('operator')).post('/lots', lotInput(id))).status).toBe(404);
  });

  test('one in a shipment keeps its date and cannot be deleted', async () => {
    const shipment = await addShipment(team);
    const path = `/lots/${shipment.lots[0].lotId}`;
    expect((await grower.patch(path, { harvestDate: '2025-01-01' })).body.code).toBe(
      'lot_in_shipment',
    );
    expect((await grower.delete(path)).body.code).toBe('lot_in_shipment');
    await packer.must('DELETE', `/shipments/${shipment.id}`);
    expect((await grower.delete(path)).status).toBe(204);
  });
});

describe('repeats', () => {
  test.each([
    ['its own id', () => [{ id: randomUUID() }, {}]],
    ['one key', () => [{}, { 'idempotency-key': randomUUID() }]],
  ])('a lot sent five times at once with %s takes one sequence number', async (_, identify) => {
    const { id: orchardId } = await addOrchard(grower);
    const [own, headers] = identify();
    const replies = await Promise.all(
      [1, 2, 3, 4, 5].map(() => grower.post('/lots', lotInput(orchardId, own), headers)),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 201]);
    expect(new Set(replies.map(({ body }) => body.id)).size).toBe(1);
    expect((await addLot(grower, { orchardId })).lotCode).toMatch(/-002$/);
  });

  test('a repeated edit or delete succeeds without acting again', async () => {
    const { id } = await addLot(grower);
    const edit = () =>
      grower.patch(`/lots/${id}`, { notes: 'first', version: 1 }, { 'idempotency-key': `e${id}` });
    await edit();
    await grower.must('PATCH', `/lots/${id}`, { notes: 'second' });
    expect((await edit()).body).toMatchObject({ notes: 'second', version: 3 });
    const remove = () => grower.delete(`/lots/${id}`, { 'idempotency-key': `d${id}` });
    expect([(await remove()).status, (await remove()).status]).toEqual([204, 204]);

    const trail = await server.db.all(
      sql`SELECT action, changes FROM audit_log WHERE record_id = ${id} ORDER BY id`,
    );
    expect(trail.map(({ action }) => action)).toEqual(['create', 'edit', 'edit', 'delete']);
    expect(trail[2].changes).toEqual({ notes: ['first', 'second'] });
  });

  test('a stale version and a key used for something else are conflicts', async () => {
    const { id } = await addLot(grower);
    const key = { 'idempotency-key': randomUUID() };
    await grower.patch(`/lots/${id}`, { notes: 'a' }, key);
    expect((await grower.patch(`/lots/${id}`, { notes: 'b' }, key)).body.code).toBe(
      'idempotency_key_reused',
    );
    expect((await grower.patch(`/lots/${id}`, { notes: 'b', version: 1 })).body.code).toBe(
      'stale_version',
    );
    expect((await grower.must('GET', `/lots/${id}`)).notes).toBe('a');
  });
});
