import { documentName, DOCUMENTS, type DocumentKind } from '@runut/domain/evidence/documents';
import { holdableIds } from '@runut/domain/evidence/hold';
import { traceStart } from '@runut/domain/evidence/trace';
import { dayInRegion } from '@runut/domain/place/regions';
import { listHoldsOn } from '../holds/queries';
import { ok, route, type Call, type Reply } from '../http/route';
import { read } from '../records/resource';
import { shipments } from '../shipments/resources';
import { readStart } from '../trace/starts';
import { epcisDocument } from './epcis';
import { packingList } from './packing-list';
import { listRecalledLoads, listTracedLots } from './queries';
import { recallList } from './recall-list';

const download = (kind: DocumentKind, subject: string, body: object): Reply => ({
  ...ok(body),
  headers: {
    'Content-Type': DOCUMENTS[kind].mediaType,
    'Content-Disposition': `attachment; filename="${documentName(kind, subject)}"`,
  },
});

async function readWithHolds({ db, user, id }: Call) {
  const shipment = await read(db, shipments, user, id);
  const holds = await listHoldsOn(db, user, holdableIds(shipment));
  return { shipment, standingHolds: holds.filter(({ liftedAt }) => liftedAt === null) };
}

export const documentRoutes = [
  route({
    method: 'get',
    path: '/shipments/:id/packing-list',
    summary: 'A shipment’s packing list, as a spreadsheet',
    access: 'seeShipments',
    reply: [DOCUMENTS['packing-list'].mediaType],
    async handle(call) {
      const { shipment, standingHolds } = await readWithHolds(call);
      const file = await packingList(shipment, { onHold: standingHolds.length > 0 });
      return download('packing-list', shipment.containerNo, file);
    },
  }),
  route({
    method: 'get',
    path: '/shipments/:id/epcis',
    summary: 'A shipment’s history, as GS1 EPCIS 2.0',
    access: 'seeShipments',
    reply: [DOCUMENTS.epcis.mediaType],
    bulky: true,
    async handle(call) {
      const { db, user, id, settings } = call;
      const { shipment, standingHolds } = await readWithHolds(call);
      const lots = await listTracedLots(db, user, { kind: 'shipment', id });
      const story = { shipment, standingHolds, lots, publicUrl: settings.publicUrl };
      return download('epcis', shipment.containerNo, epcisDocument(story, new Date()));
    },
  }),
  route({
    method: 'get',
    path: '/recall-list',
    summary: 'Every box that a record leads to, as a spreadsheet. A packer gets only their own',
    access: 'seeShipments',
    query: traceStart,
    reply: [DOCUMENTS['recall-list'].mediaType],
    refusals: ['not_found', 'recall_too_long'],
    async handle({ db, user, query }) {
      const start = await readStart(db, user, query);
      const file = await recallList({
        start,
        today: dayInRegion(user.regionCode, new Date()),
        lots: await listTracedLots(db, user, start),
        loads: await listRecalledLoads(db, user, start),
      });
      return download('recall-list', start.name, file);
    },
  }),
];
