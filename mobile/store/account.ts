import { fromServer, serverQueries } from './queries';

export const { useOpenDeletionRequestQuery } = serverQueries.injectEndpoints({
  endpoints: (build) => ({
    openDeletionRequest: build.query(
      fromServer(
        async ({ api }) =>
          (await api.listDeletionRequests()).find(({ status }) => status === 'open') ?? null,
      ),
    ),
  }),
});
