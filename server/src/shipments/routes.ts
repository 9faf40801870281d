import { informedDecision } from '@runut/domain/evidence/finding';
import { historyOf, type HistoryEntry } from '@runut/domain/evidence/history';
import { holdableIds } from '@runut/domain/evidence/hold';
import { QC_STATUSES, submission } from '@runut/domain/shipment/qc';
import { shipmentCreate, shipmentPatch } from '@runut/domain/shipment/shipment';
import sql from 'sql-template-tag';
import { z } from 'zod';
import { when } from '../database/fragments';
import { listHoldsOn } from '../holds/queries';
import { changeRecord, recordRoutes } from '../http/record-routes';
import { ok, route, saved } from '../http/route';
import { lots } from '../lots/queries';
import { deliveryReply, holdReply, shipmentReply } from '../openapi/records';
import { pageOf, shapeOf } from '../openapi/shape';
import { pageQuery } from '../records/cursor';
import { assertCurrent, list, read } from '../records/resource';
import { decide, submit } from './qc';
import { deliveries, shipments } from './resources';
import { changeShipment, createShipment, removeShipment } from './service';

const historyReply = shapeOf<HistoryEntry>()({
  step: z.enum([...QC_STATUSES, 'held', 'lifted']).exclude(['draft']),
  at: z.iso.datetime(),
  actorName: z.string(),
  reason: z.string().nullable(),
  target: holdReply.pick({ targetKind: true, targetName: true }).nullable(),
});

export const shipmentRoutes = [
  ...recordRoutes({
    path: '/shipments',
    noun: 'shipment',
    resource: shipments,
    reply: shipmentReply,
    writers: 'pack',
    schemas: {
      create: shipmentCreate,
      patch: shipmentPatch,
      list: pageQuery.extend({ qcStatus: z.enum(QC_STATUSES).optional() }),
    },
    filter: ({ qcStatus }) => when(qcStatus, (status) => sql`AND qc_status = ${status}`),
    create: createShipment,
    edit: changeShipment,
    remove: removeShipment,
  }),
  route({
    method: 'post',
    path: '/shipments/:id/submit',
    summary: 'Submit a shipment for QC',
    access: 'pack',
    body: submission,
    reply: shipmentReply,
    refusals: ['stale_version', 'qc_transition', 'photos_missing', 'on_hold'],
    handle: (call) =>
      changeRecord(call, shipments, 'submit', (tx, shipment) => {
        assertCurrent(shipment, call.body.version);
        return submit(tx, call.user, shipment);
      }).then(saved),
  }),
  route({
    method: 'post',
    path: '/shipments/:id/qc',
    summary: 'Pass, fail or return a submitted shipment',
    access: 'inspect',
    body: informedDecision,
    reply: shipmentReply,
    refusals: ['stale_version', 'findings_changed', 'qc_transition', 'reason_required', 'on_hold'],
    handle: (call) =>
      changeRecord(call, shipments, 'decide', (tx, shipment) => {
        assertCurrent(shipment, call.body.version);
        return decide(tx, call.user, shipment, call.body);
      }).then(saved),
  }),
  route({
    method: 'get',
    path: '/shipments/:id/history',
    summary: 'Who submitted, decided on or held a shipment, and when',
    access: 'seeShipments',
    reply: pageOf(historyReply),
    async handle({ db, user, id }) {
      const shipment = await read(db, shipments, user, id);
      const holds = await listHoldsOn(db, user, holdableIds(shipment));
      return ok({ items: historyOf(shipment, holds), nextCursor: null });
    },
  }),
  route({
    method: 'get',
    path: '/lots/:id/deliveries',
    summary: 'Where one of your lots went',
    access: 'grow',
    query: pageQuery,
    reply: pageOf(deliveryReply),
    async handle({ db, user, id, query }) {
      await read(db, lots, user, id);
      return ok(await list(db, deliveries, user, query, sql`AND lot_id = ${id}`));
    },
  }),
];
