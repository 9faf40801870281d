import type { FeedKind } from '@runut/domain/sync/feed';
import { entriesOf } from '../services/database/outbox';
import { listPhotos } from '../services/database/photos';
import { findRecord } from '../services/database/records';
import { readClash } from '../services/records/clash';
import { photoUri } from '../services/records/photo-source';
import { countUnsent, listQueue } from '../services/sync/queue';
import { fromPhone, fromServer, localQueries, pagedFromPhone, serverQueries } from './queries';

const byId = <Kind extends FeedKind>(kind: Kind) =>
  fromPhone(({ db }, id: string) => findRecord(db, kind, id));

export const {
  useOrchardQuery,
  useLotQuery,
  useHouseQuery,
  useShipmentQuery,
  usePhotosQuery,
  useUnsentQuery,
  useQueueInfiniteQuery,
  useClashQuery,
  useRefusalQuery,
} = localQueries.injectEndpoints({
  endpoints: (build) => ({
    orchard: build.query(byId('orchards')),
    lot: build.query(byId('lots')),
    house: build.query(byId('packingHouses')),
    shipment: build.query(byId('shipments')),
    photos: build.query(fromPhone(({ db }, lotId: string) => listPhotos(db, lotId))),
    unsent: build.query(fromPhone(({ db }) => countUnsent(db))),
    queue: build.infiniteQuery(
      pagedFromPhone(({ db }, _all: undefined, page) => listQueue(db, page)),
    ),
    clash: build.query(fromPhone(({ db }, seq: number) => readClash(db, seq))),
    refusal: build.query(
      fromPhone(
        async ({ db }, recordId: string) =>
          (await entriesOf(db, recordId)).find(({ failure }) => failure) ?? null,
      ),
    ),
  }),
});

export const { usePhotoUriQuery } = serverQueries.injectEndpoints({
  endpoints: (build) => ({ photoUri: build.query(fromServer(photoUri)) }),
});
