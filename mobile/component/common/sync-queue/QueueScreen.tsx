import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppSelector } from '../../../store/hooks';
import { useQueueInfiniteQuery } from '../../../store/records';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { Notice } from '../../ui/Notice';
import { RecordList } from '../../ui/RecordList';
import { Footer, Screen } from '../../ui/Screen';
import { QueueCard } from './QueueCard';
import { useQueueWords } from './useQueueWords';
import { useSyncNow } from './useSyncNow';

export function QueueScreen() {
  const { t } = useTranslation();
  const words = useQueueWords();
  const query = useQueueInfiniteQuery(undefined);
  const failure = useAppSelector((state) => state.sync.failure);
  const sync = useSyncNow();
  return (
    <Screen title={t('queue.title')}>
      {failure && (
        <View className="px-5 pb-2">
          <Notice tone="quiet" icon="cloud-off-outline" text={words.syncFailure(failure)} />
        </View>
      )}
      <RecordList
        query={query}
        row={(item) => <QueueCard item={item} />}
        empty={
          <EmptyState
            icon="cloud-check-outline"
            title={t('queue.empty')}
            hint={t('queue.emptyHint')}
          />
        }
      />
      <Footer>
        <Button icon="sync" label={t('sync.now')} busy={sync.busy} onPress={sync.run} />
      </Footer>
    </Screen>
  );
}
