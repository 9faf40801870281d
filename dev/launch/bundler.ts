import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const { resolve } = createRequire(import.meta.url);

async function fetchOnceUp(url: string): Promise<Response> {
  for (;;) {
    const response = await fetch(url).catch(() => sleep(300));
    if (response) return response;
  }
}

/** Starts Metro on the dev entry and waits for the first bundle. Each ends when the other does. */
export async function startBundler(port: number, serverUrl: string): Promise<string> {
  const command = [
    resolve('expo/bin/cli'),
    'start',
    '--web',
    '--localhost',
    '--port',
    String(port),
  ];
  const metro = spawn(process.execPath, ['--require', resolve('./node-20.cjs'), ...command], {
    cwd: dirname(resolve('../package.json')),
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      EXPO_PUBLIC_SERVER_URL: serverUrl,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      BROWSER: 'none',
    },
  });
  process.on('exit', () => metro.kill());
  metro.on('exit', (code) => process.exit(code));

  const appUrl = `http://localhost:${port}`;
  const page = await (await fetchOnceUp(appUrl)).text();
  const bundlePath = /src="([^"]+\.bundle[^"]*)"/.exec(page)?.[1] ?? '';
  await (await fetch(appUrl + bundlePath)).arrayBuffer();
  return appUrl;
}
