import { once } from 'node:events';
import { readSheet } from 'read-excel-file/node';
import sql from 'sql-template-tag';
import { afterAll, expect, test, vi } from 'vitest';
import { createApp } from '../../src/app';
import { openContext } from '../../src/context';
import { clearExpired } from '../../src/housekeeping';
import { browserAt, passwordsIn, signedInAdmin } from '../console/browser';
import { rowsHolding } from '../console/dump';
import { closeGate } from '../race';
import { addOrchard, pullAll } from '../records';
import { startTestServer } from '../server';
import { accountsCsv, csvOf, ORCHARD_HEADINGS, orchardRow } from './files';

const server = await startTestServer();
const admin = await signedInAdmin(server);

// A second server on the same database, reached by the same browser.
const secondContext = await openContext(server.context.settings);
const second = createApp(secondContext).listen(0, '127.0.0.1');
await once(second, 'listening');
const adminElsewhere = browserAt(`http://127.0.0.1:${second.address().port}`, admin.jar);

afterAll(async () => {
  second.close().closeAllConnections();
  await secondContext.db.close();
  await server.close();
});

const logIn = (email, password) => server.stranger.post('/auth/login', { email, password });

async function runImport(kind, file, options = {}) {
  const { path } = await admin.upload(kind, file);
  await admin.post(`${path}/start`, options);
  return admin.outcomeOf(path);
}

async function growerWithFile(count) {
  const grower = await server.as('operator');
  const prefix = grower.user.id.slice(0, 8).toUpperCase();
  const rows = Array.from({ length: count }, (_, n) =>
    orchardRow(`${prefix}-${n}`, grower.user.email),
  );
  const orchards = async () => (await pullAll(grower)).changed.orchards ?? [];
  return { grower, prefix, orchards, file: csvOf([ORCHARD_HEADINGS, ...rows]) };
}

