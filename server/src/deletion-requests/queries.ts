import type { DeletionRequest, User } from '@runut/domain/account/account';
import sql from 'sql-template-tag';
import type { Queryable } from '../database/database';
import type { Resource } from '../records/resource';
import type { Change } from '../records/write';

const COLUMNS = sql`id, user_id AS "userId", status, created_at AS "createdAt"`;

const own = (user: User) => sql`deletion_requests.user_id = ${user.id}`;

export const deletionRequests: Resource<DeletionRequest> = {
  table: 'deletion_requests',
  permanent: true,
  columns: () => COLUMNS,
  visibility: { operator: own, packhouse_admin: own, officer: own, sysadmin: own },
  audited: ({ status }) => ({ status }),
};

/** Opens a request, unless the user already has one open. */
export async function openRequest(
  tx: Queryable,
  userId: string,
  id: string,
): Promise<Change<DeletionRequest>> {
  const opened = await tx.first<DeletionRequest>(sql`
    INSERT INTO deletion_requests (id, user_id) VALUES (${id}, ${userId})
    ON CONFLICT (user_id) WHERE status = 'open' DO NOTHING RETURNING ${COLUMNS}`);
  if (opened) return { after: opened };
  const open = await tx.one<DeletionRequest>(sql`
    SELECT ${COLUMNS} FROM deletion_requests WHERE user_id = ${userId} AND status = 'open'`);
  return { before: open, after: open };
}
