import { openSession } from '../../server/auth/sessions';
import { restoreBackup } from '../../server/backup/backup';
import { readSettings } from '../../server/settings';
import { createClient } from '../support/client';
import { createEmptyDatabase } from '../support/database';
import { serverForTests } from '../support/testServer';
import {
  ANSWERS,
  CHECKSUMS,
  migrationChecksums,
  readJson,
  RELEASED,
} from './support/released';
import { addTradingDealership, answersAt } from './support/trade';

const fresh = serverForTests();
const upgraded = serverForTests(
  environment => restoreBackup(readSettings(environment), RELEASED),
  createEmptyDatabase,
);

const SCHEMA = `
  select concat_ws(' ', table_name, column_name, udt_name, is_nullable, column_default) as part
    from information_schema.columns where table_schema = 'public'
  union all select indexdef from pg_indexes where schemaname = 'public'
  union all select conname::text from pg_constraint where connamespace = 'public'::regnamespace
  union all select pg_get_triggerdef(oid) from pg_trigger where not tgisinternal
  union all select pg_get_functiondef(oid) from pg_proc where pronamespace = 'public'::regnamespace
  order by 1`;

const schemaOf = async ({ context }) => (await context.pool.query(SCHEMA)).rows;

test('released migrations are unchanged, and new ones come after them', async () => {
  const released = Object.entries(await readJson(CHECKSUMS));
  expect(released).not.toEqual([]);
  expect((await migrationChecksums()).slice(0, released.length)).toEqual(
    released,
  );
});

test("the first release's database upgrades to the schema of a new one", async () => {
  expect(await schemaOf(upgraded)).toEqual(await schemaOf(fresh));
});

test('after the upgrade its owner sees what they saw before, and trade goes on', async () => {
  const { userId, dealershipId, answers } = await readJson(ANSWERS);
  const { sessionToken } = await openSession(upgraded.db, userId);
  const owner = createClient(upgraded.url, {
    authorization: `Bearer ${sessionToken}`,
    'x-dealership-id': dealershipId,
  });
  expect(await answersAt(owner, Object.keys(answers))).toMatchObject(answers);

  await owner.addVehicle();
  expect((await addTradingDealership(upgraded)).car.photoPaths).toHaveLength(1);
});
