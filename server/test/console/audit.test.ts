import sql from 'sql-template-tag';
import { afterAll, expect, test } from 'vitest';
import { addLot, addOrchard, addPhoto, addShipment } from '../records';
import { startTestServer } from '../server';
import { nextPageOf, signedInAdmin } from './browser';

const server = await startTestServer();
afterAll(server.close);

const admin = await signedInAdmin(server);
const grower = await server.as('operator', 'ST', { fullName: 'Sri Wahyuni' });
const packer = await server.as('packhouse_admin', 'ST', { fullName: 'Sri Mulyani' });
const officer = await server.as('officer', 'ST', { fullName: 'Agus Salim' });

const orchard = await addOrchard(grower, { gaccRegNo: 'ID-OLD-0001' });
await grower.must('PATCH', `/orchards/${orchard.id}`, {
  gaccRegNo: 'ID-NEW-0001',
  areaHa: 3.25,
  ownerIdNo: '7208019999990002',
});
const lot = await addLot(grower, { orchardId: orchard.id });
await addPhoto(grower, lot.id);
const shipment = await addShipment({ grower, packer, officer }, 'passed', { lotIds: [lot.id] });
const [label] = (await packer.must('POST', '/labels', { shipmentId: shipment.id })).items;
await officer.must('POST', '/holds', { targetKind: 'lot', targetId: lot.id, reason: 'Residue' });

const search = async (query) =>
  (await admin.get(`/audit?${new URLSearchParams({ lang: 'en', ...query })}`)).text;

test('an edit reads as who changed what, from what and to what, and hides an ID number', async () => {
  const english = await search({ record: orchard.id });
  expect(english).toContain('Sri Wahyuni changed the orchard Kebun Lembah Hijau');
  expect(english).toContain(
    'GACC number ID-OLD-0001 ID-NEW-0001 Area (ha) 2.5 3.25 Owner ID number ••• •••',
  );
  expect(english).not.toContain('720801');
  expect(await search({ record: orchard.id, lang: 'id' })).toContain('Luas (ha) 2,5 3,25');
});

test('no entry shows a raw id, table or field name', async () => {
  const text = (await search({})).replace(/\S+@example.org/g, '');
  expect(text).toContain('Packing house PT Buah Nusantara');
  expect(text.match(/\b[a-z]+[A-Z_]\w+|[\da-f]{8}-[\da-f]{4}-[\da-f]{4}-/g)).toBeNull();
});

test.each([
  ['GACC number', ' id–new–0001 ', 'created the orchard'],
  ['former GACC number', 'id-old-0001', 'created the orchard'],
  ['lot code', lot.lotCode.toLowerCase(), `uploaded a photo of ${lot.lotCode}`],
  ['lot code, with its holds', lot.lotCode, `Agus Salim placed a hold on ${lot.lotCode}`],
  ['container number', 'csqu 305438 3', 'QC status Submitted Passed'],
  ['label serial', label.serial, 'Sri Mulyani issued labels for CSQU3054383'],
  ['registration number', 'KEMTAN RI PH-72-08-0001-0126', 'created the packing house'],
  ['email', grower.user.email.toUpperCase(), 'Server terminal created the account'],
  ['nothing else', 'ID-NEW-0002', 'No record goes by that'],
])('a record is found by %s', async (_, record, expected) => {
  expect(await search({ record })).toContain(expected);
});

test('a person is found by email or name, and namesakes are offered', async () => {
  for (const user of [officer.user.email, 'agus']) {
    const text = await search({ user });
    expect(text).toContain('Agus Salim decided on the shipment');
    expect(text).not.toContain('Sri');
  }
  expect(await search({ user: 'sri' })).toMatch(/Who do you mean\?.*Sri Mulyani.*Sri Wahyuni/);
});

test('days are those of the sysadmin’s province, and pages hold each entry once', async () => {
  await server.db.run(sql`
    INSERT INTO audit_log (at, action, record_table, record_id, changes)
    SELECT at::timestamptz, 'edit', 'lots', gen_random_uuid(),
           jsonb_build_object('notes', ARRAY['', name || n])
    FROM generate_series(1, 40) n, (VALUES
      ('2025-09-14 23:59:59+08', 'early'), ('2025-09-15 00:00:00+08', 'first'),
      ('2025-09-15 23:59:59+08', 'last'), ('2025-09-16 00:00:00+08', 'late')) moment (at, name)`);
  const found = [];
  for (let query = '?from=2025-09-15&to=2025-09-15'; query;) {
    const page = await admin.get(`/audit${query}`);
    found.push(...page.text.match(/(early|first|last|late)\d+/g));
    query = nextPageOf(page);
  }
  expect(new Set(found).size).toBe(80);
  expect(found.join(' ')).toMatch(/^(last\d+ ){40}(first\d+ ?){40}$/);
});
