import { z } from 'zod';
import { latitude, longitude, type Point } from '../place/location';
import { typed, type Reading } from './numbers';
import { tidyCode } from './text';

type Axis = keyof Point;

const HEMISPHERES: Record<string, { axis: Axis; sign: number }> = {
  N: { axis: 'lat', sign: 1 },
  LU: { axis: 'lat', sign: 1 },
  S: { axis: 'lat', sign: -1 },
  LS: { axis: 'lat', sign: -1 },
  E: { axis: 'lng', sign: 1 },
  BT: { axis: 'lng', sign: 1 },
  W: { axis: 'lng', sign: -1 },
  BB: { axis: 'lng', sign: -1 },
};

const MAX_LENGTH = 80;
const LETTERS = `(${Object.keys(HEMISPHERES).join('|')})?`;
const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
const COORDINATE = new RegExp(
  `^${LETTERS} ?([-+])? ?${NUMBER}(?:(?: ?° ?| )${NUMBER}(?:(?: ?' ?| )${NUMBER})?)? ?[°'"]? ?${LETTERS}$`,
);

const tidy = (text: string): string =>
  tidyCode(
    text
      .replace(/[º˚]/g, '°')
      .replace(/[′’‘`´]/g, "'")
      .replace(/[″”“]|''/g, '"'),
  );

/** Reads decimal degrees, or degrees, minutes and seconds, with a sign or N/S/E/W or LU/LS/BT/BB. */
export function readCoordinate(typedText: string, axis: Axis): Reading {
  const text = tidy(typedText);
  if (text === '') return { code: 'required' };
  const match = COORDINATE.exec(text);
  if (!match) return { code: 'not_a_coordinate' };

  const [, before, sign, ...rest] = match as (string | undefined)[];
  const after = rest.pop();
  const parts = rest.flatMap((part) => (part ? [Number(part.replace(',', '.'))] : []));
  const hemisphere = HEMISPHERES[before ?? after ?? ''];
  if (hemisphere && hemisphere.axis !== axis) return { code: 'wrong_axis' };

  const contradictory = Boolean(before && after) || (sign === '-' && hemisphere?.sign === 1);
  const wellFormed =
    parts.slice(0, -1).every(Number.isInteger) && parts.slice(1).every((part) => part < 60);
  if (contradictory || !wellFormed) return { code: 'not_a_coordinate' };

  const degrees = parts.reduce((sum, part, place) => sum + part / 60 ** place, 0);
  const isNegative = degrees > 0 && (sign === '-' || hemisphere?.sign === -1);
  return isNegative ? -degrees : degrees;
}

function asPoint(latText: string, lngText: string): Point | undefined {
  const lat = readCoordinate(latText, 'lat');
  const lng = readCoordinate(lngText, 'lng');
  return typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : undefined;
}

/** Reads a pasted pair, if the text splits into a latitude and a longitude in exactly one way. */
export function readCoordinatePair(typedText: string): Point | undefined {
  const text = tidy(typedText).replace(/^\((.*)\)$/, '$1');
  const isOneValue = (axis: Axis) => typeof readCoordinate(text, axis) === 'number';
  if (text.length > MAX_LENGTH || isOneValue('lat') || isOneValue('lng')) return undefined;

  const readings = [...text.matchAll(/ ?[,;/] ?| /g)].flatMap((gap) => {
    const left = text.slice(0, gap.index);
    const right = text.slice(gap.index + gap[0].length);
    return asPoint(left, right) ?? asPoint(right, left) ?? [];
  });
  return readings.length === 1 ? readings[0] : undefined;
}

// A millionth of a degree is about 11 cm. Adding 0 turns the -0 of a point on the equator into 0.
const roundDegrees = (degrees: number): number => Number(degrees.toFixed(6)) + 0;

export const writeDegrees = (degrees: number): string => roundDegrees(degrees).toFixed(6);

export const roundPoint = ({ lat, lng }: Point): Point => ({
  lat: roundDegrees(lat),
  lng: roundDegrees(lng),
});

export const writePoint = ({ lat, lng }: Point): string =>
  `${writeDegrees(lat)}, ${writeDegrees(lng)}`;

/** A latitude field and a longitude field. A pair pasted into either one stands for both. */
export const typedPoint = z
  .object({ lat: z.string(), lng: z.string() })
  .overwrite((texts) => {
    const pair = readCoordinatePair(texts.lat) ?? readCoordinatePair(texts.lng);
    return pair ? { lat: writeDegrees(pair.lat), lng: writeDegrees(pair.lng) } : texts;
  })
  .pipe(
    z.object({
      lat: typed((text) => readCoordinate(text, 'lat'), latitude),
      lng: typed((text) => readCoordinate(text, 'lng'), longitude),
    }),
  );

/** Outside the box around the country, which points to a slip such as a lost digit. */
export const isFarFromIndonesia = ({ lat, lng }: Point): boolean =>
  lat < -11.5 || lat > 6.5 || lng < 94.5 || lng > 141.5;
