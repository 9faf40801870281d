import type { Link } from './link';

/** What has been sent stays this long, so that it can be sent again if the server is restored. */
export const KEEP_SENT_MS = 30 * 24 * 3_600_000;
export const KEEP_SENT_BYTES = 200_000_000;

export const photoFileName = (photoId: string): string => `${photoId}.jpg`;

/** Removes the files of photos that were deleted or discarded, or uploaded long ago. */
export const removeSpentFiles = ({ db, photoFiles }: Link) =>
  db.writeQuietly(async (tx) => {
    for (const { id } of await tx.all<{ id: string }>('SELECT photo_id AS id FROM spent_files'))
      await photoFiles.remove(photoFileName(id));
    await tx.run('DELETE FROM spent_files');
  });

/**
 * Removes a file that was moved in just before the app died, and so never got its record. Photos
 * are added inside a transaction too, so none is half added meanwhile.
 */
export const removeStrayFiles = ({ db, photoFiles }: Link) =>
  db.writeQuietly(async (tx) => {
    const uploads = await tx.all<{ id: string }>('SELECT photo_id AS id FROM uploads');
    const wanted = new Set(uploads.map(({ id }) => photoFileName(id)));
    for (const { name } of await photoFiles.list())
      if (!wanted.has(name)) await photoFiles.remove(name);
  });
