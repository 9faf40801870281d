import type { PhotoStamp } from '@runut/domain/photo/photo';
import type { SqlValue } from '../device/sqlite';
import type { Failure } from '../failure';
import type { Reader, Transaction } from './database';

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

export const updateUpload = (tx: Transaction, upload: Upload) =>
  tx.run('UPDATE uploads SET state = ?, failures = ?, due_at = ?, failure = ? WHERE photo_id = ?', [
    upload.state,
    upload.failures,
    upload.dueAt,
    upload.failure && JSON.stringify(upload.failure),
    upload.photoId,
  ]);

export const deleteUpload = (tx: Transaction, photoId: string) =>
  tx.run('DELETE FROM uploads WHERE photo_id = ?', [photoId]);

/** For uploads that were under way when the app last stopped. */
export const requeueInterrupted = (tx: Transaction) =>
  tx.run(`UPDATE uploads SET state = 'queued' WHERE state = 'uploading'`);

export const makeAllDue = (tx: Transaction) =>
  tx.run(`UPDATE uploads SET due_at = 0 WHERE state = 'queued'`);
