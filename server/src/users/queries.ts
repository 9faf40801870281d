import type { AccountFields, User } from '@runut/domain/account/account';
import sql from 'sql-template-tag';
import type { Queryable } from '../database/database';

export const USER_COLUMNS = sql`
  users.id, users.email, users.full_name AS "fullName", users.role,
  users.region_code AS "regionCode", users.active,
  users.must_change_password AS "mustChangePassword"`;

export interface Password {
  passwordHash: string;
  mustChangePassword: boolean;
}

export type NewAccount = AccountFields & Password;

export const insertUser = (tx: Queryable, account: NewAccount) =>
  tx.one<User>(sql`
    INSERT INTO users (email, full_name, role, region_code, password_hash, must_change_password)
    VALUES (${account.email}, ${account.fullName}, ${account.role}, ${account.regionCode},
            ${account.passwordHash}, ${account.mustChangePassword})
    RETURNING ${USER_COLUMNS}`);

export const findActiveLogin = (db: Queryable, email: string) =>
  db.first<User & { passwordHash: string }>(sql`
    SELECT ${USER_COLUMNS}, password_hash AS "passwordHash" FROM users
    WHERE email = ${email} AND active`);

export const updatePassword = (tx: Queryable, userId: string, password: Password) =>
  tx.one<User>(sql`
    UPDATE users
    SET password_hash = ${password.passwordHash}, must_change_password = ${password.mustChangePassword}
    WHERE id = ${userId} RETURNING ${USER_COLUMNS}`);

/** Undefined when the account already was so. */
export function updateUser(tx: Queryable, user: User) {
  const columns = sql`(email, full_name, role, region_code, active)`;
  const values = sql`(${user.email}, ${user.fullName}, ${user.role}, ${user.regionCode}, ${user.active})`;
  return tx.first<User>(sql`
    UPDATE users SET ${columns} = ${values} WHERE id = ${user.id} AND ${columns} <> ${values}
    RETURNING ${USER_COLUMNS}`);
}
