import { z } from 'zod';
import type { Cause } from '../problem/problem';
import { refuse } from '../problem/validate';
import { tidyCode } from './text';

/** What typed text means, or why it cannot be told. */
export type Reading = number | Cause;

const PLAIN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED = /^(-?[1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

const asPlain = (text: string) => (PLAIN.test(text) ? Number(text.replace(',', '.')) : undefined);

function asGrouped(text: string): number | undefined {
  const [, whole, , fraction = '0'] = GROUPED.exec(text) ?? [];
  return whole === undefined ? undefined : Number(`${whole.replace(/[., ]/g, '')}.${fraction}`);
}

/** Reads `2,5`, `2.5`, `1.250,5` and `1,250.5`. `1.250` reads both ways, so it is not guessed. */
export function readDecimal(typedText: string): Reading {
  const text = tidyCode(typedText);
  if (text === '') return { code: 'required' };
  const fraction = asPlain(text);
  const whole = asGrouped(text);
  if (fraction !== undefined && whole !== undefined) {
    return { code: 'ambiguous_number', params: { whole, fraction } };
  }
  return fraction ?? whole ?? { code: 'not_a_number' };
}

/** Reads a count, in which `1.250` can only be 1250. */
export const readCount = (typedText: string): Reading =>
  asGrouped(tidyCode(typedText)) ?? readDecimal(typedText);

/** Text for a field that `readDecimal` reads back as exactly this number. */
export function writeDecimal(value: number, mark: '.' | ',' = '.'): string {
  const text = String(value).replace('.', mark);
  return asGrouped(text) === undefined ? text : `${text}0`;
}

/** A number's rule, applied to the text of a form field or a spreadsheet cell. */
export const typed = (read: (text: string) => Reading, rule: z.ZodType<number, number>) =>
  z
    .string()
    .transform((text, context) => {
      const reading = read(text);
      if (typeof reading === 'number') return reading;
      refuse(context, reading);
      return z.NEVER;
    })
    .pipe(rule);

/** A positive amount that is stored with a fixed number of decimals. */
export function quantity({ max, decimals }: { max: number; decimals: number }) {
  const rounded = (value: number) => Number(value.toFixed(decimals));
  return z
    .number()
    .superRefine((value, context) => {
      // The allowance lets through what floating-point sums leave behind, as in 0.1 + 0.2.
      if (Math.abs(rounded(value) - value) > 1e-8) {
        refuse(context, { code: 'too_many_decimals', params: { max: decimals } });
      }
    })
    .overwrite(rounded)
    .positive()
    .max(max);
}
