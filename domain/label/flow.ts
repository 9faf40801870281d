import {
  BODY_BOTTOM,
  BODY_TOP,
  LEFT,
  RIGHT,
  type Body,
  type QrPlace,
  type TextRun,
} from './drawing';
import { clearCorner } from './qr';
import { emsOf, lineHeight, setLine, SMALL, takeLine } from './typeset';
import { isCode, type LabelField, type LabelValues } from './values';
import { CAPTIONS, inAllLanguages } from './wording';

const FIELDS = Object.keys(CAPTIONS) as LabelField[];

const MOST_LINES = Math.floor((BODY_BOTTOM - BODY_TOP) / lineHeight(SMALL));

/**
 * The look for values too long for the grid: each value follows its caption on the line, and the
 * lines run around the code. Undefined if it takes more than `lines`.
 */
export function flowBody(
  values: LabelValues,
  qrPlace: QrPlace,
  { lines = MOST_LINES, sharesLines = false, keepsWords = true } = {},
): Body | undefined {
  const clear = clearCorner(qrPlace);
  const texts: TextRun[] = [];
  let line = 0;
  let x = LEFT;

  const topOf = (n: number) =>
    BODY_TOP + (n * (BODY_BOTTOM - BODY_TOP - lineHeight(SMALL))) / (lines - 1);
  const rightOf = (n: number) => (topOf(n) + lineHeight(SMALL) >= clear.y ? clear.x : RIGHT);
  const emsLeft = () => (rightOf(line) - x) / SMALL;
  function newLine() {
    line += 1;
    x = LEFT;
  }
  function write(text: string, bold: boolean, emsAfter: number) {
    texts.push(...setLine(text, { x, top: topOf(line), size: SMALL, bold }));
    x += (emsOf(text, bold) + emsAfter) * SMALL;
  }

  for (const field of FIELDS) {
    const caption = `${inAllLanguages(CAPTIONS[field])}:`;
    if (x > LEFT && (!sharesLines || emsOf(caption, false) > emsLeft())) newLine();
    write(caption, false, 0.4);

    let rest = values[field];
    const ems = emsOf(rest, true);
    if (isCode(field) && ems > emsLeft() && LEFT + ems * SMALL <= rightOf(line + 1)) newLine();
    while (rest) {
      const [text, after] = takeLine(rest, emsLeft(), keepsWords);
      write(text, true, 1.2);
      rest = after;
      if (rest) newLine();
    }
  }
  return line < lines ? { texts, rules: [], qrPlace } : undefined;
}
