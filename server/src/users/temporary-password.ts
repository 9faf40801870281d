import { randomInt } from 'node:crypto';
import { hashPassword } from '../auth/passwords';
import type { Password } from './queries';

// It is read from paper and typed on a phone: one letter case, and no i, l, o, 0 or 1.
const ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';

const group = () =>
  Array.from({ length: 4 }, () => ALPHABET.charAt(randomInt(ALPHABET.length))).join('');

export interface TemporaryPassword extends Password {
  text: string;
}

/** A password such as `k7mq-x2fd-9hte`, which its holder must change at first sign-in. */
export async function issuePassword(): Promise<TemporaryPassword> {
  const text = [group(), group(), group()].join('-');
  return { text, passwordHash: await hashPassword(text), mustChangePassword: true };
}
