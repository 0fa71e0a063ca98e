import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { freePort, LOOPBACK } from '../../../dev/listen';
import { previewConfig } from '../../../dev/previewConfig';
import { startStandIns } from '../../../dev/standIns';
import { openContext } from '../../../server/context';
import { readSettings } from '../../../server/settings';
import { createTestDatabase } from '../../support/database';
import { createPeople } from '../../support/people';
import { spawnServer } from '../../support/processes';
import { startRoundRobin } from '../../support/roundRobin';

/**
 * The built app in front of two server processes that take requests in turn, so
 * that every journey also shows that nothing lives in one process alone.
 */
export async function startStack(createDatabase = createTestDatabase) {
  const database = await createDatabase();
  const standIns = await startStandIns();
  const port = await freePort();
  const url = `http://${LOOPBACK}:${port}`;
  const environment = {
    DATABASE_URL: database.url,
    PUBLIC_URL: url,
    PHOTO_DIR: await mkdtemp(path.join(tmpdir(), 'lotlight-photos-')),
    LEAD_MAIL_DOMAIN: 'leads.lotlight.test',
    ...standIns.settings,
  };
  const leadSmtpPorts = [await freePort(), await freePort()];
  const servers = await Promise.all(
    leadSmtpPorts.map(smtpPort =>
      spawnServer({ ...environment, LEAD_SMTP_PORT: String(smtpPort) }),
    ),
  );
  const proxy = await startRoundRobin(servers.map(server => server.url));
  const vite = await import('vite');
  const preview = await vite.preview({
    ...previewConfig({ host: LOOPBACK, port, apiUrl: proxy.url }),
    build: { outDir: process.env.PREVIEW_BUILD },
    logLevel: 'silent',
  });
  const context = await openContext(readSettings(environment));

  return {
    ...standIns,
    ...createPeople(context.db, proxy.url),
    url,
    environment,
    context,
    db: context.db,
    leadSmtpPort: leadSmtpPorts[0],
    serverLog: () => servers.map(server => server.output()).join(''),
    async close() {
      await preview.close();
      proxy.close();
      await Promise.all(servers.map(server => server.stop()));
      await Promise.all([context.close(), standIns.close()]);
      await database.drop();
      await rm(environment.PHOTO_DIR, { recursive: true });
    },
  };
}
