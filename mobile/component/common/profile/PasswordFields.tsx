import { MIN_PASSWORD_LENGTH } from '@runut/domain/account/account';
import { useTranslation } from 'react-i18next';
import { PasswordField } from '../../ui/form/PasswordField';
import type { usePasswordForm } from './usePasswordForm';

interface Props {
  form: ReturnType<typeof usePasswordForm>;
  currentLabel: string;
}

export function PasswordFields({ form, currentLabel }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={currentLabel}
        autoComplete="current-password"
        {...form.leadsTo('newPassword')}
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label={t('password.new')}
        hint={t('password.hint', { min: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
        {...form.leadsTo('repeatedPassword')}
      />
      <PasswordField
        control={form.control}
        name="repeatedPassword"
        label={t('password.repeat')}
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
    </>
  );
}
