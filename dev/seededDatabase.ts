import { rm } from 'node:fs/promises';
import { homedir } from 'node:os';
import path from 'node:path';
import { openContext } from '../server/context';
import { readSettings } from '../server/settings';
import {
  createDatabase,
  databaseUrl,
  dropDatabase,
  isSeeded,
  markSeeded,
} from './databases';
import { seed } from './seed';

const NAME = 'lotlight_dev';

/** Keeps what was entered between runs, unless `reset`. Gives the settings that reach it. */
export async function prepareSeededDatabase(reset: boolean) {
  const storage = {
    DATABASE_URL: databaseUrl(NAME),
    // Every checkout shares the database, so they share its photos too.
    PHOTO_DIR: path.join(homedir(), '.cache', 'lotlight', 'dev-photos'),
  };
  if (reset || !(await isSeeded(NAME))) {
    await dropDatabase(NAME);
    await rm(storage.PHOTO_DIR, { recursive: true, force: true });
    await createDatabase(NAME);
    console.log(`Seeding ${NAME}…`);
    const context = await openContext(readSettings(storage));
    await seed(context).finally(context.close);
    await markSeeded(NAME);
  }
  return storage;
}
