import fc from 'fast-check';
import sql from 'sql-template-tag';
import { afterAll, expect, test } from 'vitest';
import { CONSOLE_PAGES } from '../../src/console/routes';
import { startTestServer } from '../server';
import { browserAt, signedInAdmin } from './browser';
import { dumpDatabase } from './dump';

const server = await startTestServer();
afterAll(server.close);

const admin = await signedInAdmin(server);
const target = await server.as('operator');
const pathOf = ({ path }) => path.replace(':id', target.user.id);
const guarded = CONSOLE_PAGES.filter(({ access }) => access === 'sysadmin');
const forms = CONSOLE_PAGES.filter(({ method }) => method === 'post');

test('only sign-in is public, and nothing else opens without a sysadmin’s console cookie', async () => {
  const open = CONSOLE_PAGES.filter((page) => !guarded.includes(page));
  expect(open.map(({ path }) => path)).toEqual(['/sign-in', '/sign-in']);

  const demoted = await signedInAdmin(server);
  await server.db.run(sql`UPDATE users SET role = 'officer' WHERE id = ${demoted.user.id}`);
  const { accessToken } = await server.as('sysadmin');
  const stranger = browserAt(server.url);
  const callers = [
    [stranger, {}],
    [stranger, { authorization: `Bearer ${accessToken}` }],
    [stranger, { cookie: `__Host-runut-session=${accessToken}` }],
    [stranger, { cookie: '__Host-runut-session=j:{"a":1}' }],
    [demoted, {}],
  ];
  for (const page of guarded) {
    for (const [caller, headers] of callers) {
      const body = page.method === 'post' ? caller.form() : undefined;
      const reply = await caller.send(page.method, pathOf(page), body, headers);
      expect(reply.location, page.path).toBe('/sign-in');
    }
  }
});

test.each(['operator', 'packhouse_admin', 'officer'])('an %s cannot sign in', async (role) => {
  const { user, password } = await server.as(role);
  const browser = browserAt(server.url);
  expect((await browser.signIn(user.email, password)).status).toBe(403);
  expect((await browser.get('/accounts')).path).toBe('/sign-in');
});

test('wrong guesses in the app and in the console count against one limit', async () => {
  const { user, password } = await server.as('sysadmin');
  const browser = browserAt(server.url);
  const wrong = await browser.signIn(user.email, 'no');
  const unknown = await browser.signIn('nobody@example.org', 'no');
  expect([wrong.status, wrong.text]).toEqual([401, unknown.text]);

  const guess = () => server.stranger.post('/auth/login', { email: user.email, password: 'no' });
  await Promise.all(Array.from({ length: 9 }, guess));
  expect((await browser.signIn(user.email, password)).status).toBe(429);
});

test('every form is refused, and changes nothing, without its own session’s token', async () => {
  const other = await signedInAdmin(server);
  const before = await dumpDatabase(server.db);
  for (const page of forms) {
    for (const csrf of ['', 'é'.repeat(43), other.jar.csrf]) {
      const body = page.upload ? new FormData() : new URLSearchParams();
      body.set('csrf', csrf);
      expect((await admin.send('POST', pathOf(page), body)).status, page.path).toBe(403);
    }
  }
  expect(await dumpDatabase(server.db)).toEqual(before);
});

test('cookies are HttpOnly, Secure and SameSite, and signing out ends the token itself', async () => {
  const { user, password } = await server.as('sysadmin');
  const browser = browserAt(server.url);
  const first = await browser.get('/sign-in?lang=en');
  const second = await browser.send(
    'POST',
    '/sign-in',
    browser.form({ email: user.email, password }),
  );
  const cookies = [first, second].flatMap(({ headers }) => headers.getSetCookie());
  expect(cookies).toHaveLength(3);
  for (const cookie of cookies)
    expect(cookie).toMatch(/^__Host-.*HttpOnly; Secure; SameSite=Strict/);

  await browser.get('/accounts');
  const thief = browserAt(server.url, structuredClone(browser.jar));
  await browser.post('/sign-out');
  expect((await thief.get('/accounts')).path).toBe('/sign-in');
});

test('pages are not cached or framed, and run nothing inline', async () => {
  const { headers } = await admin.get('/accounts');
  expect(headers.get('cache-control')).toBe('no-store');
  expect(headers.get('content-security-policy').split(';')).toEqual([
    ...['default-src', 'base-uri', 'frame-ancestors'].map((name) => `${name} 'none'`),
    ...['style-src', 'script-src', 'img-src', 'connect-src', 'form-action'].map(
      (name) => `${name} 'self'`,
    ),
  ]);
});

test('a temporary password opens nothing but the page that replaces it', async () => {
  const novice = await signedInAdmin(server, { mustChangePassword: true });
  expect((await novice.get('/audit')).path).toBe('/password');
  const change = { currentPassword: novice.password, newPassword: 'my own long password' };
  const mistyped = await novice.post('/password', { ...change, repeatedPassword: 'my own' });
  expect(mistyped.text).toContain('This differs from the new password');
  await novice.post('/password', { ...change, repeatedPassword: change.newPassword });
  expect((await novice.get('/audit')).path).toBe('/audit');
});

test('malformed input to any page gets an answer, never a fault', async () => {
  const names = 'search role regionCode status cursor user record from to kind done email fullName';
  const cursors = [['\u0000', target.user.id], ['2026-01-01T00:00:00.000Z', 1e18], {}].map(
    (position) => Buffer.from(JSON.stringify(position)).toString('base64url'),
  );
  const value = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom(
      '\u0000',
      '\\',
      '%',
      ' ',
      '2026-02-30',
      '__proto__',
      'x'.repeat(3000),
      ...cursors,
    ),
  );
  const fields = fc.dictionary(fc.constantFrom(...names.split(' ')), value, { maxKeys: 2 });
  const inputs = [
    ...fc.sample(fields, { numRuns: 20, seed: 6 }),
    ...cursors.map((cursor) => ({ cursor })),
  ];

  for (const page of CONSOLE_PAGES.filter(({ path }) => !/^\/sign-out|:id\/password$/.test(path))) {
    for (const input of inputs) {
      const path = `${pathOf(page)}?${new URLSearchParams(input)}`;
      const body = page.method === 'post' ? admin.form(input) : undefined;
      expect((await admin.send(page.method, path, body)).status, path).toBeLessThan(500);
    }
  }
  expect((await admin.get('/accounts/nonsense')).status).toBe(404);
  expect((await admin.get('/accounts/%E0%A4%A')).status).toBe(400);
  expect((await admin.post('/accounts/new', { fullName: 'x'.repeat(20_000) })).status).toBe(413);
});
