import { lotHoldIds, type Hold } from '@runut/domain/evidence/hold';
import type { Lot } from '@runut/domain/lot/lot';
import { useStandingHoldsQuery } from '../../../store/evidence';

/** The holds that stand on any of these records. Every caller shares one read of the database. */
export function useStandingHolds(ids: readonly string[]): Hold[] {
  const { data = [] } = useStandingHoldsQuery(undefined);
  return data.filter(({ targetId }) => ids.includes(targetId));
}

/** Gives a test of whether a hold stands on a lot or its orchard. */
export function useIsLotHeld() {
  const { data = [] } = useStandingHoldsQuery(undefined);
  return (lot: Lot) => data.some(({ targetId }) => lotHoldIds(lot).includes(targetId));
}
