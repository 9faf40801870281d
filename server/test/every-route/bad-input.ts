import fc from 'fast-check';
import { writeCursor } from '../../src/records/cursor';

const NO_ID = '00000000-0000-0000-0000-000000000000';

const CURSORS = [
  ['2026-02-30T00:00:00.000Z', NO_ID],
  ['2026-01-01T00:00:00.000Z', NO_ID],
  [`2026-01-01T00:00:00.${'0'.repeat(200)}Z`, NO_ID],
  ['\u0000', NO_ID],
  [2 ** 31 - 1, 2 ** 31 - 1],
  [-(2 ** 31), 1e30],
  1e30,
  { epoch: '', scope: '', since: '9:1:' },
  { epoch: '', scope: '', since: '1:1:', pull: { began: '1:1:', feed: 99 } },
].map(writeCursor);

/** Values at the edge of what JavaScript, zod or PostgreSQL takes. */
const EDGES = [
  ...[null, true, [], {}, [[]], [null], [{}], { toString: 1 }, { length: 2 ** 32 }],
  ...[0, -1, 1e-7, 5e-324, 0.0004, 2 ** 31, 2 ** 53, 1e308, '1e999', 'NaN', '1e-400'],
  ...['', ' ', '\u0000', 'a\u0000b', '\ud800', '\u202e', '😀', 'ﷺ'.repeat(30), 'x'.repeat(5000)],
  ...["'; --", '%', '\\', '$1', '{{x}}', '<b>', '__proto__', 'a\r\nb: c', NO_ID],
  ...[
    '0000-01-01',
    '2026-02-30',
    '2099-12-31',
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59-23:59',
  ],
];

const badValue = fc.oneof(
  { weight: 8, arbitrary: fc.constantFrom(...EDGES) },
  { weight: 1, arbitrary: fc.jsonValue() },
  { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
);

export const badValuesFor = (field, count) => [
  ...fc.sample(badValue, { numRuns: count, seed: fc.readConfigureGlobal().seed + fc.hash(field) }),
  ...(field.endsWith('cursor') ? CURSORS : []),
];

export const BAD_IDS = ['%', '%00', '%E0%A4%A', 'null', `${NO_ID}0`, NO_ID];

const typed = (type, body) => ({ headers: { 'content-type': type }, body });
const part = (disposition) => `--x\r\nContent-Disposition: form-data${disposition}\r\n\r\n1\r\n`;
const MULTIPART = 'multipart/form-data; boundary=x';

/** Requests that are wrong before any field is read. */
export const BAD_BODIES = [
  ...[
    '',
    '{',
    'null',
    '[]',
    '{"__proto__":{"id":1}}',
    '['.repeat(50_000) + ']'.repeat(50_000),
    ' '.repeat(210_000),
  ].map((body) => typed('application/json', body)),
  typed('application/json; charset=klingon', '{}'),
  typed('application/json; charset', '{}'),
  typed('application/x-www-form-urlencoded', '%=%&a[b]=1'),
  typed('multipart/form-data', 'x'),
  typed(MULTIPART, part('; name="photo"; filename="cut.jpg"')),
  typed(MULTIPART, `${part('; name="lat[4294967294]"')}--x--`),
  typed(MULTIPART, `${part('')}--x--`),
  { headers: { 'content-encoding': 'gzip' }, body: 'not gzip' },
  { headers: { 'idempotency-key': 'k'.repeat(201) }, body: '{}' },
];
