import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import type { User } from '@runut/domain/account/account';
import { may } from '@runut/domain/account/permissions';
import { Problem } from '@runut/domain/problem/problem';
import type { Request, Response } from 'express';
import { findUserByToken, insertSession, issueToken } from '../auth/queries';
import type { Queryable } from '../database/database';
import { fieldsOf } from './forms';
import { CONSOLE_LANGUAGES, type ConsoleLanguage } from './language';
import type { Session } from './page';

// A browser lets no neighbouring subdomain set a cookie that has this prefix.
const SESSION_COOKIE = '__Host-runut-session';
const VISITOR_COOKIE = '__Host-runut-visitor';
const LANGUAGE_COOKIE = '__Host-runut-language';

const GUARDED = { httpOnly: true, secure: true, sameSite: 'strict' } as const;
const YEAR_MS = 365 * 24 * 60 * 60_000;

const cookie = (request: Request, name: string) => fieldsOf(request.cookies)[name];

export async function startConsoleSession(tx: Queryable, user: User): Promise<string> {
  if (!may(user.role, 'administer')) throw new Problem('wrong_role');
  return issueToken(tx, await insertSession(tx, user.id), 'console');
}

export const keepSession = (response: Response, token: string) =>
  response.cookie(SESSION_COOKIE, token, GUARDED);

export const forgetSession = (response: Response) => response.clearCookie(SESSION_COOKIE, GUARDED);

export async function findSession(db: Queryable, request: Request): Promise<Session | undefined> {
  const token = cookie(request, SESSION_COOKIE);
  if (!token) return undefined;
  const user = await findUserByToken(db, 'console', token);
  return user && may(user.role, 'administer') ? { user, token } : undefined;
}

/** What a form must carry. It is made from a cookie, so another site can neither read nor guess it. */
export function csrfTokenFor(request: Request, response: Response, session?: Session): string {
  let secret = session?.token ?? cookie(request, VISITOR_COOKIE);
  if (!secret) {
    secret = randomBytes(32).toString('base64url');
    response.cookie(VISITOR_COOKIE, secret, GUARDED);
  }
  return createHmac('sha256', secret).update('csrf').digest('base64url');
}

export function isSameToken(expected: string, given = ''): boolean {
  const [ours, theirs] = [Buffer.from(expected), Buffer.from(given)];
  return ours.length === theirs.length && timingSafeEqual(ours, theirs);
}

/** The one just chosen with `?lang=`, else the one remembered, else the browser's. */
export function languageOf(request: Request, response: Response): ConsoleLanguage {
  const known = (text: unknown) => CONSOLE_LANGUAGES.find((language) => language === text);
  const chosen = known(request.query.lang);
  if (chosen) response.cookie(LANGUAGE_COOKIE, chosen, { ...GUARDED, maxAge: YEAR_MS });
  return (
    chosen ??
    known(cookie(request, LANGUAGE_COOKIE)) ??
    known(request.acceptsLanguages(...CONSOLE_LANGUAGES)) ??
    'id'
  );
}
