import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createApp } from '@runut/server/app';
import { openContext } from '@runut/server/context';
import { readSettings } from '@runut/server/settings';
import { withDevTools } from '../server/with-dev-tools';

/** The real server on plain HTTP, which a production start would refuse on a LAN address. */
export async function startDevServer(
  databaseUrl: string,
  publicUrl: string,
  at: { host: string; port: number },
) {
  const settings = readSettings({
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: 'http://localhost',
    LOG_LEVEL: 'warn',
  });
  const context = await openContext({
    ...settings,
    publicUrl,
    verifyBaseUrl: `${publicUrl}/verify`,
  });
  const http = createServer(withDevTools(createApp(context))).listen(at);
  await once(http, 'listening');
  return {
    context,
    port: (http.address() as AddressInfo).port,
    async close(): Promise<void> {
      http.close().closeAllConnections();
      await context.db.close();
    },
  };
}
