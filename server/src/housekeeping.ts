import { clearExpiredSessions } from './auth/queries';
import type { Context } from './context';
import type { Database } from './database/database';
import { describeFault } from './database/errors';
import { clearExpiredLimits } from './http/rate-limit';
import { clearExpiredImports } from './import/queries';

const EVERY_MS = 15 * 60_000;

export async function clearExpired(db: Database): Promise<void> {
  await db.transaction(clearExpiredSessions);
  await db.transaction(clearExpiredLimits);
  await db.transaction(clearExpiredImports);
}

/** Clears what has expired, now and every so often. Returns how to stop. */
export function startHousekeeping({ db, log }: Context): () => Promise<void> {
  const sweep = () =>
    clearExpired(db).catch((error: unknown) =>
      log.warn({ stack: describeFault(error) }, 'housekeeping failed'),
    );
  let latest = sweep();
  const timer = setInterval(() => {
    latest = sweep();
  }, EVERY_MS);
  return () => {
    clearInterval(timer);
    return latest;
  };
}
