import { DOTS_PER_INCH, PAGE_POINTS } from '@runut/domain/label/drawing';
import type { LabelDrawing, QrCode, QrPlace } from '@runut/domain/label/drawing';

const CSS_PIXELS_PER_DOT = 96 / DOTS_PER_INCH;

// A sheet is a shade smaller than its page, so that no rounding can spill it onto a blank one.
// Nothing is drawn outside it, and not clipping it prints faster.
// A web view lays a document out for its screen before it prints. Nobody sees that, so the screen
// gets only one letter in each face, which is enough to have the faces loaded in time.
const STYLE = `
@page { size: ${PAGE_POINTS.width}pt ${PAGE_POINTS.height}pt; margin: 0 }
body { margin: 0; text-rendering: geometricPrecision; -webkit-text-size-adjust: none }
svg { display: block; overflow: visible; width: 377px; height: 280px }
text { white-space: pre }
svg + svg { page-break-before: always }
@media screen { svg { display: none } }
@media print { p { display: none } }`;

const escaped = (text: string) => text.replace(/&/g, '&amp;').replace(/</g, '&lt;');

/** One stroke for each stretch of black modules in a row: half the size of rectangles in a PDF. */
function qrPath({ modules, modulesAcross }: QrCode, { x, y, moduleSide }: QrPlace): string {
  let strokes = '';
  for (let row = 0; row < modulesAcross; row += 1) {
    strokes += `M0 ${row}`;
    let pen = 0;
    let stretch = 0;
    for (let column = 0; column <= modulesAcross; column += 1) {
      if (column < modulesAcross && modules[row * modulesAcross + column]) {
        stretch += 1;
      } else if (stretch > 0) {
        strokes += `m${column - stretch - pen} 0h${stretch}`;
        pen = column;
        stretch = 0;
      }
    }
  }
  const transform = `translate(${x} ${y + moduleSide / 2}) scale(${moduleSide})`;
  return `<path fill="none" stroke="#000" transform="${transform}" d="${strokes}"/>`;
}

/** One label as a page of `labelDocument`. */
export function labelPage({ texts, rules, qrCode, qrPlace }: LabelDrawing): string {
  const spans = texts.map(
    ({ text, face, x, y, size }) =>
      `<tspan class="${face}" x="${x.toFixed(1)}" y="${y}" font-size="${size}">${escaped(text)}</tspan>`,
  );
  const lines = rules.map(({ x, y, width, height }) => `M${x} ${y}h${width}v${height}h-${width}z`);
  return [
    `<svg><g transform="scale(${CSS_PIXELS_PER_DOT})">`,
    `<text>${spans.join('')}</text><path d="${lines.join('')}"/>`,
    qrCode ? qrPath(qrCode, qrPlace) : '',
    '</g></svg>',
  ].join('');
}

/** The HTML that expo-print takes. It can reach no file, so each face is inlined, in base 64. */
export function labelDocument(pages: readonly string[], faces: Record<string, string>): string {
  const fonts = Object.entries(faces).map(
    ([face, base64]) => `
@font-face { font-family: label-${face}; src: url(data:font/ttf;base64,${base64}) }
.${face} { font-family: label-${face} }`,
  );
  const letters = Object.keys(faces).map((face) => `<p class="${face}">a</p>`);
  return [
    '<!doctype html><meta charset="utf-8"><title>Runut</title>',
    `<style>${STYLE}${fonts.join('')}</style>`,
    ...letters,
    ...pages,
  ].join('');
}
