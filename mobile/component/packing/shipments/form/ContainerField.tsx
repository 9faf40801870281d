import {
  containerNo,
  expectedCheckDigit,
  hasValidCheckDigit,
} from '@runut/domain/shipment/container';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View, type TextInputProps } from 'react-native';
import { CODE_INPUT, TextField } from '../../../ui/form/TextField';
import { Notice } from '../../../ui/Notice';
import type { ShipmentControl } from './shipment-form';

/** Warns of a wrong check digit as soon as the number is whole. */
export function ContainerField({
  control,
  ...input
}: TextInputProps & { control: ShipmentControl }) {
  const { t } = useTranslation();
  const { data: container } = containerNo.safeParse(useWatch({ control, name: 'containerNo' }));
  return (
    <View className="gap-2">
      <TextField
        {...CODE_INPUT}
        {...input}
        control={control}
        name="containerNo"
        label={t('shipment.containerNo')}
        hint={container ? undefined : t('shipment.containerHint')}
      />
      {container !== undefined && !hasValidCheckDigit(container) && (
        <View role="alert">
          <Notice
            tone="warn"
            title={t('shipment.checkDigit')}
            text={t('shipment.checkDigitBody', { digit: expectedCheckDigit(container) })}
          />
        </View>
      )}
    </View>
  );
}
