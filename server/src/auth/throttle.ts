import type { Database } from '../database/database';
import { limiter, networkOf } from '../http/rate-limit';

const MINUTE = 60;
const DAY = 24 * 60 * MINUTE;

/** Wrong passwords allowed. Only the first limit is within one stranger's or one village's reach. */
export const GUESS_LIMITS = {
  accountFromNetwork: { name: 'guess', points: 10, seconds: 15 * MINUTE },
  network: { name: 'guess-network', points: 300, seconds: 5 * MINUTE },
  account: { name: 'guess-account', points: 100, seconds: 15 * MINUTE },
};

/** From a network where a user has signed in lately, other people's guesses never stop them. */
const FAMILIAR = { name: 'familiar', points: 1, seconds: 90 * DAY };

interface Attempt {
  ip: string | undefined;
  account: string;
  passwordHash?: string;
}

/** It counts before it checks, so that guesses sent together to several processes cannot slip by. */
async function countAndCheck(
  db: Database,
  { ip, account, passwordHash = '' }: Attempt,
  isRight: () => Promise<boolean>,
): Promise<boolean> {
  const network = networkOf(ip);
  // A new password is a new target, so a reset lifts the throttle.
  const target = `${account} ${passwordHash}`;
  const familiar = { limit: limiter(db, FAMILIAR), key: `${network} ${account}` };
  const own = { limit: limiter(db, GUESS_LIMITS.accountFromNetwork), key: `${network} ${target}` };
  const shared = (await familiar.limit.isRunning(familiar.key))
    ? []
    : [
        { limit: limiter(db, GUESS_LIMITS.network), key: network },
        { limit: limiter(db, GUESS_LIMITS.account), key: target },
      ];

  const counts = [own, ...shared];
  const giveBack = (taken: typeof counts) =>
    Promise.all(taken.map(({ limit, key }) => limit.giveBack(key)));
  for (const [index, { limit, key }] of counts.entries()) {
    await limit.take(key).catch(async (refusal: unknown) => {
      await giveBack(counts.slice(0, index));
      throw refusal;
    });
  }

  if (!(await isRight())) return false;
  await giveBack(shared);
  await Promise.all([own, familiar].map(({ limit, key }) => limit.restart(key)));
  return true;
}

/** The latest try of each caller who has one under way in this process. */
const underWay = new Map<string, Promise<boolean>>();

/**
 * Runs `isRight` if the limits allow. One caller's tries go in turn: a try counts as wrong until it
 * has been checked, so a program that signed in many times at once would be refused.
 */
export function throttled(db: Database, attempt: Attempt, isRight: () => Promise<boolean>) {
  const caller = `${networkOf(attempt.ip)} ${attempt.account}`;
  const check = () => countAndCheck(db, attempt, isRight);
  const outcome = underWay.get(caller)?.then(check, check) ?? check();
  underWay.set(caller, outcome);
  return outcome.finally(() => underWay.get(caller) === outcome && underWay.delete(caller));
}
