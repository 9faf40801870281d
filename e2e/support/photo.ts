import { expect } from '@playwright/test';
import english from '@tesseract.js-data/eng';
import sharp from 'sharp';
import { createWorker } from 'tesseract.js';

// The part of a picture's short edge that its banner covers.
const BANNER_SHARE = 0.2;

/** The server's record of a lot's latest photo, and the JPEG itself. Waits until it has `count`. */
export async function storedPhoto(account, lotId, count = 1) {
  const stored = async () =>
    (await account.must('GET', `/lots/${lotId}/photos`)).items.filter((photo) => photo.storageKey);
  await expect.poll(stored, { timeout: 60_000 }).toHaveLength(count);
  const photo = (await stored()).sort((a, b) => a.uploadedAt.localeCompare(b.uploadedAt)).at(-1);
  const jpeg = await account.must('GET', `/photos/${photo.id}`);
  const { format, width, height } = await sharp(jpeg).metadata();
  return { ...photo, jpeg, format, width, height };
}

async function readText(image) {
  const reader = await createWorker('eng', undefined, { ...english, cacheMethod: 'none' });
  const { data } = await reader.recognize(image);
  await reader.terminate();
  return data.text.trim().split('\n');
}

const digitsOf = (text) => text.replace(/\D/g, '');

/** Checks the file, then reads the banner from its pixels and holds that against the record. */
export async function expectSoundEvidence({ jpeg, width, height, ...photo }) {
  expect(photo).toMatchObject({ format: 'jpeg', sizeBytes: jpeg.length });
  expect(jpeg.length).toBeLessThanOrEqual(300_000);

  const top = height - Math.round(Math.min(width, height) * BANNER_SHARE);
  const band = (from, to) =>
    sharp(jpeg)
      .extract({ left: 0, width, top: from, height: to - from })
      .greyscale()
      .png();
  const { channels } = await sharp(await band(0, Math.round(top * 0.9)).toBuffer()).stats();
  expect(channels[0].stdev, 'the picture is not blank').toBeGreaterThan(5);

  const [time, place, code] = await readText(await band(top, height).negate().toBuffer());
  expect(digitsOf(time)).toBe(digitsOf(photo.takenAt));
  expect(place.replaceAll(' ', '')).toContain(`${photo.lat.toFixed(6)},${photo.lng.toFixed(6)}`);
  // The orchard's short id is random, and no reader tells every 5 from an S without a dictionary.
  expect(code).toContain(photo.stampedCode.slice(0, 'DUR-ST-20260915'.length));
}
