import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { serverPath } from '../paths';
import { CONNECTION_OPTIONS } from './database';

const LOGIN_REFUSALS = '28';
const NO_SUCH_DATABASE = '3D000';

const quiet = () => undefined;

/** Names the place and the login, never the password. */
function explainRefusal(error: NodeJS.ErrnoException, client: pg.Client): string {
  const server = `PostgreSQL at ${client.host}:${client.port}`;
  if (error.code === NO_SUCH_DATABASE) {
    return `${server} has no database "${client.database ?? ''}": create it, or correct DATABASE_URL.`;
  }
  if (error.message.includes('client password must be')) {
    return `${server} asks for a password: put it in DATABASE_URL.`;
  }
  if (error.code?.startsWith(LOGIN_REFUSALS)) {
    return `${server} refused the login of "${client.user ?? ''}" (${error.message}): check DATABASE_URL.`;
  }
  const cause = error.message || (error.code ?? 'no answer');
  return `Cannot reach ${server} (${cause}): check that it is running, and DATABASE_URL.`;
}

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
export async function migrate(connectionString: string): Promise<string[]> {
  const client = new pg.Client({ ...CONNECTION_OPTIONS, connectionString }).on('error', quiet);
  try {
    await client.connect().catch((error: unknown) => {
      throw new Error(explainRefusal(error as Error, client));
    });
    await assertUsable(client);
    const applied = await runner({
      dbClient: client,
      dir: serverPath('migrations'),
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: quiet,
    });
    return applied.map(({ name }) => name);
  } finally {
    await client.end();
  }
}
