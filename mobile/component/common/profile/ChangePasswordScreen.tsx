import { useTranslation } from 'react-i18next';
import { useGo } from '../../../routes/useGo';
import { useFeedback } from '../../ui/feedback/FeedbackProvider';
import { FormBody } from '../../ui/form/FormBody';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { PasswordFields } from './PasswordFields';
import { usePasswordForm } from './usePasswordForm';

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const go = useGo();
  const form = usePasswordForm();

  function leave() {
    toast(t('password.changed'));
    go.back();
  }

  return (
    <Screen title={t('password.title')}>
      <FormBody form={form} saveLabel={t('password.save')} onSaved={leave}>
        <PasswordFields form={form} currentLabel={t('password.current')} />
        <Notice tone="quiet" text={t('password.otherPhones')} />
      </FormBody>
    </Screen>
  );
}
