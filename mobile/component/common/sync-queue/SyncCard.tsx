import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../../i18n/useFormat';
import { useGo } from '../../../routes/useGo';
import { useAppSelector } from '../../../store/hooks';
import { useUnsentQuery } from '../../../store/records';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { SyncNowButton } from './SyncNowButton';

const LOOKS = {
  failed: { ground: 'bg-bad-soft', icon: 'alert-circle-outline', color: 'bad' },
  waiting: { ground: 'bg-durian-soft', icon: 'cloud-upload-outline', color: 'warn' },
  cutOff: { ground: 'bg-field', icon: 'cloud-off-outline', color: 'muted' },
  clear: { ground: 'bg-field', icon: 'cloud-check-outline', color: 'good' },
} as const;

function Progress({ done, total }: { done: number; total: number }) {
  const { t } = useTranslation();
  const { number } = useFormat();
  const label = t('sync.progress', { done: number(done), total: number(total) });
  return (
    <View className="gap-1.5">
      <Text variant="small">{label}</Text>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={total}
        aria-valuenow={done}
        className="h-2 flex-row overflow-hidden rounded-full bg-line"
      >
        <View className="rounded-full bg-plum" style={{ flex: done }} />
        <View style={{ flex: total - done }} />
      </View>
    </View>
  );
}

/** What is still to be sent, how the last sync went, and the way into the queue. */
export function SyncCard() {
  const { t } = useTranslation();
  const format = useFormat();
  const go = useGo();
  const { lastSyncedAt, failure, progress } = useAppSelector((state) => state.sync);
  const { unsent, failed } = useUnsentQuery(undefined).data ?? { unsent: 0, failed: 0 };
  const atRest = failure ? LOOKS.cutOff : LOOKS.clear;
  const look = failed > 0 ? LOOKS.failed : unsent > 0 ? LOOKS.waiting : atRest;

  return (
    <View className={`gap-3 rounded-3xl p-4 ${look.ground}`}>
      <View className="flex-row gap-3">
        <View className="h-11 w-11 items-center justify-center rounded-full bg-white">
          <Icon name={look.icon} color={look.color} />
        </View>
        <View className="flex-1">
          <Text variant="strong" aria-live="polite">
            {unsent > 0
              ? t('sync.pending', { count: unsent, amount: format.number(unsent) })
              : t('sync.nothingPending')}
          </Text>
          {failed > 0 && (
            <Text variant="label" color="bad">
              {t('sync.failed', { count: failed, amount: format.number(failed) })}
            </Text>
          )}
          <Text variant="small" color="muted">
            {lastSyncedAt
              ? t('sync.last', { when: format.dateTime(lastSyncedAt) })
              : t('sync.never')}
          </Text>
        </View>
      </View>
      {progress && <Progress {...progress} />}
      {failure && (
        <Text variant="small">
          {failure.code === 'unavailable' ? t('sync.offline') : format.failure(failure)}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-2">
        <SyncNowButton kind="accent" />
        {unsent > 0 && (
          <Button
            kind="outline"
            label={t('sync.seeQueue')}
            onPress={() => go.to('Queue')}
            className="grow"
          />
        )}
      </View>
    </View>
  );
}
