import { randomUUID } from 'node:crypto';
import { deletionRequestCreate } from '@runut/domain/account/account';
import { ok, route, saved } from '../http/route';
import { deletionRequestReply } from '../openapi/records';
import { pageOf } from '../openapi/shape';
import { pageQuery } from '../records/cursor';
import { list } from '../records/resource';
import { write } from '../records/write';
import { deletionRequests, openRequest } from './queries';

export const deletionRequestRoutes = [
  route({
    method: 'post',
    path: '/deletion-requests',
    summary: 'Ask for your data to be deleted',
    access: 'signedIn',
    body: deletionRequestCreate,
    reply: deletionRequestReply,
    creates: true,
    handle: (call) =>
      write(call, {
        resource: deletionRequests,
        action: 'create',
        ownId: call.body.id,
        act: (tx) => openRequest(tx, call.user.id, call.body.id ?? randomUUID()),
      }).then(saved),
  }),
  route({
    method: 'get',
    path: '/deletion-requests',
    summary: 'List your deletion requests',
    access: 'signedIn',
    query: pageQuery,
    reply: pageOf(deletionRequestReply),
    handle: async ({ db, user, query }) => ok(await list(db, deletionRequests, user, query)),
  }),
];
