import { validate } from '@runut/domain/problem/validate';
import { z } from 'zod';
import { previewErasure } from '../../deletion-requests/fates';
import { findRequest, listRequests } from '../../deletion-requests/inbox';
import { completeRequest } from '../../deletion-requests/service';
import { orNotFound } from '../../records/resource';
import { page, pageWanted, submit, type Visit } from '../page';

const confirmation = z.object({ understood: z.string() });

async function requestPage({ db, id }: Visit) {
  const request = orNotFound(await findRequest(db, id));
  const groups = request.status === 'open' ? await previewErasure(db, request.userId) : [];
  return { view: `deletion-requests/${request.status}`, data: { request, groups } };
}

export const deletionPages = [
  page({
    method: 'get',
    path: '/deletion-requests',
    access: 'sysadmin',
    async handle({ db, query }) {
      const status = query.status === 'done' ? 'done' : 'open';
      const list = await listRequests(db, status, pageWanted(query));
      return { view: 'deletion-requests/list', data: { list, status } };
    },
  }),
  page({ method: 'get', path: '/deletion-requests/:id', access: 'sysadmin', handle: requestPage }),
  page({
    method: 'post',
    path: '/deletion-requests/:id',
    access: 'sysadmin',
    handle: (visit) =>
      submit(
        async () => {
          validate(confirmation, visit.form);
          await completeRequest(visit.db, visit.session.user.id, visit.id);
          return { redirect: `/deletion-requests/${visit.id}` };
        },
        () => requestPage(visit),
      ),
  }),
];
