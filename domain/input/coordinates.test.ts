import { expect, test } from 'vitest';
import { readCoordinate, readCoordinatePair } from './coordinates';

test.each([
  ['-0.8125', 'lat', -0.8125],
  ['−0,8125', 'lat', -0.8125],
  ['0,8125 ls', 'lat', -0.8125],
  ['S 0.8125°', 'lat', -0.8125],
  [`0°48'45" LS`, 'lat', -0.8125],
  ['0º 48,75′ LU', 'lat', 0.8125],
  ['120 10 30 BT', 'lng', 120.175],
  [`120°10’30”W`, 'lng', -120.175],
])('%s as %s is %d', (text, axis, value) => {
  expect(readCoordinate(text, axis)).toBeCloseTo(value, 9);
});

test.each([
  ['120 BT', 'wrong_axis'],
  ['-1 N', 'not_a_coordinate'],
  [`1°75'`, 'not_a_coordinate'],
  ['utara', 'not_a_coordinate'],
])('a latitude typed %s is refused as %s', (text, code) => {
  expect(readCoordinate(text, 'lat')).toEqual({ code });
});

test.each([
  '-0.8125, 120.175',
  '-0.8125,120.175',
  '(-0,8125; 120,175)',
  '-0,8125, 120,175',
  '-0,8125 120,175',
  `0°48'45"S 120°10'30"E`,
  '120,175 BT 0,8125 LS',
])('the pair %s', (text) => {
  expect(readCoordinatePair(text)).toEqual({
    lat: expect.closeTo(-0.8125, 9),
    lng: expect.closeTo(120.175, 9),
  });
});

test('one number with a decimal comma is not a pair', () => {
  expect(readCoordinatePair('1,120')).toBeUndefined();
});
