import { readdir, readFile } from 'node:fs/promises';
import { Migrator, sql, type Migration } from 'kysely';
import { serverPath } from '../paths';
import type { Db } from './connect';

const fromFile = (file: string): Migration => ({
  async up(db) {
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

export async function migrate(db: Db) {
  const migrator = new Migrator({ db, provider: { getMigrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    throw error;
  }
}
