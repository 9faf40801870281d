import { verifyUrl, type IssuedRange, type Label } from '@runut/domain/label/label';
import type { LabelRun } from '@runut/domain/shipment/shipment';
import sql from 'sql-template-tag';
import { z } from 'zod';
import type { Queryable } from '../database/database';
import { readCursor, toPage, type PageQuery } from '../records/cursor';
import { pick } from '../records/pick';
import type { Resource } from '../records/resource';
import { shipments } from '../shipments/resources';

const RUN_COLUMNS = sql`
  label_runs.id, shipment_id AS "shipmentId", boxes_per_label AS "boxesPerLabel",
  first_number AS "firstNumber", label_count AS "labelCount", verify_base_url AS "verifyBaseUrl",
  label_runs.created_at AS "createdAt"`;

export type ShipmentRun = LabelRun & { shipmentId: string };

export const labelRuns: Resource<ShipmentRun> = {
  table: 'label_runs',
  permanent: true,
  columns: () => RUN_COLUMNS,
  joins: sql`JOIN shipments ON shipments.id = label_runs.shipment_id`,
  visibility: shipments.visibility,
  audited: (run) => pick(run, ['shipmentId', 'boxesPerLabel', 'firstNumber', 'labelCount']),
};

export const insertRun = (tx: Queryable, run: Omit<ShipmentRun, 'id' | 'createdAt'>) =>
  tx.one<ShipmentRun>(sql`
    INSERT INTO label_runs (shipment_id, boxes_per_label, first_number, label_count, verify_base_url)
    VALUES (${run.shipmentId}, ${run.boxesPerLabel}, ${run.firstNumber}, ${run.labelCount},
            ${run.verifyBaseUrl})
    RETURNING ${RUN_COLUMNS}`);

/** Sends the shipment to the phones again with its new run. Its version stays: nothing was edited. */
export const resendShipment = (tx: Queryable, shipmentId: string) =>
  tx.run(sql`UPDATE shipments SET changed_xid = DEFAULT WHERE id = ${shipmentId}`);

export function insertLabels(tx: Queryable, shipmentId: string, labels: IssuedRange[]) {
  const column = (field: keyof IssuedRange) => labels.map((label) => label[field]);
  return tx.run(sql`
    INSERT INTO labels (shipment_id, serial, lot_id, number, box_from, box_to, net_weight_kg)
    SELECT ${shipmentId}, * FROM unnest(
      ${column('serial')}::text[], ${column('lotId')}::uuid[], ${column('number')}::integer[],
      ${column('boxFrom')}::integer[], ${column('boxTo')}::integer[],
      ${column('netWeightKg')}::numeric[])`);
}

/** The label numbers that are left to list: after the first, up to the second. */
const span = z.tuple([z.int32(), z.int32()]);
const EVERY_NUMBER: z.output<typeof span> = [0, 2 ** 31 - 1];

/** A shipment's labels in serial order. A cursor keeps to the span that its first page had. */
export async function listLabels(
  db: Queryable,
  shipmentId: string,
  { cursor, limit }: PageQuery,
  numbers = EVERY_NUMBER,
) {
  const [after, upTo] = readCursor(span, cursor) ?? numbers;
  const rows = await db.all<Omit<Label, 'verifyUrl'> & { baseUrl: string }>(sql`
    SELECT labels.id, labels.shipment_id AS "shipmentId", lot_id AS "lotId", run.id AS "runId",
           serial, number, box_from AS "boxFrom", box_to AS "boxTo", net_weight_kg AS "netWeightKg",
           run.verify_base_url AS "baseUrl", run.created_at AS "createdAt"
    FROM labels
    JOIN label_runs run ON run.shipment_id = labels.shipment_id
      AND number >= run.first_number AND number < run.first_number + run.label_count
    WHERE labels.shipment_id = ${shipmentId}
      AND number > ${after} AND number <= ${Math.min(upTo, after + limit + 1)}
    ORDER BY number`);
  const labels = rows.map(({ baseUrl, ...label }): Label => ({
    ...label,
    verifyUrl: verifyUrl(baseUrl, label.serial),
  }));
  return toPage(labels, limit, ({ number }) => [number, upTo]);
}