test('accounts go in across two servers, and their passwords can be had once and read nowhere else', async () => {
  const emails = ['one@desa.example', 'two@desa.example', 'three@desa.example'];
  const { path } = await admin.upload('users', accountsCsv(emails).replace('Ni Luh', '=1+1'));
  expect(await rowsHolding(server.db, [...emails, 'Sari'])).toEqual([]);

  await Promise.all([admin.post(`${path}/start`), adminElsewhere.post(`${path}/start`)]);
  expect((await adminElsewhere.outcomeOf(path)).text).toContain('3 accounts added');
  const colleague = await signedInAdmin(server);
  expect((await colleague.post(`${path}/passwords`)).status).toBe(404);
  const waiting = (await rowsHolding(server.db, [''])).join('\n');

  const sheets = await Promise.all(
    [admin, adminElsewhere].map((at) => at.post(`${path}/passwords`)),
  );
  const passwords = sheets.flatMap(passwordsIn);
  expect(passwords).toHaveLength(3);
  for (const password of passwords) expect(waiting).not.toContain(password);
  expect((await logIn(emails[2], passwords[2])).body.user).toMatchObject({
    role: 'operator',
    regionCode: 'ST',
    mustChangePassword: true,
  });

  const [, workbook] = /;base64,([^"]+)/.exec(sheets.map(({ html }) => html).join());
  const [, first] = await readSheet(Buffer.from(workbook, 'base64'));
  expect(first).toEqual([
    '=1+1 Sari',
    emails[0],
    'Orchard operator',
    'Sulawesi Tengah',
    passwords[0],
  ]);
  expect(await server.db.all(sql`SELECT sealed_file, sealed_passwords FROM imports`)).toEqual([
    { sealed_file: null, sealed_passwords: null },
  ]);
});

test('a second import keeps passwords, unless asked to renew those that are still temporary', async () => {
  const waiting = await server.as('operator', 'ST', { mustChangePassword: true });
  const settled = await server.as('officer');
  const file = accountsCsv([waiting.user.email, settled.user.email]);
  expect((await admin.upload('users', file)).text).toMatch(/3 C · Peran Petani Runut already has/);
  expect((await runImport('users', file)).text).toContain('0 accounts added');
  expect((await logIn(waiting.user.email, waiting.password)).status).toBe(200);

  const { path } = await runImport('users', file, { renewPasswords: 'on' });
  const [renewed, ...others] = passwordsIn(await admin.post(`${path}/passwords`));
  expect([(await logIn(waiting.user.email, renewed)).status, others]).toEqual([200, []]);
  expect((await logIn(settled.user.email, settled.password)).body.user).toEqual(settled.user);
});

test('orchards reach their operator with short ids and audit rows, and importing twice adds nothing', async () => {
  // Enough that some random short ids clash, nearly always.
  const { file, orchards } = await growerWithFile(3000);
  expect((await runImport('orchards', file)).text).toContain('3,000 orchards added');
  expect((await runImport('orchards', file)).text).toContain(' 0 orchards added');

  const pulled = await orchards();
  expect([pulled.length, new Set(pulled.map(({ shortId }) => shortId)).size]).toEqual([3000, 3000]);
  expect(pulled[0]).toMatchObject({
    regionCode: 'ST',
    areaHa: 2.5,
    ownerIdNo: '7208015507800001',
    lat: -0.8125,
    locationSource: 'manual',
  });
  const audited = await server.db.all(sql`
    SELECT count(DISTINCT record_id), changes -> 'ownerIdNo' AS "idNumber" FROM audit_log
    WHERE action = 'import' AND actor_id = ${admin.user.id} GROUP BY 2`);
  expect(audited).toEqual([{ count: 3000, idNumber: [null, '•••'] }]);
});

test('one bad row keeps every row out, and is told in the console’s language', async () => {
  const { grower, file, orchards } = await growerWithFile(2);
  const bad = orchardRow('ID-BAD-01', grower.user.email, { areaHa: 'dua' });
  const { path } = await runImport('orchards', `${file}\n${bad.join()}`);
  const { text } = await admin.send('GET', path, undefined, { 'accept-language': 'id' });
  expect(text).toContain('4 D · Area (ha) dua Masukkan angka, misalnya 2,5.');
  expect(await orchards()).toEqual([]);
});

test('a GACC number that is taken while the import writes undoes all of it', async () => {
  const { prefix, file, orchards } = await growerWithFile(600);
  const other = await addOrchard(await server.as('operator'));
  const { path } = await admin.upload('orchards', file);
  const gate = await closeGate(server);
  await admin.post(`${path}/start`);
  await gate.untilWaiting(1);
  await server.db.run(
    sql`UPDATE orchards SET gacc_reg_no = ${`${prefix}-599`} WHERE id = ${other.id}`,
  );
  await gate.open();

  expect((await admin.outcomeOf(path)).text).toContain(
    'The import stopped and nothing was written',
  );
  await admin.post(`${path}/start`);
  expect((await admin.outcomeOf(path)).text).toMatch(/601 B · GACC number \S+ Another orchard/);
  expect(await orchards()).toEqual([]);
});

test('another server takes over a run that has gone silent, and the first cannot commit', async () => {
  const { path } = await admin.upload('users', accountsCsv(['orphan@desa.example']));
  const gate = await closeGate(server);
  await admin.post(`${path}/start`);
  await gate.untilWaiting(1);
  expect((await adminElsewhere.get(path)).text).toContain('1 of 1 rows');
  // Tried again if a heartbeat of the first run comes in between.
  await vi.waitUntil(async () => {
    await server.db.run(sql`UPDATE imports SET touched_at = now() - interval '1 minute'`);
    await adminElsewhere.get(path);
    return server.db.exists(sql`SELECT FROM imports WHERE state = 'running' AND attempt = 2`);
  }, 60_000);
  await gate.untilWaiting(2);
  await gate.open();

  expect((await adminElsewhere.outcomeOf(path)).text).toContain('1 account added');
  const [password] = passwordsIn(await admin.post(`${path}/passwords`));
  expect((await logIn('orphan@desa.example', password)).status).toBe(200);
});

test('a stopped import writes nothing', async () => {
  const { file, orchards } = await growerWithFile(2);
  const { path } = await admin.upload('orchards', file);
  const gate = await closeGate(server);
  await admin.post(`${path}/start`);
  await gate.untilWaiting(1);
  expect((await adminElsewhere.post(`${path}/cancel`)).text).toContain('The import is cancelled');
  await gate.open();
  await server.db.transaction((tx) => tx.run(sql`LOCK orchards IN SHARE MODE`));
  expect(await orchards()).toEqual([]);
});

test('an oversized upload is refused on the form, and what is left lying is cleared after an hour', async () => {
  const refused = await admin.upload('users', Buffer.alloc(10_000_001));
  expect([refused.status, refused.text]).toEqual([
    400,
    expect.stringContaining('larger than 10 MB'),
  ]);

  const { path } = await admin.upload('users', accountsCsv(['left@desa.example']));
  await server.db.run(sql`UPDATE imports SET touched_at = now() - interval '61 minutes'`);
  expect((await admin.post(`${path}/start`)).text).toContain('no longer kept');
  await clearExpired(server.db);
  expect(await server.db.all(sql`SELECT id FROM imports`)).toEqual([]);
});
