import { ApiError, isRefusal } from '../api/api-error';
import { nextUpload, updateUpload, type Upload } from '../database/uploads';
import type { FileFolder } from '../device/files';
import { toFailure } from '../failure';
import { MAX_UPLOAD_FAILURES, waitAfter } from './back-off';
import type { Link } from './push';

export interface PhotoLink extends Link {
  /** The photos taken on this phone by this user. */
  photoFiles: FileFolder;
}

export const photoFileName = (photoId: string): string => `${photoId}.jpg`;

/** True when the upload failed only because there is no way to the server, or no sign-in. */
async function wasCutOff({ api }: Link, error: unknown): Promise<boolean> {
  if (!(error instanceof ApiError)) return false;
  if (error.status !== 0) return error.status === 401;
  return api.ping().then(
    () => false,
    () => true,
  );
}

function afterFailure(upload: Upload, error: unknown): Upload {
  const failures = upload.failures + 1;
  const givesUp = isRefusal(error) || failures >= MAX_UPLOAD_FAILURES;
  return {
    ...upload,
    failures,
    state: givesUp ? 'failed' : 'queued',
    dueAt: Date.now() + waitAfter(failures),
    failure: toFailure(error),
  };
}

const claimDue = ({ db }: Link) =>
  db.write(async (tx) => {
    const upload = await nextUpload(tx);
    if (!upload || upload.dueAt > Date.now()) return undefined;
    await updateUpload(tx, { ...upload, state: 'uploading' });
    return upload;
  });

/** Uploads the photo that is due, if one is, and returns the wait before it should be called again. */
export async function uploadNext(link: PhotoLink): Promise<number | undefined> {
  const { db, api, photoFiles } = link;
  const next = await nextUpload(db);
  if (!next) return undefined;
  if (next.dueAt > Date.now()) return next.dueAt - Date.now();
  const upload = await claimDue(link);
  if (!upload) return 0;

  try {
    const part = await photoFiles.asFormPart(photoFileName(upload.photoId), 'image/jpeg');
    await api.uploadPhoto({ id: upload.photoId, lotId: upload.lotId, stamp: upload.stamp, part });
    await db.write((tx) => updateUpload(tx, { ...upload, state: 'done', failure: null }));
    return 0;
  } catch (error) {
    const isOffline = await wasCutOff(link, error);
    await db.write((tx) => updateUpload(tx, isOffline ? upload : afterFailure(upload, error)));
    return isOffline ? waitAfter(2) : 0;
  }
}
