import COLORS from '@runut/mobile/constants/colors.json' with { type: 'json' };
import { LOGO } from '@runut/mobile/constants/logo';
import sharp from 'sharp';

const PIXELS = 1024;

/** The mark as a PNG, where the logo's square is `share` of the picture's side. */
function draw({ share, ground = 'none' }: { share: number; ground?: string }) {
  const side = LOGO.size / share;
  const edge = (LOGO.size - side) / 2;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${PIXELS}" height="${PIXELS}"
         viewBox="${edge} ${edge} ${side} ${side}">
      <rect x="${edge}" y="${edge}" width="${side}" height="${side}" fill="${ground}"/>
      <path d="${LOGO.path}" fill="none" stroke="${COLORS.durian}" stroke-width="${LOGO.stroke}"
            stroke-linecap="round" stroke-linejoin="round"/>
    </svg>`;
  return sharp(Buffer.from(svg)).png({ compressionLevel: 9 });
}

export const drawAppIcons = async () => ({
  // The App Store refuses an icon with an alpha channel, and the system rounds the corners.
  'images/icon.png': await draw({ share: 1, ground: COLORS.plum }).removeAlpha().toBuffer(),
  // Android shows only the middle two thirds of an adaptive icon or a splash picture.
  'images/mark.png': await draw({ share: 2 / 3 }).toBuffer(),
});
