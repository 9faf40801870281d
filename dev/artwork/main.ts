import { writeFile } from 'node:fs/promises';
import { drawAppIcons } from './app-icons';
import { cutIconFont, findNamedIcons } from './icon-font';

const ASSETS = new URL('../../mobile/assets/', import.meta.url);

const glyphs = await findNamedIcons();
const files = {
  ...(await drawAppIcons()),
  'icons/glyphs.json': `${JSON.stringify(glyphs, null, 2)}\n`,
  'icons/icons.ttf': await cutIconFont(glyphs),
};

for (const [name, content] of Object.entries(files)) {
  await writeFile(new URL(name, ASSETS), content);
  console.log(`mobile/assets/${name}: ${content.length} bytes`);
}
