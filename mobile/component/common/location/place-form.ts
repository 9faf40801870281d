import { completePlace, placeFields, type Place } from '@runut/domain/place/location';
import { z } from 'zod';

/** What a form's `place` starts as. */
export const placeOf = (record: Place | undefined): Place | null =>
  record ? completePlace(record) : null;

/** A record's rules, for a form that holds its four location fields as one value named `place`. */
export function withPlace<Fields extends z.ZodObject<typeof placeFields>>(fields: Fields) {
  const { lat, lng, accuracyM, locationSource, ...others } = fields.shape;
  return z
    .object({ ...others, place: z.object(placeFields) })
    .transform(({ place, ...rest }) => ({ ...rest, ...place }) as z.output<Fields>);
}
