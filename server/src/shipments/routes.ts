import { QC_STATUSES, qcDecision, submission } from '@runut/domain/shipment/qc';
import { shipmentCreate, shipmentPatch } from '@runut/domain/shipment/shipment';
import sql from 'sql-template-tag';
import { z } from 'zod';
import { when } from '../database/fragments';
import { changeRecord, recordRoutes } from '../http/record-routes';
import { ok, route, saved } from '../http/route';
import { lots } from '../lots/queries';
import { pageQuery } from '../records/cursor';
import { assertCurrent, list, read } from '../records/resource';
import { decide, submit } from './qc';
import { deliveries, shipments } from './resources';
import { changeShipment, createShipment, removeShipment } from './service';

export const shipmentRoutes = [
  ...recordRoutes({
    path: '/shipments',
    noun: 'shipment',
    resource: shipments,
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
    body: qcDecision,
    handle: (call) =>
      changeRecord(call, shipments, 'decide', (tx, shipment) => {
        assertCurrent(shipment, call.body.version);
        return decide(tx, call.user, shipment, call.body);
      }).then(saved),
  }),
  route({
    method: 'get',
    path: '/lots/:id/deliveries',
    summary: 'Where one of your lots went',
    access: 'grow',
    query: pageQuery,
    async handle({ db, user, id, query }) {
      await read(db, lots, user, id);
      return ok(await list(db, deliveries, user, query, sql`AND lot_id = ${id}`));
    },
  }),
];
