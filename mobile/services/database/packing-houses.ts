import type { PackingHouse } from '@runut/domain/packing-house/packing-house';
import type { Reader } from './database';
import { containing, pageOf, selectRecords } from './records';

export const listHouses = (db: Reader, search: string, page: number) =>
  selectRecords<PackingHouse>(
    db,
    `SELECT doc, sync_state FROM packing_houses WHERE name || ' ' || reg_no LIKE ? ESCAPE '!'
     ORDER BY name, id ${pageOf(page)}`,
    [containing(search)],
  );

/** The houses that an admin can ship from: a shipment's lots and house share one region. */
export const housesInRegion = (db: Reader, regionCode: string) =>
  db.all<Pick<PackingHouse, 'id' | 'name' | 'regNo'>>(
    `SELECT id, name, reg_no AS regNo FROM packing_houses WHERE doc ->> 'regionCode' = ?
     ORDER BY name, id`,
    [regionCode],
  );
