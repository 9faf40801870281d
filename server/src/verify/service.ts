import { readSerial } from '@runut/domain/label/serial';
import { Problem } from '@runut/domain/problem/problem';
import type { Context } from '../context';
import { hasCountedPast, limiter } from '../http/rate-limit';
import type { Outcome } from './page';
import { findPublicLabel } from './queries';

// Only unknown serials count, so a port can scan any number of real boxes from one address.
const MISSES = { name: 'verify', points: 60, seconds: 300 };

// Past that limit real serials are still answered, since an inspector may share a carrier's address
// with whoever is guessing. But a guesser can tell those answers apart, so they stop here too.
const MISSES_BEFORE_LOCKOUT = 1000;

export async function judgeSerial(
  { db, log }: Context,
  typed: string,
  network: string,
): Promise<Outcome> {
  if (!typed) return { verdict: 'blank' };
  try {
    const serial = readSerial(typed);
    const lockedOut = hasCountedPast(MISSES, network, MISSES_BEFORE_LOCKOUT);
    const label = serial && (await findPublicLabel(db, serial, { unless: lockedOut }));
    if (label) return { verdict: label.held ? 'held' : 'passed', label };
    await limiter(db, MISSES).take(network);
    return { verdict: 'unknown' };
  } catch (error) {
    if (error instanceof Problem && error.code === 'too_many_attempts') {
      return { verdict: 'limited', retryAfterSeconds: Number(error.params?.seconds) };
    }
    log.error({ stack: (error as Error).stack }, 'verification failed');
    return { verdict: 'unavailable' };
  }
}
