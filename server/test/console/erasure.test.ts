import sql from 'sql-template-tag';
import { afterAll, expect, test } from 'vitest';
import { race } from '../race';
import { addHouse, addLot, addOrchard, addPhoto, addShipment, pullAll } from '../records';
import { orchardInput, shipmentInput } from '../samples';
import { startTestServer } from '../server';
import { signedInAdmin } from './browser';
import { rowsHolding } from './dump';

const server = await startTestServer();
afterAll(server.close);

const admin = await signedInAdmin(server);

const ask = async (person) =>
  `/deletion-requests/${(await person.must('POST', '/deletion-requests')).id}`;
const complete = (path) => admin.post(path, { understood: 'on' });
const hold = (officer, targetKind, { id }, reason = 'Fruit fly') =>
  officer.must('POST', '/holds', { targetKind, targetId: id, reason });
const idsOf = (records) => records.map(({ id }) => id).sort();

test('a grower’s details leave the whole database and other phones, and shipped labels still verify', async () => {
  const details = [
    'Zubaidah Lamakarate',
    'zubaidah@desa.example',
    'Yohanis Tandi',
    'Xaverius Old',
    '7208015507801234',
    'call 0812-555',
  ];
  const [fullName, email, ownerName, formerOwner, ownerIdNo, notes] = details;
  const team = {
    ...(await server.team()),
    grower: await server.as('operator', 'ST', { fullName, email }),
  };
  const { grower, packer, officer } = team;
  const orchardNamed = (name) => addOrchard(grower, { name, ownerName: formerOwner, ownerIdNo });
  const [used, held, spare] = [
    await orchardNamed('Used'),
    await orchardNamed('Held'),
    await orchardNamed('Kebun Sisa'),
  ];
  await grower.must('PATCH', `/orchards/${used.id}`, { ownerName });
  await grower.must('DELETE', `/orchards/${(await orchardNamed('Kebun Lama')).id}`);
  const lotOf = ({ id }) => addLot(grower, { orchardId: id, notes });
  const [shipped, drafted, unsold, heldLot] = [
    await lotOf(used),
    await lotOf(used),
    await lotOf(used),
    await lotOf(held),
  ];
  const [evidence, snapshot] = [
    await addPhoto(grower, shipped.id),
    await addPhoto(grower, unsold.id),
  ];
  const shipment = await addShipment(team, 'passed', { lotIds: [shipped.id] });
  const draft = await addShipment(team, 'draft', { lotIds: [drafted.id] });
  const unsent = await grower.must('POST', `/lots/${drafted.id}/expected-photos`, {
    id: crypto.randomUUID(),
  });
  const [label] = (await packer.must('POST', '/labels', { shipmentId: shipment.id })).items;
  await hold(
    officer,
    'orchard',
    held,
    `Ask ${fullName.toUpperCase()} (NIK ${ownerIdNo}) about spraying`,
  );
  await server.stranger.post('/auth/login', { email, password: 'a wrong guess' });
  const { cursor } = await pullAll(officer);

  const path = await ask(grower);
  const [goes, stays] = (await admin.get(path)).text.split('What stays');
  expect(goes).toContain(`1 orchard Kebun Sisa 1 harvest lot ${unsold.lotCode} 2 photos`);
  expect(stays).toContain('1 orchard On hold Held 1 orchard Shipment record Used');
  expect(stays).toContain(
    `2 harvest lots Shipment record ${shipped.lotCode}, ${drafted.lotCode} 1 photo`,
  );
  const traces = [...details, 'Kebun Sisa', 'Kebun Lama', snapshot.storageKey];
  for (const trace of traces) expect(await rowsHolding(server.db, [trace])).not.toEqual([]);

  expect((await complete(path)).text).toContain('The data has been erased');
  expect(await rowsHolding(server.db, traces)).toEqual([]);
  expect((await grower.get('/orchards')).status).toBe(401);

  const { changed, deleted } = await pullAll(officer, cursor);
  expect(deleted.orchards).toContain(spare.id);
  expect([deleted.lots, deleted.photos.sort()]).toEqual([[unsold.id], idsOf([snapshot, unsent])]);
  expect(changed.orchards).toMatchObject([{ ownerName: '' }, { ownerName: '' }]);
  expect(idsOf(changed.lots)).toEqual(idsOf([shipped, drafted, heldLot]));
  expect(changed.holds).toMatchObject([{ reason: 'Ask […] (NIK […]) about spraying' }]);

  const verified = await server.stranger.get(`/verify?s=${label.serial}`);
  expect([verified.status, String(verified.body)]).toEqual([
    200,
    expect.stringContaining(used.gaccRegNo),
  ]);
  expect((await officer.get(`/photos/${evidence.id}`)).status).toBe(200);
  expect((await packer.post(`/shipments/${draft.id}/submit`)).status).toBe(200);
  expect((await complete(path)).text).toContain('The data has been erased');
});

