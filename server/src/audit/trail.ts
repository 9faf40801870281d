import type { Role } from '@runut/domain/account/account';
import { tidyCode } from '@runut/domain/input/text';
import { recordId } from '@runut/domain/record';
import { tidyContainerNo } from '@runut/domain/shipment/container';
import sql, { type Sql } from 'sql-template-tag';
import { z } from 'zod';
import type { Queryable } from '../database/database';
import { when } from '../database/fragments';
import { cursorTime, readCursor, toPage, type PageQuery } from '../records/cursor';
import type { Changes } from './changes';

export interface TrailEntry {
  id: number;
  at: string;
  action: string;
  table: string;
  recordId: string;
  /** What people know the record by today. Empty once erased. */
  recordName: string | null;
  /** All null for a command run in a terminal. */
  actorId: string | null;
  actorName: string | null;
  actorEmail: string | null;
  actorRole: Role | null;
  changes: Changes;
  /** The names of the orchards and packing houses that the changes give by id. */
  names: Record<string, string> | null;
}

interface TrailFilter {
  actorId?: string;
  recordIds?: string[];
  since?: Date;
  before?: Date;
}

/** The records that go or went by a code, email or id, with their photos, labels and holds. */
export async function findRecordIds(db: Queryable, text: string): Promise<string[]> {
  const [code, container] = [tidyCode(text), tidyContainerNo(text)];
  const rows = await db.all<{ id: string }>(sql`
    WITH named (ids) AS MATERIALIZED (SELECT ARRAY(
      SELECT ${recordId.safeParse(text).data}::uuid
      UNION SELECT id FROM users WHERE email = ${text.toLowerCase()}
      UNION SELECT id FROM orchards WHERE bare(gacc_reg_no) = bare(${code})
      UNION SELECT id FROM lots WHERE lot_code = ${code}
      UNION SELECT id FROM packing_houses WHERE reg_no = ${code}
      UNION SELECT id FROM shipments WHERE container_no = ${container}
      UNION SELECT shipment_id FROM labels WHERE serial = ${code}
      UNION SELECT record_id FROM audit_log
            WHERE action = 'edit' AND former_codes(changes) && ${[code, container]}))
    SELECT id FROM named, unnest(ids) id WHERE id IS NOT NULL
    UNION ALL SELECT id FROM named, photos WHERE lot_id = ANY(ids)
    UNION ALL SELECT id FROM named, label_runs WHERE shipment_id = ANY(ids)
    UNION ALL SELECT id FROM named, holds WHERE target_id = ANY(ids)
    UNION ALL SELECT id FROM named, deletion_requests WHERE user_id = ANY(ids)`);
  return rows.map(({ id }) => id);
}

const RECORD_NAME = sql`CASE record_table
  WHEN 'users' THEN (SELECT email FROM users WHERE id = record_id)
  WHEN 'orchards' THEN (SELECT name FROM orchards WHERE id = record_id)
  WHEN 'lots' THEN (SELECT lot_code FROM lots WHERE id = record_id)
  WHEN 'packing_houses' THEN (SELECT name FROM packing_houses WHERE id = record_id)
  WHEN 'shipments' THEN (
    SELECT container_no FROM shipments WHERE id = record_id AND buyer_name <> '')
  WHEN 'holds' THEN (SELECT target_name FROM holds WHERE id = record_id)
  WHEN 'photos' THEN (
    SELECT lot_code FROM photos JOIN lots ON lots.id = lot_id WHERE photos.id = record_id)
  WHEN 'label_runs' THEN (
    SELECT container_no FROM label_runs run JOIN shipments ON shipments.id = shipment_id
    WHERE run.id = record_id)
  WHEN 'deletion_requests' THEN (
    SELECT email FROM deletion_requests request JOIN users ON users.id = user_id
    WHERE request.id = record_id)
END`;

const idsIn = (field: Sql) =>
  sql`ANY(ARRAY(SELECT jsonb_array_elements_text(changes -> ${field})::uuid))`;

const NAMES = sql`
  SELECT json_object_agg(id, name) FROM (
    SELECT id, name FROM orchards WHERE id = ${idsIn(sql`'orchardId'`)}
    UNION ALL SELECT id, name FROM packing_houses WHERE id = ${idsIn(sql`'packingHouseId'`)}) named`;

const position = z.tuple([cursorTime, z.int()]);

/** A page of the trail, newest first. */
export async function listTrail(db: Queryable, filter: TrailFilter, { cursor, limit }: PageQuery) {
  // OFFSET 0 makes PostgreSQL fetch a record's few rows first, and not walk all of them by time.
  const source = filter.recordIds
    ? sql`(SELECT * FROM audit_log WHERE record_id = ANY(${filter.recordIds}) OFFSET 0) audit_log`
    : sql`audit_log`;
  const rows = await db.all<TrailEntry>(sql`
    SELECT entry.id, at, action, record_table AS "table", record_id AS "recordId", changes,
           ${RECORD_NAME} AS "recordName", (${NAMES}) AS names, actor_id AS "actorId",
           actor.full_name AS "actorName", actor.email AS "actorEmail", actor.role AS "actorRole"
    FROM (
      SELECT * FROM ${source} WHERE true
      ${when(filter.actorId, (id) => sql`AND actor_id = ${id}`)}
      ${when(filter.since, (instant) => sql`AND at >= ${instant}`)}
      ${when(filter.before, (instant) => sql`AND at < ${instant}`)}
      ${when(readCursor(position, cursor), ([at, id]) => sql`AND (at, id) < (${at}, ${id})`)}
      ORDER BY at DESC, id DESC LIMIT ${limit + 1}
    ) entry
    LEFT JOIN users actor ON actor.id = actor_id
    ORDER BY at DESC, entry.id DESC`);
  return toPage(rows, limit, ({ at, id }) => [at, id]);
}
