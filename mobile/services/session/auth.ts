import type { Credentials, PasswordChange, SignedIn, User } from '@runut/domain/account/account';
import { Problem } from '@runut/domain/problem/problem';
import type { Services } from '../services';
import type { SyncStatus } from '../sync/sync';
import { openSession, type Session } from './session';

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

  async function open(first: SignedIn) {
    let signedIn = first;
    let isOpen = true;

    // A reply can arrive after its session has ended, and must then change nothing.
    async function keep(change: Partial<SignedIn>): Promise<void> {
      if (!isOpen) return;
      signedIn = { ...signedIn, ...change };
      await secrets.set(SIGN_IN_KEY, JSON.stringify({ apiUrl, signedIn }));
      if (change.user) listeners.onUser(change.user);
    }

    async function end(cause: 'asked' | 'expired'): Promise<void> {
      if (!isOpen) return;
      isOpen = false;
      session.sync.stop();
      await secrets.remove(SIGN_IN_KEY);
      active = undefined;
      listeners.onSignedOut(cause);
      // Offline, the token cannot be revoked; it is gone from the phone and lapses by itself.
      if (cause === 'asked') session.api.signOut(signedIn.refreshToken).catch(() => undefined);
      await session.db.close();
    }

    const session: Session = await openSession(services, {
      user: () => signedIn.user,
      tokens: { current: () => signedIn, replace: keep, expire: () => void end('expired') },
      async onUser(user) {
        if (JSON.stringify(user) !== JSON.stringify(signedIn.user)) await keep({ user });
      },
      onStatus(status) {
        if (isOpen) listeners.onStatus(status);
      },
      onRecords: listeners.onRecords,
    });
    return { session, keep, end };
  }

  async function begin(signedIn: SignedIn): Promise<void> {
    const opened = (active = await open(signedIn));
    await opened.keep(signedIn);
    void opened.session.sync.now();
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
      } | null;
      if (kept?.apiUrl === apiUrl) await begin(kept.signedIn);
    },
    signIn: async (credentials: Credentials) => begin(await services.connect().signIn(credentials)),
    async changePassword(change: PasswordChange): Promise<void> {
      const { session, keep } = current();
      await keep(await session.api.changePassword(change));
    },
    signOut: () => current().end('asked'),
  };
}
