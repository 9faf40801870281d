import { administer, postgresUrl, urlOfDatabase } from '@runut/server/test/database';

const NAME = 'runut_dev';
// Stands on the database until the demo data is whole, so that an interrupted first run starts over.
const UNFINISHED = 'demo data unfinished';

/** The dev database's address. A new database is handed to `fill` first; an existing one is kept. */
export async function prepareDatabase(
  fill: (databaseUrl: string) => Promise<void>,
): Promise<string> {
  const { rows } = await administer(
    `SELECT shobj_description(oid, 'pg_database') AS note FROM pg_database WHERE datname = '${NAME}'`,
  );
  const url = urlOfDatabase(NAME);
  if (new URL(postgresUrl()).pathname === `/${NAME}`) {
    throw new Error(`DATABASE_URL must not name ${NAME}: that database holds the test logins.`);
  }
  const [existing] = rows as { note: string | null }[];
  if (existing && existing.note !== UNFINISHED) return url;

  await administer(`DROP DATABASE IF EXISTS ${NAME}`);
  await administer(`CREATE DATABASE ${NAME} TEMPLATE template0 ENCODING 'UTF8'`);
  await administer(`COMMENT ON DATABASE ${NAME} IS '${UNFINISHED}'`);
  await fill(url);
  await administer(`COMMENT ON DATABASE ${NAME} IS NULL`);
  return url;
}
