import type { User } from '@runut/domain/account/account';
import {
  MAX_TRACE_MATCHES,
  type TraceMatch,
  type TraceMatches,
  type TraceStart,
} from '@runut/domain/evidence/trace';
import { readTraceText } from '@runut/domain/evidence/trace-text';
import sql, { raw, type Sql } from 'sql-template-tag';
import type { Queryable } from '../database/database';
import { containing } from '../database/fragments';
import { lots } from '../lots/queries';
import { orchards } from '../orchards/queries';
import { orNotFound, visibleTo } from '../records/resource';
import { HOUSE_NAME, ITS_HOUSE, shipments } from '../shipments/resources';

/** For each kind, the records that a user may start from. Further `AND` conditions may follow. */
const STARTS: Record<TraceStart['kind'], (user: User) => Sql> = {
  orchard: (user) => sql`
    SELECT 'orchard' AS kind, orchards.id, name, gacc_reg_no AS detail, NULL::date AS date
    FROM orchards WHERE orchards.deleted_at IS NULL AND ${visibleTo(orchards, user)}`,
  lot: (user) => sql`
    SELECT 'lot' AS kind, lots.id, lot_code AS name, orchards.name AS detail, harvest_date AS date
    FROM lots JOIN orchards ON orchards.id = lots.orchard_id
    WHERE lots.deleted_at IS NULL AND ${visibleTo(lots, user)}`,
  shipment: (user) => sql`
    SELECT 'shipment' AS kind, shipments.id, container_no AS name,
           concat_ws(', ', ${HOUSE_NAME}, dest_port, seal_no) AS detail, planned_ship_date AS date
    FROM shipments ${ITS_HOUSE} WHERE shipments.deleted_at IS NULL AND ${visibleTo(shipments, user)}`,
  label: (user) => sql`
    SELECT 'label' AS kind, labels.id, serial AS name, container_no AS detail,
           planned_ship_date AS date
    FROM labels JOIN shipments ON shipments.id = labels.shipment_id
    WHERE ${visibleTo(shipments, user)}`,
};

export const readStart = async (db: Queryable, user: User, { kind, id }: TraceStart) =>
  orNotFound(await db.first<TraceMatch>(sql`${STARTS[kind](user)} AND ${raw(kind)}s.id = ${id}`));

/** The ways to take a text, from the most exact to the loosest. */
function* searches(user: User, text: string): Generator<Sql[]> {
  const { bare, serial, lotCode, lotCodeStem } = readTraceText(text);
  if (serial) yield [sql`${STARTS.label(user)} AND serial = ${serial}`];
  if (lotCode) yield [sql`${STARTS.lot(user)} AND lot_code = ${lotCode}`];
  if (lotCodeStem) {
    // A sequence is all digits, and each of those sorts before a letter.
    yield [sql`${STARTS.lot(user)} AND lot_code BETWEEN ${lotCodeStem} AND ${`${lotCodeStem}A`}`];
  }
  if (bare) {
    yield [
      sql`${STARTS.shipment(user)} AND (container_no = ${bare} OR bare(seal_no) = ${bare})`,
      // A customs notice quotes the number on the box, which its orchard may since have changed.
      sql`${STARTS.orchard(user)} AND orchards.id = ANY(ARRAY(
        SELECT id FROM orchards WHERE bare(gacc_reg_no) = ${bare}
        UNION SELECT orchard_id FROM shipment_lots WHERE bare(frozen_gacc_reg_no) = ${bare}))`,
    ];
  }
  yield [sql`${STARTS.orchard(user)} AND lower(name) LIKE lower(${containing(text)})`];
}

export async function findStarts(db: Queryable, user: User, text: string): Promise<TraceMatches> {
  const run = (search: Sql) =>
    db.search<TraceMatch>(
      sql`${search} ORDER BY date DESC, name, id LIMIT ${MAX_TRACE_MATCHES + 1}`,
    );
  let found: TraceMatch[] = [];
  for (const together of searches(user, text)) {
    found = (await Promise.all(together.map(run))).flat();
    if (found.length > 0) break;
  }
  return { items: found.slice(0, MAX_TRACE_MATCHES), hasMore: found.length > MAX_TRACE_MATCHES };
}
