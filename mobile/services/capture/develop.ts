import type { PhotoStamp } from '@runut/domain/photo/photo';
import type { Picture, Snapshot } from '../device/images';
import type { TakenPhoto } from '../records/photos';
import { compress, longEdgeOf, scaled, type Darkroom } from './compress';

const LONG_EDGE = 1600;

/** Draws the stamp's banner on a picture and flattens the two. */
export type Imprint = (picture: Picture, stamp: PhotoStamp) => Promise<Snapshot>;

/**
 * Resizes, stamps and compresses what the camera took, and hands the result to `keep`. Whether that
 * succeeds or not, no temporary file is left, the camera's included.
 */
export async function develop(
  darkroom: Darkroom & { imprint: Imprint },
  shot: Picture,
  stamp: PhotoStamp,
  keep: (photo: TakenPhoto) => Promise<void>,
): Promise<void> {
  const temporaries = [shot.uri];
  try {
    const longEdge = Math.min(LONG_EDGE, longEdgeOf(shot));
    const resized = await scaled(darkroom, shot, longEdge, (bitmap) => bitmap.toJpeg(1));
    temporaries.push(resized.uri);
    const { uri, release } = await darkroom.imprint(resized, stamp);
    const file = await compress(darkroom, { ...resized, uri }).finally(release);
    temporaries.push(file.uri);
    await keep({ ...file, stamp });
  } finally {
    // A file that will not go must cost neither the photo nor the true error.
    await Promise.allSettled(temporaries.map((uri) => darkroom.files.discard(uri)));
  }
}
