import { skipToken } from '@reduxjs/toolkit/query';
import { readDecimal, typed } from '@runut/domain/input/numbers';
import { COMMODITIES, COMMODITY_NAMES } from '@runut/domain/orchard/commodity';
import { orchardFields, type Orchard } from '@runut/domain/orchard/orchard';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useFormat } from '../../../i18n/useFormat';
import type { Params } from '../../../routes/params';
import { useGo } from '../../../routes/useGo';
import { addOrchard, changeOrchard } from '../../../services/records/orchards';
import { useOrchardHarvestQuery } from '../../../store/orchards';
import { useOrchardQuery } from '../../../store/records';
import { placeOf, withPlace } from '../../common/location/place-form';
import { PlaceField } from '../../common/location/PlaceField';
import { Loaded } from '../../ui/feedback/Loaded';
import { FormBody } from '../../ui/form/FormBody';
import { NumberField } from '../../ui/form/NumberField';
import { PickerField } from '../../ui/form/PickerField';
import { CODE_INPUT, TextField } from '../../ui/form/TextField';
import { useOpenedRecord } from '../../ui/form/useOpenedRecord';
import { useSavingForm } from '../../ui/form/useSavingForm';
import { Screen } from '../../ui/Screen';

const schema = z.preprocess(
  // Text left in the hidden field must not refuse the form where nobody can see why.
  (values: { commodity: string }) =>
    values.commodity === 'other' ? values : { ...values, commodityOther: '' },
  withPlace(orchardFields.extend({ areaHa: typed(readDecimal, orchardFields.shape.areaHa) })),
);

function OrchardForm({ orchard }: { orchard?: Orchard }) {
  const { t } = useTranslation();
  const format = useFormat();
  const go = useGo();
  const { opened, id, save, refusal } = useOpenedRecord(orchard, addOrchard, changeOrchard);
  const hasLots = Boolean(useOrchardHarvestQuery(id).data?.lotCount);
  const form = useSavingForm({
    schema,
    initial: {
      name: opened?.name ?? '',
      gaccRegNo: opened?.gaccRegNo ?? '',
      commodity: opened?.commodity ?? '',
      commodityOther: opened?.commodityOther ?? '',
      areaHa: opened ? format.editable(opened.areaHa) : '',
      ownerName: opened?.ownerName ?? '',
      ownerIdNo: opened?.ownerIdNo ?? '',
      place: placeOf(opened),
    },
    save,
    refusal,
  });
  const { control } = form;
  const isOther = useWatch({ control, name: 'commodity' }) === 'other';

  return (
    <FormBody
      form={form}
      saveLabel={t('orchards.save')}
      onSaved={opened ? go.back : () => go.replace('Orchard', { id })}
    >
      <TextField
        control={control}
        name="name"
        {...form.leadsTo('gaccRegNo')}
        label={t('orchards.name')}
        autoCapitalize="words"
      />
      <TextField
        {...CODE_INPUT}
        control={control}
        name="gaccRegNo"
        label={t('orchards.gaccRegNo')}
        hint={t('orchards.gaccHint')}
      />
      <PickerField
        control={control}
        name="commodity"
        label={t('orchards.commodity')}
        options={COMMODITIES.map((value) => ({
          value,
          label: COMMODITY_NAMES[value][format.language],
        }))}
        disabled={hasLots}
        hint={hasLots ? format.failure({ code: 'commodity_fixed' }) : undefined}
      />
      {isOther && (
        <TextField
          control={control}
          name="commodityOther"
          {...form.leadsTo('areaHa')}
          label={t('orchards.commodityOther')}
          hint={t('orchards.commodityOtherHint')}
        />
      )}
      <NumberField
        control={control}
        name="areaHa"
        {...form.leadsTo('ownerName')}
        label={t('orchards.area')}
        unit={t('orchards.hectares')}
      />
      <TextField
        control={control}
        name="ownerName"
        {...form.leadsTo('ownerIdNo')}
        label={t('orchards.ownerName')}
        autoCapitalize="words"
      />
      <TextField
        {...CODE_INPUT}
        control={control}
        name="ownerIdNo"
        label={t('orchards.ownerIdNo')}
        hint={t('orchards.ownerIdNoHint')}
        autoComplete="off"
      />
      <PlaceField control={control} name="place" />
    </FormBody>
  );
}

export function OrchardFormScreen({ id }: Params['OrchardForm']) {
  const { t } = useTranslation();
  const query = useOrchardQuery(id ?? skipToken);
  return (
    <Screen title={t(id ? 'orchards.edit' : 'orchards.add')}>
      {id ? (
        <Loaded query={query}>{(orchard) => <OrchardForm orchard={orchard} />}</Loaded>
      ) : (
        <OrchardForm />
      )}
    </Screen>
  );
}
