import sql from 'sql-template-tag';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { migrate } from '../src/database/migrate';
import { clearExpired } from '../src/housekeeping';
import { listen } from '../src/http/listen';
import { clientOf } from './client';
import { createScratchDatabase, urlOfDatabase } from './database';
import { linkTo } from './database-link';
import { spawnServer } from './process';
import { closeGate } from './race';
import { orchardInput } from './samples';
import { startTestServer } from './server';

const database = await createScratchDatabase();
const link = await linkTo(database.url);
const server = await startTestServer({
  createDatabase: () => database,
  environment: { DATABASE_URL: link.url, LOG_LEVEL: 'silent' },
});
afterAll(() => server.close().then(link.close));

test('the server answers 503 while the database is away, and goes on when it is back', async () => {
  const grower = await server.as('operator');
  const input = orchardInput();
  const send = () => grower.post('/orchards', input, { 'idempotency-key': 'cut off' });

  const gate = await closeGate(server);
  const underWay = send();
  await gate.untilWaiting(1);
  link.cut();
  const replies = [
    await underWay,
    await server.stranger.get('/health'),
    await grower.get('/sync'),
    await server.stranger.post('/auth/refresh', { refreshToken: grower.refreshToken }),
    await server.stranger.post('/auth/login', { email: grower.user.email, password: 'any' }),
  ];
  await gate.open();
  link.mend();
  expect(replies.map(({ status }) => status)).toEqual([503, 503, 503, 503, 503]);

  expect((await server.stranger.get('/health')).body).toEqual({ status: 'ok' });
  expect((await send()).status).toBe(201);
});

test('of several starts at once, one migrates and the others wait for it', async () => {
  const empty = await createScratchDatabase();
  onTestFinished(empty.drop);
  const applied = await Promise.all([1, 2, 3].map(() => migrate(empty.url)));
  expect(applied.map((names) => names[0]).sort()).toEqual(['001_accounts', undefined, undefined]);
});

test('a server told to stop finishes the write under way, and takes no more', async () => {
  const said = [];
  const running = spawnServer({ DATABASE_URL: database.url }, ({ msg }) => said.push(msg));
  onTestFinished(() => running.stop('SIGKILL'));
  const grower = clientOf(await running.ready(), (await server.as('operator')).accessToken);

  const gate = await closeGate(server);
  const underWay = grower.post('/orchards', orchardInput());
  await gate.untilWaiting(1);
  void running.stop('SIGTERM');
  await vi.waitUntil(() => said.includes('stopping'), { timeout: 15_000 });
  await expect(grower.get('/health')).rejects.toThrow('fetch failed');
  await gate.open();

  expect((await underWay).status).toBe(201);
  expect([(await running.ended).code, said.at(-1)]).toEqual([0, 'stopped']);
});

test('each reason for not starting is one sentence that says what to do', async () => {
  const stranger = Object.assign(new URL(database.url), { username: 'nobody', password: 'hush' });
  await expect(migrate(stranger.href)).rejects.toThrow(
    /^PostgreSQL at \S+ refused the login of "nobody" \((?!.*hush).*\): check DATABASE_URL\.$/,
  );
  await expect(migrate(urlOfDatabase('runut_absent'))).rejects.toThrow(
    'has no database "runut_absent": create it',
  );

  link.cut();
  onTestFinished(link.mend);
  await expect(migrate(link.url)).rejects.toThrow(/^Cannot reach PostgreSQL at 127\.0\.0\.1:\d+ /);

  const port = Number(new URL(server.url).port);
  await expect(listen(() => {}, { port, host: '127.0.0.1' })).rejects.toThrow(
    `Port ${port} is in use`,
  );
});

test('expired tokens, sessions and counts are cleared, and live ones stay', async () => {
  const [gone, idle] = [await server.as('operator'), await server.as('operator')];
  await server.db.run(sql`
    UPDATE tokens SET expires_at = now() - interval '1 second' FROM sessions
    WHERE sessions.id = session_id AND (user_id = ${gone.user.id} OR kind = 'access')`);
  await server.db.run(
    sql`INSERT INTO rate_limits VALUES ('past', 1, 1), ('live', 1, ${Date.now() * 2})`,
  );
  expect((await idle.get('/orchards')).status).toBe(401);

  await clearExpired(server.db);
  expect(
    await server.db.all(sql`
      SELECT user_id AS "userId", kind FROM sessions LEFT JOIN tokens ON sessions.id = session_id
      WHERE user_id IN (${gone.user.id}, ${idle.user.id})`),
  ).toEqual([{ userId: idle.user.id, kind: 'refresh' }]);
  expect(await server.db.all(sql`SELECT key FROM rate_limits`)).toEqual([{ key: 'live' }]);
});
