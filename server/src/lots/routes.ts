import { lotCreate, lotPatch } from '@runut/domain/lot/lot';
import { recordId } from '@runut/domain/record';
import sql from 'sql-template-tag';
import { when } from '../database/fragments';
import { recordRoutes } from '../http/record-routes';
import { lotReply } from '../openapi/records';
import { pageQuery } from '../records/cursor';
import { lots } from './queries';
import { changeLot, createLot, removeLot } from './service';

export const lotRoutes = recordRoutes({
  path: '/lots',
  noun: 'harvest lot',
  resource: lots,
  reply: lotReply,
  writers: 'grow',
  schemas: {
    create: lotCreate,
    patch: lotPatch,
    list: pageQuery.extend({ orchardId: recordId.optional() }),
  },
  filter: ({ orchardId }) => when(orchardId, (id) => sql`AND lots.orchard_id = ${id}`),
  create: createLot,
  edit: changeLot,
  remove: removeLot,
});
