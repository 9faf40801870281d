import { runCommand } from '@runut/server/cli/run-command';
import { loadEnvironment } from '@runut/server/settings';
import { addDemoData } from '../demo';
import { DEMO_LOGINS } from '../demo/logins';
import { startBundler } from './bundler';
import { prepareDatabase } from './database';
import { freePort } from './ports';
import { startDevServer } from './server';

const LOOPBACK = '127.0.0.1';

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(0));

await runCommand(async () => {
  // The test logins are no secret, so the server is open to the network only on request.
  const lanHost = loadEnvironment().DEV_HOST;
  const port = await freePort('PORT', 3000);
  const appPort = await freePort('APP_PORT', 8081);
  const serverUrl = `http://${lanHost ?? 'localhost'}:${port}`;

  const databaseUrl = await prepareDatabase(async (emptyDatabaseUrl) => {
    console.log('Adding demo data…');
    const server = await startDevServer(emptyDatabaseUrl, serverUrl, { host: LOOPBACK, port: 0 });
    await addDemoData(server.context, `http://${LOOPBACK}:${server.port}`);
    await server.close();
  });
  await startDevServer(databaseUrl, serverUrl, { host: lanHost ? '0.0.0.0' : LOOPBACK, port });

  console.log('Building the app. The first time takes about a minute…');
  const appUrl = await startBundler(appPort, serverUrl);

  const logins = DEMO_LOGINS.map(
    ({ role, regionCode, email, password }) =>
      `  ${role.padEnd(16)} ${regionCode}  ${email.padEnd(26)} ${password}`,
  );
  console.log(`
Runut is running. Ctrl-C stops it.

  App      ${appUrl}
  Console  ${serverUrl}/admin
  Verify   ${serverUrl}/verify
  API      ${serverUrl}

Test logins:
${logins.join('\n')}
`);
});
