import type { AccountFields, User } from '@runut/domain/account/account';
import { Problem } from '@runut/domain/problem/problem';
import sql from 'sql-template-tag';
import { recordAudit } from '../audit/queries';
import { endSessionsOf } from '../auth/queries';
import type { Database, Queryable } from '../database/database';
import { orNotFound } from '../records/resource';
import { lockAccount } from './directory';
import { updateUser } from './queries';
import { createAccount, setPassword } from './service';
import { issuePassword } from './temporary-password';

/** What a person is handed, once, to sign in with. */
export type PasswordSlip = AccountFields & { password: string };

const SYSADMINS = sql`SELECT FROM users WHERE role = 'sysadmin' AND active`;

/**
 * A transaction that is refused if it leaves no sysadmin. It locks them all first, so that of two
 * who remove each other at once, the second sees what the first did.
 */
export const keepingASysadmin = (db: Database, work: (tx: Queryable) => Promise<void>) =>
  db.transaction(async (tx) => {
    await tx.run(sql`${SYSADMINS} ORDER BY id FOR NO KEY UPDATE`);
    await work(tx);
    if (!(await tx.exists(SYSADMINS))) throw new Problem('last_sysadmin');
  });

export async function openAccount(db: Database, actorId: string, fields: AccountFields) {
  const password = await issuePassword();
  const user = await db.transaction((tx) => createAccount(tx, actorId, { ...fields, ...password }));
  return { ...user, password: password.text };
}

export async function resetPassword(db: Database, actorId: string, id: string) {
  const password = await issuePassword();
  const user = await db.transaction(async (tx) => {
    orNotFound(await lockAccount(tx, id));
    return setPassword(tx, actorId, id, password);
  });
  return { ...user, password: password.text };
}

type AccountChange = Partial<AccountFields & Pick<User, 'active'>>;

export const changeAccount = (db: Database, actorId: string, id: string, change: AccountChange) =>
  keepingASysadmin(db, async (tx) => {
    const before = orNotFound(await lockAccount(tx, id));
    const after = await updateUser(tx, { ...before, ...change });
    if (!after) return;
    if (!after.active) await endSessionsOf(tx, id);
    await recordAudit(tx, { actorId, action: 'edit', table: 'users', recordId: id, before, after });
  });

export const signOutEverywhere = (db: Database, actorId: string, id: string) =>
  db.transaction(async (tx) => {
    orNotFound(await lockAccount(tx, id));
    await endSessionsOf(tx, id);
    await recordAudit(tx, { actorId, action: 'sign_out', table: 'users', recordId: id });
  });
