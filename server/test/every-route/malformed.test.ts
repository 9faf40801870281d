import { afterAll, expect, test } from 'vitest';
import { z } from 'zod';
import { API_ROUTES } from '../../src/routes';
import { startTestServer } from '../server';
import { BAD_BODIES, BAD_IDS, badValuesFor } from './bad-input';
import { gatherCast } from './cast';
import { addressOf, API_TABLE, nameOf } from './table';

const VALUES_PER_FIELD = Number(process.env.VALUES_PER_FIELD ?? 15);

const server = await startTestServer();
afterAll(server.close);
const { callers, make } = await gatherCast(server);

/** The path to every field of a JSON Schema, such as `['lots', 0, 'boxes']`. */
const pathsIn = ({ properties = {}, items = undefined }) =>
  Object.entries(items ? [items] : properties).flatMap(([key, inner]) => [
    [key],
    ...pathsIn(inner).map((path) => [key, ...path]),
  ]);

const fieldsOf = (schema) => (schema ? pathsIn(z.toJSONSchema(schema, { io: 'input' })) : []);

const asText = (value) => (typeof value === 'string' ? value : JSON.stringify(value));

function withField(whole, [key, ...rest], value) {
  if (key === undefined) return value;
  if (whole instanceof FormData) {
    const form = new FormData();
    for (const [name, part] of [...whole, [key, asText(value)]]) form.set(name, part);
    return form;
  }
  const changed = withField(whole?.[key], rest, value);
  return key === '0' ? [changed] : { ...whole, [key]: changed };
}

/** Each spoils one part of a good request, so that the rest carries it as deep as it can go. */
function* spoilersOf(route) {
  for (const place of ['body', 'query']) {
    for (const path of fieldsOf(route[place])) {
      for (const bad of badValuesFor(`${nameOf(route)} ${path}`, VALUES_PER_FIELD)) {
        const value = place === 'query' ? asText(bad) : bad;
        yield (good) => ({ ...good, [place]: withField(good[place], path, value) });
      }
    }
  }
  for (const [name] of fieldsOf(route.query))
    yield (good) => ({ ...good, query: `${name}=1&${name}=2` });
  if (route.path.includes(':id')) yield* BAD_IDS.map((id) => (good) => ({ ...good, id }));
  if (route.method !== 'get') yield* BAD_BODIES.map((raw) => (good) => ({ ...good, ...raw }));
  yield (good) => ({ ...good, headers: { authorization: 'Bearer \u00ff', cookie: '%=%' } });
}

test.each(API_ROUTES.map((route) => [nameOf(route), route]))(
  '%s never answers 500',
  async (name, route) => {
    const [, [who], goodRequest] = API_TABLE[name];
    let good;
    for (const spoil of spoilersOf(route)) {
      good ??= await goodRequest(make, callers[who]);
      const { by = callers[who], ...request } = spoil(good);
      const { headers, body } = request;
      const response = await fetch(server.url + addressOf(route, request), {
        method: route.method.toUpperCase(),
        headers: { authorization: `Bearer ${by.accessToken}`, ...headers },
        body: body instanceof FormData ? body : asText(body),
      });
      await response.arrayBuffer();
      expect.soft(response.status, JSON.stringify(request).slice(0, 600)).toBeLessThan(500);
      // A write that went through may have used its record up.
      if (response.ok && route.method !== 'get') good = undefined;
    }
  },
);
