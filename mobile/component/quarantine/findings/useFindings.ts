import type { Shipment } from '@runut/domain/shipment/shipment';
import { useFindingsQuery } from '../../../store/evidence';
import { useSyncedAt } from '../../../store/hooks';

export type Findings = ReturnType<typeof useFindings>;

/** What the server finds in a shipment. The last answer stays if the connection drops. */
export function useFindings({ id }: Pick<Shipment, 'id'>) {
  const { data, error, isFetching, refetch } = useFindingsQuery({ id, syncedAt: useSyncedAt() });
  return {
    data,
    error: isFetching ? undefined : error,
    refetch,
    /** For the decision, so that the server can tell whether the officer missed a finding. */
    seenFindings: data?.items.map(({ key }) => key) ?? [],
  };
}
