import sql, { raw, type Sql } from 'sql-template-tag';
import { recordAuditOfMany } from '../audit/queries';
import type { Queryable } from '../database/database';
import { NEXT_VERSION } from '../database/fragments';
import { removeFiles } from '../photos/files';
import { listWhatGoes, RECORD_TABLES, type RecordTable } from './fates';

const OWNER: Record<RecordTable, Sql> = {
  orchards: sql`owner_user_id`,
  lots: sql`created_by`,
  photos: sql`created_by`,
  packing_houses: sql`admin_user_id`,
  shipments: sql`admin_user_id`,
};

export const idsOwnedBy = (userId: string, table: RecordTable) =>
  sql`SELECT id FROM ${raw(table)} WHERE ${OWNER[table]} = ${userId}`;

const NOWHERE = sql`lat = 0, lng = 0, accuracy_m = NULL`;

/** A record that goes stays as an emptied, deleted row, by which other phones learn to drop it. */
const EMPTIED: Record<RecordTable, Sql> = {
  orchards: sql`
    name = '', gacc_reg_no = '', commodity = 'other', commodity_other = '', ${NOWHERE}, ${NEXT_VERSION}`,
  lots: sql`notes = '', ${NEXT_VERSION}`,
  photos: sql`
    storage_key = NULL, taken_at = NULL, lat = NULL, lng = NULL, accuracy_m = NULL, mocked = NULL,
    stamped_code = NULL, size_bytes = NULL, image_digest = NULL, uploaded_at = NULL`,
  packing_houses: sql`name = '', reg_no = '', address_text = '', ${NOWHERE}, ${NEXT_VERSION}`,
  shipments: sql`
    buyer_name = '', dest_port = '', container_no = 'XXXX0000000', seal_no = '', qc_reason = NULL,
    ${NEXT_VERSION}`,
};

async function removePhotoBytes(tx: Queryable, userId: string, going: string[]): Promise<void> {
  const files = await tx.all<{ key: string }>(sql`
    SELECT storage_key AS key FROM photos
    WHERE created_by = ${userId} AND storage_key IS NOT NULL
      AND (deleted_at IS NOT NULL OR id IN (SELECT unnest(${going}::uuid[])))`);
  await removeFiles(
    tx,
    files.map(({ key }) => key),
  );
}

/** Removes the person's records that no shipment uses and no hold covers. */
export async function removeRecords(tx: Queryable, actorId: string, userId: string): Promise<void> {
  // Locked first, so that no shipment or hold takes up a record after its fate is read.
  for (const table of RECORD_TABLES) {
    await tx.run(sql`${idsOwnedBy(userId, table)} ORDER BY id FOR NO KEY UPDATE`);
  }
  const groups = await listWhatGoes(tx, userId);
  const going = groups.flatMap(({ ids }) => ids);

  await removePhotoBytes(tx, userId, going);
  await tx.run(sql`
    UPDATE shipment_lots SET deleted_at = now()
    WHERE shipment_id = ANY(${going}) AND deleted_at IS NULL`);
  await tx.run(sql`UPDATE holds SET target_name = '' WHERE target_id = ANY(${going})`);
  await tx.run(sql`UPDATE audit_log SET changes = '{}' WHERE record_id = ANY(${going})`);
  for (const { table, ids } of groups) {
    await tx.run(sql`
      UPDATE ${raw(table)} SET deleted_at = coalesce(deleted_at, now()), ${EMPTIED[table]}
      WHERE id = ANY(${ids})`);
    const records = ids.map((recordId) => ({ recordId }));
    await recordAuditOfMany(tx, { actorId, action: 'erase', table }, records);
  }
}
