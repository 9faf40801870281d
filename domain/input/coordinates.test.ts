import { expect, test } from 'vitest';
import { check } from '../problem/validate';
import { isFarFromIndonesia, readCoordinate, readCoordinatePair, typedPoint } from './coordinates';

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

test.each([
  ['0,8125 LS', '120.175'],
  ['-0.8125, 120.175', ''],
  ['7.5', '-0.8125, 120.175'],
])('the two fields typed “%s” and “%s”', (lat, lng) => {
  expect(check(typedPoint, { lat, lng }).value).toEqual({ lat: -0.8125, lng: 120.175 });
});

test('each field is refused for its own cause', () => {
  expect(check(typedPoint, { lat: '120.175', lng: '' }).fields).toEqual({
    lat: { code: 'too_big', params: { max: 90 } },
    lng: { code: 'required' },
  });
});

test.each([
  ['Sabang', 5.89, 95.32, false],
  ['Merauke', -8.49, 140.4, false],
  ['Rote', -10.9, 122.9, false],
  ['a longitude that lost a digit', -0.81, 12.17, true],
])('%s at %d, %d is far from Indonesia: %s', (_, lat, lng, isFar) => {
  expect(isFarFromIndonesia({ lat, lng })).toBe(isFar);
});
