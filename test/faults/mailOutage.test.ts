import { sql } from 'kysely';
import { LIMITS } from '@lotlight/domain/limits';
import { intakeOf } from '../leads/intake';
import { adf } from '../leads/messages';
import { eventually } from '../support/eventually';
import { codeIn, mailCausedBy } from '../support/mail';
import { serverForTests } from '../support/testServer';
import { startLink } from './support/link';

let link;
const server = serverForTests(async ({ SMTP_URL }) => {
  link = await startLink(SMTP_URL);
  return { SMTP_URL: link.url };
});
afterAll(() => link.close());

const waitForFailedJob = () =>
  eventually(async () => {
    const { rowCount } = await server.context.pool.query(
      'select from graphile_worker.jobs where last_error is not null',
    );
    expect(rowCount).toBe(1);
  });

test.each(['cut', 'freeze'])(
  'with mail down (%s), recovery says so, leads still arrive, and their alerts follow',
  async failure => {
    const owner = await server.addMember();
    const { email } = owner.user;
    const intake = await intakeOf(server, owner);
    const requestResetCode = () =>
      server.anonymous.post('/auth/forgot-password', { email });

    link[failure]();
    expect(await intake.send(adf())).toHaveLength(1);
    expect(await requestResetCode()).toMatchObject({
      status: 503,
      body: { message: "The email couldn't be sent. Try again in a moment" },
    });
    await waitForFailedJob();

    expect(await mailCausedBy(server.mailbox, email, link.restore)).toContain(
      '/open/leads/',
    );
    expect(
      codeIn(await mailCausedBy(server.mailbox, email, requestResetCode)),
    ).toHaveLength(LIMITS.mailedCodeDigits);
  },
);

test('after a long outage, an alert does not sit out the hours that its wait has grown to', async () => {
  const owner = await server.addMember();
  link.cut();
  await (await intakeOf(server, owner)).send(adf());
  await eventually(async () => {
    const { rows } = await sql`select id from graphile_worker.reschedule_jobs(
      array(select id from graphile_worker.jobs where last_error is not null),
      attempts => 30, run_at => now() + interval '6 hours')`.execute(server.db);
    expect(rows).toHaveLength(1);
  });

  link.restore();
  const alert = await mailCausedBy(server.mailbox, owner.user.email, () =>
    jest.replaceProperty(LIMITS, 'jobRetryMinutes', 0),
  );
  expect(alert).toContain('/open/leads/');
});
