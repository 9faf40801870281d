import { passwordTypedTwice } from '@runut/domain/account/account';
import { useRuntime } from '../../../app/context';
import { useSavingForm } from '../../ui/form/useSavingForm';

export function usePasswordForm() {
  const { auth } = useRuntime();
  return useSavingForm({
    schema: passwordTypedTwice,
    initial: { currentPassword: '', newPassword: '', repeatedPassword: '' },
    save: ({ repeatedPassword, ...change }) => auth.changePassword(change),
  });
}
