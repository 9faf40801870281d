import { accountFields, type User } from '@runut/domain/account/account';
import { recordAudit } from '../audit/queries';
import { endSessionsOf } from '../auth/queries';
import type { Queryable } from '../database/database';
import { pick } from '../records/pick';
import { insertUser, updatePassword, type NewAccount, type Password } from './queries';

export async function createAccount(
  tx: Queryable,
  actorId: string | null,
  account: NewAccount,
): Promise<User> {
  const user = await insertUser(tx, account);
  const after = pick(user, accountFields.keyof().options);
  await recordAudit(tx, { actorId, action: 'create', table: 'users', recordId: user.id, after });
  return user;
}

/** Sets a password and signs the account out everywhere. */
export async function setPassword(
  tx: Queryable,
  actorId: string | null,
  userId: string,
  password: Password,
): Promise<User> {
  const user = await updatePassword(tx, userId, password);
  await endSessionsOf(tx, userId);
  await recordAudit(tx, { actorId, action: 'set_password', table: 'users', recordId: userId });
  return user;
}
