import { BODY_BOTTOM, BODY_TOP, LEFT, RIGHT, rule, type Body, type QrPlace } from './drawing';
import { clearCorner } from './qr';
import { emsOf, lineHeight, setLine, SMALL, takeLine } from './typeset';
import { isCode, type LabelField, type LabelValues } from './values';
import { CAPTIONS, inAllLanguages } from './wording';

const PAIRS = [
  ['commodity', 'netWeight'],
  ['lotCode', 'harvestDate'],
  ['orchard', 'gaccRegNo'],
] as const;
const BESIDE_QR = ['packingHouse', 'houseRegNo', 'origin', 'destination', 'boxes'] as const;

/** What a handler reads from arm's length. */
const PROMINENT: readonly LabelField[] = ['commodity', 'netWeight', 'boxes'];

const SECOND_COLUMN = 436;
const GUTTER = 14;
const RULE_ROOM = 8;

/** A caption above its value, which shrinks to fit and then wraps. */
function cellOf(field: LabelField, value: string, [x, right]: [number, number], largest: number) {
  const size = Math.max(SMALL, Math.min(largest, Math.floor((right - x) / emsOf(value, true))));
  const lines: string[] = [];
  for (let rest = value; rest;) {
    const [line, after] = takeLine(rest, (right - x) / size);
    lines.push(line);
    rest = after;
  }
  const below = (count: number) => lineHeight(SMALL) + count * lineHeight(size);
  return {
    splitsCode: isCode(field) && lines.length > 1,
    height: below(lines.length),
    set: (top: number) => [
      ...setLine(inAllLanguages(CAPTIONS[field]), { x, top, size: SMALL, bold: false }),
      ...lines.flatMap((line, n) => setLine(line, { x, top: top + below(n), size, bold: true })),
    ],
  };
}

type Row = ReturnType<typeof cellOf>[];

const heightOf = (rows: Row[]): number =>
  rows.reduce((sum, row) => sum + Math.max(...row.map(({ height }) => height)), 0);

/** Sets rows between two heights, with the spare room shared out evenly. */
function spread(rows: Row[], top: number, bottom: number) {
  const gap = (bottom - top - heightOf(rows)) / rows.length;
  return rows.flatMap((row, n) =>
    row.flatMap((cell) => cell.set(top + heightOf(rows.slice(0, n)) + gap * (n + 0.5))),
  );
}

/** The usual look: two columns of fields, and a third beside the code. Undefined if they overflow. */
export function gridBody(
  values: LabelValues,
  qrPlace: QrPlace,
  sizes: { usual: number; prominent: number },
): Body | undefined {
  const clear = clearCorner(qrPlace);
  const cell = (field: LabelField, span: [number, number]) =>
    cellOf(field, values[field], span, PROMINENT.includes(field) ? sizes.prominent : sizes.usual);
  const upper = PAIRS.map(([first, second]) => [
    cell(first, [LEFT, SECOND_COLUMN - GUTTER]),
    cell(second, [SECOND_COLUMN, RIGHT]),
  ]);
  const lower = BESIDE_QR.map((field) => [cell(field, [LEFT, clear.x])]);
  const rows = [...upper, ...lower];

  const upperEnd = BODY_TOP + heightOf(upper);
  const spare = Math.min(BODY_BOTTOM - heightOf(lower), clear.y) - RULE_ROOM - upperEnd;
  if (spare < 0 || rows.flat().some(({ splitsCode }) => splitsCode)) return undefined;

  const middle = upperEnd + (spare * upper.length) / rows.length;
  return {
    texts: [...spread(upper, BODY_TOP, middle), ...spread(lower, middle + RULE_ROOM, BODY_BOTTOM)],
    rules: [rule(middle + RULE_ROOM / 2 - 1)],
    qrPlace,
  };
}
