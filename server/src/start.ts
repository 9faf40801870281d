import { once } from 'node:events';
import { createServer } from 'node:http';
import { createApp } from './app';
import { runCommand } from './cli/run-command';
import { openContext } from './context';
import { loadEnvironment, readSettings } from './settings';

await runCommand(async () => {
  const context = await openContext(readSettings(loadEnvironment()));
  const server = createServer(createApp(context)).listen(context.settings.port);
  await once(server, 'listening');
  context.log.info({ address: server.address() }, 'listening');

  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  await once(server.close(), 'close');
  await context.db.close();
});
