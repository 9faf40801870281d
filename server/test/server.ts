import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { createApp } from '../src/app';
import { hashPassword } from '../src/auth/passwords';
import { startSession } from '../src/auth/service';
import { openContext } from '../src/context';
import { readSettings } from '../src/settings';
import { createAccount } from '../src/users/service';
import { clientOf } from './client';
import { createScratchDatabase } from './database';

const password = randomUUID();
let passwordHash;

/** The real server on a free loopback port, with a database of its own. */
export async function startTestServer({
  environment = {},
  wrap = (app) => app,
  logTo = undefined,
  createDatabase = createScratchDatabase,
} = {}) {
  const database = await createDatabase();
  const http = createServer().listen(0, '127.0.0.1');
  await once(http, 'listening');
  const url = `http://127.0.0.1:${http.address().port}`;
  const context = await openContext(
    readSettings({
      DATABASE_URL: database.url,
      PUBLIC_URL: url,
      LOG_LEVEL: 'error',
      ...environment,
    }),
    logTo,
  );
  http.on('request', wrap(createApp(context)));

  /** A new account, signed in. */
  async function as(role, regionCode = 'ST', more = {}) {
    passwordHash ??= hashPassword(password);
    const account = {
      email: `${randomUUID()}@example.org`,
      fullName: `${role} ${randomUUID().slice(0, 4)}`,
      role,
      regionCode,
      passwordHash: await passwordHash,
      mustChangePassword: false,
      ...more,
    };
    const session = await context.db.transaction(async (tx) =>
      startSession(tx, await createAccount(tx, null, account)),
    );
    return { ...clientOf(url, session.accessToken), ...session, password };
  }

  return {
    url,
    database,
    context,
    db: context.db,
    stranger: clientOf(url),
    as,
    /** One of each role that uses the app, in one region. */
    team: async (regionCode = 'ST') => ({
      grower: await as('operator', regionCode),
      packer: await as('packhouse_admin', regionCode),
      officer: await as('officer', regionCode),
    }),
    async close() {
      http.close();
      http.closeAllConnections();
      await context.db.close();
      await database.drop();
    },
  };
}
