import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { loadEnvironment } from '../src/settings';

const LOCAL_DEFAULT = 'postgres://postgres:postgres@localhost:5432/postgres';

/** The PostgreSQL server on which development, tests and benchmarks make databases of their own. */
export const postgresUrl = (): string => loadEnvironment().DATABASE_URL || LOCAL_DEFAULT;

export function urlOfDatabase(name: string): string {
  const url = new URL(postgresUrl());
  url.pathname = `/${name}`;
  return url.href;
}

export async function administer(statement: string): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: postgresUrl(),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    return await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createScratchDatabase() {
  const name = `runut_test_${randomBytes(6).toString('hex')}`;
  await administer(`CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);
  return {
    name,
    url: urlOfDatabase(name),
    drop: () => administer(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}
