import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from '../database/database';
import type { KindName } from './kind';

const IS_EXPIRED = sql`touched_at < now() - interval '1 hour'`;
export const HEARTBEAT_MS = 4000;
// A run that misses this many heartbeats has lost its process.
const IS_ABANDONED = sql`state = 'running' AND touched_at < now() - interval '20 seconds'`;

/** An import as one signed-in browser reaches it. */
interface Handle {
  id: string;
  keyId: Buffer;
}

interface StoredImport {
  id: string;
  kind: KindName;
  state: 'previewed' | 'running' | 'done';
  sealedReport: Buffer;
  renewPasswords: boolean;
  rowsDone: number;
  failed: boolean;
  hasPasswords: boolean;
}

export interface Attempt {
  id: string;
  number: number;
  kind: KindName;
  userId: string;
  sealedFile: Buffer;
  renewPasswords: boolean;
}

const IMPORTS = sql`
  SELECT id, kind, state, sealed_report AS "sealedReport", renew_passwords AS "renewPasswords",
         rows_done AS "rowsDone", failed, sealed_passwords IS NOT NULL AS "hasPasswords"
  FROM imports`;

const is = ({ id, keyId }: Handle) => sql`id = ${id} AND key_id = ${keyId} AND NOT ${IS_EXPIRED}`;

export const insertImport = (
  db: Queryable,
  upload: Handle & { userId: string; kind: KindName; sealedFile?: Buffer; sealedReport: Buffer },
) =>
  db.run(sql`
    WITH replaced AS (DELETE FROM imports WHERE key_id = ${upload.keyId} AND kind = ${upload.kind}
                                            AND state = 'previewed')
    INSERT INTO imports (id, key_id, user_id, kind, sealed_file, sealed_report)
    VALUES (${upload.id}, ${upload.keyId}, ${upload.userId}, ${upload.kind}, ${upload.sealedFile},
            ${upload.sealedReport})`);

export const findImport = (db: Queryable, handle: Handle) =>
  db.first<StoredImport>(sql`${IMPORTS} WHERE ${is(handle)}`);

/** Imports that are running, or whose passwords have not been fetched. */
export const listUnfinished = (db: Queryable, keyId: Buffer) =>
  db.all<StoredImport>(sql`
    ${IMPORTS} WHERE key_id = ${keyId} AND NOT ${IS_EXPIRED}
      AND (state = 'running' OR sealed_passwords IS NOT NULL)`);

const beginAttempt = (db: Queryable, which: Sql, renewPasswords: Sql) =>
  db.first<Attempt>(sql`
    UPDATE imports
    SET state = 'running', attempt = attempt + 1, rows_done = 0, failed = false, touched_at = now(),
        renew_passwords = ${renewPasswords}
    WHERE ${which} AND sealed_file IS NOT NULL
    RETURNING id, attempt AS number, kind, user_id AS "userId", sealed_file AS "sealedFile",
              renew_passwords AS "renewPasswords"`);

export const claimPreviewed = (db: Queryable, handle: Handle, renewPasswords: boolean) =>
  beginAttempt(db, sql`${is(handle)} AND state = 'previewed'`, sql`${renewPasswords}`);

export const claimAbandoned = (db: Queryable, handle: Handle) =>
  beginAttempt(db, sql`${is(handle)} AND ${IS_ABANDONED}`, sql`renew_passwords`);

/** False once the import was cancelled, or another process has taken it over. */
const updateAttempt = (db: Queryable, { id, number }: Attempt, changes: Sql) =>
  db.exists(sql`
    UPDATE imports SET ${changes}, touched_at = clock_timestamp()
    WHERE id = ${id} AND attempt = ${number} AND state = 'running' RETURNING 1`);

export const markProgress = (db: Queryable, attempt: Attempt, rowsDone?: number) =>
  updateAttempt(db, attempt, sql`rows_done = coalesce(${rowsDone}, rows_done)`);

export const markFailed = (db: Queryable, attempt: Attempt, sealedReport?: Buffer) =>
  updateAttempt(
    db,
    attempt,
    sql`state = 'previewed', failed = true, sealed_report = coalesce(${sealedReport}, sealed_report)`,
  );

export const markDone = (tx: Queryable, attempt: Attempt, report: Buffer, passwords?: Buffer) =>
  updateAttempt(
    tx,
    attempt,
    sql`state = 'done', sealed_file = NULL, sealed_report = ${report}, sealed_passwords = ${passwords}`,
  );

/** Gives the passwords to exactly one caller. */
export const takeSealedPasswords = (tx: Queryable, handle: Handle) =>
  tx.first<{ sealed: Buffer }>(sql`
    UPDATE imports SET sealed_passwords = NULL
    FROM (SELECT id, sealed_passwords AS sealed FROM imports
          WHERE ${is(handle)} AND sealed_passwords IS NOT NULL FOR UPDATE) taken
    WHERE imports.id = taken.id RETURNING sealed`);

/** False when it has already finished. */
export const cancelImport = (db: Queryable, handle: Handle) =>
  db.exists(sql`DELETE FROM imports WHERE ${is(handle)} AND state <> 'done' RETURNING 1`);

export const clearExpiredImports = (db: Queryable) =>
  db.run(sql`DELETE FROM imports WHERE ${IS_EXPIRED}`);
