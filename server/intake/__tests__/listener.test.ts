import { sql } from 'kysely';
import { generate } from 'selfsigned';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createTransport } from 'nodemailer';
import { LIMITS } from '@lotlight/domain/limits';
import { freePort, LOOPBACK } from '../../../dev/listen';
import { intakeOf } from '../../../test/leads/intake';
import { adf } from '../../../test/leads/messages';
import { serverForTests } from '../../../test/support/testServer';
import { startLeadListener } from '../listener';

const DOMAIN = 'leads.lotlight.test';
const server = serverForTests(async () => ({
  LEAD_SMTP_PORT: String(await freePort()),
  LEAD_MAIL_DOMAIN: DOMAIN,
}));
let owner;
let intake;

beforeEach(async () => {
  owner = await server.addMember();
  intake = await intakeOf(server, owner);
});

const buyers = async (member = owner) =>
  (await member.get('/leads')).body.items.map(lead => lead.buyerName);

test('a mail is a lead at each addressed dealership by the time it is acknowledged', async () => {
  const sister = await server.addMember();
  const { key } = await intakeOf(server, sister);
  await intake.mail({ text: adf(), bcc: `${key}@${DOMAIN}`.toUpperCase() });

  expect([await buyers(), await buyers(sister)]).toEqual([
    ['Zoë Ibáñez'],
    ['Zoë Ibáñez'],
  ]);
  expect(server.logLines.join()).not.toContain(intake.key);
});

test('only known addresses at its own domain are accepted', async () => {
  for (const to of [`abc123@${DOMAIN}`, `${intake.key}@elsewhere.example`]) {
    await expect(intake.mail({ to, text: adf() })).rejects.toMatchObject({
      responseCode: 550,
    });
  }
  expect(await buyers()).toEqual([]);
});

test('a mail may carry photos, up to a limit', async () => {
  const mailWith = bytes =>
    intake.mail({
      text: adf(),
      attachments: [{ filename: 'trade.jpg', content: Buffer.alloc(bytes) }],
    });
  await expect(mailWith(LIMITS.mailBytes)).rejects.toMatchObject({
    responseCode: 552,
  });
  await mailWith(LIMITS.mailBytes / 2);
  expect(await buyers()).toEqual(['Zoë Ibáñez']);
});

test('a mail that cannot be stored is deferred, so that its sender retries', async () => {
  await sql`alter table intake_receipts add constraint broken check (false) not valid`.execute(
    server.db,
  );
  await expect(intake.mail({ text: adf() })).rejects.toMatchObject({
    responseCode: 451,
  });
  expect(await buyers()).toEqual([]);

  await sql`alter table intake_receipts drop constraint broken`.execute(
    server.db,
  );
  await intake.mail({ text: adf() });
  expect(await buyers()).toEqual(['Zoë Ibáñez']);
});

describe('STARTTLS', () => {
  const mailSecurely = (port, tls) =>
    createTransport({ host: LOOPBACK, port, requireTLS: true, tls }).sendMail({
      from: 'leads@wheels.example',
      to: `${intake.key}@${DOMAIN}`,
      text: adf(),
    });

  test('is not offered without a certificate', async () => {
    const port = server.context.settings.LEAD_SMTP_PORT;
    await expect(
      mailSecurely(port, { rejectUnauthorized: false }),
    ).rejects.toMatchObject({ code: 'ETLS' });
  });

  test('uses the certificate in settings', async () => {
    const pems = await generate([{ name: 'commonName', value: DOMAIN }], {
      algorithm: 'sha256',
    });
    const folder = await mkdtemp(join(tmpdir(), 'lotlight-tls-'));
    const settings = {
      ...server.context.settings,
      LEAD_SMTP_PORT: await freePort(),
      LEAD_TLS_CERT: join(folder, 'cert.pem'),
      LEAD_TLS_KEY: join(folder, 'key.pem'),
    };
    await writeFile(settings.LEAD_TLS_CERT, pems.cert);
    await writeFile(settings.LEAD_TLS_KEY, pems.private);
    const listener = await startLeadListener({ ...server.context, settings });
    try {
      await mailSecurely(settings.LEAD_SMTP_PORT, {
        ca: pems.cert,
        servername: DOMAIN,
      });
      expect(await buyers()).toEqual(['Zoë Ibáñez']);
    } finally {
      await listener.close();
      await rm(folder, { recursive: true });
    }
  });
});
