import { startSession } from '@runut/server/auth/service';
import { startTestServer } from '@runut/server/test/server';
import { findActiveLogin } from '@runut/server/users/queries';
import { createHttpApi } from '../../services/api/http-api';
import { dropRequest, isPull } from './faults';

function createLine() {
  let hasSentCursor = false;
  const line = {
    isOffline: false,
    pageSize: 0,
    /** Every request so far, such as `POST /lots`. */
    calls: [],
    /** The phone has pulled without a cursor after pulling with one. */
    hasStartedOver: false,
    planned: [],
    /** Lets `fault` befall the next request that `matches`. */
    next: (matches, fault) => void line.planned.push({ matches, fault }),
    carry(request, response, pass) {
      const url = new URL(request.url, 'http://line');
      const call = `${request.method} ${url.pathname}`;
      line.calls.push(call);
      if (url.searchParams.has('cursor')) hasSentCursor = true;
      else if (isPull(call) && hasSentCursor) line.hasStartedOver = true;
      if (line.isOffline) return dropRequest(request);
      if (isPull(call) && line.pageSize && !url.searchParams.has('limit')) {
        url.searchParams.set('limit', String(line.pageSize));
        request.url = url.pathname + url.search;
      }
      const at = line.planned.findIndex(({ matches }) => matches(call));
      const fault = at >= 0 && line.planned.splice(at, 1)[0].fault;
      return fault ? fault(request, response, pass) : pass();
    },
  };
  return line;
}

/** The real server, reached by the app's real HTTP client over lines on which things go wrong. */
export async function startWiredServer() {
  const lines = new Map();
  const wire = { dropsKeys: false };
  const server = await startTestServer({
    wrap: (app) => (request, response) => {
      const [, name, rest] = /^\/line\/([^/]+)(.*)$/.exec(request.url) ?? [];
      if (!name) return app(request, response);
      request.url = rest;
      if (wire.dropsKeys) delete request.headers['idempotency-key'];
      return lines.get(name).carry(request, response, () => app(request, response));
    },
  });
  // Tests move the clock by minutes, which would close every idle connection.
  server.db.pool.options.idleTimeoutMillis = 0;

  // Without the password check, whose slow hash would be most of a test's time.
  async function signIn({ email }) {
    const { passwordHash, ...user } = await findActiveLogin(server.db, email);
    return server.db.transaction((tx) => startSession(tx, user));
  }

  return {
    ...server,
    wire,
    query: async (text, values = undefined) => (await server.db.pool.query(text, values)).rows,
    line(name = String(lines.size)) {
      const url = `${server.url}/line/${name}`;
      const connect = (tokens) => ({ ...createHttpApi(url, tokens), signIn });
      return lines.set(name, Object.assign(createLine(), { url, connect })).get(name);
    },
  };
}
