import { expect, test } from 'vitest';
import { readBuildSettings } from './build-settings.cjs';

const API_URL = 'https://runut.example';

test('the server’s address is enough, however it is typed', () => {
  const typed = { API_URL: ' HTTPS://Runut.Example/ ', VERIFY_BASE_URL: '', APP_ID: '' };
  expect(readBuildSettings(typed)).toEqual({
    isDevelopment: false,
    apiUrl: API_URL,
    verifyBaseUrl: `${API_URL}/verify`,
    mapKey: undefined,
    appId: 'id.runut.app',
    buildNumber: '1',
  });
});

test('a development build may use http, under an id of its own', () => {
  const variables = { APP_VARIANT: 'development', API_URL: 'http://localhost:3000' };
  expect(readBuildSettings(variables)).toMatchObject({
    apiUrl: 'http://localhost:3000',
    appId: 'id.runut.app.dev',
  });
});

test.each([
  [{}, 'API_URL must be an https address'],
  [{ API_URL: 'runut.example' }, 'API_URL must be an https address'],
  [{ API_URL: 'http://runut.example' }, 'API_URL must be an https address'],
  [{ API_URL, VERIFY_BASE_URL: 'http://runut.example/v' }, 'VERIFY_BASE_URL must be an https'],
  [{ API_URL, VERIFY_BASE_URL: `${API_URL}/verify?s=` }, 'VERIFY_BASE_URL must have no ?'],
  [{ API_URL, APP_VARIANT: 'dev' }, 'APP_VARIANT must be release or development'],
  [{ API_URL, GOOGLE_MAPS_API_KEY: '<your key>' }, 'GOOGLE_MAPS_API_KEY must hold only'],
  [{ API_URL, APP_ID: 'Runut' }, 'APP_ID must look like'],
  [{ API_URL, BUILD_NUMBER: '1.2' }, 'BUILD_NUMBER must be a whole number'],
])('%j stops the build', (variables, message) => {
  expect(() => readBuildSettings(variables)).toThrow(message);
});
