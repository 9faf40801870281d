import type { PackingHouse } from '@runut/domain/packing-house/packing-house';
import { typedShipment } from '@runut/domain/shipment/loading';
import type { Shipment } from '@runut/domain/shipment/shipment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../../i18n/useFormat';
import { useGo } from '../../../../routes/useGo';
import { addShipment, changeShipment } from '../../../../services/records/shipments';
import { DateField } from '../../../ui/form/DateField';
import { FormBody } from '../../../ui/form/FormBody';
import { PickerField } from '../../../ui/form/PickerField';
import { CODE_INPUT, TextField } from '../../../ui/form/TextField';
import { useOpenedRecord } from '../../../ui/form/useOpenedRecord';
import { useSavingForm } from '../../../ui/form/useSavingForm';
import { ContainerField } from './ContainerField';
import { CountryField } from './CountryField';
import { LoadsField } from './LoadsField';
import { asTyped, blankShipment } from './shipment-form';
import { Totals } from './Totals';
import { useRowTurner } from './useRowTurner';

interface Props {
  shipment?: Shipment;
  houses: Pick<PackingHouse, 'id' | 'name' | 'regNo'>[];
}

export function ShipmentForm({ shipment, houses }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const go = useGo();
  const { opened, id, save, refusal } = useOpenedRecord(shipment, addShipment, changeShipment);
  const [initial] = useState(() =>
    opened ? asTyped(opened, format.editable) : blankShipment(houses),
  );
  const form = useSavingForm({
    schema: typedShipment,
    initial,
    save,
    refusal,
  });
  const { control } = form;
  const turner = useRowTurner(form);
  // One firm's houses often share its name.
  const options = houses.map(({ id: value, name, regNo }) => ({
    value,
    label: houses.length > 1 ? `${name} · ${regNo}` : name,
  }));

  return (
    <FormBody
      form={form}
      saveLabel={t('shipment.save')}
      onSaved={() => (opened ? go.back() : go.replace('Shipment', { id }))}
      footer={<Totals control={control} onGoTo={turner.focus} />}
    >
      <PickerField
        control={control}
        name="packingHouseId"
        label={t('shipment.house')}
        options={options}
      />
      <TextField
        control={control}
        name="buyerName"
        {...form.leadsTo('destPort')}
        label={t('shipment.buyerName')}
        autoCapitalize="words"
      />
      <CountryField control={control} />
      <TextField
        control={control}
        name="destPort"
        {...form.leadsTo('containerNo')}
        label={t('shipment.destPort')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <ContainerField control={control} {...form.leadsTo('sealNo')} />
      <TextField {...CODE_INPUT} control={control} name="sealNo" label={t('shipment.sealNo')} />
      <DateField control={control} name="plannedShipDate" label={t('shipment.plannedShipDate')} />
      <LoadsField form={form} turner={turner} />
    </FormBody>
  );
}
