// Cuts the label's faces from Noto Sans SC, and records what each covers and how wide it is.
import { writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { create, type Font } from 'fontkit';
import { format, resolveConfig } from 'prettier';
import subsetFont from 'subset-font';
import { planFaces, type Cut } from './faces';
import { renameFace } from './rename';
import { ASSETS, packageFile, wholeFont } from './source';

const METRICS = new URL('../../domain/label/font-metrics.json', import.meta.url);
const LICENCE_NAME_IDS = [13, 14];

// Without kerning and ligatures, a text is as wide as the sum of its characters in every renderer.
const CUT = {
  targetFormat: 'sfnt' as const,
  preserveNameIds: LICENCE_NAME_IDS,
  dropTables: ['BASE', 'GDEF', 'GPOS', 'GSUB', 'STAT', 'vhea', 'vmtx'],
};

const codeOf = (character: string) => character.codePointAt(0) ?? 0;

/** Leaves out marks, blanks, and the few signs that would reach into a neighbouring line. */
function usableCharacters(font: Font): string[] {
  return font.characterSet
    .filter((code) => {
      const { id, advanceWidth, bbox } = font.glyphForCodePoint(code);
      return id !== 0 && advanceWidth <= 1100 && bbox.minY >= -300 && bbox.maxY <= 1150;
    })
    .map((code) => String.fromCodePoint(code))
    .filter((character) => character === ' ' || !/[\p{M}\p{C}\p{Z}]/u.test(character));
}

/** The inside of a regular expression's character class. */
function characterClass(characters: string[]): string {
  const codes = new Set(characters.map(codeOf));
  const inside = (code: number) => codes.has(code - 1) && codes.has(code) && codes.has(code + 1);
  return characters
    .map((character) => {
      if (inside(codeOf(character))) return inside(codeOf(character) - 1) ? '' : '-';
      // Escaped where it means something in a class, or where an editor might normalise it away.
      const isPlain = /[\p{L}\d]/u.test(character) && character.normalize() === character;
      return isPlain ? character : `\\u{${codeOf(character).toString(16)}}`;
    })
    .join('');
}

/** Measured on the cut itself. Widths are in thousandths of an em; one that is not listed is 1000. */
function measure(font: Font, { characters, span = characters }: Cut) {
  const widths: Record<number, string> = {};
  for (const character of characters) {
    const { advanceWidth } = font.glyphForCodePoint(codeOf(character));
    if (advanceWidth !== font.unitsPerEm) {
      widths[advanceWidth] = (widths[advanceWidth] ?? '') + character;
    }
  }
  return { covers: characterClass(span), widths };
}

async function writeSource(url: URL, source: string) {
  const filepath = fileURLToPath(url);
  writeFileSync(url, await format(source, { ...(await resolveConfig(filepath)), filepath }));
}

const cuts = planFaces(usableCharacters(create(wholeFont('700Bold')) as Font));
const metrics: Record<string, ReturnType<typeof measure>> = {};
for (const [number, cut] of cuts.entries()) {
  const bytes = await subsetFont(wholeFont(cut.weight), cut.characters.join(''), CUT);
  renameFace(bytes, number);
  writeFileSync(new URL(`${cut.name}.ttf`, ASSETS), bytes);
  metrics[cut.name] = measure(create(bytes) as Font, cut);
  console.log(`${cut.name}: ${cut.characters.length} characters, ${bytes.length} bytes`);
}

const names = cuts.map(({ name }) => name);
writeFileSync(new URL('OFL.txt', ASSETS), packageFile('LICENSE_FONT'));
await writeSource(METRICS, JSON.stringify(metrics));
await writeSource(
  new URL('index.ts', ASSETS),
  `// Written by \`npm run fonts -w dev\`. The faces are cut from Noto Sans SC: see OFL.txt.
  ${names.map((name) => `import ${name} from './${name}.ttf';`).join('\n')}

  export const FONT_FILES = { ${names.join(', ')} };`,
);
