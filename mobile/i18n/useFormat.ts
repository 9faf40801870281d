import { writeDecimal } from '@runut/domain/input/numbers';
import type { Language } from '@runut/domain/languages';
import { produceName, type Produce } from '@runut/domain/orchard/commodity';
import { countryName } from '@runut/domain/place/countries';
import { REGIONS, type RegionCode } from '@runut/domain/place/regions';
import { explain, isKnownCode } from '@runut/domain/problem/problem';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { id } from 'date-fns/locale/id';
import { zhCN } from 'date-fns/locale/zh-CN';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Failure } from '../services/failure';
import { useAppSelector } from '../store/hooks';

const LOCALES = {
  en: { dates: enGB, numbers: new Intl.NumberFormat('en') },
  id: { dates: id, numbers: new Intl.NumberFormat('id') },
  zh: { dates: zhCN, numbers: new Intl.NumberFormat('zh') },
};

/** Keeps a date, or a number and its unit, on one line. */
const unbroken = (text: string) => text.replace(/ /g, '\u00a0');

function formatsFor(language: Language, t: TFunction) {
  const { dates, numbers } = LOCALES[language];
  /** Writes a day or an instant, in the phone's time zone, by a date-fns pattern. */
  const when = (iso: string, pattern: string) =>
    unbroken(format(parseISO(iso), pattern, { locale: dates }));
  const dateTime = (iso: string) => when(iso, language === 'zh' ? 'PPP HH:mm' : 'PP, HH:mm');
  return {
    language,
    when,
    date: (iso: string) => when(iso, language === 'zh' ? 'PPP' : 'PP'),
    dateTime,
    number: (value: number) => numbers.format(value),
    /** A number for a form field: no grouping, and never ambiguous. */
    editable: (value: number) => writeDecimal(value, language === 'id' ? ',' : '.'),
    kg: (value: number) => unbroken(t('unit.kg', { amount: numbers.format(value) })),
    boxes: (count: number) => unbroken(t('unit.boxes', { count, amount: numbers.format(count) })),
    photos: (count: number) => unbroken(t('lots.photos', { count })),
    produce: (produce: Produce) => produceName(produce, language),
    /** What tells two orchards of one name apart. */
    orchard: (orchard: Produce & { gaccRegNo: string }) =>
      `${orchard.gaccRegNo} · ${produceName(orchard, language)}`,
    /** Who did something, and when. */
    byline: (name: string | null, at: string) => `${name || t('holds.erased')} · ${dateTime(at)}`,
    country: (code: string) => countryName(code, language),
    region: (code: RegionCode): string => REGIONS[code][language === 'zh' ? 'zh' : 'name'],
    /** The one place where an error becomes words for the user. */
    failure({ code = 'unexpected', params, message }: Partial<Failure>): string {
      if (isKnownCode(code)) return explain({ code, params }, language);
      if (code === 'storage_full' || code === 'unexpected') return t(`failure.${code}`);
      return message ?? t('failure.unexpected');
    },
  };
}

/** Values written in the user's language. */
export function useFormat() {
  const language = useAppSelector((state) => state.language);
  const { t } = useTranslation();
  return useMemo(() => formatsFor(language, t), [language, t]);
}
