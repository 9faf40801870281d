import type { Role } from '@runut/domain/account/account';
import { may } from '@runut/domain/account/permissions';
import type { QcStatus } from '@runut/domain/shipment/qc';
import type { Reader } from './database';

const WEEKS = 8;

export type Counts = Record<'orchards' | 'houses' | 'lotsThisMonth' | 'holds', number>;

export interface Summary {
  counts: Counts;
  /** A status that no shipment has is left out. */
  shipments: Partial<Record<QcStatus, number>>;
  /** The estimated harvest of each week from its Monday, ending with this one. */
  weeks: { from: string; kg: number }[];
}

const COUNTS = `SELECT
  (SELECT count(*) FROM orchards) AS orchards,
  (SELECT count(*) FROM packing_houses) AS houses,
  (SELECT count(*) FROM holds WHERE lifted_at IS NULL) AS holds,
  (SELECT count(*) FROM lots
   WHERE harvest_date >= date(?1, 'start of month')
     AND harvest_date < date(?1, 'start of month', '+1 month')) AS lotsThisMonth`;

const SHIPMENTS = 'SELECT qc_status AS status, count(*) AS count FROM shipments GROUP BY 1';

// A grower sees no shipments, only one delivery for each of their lots in one.
const DELIVERIES = `
  SELECT qc_status AS status, count(DISTINCT shipment_id) AS count FROM deliveries GROUP BY 1`;

const HARVEST = `
  WITH RECURSIVE week (monday) AS (
    SELECT date(?, '-6 days', 'weekday 1')
    UNION ALL SELECT date(monday, '-7 days') FROM week LIMIT ${WEEKS}
  )
  SELECT monday AS "from", (
    SELECT total(est_weight_kg) FROM lots
    WHERE harvest_date >= monday AND harvest_date < date(monday, '+7 days')
  ) AS kg
  FROM week ORDER BY monday`;

/** The figures on Home. */
export async function summarise(db: Reader, role: Role, today: string): Promise<Summary> {
  const byStatus = await db.all<{ status: QcStatus; count: number }>(
    may(role, 'seeShipments') ? SHIPMENTS : DELIVERIES,
  );
  return {
    counts: (await db.first(COUNTS, [today])) as Counts,
    shipments: Object.fromEntries(byStatus.map(({ status, count }) => [status, count])),
    weeks: await db.all(HARVEST, [today]),
  };
}
