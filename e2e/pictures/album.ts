import { fileURLToPath } from 'node:url';
import { expect } from '@playwright/test';
import COLORS from '@runut/mobile/constants/colors.json' with { type: 'json' };
import sharp from 'sharp';

const GAP = 30;
const CORNER = 36;

const pathOf = (name) => fileURLToPath(new URL(`../../docs/pictures/${name}.png`, import.meta.url));

export const keep = (name, image) => image.png({ palette: true, dither: 0 }).toFile(pathOf(name));

/** Takes the picture once `words` are on the screen and nothing but a clock moves any more. */
export async function shoot({ page, text }, name, words) {
  await expect(text(words)).toBeVisible();
  const mask = [page.getByText(/\d\d:\d\d:\d\d/)];
  let last = Buffer.of();
  await expect
    .poll(async () => last.equals((last = await page.screenshot({ mask }))), {
      intervals: [400],
      timeout: 60_000,
    })
    .toBe(true);
  await keep(name, sharp(await page.screenshot()));
}

export const photosShown = ({ page }, count) =>
  page
    .locator('img')
    .nth(count - 1)
    .waitFor({ state: 'attached' });

export const scrollTo = (locator) => locator.evaluate((element) => element.scrollIntoView());

/** Lays phone pictures that were already taken side by side. */
export async function strip(name, names) {
  const { width, height } = await sharp(pathOf(names[0])).metadata();
  const corners = `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${CORNER}"/></svg>`;
  const phones = names.map(async (each, index) => ({
    input: await sharp(pathOf(each))
      .composite([{ input: Buffer.from(corners), blend: 'dest-in' }])
      .png()
      .toBuffer(),
    left: GAP + index * (width + GAP),
    top: GAP,
  }));
  const size = { width: GAP + names.length * (width + GAP), height: height + 2 * GAP };
  const ground = sharp({ create: { ...size, channels: 3, background: COLORS.line } });
  await keep(name, ground.composite(await Promise.all(phones)));
}
