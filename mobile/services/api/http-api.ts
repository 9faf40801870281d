import type { DeletionRequest } from '@runut/domain/account/account';
import type { IssuedLabels } from '@runut/domain/label/label';
import type { Page } from '@runut/domain/record';
import type { Api, TokenKeeper, WritableKind, Write } from './api';
import { evidenceCalls } from './evidence-api';
import { createHttp } from './http';

// 300 KB, or a full page of changes, over the slowest link that can still be called a signal.
const BULK_TIMEOUT_MS = 180_000;

const PATHS: Record<WritableKind, string> = {
  orchards: '/orchards',
  packingHouses: '/packing-houses',
  lots: '/lots',
  shipments: '/shipments',
  photos: '/photos',
};

function addressOf({ kind, action, recordId, body }: Write) {
  const record = `${PATHS[kind]}/${recordId}`;
  const collection =
    kind === 'photos' ? `/lots/${String(body.lotId)}/expected-photos` : PATHS[kind];
  return {
    create: { method: 'POST', url: collection },
    edit: { method: 'PATCH', url: record },
    delete: { method: 'DELETE', url: record },
    submit: { method: 'POST', url: `${record}/submit` },
    decide: { method: 'POST', url: `${record}/qc` },
  }[action];
}

export function createHttpApi(baseUrl: string, tokens?: TokenKeeper): Api {
  const http = createHttp(baseUrl, tokens);
  const post = <Body>(url: string, data: object) => http<Body>({ method: 'POST', url, data });
  return {
    ...evidenceCalls(http),
    ping: () => http({ url: '/health' }),
    signIn: (credentials) => post('/auth/login', credentials),
    signOut: (refreshToken) => post('/auth/logout', { refreshToken }),
    changePassword: (change) => post('/auth/password', change),
    async push(write) {
      const isDelete = write.action === 'delete';
      const record = await http<Awaited<ReturnType<Api['push']>>>({
        ...addressOf(write),
        data: isDelete ? undefined : write.body,
        headers: { 'Idempotency-Key': write.idempotencyKey },
      });
      return isDelete ? undefined : record;
    },
    pull: (cursor, limit) =>
      http({
        url: '/sync',
        params: { cursor, limit },
        timeout: limit ? undefined : BULK_TIMEOUT_MS,
      }),
    read: (kind, id) => http({ url: `${PATHS[kind]}/${id}` }),
    uploadPhoto({ id, lotId, stamp, part }) {
      const data = new FormData();
      for (const [name, value] of Object.entries({ id, ...stamp }))
        data.append(name, String(value));
      data.append('photo', part);
      return http({
        method: 'POST',
        url: `/lots/${lotId}/photos`,
        data,
        headers: { 'Idempotency-Key': id },
        timeout: BULK_TIMEOUT_MS,
      });
    },
    async downloadPhoto(id, size) {
      const request = { url: `/photos/${id}`, params: { size }, timeout: BULK_TIMEOUT_MS };
      return new Uint8Array(await http<ArrayBuffer>({ ...request, responseType: 'arraybuffer' }));
    },
    issueLabels: async (request) => (await post<IssuedLabels>('/labels?limit=1', request)).run,
    requestDeletion: () => post('/deletion-requests', {}),
    listDeletionRequests: async () =>
      (await http<Page<DeletionRequest>>({ url: '/deletion-requests' })).items,
  };
}
