import type { Credentials, PasswordChange, SignedIn, User } from '@runut/domain/account/account';
import { Problem } from '@runut/domain/problem/problem';
import type { Services } from '../services';
import type { SyncStatus } from '../sync/sync';
import { takeTurns } from '../turns';
import { openSession, type Session } from './session';
import { recogniseUser, type UserIds } from './user-ids';

const SIGN_IN_KEY = 'sign-in';

export interface AuthListeners {
  /** Someone signed in, or the server changed their account. */
  onUser(user: User): void;
  onSignedOut(cause: 'asked' | 'expired'): void;
  onStatus(status: SyncStatus): void;
  onRecords(): void;
}

export type Auth = ReturnType<typeof createAuth>;

/** Who is signed in. Ending a session leaves its database, and so its unsent work, on the phone. */
export function createAuth(services: Services, listeners: AuthListeners) {
  const { secrets } = services.device;
  const { apiUrl } = services.environment;
  let active: Awaited<ReturnType<typeof open>> | undefined;

  // Tokens that were still being written must not land after the sign-out that removes them.
  const inTurn = takeTurns();
  const store = (signedIn: SignedIn, userIds: UserIds) =>
    inTurn(() => secrets.set(SIGN_IN_KEY, JSON.stringify({ apiUrl, signedIn, userIds })));

  async function open(first: SignedIn, userIds: UserIds) {
    let signedIn = first;
    let isOpen = true;
    let isChangingPassword = false;

    // A reply can arrive after its session has ended, and must then change nothing.
    async function keep(change: Partial<SignedIn>): Promise<void> {
      if (!isOpen) return;
      signedIn = { ...signedIn, ...change };
      await store(signedIn, userIds);
      if (change.user && active?.session === session) listeners.onUser(change.user);
    }

    async function end(cause: 'asked' | 'expired'): Promise<void> {
      if (!isOpen) return;
      isOpen = false;
      session.sync.stop();
      // Offline, the token cannot be revoked; it is gone from the phone and lapses by itself.
      if (cause === 'asked') session.api.signOut(signedIn.refreshToken).catch(() => undefined);
      try {
        await inTurn(() => secrets.remove(SIGN_IN_KEY));
      } finally {
        active = undefined;
        listeners.onSignedOut(cause);
        // Whatever is under way ends at its next step, and is sent again at the next sign-in.
        await inTurn(session.db.close);
      }
    }

    // The change ends the old tokens, and a sync may hear of that before the new ones have arrived.
    async function changePassword(change: PasswordChange): Promise<void> {
      isChangingPassword = true;
      try {
        await keep(await session.api.changePassword(change));
      } finally {
        isChangingPassword = false;
      }
    }

    function expire(): void {
      if (!isChangingPassword) end('expired').catch(() => undefined);
    }

    const session: Session = await openSession(
      services,
      {
        user: () => signedIn.user,
        tokens: { current: () => signedIn, replace: keep, expire },
        async onUser(pulled) {
          // A page that was on its way during a password change still says that one is due.
          const user = { ...pulled, mustChangePassword: signedIn.user.mustChangePassword };
          if (JSON.stringify(user) !== JSON.stringify(signedIn.user)) await keep({ user });
        },
        onStatus(status) {
          if (isOpen) listeners.onStatus(status);
        },
        onRecords: listeners.onRecords,
      },
      userIds,
    );
    return { session, changePassword, end };
  }

  async function begin(signedIn: SignedIn, userIds: UserIds): Promise<void> {
    active = await open(signedIn, userIds);
    listeners.onUser(active.session.user);
    void active.session.sync.now();
  }

  function current() {
    if (!active) throw new Problem('signed_out');
    return active;
  }

  return {
    session: (): Session => current().session,
    /** Opens the last sign-in, without asking the server. */
    async resume(): Promise<void> {
      const kept = JSON.parse((await secrets.get(SIGN_IN_KEY)) ?? 'null') as {
        apiUrl: string;
        signedIn: SignedIn;
        userIds: UserIds;
      } | null;
      if (!active && kept?.apiUrl === apiUrl) await begin(kept.signedIn, kept.userIds);
    },
    async signIn(credentials: Credentials): Promise<void> {
      const signedIn = await services.connect().signIn(credentials);
      const userIds = await recogniseUser(services, signedIn);
      await store(signedIn, userIds);
      await begin(signedIn, userIds);
    },
    changePassword: (change: PasswordChange) => current().changePassword(change),
    signOut: () => current().end('asked'),
  };
}
