import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { withConnection } from '../src/database/connect';
import { loadEnvironment, readDatabaseUrl } from '../src/settings';

const LOCAL_DEFAULT = 'postgres://postgres:postgres@localhost:5432/postgres';
const NOT_ALLOWED = '42501';

/** The PostgreSQL server on which development, tests and benchmarks make databases of their own. */
export const postgresUrl = (): string =>
  readDatabaseUrl({ DATABASE_URL: loadEnvironment().DATABASE_URL || LOCAL_DEFAULT });

export function urlOfDatabase(name: string): string {
  const url = new URL(postgresUrl());
  url.pathname = `/${name}`;
  return url.href;
}

export const administer = (statement: string): Promise<pg.QueryResult> =>
  withConnection(postgresUrl(), (client) =>
    client.query(statement).catch((error: unknown) => {
      if (!(error instanceof pg.DatabaseError && error.code === NOT_ALLOWED)) throw error;
      const login = client.user ?? '';
      throw new Error(
        `The login "${login}" needs CREATEDB, to make databases of its own (${error.message}).`,
      );
    }),
  );

export async function createScratchDatabase() {
  const name = `runut_test_${randomBytes(6).toString('hex')}`;
  await administer(`CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);
  return {
    name,
    url: urlOfDatabase(name),
    drop: () => administer(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}
