import sql from 'sql-template-tag';
import { ok, route } from '../http/route';

export const healthRoutes = [
  route({
    method: 'get',
    path: '/health',
    summary: 'Whether the server can reach its database',
    access: 'public',
    async handle({ db }) {
      await db.run(sql`SELECT 1`);
      return ok({ status: 'ok' });
    },
  }),
];
