import { destination } from 'pino';
import { createApp } from './app';
import { runCommand } from './cli/run-command';
import { openContext } from './context';
import { startHousekeeping } from './housekeeping';
import { listen } from './http/listen';
import { loadEnvironment, readSettings } from './settings';
import { currentClock } from './sync/service';

const SHUTDOWN_GRACE_MS = 20_000;
// A system call for each line would be a tenth of a small request's cost.
const LOG_BATCHES = { minLength: 4096, periodicFlush: 100 };

await runCommand(async () => {
  const context = await openContext(readSettings(loadEnvironment()), destination(LOG_BATCHES));
  const { db, log, settings } = context;
  // The first look at a restored database can take minutes, which no phone should wait for.
  await currentClock(db);
  const server = await listen(createApp(context), settings);
  const stopHousekeeping = startHousekeeping(context);

  // Not `once`: Ctrl-C under npm arrives twice, and the second would end the process on the spot.
  const told = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  log.info({ address: server.address }, 'listening');
  log.info({ signal: await told }, 'stopping');

  setTimeout(() => {
    log.warn('stopped with requests still under way');
    process.exit();
  }, SHUTDOWN_GRACE_MS).unref();
  await Promise.all([server.stop(), stopHousekeeping()]);
  await db.close();
  log.info('stopped');
});
