import {
  isFarFromIndonesia,
  readCoordinate,
  readCoordinatePair,
  writePoint,
} from '@runut/domain/input/coordinates';
import { readDecimal, typed, writeDecimal } from '@runut/domain/input/numbers';
import { tidyCode } from '@runut/domain/input/text';
import { COMMODITIES, COMMODITY_NAMES } from '@runut/domain/orchard/commodity';
import { orchardFields, settleOrchard } from '@runut/domain/orchard/orchard';
import { latitude, longitude } from '@runut/domain/place/location';
import { Problem } from '@runut/domain/problem/problem';
import type { ConsoleLanguage } from '../console/language';
import { lookUp } from './columns';
import { commodityList } from './orchard-columns';
import type { RowReader } from './row-reader';

const orchardRow = orchardFields.extend({
  areaHa: typed(readDecimal, orchardFields.shape.areaHa),
  lat: typed((text) => readCoordinate(text, 'lat'), latitude),
  lng: typed((text) => readCoordinate(text, 'lng'), longitude),
});

export const ORCHARD_FIELDS = orchardRow
  .omit({ accuracyM: true, locationSource: true })
  .keyof().options;

const commodityNamed = lookUp(COMMODITIES, (commodity) => [
  ...Object.values(COMMODITY_NAMES[commodity]),
  ...(commodity === 'other' ? ['lain', 'lain-lain'] : []),
]);

const EXPONENT = /^\d([.,]\d+)?E\+?\d\d$/i;
const FORMATTED_NUMBER = /^(\d{1,3}(?:[., ]\d{3}){5,}|\d{16,}(?=[.,]))(?:[.,]0{1,2})?$/;

/**
 * A spreadsheet keeps 15 digits of a number and writes zeros, or an exponent, for the rest. No NIK
 * ends in 0000, and one that ends in a single 0 can be trusted only if it was never a number.
 */
function longCodeOf(row: RowReader, field: string): string {
  const text = tidyCode(row.text(field));
  const formatted = FORMATTED_NUMBER.exec(text)?.[1];
  const code = formatted?.replace(/\D/g, '') ?? text;
  const wasNumber = formatted !== undefined || typeof row.cell(field) === 'number';
  // Papua's NIKs lie above 2^53, where a floating-point number can only be even.
  const mayBeInexact = !Number.isSafeInteger(Number(code)) && /[2468]$/.test(code);
  const isRounded = wasNumber
    ? code.length > 15 && (code.endsWith('0') || mayBeInexact)
    : /^\d{12,}0000$/.test(code);
  if (isRounded || EXPONENT.test(code)) row.refuse(field, { code: 'rounded_id' });
  return code;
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
  const parsed = row.parse(orchardRow, {
    name: row.text('name'),
    ownerName: row.text('ownerName'),
    commodityOther: row.text('commodityOther'),
    commodity,
    areaHa: areaOf(row),
    gaccRegNo: longCodeOf(row, 'gaccRegNo'),
    ownerIdNo: longCodeOf(row, 'ownerIdNo'),
    accuracyM: null,
    locationSource: 'manual',
    ...pointOf(row),
  });
  if (!parsed) return undefined;
  if (isFarFromIndonesia(parsed)) {
    row.note('name', { code: 'outside_indonesia', params: { point: writePoint(parsed) } });
  }

  try {
    return settleOrchard(parsed);
  } catch (error) {
    if (!(error instanceof Problem && error.fields?.commodityOther)) throw error;
    row.refuse('commodity', { code: 'other_unnamed' });
    return undefined;
  }
}
