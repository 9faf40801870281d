import type { HoldTarget } from '@runut/domain/evidence/hold';
import type { TraceStart } from '@runut/domain/evidence/trace';
import { listHolds, listHoldsOn, listStandingHolds } from '../services/database/holds';
import { fromPhone, fromServer, localQueries, pagedFromPhone, serverQueries } from './queries';

export const { useStandingHoldsQuery, useHoldsOnQuery, useHoldsInfiniteQuery } =
  localQueries.injectEndpoints({
    endpoints: (build) => ({
      standingHolds: build.query(fromPhone(({ db }) => listStandingHolds(db))),
      holdsOn: build.query(fromPhone(({ db }, ids: string[]) => listHoldsOn(db, ids))),
      holds: build.infiniteQuery(
        pagedFromPhone(({ db }, filter: { lifted: boolean }, page) => listHolds(db, filter, page)),
      ),
    }),
  });

/** Part of a query's argument, so that the server is asked again after each sync. */
interface Fresh {
  syncedAt: string | null;
}

export const { useFindingsQuery, useHoldReachQuery, useTraceSearchQuery, useTraceQuery } =
  serverQueries.injectEndpoints({
    endpoints: (build) => ({
      findings: build.query(
        fromServer(({ api }, { id }: Fresh & { id: string }) => api.findings(id)),
      ),
      holdReach: build.query(fromServer(({ api }, target: HoldTarget) => api.holdReach(target))),
      traceSearch: build.query(fromServer(({ api }, text: string) => api.searchTrace(text))),
      trace: build.query(fromServer(({ api }, start: Fresh & TraceStart) => api.trace(start))),
    }),
  });
