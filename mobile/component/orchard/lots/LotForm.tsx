import { lotHoldIds } from '@runut/domain/evidence/hold';
import { localDay } from '@runut/domain/input/calendar';
import { readDecimal, typed } from '@runut/domain/input/numbers';
import { weightKg } from '@runut/domain/input/weight';
import { lotFields, type Lot } from '@runut/domain/lot/lot';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/useFormat';
import { useGo } from '../../../routes/useGo';
import { addLot, changeLot } from '../../../services/records/lots';
import { useLotDeliveriesQuery } from '../../../store/lots';
import { useStandingHolds } from '../../quarantine/holds/useStandingHolds';
import { Card } from '../../ui/Card';
import { Fact } from '../../ui/Fact';
import { DateField } from '../../ui/form/DateField';
import { FormBody } from '../../ui/form/FormBody';
import { NumberField } from '../../ui/form/NumberField';
import { TextField } from '../../ui/form/TextField';
import { useOpenedRecord } from '../../ui/form/useOpenedRecord';
import { useSavingForm } from '../../ui/form/useSavingForm';
import { Text } from '../../ui/Text';
import { OrchardField } from './OrchardField';

const schema = lotFields.extend({ estWeightKg: typed(readDecimal, weightKg) });

export function LotForm({ lot, orchardId }: { lot?: Lot; orchardId: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const go = useGo();
  const { opened, id, save, refusal } = useOpenedRecord(lot, addLot, changeLot);
  const [today] = useState(() => localDay(new Date()));
  const isInShipment = Boolean(useLotDeliveriesQuery(id).data?.length);
  const isHeld = useStandingHolds(lot ? lotHoldIds(lot) : []).length > 0;
  const isDateFixed = isInShipment || isHeld;
  const form = useSavingForm({
    schema,
    initial: {
      orchardId,
      harvestDate: opened?.harvestDate ?? today,
      estWeightKg: opened ? format.editable(opened.estWeightKg) : '',
      notes: opened?.notes ?? '',
    },
    save,
    refusal,
  });
  const { control } = form;

  return (
    <FormBody
      form={form}
      saveLabel={t('lots.save')}
      onSaved={opened ? go.back : () => go.replace('Lot', { id })}
    >
      {lot ? (
        <Card>
          <Fact label={t('lots.code')}>{lot.lotCode}</Fact>
          <Fact label={t('orchards.one')}>{lot.orchardName}</Fact>
          {isDateFixed && (
            <>
              <Fact label={t('lots.harvestDate')}>{format.date(lot.harvestDate)}</Fact>
              <Text variant="small" color="muted">
                {format.failure({ code: isInShipment ? 'lot_in_shipment' : 'on_hold' })}
              </Text>
            </>
          )}
        </Card>
      ) : (
        <OrchardField control={control} name="orchardId" label={t('orchards.one')} />
      )}
      {!isDateFixed && (
        <DateField
          control={control}
          name="harvestDate"
          label={t('lots.harvestDate')}
          hint={lot && t('lots.newDateHint')}
          latest={today}
        />
      )}
      <NumberField
        control={control}
        name="estWeightKg"
        label={t('lots.weight')}
        unit={t('lots.kg')}
        hint={
          lot?.claimedKg ? t('lots.claimedHint', { weight: format.kg(lot.claimedKg) }) : undefined
        }
        autoFocus={!lot}
      />
      <TextField
        multiline
        control={control}
        name="notes"
        label={t('lots.notes')}
        hint={t('lots.notesHint')}
      />
    </FormBody>
  );
}
