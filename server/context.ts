import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { connect, type Db } from './db/connect';
import { prepareDatabase } from './db/prepare';
import type { Read } from './db/reader';
import { createLog } from './log';
import type { Settings } from './settings';

/** What routes, jobs and commands work with. */
export interface Context {
  settings: Settings;
  log: Logger;
  db: Db;
  pool: Pool;
  read: Read;
  close(): Promise<void>;
}

/** Connects to the database and brings it up to date. */
export async function openContext(
  settings: Settings,
  log = createLog(settings.LOG_LEVEL),
): Promise<Context> {
  const context = { settings, log, ...connect(settings, log) };
  try {
    await prepareDatabase(context);
  } catch (error) {
    await context.close();
    throw error;
  }
  return context;
}
