import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isLowAccuracy } from '../place/location';
import { bannerLines, makeStamp } from './stamp';

const moment = {
  fix: { lat: -0.8123456, lng: 120.1, accuracyM: 7.2, mocked: false },
  at: new Date('2026-09-14T22:30:12.900Z'),
  offsetMinutes: 480,
  lotCode: 'DUR-ST-20260915-A7K2-004-P',
};

test('the banner has the local time, its offset, six decimals and the lot code', () => {
  expect(bannerLines(makeStamp(moment))).toEqual([
    '2026-09-15 06:30:12 UTC+08:00',
    '-0.812346, 120.100000 ±8 m',
    'DUR-ST-20260915-A7K2-004-P',
  ]);
});

test('a point on the equator has no minus sign', () => {
  const stamp = makeStamp({ ...moment, fix: { ...moment.fix, lat: -1e-8 } });
  expect(bannerLines(stamp)[1]).toBe('0.000000, 120.100000 ±8 m');
});

test('the banner reads back as exactly what is stored, anywhere and in any time zone', () => {
  const within = (min, max) => fc.double({ min, max, noNaN: true });
  const fixes = fc.record({
    lat: within(-90, 90),
    lng: within(-180, 180),
    accuracyM: within(45, 55),
  });
  fc.assert(
    fc.property(fixes, fc.integer({ min: -720, max: 840 }), (fix, offsetMinutes) => {
      const stamp = makeStamp({ ...moment, fix, offsetMinutes });
      const [time, place] = bannerLines(stamp);
      expect(time.replace(' ', 'T').replace(' UTC', '')).toBe(stamp.takenAt);
      expect(Date.parse(stamp.takenAt)).toBe(Date.parse('2026-09-14T22:30:12Z'));
      expect(place.match(/-?[\d.]+/g).map(Number)).toEqual([stamp.lat, stamp.lng, stamp.accuracyM]);
      expect(isLowAccuracy(stamp)).toBe(isLowAccuracy(fix));
    }),
  );
});
