import { quickFill, type QuickFill } from '@runut/domain/shipment/loading';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/Button';
import { Chips } from '../../../ui/Chips';
import { Dialog } from '../../../ui/Dialog';
import { NumberField } from '../../../ui/form/NumberField';
import { useSavingForm } from '../../../ui/form/useSavingForm';

interface Props {
  /** Some boxes or weights are there already. */
  hasTyped: boolean;
  onFill(fill: QuickFill): Promise<void>;
  onClose: () => void;
}

export function QuickFillDialog({ hasTyped, onFill, onClose }: Props) {
  const { t } = useTranslation();
  const { control, submit } = useSavingForm({
    schema: quickFill,
    initial: { kgPerBox: '', boxes: '', keepsTyped: true },
    save: onFill,
  });
  const { field: keepsTyped } = useController({ control, name: 'keepsTyped' });
  return (
    <Dialog
      title={t('loading.fill')}
      onClose={onClose}
      actions={
        <>
          <Button label={t('loading.fillYes')} onPress={submit} />
          <Button kind="outline" label={t('common.cancel')} onPress={onClose} />
        </>
      }
    >
      <NumberField
        control={control}
        name="kgPerBox"
        label={t('loading.kgPerBox')}
        unit={t('lots.kg')}
      />
      <NumberField
        control={control}
        name="boxes"
        label={t('loading.boxesEach')}
        hint={t('loading.boxesEachHint')}
        inputMode="numeric"
      />
      {hasTyped && (
        <Chips
          label={t('loading.fillWhich')}
          options={[
            { value: true, label: t('loading.fillEmpty') },
            { value: false, label: t('loading.fillAll') },
          ]}
          value={keepsTyped.value}
          onChange={keepsTyped.onChange}
        />
      )}
    </Dialog>
  );
}
