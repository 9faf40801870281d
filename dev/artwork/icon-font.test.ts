import { readFile } from 'node:fs/promises';
import glyphs from '@runut/mobile/assets/icons/glyphs.json';
import { create } from 'fontkit';
import { expect, test } from 'vitest';
import { findNamedIcons } from './icon-font';

const ADVICE = 'Run `npm run artwork -w dev`';

// A single word, such as "label", is often no icon at all. The type check finds those that are.
const compound = (names) => Object.keys(names).filter((name) => name.includes('-'));

test('the icon font has the icons that the app names', async () => {
  expect(compound(glyphs), ADVICE).toEqual(compound(await findNamedIcons()));

  const path = new URL('../../mobile/assets/icons/icons.ttf', import.meta.url);
  const font = create(await readFile(path));
  const blank = Object.keys(glyphs).filter((name) => !font.hasGlyphForCodePoint(glyphs[name]));
  expect(blank, ADVICE).toEqual([]);
});
