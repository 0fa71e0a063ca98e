import { randomBytes } from 'node:crypto';
import { createDatabase, dropDatabase } from '../../dev/databases';
import { openContext } from '../../server/context';
import { readSettings } from '../../server/settings';

export async function createEmptyDatabase(template?: string) {
  const name = `lotlight_test_${randomBytes(6).toString('hex')}`;
  return {
    name,
    url: await createDatabase(name, template),
    drop: () => dropDatabase(name),
  };
}

/** A migrated database with the VIN tables, cloned from this run's template. */
export const createTestDatabase = () =>
  createEmptyDatabase(process.env.TEMPLATE_DATABASE);

export async function createTemplateDatabase() {
  const database = await createEmptyDatabase();
  try {
    const context = await openContext(
      readSettings({ DATABASE_URL: database.url, LOG_LEVEL: 'error' }),
    );
    await context.close();
  } catch (error) {
    await database.drop();
    throw error;
  }
  process.env.TEMPLATE_DATABASE = database.name;
}

export const dropTemplateDatabase = () =>
  dropDatabase(process.env.TEMPLATE_DATABASE);
