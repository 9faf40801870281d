import type { PhotoStamp } from '@runut/domain/photo/photo';
import type { SqlValue } from '../device/sqlite';
import type { Failure } from '../failure';
import type { Reader, Transaction } from './database';
import { AMONG } from './records';

export type UploadState = 'queued' | 'uploading' | 'done' | 'failed';

/** A photo taken on this phone, and how far its bytes have come. */
export interface Upload {
  photoId: string;
  lotId: string;
  stamp: PhotoStamp;
  sizeBytes: number;
  state: UploadState;
  failures: number;
  dueAt: number;
  failure: Failure | null;
}

export async function selectUploads(
  db: Reader,
  where: string,
  values: SqlValue[] = [],
): Promise<Upload[]> {
  const rows = await db.all<
    Omit<Upload, 'stamp' | 'failure'> & { stamp: string; failure: string | null }
  >(
    `SELECT photo_id AS photoId, lot_id AS lotId, stamp, size_bytes AS sizeBytes, state, failures,
            due_at AS dueAt, failure
     FROM uploads WHERE ${where}`,
    values,
  );
  return rows.map((row) => ({
    ...row,
    stamp: JSON.parse(row.stamp) as PhotoStamp,
    failure: JSON.parse(row.failure ?? 'null') as Failure | null,
  }));
}

/** The queued photo that is due first, among those that the server has been told of. */
export async function nextUpload(db: Reader): Promise<Upload | undefined> {
  const [upload] = await selectUploads(
    db,
    `state = 'queued' AND photo_id NOT IN (SELECT record_id FROM outbox) ORDER BY due_at, rowid LIMIT 1`,
  );
  return upload;
}

export const insertUpload = (
  tx: Transaction,
  upload: Pick<Upload, 'photoId' | 'lotId' | 'stamp' | 'sizeBytes'>,
) =>
  tx.run('INSERT INTO uploads (photo_id, lot_id, stamp, size_bytes) VALUES (?, ?, ?, ?)', [
    upload.photoId,
    upload.lotId,
    JSON.stringify(upload.stamp),
    upload.sizeBytes,
  ]);

/** False if another lane has taken the upload since it was read. */
export async function claimUpload(
  tx: Transaction,
  { photoId, failures }: Upload,
): Promise<boolean> {
  const claimed = await tx.first(
    `UPDATE uploads SET state = 'uploading'
     WHERE photo_id = ? AND state = 'queued' AND failures = ? RETURNING 1`,
    [photoId, failures],
  );
  return claimed !== undefined;
}

/** Writes how a try ended, unless a pull has told what became of the photo meanwhile. */
export const settleUpload = (
  tx: Transaction,
  { state, failures, dueAt, failure, photoId }: Upload,
) =>
  tx.run(
    `UPDATE uploads SET state = ?, failures = ?, due_at = ?, failure = ?
     WHERE photo_id = ? AND state = 'uploading'`,
    [state, failures, dueAt, failure && JSON.stringify(failure), photoId],
  );

const AFRESH = `state = 'queued', failures = 0, due_at = 0, failure = NULL`;

export const requeueUpload = (tx: Transaction, photoId: string) =>
  tx.run(`UPDATE uploads SET ${AFRESH} WHERE photo_id = ? AND state = 'failed'`, [photoId]);

/** For uploads that were refused for a role which the user may have again. */
export const requeueForbidden = (tx: Transaction) =>
  tx.run(
    `UPDATE uploads SET ${AFRESH} WHERE state = 'failed' AND failure ->> 'code' = 'wrong_role'`,
  );

export const deleteUpload = (tx: Transaction, photoId: string) =>
  tx.run('DELETE FROM uploads WHERE photo_id = ?', [photoId]);

/** For uploads that were under way when the app last stopped. */
export const requeueInterrupted = (tx: Transaction) =>
  tx.run(`UPDATE uploads SET state = 'queued' WHERE state = 'uploading'`);

export const makeAllDue = (tx: Transaction) =>
  tx.run(`UPDATE uploads SET due_at = 0 WHERE state = 'queued'`);

/** These photos are deleted on the server. The grower is told of any that never got there. */
export async function markWithdrawn(tx: Transaction, photoIds: readonly string[]): Promise<void> {
  const ids = [JSON.stringify(photoIds)];
  await tx.run(`DELETE FROM uploads WHERE state = 'done' AND photo_id ${AMONG}`, ids);
  await tx.run(
    `UPDATE uploads SET state = 'failed', failure = json_object('code', 'photo_withdrawn')
     WHERE photo_id ${AMONG}`,
    ids,
  );
}

const ON_SERVER = `(SELECT doc ->> 'uploadState' FROM photos WHERE id = photo_id)`;

/** After a pull that was asked for at `askedAt`, believes the server on which bytes it has. */
export async function matchUploadsToPhotos(tx: Transaction, askedAt: number): Promise<void> {
  await tx.run(
    `UPDATE uploads SET state = 'done', failure = NULL, due_at = ?
     WHERE state IN ('queued', 'failed') AND ${ON_SERVER} = 'done'`,
    [askedAt],
  );
  await tx.run(
    `UPDATE uploads SET ${AFRESH}
     WHERE ((state = 'done' AND due_at < ?) OR (state = 'failed' AND failure ->> 'code' = 'not_found'))
       AND ${ON_SERVER} = 'queued'`,
    [askedAt],
  );
  await tx.run(`DELETE FROM uploads WHERE state = 'done' AND ${ON_SERVER} IS NULL
                AND photo_id NOT IN (SELECT record_id FROM outbox)`);
}

/** Forgets the uploaded photos that are older than `time`, or do not fit after the newer ones. */
export const deleteOldUploads = (tx: Transaction, time: number, maxBytes: number) =>
  tx.run(
    `DELETE FROM uploads WHERE photo_id IN (
       SELECT photo_id FROM (
         SELECT photo_id, due_at, sum(size_bytes) OVER (ORDER BY due_at DESC, rowid DESC) AS bytes
         FROM uploads WHERE state = 'done')
       WHERE due_at < ? OR bytes > ?)`,
    [time, maxBytes],
  );
