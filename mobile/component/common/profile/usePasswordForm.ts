import { passwordChange } from '@runut/domain/account/account';
import { refuse } from '@runut/domain/problem/validate';
import { z } from 'zod';
import { useRuntime } from '../../../app/context';
import { useSavingForm } from '../../ui/form/useSavingForm';

// Only an administrator can reset a password, so a slip of the thumb must not become one.
const typedTwice = passwordChange
  .safeExtend({ repeated: z.string() })
  .superRefine(({ newPassword, repeated }, context) => {
    if (repeated !== newPassword) refuse(context, { code: 'passwords_differ' }, ['repeated']);
  });

export function usePasswordForm() {
  const { auth } = useRuntime();
  return useSavingForm({
    schema: typedTwice,
    initial: { currentPassword: '', newPassword: '', repeated: '' },
    save: ({ repeated, ...change }) => auth.changePassword(change),
  });
}
