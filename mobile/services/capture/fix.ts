import { isLowAccuracy } from '@runut/domain/place/location';
import type { Fix, Gps } from '../device/location';
import { receiverClock } from './receiver-clock';

const PATIENCE_S = 20;

export type MeasuredFix = Fix & { accuracyM: number };

export type FixStatus =
  /** `weakFix` is fresh, but usable only if the user says so. */
  | { state: 'waiting'; secondsLeft: number; weakFix?: MeasuredFix }
  /** `now` is the receiver's time if the phone's clock is wrong. */
  | { state: 'ready'; fix: MeasuredFix; now: Date; isClockWrong: boolean }
  /** The receiver has stopped. `weakFix` is the best that it gave. */
  | { state: 'timedOut' | 'switchedOff'; weakFix?: MeasuredFix };

export const JUST_STARTED: FixStatus = { state: 'waiting', secondsLeft: PATIENCE_S };

export interface FixSearch {
  /** As of this instant, which may be later than the last report. */
  status(): FixStatus;
  /** From now on, any fresh fix is usable. */
  acceptWeak(): void;
  stop(): void;
}

// Android reports a missing accuracy as 0, and iOS an invalid fix as a negative one.
const isMeasured = (fix: Fix): fix is MeasuredFix => fix.accuracyM !== null && fix.accuracyM > 0;

/** Runs the receiver until it is stopped, or until 20 s have passed without a usable fix. */
export function searchForFix(gps: Gps, onStatus: (status: FixStatus) => void): FixSearch {
  const clock = receiverClock();
  let latest: MeasuredFix | undefined;
  let best: MeasuredFix | undefined;
  let acceptsWeak = false;
  let secondsLeft = PATIENCE_S;
  let ending: FixStatus | undefined;

  function status(): FixStatus {
    if (ending) return ending;
    const fix = latest && clock.isFresh(latest.timestamp) ? latest : undefined;
    if (!fix || (isLowAccuracy(fix) && !acceptsWeak)) {
      return { state: 'waiting', secondsLeft, weakFix: fix };
    }
    const errorMs = clock.phoneErrorMs();
    return {
      state: 'ready',
      fix,
      now: new Date(Date.now() - errorMs),
      isClockWrong: errorMs !== 0,
    };
  }

  function take(fix: Fix): void {
    if (ending || !isMeasured(fix)) return;
    clock.observe(fix.timestamp);
    if (!clock.isFresh(fix.timestamp)) return;
    latest = fix;
    if (status().state === 'ready') [best, secondsLeft] = [undefined, PATIENCE_S];
    else if (!best || fix.accuracyM <= best.accuracyM) best = fix;
    onStatus(status());
  }

  function countDown(): void {
    if (status().state === 'waiting') secondsLeft -= 1;
    if (secondsLeft === 0) end({ state: 'timedOut', weakFix: best });
    onStatus(status());
  }

  function end(last: FixStatus): void {
    if (ending) return;
    ending = last;
    clearInterval(timer);
    // The receiver may still be starting.
    void watching.then((stopWatching) => stopWatching?.());
  }

  function acceptWeak(): void {
    acceptsWeak = true;
    secondsLeft = PATIENCE_S;
    onStatus(status());
  }

  const timer = setInterval(countDown, 1000);
  const watching = gps.watch(take).catch(() => {
    if (!ending) onStatus({ state: 'switchedOff' });
    end({ state: 'switchedOff' });
    return undefined;
  });

  return { status, acceptWeak, stop: () => end(JUST_STARTED) };
}
