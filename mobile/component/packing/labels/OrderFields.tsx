import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LabelOrder } from '../../../services/labels/parts';
import { Chips } from '../../ui/Chips';
import { NumberField } from '../../ui/form/NumberField';
import { Text } from '../../ui/Text';
import { SCOPES, SPLITS, type Choices } from './order-form';

/** How the boxes are shared among labels, and which of the labels are wanted. */
export function OrderFields({ control }: { control: Control<Choices, unknown, LabelOrder> }) {
  const { t } = useTranslation();
  const { value: split, onChange: setSplit } = useController({ control, name: 'split' }).field;
  const { value: scope, onChange: setScope } = useController({ control, name: 'scope' }).field;
  return (
    <>
      <View className="gap-1">
        <Text variant="strong">{t('labels.split.title')}</Text>
        <Chips
          label={t('labels.split.title')}
          options={SPLITS.map((value) => ({ value, label: t(`labels.split.${value}`) }))}
          value={split}
          onChange={setSplit}
        />
        {split === 'several' && (
          <NumberField
            control={control}
            name="boxesPerLabel"
            label={t('labels.boxesPerLabel')}
            inputMode="numeric"
          />
        )}
      </View>
      <View className="gap-1">
        <Text variant="strong">{t('labels.scope.title')}</Text>
        <Chips
          label={t('labels.scope.title')}
          options={SCOPES.map((value) => ({ value, label: t(`labels.scope.${value}`) }))}
          value={scope}
          onChange={setScope}
        />
        {scope === 'range' && (
          <View className="flex-row gap-3">
            {(['boxFrom', 'boxTo'] as const).map((name) => (
              <View key={name} className="flex-1">
                <NumberField
                  control={control}
                  name={name}
                  label={t(`labels.${name}`)}
                  inputMode="numeric"
                />
              </View>
            ))}
          </View>
        )}
      </View>
    </>
  );
}
