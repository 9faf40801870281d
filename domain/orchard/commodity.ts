import type { Language, Trilingual } from '../languages';

export const COMMODITIES = ['durian', 'mangosteen', 'salak', 'banana', 'other'] as const;
export type Commodity = (typeof COMMODITIES)[number];

export const COMMODITY_NAMES: Record<Commodity, Trilingual> = {
  durian: { en: 'Durian', id: 'Durian', zh: '榴莲' },
  mangosteen: { en: 'Mangosteen', id: 'Manggis', zh: '山竹' },
  salak: { en: 'Salak', id: 'Salak', zh: '蛇皮果' },
  banana: { en: 'Banana', id: 'Pisang', zh: '香蕉' },
  other: { en: 'Other', id: 'Lainnya', zh: '其他' },
};

export interface Produce {
  commodity: Commodity;
  /** The grower's own words, when the commodity is `other`. */
  commodityOther: string | null;
}

export const produceName = (produce: Produce, language: Language): string =>
  produce.commodityOther ?? COMMODITY_NAMES[produce.commodity][language];
