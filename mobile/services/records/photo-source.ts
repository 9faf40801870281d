import type { PhotoSize } from '../api/api';
import type { LotPhoto } from '../database/photos';
import type { Session } from '../session/session';
import { photoFileName } from '../sync/photo-files';

/** A URI that an image can show. A photo that is not on the phone is fetched once, into the cache. */
export async function photoUri(
  { api, photoFiles, photoCache }: Session,
  { id, isOwn, size }: Pick<LotPhoto, 'id' | 'isOwn'> & { size: PhotoSize },
): Promise<string> {
  if (isOwn && (await photoFiles.has(photoFileName(id))))
    return photoFiles.uriOf(photoFileName(id));
  return photoCache.uriOf(id, size, () => api.downloadPhoto(id, size));
}
