import { z } from 'zod';
import { tidyCode } from '../input/text';
import { refuse } from '../problem/validate';
import { verifyUrl } from './label';

const SERIAL = /^([A-Z]{3})-?([A-Z]{2})-?(\w{8})-?(\w{4})-?(\w{3,9}?)-?(\w{8})-?(\w{4,9})$/;

// After its two leading words a serial has only digits and Crockford's letters.
export const withoutLookAlikes = (part: string): string =>
  part.replace(/O/g, '0').replace(/[IL]/g, '1');

/**
 * A serial as someone typed it: in any letter case, with spaces or nothing for its hyphens, with O
 * for 0, or inside a pasted address. Undefined for text that cannot be a serial.
 */
export function readSerial(typed: string): string | undefined {
  const text = tidyCode(typed.slice(typed.lastIndexOf('=') + 1)).replace(/[ _-]+/g, '-');
  const parts = SERIAL.exec(text)?.slice(1);
  return parts?.map((part, place) => (place < 2 ? part : withoutLookAlikes(part))).join('-');
}

export const typedSerial = z.string().transform((text, context) => {
  const serial = readSerial(text);
  if (serial) return serial;
  refuse(context, { code: 'not_a_serial' });
  return z.NEVER;
});

/** True for the verification page of any text, and for no other page. */
export const isVerifyAddress = (url: string, verifyBaseUrl: string): boolean =>
  url.startsWith(verifyUrl(verifyBaseUrl, ''));

/**
 * The serial in a scanned code, if the code is exactly what a label under this base would hold.
 * The text is compared whole and never parsed as an address, so no look-alike can pass.
 */
export function officialSerial(scanned: string, verifyBaseUrl: string): string | undefined {
  const serial = readSerial(scanned);
  return serial && scanned === verifyUrl(verifyBaseUrl, serial) ? serial : undefined;
}
