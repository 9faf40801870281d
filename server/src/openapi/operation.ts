import { WHO_MAY } from '@runut/domain/account/permissions';
import { recordId } from '@runut/domain/record';
import { z } from 'zod';
import { idempotencyHeaders } from '../http/idempotency';
import type { Route } from '../http/route';
import type { WriteSchema } from './json-schema';
import { refusalsOf, writesRecords } from './refusals';

const pathId = z.object({ id: recordId });

/** Such as `getLotsByIdPhotos`, for client generators to name their functions by. */
const operationId = ({ method, path }: Route): string =>
  method +
  path.replace(':id', 'by-id').replace(/\W(\w)/g, (_, letter: string) => letter.toUpperCase());

function audienceOf({ access }: Route): string {
  if (access === 'public') return 'Needs no access token.';
  if (access === 'signedIn') return 'Open to every role. Each gets only what it may see.';
  return `Open to: ${WHO_MAY[access].join(', ')}.`;
}

function parametersOf(route: Route, write: WriteSchema) {
  const places = {
    path: route.path.includes(':id') && pathId,
    query: route.query,
    header: writesRecords(route) && idempotencyHeaders,
  };
  return Object.entries(places).flatMap(([place, schema]) => {
    const { properties = {}, required = [] } = schema ? write(schema) : {};
    return Object.entries(properties).map(([name, schema]) => ({
      name,
      in: place,
      required: required.includes(name),
      schema,
    }));
  });
}

function requestBodyOf({ body, upload }: Route, write: WriteSchema) {
  if (!body) return undefined;
  const schema = write(body);
  if (!upload) {
    return { required: schema.required !== undefined, content: { 'application/json': { schema } } };
  }
  const { field, mediaType, maxBytes } = upload;
  schema.properties = {
    // Every part arrives as text; what it has to mean is the schema's output.
    ...write(body, 'output').properties,
    [field]: write(z.file().max(maxBytes).mime(mediaType)),
  };
  schema.required = [...(schema.required ?? []), field];
  return { required: true, content: { 'multipart/form-data': { schema } } };
}

function successesOf({ reply, creates }: Route, write: WriteSchema) {
  if (!reply) return { 204: { description: 'Done.' } };
  const content = Array.isArray(reply)
    ? Object.fromEntries(reply.map((mediaType) => [mediaType, {}]))
    : { 'application/json': { schema: write(reply) } };
  if (!creates) return { 200: { description: 'Done.', content } };
  return {
    200: { description: 'Already done. Nothing new was made.', content },
    201: { description: 'Created.', content },
  };
}

export const describeOperation = (route: Route, write: WriteSchema) => ({
  operationId: operationId(route),
  tags: [route.path.split('/')[1]],
  summary: route.summary,
  description: audienceOf(route),
  security: route.access === 'public' ? [] : [{ accessToken: [] }],
  parameters: parametersOf(route, write),
  requestBody: requestBodyOf(route, write),
  responses: {
    ...successesOf(route, write),
    ...Object.fromEntries(
      refusalsOf(route).map((status) => [
        status,
        { $ref: `#/components/responses/Refusal${status}` },
      ]),
    ),
  },
});
