import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startMailbox } from '../../dev/standIns/mailbox';
import { openContext } from '../../server/context';
import { createLog } from '../../server/log';
import { readSettings } from '../../server/settings';
import { startServer } from '../../server/start';
import { createTestDatabase } from './database';
import { createPeople } from './people';

/** The real server in this process, with its own database, photo folder and mailbox. */
export async function startTestServer(overrides = {}) {
  const database = await createTestDatabase();
  const mailbox = await startMailbox();
  const photoDir = await mkdtemp(path.join(tmpdir(), 'lotlight-photos-'));
  const environment = {
    DATABASE_URL: database.url,
    PORT: '0',
    PUBLIC_URL: 'https://lotlight.test',
    PHOTO_DIR: photoDir,
    ...mailbox.settings,
    ...overrides,
  };
  const logLines = [];
  const log = createLog('info', { write: line => logLines.push(line) });
  const context = await openContext(readSettings(environment), log);
  const server = await startServer(context);
  return {
    ...server,
    ...createPeople(context.db, server.url),
    context,
    db: context.db,
    environment,
    mailbox,
    logLines,
    async close() {
      await server.close();
      await mailbox.close();
      await database.drop();
      await rm(photoDir, { recursive: true, force: true });
    },
  };
}

/** One server for a test file. `overrides` may be a function, called once stand-ins are up. */
export function serverForTests(overrides = {}) {
  const server = {};
  beforeAll(async () => {
    const settings =
      typeof overrides === 'function' ? await overrides() : overrides;
    Object.assign(server, await startTestServer(settings));
  });
  afterAll(() => server.close?.());
  return server;
}
