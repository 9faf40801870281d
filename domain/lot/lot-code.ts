import type { Commodity } from '../orchard/commodity';
import type { Orchard } from '../orchard/orchard';

const LETTERS: Record<Commodity, string> = {
  durian: 'DUR',
  mangosteen: 'MAN',
  salak: 'SAL',
  banana: 'BAN',
  other: 'OTH',
};

const PROVISIONAL_SUFFIX = '-P';

type Origin = Pick<Orchard, 'commodity' | 'regionCode' | 'shortId'>;

/** For example `DUR-ST-20260915-A7K2-004`. The sequence counts an orchard's lots of one day. */
export const lotCode = (orchard: Origin, harvestDate: string, sequence: number): string =>
  [
    LETTERS[orchard.commodity],
    orchard.regionCode,
    harvestDate.replace(/-/g, ''),
    orchard.shortId,
    String(sequence).padStart(3, '0'),
  ].join('-');

/** The code that a lot wears until the server has given it its sequence. */
export const provisionalLotCode = (orchard: Origin, harvestDate: string, sequence: number) =>
  lotCode(orchard, harvestDate, sequence) + PROVISIONAL_SUFFIX;

export const isProvisional = (code: string): boolean => code.endsWith(PROVISIONAL_SUFFIX);

export const sequenceOf = (code: string): number => Number(code.split('-')[4]);
