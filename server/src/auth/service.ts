import type {
  Credentials,
  PasswordChange,
  SignedIn,
  Tokens,
  User,
} from '@runut/domain/account/account';
import { Problem } from '@runut/domain/problem/problem';
import type { Database, Queryable } from '../database/database';
import { findActiveLogin } from '../users/queries';
import { setPassword } from '../users/service';
import { hashPassword, passwordMatches, UNMATCHABLE_HASH } from './passwords';
import {
  findUserByToken,
  insertSession,
  issueToken,
  lockSessionOf,
  retireTokensBefore,
} from './queries';

/** The account that these credentials open, if any. */
export async function checkCredentials(
  db: Database,
  { email, password }: Credentials,
): Promise<User | undefined> {
  const login = await findActiveLogin(db, email);
  const matches = await passwordMatches(password, login?.passwordHash ?? UNMATCHABLE_HASH);
  if (!login || !matches) return undefined;
  const { passwordHash: _hash, ...user } = login;
  return user;
}

const issueTokens = async (tx: Queryable, sessionId: string, parent?: string): Promise<Tokens> => ({
  accessToken: await issueToken(tx, sessionId, 'access'),
  refreshToken: await issueToken(tx, sessionId, 'refresh', parent),
});

export async function startSession(tx: Queryable, user: User): Promise<SignedIn> {
  return { ...(await issueTokens(tx, await insertSession(tx, user.id))), user };
}

export async function signIn(db: Database, credentials: Credentials): Promise<SignedIn> {
  const user = await checkCredentials(db, credentials);
  if (!user) throw new Problem('wrong_credentials');
  return db.transaction((tx) => startSession(tx, user));
}

export const refresh = (db: Database, refreshToken: string): Promise<Tokens> =>
  db.transaction(async (tx) => {
    const session = await lockSessionOf(tx, refreshToken);
    if (!session || !(await findUserByToken(tx, 'refresh', refreshToken))) {
      throw new Problem('signed_out');
    }
    await retireTokensBefore(tx, session.id, refreshToken);
    return issueTokens(tx, session.id, refreshToken);
  });

/** Ends every session of the account and starts a new one for the caller. */
export async function changePassword(
  db: Database,
  user: User,
  change: PasswordChange,
): Promise<SignedIn> {
  if (!(await checkCredentials(db, { email: user.email, password: change.currentPassword }))) {
    throw new Problem('invalid_input', { fields: { currentPassword: { code: 'wrong_password' } } });
  }
  const password = {
    passwordHash: await hashPassword(change.newPassword),
    mustChangePassword: false,
  };
  return db.transaction(async (tx) =>
    startSession(tx, await setPassword(tx, user.id, user.id, password)),
  );
}
