import { sql } from 'kysely';
import { watchLive } from '../../../test/support/live';
import { serverForTests } from '../../../test/support/testServer';
import { buildApp } from '../../app';
import { openContext } from '../../context';
import { startServer } from '../../start';
import { LIVE_CHANNEL } from '../announce';

const server = serverForTests();

const watch = (member, url = server.url) => watchLive(url, member);

test("an app hears of its own dealership's changes, and of leads only if it may", async () => {
  const [owner, rival] = [await server.addMember(), await server.addMember()];
  const clerk = await server.addMember('sales', {
    dealership: owner.dealership,
    permissions: { workLeads: false },
  });
  const [owners, clerks] = [await watch(owner), await watch(clerk)];

  await rival.addLead();
  const lead = { topic: 'leads', id: (await owner.addLead()).id };
  const car = { topic: 'vehicles', id: (await owner.addVehicle()).id };

  await owners.hears([lead, car]);
  await clerks.hears([car]);
});

test('changes reach apps on another instance, whose streams do not hold up its shutdown', async () => {
  const owner = await server.addMember();
  const other = await startServer(
    await openContext(server.context.settings, server.context.log),
  );
  const stream = await watch(owner, other.url);
  try {
    await stream.hears([{ topic: 'leads', id: (await owner.addLead()).id }]);
  } finally {
    await other.close();
  }
  await stream.ended;
});

test.each([
  ['memberships', 403],
  ['sessions', 401],
])('a stream ends with its row in %s', async (table, status) => {
  const sam = await server.addMember('sales');
  const stream = await watch(sam);
  await server.db.deleteFrom(table).where('userId', '=', sam.user.id).execute();

  await stream.ended;
  await stream.hears([{ topic: 'access', id: sam.user.id }]);
  expect((await watch(sam)).status).toBe(status);
});

test('a membership revoked just after the access check gets no stream', async () => {
  const { user, headers } = await server.addMember('sales');
  const app = buildApp(server.context);
  app.addHook('preHandler', async () => {
    await server.db
      .deleteFrom('memberships')
      .where('userId', '=', user.id)
      .execute();
  });
  const url = await app.listen({ host: server.context.settings.HOST, port: 0 });

  const stream = await watchLive(url, { headers }).finally(() => app.close());

  expect(stream.status).toBe(403);
});

test('streams end when the database connection drops, and new ones work', async () => {
  const owner = await server.addMember();
  const before = await watch(owner);
  await sql`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = ${LIVE_CHANNEL}`.execute(
    server.db,
  );
  await before.ended;

  const after = await watch(owner);
  await after.hears([{ topic: 'leads', id: (await owner.addLead()).id }]);
});
