import type { SignedIn } from '@runut/domain/account/account';
import { hashPassword } from '@runut/server/auth/passwords';
import type { Context } from '@runut/server/context';
import { createAccount } from '@runut/server/users/service';
import type { DemoLogin } from './logins';

/** Posts JSON or a form as one user, and gives the reply. */
export type Post = <Reply = { id: string }>(path: string, body: object) => Promise<Reply>;

const poster =
  (serverUrl: string, headers: Record<string, string> = {}): Post =>
  async <Reply>(path: string, body: object) => {
    const response = await fetch(serverUrl + path, {
      method: 'POST',
      headers,
      body:
        body instanceof FormData
          ? body
          : new Blob([JSON.stringify(body)], { type: 'application/json' }),
    });
    if (!response.ok) throw new Error(`POST ${path}: ${await response.text()}`);
    return (await response.json()) as Reply;
  };

export async function addAccount({ db }: Context, { password, ...fields }: DemoLogin) {
  const passwordHash = await hashPassword(password);
  await db.transaction((tx) =>
    createAccount(tx, null, { ...fields, passwordHash, mustChangePassword: false }),
  );
}

export async function signIn(serverUrl: string, { email, password }: DemoLogin): Promise<Post> {
  const { accessToken } = await poster(serverUrl)<SignedIn>('/auth/login', { email, password });
  return poster(serverUrl, { authorization: `Bearer ${accessToken}` });
}
