import en from 'i18n-iso-countries/langs/en.json' with { type: 'json' };
import id from 'i18n-iso-countries/langs/id.json' with { type: 'json' };
import zh from 'i18n-iso-countries/langs/zh.json' with { type: 'json' };
import { z } from 'zod';
import type { Language } from '../languages';
import { refuse } from '../problem/validate';

export const CHINA = 'CN';

const NAMES: Record<Language, Record<string, string | string[]>> = {
  en: { ...en.countries, CN: 'China' },
  id: { ...id.countries, CN: 'Tiongkok' },
  zh: zh.countries,
};

export const COUNTRY_CODES = Object.keys(en.countries);

export const countryName = (country: string, language: Language): string =>
  [NAMES[language][country]].flat()[0] ?? country;

/** An ISO 3166-1 alpha-2 code. */
export const countryCode = z
  .string()
  .trim()
  .toUpperCase()
  .min(1)
  .superRefine((country, context) => {
    if (!COUNTRY_CODES.includes(country)) refuse(context, { code: 'not_a_country' });
  });
