import { lotHoldIds } from '@runut/domain/evidence/hold';
import type { Lot } from '@runut/domain/lot/lot';
import { availableKg, excessKg, loadSoFar } from '@runut/domain/shipment/loading';
import { memo } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../../../i18n/useFormat';
import { HoldBadge } from '../../../quarantine/holds/HoldBadge';
import { Card } from '../../../ui/Card';
import { NumberField } from '../../../ui/form/NumberField';
import { IconButton } from '../../../ui/IconButton';
import { Notice } from '../../../ui/Notice';
import { Text } from '../../../ui/Text';
import type { ShipmentControl } from './shipment-form';

interface Props {
  control: ShipmentControl;
  index: number;
  /** Null when it has been deleted since it was chosen. */
  lot: Lot | null;
  onRemove(index: number): void;
}

export const LoadRow = memo(function LoadRow({ control, index, lot, onRemove }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { boxes, netWeightKg } = loadSoFar(useWatch({ control, name: `lots.${index}` }));
  const { errors } = useFormState({ control, name: `lots.${index}.lotId`, exact: true });
  const isUnavailable = !lot || errors.lots?.[index]?.lotId !== undefined;
  const excess = lot && netWeightKg > 0 ? excessKg(lot, netWeightKg) : 0;
  const name = lot?.lotCode ?? t('loading.goneLot');
  const labelled = (label: string) => ({
    label,
    'aria-label': t('loading.fieldOf', { field: label, lot: name }),
  });

  return (
    <Card>
      <View className="flex-row items-start">
        <View className="flex-1">
          <Text variant="strong">{name}</Text>
          {lot && (
            <Text variant="small" color="muted">
              {`${lot.orchardName} · ${t('loading.left', { weight: format.kg(availableKg(lot)) })}`}
            </Text>
          )}
        </View>
        <View className="-mr-3 -mt-3">
          <IconButton
            kind="plain"
            icon="close"
            label={t('loading.remove', { lot: name })}
            onPress={() => onRemove(index)}
          />
        </View>
      </View>
      {lot && <HoldBadge ids={lotHoldIds(lot)} />}
      <View className="flex-row flex-wrap gap-3">
        <View className="grow basis-[106px]">
          <NumberField
            {...labelled(t('loading.boxes'))}
            control={control}
            name={`lots.${index}.boxes`}
            inputMode="numeric"
          />
        </View>
        <View className="grow-[3] basis-[166px]">
          <NumberField
            {...labelled(t('loading.netWeight'))}
            control={control}
            name={`lots.${index}.netWeightKg`}
            unit={t('lots.kg')}
            hint={
              boxes > 0 && netWeightKg > 0
                ? t('loading.perBox', { weight: format.kg(netWeightKg / boxes) })
                : undefined
            }
          />
        </View>
      </View>
      {isUnavailable && <Notice tone="bad" text={format.failure({ code: 'lot_unavailable' })} />}
      {excess > 0 && (
        <Notice tone="warn" text={t('loading.excess', { excess: format.kg(excess) })} />
      )}
    </Card>
  );
});
