import { Pool } from 'pg';
import { restoreBackup } from '../../server/backup/backup';
import { openContext } from '../../server/context';
import { readSettings } from '../../server/settings';
import { eventually } from '../support/eventually';
import { createEmptyDatabase } from '../support/database';
import { createSurroundings } from '../support/testServer';
import { migrationChecksums, RELEASED } from './support/released';

let surroundings, settings, pool;

beforeAll(async () => {
  surroundings = await createSurroundings(createEmptyDatabase);
  settings = readSettings({ ...surroundings.environment, LOG_LEVEL: 'error' });
  await restoreBackup(settings, RELEASED);
  pool = new Pool({ connectionString: settings.DATABASE_URL });
  // Dropping the database terminates connections that are still closing.
  pool.on('error', () => {});
});

afterAll(async () => {
  await pool.end();
  await surroundings.remove();
});

const countRows = async query => (await pool.query(query)).rowCount;

const waitForBlockedMigration = () =>
  eventually(async () => {
    const blockedCount = await countRows(
      "select from pg_stat_activity where datname = current_database() and wait_event = 'relation'",
    );
    expect(blockedCount).toBe(1);
  });

test('reads continue while a migration waits for a long transaction', async () => {
  const writer = await pool.connect();
  await writer.query('begin; update vehicles set mileage = mileage + 1');
  const upgrade = openContext(settings).then(context => context.close());
  await waitForBlockedMigration();

  expect(await countRows('select from vehicles limit 1')).toBe(1);

  await writer.query('commit');
  writer.release();
  await upgrade;
  expect(await countRows('select from kysely_migration')).toBe(
    (await migrationChecksums()).length,
  );
});
