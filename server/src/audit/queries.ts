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

export const recordAudit = (tx: Queryable, entry: AuditEntry) =>
  tx.run(sql`
    INSERT INTO audit_log (actor_id, action, record_table, record_id, changes, idempotency_key,
                           request_digest)
    VALUES (${entry.actorId}, ${entry.action}, ${entry.table}, ${entry.recordId},
            ${changesBetween(entry.before, entry.after)}, ${entry.idempotency?.key},
            ${entry.idempotency?.digest})`);

export const findByIdempotencyKey = (db: Queryable, actorId: string, key: string) =>
  db.first<{ recordId: string; digest: Buffer }>(sql`
    SELECT record_id AS "recordId", request_digest AS digest FROM audit_log
    WHERE actor_id = ${actorId} AND idempotency_key = ${key}`);
