import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeDatePicker } from './date-picker';

test('the calendar gives the local day that was tapped, whatever renders meanwhile', async () => {
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockReturnValue(undefined);
  jest.spyOn(DateTimePickerAndroid, 'dismiss').mockResolvedValue(true);
  const inDialog = jest.fn(() => null);
  const picker = (onChange) => (
    <NativeDatePicker value="2026-09-15" onClose={jest.fn()} {...{ onChange, inDialog }} />
  );

  const onChange = jest.fn();
  const { rerender } = await render(picker(jest.fn()));
  await rerender(picker(onChange));

  const isAndroid = Platform.OS === 'android';
  expect(open).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
  const calendar = isAndroid ? open.mock.lastCall[0] : inDialog.mock.lastCall[0].props;
  expect(calendar.value).toEqual(new Date(2026, 8, 15));
  calendar.onValueChange({}, new Date(2026, 8, 14, 23, 59));
  expect(onChange).toHaveBeenCalledWith('2026-09-14');
});
