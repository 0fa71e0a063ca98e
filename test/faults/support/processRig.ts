import { freePort } from '../../../dev/listen';
import { openContext } from '../../../server/context';
import { createLog } from '../../../server/log';
import { readSettings } from '../../../server/settings';
import { intakeOf } from '../../leads/intake';
import { createClient } from '../../support/client';
import { createPeople } from '../../support/people';
import { spawnServer } from '../../support/processes';
import { createSurroundings } from '../../support/testServer';

/** Surroundings that outlive the server processes that a test starts and stops in them. */
export async function createProcessRig() {
  const { mailbox, remove, ...usual } = await createSurroundings();
  const environment = {
    ...usual.environment,
    LEAD_MAIL_DOMAIN: 'leads.lotlight.test',
  };
  const context = await openContext(
    readSettings(environment),
    createLog('silent', process.stderr),
  );
  const started = [];

  async function spawn(overrides = {}) {
    const leadSmtpPort = await freePort();
    const server = await spawnServer({
      ...environment,
      LEAD_SMTP_PORT: String(leadSmtpPort),
      ...overrides,
    });
    started.push(server);
    const door = {
      context,
      db: context.db,
      leadSmtpPort,
      anonymous: createClient(server.url),
    };
    return {
      ...server,
      /** A member's `client` and lead `intake` on this process. */
      as: async member => ({
        client: createClient(server.url, member.headers),
        intake: await intakeOf(door, member),
      }),
    };
  }

  return {
    addMember: createPeople(context.db, '').addMember,
    context,
    db: context.db,
    environment,
    mailbox,
    spawn,
    async close() {
      await Promise.all(started.map(server => server.stop('SIGKILL')));
      await context.close();
      await remove();
    },
  };
}
