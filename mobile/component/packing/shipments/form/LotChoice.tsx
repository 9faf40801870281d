import { lotHoldIds } from '@runut/domain/evidence/hold';
import type { Lot } from '@runut/domain/lot/lot';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useFormat } from '../../../../i18n/useFormat';
import type { ListedLot } from '../../../../services/database/lots';
import { WeightBalance } from '../../../orchard/lots/WeightBalance';
import { NoPhotoBadge } from '../../../orchard/photos/PhotoBadges';
import { OnHoldBadge } from '../../../quarantine/holds/HoldBadge';
import { useStandingHolds } from '../../../quarantine/holds/useStandingHolds';
import { Badge } from '../../../ui/Badge';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';

interface Props {
  lot: ListedLot;
  isChosen: boolean;
  onChange(lots: Lot[], isChosen: boolean): void;
}

/** A lot in the picker, with whatever would hold up a shipment that took it. */
export const LotChoice = memo(function LotChoice({ lot, isChosen, onChange }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const isHeld = useStandingHolds(lotHoldIds(lot)).length > 0;
  const { photoCount, awaitedPhotos } = lot;
  return (
    <Pressable
      role="checkbox"
      aria-checked={isChosen}
      onPress={() => onChange([lot], !isChosen)}
      className={`gap-2 rounded-2xl border px-4 py-3 active:opacity-70 ${isChosen ? 'border-ink bg-durian-soft' : 'border-line bg-white'}`}
    >
      <View className="flex-row gap-2">
        <View className="flex-1">
          <Text variant="strong">{lot.lotCode}</Text>
          <Text variant="small" color="muted">
            {`${lot.orchardName} · ${format.produce(lot)}`}
          </Text>
        </View>
        <Icon
          name={isChosen ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={isChosen ? 'ink' : 'muted'}
          size={26}
        />
      </View>
      <WeightBalance lot={lot} />
      {(isHeld || photoCount === 0 || awaitedPhotos > 0) && (
        <View className="flex-row flex-wrap gap-1.5">
          {isHeld && <OnHoldBadge />}
          {photoCount === 0 && <NoPhotoBadge />}
          {awaitedPhotos > 0 && (
            <Badge tone="warn" icon="cellphone-arrow-down" label={t('loading.awaitsPhotos')} />
          )}
        </View>
      )}
    </Pressable>
  );
});
