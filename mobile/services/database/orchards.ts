import type { Orchard } from '@runut/domain/orchard/orchard';
import type { Reader } from './database';
import { containing, pageOf, selectRecords } from './records';

export const listOrchards = (db: Reader, search: string, page: number) =>
  selectRecords<Orchard>(
    db,
    `SELECT doc, sync_state FROM orchards WHERE name || ' ' || gacc_reg_no LIKE ? ESCAPE '!'
     ORDER BY name, gacc_reg_no ${pageOf(page)}`,
    [containing(search)],
  );

/** The orchard to offer for a new lot: the one named, else the last one harvested, else the first. */
export async function likelyOrchard(db: Reader, named: string | null) {
  const [orchard] = await selectRecords<Orchard>(
    db,
    `SELECT doc, sync_state FROM orchards WHERE id = coalesce(
       (SELECT id FROM orchards WHERE id = ?),
       (SELECT orchard_id FROM lots WHERE EXISTS (SELECT 1 FROM orchards WHERE id = orchard_id)
        ORDER BY harvest_date DESC, created_at DESC LIMIT 1),
       (SELECT id FROM orchards ORDER BY name LIMIT 1))`,
    [named],
  );
  return orchard ?? null;
}
