const STALE_AFTER_MS = 15_000;
const WRONG_CLOCK_MS = 120_000;

// Live fixes reach the app a near-constant time after their timestamps. Old ones handed over in a
// burst cannot keep that up for longer than the jitter allowed.
const JITTER_MS = 1500;
const LIVE_RUN_MS = 2000;

/** Tells a fresh fix from a cached one, even on a phone whose clock is wrong. */
export function receiverClock() {
  let phoneAheadMs = 0;
  let runStart: { timestamp: number; lagMs: number } | undefined;

  return {
    /** Call as each fix arrives. */
    observe(timestamp: number): void {
      const lagMs = Date.now() - timestamp;
      if (!runStart || Math.abs(lagMs - runStart.lagMs) > JITTER_MS)
        runStart = { timestamp, lagMs };
      else if (timestamp - runStart.timestamp >= LIVE_RUN_MS) phoneAheadMs = lagMs;
    },
    isFresh: (timestamp: number): boolean =>
      Math.abs(Date.now() - phoneAheadMs - timestamp) <= STALE_AFTER_MS,
    /** How far the phone's clock is ahead, or 0 while it is near enough to be believed. */
    phoneErrorMs: (): number => (Math.abs(phoneAheadMs) > WRONG_CLOCK_MS ? phoneAheadMs : 0),
  };
}
