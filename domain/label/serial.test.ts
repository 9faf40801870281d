import { expect, test } from 'vitest';
import { officialSerial, readSerial } from './serial';

const SERIAL = 'OTH-JI-20260915-A1K0-004-7Q3M9XKD-0001';
const BASE = 'https://runut.example.go.id/verify';

test.each([
  SERIAL.toLowerCase(),
  ` ${SERIAL}\u200b\n`,
  SERIAL.replaceAll('-', ' '),
  SERIAL.replaceAll('-', ' – '),
  SERIAL.replaceAll('-', ''),
  'ＯＴＨ－ＪＩ－20260915-alko-oo4-7q3m9xkd-000I',
  `${BASE}?s=${SERIAL}`,
])('%j is read as the serial', (typed) => {
  expect(readSerial(typed)).toBe(SERIAL);
});

test('numbers that have grown a digit stay whole, and a lot code is no serial', () => {
  const grown = 'DUR-ST-20260915-A7K2-1000-12345678-10000';
  expect(readSerial(grown)).toBe(grown);
  expect(readSerial('DUR-ST-20260915-A7K2-004')).toBeUndefined();
});

test('a label under the base is official', () => {
  expect(officialSerial(`${BASE}?s=${SERIAL}`, BASE)).toBe(SERIAL);
});

test.each([
  'http://runut.example.go.id/verify',
  'https://runut.example.go.id.example.com/verify',
  'https://runut.example.go.id@example.com/verify',
  'https://runut.example.go.id:8443/verify',
  'https://runut.еxample.go.id/verify',
  'https://runut.example.go.id/verify-me',
  'https://runut.example.go.id/verify/../admin',
  `https://example.com/?${BASE}`,
  `${BASE}?next=https://example.com/`,
  `javascript:void(0)//${BASE}`,
  '',
])('a code under %j is not', (base) => {
  expect(officialSerial(`${base}?s=${SERIAL}`, BASE)).toBeUndefined();
});
