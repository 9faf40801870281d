import { z } from 'zod';
import { line } from '../input/text';
import { regionCode, type RegionCode } from '../place/regions';
import { refuse } from '../problem/validate';
import { recordId } from '../record';

export const ROLES = ['operator', 'packhouse_admin', 'officer', 'sysadmin'] as const;
export type Role = (typeof ROLES)[number];

export interface User {
  id: string;
  email: string;
  fullName: string;
  role: Role;
  regionCode: RegionCode;
  active: boolean;
  /** The password was issued by an administrator, and the user has not yet chosen their own. */
  mustChangePassword: boolean;
}

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface SignedIn extends Tokens {
  user: User;
}

export interface DeletionRequest {
  id: string;
  userId: string;
  createdAt: string;
  status: 'open' | 'done';
}

export const MIN_PASSWORD_LENGTH = 8;

const typedEmail = line(254).toLowerCase();

/** An email as it is stored and compared; empty for text that cannot be stored. */
export const tidyEmail = (text: string): string => typedEmail.safeParse(text).data ?? '';

const typedPassword = z.string().min(1).max(200);
export const newPassword = typedPassword.min(MIN_PASSWORD_LENGTH);

export const credentials = z.object({ email: typedEmail, password: typedPassword });

export const refreshRequest = z.object({ refreshToken: z.string().min(1).max(200) });

export const passwordChange = z
  .object({ currentPassword: typedPassword, newPassword })
  .superRefine((change, context) => {
    if (change.currentPassword === change.newPassword) {
      refuse(context, { code: 'same_password' }, ['newPassword']);
    }
  });

/** Only an administrator can reset a password, so a slip of the finger must not become one. */
export const passwordTypedTwice = passwordChange
  .safeExtend({ repeatedPassword: z.string() })
  .superRefine((change, context) => {
    if (change.repeatedPassword !== change.newPassword) {
      refuse(context, { code: 'passwords_differ' }, ['repeatedPassword']);
    }
  });

export const accountFields = z.object({
  email: typedEmail.pipe(z.email()),
  fullName: line(100),
  role: z.enum(ROLES),
  regionCode,
});

export const deletionRequestCreate = z.object({ id: recordId.optional() });

export type Credentials = z.output<typeof credentials>;
export type PasswordChange = z.output<typeof passwordChange>;
export type AccountFields = z.output<typeof accountFields>;
