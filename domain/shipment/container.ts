import { z } from 'zod';
import { forbid, tidyCode } from '../input/text';
import { refuse } from '../problem/validate';

export const tidyContainerNo = (text: string): string => tidyCode(text).replace(/[ -]/g, '');

/** ISO 6346's form. A wrong check digit only warns: some containers really carry one. */
export const containerNo = z
  .string()
  .overwrite(tidyContainerNo)
  .min(1)
  .superRefine(forbid(/[^A-Z0-9]/u))
  .superRefine((text, context) => {
    if (!/^[A-Z]{4}\d{7}$/.test(text)) refuse(context, { code: 'container_format' });
  });

// A character's value is its place here: ISO 6346 skips the multiples of 11.
const VALUES = '0123456789A_BCDEFGHIJK_LMNOPQRSTU_VWXYZ';

export function expectedCheckDigit(container: string): number {
  const sum = Array.from(container.slice(0, 10)).reduce(
    (total, character, place) => total + VALUES.indexOf(character) * 2 ** place,
    0,
  );
  return (sum % 11) % 10;
}

export const hasValidCheckDigit = (container: string): boolean =>
  container.slice(10) === String(expectedCheckDigit(container));

/** As painted on the door: `CSQU 305438 3`. */
export const spacedContainerNo = (container: string): string =>
  `${container.slice(0, 4)} ${container.slice(4, 10)} ${container.slice(10)}`;

/** The same, for a sentence in which it must stay on one line. */
export const unbrokenContainerNo = (container: string): string =>
  spacedContainerNo(container).replace(/ /g, '\u00a0');
