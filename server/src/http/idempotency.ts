import { createHash } from 'node:crypto';
import { validate } from '@runut/domain/problem/validate';
import type { Request } from 'express';
import { z } from 'zod';
import type { Idempotency } from '../audit/queries';

export const idempotencyHeaders = z.object({
  'idempotency-key': z.string().min(1).max(200).optional(),
});

export function readIdempotency(request: Request, body: unknown): Idempotency | undefined {
  const key = validate(idempotencyHeaders, request.headers)['idempotency-key'];
  if (key === undefined) return undefined;
  // The version is left out: the same edit, sent again after a pull, names a newer one.
  const content = JSON.stringify({ ...(body as object), version: undefined });
  const hash = createHash('sha256').update(`${request.method} ${request.path} ${content}`);
  if (request.file) hash.update(request.file.buffer);
  return { key, digest: hash.digest().subarray(0, 8) };
}
