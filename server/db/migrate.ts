import { readdir, readFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { Migrator, sql, type Migration } from 'kysely';
import { DatabaseError } from 'pg';
import type { Logger } from 'pino';
import { serverPath } from '../paths';
import type { Db } from './connect';

// Queries queue behind a migration that waits for a lock. An import that holds the lock
// also reads on other connections, so it can only finish if the migration backs off.
const LOCK_TIMEOUT_MS = 250;
const RETRY_DELAY_MS = 1_000;
const LOCK_NOT_AVAILABLE = '55P03';

const fromFile = (file: string): Migration => ({
  async up(db) {
    await sql`set local lock_timeout = ${sql.lit(LOCK_TIMEOUT_MS)}`.execute(db);
    await sql
      .raw(await readFile(serverPath('migrations', file), 'utf8'))
      .execute(db);
  },
});

async function getMigrations() {
  const files = await readdir(serverPath('migrations'));
  return Object.fromEntries(
    files
      .filter(file => file.endsWith('.sql'))
      .map(file => [file, fromFile(file)]),
  );
}

const isLockTimeout = (error: unknown) =>
  error instanceof DatabaseError && error.code === LOCK_NOT_AVAILABLE;

export async function migrate(db: Db, log: Logger) {
  const migrator = new Migrator({ db, provider: { getMigrations } });
  let { error } = await migrator.migrateToLatest();
  while (isLockTimeout(error)) {
    log.warn('migration is waiting for a table lock');
    await sleep(RETRY_DELAY_MS);
    ({ error } = await migrator.migrateToLatest());
  }
  if (error) {
    throw error;
  }
}
