import { readFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import type { Weight } from './faces';

const PACKAGE = import.meta.resolve('@expo-google-fonts/noto-sans-sc');

export const packageFile = (path: string): Buffer => readFileSync(new URL(path, PACKAGE));

/** One weight of Noto Sans SC, uncut: about 10 MB. */
export const wholeFont = (weight: Weight) => packageFile(`${weight}/NotoSansSC_${weight}.ttf`);

export const ASSETS = new URL('../../mobile/assets/fonts/', import.meta.url);

/** A cut face in base 64, as the phone reads it from its bundle. */
export const readFaceFile = (face: string) => readFile(new URL(`${face}.ttf`, ASSETS), 'base64');
