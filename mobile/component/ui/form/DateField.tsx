import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Keyboard, Pressable } from 'react-native';
import { useFormat } from '../../../i18n/useFormat';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { DayPicker } from './DayPicker';
import { Field, type FieldProps } from './Field';
import { causeOf } from './useSavingForm';

/** Holds a day as YYYY-MM-DD. */
export function DateField<Values extends FieldValues, Clean>({
  control,
  name,
  label,
  hint,
  latest,
}: FieldProps<Values, Clean> & { latest?: string }) {
  const format = useFormat();
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const [isOpen, setOpen] = useState(false);
  const day = format.date(field.value);

  function open() {
    Keyboard.dismiss();
    setOpen(true);
  }

  return (
    <Field
      focusRef={ref}
      label={label}
      hint={hint}
      cause={causeOf(fieldState.error)}
      isFocused={isOpen}
    >
      <Pressable
        role="button"
        aria-label={`${label}: ${day}`}
        onPress={open}
        className="flex-1 flex-row items-center gap-2 self-stretch py-3 pl-5 pr-4 active:opacity-60"
      >
        <Text className="flex-1">{day}</Text>
        <Icon name="calendar-blank-outline" color="muted" />
      </Pressable>
      {isOpen && (
        <DayPicker
          label={label}
          value={field.value}
          latest={latest}
          onChange={field.onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}
