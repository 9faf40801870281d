import type { DatePickerProps } from '@runut/mobile/services/device/date-picker';

export const BrowserDatePicker = ({ value, latest, label, onChange, inDialog }: DatePickerProps) =>
  inDialog(
    <input
      type="date"
      required
      aria-label={label}
      defaultValue={value}
      min="2000-01-01"
      max={latest ?? '2099-12-31'}
      onChange={({ target }) => {
        if (target.validity.valid) onChange(target.value);
      }}
      style={{ padding: 14, borderRadius: 25, border: '1px solid' }}
    />,
  );
