import { runner } from 'node-pg-migrate';
import type pg from 'pg';
import { serverPath } from '../paths';
import { withConnection } from './connect';

async function assertUsable(client: pg.Client): Promise<void> {
  const { rows } = await client.query<{ encoding: string; mayCreate: boolean }>(`
    SELECT current_setting('server_encoding') AS encoding,
           has_schema_privilege('public', 'CREATE') AS "mayCreate"`);
  const [database] = rows;
  if (!database?.mayCreate) {
    throw new Error(
      'The login in DATABASE_URL may not create tables: make it the database’s owner.',
    );
  }
  // SQL_ASCII stores whatever bytes it is given, so it loses nothing either.
  if (!['UTF8', 'SQL_ASCII'].includes(database.encoding)) {
    throw new Error(`A database in ${database.encoding} cannot hold Chinese: create it in UTF8.`);
  }
}

/** Applies pending migrations and returns their names. A second process waits for the first. */
export const migrate = (databaseUrl: string): Promise<string[]> =>
  withConnection(databaseUrl, async (client) => {
    await assertUsable(client);
    const applied = await runner({
      dbClient: client,
      dir: serverPath('migrations'),
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => undefined,
    });
    return applied.map(({ name }) => name);
  });
