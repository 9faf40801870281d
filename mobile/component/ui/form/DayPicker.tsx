import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../app/context';
import type { DatePickerProps } from '../../../services/device/date-picker';
import { Button } from '../Button';
import { Dialog } from '../Dialog';

/** The phone's calendar, open while this is mounted. */
export function DayPicker(props: Omit<DatePickerProps, 'inDialog'>) {
  const { t } = useTranslation();
  const { DatePicker } = useDevice();
  const done = <Button label={t('common.done')} onPress={props.onClose} />;
  return (
    <DatePicker
      {...props}
      inDialog={(picker) => (
        <Dialog title={props.label} onClose={props.onClose} actions={done}>
          {picker}
        </Dialog>
      )}
    />
  );
}
