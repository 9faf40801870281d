import { REQUEST_ID_HEADER } from '@runut/domain/sync/feed';
import serverPackage from '../../package.json' with { type: 'json' };
import { MAX_JSON_BYTES } from '../http/body';
import { ok, route, type Route } from '../http/route';
import { schemaWriter } from './json-schema';
import { describeOperation } from './operation';
import { refusalResponses } from './refusals';

const DESCRIPTION = `Traces Indonesian export fruit from orchard to container.

- Sign in with \`POST /auth/login\` and send the access token as a bearer token. On a 401, refresh.
- A create may bring its own \`id\`, and any write an \`Idempotency-Key\`. A repeat then succeeds without acting again.
- An edit, submit or QC decision may name the \`version\` that it saw, and gets 409 if that is stale.
- A record that you may not see answers 404, as if it did not exist.
- A JSON body holds at most ${MAX_JSON_BYTES} bytes. Fields that a call does not take are ignored.
- Every reply has a \`${REQUEST_ID_HEADER}\` header, which finds its line in the server's log.`;

function describeApi(routes: readonly Route[]) {
  const { components: schemas, write } = schemaWriter();
  const paths: Record<string, Record<string, object>> = {};
  for (const each of routes) {
    (paths[each.path.replace(':id', '{id}')] ??= {})[each.method] = describeOperation(each, write);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Runut', version: serverPackage.version, description: DESCRIPTION },
    paths,
    components: {
      responses: refusalResponses(write),
      schemas,
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
    },
  };
}

/** The routes, and one more that describes them all. */
export function withDescription(routes: readonly Route[]): readonly Route[] {
  let description: object | undefined;
  const all: Route[] = [
    ...routes,
    route({
      method: 'get',
      path: '/openapi.json',
      summary: 'This document',
      access: 'public',
      reply: ['application/json'],
      bulky: true,
      handle({ settings }) {
        description ??= describeApi(all);
        return Promise.resolve(ok({ ...description, servers: [{ url: settings.publicUrl }] }));
      },
    }),
  ];
  return all;
}
