import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, Pressable } from 'react-native';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Field, type FieldProps } from './Field';
import { causeOf } from './useSavingForm';

// The system's own control lies unseen over the pill, so a tap opens its list. TalkBack skips a
// view whose opacity is 0.
const OVER_THE_PILL = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  opacity: Platform.OS === 'android' ? 0.01 : 0,
} as const;

interface Props<Values extends FieldValues, Clean> extends FieldProps<Values, Clean> {
  options: readonly { value: string; label: string }[];
  disabled?: boolean;
}

export function PickerField<Values extends FieldValues, Clean>({
  control,
  name,
  label,
  hint,
  options,
  disabled = false,
}: Props<Values, Clean>) {
  const { t } = useTranslation();
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const [isOpen, setOpen] = useState(false);
  const chosen = options.find(({ value }) => value === field.value);
  // On iOS the control is a wheel with no list of its own to open.
  const isWheel = Platform.OS === 'ios';

  const picker = (
    <Picker<string>
      accessibilityLabel={label}
      prompt={label}
      enabled={!disabled}
      selectedValue={field.value}
      onValueChange={field.onChange}
      style={!isWheel && OVER_THE_PILL}
    >
      {[...(chosen ? [] : [{ value: '', label: t('common.choose') }]), ...options].map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );

  return (
    <Field focusRef={ref} label={label} hint={hint} cause={causeOf(fieldState.error)}>
      <Text aria-hidden color={chosen && !disabled ? 'ink' : 'muted'} className="flex-1 py-3 pl-5">
        {chosen?.label ?? t('common.choose')}
      </Text>
      <Text aria-hidden className="px-4">
        <Icon name={disabled ? 'lock-outline' : 'chevron-down'} color="muted" />
      </Text>
      {isWheel ? (
        <Pressable
          role="button"
          aria-label={label}
          aria-valuetext={chosen?.label}
          disabled={disabled}
          onPress={() => {
            Keyboard.dismiss();
            setOpen(true);
          }}
          className="absolute inset-0"
        />
      ) : (
        picker
      )}
      {isOpen && (
        <Dialog
          title={label}
          onClose={() => setOpen(false)}
          actions={<Button label={t('common.done')} onPress={() => setOpen(false)} />}
        >
          {picker}
        </Dialog>
      )}
    </Field>
  );
}
