import { hash } from 'node:crypto';
import { Problem } from '@runut/domain/problem/problem';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import sql from 'sql-template-tag';
import type { Database, Queryable } from '../database/database';
import { fail } from '../database/errors';

interface Limit {
  name: string;
  points: number;
  seconds: number;
}

// The table then holds no email and no address.
const digestOf = (key: string) => hash('sha256', key, 'base64url');

function refuse(reason: unknown): never {
  if (!(reason instanceof RateLimiterRes)) return fail(reason);
  const seconds = Math.max(1, Math.ceil(reason.msBeforeNext / 1000));
  throw new Problem('too_many_attempts', { params: { seconds } });
}

/** Allows each key `points` in `seconds`. The count is in the database, so all processes share it. */
export function limiter(db: Database, { name, points, seconds }: Limit) {
  const store = new RateLimiterPostgres({
    storeClient: db.pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points,
    duration: seconds,
  });
  return {
    /** Counts one, and throws `too_many_attempts` when that is past the limit. */
    take: (key: string) => store.consume(digestOf(key)).catch(refuse),
    giveBack: (key: string) => store.reward(digestOf(key)).catch(fail),
    /** Begins the key's period again, with nothing counted. */
    restart: (key: string) => store.set(digestOf(key), 0, seconds).catch(fail),
    isRunning: async (key: string) => (await store.get(digestOf(key)).catch(fail)) !== null,
  };
}

/** Whether a key has counted more than `count` in this period, as part of another statement. */
export const hasCountedPast = ({ name }: Limit, key: string, count: number) => sql`EXISTS (
  SELECT FROM rate_limits
  WHERE key = ${`${name}:${digestOf(key)}`} AND points > ${count} AND expire > ${Date.now()})`;

export const clearExpiredLimits = (tx: Queryable) =>
  tx.run(sql`DELETE FROM rate_limits WHERE expire <= ${Date.now()}`);

/** What to count a caller under. An IPv6 subscriber has a whole /56 to pick addresses from. */
export function networkOf(ip = ''): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  return ipaddr.process(ip).toByteArray().slice(0, 7).join('.');
}
