import { entriesOf } from '../services/database/outbox';
import { fromPhone, localQueries } from './queries';

export const { useRefusalQuery } = localQueries.injectEndpoints({
  endpoints: (build) => ({
    refusal: build.query(
      fromPhone(
        async ({ db }, recordId: string) =>
          (await entriesOf(db, recordId)).find(({ failure }) => failure) ?? null,
      ),
    ),
  }),
});
