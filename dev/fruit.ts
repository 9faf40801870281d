import type { Commodity } from '@runut/domain/orchard/commodity';

const GOLDEN_ANGLE = 137.508;

/** Spreads marks evenly over an oval, each turned outward. `reach` runs from 1 at the rim to 0. */
const scatter = (count: number, rx: number, ry: number, mark: (reach: number) => string) =>
  Array.from({ length: count }, (_, index) => {
    const reach = Math.sin((Math.sqrt(1 - index / count) * Math.PI) / 2);
    const degrees = index * GOLDEN_ANGLE;
    const x = Math.cos((degrees * Math.PI) / 180) * rx * reach;
    const y = Math.sin((degrees * Math.PI) / 180) * ry * reach;
    return `<g transform="translate(${x.toFixed()} ${y.toFixed()}) rotate(${degrees.toFixed()})">${mark(reach)}</g>`;
  }).join('');

const skin = (lit: string, middle: string, shaded: string) => `
  <radialGradient id="skin" cx=".36" cy=".28" r=".8">
    <stop stop-color="${lit}"/><stop offset=".5" stop-color="${middle}"/><stop offset="1" stop-color="${shaded}"/>
  </radialGradient>`;

function thorn(reach: number): string {
  const tip = (7 + reach * 11).toFixed();
  return `<path d="M-5-9L${tip} 0H-7Z" fill="#C9CB62" opacity=".9"/><path d="M-5 9L${tip} 0H-7Z" fill="#55621F"/>`;
}

const sepal = (degrees: number) =>
  `<ellipse cx="30" rx="31" ry="24" transform="rotate(${degrees})" fill="#8DB043" stroke="#55722A" stroke-width="4"/>`;

const finger = (degrees: number) => `
  <g transform="rotate(${degrees} -62 -92)">
    <path d="M-68-92C-92 10-34 92 76 96L80 82C-4 52-38-4-52-92Z" fill="url(#skin)" stroke="#7D8A25" stroke-width="3"/>
    <circle cx="78" cy="89" r="7" fill="#4A3A18"/>
  </g>`;

const SALAK = 'M0-112C34-72 86-26 86 28A86 76 0 0 1-86 28C-86-26-34-72 0-112Z';

/** One fruit as SVG, about 200 across and centred on 0, and how large it lies in the basket. */
export const FRUIT: Record<Commodity, { scale: number; drawing: string }> = {
  durian: {
    scale: 1.3,
    drawing: `${skin('#BDBE55', '#84922F', '#3C4A18')}
      <path d="M0-90Q-4-124 12-146" fill="none" stroke="#6B4E2A" stroke-width="15" stroke-linecap="round"/>
      <ellipse rx="88" ry="102" fill="url(#skin)"/>${scatter(190, 86, 100, thorn)}`,
  },
  mangosteen: {
    scale: 0.74,
    drawing: `${skin('#A04A78', '#5E1B42', '#260A1C')}
      <ellipse rx="98" ry="90" fill="url(#skin)"/>
      <ellipse cx="-48" cy="-14" rx="12" ry="22" fill="#FFF" opacity=".2"/>
      <g transform="translate(0 -58) scale(1 .66)">${[35, 125, 215, 305].map(sepal).join('')}</g>
      <path d="M0-60Q-2-88 12-104" fill="none" stroke="#6C8F32" stroke-width="16" stroke-linecap="round"/>`,
  },
  salak: {
    scale: 0.72,
    drawing: `${skin('#C07A3C', '#77391A', '#2E130A')}
      <pattern id="scales" width="20" height="26" patternUnits="userSpaceOnUse">
        <path d="M0 13L10 0L20 13L10 26Z" fill="none" stroke="#240F06" stroke-width="2.5" opacity=".55"/>
      </pattern>
      <path d="${SALAK}" fill="url(#skin)"/><path d="${SALAK}" fill="url(#scales)"/>`,
  },
  banana: {
    scale: 1.1,
    drawing: `${skin('#F7E566', '#DDD040', '#8FA62E')}${[-36, -20, -4, 12, 28].map(finger).join('')}
      <circle cx="-61" cy="-90" r="15" fill="#5E6524"/>`,
  },
  other: {
    scale: 0.85,
    drawing: `${skin('#FFD25E', '#F0952F', '#6F8A2A')}
      <path d="M6-100C84-96 100 10 48 76C22 108-36 120-48 84C-56 56-84 30-78-22C-72-74-36-102 6-100Z" fill="url(#skin)"/>
      <path d="M2-96L-2-118" stroke="#5A4424" stroke-width="8" stroke-linecap="round"/>`,
  },
};
