import pg from 'pg';
import { CONNECTION_OPTIONS } from './database';

const LOGIN_REFUSALS = '28';
const NO_SUCH_DATABASE = '3D000';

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

/** Does a command's work on a connection of its own. A failure to connect says what to check. */
export async function withConnection<Result>(
  connectionString: string,
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({ ...CONNECTION_OPTIONS, connectionString });
  client.on('error', () => undefined);
  try {
    await client.connect().catch((error: unknown) => {
      throw new Error(explainRefusal(error as Error, client));
    });
    return await work(client);
  } finally {
    await client.end();
  }
}
