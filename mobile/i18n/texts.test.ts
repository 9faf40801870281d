import { PROBLEMS } from '@runut/domain/problem/catalogue';
import { FIELD_PROBLEMS } from '@runut/domain/problem/field-catalogue';
import { expect, test } from 'vitest';
import en from './en.json';
import id from './id.json';
import zh from './zh.json';

/** The texts' keys, each with its placeholders. An English singular may spell its count out. */
function outline(texts, key = '') {
  if (typeof texts === 'string') return key.endsWith('_one') || new Set(texts.match(/\{\{\w+/g));
  return Object.fromEntries(
    Object.entries(texts).map(([name, part]) => [name, outline(part, name)]),
  );
}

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
