import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../../i18n/useFormat';
import type { QueueItem } from '../../../services/sync/queue';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { Remedies } from './Remedies';
import { useDiscard } from './useDiscard';
import { useQueueWords } from './useQueueWords';

const STATES = {
  waiting: { tone: 'quiet', icon: 'clock-outline' },
  heldBack: { tone: 'warn', icon: 'pause-circle-outline' },
  uploading: { tone: 'info', icon: 'cloud-upload-outline' },
  failed: { tone: 'bad', icon: 'alert-circle-outline' },
} as const;

export function QueueCard({ item }: { item: QueueItem }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useQueueWords();
  const discard = useDiscard(item);
  const named = { what: words.what(item), title: words.title(item) };
  const refusal = item.state === 'failed' && item.failure;

  return (
    <Card>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="label" color="plum">
            {named.what}
          </Text>
          <Text variant="strong">{named.title}</Text>
          {item.fields.length > 0 && (
            <Text variant="small" color="muted">
              {words.fields(item.fields)}
            </Text>
          )}
        </View>
        {!refusal && (
          <IconButton
            icon="trash-can-outline"
            kind="plain"
            label={t('queue.discardNamed', named)}
            onPress={discard.run}
          />
        )}
      </View>
      <View className="-mt-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <Badge {...STATES[item.state]} label={t(`queue.state.${item.state}`)} />
        <Text variant="tag" color="muted">
          {format.dateTime(item.savedAt)}
        </Text>
      </View>
      {refusal && (
        <>
          <Text>{words.refusal(refusal, item)}</Text>
          <Remedies item={item} code={refusal.code} onDiscard={discard.run} />
        </>
      )}
    </Card>
  );
}
