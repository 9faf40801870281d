import { traceSearch, traceStart } from '@runut/domain/evidence/trace';
import { ok, route } from '../http/route';
import { matchesReply, traceReply } from './reply';
import { traceFrom } from './service';
import { findStarts } from './starts';

export const traceRoutes = [
  route({
    method: 'get',
    path: '/trace/search',
    summary: 'What a serial, lot code, container, seal, GACC number or orchard name refers to',
    access: 'inspect',
    query: traceSearch,
    reply: matchesReply,
    handle: async ({ db, user, query }) => ok(await findStarts(db, user, query.q)),
  }),
  route({
    method: 'get',
    path: '/trace',
    summary: 'The orchards, lots, shipments, boxes and destinations that a record leads to',
    access: 'inspect',
    query: traceStart,
    reply: traceReply,
    refusals: ['not_found'],
    bulky: true,
    handle: async ({ db, user, query }) => ok(await traceFrom(db, user, query)),
  }),
];
