import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../../i18n/useFormat';
import type { Progress } from '../../../services/database/pull-state';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';

export function PullProgress({ done, total }: Progress) {
  const { t } = useTranslation();
  const { number } = useFormat();
  const label = t('sync.progress', { done: number(done), total: number(total) });
  return (
    <View className="gap-1.5">
      <Text variant="small">{label}</Text>
      <ProgressBar label={label} done={done} total={total} />
    </View>
  );
}
