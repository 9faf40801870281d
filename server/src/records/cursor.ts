import { Problem } from '@runut/domain/problem/problem';
import type { Page } from '@runut/domain/record';
import { z } from 'zod';

export const cursorText = z.string().max(8000).optional();

/** A time in a cursor. PostgreSQL throws on some that are valid ISO 8601, such as the year 0. */
export const cursorTime = z.iso.datetime({ precision: 3 }).startsWith('2');

export const pageQuery = z.object({
  cursor: cursorText,
  limit: z.coerce.number().int().min(1).max(200).default(100),
});

export type PageQuery = z.output<typeof pageQuery>;

export const writeCursor = (position: unknown): string =>
  Buffer.from(JSON.stringify(position)).toString('base64url');

export function readCursor<Position>(shape: z.ZodType<Position>, cursor: string | undefined) {
  if (!cursor) return undefined;
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new Problem('invalid_cursor');
  }
}

/** Makes a page of rows that were fetched with `LIMIT limit + 1`. */
export function toPage<Row>(
  rows: Row[],
  limit: number,
  positionOf: (row: Row) => unknown,
): Page<Row> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return { items: rows.slice(0, limit), nextCursor: last ? writeCursor(positionOf(last)) : null };
}
