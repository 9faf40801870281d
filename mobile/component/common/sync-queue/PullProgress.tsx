import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../../i18n/useFormat';
import type { Progress } from '../../../services/database/pull-state';
import { Text } from '../../ui/Text';

export function PullProgress({ done, total }: Progress) {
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
