import type { PhotoSize } from '../api/api';
import type { LotPhoto } from '../database/photos';
import type { FileFolder } from '../device/files';
import type { Session } from '../session/session';
import { photoFileName } from '../sync/upload';

const MAX_CACHE_BYTES = 50_000_000;

/** Removes the oldest files until the rest fit. */
async function trim(cache: FileFolder): Promise<void> {
  let bytes = 0;
  for (const file of (await cache.list()).sort((a, b) => b.modifiedAt - a.modifiedAt)) {
    bytes += file.sizeBytes;
    if (bytes > MAX_CACHE_BYTES) await cache.remove(file.name);
  }
}

/** A URI that an image can show. Other people's photos are fetched once, into a bounded cache. */
export async function photoUri(
  { api, photoFiles, photoCache }: Session,
  { id, isOwn, size }: Pick<LotPhoto, 'id' | 'isOwn'> & { size: PhotoSize },
): Promise<string> {
  if (isOwn) return photoFiles.uriOf(photoFileName(id));
  const name = `${size}-${photoFileName(id)}`;
  if (!(await photoCache.has(name))) {
    await photoCache.write(name, await api.downloadPhoto(id, size));
    await trim(photoCache);
  }
  return photoCache.uriOf(name);
}
