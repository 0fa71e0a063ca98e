import { newSecret } from '../../server/secrets';
import { linkIn, mailCausedBy } from '../support/mail';
import { runAdmin } from '../support/processes';
import { tap } from './support/account';
import { expect, test } from './support/journey';
import { openLead, openLeads, timelineOf } from './support/leads';
import { follow, openOffice } from './support/office';

test.use({ startsEmpty: true });

async function acceptInvitation(page, mail, { password }) {
  await page.goto(linkIn(mail).href);
  await page.getByLabel('New password').fill(password);
  await tap(page, 'Set password');
  await expect(page.getByRole('heading')).toHaveText('Your password is set');
}

test('from an empty database, a salesperson is invited, works a lead and is removed', async ({
  page: phone,
  context,
  stack,
}) => {
  test.slow();
  const owner = { email: 'robin@example.com', password: newSecret() };
  const sam = { email: 'sam@example.com', password: newSecret() };
  const admin = async line =>
    JSON.parse(
      (await runAdmin(stack.environment, [...line.split(' '), '--json']))
        .stdout,
    );
  const office = await context.newPage();

  const { id } = await admin(
    'dealership add --name Harbor --currency USD --time-zone America/Chicago',
  );
  const welcome = await mailCausedBy(stack.mailbox, owner.email, () =>
    admin(`user add --email ${owner.email} --name Robin`),
  );
  await admin(
    `member grant --email ${owner.email} --dealership ${id} --role owner`,
  );
  await acceptInvitation(office, welcome, owner);

  await openOffice(office, owner);
  await office.getByLabel('Name').fill('Sam Ortiz');
  await office.getByLabel('Email').fill(sam.email);
  const invitation = await mailCausedBy(stack.mailbox, sam.email, () =>
    tap(office, 'Send invitation'),
  );
  await expect(office.getByRole('link', { name: /Sam Ortiz/ })).toContainText(
    'Invited',
  );
  await follow(office, 'Dealership');
  const leadAddress = new URL(await office.getByText('/intake/').innerText());
  await stack.anonymous.post(
    leadAddress.pathname,
    'Name: Dana Whitlock\nPhone: 512-555-0147',
  );

  await acceptInvitation(phone, invitation, sam);
  // Live updates would end access even sooner; without them, the next tap must.
  await phone.route('**/live', () => {});
  await openLeads(phone, { user: sam });
  await openLead(phone, 'Dana Whitlock');
  await tap(phone, 'Call');
  await expect(
    timelineOf(phone).filter({ hasText: 'Sam Ortiz' }).first(),
  ).toBeVisible();
  const savedLead = () =>
    stack.db
      .selectFrom('leads')
      .select(['status', 'assigneeId'])
      .executeTakeFirst();
  await expect
    .poll(savedLead)
    .toMatchObject({ assigneeId: expect.any(String) });
  const { status } = await savedLead();

  await follow(office, 'Staff');
  await follow(office, /Sam Ortiz/);
  await follow(office, 'Remove from staff');
  await tap(office, 'Remove');
  await expect(office.getByRole('status')).toHaveText(
    'Sam Ortiz no longer has access',
  );

  await phone.getByRole('radio', { name: 'Lost' }).click();
  await expect(phone.getByText('No dealership access')).toBeVisible();
  await expect(phone.getByText('Dana Whitlock')).toHaveCount(0);
  expect(await savedLead()).toEqual({ status, assigneeId: null });

  await follow(office, 'Access log');
  await expect(office.getByRole('listitem')).toContainText([
    'Removed Sam Ortiz',
    'Signed in to the app',
    'Accepted the invitation',
    'Added Sam Ortiz',
    'Signed in to the office',
    "The server's operator",
  ]);
});
