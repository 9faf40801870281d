import type { Lot } from '@runut/domain/lot/lot';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { Text } from '../../../ui/Text';
import { LoadRow } from './LoadRow';
import type { ShipmentControl } from './shipment-form';
import type { RowTurner } from './useRowTurner';

// Two hundred live text fields would make a cheap phone stutter.
const PAGE = 10;

interface Props {
  control: ShipmentControl;
  rows: readonly { id: string; lotId: string }[];
  lots: Record<string, Lot | null>;
  turner: RowTurner;
  onRemove(index: number): void;
}

export function LoadPages({ control, rows, lots, turner, onRemove }: Props) {
  const { t } = useTranslation();
  const start = Math.floor(Math.min(turner.index, rows.length - 1) / PAGE) * PAGE;
  const end = Math.min(start + PAGE, rows.length);
  const isLast = end === rows.length;

  return (
    <>
      {rows.length > PAGE && (
        <View className="flex-row items-center gap-2">
          <IconButton
            icon="chevron-left"
            label={t('loading.previous')}
            disabled={start === 0}
            onPress={() => turner.show(start - PAGE)}
          />
          <Text variant="strong" className="flex-1 text-center">
            {t('loading.page', { from: start + 1, to: end, total: rows.length })}
          </Text>
          <IconButton
            icon="chevron-right"
            label={t('loading.next')}
            disabled={isLast}
            onPress={() => turner.show(end)}
          />
        </View>
      )}
      {rows.slice(start, end).map(({ id, lotId }, offset) => {
        const lot = lots[lotId];
        return (
          lot !== undefined && (
            <LoadRow
              key={id}
              control={control}
              index={start + offset}
              lot={lot}
              onRemove={onRemove}
            />
          )
        );
      })}
      {!isLast && (
        <Button kind="outline" label={t('loading.carryOn')} onPress={() => turner.focus(end)} />
      )}
    </>
  );
}
