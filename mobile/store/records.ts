import type { FeedKind } from '@runut/domain/sync/feed';
import { listPhotos } from '../services/database/photos';
import { findRecord } from '../services/database/records';
import { photoUri } from '../services/records/photo-source';
import { countUnsent } from '../services/sync/queue';
import { fromPhone, fromServer, localQueries, serverQueries } from './queries';

const byId = <Kind extends FeedKind>(kind: Kind) =>
  fromPhone(({ db }, id: string) => findRecord(db, kind, id));

export const {
  useOrchardQuery,
  useLotQuery,
  useHouseQuery,
  useShipmentQuery,
  usePhotosQuery,
  useUnsentQuery,
} = localQueries.injectEndpoints({
  endpoints: (build) => ({
    orchard: build.query(byId('orchards')),
    lot: build.query(byId('lots')),
    house: build.query(byId('packingHouses')),
    shipment: build.query(byId('shipments')),
    photos: build.query(fromPhone(({ db }, lotId: string) => listPhotos(db, lotId))),
    unsent: build.query(fromPhone(({ db }) => countUnsent(db))),
  }),
});

export const { usePhotoUriQuery } = serverQueries.injectEndpoints({
  endpoints: (build) => ({ photoUri: build.query(fromServer(photoUri)) }),
});
