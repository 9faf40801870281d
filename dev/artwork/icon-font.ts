import { readdir, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';

const FOLDERS = ['app/', 'component/', 'routes/'].map(
  (folder) => new URL(`../../mobile/${folder}`, import.meta.url),
);

const readWhole = (path: string) =>
  readFile(createRequire(import.meta.url).resolve(`@mdi/font/${path}`));

async function readScreens(): Promise<string> {
  let source = '';
  for (const folder of FOLDERS) {
    for (const name of await readdir(folder, { recursive: true })) {
      if (/(?<!\.test)\.tsx?$/.test(name)) source += await readFile(new URL(name, folder), 'utf8');
    }
  }
  return source;
}

/** Every icon whose name stands in quotes in the app's source, with its code point. */
export async function findNamedIcons(): Promise<Record<string, number>> {
  const quoted = new Set((await readScreens()).match(/(?<=['"])[a-z\d-]+(?=['"])/g));
  const table = String(await readWhole('scss/_variables.scss'));
  const all = Array.from(
    table.matchAll(/"([a-z\d-]+)": ([\dA-F]+)/g),
    ([, name = '', hex = '']) => [name, parseInt(hex, 16)] as const,
  );
  return Object.fromEntries(all.filter(([name]) => quoted.has(name)));
}

export const cutIconFont = async (glyphs: Record<string, number>) =>
  subsetFont(
    await readWhole('fonts/materialdesignicons-webfont.ttf'),
    String.fromCodePoint(...Object.values(glyphs)),
    { targetFormat: 'sfnt' },
  );
