import sql from 'sql-template-tag';
import type { Queryable } from '../database/database';
import { isHeld } from '../holds/queries';

export const RECORD_TABLES = ['orchards', 'lots', 'photos', 'packing_houses', 'shipments'] as const;
export type RecordTable = (typeof RECORD_TABLES)[number];

/** A record goes, or stays because a shipment uses it or a hold covers it. */
type Fate = 'goes' | 'shipped' | 'held';

/**
 * What erasing a person does to each of their records, deleted ones included. Both the preview and
 * the erasure read this. A parent takes its children's `max`: 'shipped' > 'held' > 'goes'.
 */
const fatesOf = (userId: string) => sql`
  WITH shipment AS (
    SELECT id, packing_house_id, container_no AS name, deleted_at,
           CASE WHEN qc_status <> 'draft' AND deleted_at IS NULL THEN 'shipped'
                WHEN ${isHeld(sql`ARRAY[shipments.id]`)} THEN 'held' ELSE 'goes' END AS fate
    FROM shipments WHERE admin_user_id = ${userId}
  ), house AS (
    SELECT house.id, house.name, house.deleted_at,
           greatest(max(shipment.fate), CASE WHEN ${isHeld(sql`ARRAY[house.id]`)} THEN 'held' END, 'goes') AS fate
    FROM packing_houses house LEFT JOIN shipment ON shipment.packing_house_id = house.id
    WHERE house.admin_user_id = ${userId} GROUP BY house.id
  ), lot AS (
    SELECT id, orchard_id, lot_code AS name, deleted_at,
           CASE WHEN EXISTS (
                  SELECT FROM shipment_lots line
                  WHERE line.lot_id = lots.id AND line.deleted_at IS NULL
                    AND line.shipment_id NOT IN (SELECT id FROM shipment WHERE fate = 'goes')
                ) THEN 'shipped'
                WHEN ${isHeld(sql`ARRAY[lots.id, lots.orchard_id]`)} THEN 'held'
                ELSE 'goes' END AS fate
    FROM lots WHERE created_by = ${userId}
  ), orchard AS (
    SELECT orchards.id, orchards.name, orchards.deleted_at,
           greatest(max(lot.fate), CASE WHEN ${isHeld(sql`ARRAY[orchards.id]`)} THEN 'held' END, 'goes') AS fate
    FROM orchards LEFT JOIN lot ON lot.orchard_id = orchards.id
    WHERE owner_user_id = ${userId} GROUP BY orchards.id
  ), photo AS (
    -- A photo that is still on the phone will never arrive, and would block its shipment's submit.
    SELECT photos.id, NULL AS name, photos.deleted_at,
           CASE WHEN storage_key IS NULL THEN 'goes' ELSE lot.fate END AS fate
    FROM photos JOIN lot ON lot.id = photos.lot_id WHERE photos.created_by = ${userId}
  )
  SELECT 'shipments' AS "table", id, name, deleted_at, fate FROM shipment
  UNION ALL SELECT 'packing_houses', id, name, deleted_at, fate FROM house
  UNION ALL SELECT 'lots', id, name, deleted_at, fate FROM lot
  UNION ALL SELECT 'orchards', id, name, deleted_at, fate FROM orchard
  UNION ALL SELECT 'photos', id, name, deleted_at, fate FROM photo`;

/** How many records of each kind meet each fate, with a few of their names. */
export const previewErasure = (db: Queryable, userId: string) =>
  db.all<{ table: RecordTable; fate: Fate; count: number; names: string[] }>(sql`
    SELECT "table", fate, count(*), (array_remove(array_agg(name ORDER BY name), NULL))[:5] AS names
    FROM (${fatesOf(userId)}) fates WHERE deleted_at IS NULL
    GROUP BY "table", fate ORDER BY array_position(${RECORD_TABLES}::text[], "table"), fate`);

export const listWhatGoes = (tx: Queryable, userId: string) =>
  tx.all<{ table: RecordTable; ids: string[] }>(sql`
    SELECT "table", array_agg(id) AS ids FROM (${fatesOf(userId)}) fates
    WHERE fate = 'goes' GROUP BY "table"`);
