import { orchardFields, type Orchard } from '@runut/domain/orchard/orchard';
import type { Versioned } from '@runut/domain/record';
import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from '../database/database';
import { NEXT_VERSION } from '../database/fragments';
import { pick } from '../records/pick';
import type { Resource } from '../records/resource';

const columns = (ownerIdNo: Sql) => sql`
  orchards.id, owner_user_id AS "ownerUserId", orchards.region_code AS "regionCode",
  short_id AS "shortId", name, gacc_reg_no AS "gaccRegNo", commodity,
  commodity_other AS "commodityOther", area_ha AS "areaHa", owner_name AS "ownerName",
  ${ownerIdNo} AS "ownerIdNo", lat, lng, accuracy_m AS "accuracyM",
  location_source AS "locationSource", version, created_at AS "createdAt",
  updated_at AS "updatedAt", deleted_at AS "deletedAt"`;

const WITH_ID_NUMBER = columns(sql`owner_id_no`);
const WITHOUT_ID_NUMBER = columns(sql`NULL`);

export const orchards: Resource<Orchard> = {
  table: 'orchards',
  // An officer gets an ID number by asking for one orchard, so a region's never sit on their phone.
  columns: (user, extent) =>
    user.role === 'operator' || extent === 'one' ? WITH_ID_NUMBER : WITHOUT_ID_NUMBER,
  visibility: {
    operator: (user) => sql`orchards.owner_user_id = ${user.id}`,
    officer: (user) => sql`orchards.region_code = ${user.regionCode}`,
  },
  audited: (orchard) => pick(orchard, orchardFields.keyof().options),
};

type NewOrchard = Omit<Orchard, keyof Versioned> & { id: string };

/** Undefined when the short id is taken in that region. */
export const insertOrchard = (tx: Queryable, orchard: NewOrchard) =>
  tx.first<Orchard>(sql`
    INSERT INTO orchards (id, owner_user_id, region_code, short_id, name, gacc_reg_no, commodity,
                          commodity_other, area_ha, owner_name, owner_id_no, lat, lng, accuracy_m,
                          location_source)
    VALUES (${orchard.id}, ${orchard.ownerUserId}, ${orchard.regionCode}, ${orchard.shortId},
            ${orchard.name}, ${orchard.gaccRegNo}, ${orchard.commodity}, ${orchard.commodityOther},
            ${orchard.areaHa}, ${orchard.ownerName}, ${orchard.ownerIdNo}, ${orchard.lat},
            ${orchard.lng}, ${orchard.accuracyM}, ${orchard.locationSource})
    ON CONFLICT (region_code, short_id) DO NOTHING
    RETURNING ${WITH_ID_NUMBER}`);

export const updateOrchard = (tx: Queryable, orchard: Orchard) =>
  tx.one<Orchard>(sql`
    UPDATE orchards
    SET name = ${orchard.name}, gacc_reg_no = ${orchard.gaccRegNo}, commodity = ${orchard.commodity},
        commodity_other = ${orchard.commodityOther}, area_ha = ${orchard.areaHa},
        owner_name = ${orchard.ownerName}, owner_id_no = ${orchard.ownerIdNo}, lat = ${orchard.lat},
        lng = ${orchard.lng}, accuracy_m = ${orchard.accuracyM},
        location_source = ${orchard.locationSource}, ${NEXT_VERSION}
    WHERE id = ${orchard.id} RETURNING ${WITH_ID_NUMBER}`);

export const hasLots = (tx: Queryable, orchardId: string) =>
  tx.exists(sql`SELECT FROM lots WHERE orchard_id = ${orchardId} AND deleted_at IS NULL LIMIT 1`);

/** Sends the phones every lot and unfrozen shipment that shows this orchard's name. */
export async function resendWhatShowsOrchard(tx: Queryable, orchardId: string): Promise<void> {
  const itsLots = sql`SELECT id FROM lots WHERE orchard_id = ${orchardId} AND deleted_at IS NULL`;
  await tx.run(sql`
    UPDATE lots SET changed_xid = DEFAULT WHERE id IN (${itsLots} ORDER BY id FOR NO KEY UPDATE)`);
  // A statement of its own, so that it sees a shipment that the first one had to wait for.
  await tx.run(sql`
    UPDATE shipments SET changed_xid = DEFAULT
    WHERE frozen_house_name IS NULL AND id IN (
      SELECT shipment_id FROM shipment_lots WHERE lot_id IN (${itsLots}) AND deleted_at IS NULL)`);
}
