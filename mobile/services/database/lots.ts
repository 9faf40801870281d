import type { Lot } from '@runut/domain/lot/lot';
import type { Reader } from './database';
import { containing, pageOf, selectRecords, type Local } from './records';

export interface LotFilter {
  /** Words from the lot code, the orchard's name or its GACC number. */
  search?: string;
  orchardId?: string;
  /** The first and last harvest dates wanted. */
  from?: string;
  to?: string;
}

interface PhotoCounts {
  photoCount: number;
  /** How many of those photos the server still waits for. */
  awaitedPhotos: number;
}

export type ListedLot = Local<Lot & PhotoCounts>;

/** Newest first. The page is found in an index alone, and only its rows are read and counted. */
export function listLots(db: Reader, { search, orchardId, from, to }: LotFilter, page: number) {
  const tests = Object.entries({
    'orchard_id = ?': orchardId,
    'harvest_date >= ?': from,
    'harvest_date <= ?': to,
    "search LIKE ? ESCAPE '!'": search && containing(search),
  }).flatMap(([sql, value]) => (value ? { sql, value } : []));
  return selectRecords<Lot & PhotoCounts>(
    db,
    `SELECT doc, sync_state,
       (SELECT count(*) FROM photos WHERE lot_id = lots.id) AS photoCount,
       (SELECT count(*) FROM photos
        WHERE lot_id = lots.id AND photos.doc ->> 'uploadState' = 'queued') AS awaitedPhotos
     FROM lots WHERE rowid IN (
       SELECT rowid FROM lots WHERE ${['TRUE', ...tests.map(({ sql }) => sql)].join(' AND ')}
       ORDER BY harvest_date DESC, created_at DESC ${pageOf(page)})
     ORDER BY harvest_date DESC, created_at DESC`,
    tests.map(({ value }) => value),
  );
}

export async function sumHarvest(db: Reader, orchardId: string) {
  const totals = await db.first<{ lotCount: number; weightKg: number }>(
    'SELECT count(*) AS lotCount, total(est_weight_kg) AS weightKg FROM lots WHERE orchard_id = ?',
    [orchardId],
  );
  return totals ?? { lotCount: 0, weightKg: 0 };
}
