import { Problem } from '@runut/domain/problem/problem';
import sql from 'sql-template-tag';
import type { Queryable } from '../database/database';
import { changesBetween } from './changes';

export interface Idempotency {
  key: string;
  /** Tells a repeat of a request from another request under the same key. */
  digest: Buffer;
}

interface AuditEntry {
  /** Null for a command run in a terminal. */
  actorId: string | null;
  action: string;
  table: string;
  recordId: string;
  before?: object;
  after?: object;
  idempotency?: Idempotency;
}

// Checked under the lock that the foreign key takes anyway. A write that was under way when its
// author was erased thus fails, and does not bring their details back.
const isNotErased = (actorId: string | null) => sql`
  ${actorId}::uuid IS NULL
  OR EXISTS (SELECT FROM users WHERE id = ${actorId} AND email IS NOT NULL FOR KEY SHARE)`;

export async function recordAudit(tx: Queryable, entry: AuditEntry): Promise<void> {
  const isRecorded = await tx.exists(sql`
    INSERT INTO audit_log (actor_id, action, record_table, record_id, changes, idempotency_key,
                           request_digest)
    SELECT ${entry.actorId}, ${entry.action}, ${entry.table}, ${entry.recordId},
           ${changesBetween(entry.before, entry.after)}, ${entry.idempotency?.key},
           ${entry.idempotency?.digest}
    WHERE ${isNotErased(entry.actorId)} RETURNING 1`);
  if (!isRecorded) throw new Problem('signed_out');
}

/** The audit rows of many new records, in one statement. */
export function recordAuditOfMany(
  tx: Queryable,
  { actorId, action, table }: Pick<AuditEntry, 'actorId' | 'action' | 'table'>,
  records: Pick<AuditEntry, 'recordId' | 'after'>[],
) {
  const rows = records.map(({ recordId, after }) => ({
    id: recordId,
    changes: changesBetween({}, after),
  }));
  return tx.run(sql`
    INSERT INTO audit_log (actor_id, action, record_table, record_id, changes)
    SELECT ${actorId}, ${action}, ${table}, id, changes
    FROM json_to_recordset(${JSON.stringify(rows)}) AS record (id uuid, changes jsonb)`);
}

export const findByIdempotencyKey = (db: Queryable, actorId: string, key: string) =>
  db.first<{ recordId: string; digest: Buffer }>(sql`
    SELECT record_id AS "recordId", request_digest AS digest FROM audit_log
    WHERE actor_id = ${actorId} AND idempotency_key = ${key}`);
