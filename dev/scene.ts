import type { Commodity } from '@runut/domain/orchard/commodity';
import type { PhotoStamp } from '@runut/domain/photo/photo';
import { bannerLines, bannerMeasures } from '@runut/domain/photo/stamp';
import { FRUIT } from './fruit';

const WIDTH = 1200;
const HEIGHT = 1600;
const HORIZON = 700;
const RIM = 400;

const GREENS = ['#1F4A24', '#2C6130', '#3E7A36', '#5A9440', '#7FAE4B'];
const LITTER = ['#9A7338', '#6E5A2C', '#B99148', '#5F8438'];

/** Whole numbers from `min` up to but not including `max`, in an order that the seed fixes. */
type Dice = (min: number, max: number) => number;

function diceFor(seed: number): Dice {
  let rolls = 0;
  return (min, max) => {
    const chance = Math.abs(Math.sin(seed * 12.9898 + ++rolls * 78.233) * 43758.5453) % 1;
    return min + Math.floor(chance * (max - min));
  };
}

const repeat = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

const oneOf = (roll: Dice, colours: string[]) => colours[roll(0, colours.length)] ?? '';

const leaf = (x: number, y: number, degrees: number, length: number, colour: string) =>
  `<use href="#leaf" fill="${colour}" transform="translate(${x} ${y}) rotate(${degrees}) scale(${length / 100})"/>`;

function tree(roll: Dice, x: number, nearness: number): string {
  const foot = HORIZON + nearness * 50;
  const crown = 500 - nearness * 130;
  const clump = () =>
    `<circle cx="${x + roll(-170, 170)}" cy="${crown + roll(-150, 70)}" r="${roll(45, 100)}" fill="${oneOf(roll, GREENS.slice(2 - nearness))}"/>`;
  return `
    <ellipse cx="${x + 40}" cy="${foot}" rx="190" ry="22" fill="#2C4A20" opacity=".4"/>
    <path d="M${x} ${foot}Q${x + roll(-30, 30)} ${foot - 150} ${x} ${crown}" fill="none" stroke="#5B4630" stroke-width="${16 + nearness * 14}"/>
    ${repeat(16, clump)}`;
}

const orchard = (roll: Dice) => `
  <rect width="${WIDTH}" height="${HEIGHT}" fill="url(#land)"/>
  <g filter="url(#far)">
    ${repeat(6, (index) => tree(roll, index * 230 + roll(-40, 40), 0))}
    ${repeat(3, (index) => tree(roll, index * 500 + roll(0, 220), roll(1, 3)))}
  </g>
  ${repeat(90, () => leaf(roll(0, WIDTH), roll(880, HEIGHT), roll(-40, 40), roll(35, 90), oneOf(roll, LITTER)))}
  ${repeat(46, () => leaf(roll(0, WIDTH), roll(-90, 70), roll(40, 140), roll(130, 250), oneOf(roll, GREENS)))}`;

/** A heap from its top row down, so that nearer fruit covers what lies behind. */
function heap(roll: Dice, scale: number): string {
  const pitch = 160 * scale;
  const widest = Math.round((2 * RIM - 40) / pitch);
  const rows = Math.min(widest - 1, 4);
  return repeat(rows, (row) => {
    const count = widest - (rows - 1 - row);
    return repeat(count, (place) => {
      const x = (place - (count - 1) / 2) * pitch * 0.92 + roll(-14, 14);
      const y = (row - rows + 1) * pitch * 0.6 + 30 - Math.abs(x) / 5 + roll(-14, 14);
      return `<use href="#fruit" transform="translate(${x} ${y}) rotate(${roll(-45, 45)}) scale(${(scale * roll(92, 106)) / 100})"/>`;
    });
  });
}

const BASKET = `M-${RIM} 0A${RIM} 90 0 0 0 ${RIM} 0L320 290A320 80 0 0 1-320 290Z`;

const basket = (roll: Dice, scale: number) => `
  <g transform="translate(${WIDTH / 2 + roll(-70, 70)} ${roll(880, 950)}) rotate(${roll(-3, 4)}) scale(${roll(96, 112) / 100})">
    <ellipse cx="40" cy="320" rx="500" ry="110" fill="url(#shade)"/>
    <ellipse rx="${RIM}" ry="90" fill="#33220F" stroke="#A87B3E" stroke-width="26"/>
    ${heap(roll, scale)}
    <path d="${BASKET}" fill="url(#weave)"/><path d="${BASKET}" fill="url(#round)"/>
    <path d="M-${RIM} 0A${RIM} 90 0 0 0 ${RIM} 0" fill="none" stroke="#D7AC66" stroke-width="30" stroke-linecap="round"/>
    <path d="M-${RIM} 0A${RIM} 90 0 0 0 ${RIM} 0" fill="none" stroke="#8A5F2A" stroke-width="30" stroke-dasharray="5 26"/>
  </g>`;

function banner(stamp: PhotoStamp): string {
  const { fontSize, lineHeight, padding } = bannerMeasures({ width: WIDTH, height: HEIGHT });
  const lines = bannerLines(stamp);
  const top = HEIGHT - lines.length * lineHeight - 2 * padding;
  const texts = lines.map(
    (line, index) =>
      `<text x="${padding}" y="${top + padding + index * lineHeight + fontSize}">${line}</text>`,
  );
  return `<rect y="${top}" width="${WIDTH}" height="${HEIGHT - top}" fill="#202020"/>
    <g fill="#FFF" font-family="sans-serif" font-weight="bold" font-size="${fontSize}">${texts.join('')}</g>`;
}

const PARTS = `
  <linearGradient id="land" x2="0" y2="1">
    <stop stop-color="#A9D6EE"/><stop offset=".42" stop-color="#F4F3CF"/><stop offset=".43" stop-color="#A3BD5E"/>
    <stop offset=".6" stop-color="#74943F"/><stop offset="1" stop-color="#5A4A28"/>
  </linearGradient>
  <linearGradient id="round">
    <stop stop-opacity=".45"/><stop offset=".35" stop-opacity="0"/><stop offset="1" stop-opacity=".6"/>
  </linearGradient>
  <pattern id="weave" width="96" height="52" patternUnits="userSpaceOnUse">
    <rect width="96" height="52" fill="#5E3E1A"/>
    <path d="M14 13H72M-34 39H24M62 39H120" stroke="#CFA25A" stroke-width="21" stroke-linecap="round"/>
  </pattern>
  <filter id="far" color-interpolation-filters="sRGB"><feGaussianBlur stdDeviation="9"/></filter>
  <radialGradient id="shade"><stop offset=".6" stop-opacity=".5"/><stop offset="1" stop-opacity="0"/></radialGradient>
  <g id="leaf"><path d="M0 0Q45-30 100 0Q45 30 0 0Z"/><path d="M0 0Q45 30 100 0Z" fill="#000" opacity=".16"/></g>`;

interface Scene {
  commodity: Commodity;
  seed: number;
  /** Draws the banner too, for a photo that does not go through the app. */
  stamp?: PhotoStamp;
}

/** A basket of fruit in an orchard, as SVG text of 1200 × 1600. Each seed gives another picture. */
export function harvestScene({ commodity, seed, stamp }: Scene): string {
  const roll = diceFor(seed);
  const { drawing, scale } = FRUIT[commodity];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" viewBox="0 0 ${WIDTH} ${HEIGHT}">
    <defs>${PARTS}<g id="fruit">${drawing}</g></defs>
    ${orchard(roll)}${basket(roll, scale)}${stamp ? banner(stamp) : ''}
  </svg>`;
}
