import { sumHarvest } from '../services/database/lots';
import { likelyOrchard, listOrchards } from '../services/database/orchards';
import { fromPhone, localQueries, pagedFromPhone } from './queries';

export const { useOrchardsInfiniteQuery, useLikelyOrchardQuery, useOrchardHarvestQuery } =
  localQueries.injectEndpoints({
    endpoints: (build) => ({
      orchards: build.infiniteQuery(
        pagedFromPhone(({ db }, search: string, page) => listOrchards(db, search, page)),
      ),
      likelyOrchard: build.query(
        fromPhone(({ db }, named: string | null) => likelyOrchard(db, named)),
      ),
      orchardHarvest: build.query(fromPhone(({ db }, id: string) => sumHarvest(db, id))),
    }),
  });
