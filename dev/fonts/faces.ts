import { CAPTIONS, LABEL_WORDS } from '@runut/domain/label/wording';
import { COMMODITY_NAMES } from '@runut/domain/orchard/commodity';
import { CHINA, COUNTRY_CODES, countryName } from '@runut/domain/place/countries';
import { REGIONS } from '@runut/domain/place/regions';

export type Weight = '500Medium' | '700Bold';

export interface Cut {
  name: string;
  weight: Weight;
  characters: string[];
  /** All that may be looked for in it, since an earlier face answers for the ones that it lacks. */
  span?: string[];
}

const RARE_FACES = 16;
const CJK_START = '\u2200';

const range = (from: number, to: number) =>
  Array.from({ length: to - from + 1 }, (_, index) => from + index);

/** The 3,755 everyday characters: level 1 of GB 2312. */
const everydayChinese = () =>
  new TextDecoder('gbk').decode(
    Uint8Array.from(range(0xb0, 0xd7).flatMap((row) => range(0xa1, 0xfe).flatMap((c) => [row, c]))),
  );

/**
 * Shares the font's characters out among faces, so that a document inlines little more than it
 * draws. An ordinary label needs only the first two.
 */
export function planFaces(characters: string[]): Cut[] {
  const among = (text: string) => characters.filter((character) => text.includes(character));
  const isHan = (character: string) => /\p{Ideographic}/u.test(character);

  const fixedWords = [LABEL_WORDS, CAPTIONS, COMMODITY_NAMES, REGIONS, countryName(CHINA, 'zh')];
  const captions = among(String.fromCharCode(...range(0x20, 0x7e)) + JSON.stringify(fixedWords));
  const countries = COUNTRY_CODES.map((country) => countryName(country, 'zh')).join('');
  const common = among(`${everydayChinese()}${countries}，。、（）：`);

  const cjk = characters.filter((character) => character >= CJK_START);
  const han = cjk.filter(isHan);
  const taken = new Set([...captions, ...common]);
  const rest = (name: string, span: string[]): Cut => ({
    name,
    weight: '500Medium',
    characters: span.filter((character) => !taken.has(character)),
    span,
  });
  const size = Math.ceil(han.length / RARE_FACES);

  return [
    // Chinese stays medium: in bold, its strokes run together at 203 dpi.
    { name: 'bold', weight: '700Bold', characters: characters.filter((c) => c < CJK_START) },
    { name: 'captions', weight: '500Medium', characters: captions },
    { name: 'common', weight: '500Medium', characters: common.filter((c) => c >= CJK_START) },
    rest(
      'symbols',
      cjk.filter((character) => !isHan(character)),
    ),
    ...range(1, RARE_FACES).map((n) => rest(`rare${n}`, han.slice((n - 1) * size, n * size))),
  ];
}
