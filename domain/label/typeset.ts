import type { TextRun } from './drawing';
import { glyphOf } from './font-coverage';

/** 7 pt. Any smaller, and Chinese breaks up at 203 dpi. */
export const SMALL = 20;

// A line leaves room for accents above its baseline and for tails below it.
export const lineHeight = (size: number): number => Math.round(size * 1.17);
const baseline = (top: number, size: number): number => Math.round(top + size * 0.92);

interface Pen {
  x: number;
  top: number;
  size: number;
  bold: boolean;
}

// The font's curly quotes are a whole Chinese character wide, and would tear Sa’diyah in two.
const straightQuotes = (text: string) => text.replace(/[‘’]/g, "'").replace(/[“”]/g, '"');

// Nothing prints with such a character in it, but its preview still has to be drawn.
const MISSING = { face: 'captions', width: 1 } as const;

/** One line of text, as a run for each change of face. */
export function setLine(text: string, { x, top, size, bold }: Pen): TextRun[] {
  const runs: TextRun[] = [];
  let run: TextRun | undefined;
  for (const character of straightQuotes(text)) {
    const { face, width } = glyphOf(character, bold) ?? MISSING;
    if (run?.face !== face) {
      // SVG drops a leading space, so no run starts with one.
      run =
        character === ' '
          ? undefined
          : { text: '', face, x, y: baseline(top, size), size, width: 0 };
      if (run) runs.push(run);
    }
    x += width * size;
    if (run) {
      run.text += character;
      run.width = x - run.x;
    }
  }
  return runs;
}

/** The width of a text at size 1. */
export function emsOf(text: string, bold: boolean): number {
  let ems = 0;
  for (const character of straightQuotes(text)) ems += (glyphOf(character, bold) ?? MISSING).width;
  return ems;
}

// A line may end before a space, or on either side of a Chinese character, but never before a comma.
const mayBreak = (before: string, after: string) =>
  after === ' ' || (/[\u2e80-\uffff]/.test(before + after) && !/[,.)，。、）]/.test(after));

/**
 * As much of a bold text as fits in `ems`, and the rest. The line ends between two languages if it
 * can, or else between words. A word too long for a line is split.
 */
export function takeLine(text: string, ems: number, keepWords = true): [string, string] {
  let used = 0;
  let end = 0;
  let lastBreak = 0;
  let before = '';
  for (const character of text) {
    if (mayBreak(before, character)) lastBreak = end;
    used += emsOf(character, true);
    if (used > ems) {
      const language = text.lastIndexOf(' / ', end - 2) + 2;
      const betweenLanguages = language > 1 && emsOf(text.slice(language), true) <= ems;
      const cut = (keepWords && (betweenLanguages ? language : lastBreak)) || end;
      return [text.slice(0, cut).trim(), text.slice(cut).trim()];
    }
    end += character.length;
    before = character;
  }
  return [text, ''];
}
