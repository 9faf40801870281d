import type { Params } from '@runut/domain/problem/problem';

/** The languages of the console, and of the files that it reads and writes. */
export const CONSOLE_LANGUAGES = ['id', 'en'] as const;
export type ConsoleLanguage = (typeof CONSOLE_LANGUAGES)[number];
export type Bilingual = Record<ConsoleLanguage, string>;

export const LOCALES: Bilingual = { id: 'id-ID', en: 'en-GB' };

export const phraseNumber = (value: number, language: ConsoleLanguage): string =>
  value.toLocaleString(LOCALES[language], { maximumFractionDigits: 6 });

/** Fills in a text's `{{name}}` gaps. A text of the form `one|many` follows the `count`. */
export function phrase(text: Bilingual, language: ConsoleLanguage, params: Params = {}): string {
  const [one = '', many = one] = text[language].split('|');
  return (params.count === 1 ? one : many).replace(/\{\{(\w+)\}\}/g, (_, name: string) => {
    const value = params[name] ?? '';
    return typeof value === 'number' ? phraseNumber(value, language) : value;
  });
}
