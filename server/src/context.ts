import { pino, type DestinationStream, type Logger } from 'pino';
import { openDatabase, type Database } from './database/database';
import { migrate } from './database/migrate';
import type { Settings } from './settings';

/** What one server process is made of. */
export interface Context {
  db: Database;
  settings: Settings;
  log: Logger;
}

/** Brings the database up to date and connects to it. */
export async function openContext(settings: Settings, logTo?: DestinationStream): Promise<Context> {
  const log = pino({ level: settings.logLevel, timestamp: pino.stdTimeFunctions.isoTime }, logTo);
  const migrations = await migrate(settings.databaseUrl);
  if (migrations.length > 0) log.info({ migrations }, 'migrated');
  return { db: openDatabase(settings.databaseUrl, settings.databaseConnections), settings, log };
}
