import { lotsAwaitingPhotos } from '../services/database/photos';
import {
  findLots,
  latestShipmentsOf,
  listShipments,
  type ShipmentFilter,
} from '../services/database/shipments';
import { fromPhone, localQueries, pagedFromPhone } from './queries';

export const {
  useShipmentsInfiniteQuery,
  useLatestShipmentsQuery,
  useLotsByIdQuery,
  useLotsAwaitingPhotosQuery,
} = localQueries.injectEndpoints({
  endpoints: (build) => ({
    shipments: build.infiniteQuery(
      pagedFromPhone(({ db }, filter: ShipmentFilter, page) => listShipments(db, filter, page)),
    ),
    latestShipments: build.query(
      fromPhone(({ db }, houseId: string) => latestShipmentsOf(db, houseId)),
    ),
    lotsById: build.query(fromPhone(({ db }, ids: string[]) => findLots(db, ids))),
    lotsAwaitingPhotos: build.query(
      fromPhone(({ db }, ids: string[]) => lotsAwaitingPhotos(db, ids)),
    ),
  }),
});
