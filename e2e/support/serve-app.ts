import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import express from 'express';

const DEV = fileURLToPath(new URL('../../dev/', import.meta.url));

/** Builds the dev entry for the web and serves it, unless `APP_URL` names one that is running. */
export default async function serveApp() {
  if (process.env.APP_URL) return undefined;
  execFileSync('npx', ['expo', 'export', '--platform', 'web'], {
    cwd: DEV,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const server = express()
    .use(express.static(`${DEV}dist`))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  process.env.APP_URL = `http://127.0.0.1:${server.address().port}`;
  return () => server.close();
}
