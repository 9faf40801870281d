import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/Badge';
import { HOLD_ICON } from './targets';
import { useStandingHolds } from './useStandingHolds';

export function OnHoldBadge() {
  const { t } = useTranslation();
  return <Badge tone="bad" icon={HOLD_ICON} label={t('holds.onHold')} />;
}

/** Nothing unless a hold stands on one of these records. */
export const HoldBadge = ({ ids }: { ids: readonly string[] }) =>
  useStandingHolds(ids).length > 0 && <OnHoldBadge />;
