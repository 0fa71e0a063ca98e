import { parseArgs } from 'node:util';
import closeWithGrace from 'close-with-grace';
import { buildOfficeAssets } from '../scripts/officeAssets';
import { openContext } from '../server/context';
import { exitWithCause } from '../server/exit';
import { readSettings } from '../server/settings';
import { startServer } from '../server/start';
import { freePort, LOOPBACK } from './listen';
import { previewConfig } from './previewConfig';
import { LOGINS, PASSWORD } from './seed/logins';
import { prepareSeededDatabase } from './seededDatabase';
import { startStandIns } from './standIns';

async function main() {
  const { values } = parseArgs({
    options: { reset: { type: 'boolean', default: false } },
  });
  const { HOST = LOOPBACK, PORT, LOG_LEVEL = 'warn' } = process.env;
  const storage = await prepareSeededDatabase(values.reset);
  await buildOfficeAssets();

  const standIns = await startStandIns(LOGINS);
  const apiPort = PORT ?? String(await freePort(3000));
  const leadPort = String(await freePort(2525));
  const previewPort = await freePort(5173);
  const apiUrl = `http://${LOOPBACK}:${apiPort}`;
  const appUrl = `http://${LOOPBACK}:${previewPort}`;
  const settings = readSettings({
    ...storage,
    ...standIns.settings,
    HOST,
    LOG_LEVEL,
    PORT: apiPort,
    PUBLIC_URL: appUrl,
    LEAD_SMTP_PORT: leadPort,
    LEAD_MAIL_DOMAIN: 'leads.lotlight.test',
  });
  const server = await startServer(await openContext(settings));

  const vite = await import('vite');
  const preview = await vite.createServer(
    previewConfig({ host: HOST, port: previewPort, apiUrl }),
  );
  await preview.listen();

  console.log(`
Lotlight is running. Ctrl-C stops it; \`npm run dev -- --reset\` seeds it afresh.

  App        ${appUrl}
  Office     ${appUrl}/office
  Mailbox    ${standIns.mailbox.url}
  API        ${apiUrl}
  Lead mail  smtp://${LOOPBACK}:${leadPort}

Test logins, all with the password ${PASSWORD}

${LOGINS.map(({ email, about }) => `  ${email.padEnd(23)}${about}`).join('\n')}
`);

  closeWithGrace({ delay: 5_000 }, async ({ err }) => {
    if (err) {
      console.error(err);
    }
    await Promise.all([preview.close(), server.close()]);
    await standIns.close();
  });
}

main().catch(exitWithCause);
