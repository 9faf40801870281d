import DateTimePicker from '@react-native-community/datetimepicker';
import { localDay } from '@runut/domain/input/calendar';
import { parseISO } from 'date-fns/parseISO';
import type { ComponentType, ReactNode } from 'react';
import { Platform } from 'react-native';

export interface DatePickerProps {
  /** Days as YYYY-MM-DD. */
  value: string;
  latest?: string;
  label: string;
  onChange(day: string): void;
  onClose(): void;
  /** Puts a picker that has no dialog of its own into one of the app's. */
  inDialog(picker: ReactNode): ReactNode;
}

/** Mounted while the user is choosing a day. */
export type DatePicker = ComponentType<DatePickerProps>;

export function NativeDatePicker({ value, latest, onChange, onClose, inDialog }: DatePickerProps) {
  const range = { value: parseISO(value), maximumDate: latest ? parseISO(latest) : undefined };
  if (Platform.OS === 'ios') {
    return inDialog(
      <DateTimePicker
        {...range}
        display="inline"
        themeVariant="light"
        onValueChange={(_, date) => onChange(localDay(date))}
      />,
    );
  }
  return (
    <DateTimePicker
      {...range}
      onDismiss={onClose}
      onValueChange={(_, date) => {
        onClose();
        onChange(localDay(date));
      }}
    />
  );
}
