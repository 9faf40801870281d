import { GOOD_ACCURACY_M } from '@runut/domain/place/location';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FixStatus, MeasuredFix } from '../../../services/capture/fix';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { usePlaceWords } from './usePlaceWords';

interface Props {
  status: Exclude<FixStatus, { state: 'ready' }>;
  onRetry(): void;
  onUseAnyway(fix: MeasuredFix): void;
}

/** Why there is no usable fix yet, and what the user can do about it. */
export function FixProgress({ status, onRetry, onUseAnyway }: Props) {
  const { t } = useTranslation();
  const words = usePlaceWords();
  const { state, weakFix } = status;
  const isWaiting = state === 'waiting';
  const seconds = isWaiting ? status.secondsLeft : 0;
  const advice = weakFix
    ? t(isWaiting ? 'gps.weakWaiting' : 'gps.weakHint', { seconds, limit: GOOD_ACCURACY_M })
    : t(`gps.${state}Hint`, { seconds });

  return (
    <Notice
      tone={isWaiting && !weakFix ? 'info' : 'warn'}
      icon={isWaiting ? 'crosshairs-question' : 'crosshairs-off'}
      title={
        weakFix ? t('gps.weak', { accuracy: words.accuracy(weakFix.accuracyM) }) : t(`gps.${state}`)
      }
      text={advice}
    >
      {(weakFix ?? !isWaiting) && (
        <View className="flex-row flex-wrap gap-2 pt-1">
          {!isWaiting && (
            <Button kind="outline" className="grow" label={t('common.retry')} onPress={onRetry} />
          )}
          {weakFix && (
            <Button
              kind="outline"
              className="grow"
              label={t('gps.useAnyway')}
              onPress={() => onUseAnyway(weakFix)}
            />
          )}
        </View>
      )}
    </Notice>
  );
}
