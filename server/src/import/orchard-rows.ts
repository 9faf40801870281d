import { readCoordinate, readCoordinatePair } from '@runut/domain/input/coordinates';
import { readDecimal, typed, writeDecimal } from '@runut/domain/input/numbers';
import { COMMODITIES, COMMODITY_NAMES } from '@runut/domain/orchard/commodity';
import { orchardFields, settleOrchard } from '@runut/domain/orchard/orchard';
import { latitude, longitude } from '@runut/domain/place/location';
import { Problem } from '@runut/domain/problem/problem';
import type { ConsoleLanguage } from '../console/language';
import { lookUp } from './columns';
import { commodityList } from './orchard-columns';
import type { RowReader } from './row-reader';

const orchardRow = orchardFields.omit({ accuracyM: true, locationSource: true }).extend({
  areaHa: typed(readDecimal, orchardFields.shape.areaHa),
  lat: typed((text) => readCoordinate(text, 'lat'), latitude),
  lng: typed((text) => readCoordinate(text, 'lng'), longitude),
});

export const ORCHARD_FIELDS = orchardRow.keyof().options;

const commodityNamed = lookUp(COMMODITIES, (commodity) => [
  ...Object.values(COMMODITY_NAMES[commodity]),
  ...(commodity === 'other' ? ['lain', 'lain-lain'] : []),
]);

/**
 * A spreadsheet keeps 15 digits of a number and writes zeros, or an exponent, for the rest. No NIK
 * ends in 0000; one that ends in a single 0 can be trusted only if its cell was text.
 */
function isRounded(row: RowReader, field: string): boolean {
  const text = row.text(field);
  const digits = text.replace(/[.,]0{1,2}$/, '').replace(/[., ]/g, '');
  const zeroed = typeof row.cell(field) === 'number' ? /^\d{15}(0|\d{2,})$/ : /^\d{12,}0000$/;
  const isPastExact = typeof row.cell(field) === 'number' && Number(text) > Number.MAX_SAFE_INTEGER;
  return /^\d([.,]\d+)?E\+?\d\d$/i.test(text) || zeroed.test(digits) || isPastExact;
}

/** A number cell is never ambiguous. Typed text may carry its unit. */
function areaOf(row: RowReader): string {
  const cell = row.cell('areaHa');
  return typeof cell === 'number'
    ? writeDecimal(cell)
    : row.text('areaHa').replace(/(ha|hektare?)$/i, '');
}

function pointOf(row: RowReader): { lat: string; lng: string } {
  const point = { lat: row.text('lat'), lng: row.text('lng') };
  const pairText = row.text('coordinates');
  if (point.lat || point.lng || (!pairText && row.has('lat'))) return point;

  const pair = readCoordinatePair(pairText);
  const isOnEarth = latitude.safeParse(pair?.lat).success && longitude.safeParse(pair?.lng).success;
  if (pair && isOnEarth) return { lat: pair.lat.toFixed(12), lng: pair.lng.toFixed(12) };
  row.refuse('coordinates', { code: 'not_a_pair' });
  // The row is refused already; these keep the schema from blaming two columns that it lacks.
  return { lat: '0', lng: '0' };
}

export function readOrchard(row: RowReader, language: ConsoleLanguage) {
  const commodity = commodityNamed(row.text('commodity'));
  if (!commodity) {
    row.refuse('commodity', {
      code: 'not_an_option',
      params: { options: commodityList(language) },
    });
  }
  for (const field of ['ownerIdNo', 'gaccRegNo']) {
    if (isRounded(row, field)) row.refuse(field, { code: 'rounded_id' });
  }
  const parsed = row.parse(orchardRow, {
    ...Object.fromEntries(ORCHARD_FIELDS.map((field) => [field, row.text(field)])),
    ...pointOf(row),
    commodity,
    areaHa: areaOf(row),
  });
  if (!parsed) return undefined;

  try {
    return settleOrchard(parsed);
  } catch (error) {
    if (!(error instanceof Problem && error.fields?.commodityOther)) throw error;
    row.refuse('commodity', { code: 'other_unnamed' });
    return undefined;
  }
}
