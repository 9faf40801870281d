import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { COLORS } from '../../../constants/theme';
import { Field, type FieldProps } from './Field';
import { causeOf } from './useSavingForm';

export interface TextFieldProps<Values extends FieldValues, Clean>
  extends FieldProps<Values, Clean>, TextInputProps {
  /** A unit or a button at the end of the pill. */
  trailing?: ReactNode;
}

/** For a registration, container or seal number. */
export const CODE_INPUT = { autoCapitalize: 'characters', autoCorrect: false } as const;

// iOS thins this colour itself. Android paints it as it is, and plum would hide the selected text.
const SELECTION_COLOR = Platform.OS === 'ios' ? COLORS.plum : `${COLORS.plum}40`;

export function TextField<Values extends FieldValues, Clean>({
  control,
  name,
  label,
  hint,
  trailing,
  ...input
}: TextFieldProps<Values, Clean>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [isFocused, setFocused] = useState(false);
  return (
    <Field label={label} hint={hint} cause={causeOf(fieldState.error)} isFocused={isFocused}>
      <TextInput
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onBlur();
        }}
        placeholderTextColor={COLORS.muted}
        cursorColor={COLORS.plum}
        selectionHandleColor={COLORS.plum}
        selectionColor={SELECTION_COLOR}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        className={`min-w-0 flex-1 self-stretch px-5 py-3 text-[16px] text-ink outline-none ${input.multiline ? 'min-h-24' : ''}`}
        {...input}
      />
      {trailing}
    </Field>
  );
}
