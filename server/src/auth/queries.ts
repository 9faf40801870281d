import { hash, randomBytes } from 'node:crypto';
import type { User } from '@runut/domain/account/account';
import sql from 'sql-template-tag';
import type { Queryable } from '../database/database';
import { USER_COLUMNS } from '../users/queries';

export const LIFETIMES = { access: '15 minutes', refresh: '60 days', console: '8 hours' };
type TokenKind = keyof typeof LIFETIMES;

const hashOf = (token: string): Buffer => hash('sha256', token, 'buffer');

export const findUserByToken = (db: Queryable, kind: TokenKind, token: string) =>
  db.first<User>(sql`
    SELECT ${USER_COLUMNS} FROM tokens
    JOIN sessions ON sessions.id = tokens.session_id
    JOIN users ON users.id = sessions.user_id
    WHERE hash = ${hashOf(token)} AND kind = ${kind} AND expires_at > now() AND users.active`);

/** Locks an account, unless it was deactivated or given another password since it was read. */
export const lockLogin = (tx: Queryable, login: { id: string; passwordHash: string }) =>
  tx.first<User>(sql`
    SELECT ${USER_COLUMNS} FROM users
    WHERE id = ${login.id} AND password_hash = ${login.passwordHash} AND active FOR NO KEY UPDATE`);

export async function insertSession(tx: Queryable, userId: string): Promise<string> {
  const { id } = await tx.one<{ id: string }>(
    sql`INSERT INTO sessions (user_id) VALUES (${userId}) RETURNING id`,
  );
  return id;
}

/** Makes a token, of which only the hash is kept. */
export async function issueToken(
  tx: Queryable,
  sessionId: string,
  kind: TokenKind,
  parent?: string,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await tx.run(sql`
    INSERT INTO tokens (hash, session_id, kind, parent_hash, expires_at)
    VALUES (${hashOf(token)}, ${sessionId}, ${kind}, ${parent && hashOf(parent)},
            now() + ${LIFETIMES[kind]}::interval)`);
  return token;
}

export const lockSessionOf = (tx: Queryable, token: string) =>
  tx.first<{ id: string }>(sql`
    SELECT id FROM sessions
    WHERE id = (SELECT session_id FROM tokens WHERE hash = ${hashOf(token)}) FOR UPDATE`);

/**
 * Using a refresh token ends its predecessor and that one's other successors. The token itself stays
 * good, as do its own successors, because the reply to any one refresh may have been lost.
 */
export const retireTokensBefore = (tx: Queryable, sessionId: string, refreshToken: string) =>
  tx.run(sql`
    DELETE FROM tokens
    WHERE session_id = ${sessionId} AND kind = 'refresh' AND hash <> ${hashOf(refreshToken)}
      AND parent_hash IS DISTINCT FROM ${hashOf(refreshToken)}`);

export const endSessionOf = (db: Queryable, token: string) =>
  db.run(sql`
    DELETE FROM sessions WHERE id = (SELECT session_id FROM tokens WHERE hash = ${hashOf(token)})`);

export const endSessionsOf = (tx: Queryable, userId: string) =>
  tx.run(sql`DELETE FROM sessions WHERE user_id = ${userId}`);

export async function clearExpiredSessions(tx: Queryable): Promise<void> {
  await tx.run(sql`
    DELETE FROM sessions
    WHERE NOT EXISTS (SELECT FROM tokens WHERE session_id = sessions.id AND expires_at > now())`);
  await tx.run(sql`DELETE FROM tokens WHERE expires_at <= now()`);
}
