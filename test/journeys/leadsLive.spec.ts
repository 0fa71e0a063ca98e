import { intakeOf } from '../leads/intake';
import { adf, LABELLED } from '../leads/messages';
import { expect, openTab, signIn, test } from './support/journey';
import {
  button,
  leadRows,
  openLead,
  openLeads,
  returnToList,
} from './support/leads';

const DURANGO = {
  vin: '1C4RDJDG2KC812376',
  year: 2019,
  make: 'Dodge',
  model: 'Durango',
};

const streamOpened = page => page.waitForResponse(/\/live$/);

test('a mailed lead appears in the open app with its car, and its alert opens it', async ({
  page,
  stack,
}) => {
  const sam = await stack.addMember('sales');
  const manager = await stack.addMember('manager', {
    dealership: sam.dealership,
  });
  const car = await manager.addVehicle(DURANGO);
  await Promise.all([streamOpened(page), openLeads(page, sam)]);
  await expect(page.getByText('No inquiries yet')).toBeVisible();

  await (
    await intakeOf(stack, sam)
  ).mail({ attachments: [{ filename: 'lead.xml', content: adf() }] });

  await expect(leadRows(page)).toHaveText([/Zoë Ibáñez.*2019 Dodge Durango/]);
  await expect(page.getByRole('tab', { name: 'Leads, 1 new' })).toBeVisible();
  await manager.patch(`/vehicles/${car.id}`, { status: 'pending' });
  await expect(leadRows(page)).toContainText('Pending');

  const alert = () =>
    stack.mailbox.messages.find(mail => mail.to === sam.user.email);
  await expect
    .poll(alert)
    .toMatchObject({ subject: 'New lead: Zoë Ibáñez, 2019 Dodge Durango' });
  await page.goto(/http\S+/.exec(alert().text)[0]);
  await expect(page.getByRole('heading', { name: 'Zoë Ibáñez' })).toBeVisible();
  await page.getByTestId('vehicle-row').click();
  await expect(page.getByText(DURANGO.vin)).toBeVisible();
});

test("a plain-text lead's other lines are shown below its message", async ({
  page,
  stack,
}) => {
  const sam = await stack.addMember('sales');
  const intake = await intakeOf(stack, sam);
  await intake.send(`${LABELLED}\nAppointment: Saturday at 10`, 'text/plain');
  await openLeads(page, sam);
  await openLead(page, 'Omar Haddad');
  await expect(page.getByText('Appointment: Saturday at 10')).toBeVisible();
});

test("a colleague's change to a car shows without a refresh", async ({
  page,
  stack,
}) => {
  const sam = await stack.addMember('sales');
  const manager = await stack.addMember('manager', {
    dealership: sam.dealership,
  });
  await Promise.all([streamOpened(page), signIn(page, sam.user)]);
  await openTab(page, 'Inventory');

  const car = await manager.addVehicle();
  await expect(page.getByTestId('vehicle-row')).toContainText('$20,000');
  await manager.patch(`/vehicles/${car.id}`, { priceCents: 1_875_000 });
  await expect(page.getByTestId('vehicle-row')).toContainText('$18,750');
});

test('offline, a lead stays readable but unchanged, off the disk, and catches up later', async ({
  page,
  stack,
}) => {
  const sam = await stack.addMember('sales');
  const lead = await sam.addLead({ buyerPhone: '512-555-0147' });
  await openLeads(page, sam);
  await expect(leadRows(page)).toHaveCount(1);

  await page.context().setOffline(true);
  await expect(page.getByText('No connection', { exact: true })).toBeVisible();
  await openLead(page, 'Dana');
  await expect(page.getByText('512-555-0147')).toBeVisible();
  await page.getByRole('radio', { name: 'Lost' }).click();
  await expect(page.getByText('Nothing was saved')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'New' })).toBeChecked();
  await page.getByRole('textbox', { name: 'Note' }).fill('Wants a van');
  await button(page, 'Add note').click();
  await sam.addLead({ buyerName: 'Ann Lo' });

  await page.context().setOffline(false);
  await expect(page.getByText('No connection', { exact: true })).toBeHidden();
  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue(
    'Wants a van',
  );
  await returnToList(page);
  await button(page, 'Discard').click();
  await expect(leadRows(page)).toHaveCount(2);

  expect((await sam.get(`/leads/${lead.id}`)).body).toEqual(lead);
  const stored = () => page.evaluate(() => JSON.stringify(window.localStorage));
  await expect.poll(stored).toContain('dashboard');
  expect(await stored()).not.toMatch(/Dana|Ann Lo|555-0147/);
});
