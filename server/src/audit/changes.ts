import { isDeepStrictEqual } from 'node:util';

export type Changes = Record<string, [from: unknown, to: unknown]>;

/** The trail says that these changed, never from or to what. */
const SECRET_FIELDS = new Set(['ownerIdNo']);
const HIDDEN = '•••';

export function changesBetween(before: object = {}, after: object = {}): Changes {
  const earlier = new Map<string, unknown>(Object.entries(before));
  const changes: Changes = {};
  for (const [field, value] of Object.entries(after) as [string, unknown][]) {
    const [from, to] = [earlier.get(field) ?? null, value ?? null];
    if (isDeepStrictEqual(from, to)) continue;
    changes[field] = SECRET_FIELDS.has(field) ? [from && HIDDEN, to && HIDDEN] : [from, to];
  }
  return changes;
}
