import type { DeletionRequest, User } from '@runut/domain/account/account';
import { recordId } from '@runut/domain/record';
import sql from 'sql-template-tag';
import { z } from 'zod';
import type { Queryable } from '../database/database';
import { when } from '../database/fragments';
import { cursorTime, readCursor, toPage, type PageQuery } from '../records/cursor';

/** A request as a sysadmin sees it. The name and email are gone once it is done. */
type FiledRequest = DeletionRequest &
  Pick<User, 'fullName' | 'role' | 'regionCode'> & {
    email: string | null;
    completedAt: string | null;
  };

const REQUESTS = sql`
  SELECT request.id, user_id AS "userId", status, request.created_at AS "createdAt",
         completed_at AS "completedAt", full_name AS "fullName", email, role,
         region_code AS "regionCode"
  FROM deletion_requests request JOIN users ON users.id = user_id`;

const position = z.tuple([cursorTime, recordId]);

/** Open requests, the longest waiting first; or completed ones, the newest first. */
export async function listRequests(
  db: Queryable,
  status: DeletionRequest['status'],
  { cursor, limit }: PageQuery,
) {
  const [beyond, order] = status === 'open' ? [sql`>`, sql`ASC`] : [sql`<`, sql`DESC`];
  const after = when(
    readCursor(position, cursor),
    ([createdAt, id]) => sql`AND (request.created_at, request.id) ${beyond} (${createdAt}, ${id})`,
  );
  const rows = await db.all<FiledRequest>(sql`
    ${REQUESTS} WHERE status = ${status} ${after}
    ORDER BY request.created_at ${order}, request.id ${order} LIMIT ${limit + 1}`);
  return toPage(rows, limit, ({ createdAt, id }) => [createdAt, id]);
}

export const findRequest = (db: Queryable, id: string) =>
  db.first<FiledRequest>(sql`${REQUESTS} WHERE request.id = ${id}`);

export async function countOpenRequests(db: Queryable): Promise<number> {
  const { count } = await db.one<{ count: number }>(
    sql`SELECT count(*) FROM deletion_requests WHERE status = 'open'`,
  );
  return count;
}

/** False when it was already done. */
export const markDone = (tx: Queryable, id: string) =>
  tx.exists(sql`
    UPDATE deletion_requests SET status = 'done', completed_at = now()
    WHERE id = ${id} AND status = 'open' RETURNING 1`);
