import { z } from 'zod';

/** A fix is accepted at this accuracy or better. A worse one needs "Use anyway" and is flagged. */
export const GOOD_ACCURACY_M = 50;

export interface Point {
  lat: number;
  lng: number;
}

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);
export const accuracyM = z.number().min(0).max(1_000_000);
const locationSource = z.enum(['gps', 'manual']);

/** Where an orchard or packing house stands. A place set by hand may have no accuracy. */
export interface Place extends Point {
  accuracyM: number | null;
  locationSource: z.output<typeof locationSource>;
}

export const placeFields = {
  lat: latitude,
  lng: longitude,
  accuracyM: accuracyM.nullable().optional(),
  locationSource: locationSource.optional(),
};

/** Completes a place that names only its coordinates: with no accuracy, it was set by hand. */
export const completePlace = (input: Point & Partial<Place>): Place => ({
  lat: input.lat,
  lng: input.lng,
  accuracyM: input.accuracyM ?? null,
  locationSource: input.locationSource ?? (typeof input.accuracyM === 'number' ? 'gps' : 'manual'),
});

/** A record after an edit. New coordinates never inherit the old fix's accuracy or source. */
export function withEdit<Placed extends Place>(
  record: Placed,
  edit: NoInfer<Partial<Placed>>,
): Placed {
  const { lat = record.lat, lng = record.lng } = edit;
  const moved = lat !== record.lat || lng !== record.lng;
  return { ...record, ...edit, ...(moved && completePlace({ ...edit, lat, lng })) };
}

export const isLowAccuracy = (fix: { accuracyM: number | null }): boolean =>
  fix.accuracyM !== null && fix.accuracyM > GOOD_ACCURACY_M;
