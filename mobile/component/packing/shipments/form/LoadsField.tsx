import { fillLoad, type QuickFill, type TypedLoad } from '@runut/domain/shipment/loading';
import { useCallback, useRef, useState } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { DOUBLE_TAP_MS } from '../../../../constants/taps';
import { useFormat } from '../../../../i18n/useFormat';
import { useLotsByIdQuery } from '../../../../store/shipments';
import { Button } from '../../../ui/Button';
import { Text } from '../../../ui/Text';
import { LoadPages } from './LoadPages';
import { LotPicker } from './LotPicker';
import { QuickFillDialog } from './QuickFillDialog';
import type { ShipmentFormState } from './shipment-form';
import type { RowTurner } from './useRowTurner';

interface Props {
  form: ShipmentFormState;
  turner: RowTurner;
}

/** The form's lots, each with its boxes and net weight. */
export function LoadsField({ form: { control, getValues, trigger }, turner }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { fields: rows, replace, remove } = useFieldArray({ control, name: 'lots' });
  const lotIds = rows.map(({ lotId }) => lotId);
  const { data: lots = {} } = useLotsByIdQuery(lotIds);
  const [open, setOpen] = useState<'picker' | 'fill'>();
  const { submitCount } = useFormState({ control });

  // The next lot's button slides under the finger, where a double tap would remove that one too.
  const removedAt = useRef(-Infinity);
  const removeOne = useCallback(
    (index: number) => {
      if (performance.now() - removedAt.current < DOUBLE_TAP_MS) return;
      removedAt.current = performance.now();
      remove(index);
    },
    [remove],
  );

  async function put(loads: TypedLoad[]) {
    setOpen(undefined);
    replace(loads);
    if (submitCount > 0) await trigger('lots');
  }

  function choose(chosen: string[]) {
    const kept = new Map(getValues('lots').map((load) => [load.lotId, load]));
    const firstNew = chosen.findIndex((lotId) => !kept.has(lotId));
    if (firstNew >= 0) turner.show(firstNew);
    void put(chosen.map((lotId) => kept.get(lotId) ?? { lotId, boxes: '', netWeightKg: '' }));
  }

  const fill = (how: QuickFill) =>
    put(
      getValues('lots').map((load) => {
        const lot = lots[load.lotId];
        return lot ? fillLoad(load, lot, how, format.editable) : load;
      }),
    );

  const opener = (part: typeof open) => () => {
    Keyboard.dismiss();
    setOpen(part);
  };

  return (
    <View className="gap-3 pt-2">
      <Text role="heading" variant="title">
        {t('loading.title')}
      </Text>
      {rows.length === 0 && <Text color="muted">{t('loading.none')}</Text>}
      <View className="flex-row flex-wrap gap-2">
        <Button
          kind="outline"
          icon="basket-outline"
          className="grow"
          label={t('loading.choose')}
          onPress={opener('picker')}
        />
        {rows.length > 0 && (
          <Button
            kind="outline"
            icon="flash-outline"
            className="grow"
            label={t('loading.fill')}
            onPress={opener('fill')}
          />
        )}
      </View>
      {rows.length > 0 && (
        <LoadPages control={control} rows={rows} lots={lots} turner={turner} onRemove={removeOne} />
      )}
      {open === 'picker' && (
        <LotPicker initial={lotIds.flatMap((id) => lots[id] ?? [])} onDone={choose} />
      )}
      {open === 'fill' && (
        <QuickFillDialog
          hasTyped={getValues('lots').some(({ boxes, netWeightKg }) => boxes + netWeightKg !== '')}
          onFill={fill}
          onClose={() => setOpen(undefined)}
        />
      )}
    </View>
  );
}
