import { typedSerial } from '@runut/domain/label/serial';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { CODE_INPUT, TextField } from '../../ui/form/TextField';
import { useSavingForm } from '../../ui/form/useSavingForm';

const schema = z.object({ serial: typedSerial });

interface Props {
  onSerial: (serial: string) => void;
  onClose: () => void;
}

/** For a label whose code is torn or wet. */
export function SerialDialog({ onSerial, onClose }: Props) {
  const { t } = useTranslation();
  const { control, submit } = useSavingForm({
    schema,
    initial: { serial: '' },
    save: ({ serial }) => onSerial(serial),
  });
  return (
    <Dialog
      title={t('scan.type')}
      onClose={onClose}
      actions={
        <>
          <Button label={t('scan.check')} onPress={submit} />
          <Button kind="outline" label={t('common.cancel')} onPress={onClose} />
        </>
      }
    >
      <TextField
        control={control}
        name="serial"
        label={t('scan.serial')}
        hint={t('scan.serialHint')}
        autoFocus
        onSubmitEditing={submit}
        {...CODE_INPUT}
      />
    </Dialog>
  );
}
