import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/useFormat';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { PasswordFields } from '../profile/PasswordFields';
import { usePasswordForm } from '../profile/usePasswordForm';
import { Gate } from './Gate';

export function FirstPasswordScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const form = usePasswordForm();
  return (
    <Gate title={t('password.firstTitle')} lead={t('password.firstLead')}>
      <PasswordFields form={form} currentLabel={t('password.temporary')} />
      {form.failure && <Notice tone="bad" text={format.failure(form.failure)} />}
      <Button label={t('password.save')} busy={form.isSaving} onPress={form.submit} />
    </Gate>
  );
}
