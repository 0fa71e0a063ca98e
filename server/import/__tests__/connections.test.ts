import { randomUUID } from 'node:crypto';
import { connect, createServer } from 'node:net';
import { LIMITS } from '@lotlight/domain/limits';
import { listen, LOOPBACK } from '../../../dev/listen';
import { vinEnding } from '../../../test/support/cars';
import { serverForTests } from '../../../test/support/testServer';
import { openContext } from '../../context';
import { BATCH_SIZE } from '../plan/pipeline';
import { runImportThread } from '../runImportThread';
import { addImporter } from './lot';

const server = serverForTests();

afterEach(() => jest.restoreAllMocks());

/** A proxy to `databaseUrl` that never closes a client's socket, as after a failover. */
async function startHalfOpenProxy(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const proxy = createServer({ allowHalfOpen: true }, client => {
    client.unref().on('error', () => {});
    client.pipe(connect(target)).pipe(client, { end: false });
  });
  url.host = `${LOOPBACK}:${await listen(proxy)}`;
  return { url: url.href, close: () => proxy.close() };
}

const blockEventLoop = ms =>
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, ms);

test('the import thread exits although its connections never close', async () => {
  const proxy = await startHalfOpenProxy(server.environment.DATABASE_URL);
  const workerData = {
    settings: { ...server.context.settings, DATABASE_URL: proxy.url },
    attempt: { id: randomUUID(), turn: 1 },
  };
  await expect(
    runImportThread(workerData, jest.fn()).finally(proxy.close),
  ).resolves.toBeUndefined();
});

test('an unchanged file can take longer than the idle transaction timeout', async () => {
  jest.replaceProperty(LIMITS, 'idleTransactionSeconds', 4);
  const { db, close } = await openContext(
    server.context.settings,
    server.context.log,
  );
  try {
    const owner = await addImporter({ ...server, db });
    const rows = Array.from({ length: BATCH_SIZE * 16 }, (_, index) => ({
      VIN: vinEnding(index + 1),
    }));
    await owner.import(rows);
    const report = await owner.import(rows, () => blockEventLoop(270));
    expect(report.unchanged).toBe(rows.length);
  } finally {
    await close();
  }
});
