import type { User } from '@runut/domain/account/account';
import type { TraceStart } from '@runut/domain/evidence/trace';
import sql, { type Sql } from 'sql-template-tag';
import { visibleTo } from '../records/resource';
import { shipments } from '../shipments/resources';

const LOTS_OF: Record<TraceStart['kind'], (id: string) => Sql> = {
  orchard: (id) => sql`lots.orchard_id = ${id}`,
  lot: (id) => sql`lots.id = ${id}`,
  label: (id) => sql`lots.id = (SELECT lot_id FROM labels WHERE id = ${id})`,
  shipment: (id) => sql`lots.id = ANY(ARRAY(
    SELECT lot_id FROM shipment_lots WHERE shipment_id = ${id} AND deleted_at IS NULL))`,
};

/** The rows of `lots` that a trace follows. They share the region of its start. */
export const tracedLots = ({ kind, id }: TraceStart): Sql =>
  sql`${LOTS_OF[kind](id)} AND lots.deleted_at IS NULL`;

/**
 * Opens a statement with `reached`, the shipments that took traced lots and that the user may see,
 * and `loads`, each traced lot's place in one of them with the number of its last box.
 */
export const withLoads = (user: User, start: TraceStart): Sql => sql`
  WITH traced AS (
    SELECT id FROM lots WHERE ${tracedLots(start)}
  ), reached AS (
    SELECT id FROM shipments
    WHERE ${visibleTo(shipments, user)} AND id = ANY(ARRAY(
      SELECT shipment_id FROM shipment_lots
      WHERE lot_id = ANY(ARRAY(SELECT id FROM traced)) AND deleted_at IS NULL))
  ), loads AS MATERIALIZED (
    SELECT * FROM (
      SELECT *, lot_id IN (SELECT id FROM traced) AS is_traced,
             sum(boxes) OVER (PARTITION BY shipment_id ORDER BY position) AS box_to
      FROM shipment_lots
      WHERE shipment_id = ANY(ARRAY(SELECT id FROM reached)) AND deleted_at IS NULL) numbered
    WHERE is_traced
  )`;
