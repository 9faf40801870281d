import { placeFields } from '@runut/domain/place/location';
import type { Load } from '@runut/domain/shipment/shipment';
import type { Entry, Fields } from '../database/outbox';

/** These change together or not at all: half of one place and half of another is nowhere. */
const PLACE = Object.keys(placeFields);

function comparable(record: Fields, field: string): string {
  const value = record[field] ?? null;
  if (field !== 'lots') return JSON.stringify(value);
  return JSON.stringify((value as Load[]).map((lot) => [lot.lotId, lot.boxes, lot.netWeightKg]));
}

export const differ = (a: Fields, b: Fields, fields: readonly string[]): boolean =>
  fields.some((field) => comparable(a, field) !== comparable(b, field));

const groupOf = (field: string) => (PLACE.includes(field) ? PLACE : [field]);

/** The fields of `after` that are not as in `before`. */
export const changedFields = (before: Fields, after: Fields): string[] =>
  Object.keys(after).filter((field) => differ(before, after, groupOf(field)));

export const only = (record: Fields, fields: readonly string[]): Fields =>
  Object.fromEntries(fields.map((field) => [field, record[field]]));

/** The fields that both this edit and someone else changed, to different values. */
export const clashingFields = ({ body, seen }: Entry, server: Fields): string[] =>
  Object.keys(body).filter(
    (field) => differ(server, seen, groupOf(field)) && differ(server, body, groupOf(field)),
  );
