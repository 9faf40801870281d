const { URL } = require('node:url');
const { z } = require('zod');

const APP_ID = /^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/;

const matching = (pattern, error) => z.string().regex(pattern, error);

function address(isDevelopment) {
  const error = isDevelopment
    ? 'must be an address such as http://localhost:3000'
    : 'must be an https address such as https://runut.example (http needs APP_VARIANT=development)';
  return z
    .url({ protocol: isDevelopment ? /^https?$/ : /^https$/, error })
    .regex(/^[^?#]*$/, 'must have no ? or # part')
    .transform((text) => new URL(text).href);
}

/** Reads what a build is configured with, and stops the build on anything that is wrong. */
exports.readBuildSettings = function (variables) {
  const isDevelopment = variables.APP_VARIANT === 'development';
  const { data, error } = z
    .object({
      APP_VARIANT: z.enum(['release', 'development'], 'must be release or development').optional(),
      API_URL: address(isDevelopment).transform((text) => text.replace(/\/+$/, '')),
      VERIFY_BASE_URL: address(isDevelopment).optional(),
      GOOGLE_MAPS_API_KEY: matching(
        /^[\w-]+$/,
        'must hold only letters, digits, - and _',
      ).optional(),
      APP_ID: matching(APP_ID, 'must look like id.runut.app').default('id.runut.app'),
      BUILD_NUMBER: matching(/^[1-9]\d{0,8}$/, 'must be a whole number from 1').default('1'),
    })
    .safeParse(Object.fromEntries(Object.entries(variables).filter(([, text]) => text !== '')));

  if (error) {
    const faults = error.issues.map(({ path, message }) => `  ${path[0]} ${message}`);
    throw new Error(`Set these in the environment or in mobile/.env:\n${faults.join('\n')}`);
  }
  return {
    isDevelopment,
    apiUrl: data.API_URL,
    verifyBaseUrl: data.VERIFY_BASE_URL ?? `${data.API_URL}/verify`,
    mapKey: data.GOOGLE_MAPS_API_KEY,
    // Its own id lets a development build stand beside the real app, and keeps it from that app's data.
    appId: isDevelopment ? `${data.APP_ID}.dev` : data.APP_ID,
    buildNumber: data.BUILD_NUMBER,
  };
};
