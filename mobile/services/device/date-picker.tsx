import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { localDay } from '@runut/domain/input/calendar';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, type ComponentType, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { COLORS } from '../../constants/theme';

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

const rangeOf = ({ value, latest }: DatePickerProps) => ({
  value: parseISO(value),
  maximumDate: latest ? parseISO(latest) : undefined,
});

const IosDatePicker = (props: DatePickerProps) =>
  props.inDialog(
    <DateTimePicker
      {...rangeOf(props)}
      display="inline"
      themeVariant="light"
      accentColor={COLORS.plum}
      // It has a fixed width, and on most phones needs some of the dialog's padding.
      style={{ alignSelf: 'center' }}
      onValueChange={(_, date) => props.onChange(localDay(date))}
    />,
  );

// The library's component opens the dialog anew at each render, which undoes the day just tapped.
function AndroidDatePicker(props: DatePickerProps) {
  const range = useEffectEvent(() => rangeOf(props));
  const close = useEffectEvent((date?: Date) => {
    props.onClose();
    if (date) props.onChange(localDay(date));
  });
  useEffect(() => {
    DateTimePickerAndroid.open({
      ...range(),
      onDismiss: () => close(),
      onValueChange: (_, date) => close(date),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

export const NativeDatePicker = Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;
