import sql from 'sql-template-tag';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from './server';

const server = await startTestServer();
afterAll(server.close);

test('every foreign key leads an index', async () => {
  const keys = await server.db.all(sql`
    SELECT conname AS name, EXISTS (
      SELECT FROM pg_index WHERE indrelid = conrelid AND indkey[0] = conkey[1] AND indpred IS NULL
    ) AS indexed
    FROM pg_constraint WHERE contype = 'f'`);
  expect(keys.length).toBeGreaterThan(10);
  expect(keys.filter(({ indexed }) => !indexed)).toEqual([]);
});
