import { assertRoomForPhoto, type PhotoStamp } from '@runut/domain/photo/photo';
import { entriesOf, newEntry } from '../database/outbox';
import { listPhotos, type LotPhoto } from '../database/photos';
import { insertUpload, requeueUpload } from '../database/uploads';
import type { Session } from '../session/session';
import { enqueue } from '../sync/overlay';
import { photoFileName } from '../sync/photo-files';
import { announceStep } from '../sync/steps';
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
  try {
    const { idempotencyKey } = await db.write(async (tx) => {
      await photoFiles.adopt(uri, photoFileName(id));
      const lot = await requireRecord(tx, 'lots', lotId);
      assertRoomForPhoto((await listPhotos(tx, lotId)).length);
      const entry = newEntry(random, announceStep(id, lotId, lot.lotCode));
      await insertUpload(tx, { photoId: id, lotId, stamp, sizeBytes });
      await enqueue(tx, entry);
      return entry;
    });
    void sync.awaitAnswer(idempotencyKey);
  } catch (error) {
    await photoFiles.remove(photoFileName(id));
    throw error;
  }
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
  await db.write(async (tx) => {
    const [announcement] = await entriesOf(tx, photoId);
    if (announcement?.action === 'create')
      await enqueue(tx, { ...announcement, failure: undefined });
    await requeueUpload(tx, photoId);
  });
  void sync.now();
}
