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

/** A database, a photo folder and a mailbox, and the `environment` that points a server at them. */
export async function createSurroundings(createDatabase = createTestDatabase) {
  const database = await createDatabase();
  const mailbox = await startMailbox();
  const photoDir = await mkdtemp(path.join(tmpdir(), 'lotlight-photos-'));
  return {
    mailbox,
    environment: {
      DATABASE_URL: database.url,
      PUBLIC_URL: 'https://lotlight.test',
      PHOTO_DIR: photoDir,
      ...mailbox.settings,
    },
    async remove() {
      await mailbox.close();
      await database.drop();
      await rm(photoDir, { recursive: true, force: true });
    },
  };
}

/**
 * The real server in this process, in surroundings of its own. `overrides` are
 * settings, or a function that makes them from the usual ones.
 */
export async function startTestServer(overrides = {}, createDatabase?) {
  const { mailbox, remove, ...usual } =
    await createSurroundings(createDatabase);
  try {
    const environment = {
      ...usual.environment,
      PORT: '0',
      ...(typeof overrides === 'function'
        ? await overrides(usual.environment)
        : overrides),
    };
    const settings = readSettings(environment);
    const logLines = [];
    const log = createLog(settings.LOG_LEVEL, {
      write: line => logLines.push(line),
    });
    const context = await openContext(settings, log);
    const server = await startServer(context);
    return {
      ...server,
      ...createPeople(context.db, server.url),
      context,
      db: context.db,
      environment,
      mailbox,
      logLines,
      close: () => server.close().finally(remove),
    };
  } catch (error) {
    await remove();
    throw error;
  }
}

/** One server for a test file. */
export function serverForTests(overrides = {}, createDatabase?) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer(overrides, createDatabase));
  });
  afterAll(() => server.close?.());
  return server;
}
