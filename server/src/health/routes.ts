import { setTimeout } from 'node:timers/promises';
import { Problem } from '@runut/domain/problem/problem';
import sql from 'sql-template-tag';
import { z } from 'zod';
import { ok, route } from '../http/route';

const PATIENCE_MS = 5000;

export const healthRoutes = [
  route({
    method: 'get',
    path: '/health',
    summary: 'Whether the server can reach its database',
    access: 'public',
    reply: z.object({ status: z.literal('ok') }),
    async handle({ db }) {
      const gaveUp = setTimeout(PATIENCE_MS, false, { ref: false });
      if (!(await Promise.race([db.exists(sql`SELECT`), gaveUp]))) throw new Problem('unavailable');
      return ok({ status: 'ok' });
    },
  }),
];
