import { expect, test } from 'vitest';
import { develop } from './develop';

const STAMP = { stampedCode: 'DUR-ST-20260915-A7K2-004' };

/** Develops a shot on a pretend phone, where `bytesOf` sizes each JPEG and write `failAt` fails. */
async function run(size, { bytesOf = () => 1000, failAt = Infinity } = {}) {
  const disk = new Map([['shot', size]]);
  const seen = { disk, tried: [], bitmaps: 0, writes: 0, kept: undefined, error: undefined };

  function write(file) {
    if (++seen.writes === failAt) throw new Error('ENOSPC');
    disk.set(`file-${seen.writes}`, file);
    return `file-${seen.writes}`;
  }

  async function open(uri, edge) {
    const file = disk.get(uri);
    const scale = edge.width ? edge.width / file.width : edge.height / file.height;
    const [width, height] = [file.width, file.height].map((side) => Math.round(side * scale));
    seen.bitmaps += 1;
    return {
      toJpeg: async (quality) => ({
        uri: write({ ...file, width, height, quality }),
        width,
        height,
      }),
      release: () => (seen.bitmaps -= 1),
    };
  }

  async function sizeOf(uri) {
    const file = disk.get(uri);
    seen.tried.push(`${file.height} at ${file.quality}`);
    return bytesOf(file);
  }

  async function imprint(picture, banner) {
    const uri = write({ ...disk.get(picture.uri), banner });
    return { uri, release: () => disk.delete(uri) };
  }

  async function keep(photo) {
    disk.delete(write({}));
    seen.kept = { ...photo, ...disk.get(photo.uri) };
  }

  const files = { sizeOf, discard: async (uri) => disk.delete(uri) };
  await develop({ images: { open }, files, imprint }, { uri: 'shot', ...size }, STAMP, keep).catch(
    (error) => (seen.error = error.message),
  );
  return seen;
}

const UPRIGHT = { width: 3000, height: 4000 };

test.each([
  [3000, 4000, 1200, 1600],
  [4000, 3000, 1600, 1200],
  [4000, 1800, 1600, 720],
  [640, 480, 640, 480],
])('%d × %d is kept as %d × %d', async (shotWidth, shotHeight, width, height) => {
  const { kept } = await run({ width: shotWidth, height: shotHeight });
  expect(kept).toMatchObject({ width, height, quality: 0.8 });
});

test('the banner and the record are given the one stamp', async () => {
  const { kept } = await run(UPRIGHT);
  expect(kept.banner).toBe(STAMP);
  expect(kept.stamp).toBe(STAMP);
});

test('300,000 bytes fit, and one more does not', async () => {
  const bytesOf = ({ quality }) => (quality > 0.6 ? 300_001 : 300_000);
  expect((await run(UPRIGHT, { bytesOf })).kept).toMatchObject({
    quality: 0.6,
    sizeBytes: 300_000,
  });
});

const noise = ({ width, height, quality }) => width * height * quality;

test('quality steps down to 0.3, then the size is halved and it starts again', async () => {
  const { tried, kept, disk, bitmaps } = await run(UPRIGHT, { bytesOf: noise });
  expect(tried).toEqual([
    ...[0.8, 0.7, 0.6, 0.5, 0.4, 0.3].map((quality) => `1600 at ${quality}`),
    ...[0.8, 0.7, 0.6].map((quality) => `800 at ${quality}`),
  ]);
  expect(kept).toMatchObject({ width: 600, height: 800, sizeBytes: 288_000, banner: STAMP });
  expect([disk.size, bitmaps]).toEqual([0, 0]);
});

test('wherever the storage runs out, that is the error, and nothing is left behind', async () => {
  const { writes } = await run(UPRIGHT, { bytesOf: noise });
  for (let failAt = 1; failAt <= writes; failAt += 1) {
    const { error, kept, disk, bitmaps } = await run(UPRIGHT, { bytesOf: noise, failAt });
    expect([error, kept, disk.size, bitmaps]).toEqual(['ENOSPC', undefined, 0, 0]);
  }
});

test('an encoder that never fits ends in an error, not in a banner too small to read', async () => {
  const { error, tried } = await run(UPRIGHT, { bytesOf: () => 1_000_000 });
  expect([error, tried.at(-1)]).toEqual([expect.stringContaining('300000'), '400 at 0.3']);
});
