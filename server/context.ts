import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { connect, type Db } from './db/connect';
import { prepareDatabase } from './db/prepare';
import { createLog } from './log';
import type { Settings } from './settings';

/** What routes, jobs and commands work with. */
export interface Context {
  settings: Settings;
  log: Logger;
  db: Db;
  pool: Pool;
  close(): Promise<void>;
}

/** Connects to the database and brings it up to date. */
export async function openContext(
  settings: Settings,
  log = createLog(settings.LOG_LEVEL),
): Promise<Context> {
  const { db, pool } = connect(settings, log);
  const context = { settings, log, db, pool, close: () => pool.end() };
  try {
    await prepareDatabase(context);
  } catch (error) {
    await context.close();
    throw error;
  }
  return context;
}
