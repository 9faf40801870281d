import { expect, test } from 'vitest';
import { check } from '../problem/validate';
import { containerNo, expectedCheckDigit, hasValidCheckDigit } from './container';

test('a container number loses its spaces and hyphens', () => {
  expect(check(containerNo, 'csqu 305438–3').value).toBe('CSQU3054383');
});

test.each(['CSQ3054383', 'CSQU305438', 'CSQU30543830'])('%s is not in the form', (text) => {
  expect(check(containerNo, text).fields.body.code).toBe('container_format');
});

test('a wrong check digit is accepted, and can be told', () => {
  expect(hasValidCheckDigit('CSQU3054383')).toBe(true);
  expect(hasValidCheckDigit(check(containerNo, 'CSQU3054384').value)).toBe(false);
  expect(expectedCheckDigit('CSQU3054384')).toBe(3);
});
