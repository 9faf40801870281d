import type { User } from '@runut/domain/account/account';
import { may } from '@runut/domain/account/permissions';
import { Problem } from '@runut/domain/problem/problem';
import { validate } from '@runut/domain/problem/validate';
import { recordId } from '@runut/domain/record';
import compression from 'compression';
import type { Express, Request, RequestHandler } from 'express';
import { findUserByToken } from '../auth/queries';
import type { Context } from '../context';
import { orNotFound } from '../records/resource';
import { fieldsSent, readJson, uploadReader } from './body';
import { readIdempotency } from './idempotency';
import type { Route } from './route';

const compress = compression();

async function admit(
  { db }: Context,
  { access }: Route,
  request: Request,
): Promise<User | undefined> {
  if (access === 'public') return undefined;
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const user = token && (await findUserByToken(db, 'access', token));
  if (!user) throw new Problem('signed_out');
  if (access !== 'signedIn' && !may(user.role, access)) throw new Problem('wrong_role');
  return user;
}

function handlerFor(context: Context, route: Route): RequestHandler {
  const readBody = route.upload ? uploadReader(route.upload) : readJson;
  return async (request, response) => {
    // The body is read only after this, so a stranger cannot make the server buffer anything.
    const user = await admit(context, route, request);
    response.locals.userId = user?.id;
    const id = 'id' in request.params ? orNotFound(recordId.safeParse(request.params.id).data) : '';
    if (route.body) await readBody(request, response);
    const body = route.body && validate(route.body, fieldsSent(request));
    const query = route.query && validate(route.query, request.query);
    const idempotency = route.method === 'get' ? undefined : readIdempotency(request, body);

    const reply = await route.handle({ ...context, user, id, body, query, idempotency, request });
    response
      .status(reply.status)
      .set(reply.headers ?? {})
      .send(reply.body);
  };
}

export function mountRoutes(app: Express, context: Context, routes: readonly Route[]): void {
  for (const route of routes) {
    app[route.method](route.path, ...(route.bulky ? [compress] : []), handlerFor(context, route));
  }
}
