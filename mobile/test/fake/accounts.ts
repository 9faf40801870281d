import { randomUUID } from 'node:crypto';
import { credentials, passwordChange } from '@runut/domain/account/account';
import { Problem } from '@runut/domain/problem/problem';
import { validate } from '@runut/domain/problem/validate';

/** The fake's accounts and sessions. An access token lasts as long as its session. */
export function createAccounts() {
  const logins = [];
  const deletionRequests = new Map();
  let sessions = [];

  function startSession(user) {
    sessions.push({ accessToken: randomUUID(), refreshToken: randomUUID(), user });
    return sessions.at(-1);
  }

  const loginOf = ({ id }) => logins.find(({ user }) => user.id === id);
  const endSessions = (isOver) => void (sessions = sessions.filter((one) => !isOver(one)));
  const signOutEverywhere = ({ id }) => endSessions(({ user }) => user.id === id);

  return {
    signOutEverywhere,
    userOf: (tokens) => sessions.find((one) => one.accessToken === tokens?.accessToken)?.user,
    changeAccount: (user, change) => void Object.assign(loginOf(user).user, change),

    as(role, regionCode = 'ST', more = {}) {
      const id = randomUUID();
      const user = {
        id,
        email: `${id}@example.org`,
        fullName: `${role} ${id.slice(0, 4)}`,
        role,
        regionCode,
        active: true,
        mustChangePassword: false,
        ...more,
      };
      logins.push({ user, password: randomUUID() });
      return { ...startSession(user), ...logins.at(-1), user: { ...user } };
    },

    publicCalls: {
      ping: () => undefined,
      signIn(typed) {
        const { email, password } = validate(credentials, typed);
        const login = logins.find((one) => one.user.email === email && one.password === password);
        if (!login) throw new Problem('wrong_credentials');
        return startSession(login.user);
      },
      signOut: (token) => endSessions(({ refreshToken }) => refreshToken === token),
    },

    calls: {
      changePassword(user, typed) {
        const { currentPassword, newPassword } = validate(passwordChange, typed);
        if (currentPassword !== loginOf(user).password)
          throw new Problem('invalid_input', {
            fields: { currentPassword: { code: 'wrong_password' } },
          });
        loginOf(user).password = newPassword;
        signOutEverywhere(user);
        return startSession(Object.assign(user, { mustChangePassword: false }));
      },
      requestDeletion({ id: userId }) {
        const request = {
          id: randomUUID(),
          userId,
          createdAt: new Date().toISOString(),
          status: 'open',
        };
        if (!deletionRequests.has(userId)) deletionRequests.set(userId, request);
        return deletionRequests.get(userId);
      },
      listDeletionRequests: ({ id }) =>
        deletionRequests.has(id) ? [deletionRequests.get(id)] : [],
    },
  };
}
