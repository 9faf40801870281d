/** Crockford's base 32: no I, L, O or U, so a code can be read aloud and typed back. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export const ORCHARD_SHORT_ID_LENGTH = 4;
export const SHIPMENT_SHORT_ID_LENGTH = 8;

/** One character for each random byte. */
export const shortIdFrom = (randomBytes: Uint8Array): string =>
  Array.from(randomBytes, (byte) => ALPHABET.charAt(byte % ALPHABET.length)).join('');

export const shortIdPattern = (length: number) => new RegExp(`^[${ALPHABET}]{${length}}$`);
