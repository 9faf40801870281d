import type { Hold } from '@runut/domain/evidence/hold';
import { useStandingHoldsQuery } from '../../../store/evidence';

/** The holds that stand on any of these records. Every caller shares one read of the database. */
export function useStandingHolds(ids: readonly string[]): Hold[] {
  const { data = [] } = useStandingHoldsQuery(undefined);
  return data.filter(({ targetId }) => ids.includes(targetId));
}
