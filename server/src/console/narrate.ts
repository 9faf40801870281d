import { ROLE_NAMES } from '@runut/domain/account/role-names';
import { COMMODITY_NAMES } from '@runut/domain/orchard/commodity';
import { REGIONS } from '@runut/domain/place/regions';
import type { Params } from '@runut/domain/problem/problem';
import type { TrailEntry } from '../audit/trail';
import { phrase, phraseNumber, type Bilingual, type ConsoleLanguage } from './language';
import { DEEDS, FIELDS, LOAD, RECORDS, VALUES } from './words/trail';

type Glossary = Partial<Record<string, Bilingual>>;

const NAMED_VALUES: Partial<Record<string, Glossary>> = {
  ...VALUES,
  role: ROLE_NAMES,
  commodity: COMMODITY_NAMES,
  regionCode: Object.fromEntries(
    Object.entries(REGIONS).map(([code, { name }]) => [code, { en: name, id: name }]),
  ),
};

/** The entry's sentence already says these. */
const IMPLIED = ['lotId', 'shipmentId', 'targetId', 'uploadState', 'liftedAt', 'status'];

function valueInWords(field: string, value: unknown, language: ConsoleLanguage): string {
  if (value === null) return '';
  if (typeof value === 'number') return phraseNumber(value, language);
  if (field === 'lots' && Array.isArray(value)) {
    return (value as Params[]).map((load) => phrase(LOAD, language, load)).join('\n');
  }
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  return NAMED_VALUES[field]?.[text]?.[language] ?? text;
}

/** An audit row in words. What has no wording yet is shown under its own name, never left out. */
export function narrate(entry: TrailEntry, language: ConsoleLanguage) {
  const say = (glossary: Glossary, key: string) => glossary[key]?.[language] ?? key;
  const order = Object.keys(FIELDS);
  const changes = Object.entries(entry.changes)
    .filter(([field]) => !IMPLIED.includes(field))
    .sort(([a], [b]) => order.indexOf(a) - order.indexOf(b))
    .map(([field, values]) => {
      const [from, to] = values.map((value) => valueInWords(field, value, language));
      const named = (text = '') => (field.endsWith('Id') ? (entry.names?.[text] ?? text) : text);
      return { field: say(FIELDS, field), from: named(from), to: named(to) };
    })
    .filter(({ from, to }) => from || to);
  const deed = say(DEEDS, entry.action).replace('{{record}}', say(RECORDS, entry.table));
  return { ...entry, deed, changes };
}
