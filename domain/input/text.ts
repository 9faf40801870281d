import { z } from 'zod';
import { firstUnprintable } from '../label/font-coverage';
import { refuse } from '../problem/validate';

// Zero-width and direction marks come along when text is pasted from a chat or a web page.
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const DASHES = /[\u2010-\u2015\u2212\u30fc\ufe58\ufe63\uff0d]/g;
// Control characters and halves of a surrogate pair, which PostgreSQL refuses or mangles, and the
// mark that is left of a letter that was not sent as UTF-8.
const UNSTORABLE = /(?![\n\t])[\p{Cc}\p{Cs}\ufffd]/u;

/** A character as a message can show it: blank ones by their code point. */
const spell = (character: string): string =>
  /[\p{C}\p{Z}]/u.test(character)
    ? `U+${(character.codePointAt(0) ?? 0).toString(16).toUpperCase().padStart(4, '0')}`
    : character;

export const forbid = (pattern: RegExp) => (text: string, context: z.RefinementCtx) => {
  const character = pattern.exec(text)?.[0];
  if (character === ' ') refuse(context, { code: 'has_space' });
  else if (character) {
    refuse(context, { code: 'bad_character', params: { character: spell(character) } });
  }
};

const tidyLine = (text: string): string =>
  text.replace(INVISIBLE, '').normalize('NFC').replace(/\s+/g, ' ').trim();

/** A code as it is stored and compared: upper case, with plain letters, digits and hyphens. */
export const tidyCode = (text: string): string =>
  tidyLine(text.normalize('NFKC')).replace(DASHES, '-').toUpperCase();

/** One line of text, which may be empty. */
export const optionalLine = (max: number) =>
  z.string().overwrite(tidyLine).max(max).superRefine(forbid(UNSTORABLE));

export const line = (max: number) => optionalLine(max).min(1);

/** Free text of several lines, which may be empty. */
export const paragraph = (max: number) =>
  z
    .string()
    .overwrite((text) => text.replace(INVISIBLE, '').replace(/\r\n?/g, '\n').trim())
    .max(max)
    .superRefine(forbid(UNSTORABLE));

/** Text that reaches a label. It is checked when saved, because a pass cannot be undone. */
export const labelText = (max: number) =>
  line(max).superRefine((text, context) => {
    const character = firstUnprintable(text);
    if (character) {
      refuse(context, { code: 'unprintable_character', params: { character: spell(character) } });
    }
  });

export const code = (rule: { min: number; max: number; forbidden: RegExp }) =>
  z.string().overwrite(tidyCode).superRefine(forbid(rule.forbidden)).min(rule.min).max(rule.max);
