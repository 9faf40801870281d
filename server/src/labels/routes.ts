import { labelRequest, type IssuedLabels } from '@runut/domain/label/label';
import { recordId } from '@runut/domain/record';
import { z } from 'zod';
import { ok, route, saved } from '../http/route';
import { issuedLabelsReply, labelReply } from '../openapi/records';
import { pageOf } from '../openapi/shape';
import { cursorText } from '../records/cursor';
import { read } from '../records/resource';
import { write } from '../records/write';
import { shipments } from '../shipments/resources';
import { labelRuns, listLabels } from './queries';
import { issueLabels } from './service';

const limit = z.coerce.number().int().min(1).max(1000).default(1000);

export const labelRoutes = [
  route({
    method: 'post',
    path: '/labels',
    summary: 'Issue the labels of a passed shipment, and list the first of them',
    access: 'pack',
    body: labelRequest,
    query: z.object({ limit }),
    reply: issuedLabelsReply,
    creates: true,
    refusals: ['not_passed', 'on_hold'],
    bulky: true,
    async handle(call) {
      const { db, user, body, query, settings } = call;
      const { record: run, created } = await write(call, {
        resource: labelRuns,
        action: 'issue',
        act: (tx) => issueLabels(tx, user, body, settings.verifyBaseUrl),
      });
      const before = run.firstNumber - 1;
      const page = await listLabels(db, run.shipmentId, query, [before, before + run.labelCount]);
      return saved({ record: { run, ...page } satisfies IssuedLabels, created });
    },
  }),
  route({
    method: 'get',
    path: '/labels',
    summary: 'List the labels issued for a shipment, in serial order',
    access: 'signedIn',
    query: z.object({ shipmentId: recordId, cursor: cursorText, limit }),
    reply: pageOf(labelReply),
    bulky: true,
    async handle({ db, user, query }) {
      await read(db, shipments, user, query.shipmentId);
      return ok(await listLabels(db, query.shipmentId, query));
    },
  }),
];
