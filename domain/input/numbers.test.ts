import fc from 'fast-check';
import { expect, test } from 'vitest';
import { check } from '../problem/validate';
import { readCount, readDecimal, typed, writeDecimal } from './numbers';
import { weightKg } from './weight';

test.each([
  ['93,5', 93.5],
  [' 2.5 ', 2.5],
  ['1.250,5', 1250.5],
  ['1,250.5', 1250.5],
  ['1 250', 1250],
  ['1.250.000', 1_250_000],
  ['0,125', 0.125],
  ['1250,125', 1250.125],
  [',5', 0.5],
  ['１２．５', 12.5],
])('%s is %d', (text, value) => {
  expect(readDecimal(text)).toBe(value);
});

test.each(['1.250', '1,250'])('%s is ambiguous as a weight, and 1250 as a count', (text) => {
  expect(readDecimal(text)).toEqual({
    code: 'ambiguous_number',
    params: { whole: 1250, fraction: 1.25 },
  });
  expect(readCount(text)).toBe(1250);
});

test.each([
  ['', 'required'],
  ['1.2.3', 'not_a_number'],
  ['1e3', 'not_a_number'],
  ['12,34.5', 'not_a_number'],
  ['0', 'not_above'],
  ['-4', 'not_above'],
  ['0.0001', 'too_many_decimals'],
])('a weight typed “%s” is refused as %s', (text, code) => {
  expect(check(typed(readDecimal, weightKg), text).fields.body.code).toBe(code);
});

test('what is written into a field reads back the same', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 2_000_000 }),
      fc.constantFrom('.', ','),
      (grams, mark) => {
        expect(readDecimal(writeDecimal(grams / 1000, mark))).toBe(grams / 1000);
      },
    ),
  );
});
