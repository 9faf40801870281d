import sql from 'sql-template-tag';
import type { Queryable } from '../database/database';
import { NEXT_VERSION } from '../database/fragments';
import { idsOwnedBy } from './remove-records';

const IDENTIFYING = ['email', 'fullName', 'ownerName', 'ownerIdNo', 'contactName'];
const ERASED = [...IDENTIFYING, 'notes'];

const isAbout = (userId: string) => sql`record_id = ANY(ARRAY(
  SELECT ${userId}::uuid UNION ALL ${idsOwnedBy(userId, 'orchards')}
  UNION ALL ${idsOwnedBy(userId, 'lots')} UNION ALL ${idsOwnedBy(userId, 'packing_houses')}))`;

/** The names, emails and ID numbers in the person's account and records, past and present. */
export async function listDetails(tx: Queryable, userId: string): Promise<string[]> {
  const rows = await tx.all<{ detail: string }>(sql`
    SELECT detail FROM (
      SELECT unnest(ARRAY[email, full_name]) FROM users WHERE id = ${userId}
      UNION SELECT unnest(ARRAY[owner_name, owner_id_no]) FROM orchards WHERE owner_user_id = ${userId}
      UNION SELECT contact_name FROM packing_houses WHERE admin_user_id = ${userId}
      UNION SELECT jsonb_array_elements_text(value) FROM audit_log, jsonb_each(changes)
            WHERE ${isAbout(userId)} AND key = ANY(${IDENTIFYING})
    ) known (detail) WHERE length(detail) > 2`);
  return rows.map(({ detail }) => detail);
}

/** Empties the personal fields of all that stays. Each changed row reaches the phones again. */
export async function eraseDetails(tx: Queryable, userId: string): Promise<void> {
  const statements = [
    sql`UPDATE orchards SET owner_name = '', owner_id_no = '', ${NEXT_VERSION}
        WHERE owner_user_id = ${userId}`,
    sql`UPDATE packing_houses SET contact_name = '', ${NEXT_VERSION} WHERE admin_user_id = ${userId}`,
    sql`UPDATE lots SET notes = '', ${NEXT_VERSION} WHERE created_by = ${userId} AND notes <> ''`,
    // Only submits: a QC decision keeps its officer's name.
    sql`WITH unnamed AS (
          UPDATE shipment_events SET actor_name = ''
          WHERE actor_id = ${userId} AND status = 'submitted' RETURNING shipment_id)
        UPDATE shipments SET changed_xid = DEFAULT WHERE id IN (SELECT shipment_id FROM unnamed)`,
    sql`UPDATE holds SET changed_xid = DEFAULT WHERE ${userId}::uuid IN (placed_by, lifted_by)`,
    sql`UPDATE audit_log SET changes = changes - ${ERASED}::text[]
        WHERE ${isAbout(userId)} AND changes ?| ${ERASED}`,
    // A request's digest would confirm a guess at what was in it.
    sql`UPDATE audit_log SET idempotency_key = NULL, request_digest = NULL
        WHERE actor_id = ${userId} AND idempotency_key IS NOT NULL`,
    sql`DELETE FROM imports WHERE user_id = ${userId}`,
    sql`UPDATE users SET email = NULL, full_name = '', password_hash = '', active = false
        WHERE id = ${userId}`,
  ];
  for (const statement of statements) await tx.run(statement);
}
