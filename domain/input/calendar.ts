import { z } from 'zod';
import { refuse } from '../problem/validate';

/** A day as YYYY-MM-DD. It stays a string everywhere, so no time zone can shift it. */
export const calendarDate = z.iso.date().superRefine((date, context) => {
  if (!date.startsWith('20')) refuse(context, { code: 'not_a_date' });
});

export const dayAtOffset = (instant: Date, offsetMinutes: number): string =>
  new Date(instant.getTime() + offsetMinutes * 60_000).toISOString().slice(0, 10);

/** The day on this device's own clock. */
export const localDay = (instant: Date): string =>
  dayAtOffset(instant, -instant.getTimezoneOffset());
