import { excessKg, loadSoFar } from '@runut/domain/shipment/loading';
import { lotIdsOf } from '@runut/domain/shipment/shipment';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../../../i18n/useFormat';
import { useLotsByIdQuery } from '../../../../store/shipments';
import { Badge } from '../../../ui/Badge';
import { Fact } from '../../../ui/Fact';
import { causeOf } from '../../../ui/form/useSavingForm';
import { Text } from '../../../ui/Text';
import { useLoadWords } from '../useLoadWords';
import type { ShipmentControl } from './shipment-form';

/** What the container comes to so far, and what is amiss with its lots as a whole. */
export function Totals({ control }: { control: ShipmentControl }) {
  const { t } = useTranslation();
  const format = useFormat();
  const loadWords = useLoadWords();
  const loads = useWatch({ control, name: 'lots' }).map(loadSoFar);
  const { data: lots } = useLotsByIdQuery(lotIdsOf({ lots: loads }));
  const { errors } = useFormState({ control, name: 'lots' });
  const cause = causeOf(errors.lots?.root ?? errors.lots);

  const unfilled = loads.filter(({ boxes, netWeightKg }) => !boxes || !netWeightKg).length;
  const over = loads.filter(({ lotId, netWeightKg }) => {
    const lot = lots?.[lotId];
    return lot && netWeightKg > 0 && excessKg(lot, netWeightKg) > 0;
  }).length;

  return (
    <View className="gap-1 rounded-2xl bg-durian-soft px-4 py-2.5">
      <Fact label={t('loading.total', { lots: t('shipment.lots', { count: loads.length }) })}>
        {loadWords(loads)}
      </Fact>
      {unfilled + over > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {unfilled > 0 && (
            <Badge
              tone="quiet"
              icon="pencil-outline"
              label={t('loading.unfilled', { total: unfilled })}
            />
          )}
          {over > 0 && (
            <Badge tone="warn" icon="alert-outline" label={t('loading.over', { count: over })} />
          )}
        </View>
      )}
      {cause && (
        <Text role="alert" variant="small" color="bad">
          {cause.code === 'too_few' ? t('loading.needsLot') : format.failure(cause)}
        </Text>
      )}
    </View>
  );
}
