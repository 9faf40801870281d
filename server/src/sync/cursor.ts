import { recordId } from '@runut/domain/record';
import { z } from 'zod';

/** A snapshot in which no transaction has happened yet. */
export const BEFORE_EVERYTHING = '1:1:';

/** The oldest transaction that was still running, the first not yet begun, and those running. */
export const readSnapshot = (snapshot: string) => {
  const [xmin = 0, xmax = 0, ...running] = snapshot.split(/[:,]/).filter(Boolean).map(Number);
  return { xmin, xmax, running };
};

const snapshot = z
  .string()
  .regex(/^[1-9]\d{0,14}:\d{1,15}:(\d{1,15}(,\d{1,15})*)?$/)
  .refine((text) => {
    const { xmin, xmax, running } = readSnapshot(text);
    return (
      xmin <= xmax && running.every((xid, at) => xid >= (running[at - 1] ?? xmin) && xid < xmax)
    );
  });

const position = z.object({ xid: z.string().regex(/^[1-9]\d{0,14}$/), id: recordId });

export const feedCursor = z.object({
  epoch: recordId,
  /** Whose view this is: user, role and region. */
  scope: z.string(),
  /** The phone has every change that was committed in this snapshot. */
  since: snapshot,
  /** A pull of several pages: the snapshot that it began in, and how far it has come. */
  pull: z.object({ began: snapshot, feed: z.int().min(0), after: position.optional() }).optional(),
});

export type FeedCursor = z.output<typeof feedCursor>;
export type Position = z.output<typeof position>;
