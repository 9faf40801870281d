import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { afterAll, expect, test } from 'vitest';
import { hashPassword } from '../src/auth/passwords';
import { GUESS_LIMITS, throttled } from '../src/auth/throttle';
import { networkOf } from '../src/http/rate-limit';
import { setPassword } from '../src/users/service';
import { startTestServer } from './server';

const server = await startTestServer();
const twin = await startTestServer({ createDatabase: () => ({ ...server.database, drop() {} }) });
afterAll(() => twin.close().then(server.close));

const password = randomUUID();
const ALLOWED = GUESS_LIMITS.accountFromNetwork.points;

const addGrower = async () =>
  server.as('operator', 'ST', { passwordHash: await hashPassword(password) });
const from = (address) => ({ 'x-forwarded-for': address });
const signIn = ({ email }, address, typed = password, { stranger } = server) =>
  stranger.post('/auth/login', { email, password: typed }, from(address));
const times = (count, act) => Promise.all(Array.from({ length: count }, (_, index) => act(index)));
const count = (items, wanted) => items.filter((item) => item === wanted).length;

/** A try at the throttle itself, without the slow hash. */
const attempt = (account, ip, isRight) =>
  throttled(server.db, { ip, account }, async () => isRight).catch(({ code }) => code);

test.each([
  ['an account', async () => (await addGrower()).user],
  ['an unknown email', async () => ({ email: 'nobody@example.org' })],
])('of 30 guesses at %s, sent at once to two servers, ten are checked', async (_, find) => {
  const user = await find();
  const replies = await times(30, (index) =>
    signIn(user, '192.0.2.1', 'no', index % 2 ? twin : server),
  );
  const statuses = replies.map(({ status }) => status);
  expect([count(statuses, 401), count(statuses, 429)]).toEqual([10, 20]);

  const { status, headers, body } = await signIn(user, '192.0.2.1');
  expect([status, headers.get('retry-after')]).toEqual([429, String(body.params.seconds)]);
});

test('guesses stop neither the owner elsewhere nor a neighbour, and a reset lifts the stop', async () => {
  const [{ user, post }, neighbour] = [await addGrower(), await addGrower()];
  const change = { currentPassword: 'no', newPassword: 'a new password' };
  await times(ALLOWED, () => post('/auth/password', change, from('192.0.2.2')));
  expect((await signIn(user, '192.0.2.2')).status).toBe(429);
  expect((await signIn(user, '198.51.100.9, 192.0.2.2')).status).toBe(429);
  expect((await signIn(user, '192.0.2.3')).status).toBe(200);
  expect((await signIn(neighbour.user, '192.0.2.2')).status).toBe(200);

  const issued = { passwordHash: await hashPassword('issued'), mustChangePassword: true };
  await server.db.transaction((tx) => setPassword(tx, user.id, user.id, issued));
  expect((await signIn(user, '192.0.2.2', 'issued')).status).toBe(200);

  const keys = await server.db.all(sql`SELECT key FROM rate_limits`);
  expect(JSON.stringify(keys)).not.toMatch(/example\.org|192\.0/);
});

test('the right password is taken however many times it is sent at once', async () => {
  expect(count(await times(30, () => attempt('program', '192.0.2.10', true)), true)).toBe(30);
});

test('the stop ends with its period', async () => {
  await times(ALLOWED, () => attempt('patient', '192.0.2.4', false));
  expect(await attempt('patient', '192.0.2.4', true)).toBe('too_many_attempts');
  await server.db.run(sql`UPDATE rate_limits SET expire = expire - 15 * 60000`);
  expect(await attempt('patient', '192.0.2.4', true)).toBe(true);
});

test('a hundred villagers behind one address each mistype twice, and all get in', async () => {
  const admitted = await times(100, async (villager) => {
    await times(2, () => attempt(`villager ${villager}`, '192.0.2.5', false));
    return attempt(`villager ${villager}`, '192.0.2.5', true);
  });
  expect(count(admitted, true)).toBe(100);
});

test('one address cannot try every account, nor shut out those who sign in from it', async () => {
  await attempt('resident', '192.0.2.6', true);
  const checked = await times(320, (index) => attempt(`sprayed ${index}`, '192.0.2.6', false));
  expect(count(checked, false)).toBe(300);
  expect(await attempt('resident', '192.0.2.6', true)).toBe(true);
});

test('one address cannot lock an account, however long it goes on', async () => {
  await times(150, () => attempt('pestered', '192.0.2.7', false));
  expect(await attempt('pestered', '192.0.2.8', true)).toBe(true);
});

test('many addresses get 100 guesses between them, and the owner gets in from a known one', async () => {
  await attempt('besieged', '192.0.2.9', true);
  const checked = await times(120, (index) => attempt('besieged', `203.0.113.${index}`, false));
  expect(count(checked, false)).toBe(100);
  expect(await attempt('besieged', '192.0.2.9', true)).toBe(true);
});

test('an IPv6 subscriber counts as one caller, and an IPv4 one as itself in either spelling', () => {
  expect(networkOf('2001:db8:0:1::1')).toBe(networkOf('2001:db8:0:ff:1:2:3:4'));
  expect(networkOf('2001:db8:0:1::1')).not.toBe(networkOf('2001:db8:0:100::1'));
  expect(networkOf('::ffff:192.0.2.1')).toBe(networkOf('192.0.2.1'));
  expect(networkOf('::ffff:192.0.2.1')).not.toBe(networkOf('::ffff:192.0.2.2'));
});
