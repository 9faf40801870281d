import { randomBytes } from 'node:crypto';
import type { Orchard } from '@runut/domain/orchard/orchard';
import type { Versioned } from '@runut/domain/record';
import { ORCHARD_SHORT_ID_LENGTH, shortIdFrom } from '@runut/domain/short-id';
import sql from 'sql-template-tag';
import type { Queryable } from '../database/database';

export type ImportedOrchard = Omit<Orchard, keyof Versioned | 'shortId'> & { id: string };

export async function orchardsByGacc(db: Queryable, numbers: string[]) {
  const orchards = await db.all<Partial<Orchard>>(sql`
    SELECT owner_user_id AS "ownerUserId", name, gacc_reg_no AS "gaccRegNo", commodity,
           commodity_other AS "commodityOther", area_ha AS "areaHa", owner_name AS "ownerName",
           owner_id_no AS "ownerIdNo", lat, lng
    FROM orchards WHERE gacc_reg_no = ANY(${numbers}) AND deleted_at IS NULL`);
  return new Map(orchards.map((orchard) => [orchard.gaccRegNo, orchard]));
}

/** Keeps these accounts from being erased until the transaction ends, if they are all still active. */
export async function holdOwners(tx: Queryable, orchards: ImportedOrchard[]): Promise<boolean> {
  const ids = [...new Set(orchards.map(({ ownerUserId }) => ownerUserId))];
  const held = await tx.all(sql`SELECT FROM users WHERE id = ANY(${ids}) AND active FOR KEY SHARE`);
  return held.length === ids.length;
}

/** One statement for them all, and another for those whose short id turned out to be taken. */
export async function insertOrchards(tx: Queryable, orchards: ImportedOrchard[]): Promise<void> {
  const proposed = orchards.map((orchard) => ({
    ...orchard,
    shortId: shortIdFrom(randomBytes(ORCHARD_SHORT_ID_LENGTH)),
  }));
  const inserted = await tx.all<{ id: string }>(sql`
    INSERT INTO orchards (id, owner_user_id, region_code, short_id, name, gacc_reg_no, commodity,
                          commodity_other, area_ha, owner_name, owner_id_no, lat, lng, accuracy_m,
                          location_source)
    SELECT * FROM json_to_recordset(${JSON.stringify(proposed)}) AS orchard (
      id uuid, "ownerUserId" uuid, "regionCode" text, "shortId" text, name text, "gaccRegNo" text,
      commodity text, "commodityOther" text, "areaHa" numeric, "ownerName" text, "ownerIdNo" text,
      lat float8, lng float8, "accuracyM" float8, "locationSource" text)
    ON CONFLICT (region_code, short_id) DO NOTHING RETURNING id`);
  const done = new Set(inserted.map(({ id }) => id));
  const clashed = orchards.filter(({ id }) => !done.has(id));
  if (clashed.length > 0) await insertOrchards(tx, clashed);
}

/** Until this runs, PostgreSQL goes on using plans that it made for a much smaller table. */
export const refreshStatistics = (tx: Queryable) => tx.run(sql`ANALYZE (SKIP_LOCKED) orchards`);
