import { createHash } from 'node:crypto';
import { Problem } from '@runut/domain/problem/problem';
import sharp from 'sharp';

const MAX_PIXELS = 16_000_000;
const THUMBNAIL_EDGE = 400;
const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

// Each image is seen once, and requests already run side by side.
sharp.cache(false);
sharp.concurrency(1);

export interface Jpeg {
  bytes: Buffer;
  /** The same for two files that hold the same picture, whatever their metadata. */
  imageDigest: Buffer;
}

/** Decodes the file to its end, which is the only proof that it is whole. */
export async function readJpeg(bytes: Buffer): Promise<Jpeg> {
  const refuse = () => {
    throw Problem.at('photo', 'not_a_jpeg');
  };
  if (!bytes.subarray(0, JPEG_START.length).equals(JPEG_START)) refuse();
  const pixels = await sharp(bytes, { limitInputPixels: MAX_PIXELS })
    .resize(64, 64, { fit: 'fill' })
    .raw()
    .toBuffer()
    .catch(refuse);
  return { bytes, imageDigest: createHash('sha256').update(pixels).digest().subarray(0, 16) };
}

export const thumbnailOf = (bytes: Buffer): Promise<Buffer> =>
  sharp(bytes)
    .autoOrient()
    .resize(THUMBNAIL_EDGE, THUMBNAIL_EDGE, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 65 })
    .toBuffer();
