import { z } from 'zod';

export const recordId = z.guid().toLowerCase();

/** The version that the writer saw. A write that names a stale one is refused. */
export const seenVersion = z.int().min(1).optional();

/** What every record that users edit carries. */
export interface Versioned {
  id: string;
  version: number;
  createdAt: string;
  updatedAt: string;
  deletedAt: string | null;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
