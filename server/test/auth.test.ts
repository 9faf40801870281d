import sql from 'sql-template-tag';
import { afterAll, expect, test } from 'vitest';
import { clientOf } from './client';
import { startTestServer } from './server';

const server = await startTestServer();
afterAll(server.close);

const refresh = (refreshToken) => server.stranger.post('/auth/refresh', { refreshToken });

test('an email signs in whatever its letter case and outer spaces', async () => {
  const { user, password } = await server.as('operator');
  const reply = await server.stranger.post('/auth/login', {
    email: ` ${user.email.toUpperCase()} `,
    password,
  });
  expect(reply.body.user).toEqual(user);
  expect((await clientOf(server.url, reply.body.accessToken).get('/orchards')).status).toBe(200);
});

test('a wrong password and an unknown account get the same answer', async () => {
  const { user } = await server.as('operator');
  const wrong = await server.stranger.post('/auth/login', { email: user.email, password: 'no' });
  const unknown = await server.stranger.post('/auth/login', {
    email: 'a@example.org',
    password: 'no',
  });
  expect([wrong.status, wrong.body.message]).toEqual([401, 'Account not found or wrong password']);
  expect([unknown.status, unknown.body]).toEqual([401, wrong.body]);
});

test('a refresh token stays good until its successor is first used', async () => {
  const { refreshToken } = await server.as('operator');
  const lost = await refresh(refreshToken);
  const received = await refresh(refreshToken);
  expect((await refresh(received.body.refreshToken)).status).toBe(200);
  expect((await refresh(refreshToken)).status).toBe(401);
  expect((await refresh(lost.body.refreshToken)).status).toBe(401);
});

test('tokens do not stand in for one another', async () => {
  const { accessToken, refreshToken } = await server.as('operator');
  expect((await refresh(accessToken)).status).toBe(401);
  expect((await clientOf(server.url, refreshToken).get('/orchards')).status).toBe(401);
});

test('a password change ends every other session', async () => {
  const grower = await server.as('operator', 'ST', { mustChangePassword: true });
  const change = { currentPassword: grower.password, newPassword: 'a new long password' };
  const refused = await grower.post('/auth/password', { ...change, currentPassword: 'no' });
  expect(refused.body.fields.currentPassword.code).toBe('wrong_password');

  const { accessToken, user } = await grower.must('POST', '/auth/password', change);
  expect(user.mustChangePassword).toBe(false);
  expect((await grower.get('/orchards')).status).toBe(401);
  expect((await refresh(grower.refreshToken)).status).toBe(401);
  expect((await clientOf(server.url, accessToken).get('/orchards')).status).toBe(200);
});

test('signing out and deactivation take effect at once', async () => {
  const [leaver, dismissed] = [await server.as('operator'), await server.as('operator')];
  await server.stranger.post('/auth/logout', { refreshToken: leaver.refreshToken });
  await server.db.run(sql`UPDATE users SET active = false WHERE id = ${dismissed.user.id}`);
  for (const client of [leaver, dismissed]) {
    expect((await client.get('/orchards')).status).toBe(401);
    expect((await refresh(client.refreshToken)).status).toBe(401);
  }
});
