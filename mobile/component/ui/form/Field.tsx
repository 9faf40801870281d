import type { Cause } from '@runut/domain/problem/problem';
import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { useFormat } from '../../../i18n/useFormat';
import { Text } from '../Text';
import { useReveal, type FocusRef } from '../useReveal';

/** What every form field takes. */
export interface FieldProps<Values extends FieldValues, Clean> {
  control: Control<Values, unknown, Clean>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

interface Props {
  label: string;
  hint?: string;
  cause?: Cause;
  isFocused?: boolean;
  /** The form's ref, for a field with no text input to give it to. */
  focusRef?: FocusRef;
  /** What is inside the pill. */
  children: ReactNode;
}

/** A pill with its label above, and its error or hint below. */
export function Field({ label, hint, cause, isFocused = false, focusRef, children }: Props) {
  const format = useFormat();
  const { view } = useReveal(focusRef);
  const resting = isFocused ? 'border-ink bg-white' : 'border-field bg-field';
  return (
    <View ref={view} className="gap-1.5">
      <Text variant="label" color="muted">
        {label}
      </Text>
      <View
        className={`min-h-[50px] flex-row items-center overflow-hidden rounded-[25px] border ${cause ? 'border-bad bg-white' : resting}`}
      >
        {children}
      </View>
      {cause && (
        <Text role="alert" aria-live="polite" variant="small" color="bad" className="px-3">
          {format.failure(cause)}
        </Text>
      )}
      {!cause && hint !== undefined && (
        <Text variant="small" color="muted" className="px-3">
          {hint}
        </Text>
      )}
    </View>
  );
}
