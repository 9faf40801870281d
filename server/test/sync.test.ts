import sql from 'sql-template-tag';
import { afterAll, expect, test } from 'vitest';
import { addLot, addOrchard, addPhoto, addShipment, pullAll } from './records';
import { startTestServer } from './server';

const server = await startTestServer();
afterAll(server.close);

const counts = (pulled) =>
  Object.fromEntries(Object.entries(pulled.changed).map(([kind, items]) => [kind, items.length]));

test('each role pulls what it may see, at any page size, and then nothing', async () => {
  const team = await server.team('BA');
  const shipment = await addShipment(team, 'passed');
  await addPhoto(team.grower, shipment.lots[0].lotId);
  await addLot(await server.as('operator', 'BA'));
  await addShipment(await server.team('AC'));

  const expected = {
    grower: { orchards: 1, deliveries: 1, lots: 1, photos: 1 },
    packer: { packingHouses: 1, shipments: 1, lots: 2, photos: 1 },
    officer: { orchards: 2, packingHouses: 1, shipments: 1, lots: 2, photos: 1 },
  };
  for (const [who, client] of Object.entries(team)) {
    expect(counts(await pullAll(client))).toEqual(expected[who]);
    const paged = await pullAll(client, '', 1);
    expect(counts(paged)).toEqual(expected[who]);
    expect(await pullAll(client, paged.cursor)).toEqual({
      changed: {},
      deleted: {},
      reset: null,
      pages: 1,
      cursor: expect.any(String),
    });
  }
});

test('deletions arrive, and a rename reaches the lots and drafts that show it', async () => {
  const team = await server.team('JB');
  const draft = await addShipment(team);
  const spare = await addLot(team.grower);
  const { cursor } = await pullAll(team.packer);
  await team.grower.must('DELETE', `/lots/${spare.id}`);
  await team.grower.must('PATCH', `/orchards/${draft.lots[0].orchardId}`, { name: 'Baru' });
  expect(await pullAll(team.packer, cursor)).toMatchObject({
    deleted: { lots: [spare.id] },
    changed: { lots: [{ orchardName: 'Baru' }], shipments: [{ lots: [{ orchardName: 'Baru' }] }] },
  });
});

test('a slow transaction that commits after a later one was pulled comes with the next pull', async () => {
  const grower = await server.as('operator');
  const slow = await addOrchard(grower);
  const start = await pullAll(grower);
  const meanwhile = await server.db.transaction(async (tx) => {
    await tx.run(sql`UPDATE orchards SET name = 'Slow' WHERE id = ${slow.id}`);
    await addOrchard(grower, { name: 'Quick' });
    return pullAll(grower, start.cursor);
  });
  expect(meanwhile.changed.orchards).toMatchObject([{ name: 'Quick' }]);
  expect((await pullAll(grower, meanwhile.cursor)).changed.orchards).toMatchObject([
    { name: 'Slow' },
  ]);
});

test('a change of region, and a restored database, each start the pull again', async () => {
  const { grower, officer } = await server.team('GO');
  const orchard = await addOrchard(grower);
  const [ofGrower, ofOfficer] = [await pullAll(grower), await pullAll(officer)];

  await server.db.run(sql`UPDATE users SET region_code = 'MU' WHERE id = ${officer.user.id}`);
  const moved = await pullAll(officer, ofOfficer.cursor);
  expect([moved.reset, moved.changed]).toEqual(['access', {}]);

  await server.db.run(sql`UPDATE feed_epoch SET fingerprint = 'of another cluster'`);
  expect(await pullAll(grower, ofGrower.cursor)).toMatchObject({
    reset: 'restored',
    changed: { orchards: [orchard] },
  });
});

const restartDatabase = () => server.db.run(sql`UPDATE feed_epoch SET started_at = '2020-01-01'`);

test('a cursor outlasts restarts of the database', async () => {
  const grower = await server.as('operator');
  await addOrchard(grower);
  const { cursor } = await pullAll(grower);
  await restartDatabase();
  await Promise.all([pullAll(grower), pullAll(grower)]);
  const orchard = await addOrchard(grower);
  await restartDatabase();
  expect(await pullAll(grower, cursor)).toMatchObject({
    reset: null,
    changed: { orchards: [orchard] },
  });
});

test('a cursor from after a disk snapshot is reset, however far the restored disk has come', async () => {
  const grower = await server.as('operator');
  await pullAll(grower);
  const { xid } = await server.db.one(sql`SELECT pg_current_xact_id() AS xid`);
  await addOrchard(grower);
  const { cursor } = await pullAll(grower);

  await server.db.run(sql`UPDATE feed_epoch SET end_xid = ${xid} WHERE end_xid IS NULL`);
  const afterwards = await pullAll(grower, cursor);
  expect(afterwards.reset).toBe('restored');
  expect((await pullAll(grower, afterwards.cursor)).reset).toBeNull();
});

test('rows from a busier cluster come once after a restore, not with every pull', async () => {
  const grower = await server.as('operator');
  const { id } = await addOrchard(grower);
  await server.db.pool.query(`
    ALTER TABLE orchards DISABLE TRIGGER changed;
    UPDATE orchards SET changed_xid = '99000000000' WHERE id = '${id}';
    ALTER TABLE orchards ENABLE TRIGGER changed;
    UPDATE feed_epoch SET fingerprint = 'of another cluster'`);
  const first = await pullAll(grower);
  expect([counts(first), counts(await pullAll(grower, first.cursor))]).toEqual([
    { orchards: 1 },
    {},
  ]);
});
