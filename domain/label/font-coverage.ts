import metrics from './font-metrics.json' with { type: 'json' };

/** One of the files that the label font is cut into. `npm run fonts -w dev` writes the metrics. */
export type Face = keyof typeof metrics;

interface Glyph {
  face: Face;
  /** In ems. */
  width: number;
}

const FACES = Object.entries(metrics).map(([face, { covers, widths }]) => ({
  face: face as Face,
  covers: new RegExp(`[${covers}]`, 'u'),
  widths: new Map(
    Object.entries<string>(widths).flatMap(([width, characters]) =>
      Array.from(characters, (character) => [character, Number(width) / 1000] as const),
    ),
  ),
}));

/** How the font draws a character. Only Latin, Greek and Cyrillic have a bold form. */
export function glyphOf(character: string, bold: boolean): Glyph | undefined {
  const found = FACES.find(
    ({ face, covers }) => (bold || face !== 'bold') && covers.test(character),
  );
  return found && { face: found.face, width: found.widths.get(character) ?? 1 };
}

/** The first character that the label font cannot draw. */
export const firstUnprintable = (text: string): string | undefined =>
  Array.from(text).find((character) => !glyphOf(character, true));
