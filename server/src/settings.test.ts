import { expect, test } from 'vitest';
import { readSettings } from './settings';

const NEEDED = {
  DATABASE_URL: 'postgres://runut@localhost/runut',
  PUBLIC_URL: 'https://runut.example/',
};

test('two settings are enough', () => {
  expect(readSettings({ ...NEEDED, PORT: '' })).toMatchObject({
    publicUrl: 'https://runut.example',
    verifyBaseUrl: 'https://runut.example/verify',
    port: 3000,
    trustedProxies: ['loopback'],
  });
});

test.each([
  ['PUBLIC_URL', 'http://localhost:3000'],
  ['PUBLIC_URL', 'http://[::1]:3000'],
  ['DATABASE_URL', 'postgresql://runut@/runut?host=/run/postgresql'],
  ['TRUSTED_PROXIES', 'loopback, 10.0.0.0/8 2001:db8::1'],
])('%s may be %s', (name, value) => {
  expect(() => readSettings({ ...NEEDED, [name]: value })).not.toThrow();
});

test.each([
  ['DATABASE_URL', '', 'must be set'],
  ['DATABASE_URL', 'mysql://localhost/runut', 'must start with postgres://'],
  [
    'DATABASE_URL',
    'postgres://runut:a#b@localhost/runut',
    'must have any # / or ? in its password',
  ],
  ['PUBLIC_URL', '', 'must be an address'],
  ['PUBLIC_URL', 'runut.example', 'must be an address'],
  ['PUBLIC_URL', 'http://runut.example', 'must be https'],
  ['PUBLIC_URL', 'http://127.0.0.1.example', 'must be https'],
  ['VERIFY_BASE_URL', 'http://runut.example/verify', 'must be https'],
  ['VERIFY_BASE_URL', 'https://runut.example/?page=verify', 'must have no query'],
  ['VERIFY_BASE_URL', `https://runut.example/${'v'.repeat(60)}`, 'must be at most 80'],
  ['PORT', 'eighty', 'must be a whole number'],
  ['PORT', '70000', 'must be a whole number'],
  ['TRUSTED_PROXIES', '1', 'must list the addresses'],
  ['TRUSTED_PROXIES', '0.0.0.0/0', 'must list the addresses'],
])('%s may not be "%s"', (name, value, advice) => {
  expect(() => readSettings({ ...NEEDED, [name]: value })).toThrow(`${name} ${advice}`);
});
