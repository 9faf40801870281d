import { tidyCode } from '@runut/domain/input/text';
import type { QcStatus } from '@runut/domain/shipment/qc';
import type { FeedKind, FeedRecords } from '@runut/domain/sync/feed';
import type { SqlValue } from '../device/sqlite';
import type { Reader } from './database';

export const TABLES: Record<FeedKind, string> = {
  orchards: 'orchards',
  packingHouses: 'packing_houses',
  holds: 'holds',
  shipments: 'shipments',
  deliveries: 'deliveries',
  lots: 'lots',
  photos: 'photos',
};

export const PAGE_SIZE = 40;

/** `id ${AMONG}` takes a JSON array, so that a list of any length is one value. */
export const AMONG = 'IN (SELECT value FROM json_each(?))';

export type SyncState = 'synced' | 'local' | 'failed';

/** A record as this phone has it. */
export type Local<Item> = Item & {
  syncState: SyncState;
  /** The QC status that a queued submit or decision asks for. */
  pendingStatus?: QcStatus;
};

/** Runs a query that selects `doc` and `sync_state`. Its other columns are added to each record. */
export async function selectRecords<Item>(
  db: Reader,
  sql: string,
  values: SqlValue[] = [],
): Promise<Local<Item>[]> {
  const rows = await db.all<{ doc: string; sync_state: SyncState }>(sql, values);
  return rows.map(({ doc, sync_state, ...more }) => ({
    ...(JSON.parse(doc) as Item),
    ...more,
    syncState: sync_state,
  }));
}

export async function findRecord<Kind extends FeedKind>(
  db: Reader,
  kind: Kind,
  id: string,
): Promise<Local<FeedRecords[Kind]> | null> {
  const [record] = await selectRecords<FeedRecords[Kind]>(
    db,
    `SELECT doc, sync_state FROM ${TABLES[kind]} WHERE id = ?`,
    [id],
  );
  return record ?? null;
}

export const exists = async (db: Reader, sql: string, values: SqlValue[]): Promise<boolean> =>
  (await db.first(`${sql} LIMIT 1`, values)) !== undefined;

/** The `LIMIT` clause for one page of a list, counting from 0. */
export const pageOf = (page: number): string => `LIMIT ${PAGE_SIZE} OFFSET ${page * PAGE_SIZE}`;

/** A pattern for `LIKE ? ESCAPE '!'` that finds the typed words, in order, taken literally. */
export function containing(search: string): string {
  // SQLite folds the case of ASCII only, so letters stay as typed and the rest is tidied as in a code.
  const words = search.split(/\s+/).map((word) => word.replace(/\P{L}+/gu, tidyCode));
  return `%${words.map((word) => word.replace(/[%_!]/g, '!$&')).join('%')}%`;
}
