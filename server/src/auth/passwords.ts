import {
  randomBytes,
  scrypt,
  timingSafeEqual,
  type BinaryLike,
  type ScryptOptions,
} from 'node:crypto';
import { promisify } from 'node:util';

const derive = promisify<BinaryLike, BinaryLike, number, ScryptOptions, Buffer>(scrypt);

// 16 MB a hash, five times over: slow to guess, while several sign-ins at once stay small.
const COST = { N: 2 ** 14, r: 8, p: 5 };
const KEY_BYTES = 32;

const format = (salt: string, key: Buffer) =>
  ['scrypt', COST.N, COST.r, COST.p, salt, key.toString('base64')].join('$');

/** Checked in place of an unknown account's hash, so that both refusals take the same time. */
export const UNMATCHABLE_HASH = format('', randomBytes(KEY_BYTES));

export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(16).toString('base64');
  return format(salt, await derive(password.normalize('NFKC'), salt, KEY_BYTES, COST));
}

export async function passwordMatches(password: string, hash: string): Promise<boolean> {
  const [, N, r, p, salt = '', key = ''] = hash.split('$');
  const cost = { N: Number(N), r: Number(r), p: Number(p) };
  const derived = await derive(password.normalize('NFKC'), salt, KEY_BYTES, cost);
  return timingSafeEqual(derived, Buffer.from(key, 'base64'));
}
