import { may } from '@runut/domain/account/permissions';
import type { HoldTarget } from '@runut/domain/evidence/hold';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUser } from '../../../app/context';
import { useGo } from '../../../routes/useGo';
import { Button } from '../../ui/Button';
import { HOLD_ICON } from './targets';
import { useStandingHolds } from './useStandingHolds';

/** Trace and hold, on a record's screen. Nothing for other roles. */
export function OfficerTools({ targetKind, targetId }: HoldTarget) {
  const { t } = useTranslation();
  const go = useGo();
  const isOfficer = may(useUser().role, 'inspect');
  const isHeld = useStandingHolds([targetId]).length > 0;
  const isTraceable = targetKind !== 'packing_house';
  if (!isOfficer || (isHeld && !isTraceable)) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {isTraceable && (
        <Button
          kind="outline"
          icon="source-branch"
          label={t('trace.title')}
          onPress={() => go.to('Trace', { start: { kind: targetKind, id: targetId } })}
          className="grow"
        />
      )}
      {!isHeld && (
        <Button
          kind="danger"
          icon={HOLD_ICON}
          label={t('holds.place')}
          onPress={() => go.to('HoldForm', { targetKind, targetId })}
          className="grow"
        />
      )}
    </View>
  );
}
