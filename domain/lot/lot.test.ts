import { expect, test } from 'vitest';
import { dayAtOffset } from '../input/calendar';
import { assertHarvested } from './lot';
import { lotCode, provisionalLotCode, sequenceOf } from './lot-code';

const orchard = { commodity: 'durian', regionCode: 'ST', shortId: 'A7K2' };

test('a lot made at 06:30 +08:00 on 15 September has 0915 in its code', () => {
  const day = dayAtOffset(new Date('2026-09-15T06:30:00+08:00'), 480);
  expect(lotCode(orchard, day, 4)).toBe('DUR-ST-20260915-A7K2-004');
});

test('a provisional code ends in -P and keeps its sequence', () => {
  const code = provisionalLotCode(orchard, '2026-09-15', 1000);
  expect([code, sequenceOf(code)]).toEqual(['DUR-ST-20260915-A7K2-1000-P', 1000]);
});

test('today is the day in the orchard’s region', () => {
  const justPastMidnightInPalu = new Date('2026-09-15T00:10:00+08:00');
  expect(() => assertHarvested('2026-09-15', 'ST', justPastMidnightInPalu)).not.toThrow();
  expect(() => assertHarvested('2026-09-15', 'AC', justPastMidnightInPalu)).toThrow('2026-09-14');
});
