import { CHINA, COUNTRY_CODES } from '@runut/domain/place/countries';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../../i18n/useFormat';
import { PickerField } from '../../../ui/form/PickerField';
import type { ShipmentControl } from './shipment-form';

/** China, then every other country in the alphabet of the user's language. */
export const CountryField = memo(function CountryField({ control }: { control: ShipmentControl }) {
  const { t } = useTranslation();
  const format = useFormat();
  const options = useMemo(() => {
    const named = (value: string) => ({ value, label: format.country(value) });
    const collator = new Intl.Collator(format.language);
    const others = COUNTRY_CODES.filter((code) => code !== CHINA).map(named);
    return [named(CHINA), ...others.sort((a, b) => collator.compare(a.label, b.label))];
  }, [format]);
  return (
    <PickerField
      control={control}
      name="buyerCountry"
      label={t('shipment.buyerCountry')}
      options={options}
    />
  );
});
