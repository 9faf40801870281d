import { ApiError, isRefusal } from '../api/api-error';
import { claimUpload, nextUpload, settleUpload, type Upload } from '../database/uploads';
import { toFailure } from '../failure';
import { MAX_UPLOAD_FAILURES, waitAfter } from './back-off';
import type { Link } from './link';
import { photoFileName } from './photo-files';

export const FILE_MISSING = 'file_missing';

const WAIT_WHEN_CUT_OFF_MS = 30_000;

/** True when the upload failed only because there is no way to the server, or no sign-in. */
async function wasCutOff({ api }: Link, error: unknown): Promise<boolean> {
  if (!(error instanceof ApiError)) return false;
  if (error.status !== 0) return error.status === 401;
  return api.ping().then(
    () => false,
    () => true,
  );
}

/** Gives the upload as it stands after one try, or nothing if the try does not count. */
async function attempt(link: Link, upload: Upload): Promise<Upload | undefined> {
  const { photoId: id, lotId, stamp } = upload;
  try {
    if (!(await link.photoFiles.has(photoFileName(id))))
      return { ...upload, state: 'failed', failure: { code: FILE_MISSING } };
    const part = await link.photoFiles.asFormPart(photoFileName(id), 'image/jpeg');
    await link.api.uploadPhoto({ id, lotId, stamp, part });
    return { ...upload, state: 'done', failure: null, dueAt: Date.now() };
  } catch (error) {
    if (await wasCutOff(link, error)) return undefined;
    const failures = upload.failures + 1;
    return {
      ...upload,
      failures,
      state: isRefusal(error) || failures >= MAX_UPLOAD_FAILURES ? 'failed' : 'queued',
      dueAt: Date.now() + waitAfter(failures),
      failure: toFailure(error),
    };
  }
}

/** Gives a lane's work: it uploads the photo that is due, and says when to be called again. */
export function createUploader(link: Link): () => Promise<number | undefined> {
  const { db } = link;
  // Kept until it is written, so that a full disk cannot leave a photo "uploading" for good.
  let result: Upload | undefined;

  async function writeResult(): Promise<void> {
    const upload = result;
    if (upload) await db.write((tx) => settleUpload(tx, upload));
    result = undefined;
  }

  return async () => {
    await writeResult();
    const next = await nextUpload(db);
    if (!next) return undefined;
    const waitMs = next.dueAt - Date.now();
    // Longer than any back-off means that the clock was set back.
    if (waitMs > 0 && waitMs <= waitAfter(Infinity)) return waitMs;
    if (!(await db.write((tx) => claimUpload(tx, next)))) return 0;

    const tried = await attempt(link, next);
    result = tried ?? next;
    await writeResult();
    return tried ? 0 : WAIT_WHEN_CUT_OFF_MS;
  };
}
