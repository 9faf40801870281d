import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { searchForFix } from './fix';
import { stampFor } from './stamp';

const MINUTE = 60_000;

beforeEach(() => vi.useFakeTimers({ now: new Date('2026-09-15T06:30:00+08:00') }));
afterEach(() => vi.useRealTimers());

const wait = (seconds) => vi.advanceTimersByTimeAsync(seconds * 1000);

function start({ starting = Promise.resolve() } = {}) {
  const receiver = { isOn: true, report: undefined, shown: undefined };
  const gps = {
    async watch(onFix) {
      receiver.report = ({ ageMs = 0, accuracyM = 8 } = {}) =>
        onFix({ lat: -0.8, lng: 120.1, mocked: false, accuracyM, timestamp: Date.now() - ageMs });
      await starting;
      return () => (receiver.isOn = false);
    },
  };
  const onStatus = (status) => (receiver.shown = status);
  return Object.assign(receiver, searchForFix(gps, onStatus));
}

async function everySecond(search, seconds, fix) {
  for (let second = 0; second < seconds; second += 1) {
    search.report(fix(second));
    await wait(1);
  }
}

test.each([
  [{ accuracyM: 50 }, 'ready'],
  [{ accuracyM: 50.1 }, 'waiting'],
  [{ accuracyM: null }, 'waiting'],
  [{ accuracyM: 0 }, 'waiting'],
  [{ accuracyM: -1 }, 'waiting'],
  [{ ageMs: 15_000 }, 'ready'],
  [{ ageMs: 15_001 }, 'waiting'],
])('after a fix with %o it is %s', (fix, state) => {
  const search = start();
  search.report(fix);
  expect(search.status().state).toBe(state);
});

test('a GPS that never answers is stopped at 20 s', async () => {
  const search = start();
  await wait(19);
  expect(search).toMatchObject({ isOn: true, shown: { state: 'waiting', secondsLeft: 1 } });
  await wait(1);
  search.report();
  expect(search).toMatchObject({ isOn: false, shown: { state: 'timedOut', weakFix: undefined } });
  expect(vi.getTimerCount()).toBe(0);
});

test('a ten-minute-old fix, accurate to 3 m, is never offered however often it comes', async () => {
  const search = start();
  search.acceptWeak();
  await everySecond(search, 10, (second) => ({ accuracyM: 3, ageMs: 10 * MINUTE + second * 1000 }));
  expect(search.shown).toEqual({ state: 'waiting', secondsLeft: 10 });
  expect(stampFor(search.status(), 'LOT')).toBeUndefined();
});

test('a burst of old fixes with advancing times is not taken for live ones', () => {
  const search = start();
  for (let second = 0; second < 30; second += 1) {
    search.report({ ageMs: 10 * MINUTE - second * 1000 });
    expect(search.status().state).toBe('waiting');
  }
});

test.each([
  [10 * MINUTE, true],
  [-3 * 24 * 60 * MINUTE, true],
  [2 * MINUTE + 1000, true],
  [2 * MINUTE, false],
])('with the clock %d ms ahead, live fixes are fresh', async (aheadMs, isClockWrong) => {
  const search = start();
  await everySecond(search, 3, () => ({ ageMs: aheadMs }));
  expect(search.shown).toMatchObject({ state: 'ready', isClockWrong });
  const { takenAt } = stampFor(search.status(), 'LOT');
  expect(Date.parse(takenAt)).toBe(Date.now() - (isClockWrong ? aheadMs : 0));
});

test('when only poor fixes come, the best is kept for "Use anyway"', async () => {
  const search = start();
  await everySecond(search, 20, (second) => ({ accuracyM: second === 7 ? 65 : 300 }));
  expect(search.shown).toMatchObject({ state: 'timedOut', weakFix: { accuracyM: 65 } });

  const lenient = start();
  lenient.report({ accuracyM: 300 });
  lenient.acceptWeak();
  expect(lenient.shown).toMatchObject({ state: 'ready', fix: { accuracyM: 300 } });
});

test('it runs for as long as fixes come, and a last fix goes stale', async () => {
  const search = start();
  await everySecond(search, 60, () => ({}));
  expect(search).toMatchObject({ isOn: true, shown: { state: 'ready' } });
  await wait(14.5);
  expect(search.status().state).toBe('waiting');
  await wait(20);
  expect(search).toMatchObject({ isOn: false, shown: { state: 'timedOut' } });
});

test('a search stopped while the receiver starts still turns it off', async () => {
  const search = start({ starting: new Promise((resolve) => setTimeout(resolve, 3000)) });
  search.stop();
  search.report();
  await wait(3);
  expect(search).toMatchObject({ isOn: false, shown: undefined });
});

test('location that is switched off is reported at once', async () => {
  const search = start({ starting: Promise.reject(new Error('Location is switched off')) });
  await wait(0);
  expect(search.shown).toEqual({ state: 'switchedOff' });
  expect(vi.getTimerCount()).toBe(0);
});