test('a packer’s drafts and unused houses go, and their name leaves the shipments that stay', async () => {
  const packer = await server.as('packhouse_admin', 'BA', { fullName: 'Wira Kusuma' });
  const team = { ...(await server.team('BA')), packer };
  const house = await addHouse(packer, { contactName: 'Vera Kontak' });
  const unused = await addHouse(packer, {
    name: 'Gudang Kosong',
    addressText: 'Jl. Rumah Pribadi 7',
  });
  const sent = await addShipment(team, 'submitted', { packingHouseId: house.id });
  await team.officer.must('POST', `/shipments/${sent.id}/qc`, {
    qcStatus: 'returned',
    qcReason: 'Vera Kontak: fix the seal',
  });
  const draft = await addShipment(team, 'draft', {
    packingHouseId: unused.id,
    buyerName: 'Draft Buyer',
  });
  const [ofOfficer, ofGrower] = [await pullAll(team.officer), await pullAll(team.grower)];

  await complete(await ask(packer));
  const traces = [
    'Wira Kusuma',
    packer.user.email,
    'Vera Kontak',
    'Gudang Kosong',
    'Rumah Pribadi',
    'Draft Buyer',
  ];
  expect(await rowsHolding(server.db, traces)).toEqual([]);
  expect(await pullAll(team.officer, ofOfficer.cursor)).toMatchObject({
    deleted: { packingHouses: [unused.id], shipments: [draft.id] },
    changed: {
      packingHouses: [{ id: house.id, contactName: '' }],
      shipments: [
        { qcReason: '[…]: fix the seal', history: [{ actorName: '' }, { status: 'returned' }] },
      ],
    },
  });
  expect((await pullAll(team.grower, ofGrower.cursor)).deleted.deliveries).toHaveLength(1);
  expect((await team.grower.delete(`/lots/${draft.lots[0].lotId}`)).status).toBe(204);
});

test('an officer’s name stays on their QC decisions, and nowhere else', async () => {
  const officer = await server.as('officer', 'AC', { fullName: 'Umar Karantina' });
  const team = { ...(await server.team('AC')), officer };
  await hold(officer, 'shipment', await addShipment(team, 'passed'));
  const { cursor } = await pullAll(team.packer);

  await complete(await ask(officer));
  expect(await rowsHolding(server.db, ['Umar Karantina', officer.user.email])).toEqual([
    expect.stringMatching(/^shipment_events .*passed/),
  ]);
  expect((await pullAll(team.packer, cursor)).changed.holds).toMatchObject([
    { placedByName: '', liftedAt: null },
  ]);
});

test('a save that meets its author’s erasure does not bring their details back', async () => {
  const grower = await server.as('operator');
  const path = await ask(grower);
  const [, save] = await race(
    server,
    () => complete(path),
    () => grower.post('/orchards', orchardInput({ ownerName: 'Terlambat Sekali' })),
  );
  expect(save.status).toBe(401);
  expect(await rowsHolding(server.db, ['Terlambat Sekali'])).toEqual([]);
});

test('a lot that a shipment takes up during the erasure stays', async () => {
  const { grower, packer } = await server.team('JB');
  const [lot, house, path] = [await addLot(grower), await addHouse(packer), await ask(grower)];
  await race(
    server,
    () => packer.post('/shipments', shipmentInput(house.id, [lot.id])),
    () => complete(path),
  );
  expect((await grower.get('/lots')).status).toBe(401);
  expect((await packer.get(`/lots/${lot.id}`)).status).toBe(200);
});

test('nothing is erased unconfirmed, and the last sysadmin not at all', async () => {
  const grower = await server.as('operator');
  expect((await admin.post(await ask(grower))).status).toBe(400);
  expect((await grower.get('/orchards')).status).toBe(200);
  expect((await admin.get('/deletion-requests')).text).toContain(grower.user.email);

  const { id } = await server.db.one(sql`
    INSERT INTO deletion_requests (id, user_id) VALUES (gen_random_uuid(), ${admin.user.id}) RETURNING id`);
  expect((await complete(`/deletion-requests/${id}`)).text).toContain('last system administrator');
  expect((await admin.get('/deletion-requests')).text).toContain(admin.user.email);
});
