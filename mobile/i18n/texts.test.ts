import { PROBLEMS } from '@runut/domain/problem/catalogue';
import { FIELD_PROBLEMS } from '@runut/domain/problem/field-catalogue';
import { expect, test } from 'vitest';
import en from './en.json';
import id from './id.json';
import zh from './zh.json';

/** The texts' keys, each with the placeholders that it fills in. */
const outline = (texts) =>
  typeof texts === 'string'
    ? { isBlank: texts.trim() === '', placeholders: new Set(texts.match(/\{\{\w+/g)) }
    : Object.fromEntries(Object.entries(texts).map(([key, part]) => [key, outline(part)]));

const problemsIn = (language) =>
  Object.fromEntries(
    Object.entries({ ...PROBLEMS, ...FIELD_PROBLEMS }).map(([code, words]) => [
      code,
      words[language],
    ]),
  );

test.each(Object.entries({ id, zh }))(
  '%s has every text, with the same placeholders',
  (language, texts) => {
    expect(outline(texts)).toEqual(outline(en));
    expect(outline(problemsIn(language))).toEqual(outline(problemsIn('en')));
  },
);
