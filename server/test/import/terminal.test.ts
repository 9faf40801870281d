import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, expect, test } from 'vitest';
import { serverPath } from '../../src/paths';
import { rowsHolding } from '../console/dump';
import { startTestServer } from '../server';
import { accountsCsv } from './files';

const server = await startTestServer();
const folder = await mkdtemp(join(tmpdir(), 'runut-import-'));
afterAll(() => Promise.all([server.close(), rm(folder, { recursive: true })]));

async function importUsers(content, ...flags) {
  await writeFile(join(folder, 'akun.csv'), content);
  const command = [
    '--import',
    'tsx',
    serverPath('src/cli/import.ts'),
    'users',
    'akun.csv',
    ...flags,
  ];
  const env = { ...process.env, DATABASE_URL: server.database.url, INIT_CWD: folder };
  return promisify(execFile)(process.execPath, command, { env });
}

test('the command names problems, writes nothing on a dry run, and prints passwords that work', async () => {
  const email = 'sari@desa.example';
  await expect(importUsers(accountsCsv([email, 'sari']), '--language', 'id')).rejects.toMatchObject(
    {
      code: 1,
      stderr: expect.stringContaining('Baris 3, B · Email, “sari”: Masukkan alamat email.'),
    },
  );
  expect((await importUsers(accountsCsv([email]), '--dry-run')).stdout).toContain('New: 1');
  expect(await rowsHolding(server.db, [email])).toEqual([]);

  const { stdout } = await importUsers(accountsCsv([email]));
  const [, password] = /sari@desa.example +(\S+)/.exec(stdout);
  expect((await server.stranger.post('/auth/login', { email, password })).status).toBe(200);
});
