import { skipToken } from '@reduxjs/toolkit/query';
import { packingHouseFields, type PackingHouse } from '@runut/domain/packing-house/packing-house';
import { useTranslation } from 'react-i18next';
import type { Params } from '../../../routes/params';
import { useGo } from '../../../routes/useGo';
import { addHouse, changeHouse } from '../../../services/records/packing-houses';
import { useHouseQuery } from '../../../store/records';
import { placeOf, withPlace } from '../../common/location/place-form';
import { PlaceField } from '../../common/location/PlaceField';
import { Loaded } from '../../ui/feedback/Loaded';
import { FormBody } from '../../ui/form/FormBody';
import { CODE_INPUT, TextField } from '../../ui/form/TextField';
import { useOpenedRecord } from '../../ui/form/useOpenedRecord';
import { useSavingForm } from '../../ui/form/useSavingForm';
import { Screen } from '../../ui/Screen';

const schema = withPlace(packingHouseFields);

function HouseForm({ house }: { house?: PackingHouse }) {
  const { t } = useTranslation();
  const go = useGo();
  const { opened, save, refusal } = useOpenedRecord(house, addHouse, changeHouse);
  const form = useSavingForm({
    schema,
    initial: {
      name: opened?.name ?? '',
      regNo: opened?.regNo ?? '',
      addressText: opened?.addressText ?? '',
      contactName: opened?.contactName ?? '',
      place: placeOf(opened),
    },
    save,
    refusal,
  });
  const { control } = form;

  return (
    <FormBody form={form} saveLabel={t('houses.save')} onSaved={go.back}>
      <TextField
        control={control}
        name="name"
        {...form.leadsTo('regNo')}
        label={t('houses.name')}
        autoCapitalize="words"
      />
      <TextField
        {...CODE_INPUT}
        control={control}
        name="regNo"
        {...form.leadsTo('addressText')}
        label={t('houses.regNo')}
        hint={t('houses.onLabels')}
      />
      <TextField multiline control={control} name="addressText" label={t('houses.address')} />
      <TextField
        control={control}
        name="contactName"
        label={t('houses.contactName')}
        autoCapitalize="words"
      />
      <PlaceField control={control} name="place" />
    </FormBody>
  );
}

export function HouseFormScreen({ id }: Params['HouseForm']) {
  const { t } = useTranslation();
  const query = useHouseQuery(id ?? skipToken);
  return (
    <Screen title={t(id ? 'houses.edit' : 'houses.add')}>
      {id ? <Loaded query={query}>{(house) => <HouseForm house={house} />}</Loaded> : <HouseForm />}
    </Screen>
  );
}
