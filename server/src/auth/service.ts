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
  lockLogin,
  lockSessionOf,
  retireTokensBefore,
} from './queries';
import { throttled } from './throttle';

/** Opens a session of the app's or of the console's. */
type Start<Session> = (tx: Queryable, user: User) => Promise<Session>;

/** The account that these credentials open, if any. Every password is checked here. */
async function checkCredentials(db: Database, { email, password }: Credentials, ip?: string) {
  const login = await findActiveLogin(db, email);
  const attempt = { ip, account: login?.id ?? email, passwordHash: login?.passwordHash };
  const matches = await throttled(db, attempt, () =>
    passwordMatches(password, login?.passwordHash ?? UNMATCHABLE_HASH),
  );
  return matches ? login : undefined;
}

const issueTokens = async (tx: Queryable, sessionId: string, parent?: string): Promise<Tokens> => ({
  accessToken: await issueToken(tx, sessionId, 'access'),
  refreshToken: await issueToken(tx, sessionId, 'refresh', parent),
});

export async function startSession(tx: Queryable, user: User): Promise<SignedIn> {
  return { ...(await issueTokens(tx, await insertSession(tx, user.id))), user };
}

export async function signIn<Session>(
  db: Database,
  credentials: Credentials,
  ip: string | undefined,
  start: Start<Session>,
): Promise<Session> {
  const login = await checkCredentials(db, credentials, ip);
  if (!login) throw new Problem('wrong_credentials');
  return db.transaction(async (tx) => {
    // A reset during the slow check must not be outlived by a session on the old password.
    const user = await lockLogin(tx, login);
    if (!user) throw new Problem('wrong_credentials');
    return start(tx, user);
  });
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
export async function changePassword<Session>(
  db: Database,
  { email }: User,
  change: PasswordChange,
  ip: string | undefined,
  start: Start<Session>,
): Promise<Session> {
  const login = await checkCredentials(db, { email, password: change.currentPassword }, ip);
  if (!login) {
    throw new Problem('invalid_input', { fields: { currentPassword: { code: 'wrong_password' } } });
  }
  const password = {
    passwordHash: await hashPassword(change.newPassword),
    mustChangePassword: false,
  };
  return db.transaction(async (tx) => {
    if (!(await lockLogin(tx, login))) throw new Problem('signed_out');
    return start(tx, await setPassword(tx, login.id, login.id, password));
  });
}
