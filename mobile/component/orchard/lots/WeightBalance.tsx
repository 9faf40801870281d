import { unclaimedKg, type Lot } from '@runut/domain/lot/lot';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Color } from '../../../constants/theme';
import { useFormat } from '../../../i18n/useFormat';
import { Text } from '../../ui/Text';

function Amount({ label, kg, color }: { label: string; kg: number; color?: Color }) {
  const format = useFormat();
  return (
    <View accessible>
      <Text variant="tag" color={color ?? 'muted'}>
        {label}
      </Text>
      <Text variant="strong" color={color}>
        {format.kg(kg)}
      </Text>
    </View>
  );
}

/** Kilograms harvested, claimed by shipments, and left. */
export function WeightBalance({ lot }: { lot: Pick<Lot, 'estWeightKg' | 'claimedKg'> }) {
  const { t } = useTranslation();
  const { estWeightKg, claimedKg } = lot;
  const leftKg = unclaimedKg(lot);
  const share = (kg: number) => `${(100 * kg) / Math.max(estWeightKg, claimedKg)}%` as const;
  return (
    <View className="gap-2">
      <View aria-hidden className="h-2 flex-row overflow-hidden rounded-full bg-line">
        <View className="bg-plum" style={{ width: share(Math.min(claimedKg, estWeightKg)) }} />
        {leftKg < 0 && <View className="flex-1 border-l-2 border-white bg-bad" />}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-1">
        <Amount label={t('balance.harvested')} kg={estWeightKg} />
        <Amount label={t('balance.claimed')} kg={claimedKg} />
        {leftKg < 0 ? (
          <Amount label={t('balance.over')} kg={-leftKg} color="bad" />
        ) : (
          <Amount label={t('balance.left')} kg={leftKg} />
        )}
      </View>
    </View>
  );
}
