import { orchardCreate, orchardPatch } from '@runut/domain/orchard/orchard';
import { recordRoutes } from '../http/record-routes';
import { orchardReply } from '../openapi/records';
import { pageQuery } from '../records/cursor';
import { orchards } from './queries';
import { changeOrchard, createOrchard, removeOrchard } from './service';

export const orchardRoutes = recordRoutes({
  path: '/orchards',
  noun: 'orchard',
  resource: orchards,
  reply: orchardReply,
  writers: 'grow',
  schemas: { create: orchardCreate, patch: orchardPatch, list: pageQuery },
  create: createOrchard,
  edit: changeOrchard,
  remove: removeOrchard,
});
