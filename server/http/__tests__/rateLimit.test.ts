import { serverForTests } from '../../../test/support/testServer';
import { pruneRateWindows, spendRate } from '../rateLimit';

const server = serverForTests();
const RATE = { count: 3, seconds: 600 };
const endWindows = () =>
  server.db
    .updateTable('rateWindows')
    .set({ endsAt: new Date(0) })
    .execute();

test('lets exactly the allowed number through, also at once', async () => {
  const tries = await Promise.allSettled(
    Array.from({ length: 8 }, () => spendRate(server.db, 'a', RATE)),
  );
  expect(tries.filter(({ status }) => status === 'fulfilled')).toHaveLength(3);
  await expect(spendRate(server.db, 'a', RATE)).rejects.toThrow(
    'Try again in 10 minutes',
  );
  await expect(spendRate(server.db, 'b', RATE)).resolves.toBeUndefined();

  await endWindows();
  await expect(spendRate(server.db, 'a', RATE)).resolves.toBeUndefined();
});

test('prunes ended windows only', async () => {
  await endWindows();
  await spendRate(server.db, 'c', RATE);
  await pruneRateWindows(server.db);
  expect(
    await server.db.selectFrom('rateWindows').select('count').execute(),
  ).toEqual([{ count: 1 }]);
});
