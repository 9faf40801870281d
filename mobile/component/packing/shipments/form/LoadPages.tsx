import type { Lot } from '@runut/domain/lot/lot';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { Text } from '../../../ui/Text';
import { LoadRow } from './LoadRow';
import type { ShipmentControl } from './shipment-form';

// Two hundred live text fields would make a cheap phone stutter.
const PAGE = 10;

interface Props {
  control: ShipmentControl;
  rows: readonly { id: string; lotId: string }[];
  lots: Record<string, Lot | null>;
  /** The page with this row is the one shown. */
  shown: number;
  onShow(index: number): void;
  onRemove(index: number): void;
}

export function LoadPages({ control, rows, lots, shown, onShow, onRemove }: Props) {
  const { t } = useTranslation();
  const [focusedId, setFocusedId] = useState<string>();
  const start = Math.floor(Math.min(shown, rows.length - 1) / PAGE) * PAGE;
  const end = Math.min(start + PAGE, rows.length);
  const next = rows[end];

  function turnTo(index: number, focus?: string) {
    setFocusedId(focus);
    onShow(index);
  }

  return (
    <>
      {rows.length > PAGE && (
        <View className="flex-row items-center gap-2">
          <IconButton
            icon="chevron-left"
            label={t('loading.previous')}
            disabled={start === 0}
            onPress={() => turnTo(start - PAGE)}
          />
          <Text variant="strong" className="flex-1 text-center">
            {t('loading.page', { from: start + 1, to: end, total: rows.length })}
          </Text>
          <IconButton
            icon="chevron-right"
            label={t('loading.next')}
            disabled={!next}
            onPress={() => turnTo(end)}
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
              autoFocus={id === focusedId}
              onRemove={() => onRemove(start + offset)}
            />
          )
        );
      })}
      {/* Focus brings the top of the new page into view, ready for typing. */}
      {next && (
        <Button kind="outline" label={t('loading.carryOn')} onPress={() => turnTo(end, next.id)} />
      )}
    </>
  );
}
