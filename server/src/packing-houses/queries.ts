import { packingHouseFields, type PackingHouse } from '@runut/domain/packing-house/packing-house';
import type { Versioned } from '@runut/domain/record';
import sql from 'sql-template-tag';
import type { Queryable } from '../database/database';
import { NEXT_VERSION } from '../database/fragments';
import { pick } from '../records/pick';
import type { Resource } from '../records/resource';

const COLUMNS = sql`
  id, admin_user_id AS "adminUserId", region_code AS "regionCode", name, reg_no AS "regNo",
  address_text AS "addressText", contact_name AS "contactName", lat, lng,
  accuracy_m AS "accuracyM", location_source AS "locationSource", version,
  created_at AS "createdAt", updated_at AS "updatedAt", deleted_at AS "deletedAt"`;

export const packingHouses: Resource<PackingHouse> = {
  table: 'packing_houses',
  columns: () => COLUMNS,
  visibility: {
    packhouse_admin: (user) => sql`packing_houses.admin_user_id = ${user.id}`,
    officer: (user) => sql`packing_houses.region_code = ${user.regionCode}`,
  },
  audited: (house) => pick(house, packingHouseFields.keyof().options),
};

export const insertHouse = (
  tx: Queryable,
  house: Omit<PackingHouse, keyof Versioned> & { id: string },
) =>
  tx.one<PackingHouse>(sql`
    INSERT INTO packing_houses (id, admin_user_id, region_code, name, reg_no, address_text,
                                contact_name, lat, lng, accuracy_m, location_source)
    VALUES (${house.id}, ${house.adminUserId}, ${house.regionCode}, ${house.name}, ${house.regNo},
            ${house.addressText}, ${house.contactName}, ${house.lat}, ${house.lng},
            ${house.accuracyM}, ${house.locationSource})
    RETURNING ${COLUMNS}`);

export const updateHouse = (tx: Queryable, house: PackingHouse) =>
  tx.one<PackingHouse>(sql`
    UPDATE packing_houses
    SET name = ${house.name}, reg_no = ${house.regNo}, address_text = ${house.addressText},
        contact_name = ${house.contactName}, lat = ${house.lat}, lng = ${house.lng},
        accuracy_m = ${house.accuracyM}, location_source = ${house.locationSource}, ${NEXT_VERSION}
    WHERE id = ${house.id} RETURNING ${COLUMNS}`);

/** The houses that go by this registration number, separators aside. It need not be unique. */
export async function idsRegisteredAs(tx: Queryable, regNo: string): Promise<string[]> {
  const houses = await tx.all<{ id: string }>(sql`
    SELECT id FROM packing_houses WHERE bare(reg_no) = bare(${regNo})`);
  return houses.map(({ id }) => id);
}

export const hasShipments = (tx: Queryable, houseId: string) =>
  tx.exists(sql`
    SELECT FROM shipments WHERE packing_house_id = ${houseId} AND deleted_at IS NULL LIMIT 1`);

/**
 * Sends the phones every shipment that shows this house's name, and its growers' view. That takes in
 * submitted ones, since an officer may be returning one at this moment.
 */
export const resendWhatShowsHouse = (tx: Queryable, houseId: string) =>
  tx.run(sql`
    WITH resent AS (
      UPDATE shipments SET changed_xid = DEFAULT
      WHERE packing_house_id = ${houseId} AND deleted_at IS NULL
        AND qc_status NOT IN ('passed', 'failed')
      RETURNING id)
    UPDATE shipment_lots SET changed_xid = DEFAULT WHERE shipment_id IN (SELECT id FROM resent)`);
