import type { HoldReach } from '@runut/domain/evidence/hold';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../../i18n/useFormat';
import { Text } from '../../ui/Text';

/** What a hold would stop, shown before it is placed. */
export function ReachCard({ reach }: { reach: HoldReach }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { boxes, ownBoxes, passedShipments } = reach;
  return (
    <View className="gap-2 rounded-2xl bg-bad-soft p-4">
      <Text role="heading" variant="strong">
        {t('holds.reach.title')}
      </Text>
      <View className="flex-row flex-wrap gap-x-10">
        {(['shipments', 'boxes'] as const).map((unit) => (
          <View key={unit} accessible>
            <Text variant="figure" color="bad">
              {format.number(reach[unit])}
            </Text>
            <Text variant="label">{t(`holds.reach.${unit}`, { count: reach[unit] })}</Text>
          </View>
        ))}
      </View>
      {ownBoxes < boxes && (
        <Text variant="small">{t('holds.reach.own', { boxes: format.boxes(ownBoxes) })}</Text>
      )}
      {passedShipments > 0 && (
        <Text variant="small">{t('holds.reach.passed', { count: passedShipments })}</Text>
      )}
      <Text variant="small">{t('holds.effect')}</Text>
    </View>
  );
}
