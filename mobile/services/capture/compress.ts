import { MAX_PHOTO_BYTES } from '@runut/domain/photo/photo';
import { Problem } from '@runut/domain/problem/problem';
import type { Device } from '../device/device';
import type { Bitmap, Picture, Size } from '../device/images';

export type Darkroom = Pick<Device, 'images' | 'files'>;

// Written out, since 0.8 less 0.1 five times is not 0.3, and Android truncates what it is given.
const QUALITIES = [0.8, 0.7, 0.6, 0.5, 0.4, 0.3];

// The banner is still readable here, and no JPEG this small can be over the limit.
const SHORTEST_LONG_EDGE = 400;

export const longEdgeOf = ({ width, height }: Size): number => Math.max(width, height);

/** Lends `work` the picture scaled to this long edge. */
export async function scaled<Result>(
  { images }: Darkroom,
  { uri, width, height }: Picture,
  longEdge: number,
  work: (bitmap: Bitmap) => Promise<Result>,
): Promise<Result> {
  const bitmap = await images.open(
    uri,
    width > height ? { width: longEdge } : { height: longEdge },
  );
  return work(bitmap).finally(() => bitmap.release());
}

async function bestThatFits({ files }: Darkroom, bitmap: Bitmap) {
  for (const quality of QUALITIES) {
    const { uri } = await bitmap.toJpeg(quality);
    const sizeBytes = await files.sizeOf(uri);
    if (sizeBytes <= MAX_PHOTO_BYTES) return { uri, sizeBytes };
    await files.discard(uri);
  }
  return undefined;
}

/** A temporary JPEG within the limit. Quality gives way first; then the size is halved. */
export async function compress(darkroom: Darkroom, picture: Picture) {
  let longEdge = longEdgeOf(picture);
  do {
    const file = await scaled(darkroom, picture, longEdge, (bitmap) =>
      bestThatFits(darkroom, bitmap),
    );
    if (file) return file;
    longEdge = Math.round(longEdge / 2);
  } while (longEdge >= SHORTEST_LONG_EDGE);
  throw new Problem('too_large', { params: { limit: MAX_PHOTO_BYTES } });
}
