import type { Photo, PhotoStamp } from '@runut/domain/photo/photo';
import type { Failure } from '../failure';
import type { Reader } from './database';
import { AMONG, selectRecords } from './records';
import { selectUploads, type UploadState } from './uploads';

/** A photo as a screen shows it, whichever phone took it. */
export interface LotPhoto {
  id: string;
  lotId: string;
  uploadState: UploadState;
  /** Its file is on this phone. */
  isOwn: boolean;
  /** Null while the photo is still on another phone. */
  stamp: (PhotoStamp & { sizeBytes: number }) | null;
  failure: Failure | null;
}

export async function listPhotos(db: Reader, lotId: string): Promise<LotPhoto[]> {
  const uploads = await selectUploads(db, 'photo_id IN (SELECT id FROM photos WHERE lot_id = ?)', [
    lotId,
  ]);
  const photos = await selectRecords<Photo & { refusal: string | null }>(
    db,
    `SELECT doc, sync_state,
            (SELECT entry -> 'failure' FROM outbox WHERE record_id = photos.id) AS refusal
     FROM photos WHERE lot_id = ? ORDER BY doc ->> 'createdAt', id`,
    [lotId],
  );
  return photos.map((photo) => {
    const own = uploads.find(({ photoId }) => photoId === photo.id);
    const stored = photo.uploadState === 'done' ? photo : null;
    return {
      id: photo.id,
      lotId,
      uploadState:
        stored?.uploadState ?? (photo.syncState === 'failed' ? 'failed' : (own?.state ?? 'queued')),
      isOwn: own !== undefined,
      stamp: own ? { ...own.stamp, sizeBytes: own.sizeBytes } : stored,
      failure: own?.failure ?? (JSON.parse(photo.refusal ?? 'null') as Failure | null),
    };
  });
}

/** The lots, among these, with a photo that is still on a grower's phone. */
export const lotsAwaitingPhotos = (db: Reader, lotIds: string[]) =>
  db.all<{ lotId: string; lotCode: string }>(
    `SELECT id AS lotId, doc ->> 'lotCode' AS lotCode FROM lots
     WHERE id ${AMONG} AND EXISTS (
       SELECT 1 FROM photos WHERE lot_id = lots.id AND photos.doc ->> 'uploadState' = 'queued')
     ORDER BY lotCode`,
    [JSON.stringify(lotIds)],
  );
