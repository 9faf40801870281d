import sql, { raw } from 'sql-template-tag';
import type { Queryable } from '../database/database';
import { idsOwnedBy } from './remove-records';

const REDACTED = '[…]';

/** Where officers write freely. */
const REASONS = [
  { table: raw('holds'), column: raw('reason'), record: raw('id') },
  { table: raw('shipments'), column: raw('qc_reason'), record: raw('id') },
  { table: raw('shipment_events'), column: raw('reason'), record: raw('shipment_id') },
];
const AUDITED_REASONS = ['reason', 'qcReason'];

/** The reasons given for holds and QC decisions that the person had a part in. */
const reasonsAround = (tx: Queryable, userId: string) =>
  tx.all<{ id: string; reason: string }>(sql`
    WITH shipment AS (
      ${idsOwnedBy(userId, 'shipments')}
      UNION SELECT shipment_id FROM shipment_lots WHERE grower_id = ${userId}
      UNION SELECT shipment_id FROM shipment_events WHERE actor_id = ${userId})
    SELECT id, reason FROM holds WHERE ${userId}::uuid IN (target_owner_id, placed_by, lifted_by)
    UNION SELECT holds.id, reason FROM holds JOIN shipment ON shipment.id = target_id
    UNION SELECT shipment_id, reason FROM shipment_events JOIN shipment ON shipment.id = shipment_id
          WHERE reason IS NOT NULL`);

/** Takes the person's details out of reasons that quote them, and leaves the rest as written. */
export async function redactMentions(tx: Queryable, userId: string, details: string[]) {
  const reasons = await reasonsAround(tx, userId);
  const quotes = (reason: string, detail: string) =>
    reason.toLowerCase().includes(detail.toLowerCase());
  const quoted = details.filter((detail) => reasons.some(({ reason }) => quotes(reason, detail)));
  if (quoted.length === 0) return;

  const ids = reasons
    .filter(({ reason }) => quoted.some((detail) => quotes(reason, detail)))
    .map(({ id }) => id);
  const literals = quoted.map((detail) => detail.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'));
  const pattern = String.raw`(?<!\w)(${literals.join('|')})(?!\w)`;

  for (const { table, column, record } of REASONS) {
    await tx.run(sql`
      UPDATE ${table} SET ${column} = regexp_replace(${column}, ${pattern}, ${REDACTED}, 'gi')
      WHERE ${record} = ANY(${ids})`);
  }
  for (const field of AUDITED_REASONS) {
    await tx.run(sql`
      UPDATE audit_log SET changes = jsonb_set(changes, ARRAY[${field}], (
        SELECT jsonb_agg(regexp_replace(reason, ${pattern}, ${REDACTED}, 'gi'))
        FROM jsonb_array_elements_text(changes -> ${field}::text) reason))
      WHERE record_id = ANY(${ids}) AND changes ? ${field}`);
  }
}
