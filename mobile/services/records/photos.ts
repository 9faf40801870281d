import { assertRoomForPhoto, type ExpectedPhoto, type PhotoStamp } from '@runut/domain/photo/photo';
import { listPhotos, type LotPhoto } from '../database/photos';
import { insertUpload } from '../database/uploads';
import type { Session } from '../session/session';
import { enqueue } from '../sync/overlay';
import { photoFileName } from '../sync/upload';
import { requireRecord, save } from './save';

/** A stamped, compressed JPEG in a temporary file. */
export interface TakenPhoto {
  uri: string;
  sizeBytes: number;
  stamp: PhotoStamp;
}

/** Keeps the file, then queues the photo. In that order, no record is ever without its file. */
export async function addPhoto(
  session: Session,
  lotId: string,
  { uri, sizeBytes, stamp }: TakenPhoto,
): Promise<void> {
  const { db, photoFiles, random, sync } = session;
  const id = random.uuid();
  const idempotencyKey = random.uuid();
  try {
    await photoFiles.adopt(uri, photoFileName(id));
    await db.write(async (tx) => {
      const lot = await requireRecord(tx, 'lots', lotId);
      assertRoomForPhoto((await listPhotos(tx, lotId)).length);
      const queuedAt = new Date().toISOString();
      await insertUpload(tx, { photoId: id, lotId, stamp, sizeBytes });
      await enqueue(tx, {
        kind: 'photos',
        action: 'create',
        recordId: id,
        title: lot.lotCode,
        body: { id, lotId },
        effect: {
          id,
          lotId,
          uploadState: 'queued',
          createdAt: queuedAt,
          deletedAt: null,
        } satisfies ExpectedPhoto,
        seen: {},
        needs: [lotId],
        idempotencyKey,
        queuedAt,
      });
    });
  } catch (error) {
    await photoFiles.remove(photoFileName(id));
    throw error;
  }
  void sync.awaitAnswer(idempotencyKey);
}

/** Deletes a photo, or withdraws one that has not arrived. */
export const removePhoto = (session: Session, photo: LotPhoto) =>
  save(session, async (tx) => {
    const lot = await requireRecord(tx, 'lots', photo.lotId);
    return {
      kind: 'photos',
      action: 'delete',
      recordId: photo.id,
      title: lot.lotCode,
      needs: [lot.id],
    };
  });

export async function retryPhoto({ db, sync }: Session, photoId: string): Promise<void> {
  await db.write((tx) =>
    tx.run(
      `UPDATE uploads SET state = 'queued', failures = 0, failure = NULL WHERE photo_id = ? AND state = 'failed'`,
      [photoId],
    ),
  );
  void sync.now();
}
