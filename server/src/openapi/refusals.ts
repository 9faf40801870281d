import { PROBLEMS, type ProblemCode } from '@runut/domain/problem/catalogue';
import { FIELD_PROBLEMS, type FieldCode } from '@runut/domain/problem/field-catalogue';
import type { ProblemBody } from '@runut/domain/problem/problem';
import { z } from 'zod';
import type { Route } from '../http/route';
import type { WriteSchema } from './json-schema';
import { shapeOf } from './shape';

const CODES = Object.keys(PROBLEMS) as ProblemCode[];
const FIELD_CODES = Object.keys(FIELD_PROBLEMS) as FieldCode[];

const wording = {
  message: z.string().describe('In English.'),
  params: z
    .record(z.string(), z.union([z.string(), z.number()]))
    .optional()
    .describe('The values in the message.'),
};

const problemReply = shapeOf<ProblemBody>()({
  code: z.enum(CODES),
  ...wording,
  fields: z
    .record(z.string(), z.object({ code: z.enum([...FIELD_CODES, ...CODES]), ...wording }))
    .optional()
    .describe('What is wrong with each field, by its path, such as `lots.0.boxes`.'),
}).meta({ id: 'Problem' });

export const writesRecords = ({ method, path }: Route): boolean =>
  method !== 'get' && !path.startsWith('/auth/');

/** The statuses that a route can refuse with. */
export function refusalsOf(route: Route): number[] {
  const { path, access, body, query, refusals = [] } = route;
  const isWrite = writesRecords(route);
  const statuses = [
    (body ?? query ?? isWrite) && 400,
    access !== 'public' && 401,
    access !== 'public' && access !== 'signedIn' && 403,
    (path.includes(':id') || isWrite || query) && 404,
    isWrite && 409,
    body && 413,
    isWrite && 422,
    ...refusals.map((code) => PROBLEMS[code].status),
    500,
    503,
  ];
  return statuses.filter((status) => typeof status === 'number');
}

/** One response for each status, which lists the codes that come with it. */
export function refusalResponses(write: WriteSchema) {
  const statuses = new Set(CODES.map((code) => PROBLEMS[code].status));
  const content = { 'application/json': { schema: write(problemReply) } };
  return Object.fromEntries(
    [...statuses].map((status) => {
      const codes = CODES.filter((code) => PROBLEMS[code].status === status);
      const description = codes.map((code) => `- \`${code}\`: ${PROBLEMS[code].en}`).join('\n');
      return [`Refusal${status}`, { description, content }];
    }),
  );
}
