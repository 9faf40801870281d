import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Keyboard, Pressable, View } from 'react-native';
import { useFormat } from '../../../i18n/useFormat';
import { useOrchardQuery } from '../../../store/records';
import { Field, type FieldProps } from '../../ui/form/Field';
import { causeOf } from '../../ui/form/useSavingForm';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { OrchardChooser } from '../orchards/OrchardChooser';

/** Holds an orchard's id. It shows the GACC number too, as two orchards can share a name. */
export function OrchardField<Values extends FieldValues, Clean>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Clean>) {
  const format = useFormat();
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const [isChoosing, setChoosing] = useState(false);
  const { data: orchard } = useOrchardQuery(field.value);

  return (
    <Field focusRef={ref} label={label} hint={hint} cause={causeOf(fieldState.error)}>
      <Pressable
        role="button"
        aria-label={`${label}: ${orchard?.name ?? ''}`}
        onPress={() => {
          Keyboard.dismiss();
          setChoosing(true);
        }}
        className="min-h-16 flex-1 flex-row items-center gap-2 py-2 pl-5 pr-4 active:opacity-60"
      >
        <View className="flex-1">
          <Text variant="strong">{orchard?.name}</Text>
          <Text variant="small" color="muted">
            {orchard && format.orchard(orchard)}
          </Text>
        </View>
        <Icon name="chevron-down" color="muted" />
      </Pressable>
      {isChoosing && (
        <OrchardChooser onChoose={field.onChange} onClose={() => setChoosing(false)} />
      )}
    </Field>
  );
}
