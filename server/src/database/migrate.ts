import { runner } from 'node-pg-migrate';
import { serverPath } from '../paths';

const quiet = () => undefined;

/** Applies pending migrations and returns their names. A second process waits for the first. */
export async function migrate(databaseUrl: string): Promise<string[]> {
  const applied = await runner({
    databaseUrl,
    dir: serverPath('migrations'),
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: quiet,
  });
  return applied.map(({ name }) => name);
}
