import { lotHoldIds } from '@runut/domain/evidence/hold';
import { boxSpan } from '@runut/domain/label/values';
import type { BoxedLot } from '@runut/domain/shipment/boxed-lots';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useFormat } from '../../../../i18n/useFormat';
import { useGo } from '../../../../routes/useGo';
import { PhotoStrip } from '../../../orchard/photos/PhotoStrip';
import { HoldBadge } from '../../../quarantine/holds/HoldBadge';
import { Card } from '../../../ui/Card';
import { Fact } from '../../../ui/Fact';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { useLoadWords } from '../useLoadWords';

/** One lot of a container, named as its labels will name it, with its photos. */
export const LotCard = memo(function LotCard({ lot }: { lot: BoxedLot }) {
  const { t } = useTranslation();
  const format = useFormat();
  const loadWords = useLoadWords();
  const go = useGo();
  return (
    <Card>
      <Pressable
        role="button"
        onPress={() => go.to('Lot', { id: lot.lotId })}
        className="flex-row items-center gap-2 active:opacity-60"
      >
        <View className="flex-1">
          <Text variant="strong">{lot.lotCode}</Text>
          <Text variant="small" color="muted">{`${lot.orchardName} · ${lot.gaccRegNo}`}</Text>
          <Text variant="small" color="muted">
            {t('shipment.harvested', {
              produce: format.produce(lot),
              date: format.date(lot.harvestDate),
            })}
          </Text>
        </View>
        <Icon name="chevron-right" color="muted" />
      </Pressable>
      <Fact label={t('shipment.boxNumbers', { span: boxSpan(lot) })}>{loadWords([lot])}</Fact>
      <HoldBadge ids={lotHoldIds({ ...lot, id: lot.lotId })} />
      <PhotoStrip lotId={lot.lotId} />
    </Card>
  );
});
