import { existsSync } from 'node:fs';
import { z } from 'zod';

const LOOPBACK_HOSTS = /^(localhost|127(\.\d+){3}|\[::1\])$/;
const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;

// With the longest serial, a longer address would make a QR code too fine for a 203 dpi printer.
const MAX_VERIFY_URL_LENGTH = 80;

const publicAddress = z
  .url({ protocol: /^https?$/, error: 'must be an address such as https://runut.example.go.id' })
  .transform((text) => new URL(text))
  .refine(
    (url) => url.protocol === 'https:' || LOOPBACK_HOSTS.test(url.hostname),
    'must be https, unless it is a loopback address',
  )
  .refine((url) => !(url.search || url.hash || url.username), 'must have no query, # or login')
  .transform((url) => url.origin + url.pathname.replace(/\/+$/, ''));

const databaseVariables = z.object({
  DATABASE_URL: z
    .string({ error: 'must be set, such as postgres://user:password@host:5432/runut' })
    .regex(/^postgres(ql)?:\/\//, { error: 'must start with postgres://', abort: true })
    // pg also takes a login with no host, for a Unix socket.
    .refine(
      (url) => URL.canParse(url.replace('@/', '@socket/')),
      'must have any # / or ? in its password percent-encoded',
    ),
});

const proxy = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

const proxies = z
  .string()
  .transform((list) => list.trim().split(/[\s,]+/))
  // Trusting every address would let each caller name its own.
  .refine(
    (list) => list.every((entry) => proxy.safeParse(entry).success && !entry.endsWith('/0')),
    'must list the addresses or ranges of your proxies, such as loopback, 10.0.0.0/8',
  );

function wholeNumber(min: number, max: number) {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
}

const serverVariables = databaseVariables
  .extend({
    PUBLIC_URL: publicAddress,
    VERIFY_BASE_URL: publicAddress.optional(),
    HOST: z.string().optional(),
    PORT: wholeNumber(0, 65_535).default(3000),
    DATABASE_CONNECTIONS: wholeNumber(2, 500).default(10),
    AGENCY_NAME: z
      .string()
      .trim()
      .max(100, 'must be at most 100 characters')
      .default('Badan Karantina Indonesia'),
    TRUSTED_PROXIES: proxies.default(['loopback']),
    LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
  })
  .transform((variables) => ({
    databaseUrl: variables.DATABASE_URL,
    publicUrl: variables.PUBLIC_URL,
    verifyBaseUrl: variables.VERIFY_BASE_URL ?? `${variables.PUBLIC_URL}/verify`,
    host: variables.HOST,
    port: variables.PORT,
    databaseConnections: variables.DATABASE_CONNECTIONS,
    agencyName: variables.AGENCY_NAME,
    trustedProxies: variables.TRUSTED_PROXIES,
    logLevel: variables.LOG_LEVEL,
  }))
  .refine(({ verifyBaseUrl }) => verifyBaseUrl.length <= MAX_VERIFY_URL_LENGTH, {
    path: ['VERIFY_BASE_URL'],
    error: `must be at most ${MAX_VERIFY_URL_LENGTH} characters, to fit a label's QR code`,
  });

export type Settings = z.output<typeof serverVariables>;
type Environment = Record<string, string | undefined>;

function read<Schema extends z.ZodType>(schema: Schema, environment: Environment) {
  const filled = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(filled);
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}.`);
  throw new Error(lines.join('\n'));
}

/** The process's environment, completed from a `.env` file in the working folder. */
export function loadEnvironment(): Environment {
  if (existsSync('.env')) process.loadEnvFile();
  return process.env;
}

export const readSettings = (environment: Environment): Settings =>
  read(serverVariables, environment);

export const readDatabaseUrl = (environment: Environment): string =>
  read(databaseVariables, environment).DATABASE_URL;
