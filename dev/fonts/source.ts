import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { Weight } from './faces';

export const packageFile = (path: string): Buffer =>
  readFileSync(createRequire(import.meta.url).resolve(`@expo-google-fonts/noto-sans-sc/${path}`));

/** One weight of Noto Sans SC, uncut: about 10 MB. */
export const wholeFont = (weight: Weight) => packageFile(`${weight}/NotoSansSC_${weight}.ttf`);
