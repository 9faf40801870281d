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
  /** What is being guessed at. A new password is a new target, so a reset lifts the throttle. */
  target: string;
}

/** Runs `isRight` if the limits allow. It counts first, so guesses sent together cannot slip by. */
export async function throttled(
  db: Database,
  { ip, account, target }: Attempt,
  isRight: () => Promise<boolean>,
): Promise<boolean> {
  const network = networkOf(ip);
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
