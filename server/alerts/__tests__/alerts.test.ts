import { sql } from 'kysely';
import { freePort, LOOPBACK } from '../../../dev/listen';
import { startMailbox } from '../../../dev/standIns/mailbox';
import { intakeOf } from '../../../test/leads/intake';
import { adf } from '../../../test/leads/messages';
import { eventually } from '../../../test/support/eventually';
import {
  serverForTests,
  startTestServer,
} from '../../../test/support/testServer';

const server = serverForTests();

const bringJobsForward = ({ db }) =>
  sql`select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())`.execute(
    db,
  );

/** Who got which mail since the last call, once the queue has nothing due. */
async function delivered() {
  await eventually(async () => {
    const { rows } =
      await sql`select from graphile_worker.jobs where run_at <= now()`.execute(
        server.db,
      );
    expect(rows).toHaveLength(0);
  });
  return server.mailbox.messages.splice(0);
}
const recipients = async () => (await delivered()).map(mail => mail.to).sort();
const addresses = (...members) => members.map(({ user }) => user.email).sort();

async function team() {
  await bringJobsForward(server);
  await delivered();
  const owner = await server.addMember('owner');
  const hire = (role, options?) =>
    server.addMember(role, { dealership: owner.dealership, ...options });
  await hire('manager', { permissions: { workLeads: false } });
  await hire('manager', { user: await server.addUser({ leadAlerts: false }) });
  return {
    owner,
    manager: await hire('manager'),
    sam: await hire('sales'),
    intake: await intakeOf(server, owner),
  };
}

test("everyone who works leads and wants alerts gets one, without the buyer's words", async () => {
  const { owner, manager, sam, intake } = await team();
  const [id] = await intake.send(adf({ comments: 'Income: 5500 a month' }));
  await intake.send(adf({ comments: 'Income: 5500 a month' }));

  const mails = await delivered();
  expect(mails.map(mail => mail.to).sort()).toEqual(
    addresses(owner, manager, sam),
  );
  expect(mails[0].subject).toMatch(/^New lead: Zoë Ibáñez, 2019 Dodge Durango/);
  expect(mails[0].text).not.toMatch(/Income|555-0147|zoe@/);

  const [, path] = /https:\/\/lotlight\.test(\S+)/.exec(mails[0].text);
  const page = await server.anonymous.get(path);
  expect(page.body).toContain(
    `com.lotlight.app://leads/${id}?dealership=${owner.dealership.id}`,
  );
  expect(page.body).not.toContain('Zoë');
});

test('an alert that is forwarded to the lead address starts no loop', async () => {
  const { intake } = await team();
  await intake.send(adf());
  const [alert] = await delivered();
  expect(await intake.send(alert.text, 'text/plain')).toEqual([]);
});

test('a buyer who writes again alerts only the person who has the lead', async () => {
  const { sam, intake } = await team();
  const [id] = await intake.send(adf());
  await sam.post(`/leads/${id}/activities`, { type: 'call' });
  await delivered();

  await intake.send(adf({ comments: 'Any news?' }));
  expect(await delivered()).toMatchObject([
    { to: sam.user.email, subject: expect.stringContaining('wrote again') },
  ]);
});

test('a lead entered by hand alerts the others, unless its enterer keeps it', async () => {
  const { owner, manager, sam } = await team();
  await sam.addLead({ assigneeId: sam.user.id });
  expect(await recipients()).toEqual([]);
  await sam.addLead();
  expect(await recipients()).toEqual(addresses(owner, manager));
});

test('owners and managers are reminded once of a lead that nobody touched in 30 minutes', async () => {
  const { owner, manager, sam, intake } = await team();
  await intake.send(adf());
  await intake.send(adf({ comments: 'Hello?' }));
  const [touched] = await intake.send(adf({ name: '<name>Ann Lo</name>' }));
  await sam.post(`/leads/${touched}/activities`, {
    type: 'note',
    text: 'On it',
  });
  await delivered();
  const { rows } =
    await sql`select distinct extract(epoch from run_at - created_at) as seconds from graphile_worker.jobs`.execute(
      server.db,
    );
  expect(rows).toEqual([{ seconds: 1_800 }]);

  await bringJobsForward(server);
  const mails = await delivered();
  expect(mails.map(mail => mail.to).sort()).toEqual(addresses(owner, manager));
  expect(mails[0].subject).toMatch(/^Waiting 30 minutes: Zoë/);
});

test('a follow-up date counts as a touch only until the buyer writes again', async () => {
  const { owner, manager, sam, intake } = await team();
  const reminded = async () => {
    await delivered();
    await bringJobsForward(server);
    return recipients();
  };
  const [id] = await intake.send(adf());
  await sam.patch(`/leads/${id}`, { followUpOn: '2150-01-01' });
  expect(await reminded()).toEqual([]);

  await intake.send(adf({ comments: 'Any news?' }));
  expect(await reminded()).toEqual(addresses(owner, manager));
});

test('the reminder is still sent when the assignee is removed from the staff', async () => {
  const { owner, manager, sam } = await team();
  await owner.addLead({ assigneeId: sam.user.id });
  await delivered();

  await server.db
    .deleteFrom('memberships')
    .where('userId', '=', sam.user.id)
    .execute();
  await bringJobsForward(server);

  expect(await recipients()).toEqual(addresses(owner, manager));
});

test('an alert waits for a mail server that is down', async () => {
  const port = await freePort();
  const cutOff = await startTestServer({
    SMTP_URL: `smtp://${LOOPBACK}:${port}`,
  });
  let mailbox;
  try {
    const intake = await intakeOf(cutOff, await cutOff.addMember('sales'));
    expect(await intake.send(adf())).toHaveLength(1);
    await eventually(() =>
      expect(cutOff.logLines.join()).toContain('mail not sent'),
    );

    mailbox = await startMailbox(port);
    await eventually(() => expect(mailbox.messages).toHaveLength(1));
  } finally {
    await cutOff.close();
    await mailbox?.close();
  }
});
