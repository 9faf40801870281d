import { afterAll, expect, test } from 'vitest';
import { insertSession, issueToken } from '../../src/auth/queries';
import { CONSOLE_PAGES } from '../../src/console/routes';
import { API_ROUTES } from '../../src/routes';
import { startTestServer } from '../server';
import { EVERYONE, gatherCast } from './cast';
import { addressOf, API_TABLE, nameOf, PUBLIC_CONSOLE_PAGES } from './table';

let app;
const server = await startTestServer({ wrap: (made) => (app = made) });
afterAll(server.close);
const { callers, make } = await gatherCast(server);
const { paths } = await server.stranger.must('GET', '/openapi.json');

const named = (routes) => routes.map((route) => [nameOf(route), route]);

const byCaller = async (valueOf) =>
  Object.fromEntries(await Promise.all(EVERYONE.map(async (who) => [who, await valueOf(who)])));

const mountedOn = ({ stack = [] }) =>
  stack.flatMap(({ route, handle }) =>
    route
      ? Object.keys(route.methods).map((method) => nameOf({ ...route, method }))
      : mountedOn(handle),
  );

test('every route that Express answers has a row, and every API route is in /openapi.json', () => {
  const rows = Object.keys(API_TABLE).sort();
  expect(mountedOn(app.router).sort()).toEqual([...rows, ...CONSOLE_PAGES.map(nameOf)].sort());

  const described = Object.entries(paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => nameOf({ method, path: path.replace('{id}', ':id') })),
  );
  expect(described.sort()).toEqual(rows);
});

function expectAsDescribed({ method, path, reply }, { status, headers, body }) {
  const { responses } = paths[path.replace(':id', '{id}')][method];
  expect(Object.keys(responses)).toContain(String(status));
  if (status > 201) return;
  expect(Object.keys(responses[status].content)).toContain(
    headers.get('content-type').split(';')[0],
  );
  if (!Array.isArray(reply)) expect(reply.safeParse(body).error).toBeUndefined();
}

test.each(named(API_ROUTES))('%s', async (name, route) => {
  const [mayCall, reach, goodRequest] = API_TABLE[name];

  const outcomes = await byCaller(async (who) => {
    const { by = callers[who], shows, ...request } = await goodRequest(make, callers[who]);
    const reply = await by.send(
      route.method.toUpperCase(),
      addressOf(route, request),
      request.body,
    );
    expectAsDescribed(route, reply);
    if (reply.status >= 300) return reply.body.code;
    return shows && !JSON.stringify(reply.body).includes(shows) ? 'not_found' : 'done';
  });

  expect(outcomes).toEqual(
    await byCaller((who) => {
      if (mayCall.includes(who)) return reach.includes(who) ? 'done' : 'not_found';
      return who === 'stranger' ? 'signed_out' : 'wrong_role';
    }),
  );
});

// Each has a console cookie as well as a bearer token, as if they had once been a sysadmin.
const cookies = await byCaller(async (who) => {
  const { user } = callers[who];
  const token =
    user && (await issueToken(server.db, await insertSession(server.db, user.id), 'console'));
  return token ? { cookie: `__Host-runut-session=${token}` } : {};
});

test.each(named(CONSOLE_PAGES))('console: %s', async (name, page) => {
  const address = `/admin${addressOf(page, { id: callers.grower.user.id })}`;
  const admitted = await byCaller(async (who) => {
    const { status, headers } = await callers[who].send(
      page.method.toUpperCase(),
      address,
      undefined,
      cookies[who],
    );
    expect(status).toBeLessThan(500);
    return !headers.get('location')?.endsWith('/admin/sign-in');
  });
  expect(admitted).toEqual(
    await byCaller((who) => who === 'sysadmin' || PUBLIC_CONSOLE_PAGES.includes(name)),
  );
});
