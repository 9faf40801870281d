import { REQUEST_ID_HEADER } from '@runut/domain/sync/feed';
import sql from 'sql-template-tag';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { clientOf } from './client';
import { orchardInput } from './samples';
import { startTestServer } from './server';

const lines = [];
const logged = {
  environment: { LOG_LEVEL: 'debug' },
  logTo: { write: (line) => lines.push(JSON.parse(line)) },
};
const server = await startTestServer(logged);
afterAll(server.close);

const lineOf = ({ headers }, msg = 'request') =>
  vi.waitUntil(() =>
    lines.find((line) => line.msg === msg && line.requestId === headers.get(REQUEST_ID_HEADER)),
  );

test('a request is logged under the id that its reply carries', async () => {
  const grower = await server.as('operator');
  const path = `/orchards/${grower.user.id}`;
  expect(await lineOf(await grower.get(path))).toMatchObject({
    method: 'GET',
    path,
    status: 404,
    userId: grower.user.id,
  });
});

test('the caller is the one that a trusted proxy names, and no other', async () => {
  const ask = ({ stranger }) =>
    stranger.send('GET', '/health', undefined, { 'x-forwarded-for': '198.51.100.1, 192.0.2.7' });
  expect((await lineOf(await ask(server))).ip).toBe('192.0.2.7');

  const exposed = await startTestServer({
    ...logged,
    environment: { ...logged.environment, TRUSTED_PROXIES: '10.0.0.0/8' },
    createDatabase: () => ({ ...server.database, drop() {} }),
  });
  onTestFinished(exposed.close);
  expect((await lineOf(await ask(exposed))).ip).toBe('127.0.0.1');
});

test('no token, password or ID number reaches the log, even from a fault', async () => {
  const { user, password } = await server.as('operator');
  const { stranger } = server;
  const first = await stranger.must('POST', '/auth/login', { email: user.email, password });
  const second = await stranger.must('POST', '/auth/refresh', first);
  const grower = clientOf(server.url, second.accessToken);
  const { ownerIdNo } = await grower.must('POST', '/orchards', orchardInput());

  await stranger.post('/auth/login', { email: password, password });
  await fetch(`${server.url}/auth/login`, { method: 'POST', body: `{"password": ${password}` });
  await fetch(`${server.url}/admin/sign-in`, {
    method: 'POST',
    body: new URLSearchParams({ password }),
  });
  await grower.get(`/orchards/${ownerIdNo}?token=${second.accessToken}`);
  await grower.get(`/auth/refresh/${second.refreshToken}`);

  // PostgreSQL quotes the whole row in the first of these faults, and the value in the second.
  for (const [rule, trace] of [
    [sql`false`, 'violates check constraint'],
    [sql`owner_id_no::integer > 0`, 'SQLSTATE 22003'],
  ]) {
    await server.db.run(sql`ALTER TABLE orchards ADD CONSTRAINT fault CHECK (${rule}) NOT VALID`);
    const reply = await grower.post('/orchards', orchardInput());
    await server.db.run(sql`ALTER TABLE orchards DROP CONSTRAINT fault`);
    expect(reply.body).toEqual({ code: 'server_fault', message: expect.any(String) });
    expect((await lineOf(reply, 'request failed')).stack).toContain(trace);
  }

  const newPassword = 'a password of my own';
  await lineOf(await grower.post('/auth/password', { currentPassword: password, newPassword }));
  const tokens = [first, second].flatMap(({ accessToken, refreshToken }) => [
    accessToken,
    refreshToken,
  ]);
  for (const secret of [password, newPassword, ownerIdNo, user.email, ...tokens]) {
    expect(JSON.stringify(lines)).not.toContain(secret);
  }
});
