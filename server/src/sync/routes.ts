import { z } from 'zod';
import { ok, route } from '../http/route';
import { cursorText, readCursor } from '../records/cursor';
import { feedCursor } from './cursor';
import { feedPageReply } from './reply';
import { pullChanges } from './service';

const PAGE_SIZE = 2000;

export const syncRoutes = [
  route({
    method: 'get',
    path: '/sync',
    summary: 'What changed for you since the cursor, deletions included',
    access: 'signedIn',
    query: z.object({
      cursor: cursorText,
      limit: z.coerce.number().int().min(1).max(PAGE_SIZE).default(PAGE_SIZE),
    }),
    reply: feedPageReply,
    bulky: true,
    handle: async ({ db, user, query }) =>
      ok(await pullChanges(db, user, readCursor(feedCursor, query.cursor), query.limit)),
  }),
];
