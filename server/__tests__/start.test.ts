import { once, EventEmitter } from 'node:events';
import { sql } from 'kysely';
import { createEmptyDatabase } from '../../test/support/database';
import { createSurroundings } from '../../test/support/testServer';
import { openContext } from '../context';
import { pruneJob } from '../jobs/tasks';
import { readSettings } from '../settings';
import { startServer } from '../start';

let surroundings;
beforeAll(async () => (surroundings = await createSurroundings()));
afterAll(() => surroundings.remove());

const open = (PORT = '0') =>
  openContext(
    readSettings({ ...surroundings.environment, PORT, LOG_LEVEL: 'silent' }),
  );

test('a job that ends as the server closes is recorded as done', async () => {
  const job = new EventEmitter();
  jest.spyOn(pruneJob, 'run').mockImplementation(async () => {
    job.emit('started');
    await once(job, 'finish');
  });
  const watcher = await open();
  const server = await startServer(await open());
  await Promise.all([
    once(job, 'started'),
    sql`select from graphile_worker.add_job(${pruneJob.name})`.execute(
      watcher.db,
    ),
  ]);

  const closed = server.close();
  setTimeout(() => job.emit('finish'), 200);
  await closed;

  const { rows } = await sql`select id from graphile_worker.jobs`.execute(
    watcher.db,
  );
  await watcher.close();
  expect(rows).toEqual([]);
});

test('a server whose port is taken says so and leaves nothing open', async () => {
  const first = await startServer(await open());
  const context = await open(new URL(first.url).port);
  await expect(startServer(context)).rejects.toThrow('EADDRINUSE');
  await first.close();
  expect(context.pool.ended).toBe(true);
});

test('two instances that start together on an empty database both succeed', async () => {
  const database = await createEmptyDatabase();
  const settings = readSettings({
    DATABASE_URL: database.url,
    LOG_LEVEL: 'silent',
  });
  const startAndStop = async () => (await openContext(settings)).close();

  const results = await Promise.allSettled([startAndStop(), startAndStop()]);
  await database.drop();

  expect(results).toEqual([{ status: 'fulfilled' }, { status: 'fulfilled' }]);
}, 180_000);
