import { housesInRegion, listHouses } from '../services/database/packing-houses';
import { fromPhone, localQueries, pagedFromPhone } from './queries';

export const { useHousesInfiniteQuery, useHousesInRegionQuery } = localQueries.injectEndpoints({
  endpoints: (build) => ({
    houses: build.infiniteQuery(
      pagedFromPhone(({ db }, search: string, page) => listHouses(db, search, page)),
    ),
    housesInRegion: build.query(fromPhone(({ db }, region: string) => housesInRegion(db, region))),
  }),
});
