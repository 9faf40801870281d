import { isToday } from 'date-fns/isToday';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useFormat } from '../../../i18n/useFormat';
import { useGo } from '../../../routes/useGo';
import { useAppSelector } from '../../../store/hooks';
import { useUnsentQuery } from '../../../store/records';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { PullProgress } from './PullProgress';
import { useQueueWords } from './useQueueWords';
import { useSyncNow } from './useSyncNow';

const LOOKS = {
  failed: { frame: 'border-bad bg-bad-soft', icon: 'alert-circle-outline', color: 'bad' },
  waiting: { frame: 'border-durian bg-durian-soft', icon: 'cloud-upload-outline', color: 'ink' },
  cutOff: { frame: 'border-line bg-field', icon: 'cloud-off-outline', color: 'muted' },
  clear: { frame: 'border-line bg-white', icon: 'cloud-check-outline', color: 'good' },
} as const;

/** What is still to be sent, how the last sync went, and the way into the queue. */
export function SyncCard() {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useQueueWords();
  const go = useGo();
  const sync = useSyncNow();
  const { lastSyncedAt: at, failure, progress } = useAppSelector((state) => state.sync);
  const { unsent, failed } = useUnsentQuery(undefined).data ?? { unsent: 0, failed: 0 };
  const atRest = failure ? LOOKS.cutOff : LOOKS.clear;
  const look = failed > 0 ? LOOKS.failed : unsent > 0 ? LOOKS.waiting : atRest;
  const when = at && (isToday(at) ? format.when(at, 'HH:mm') : format.dateTime(at));

  return (
    <View className={`gap-2 rounded-3xl border px-3.5 py-3 ${look.frame}`}>
      <View className="flex-row flex-wrap items-center gap-2">
        <View className="shrink grow-[100] flex-row items-center gap-2.5">
          <Icon name={look.icon} color={look.color} size={24} />
          <View className="shrink">
            <Text variant="strong">
              {unsent > 0
                ? t('sync.pending', { count: unsent, amount: format.number(unsent) })
                : t('sync.nothingPending')}
            </Text>
            <Text variant="small" color="muted">
              {when ? t('sync.last', { when }) : t('sync.never')}
            </Text>
          </View>
        </View>
        <Button
          kind="outline"
          label={t('sync.now')}
          busy={sync.busy}
          onPress={sync.run}
          className="grow"
        />
      </View>
      {progress && <PullProgress {...progress} />}
      {failure && <Text variant="small">{words.syncFailure(failure)}</Text>}
      {failed > 0 && (
        <Text variant="label" color="bad">
          {t('sync.failed', { count: failed, amount: format.number(failed) })}
        </Text>
      )}
      {unsent > 0 && (
        <Pressable
          role="button"
          onPress={() => go.to('Queue')}
          className="min-h-12 flex-row items-center justify-between rounded-2xl bg-white px-3.5 active:opacity-70"
        >
          <Text variant="strong">{t('sync.seeQueue')}</Text>
          <Icon name="chevron-right" color="muted" />
        </Pressable>
      )}
    </View>
  );
}
