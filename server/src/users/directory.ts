import { ROLES, type User } from '@runut/domain/account/account';
import { optionalLine } from '@runut/domain/input/text';
import { regionCode } from '@runut/domain/place/regions';
import { recordId } from '@runut/domain/record';
import sql from 'sql-template-tag';
import { z } from 'zod';
import type { Queryable } from '../database/database';
import { containing, when } from '../database/fragments';
import { readCursor, toPage, type PageQuery } from '../records/cursor';
import { USER_COLUMNS } from './queries';

// An erased account has no email, and is no longer in the directory.
const ACCOUNTS = sql`SELECT ${USER_COLUMNS} FROM users WHERE email IS NOT NULL`;

export const accountFilter = z.object({
  search: optionalLine(254).optional(),
  role: z.enum(ROLES).optional(),
  regionCode: regionCode.optional(),
  status: z.enum(['active', 'temporary', 'inactive']).optional(),
});

const STATUSES = {
  active: sql`AND active AND NOT must_change_password`,
  temporary: sql`AND active AND must_change_password`,
  inactive: sql`AND NOT active`,
};

const position = z.tuple([optionalLine(100), recordId]);

function hasWords(search: string) {
  const text = sql`full_name || ' ' || email`;
  const patterns = search
    .split(' ')
    .map(containing)
    .sort((a, b) => b.length - a.length);
  // An index cannot serve ALL, so it is given the longest word by itself.
  return sql`AND ${text} ILIKE ${patterns[0]} AND ${text} ILIKE ALL(${patterns.slice(1)})`;
}

/** Accounts by name. Each word of the search must occur in the name or the email. */
export async function listAccounts(
  db: Queryable,
  filter: z.output<typeof accountFilter>,
  { cursor, limit }: PageQuery,
) {
  const rows = await db.search<User>(sql`
    ${ACCOUNTS}
    ${when(filter.search, hasWords)}
    ${when(filter.role, (role) => sql`AND role = ${role}`)}
    ${when(filter.regionCode, (region) => sql`AND region_code = ${region}`)}
    ${when(filter.status, (status) => STATUSES[status])}
    ${when(
      readCursor(position, cursor),
      ([name, id]) => sql`AND (lower(full_name), id) > (lower(${name}), ${id})`,
    )}
    ORDER BY lower(full_name), id LIMIT ${limit + 1}`);
  return toPage(rows, limit, ({ fullName, id }) => [fullName, id]);
}

export const findAccount = (db: Queryable, id: string) =>
  db.first<User>(sql`${ACCOUNTS} AND id = ${id}`);

export const lockAccount = (tx: Queryable, id: string) =>
  tx.first<User>(sql`${ACCOUNTS} AND id = ${id} FOR UPDATE`);

export async function accountsByEmail(db: Queryable, emails: string[]) {
  const accounts = await db.all<User>(sql`${ACCOUNTS} AND email = ANY(${emails})`);
  return new Map(accounts.map((account) => [account.email, account]));
}

export async function countSignIns(db: Queryable, userId: string): Promise<number> {
  const { count } = await db.one<{ count: number }>(sql`
    SELECT count(*) FROM sessions WHERE user_id = ${userId}
      AND EXISTS (SELECT FROM tokens WHERE session_id = sessions.id AND expires_at > now())`);
  return count;
}
