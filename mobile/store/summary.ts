import { summarise } from '../services/database/summary';
import { fromPhone, localQueries } from './queries';

export const { useSummaryQuery } = localQueries.injectEndpoints({
  endpoints: (build) => ({
    summary: build.query(
      fromPhone(({ db, user }, today: string) => summarise(db, user.role, today)),
    ),
  }),
});
