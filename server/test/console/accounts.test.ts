import sql from 'sql-template-tag';
import { afterAll, expect, test } from 'vitest';
import { race } from '../race';
import { startTestServer } from '../server';
import { nextPageOf, passwordsIn, signedInAdmin } from './browser';
import { rowsHolding } from './dump';

const server = await startTestServer();
afterAll(server.close);

const admin = await signedInAdmin(server);
const logIn = (email, password) => server.stranger.post('/auth/login', { email, password });

test('a new account gets a temporary password, which is shown and not stored', async () => {
  const fields = {
    fullName: '<b>Ayu</b>',
    email: ' Ayu@Example.org ',
    role: 'officer',
    regionCode: 'BA',
  };
  const page = await admin.post('/accounts/new', fields);
  const [password] = passwordsIn(page);
  expect(page.html).not.toContain('<b>Ayu');
  expect((await logIn('ayu@example.org', password)).body.user).toMatchObject({
    role: 'officer',
    regionCode: 'BA',
    mustChangePassword: true,
  });
  expect(await rowsHolding(server.db, [password])).toEqual([]);

  const again = await admin.post('/accounts/new', fields);
  expect([again.status, passwordsIn(again)]).toEqual([409, []]);
  expect(again.html).toContain('value="&lt;b&gt;Ayu&lt;/b&gt;"');
});

test('a change of role and region applies at once, and saving it again leaves no second entry', async () => {
  const person = await server.as('operator');
  const change = { ...person.user, role: 'officer', regionCode: 'BA' };
  await admin.post(`/accounts/${person.user.id}`, change);
  await admin.post(`/accounts/${person.user.id}`, change);
  expect((await person.must('GET', '/sync')).user).toEqual(change);

  const { text } = await admin.get(`/audit?record=${person.user.email}`);
  expect(text.match(/changed the account/g)).toHaveLength(1);
  expect(text).toContain('Role Orchard operator Quarantine officer Province Sulawesi Tengah Bali');
});

test('deactivating ends every sign-in for good, and activating lets the password work again', async () => {
  const person = await server.as('operator');
  await admin.post(`/accounts/${person.user.id}/deactivate`);
  expect((await logIn(person.user.email, person.password)).status).toBe(401);
  await admin.post(`/accounts/${person.user.id}/activate`);
  expect((await person.get('/orchards')).status).toBe(401);
  expect((await logIn(person.user.email, person.password)).status).toBe(200);
});

test('signing out everywhere keeps the password, and a reset replaces it', async () => {
  const { user, password, refreshToken } = await server.as('operator');
  await admin.post(`/accounts/${user.id}/sign-out`);
  expect((await server.stranger.post('/auth/refresh', { refreshToken })).status).toBe(401);
  const { body: second } = await logIn(user.email, password);

  const [temporary] = passwordsIn(await admin.post(`/accounts/${user.id}/password`));
  expect((await server.stranger.post('/auth/refresh', second)).status).toBe(401);
  expect((await logIn(user.email, password)).status).toBe(401);
  expect((await logIn(user.email, temporary)).body.user.mustChangePassword).toBe(true);
});

test('a search takes words in any order and case, and its pages hold each account once', async () => {
  await server.db.run(sql`
    INSERT INTO users (email, full_name, role, region_code, password_hash, must_change_password)
    SELECT 'wayan' || n || '@desa.id', 'I Wayan Sudarma', 'operator', 'GO', '', n = 7
    FROM generate_series(1, 120) n`);
  const emailsIn = (page) => page.text.match(/wayan\d+@desa.id/g) ?? [];

  const found = [];
  for (let query = '?search=SUDARMA+wayan&regionCode=GO'; query;) {
    const page = await admin.get(`/accounts${query}`);
    found.push(...emailsIn(page));
    query = nextPageOf(page);
  }
  expect([found.length, new Set(found).size]).toEqual([120, 120]);
  expect(emailsIn(await admin.get('/accounts?status=temporary'))).toEqual(['wayan7@desa.id']);
  expect((await admin.get('/accounts?search=%25')).text).toContain('No account matches');
});

test('the last sysadmin can be neither deactivated nor given another role', async () => {
  const own = `/accounts/${admin.user.id}`;
  for (const page of [
    await admin.post(`${own}/deactivate`),
    await admin.post(own, { ...admin.user, role: 'officer' }),
  ]) {
    expect(page.text).toContain('The last system administrator cannot be removed');
  }
  expect((await admin.get('/accounts')).path).toBe('/accounts');
});

test('two sysadmins who remove each other at once leave one', async () => {
  const rival = await signedInAdmin(server);
  const [, second] = await race(
    server,
    () => admin.post(`/accounts/${rival.user.id}/deactivate`),
    () => rival.post(`/accounts/${admin.user.id}`, { ...admin.user, role: 'officer' }),
  );
  expect(second.status).toBe(422);
  const left = await server.db.all(sql`SELECT id FROM users WHERE role = 'sysadmin' AND active`);
  expect(left).toEqual([{ id: admin.user.id }]);
});
