import type { QcStatus } from '@runut/domain/shipment/qc';
import { deliveriesOfLot, listDeliveries } from '../services/database/deliveries';
import { listLots, type LotFilter } from '../services/database/lots';
import { fromPhone, localQueries, pagedFromPhone } from './queries';

export const { useLotsInfiniteQuery, useDeliveriesInfiniteQuery, useLotDeliveriesQuery } =
  localQueries.injectEndpoints({
    endpoints: (build) => ({
      lots: build.infiniteQuery(
        pagedFromPhone(({ db }, filter: LotFilter, page) => listLots(db, filter, page)),
      ),
      deliveries: build.infiniteQuery(
        pagedFromPhone(({ db }, status: QcStatus | null, page) => listDeliveries(db, status, page)),
      ),
      lotDeliveries: build.query(fromPhone(({ db }, lotId: string) => deliveriesOfLot(db, lotId))),
    }),
  });
