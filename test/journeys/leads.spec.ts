import { openedLinks, setDevice } from '../device/browser';
import {
  expect,
  expectAccessible,
  openTab,
  signIn,
  test,
} from './support/journey';
import {
  button,
  leadRows,
  openLead,
  openLeads,
  returnToList,
  timelineOf,
} from './support/leads';

const statusTab = (page, name) =>
  page.getByRole('tab', { name: new RegExp(`^${name}`) });

test('Acceptance 9: Call opens the dialer and logs a call', async ({
  page,
  stack,
}) => {
  const sam = await stack.addMember('sales');
  const lead = await sam.addLead({ buyerPhone: '(512) 555-0147' });
  await openLeads(page, sam);
  await expect(leadRows(page)).toContainText('Waiting');
  await expectAccessible(page);
  await openLead(page, 'Dana Whitlock');
  await expect(button(page, 'Email')).toBeDisabled();

  await setDevice(page, { missingApps: ['sms'] });
  await button(page, 'Text').click();
  await expect(page.getByText('Not available on this device')).toBeVisible();
  await button(page, 'Call').click();

  await expect(timelineOf(page)).toHaveText([/^Called/, /^Lead added/]);
  expect(await openedLinks(page)).toEqual(['tel:5125550147']);
  await expect
    .poll(
      async () => (await sam.get(`/leads/${lead.id}/activities`)).body.items,
    )
    .toMatchObject([{ type: 'call' }, { type: 'created' }]);
  await expectAccessible(page);
});

test('Acceptance 10: a new status moves the lead to its tab and is logged', async ({
  page,
  stack,
}) => {
  const sam = await stack.addMember('sales');
  const lead = await sam.addLead();
  await openLeads(page, sam);
  await openLead(page, 'Dana Whitlock');
  await page.getByRole('radio', { name: 'Contacted' }).click();
  await expect(timelineOf(page)).toHaveText([
    /^Moved from New to Contacted/,
    /^Lead added/,
  ]);

  await returnToList(page);
  await expect(page.getByText('All caught up')).toBeVisible();
  await expect(statusTab(page, 'Contacted')).toHaveText('Contacted1');
  await statusTab(page, 'Contacted').click();
  await expect(leadRows(page)).toContainText(['Dana Whitlock']);
  await expect
    .poll(async () => (await sam.get(`/leads/${lead.id}`)).body.status)
    .toBe('contacted');
});

test('a walk-in goes from a vehicle to its sale @tablet', async ({
  page,
  stack,
}) => {
  const manager = await stack.addMember('manager');
  const car = await manager.addVehicle();
  await signIn(page, manager.user);
  await openTab(page, 'Inventory');
  await page.getByTestId('vehicle-row').click();
  await page.getByRole('button', { name: 'Leads for this vehicle' }).click();
  await expect(page.getByText('No inquiries yet')).toBeVisible();

  await button(page, 'Add lead').click();
  await page.getByLabel('Name', { exact: true }).fill('Omar Haddad');
  await page.getByLabel('Phone').fill('555');
  await button(page, 'Save lead').click();
  await expect(page.getByText('Enter the whole phone number')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Phone').fill('512 555 0112');
  await button(page, 'Save lead').click();

  await button(page, 'Edit lead').click();
  await page.getByRole('textbox', { name: 'Email' }).fill('Omar@Example.com');
  await button(page, 'Save lead').click();
  await expect(page.getByText('omar@example.com')).toBeVisible();

  await page.getByRole('textbox', { name: 'Note' }).fill('Drove it, loves it');
  await button(page, 'Add note').click();
  await expect(timelineOf(page).first()).toContainText('Drove it, loves it');

  await page.getByRole('radio', { name: 'Won' }).click();
  await page.getByLabel('Sold price').fill('$19,500');
  await button(page, 'Confirm sale').click();
  await expect(
    page.getByTestId('vehicle-row').filter({ visible: true }),
  ).toContainText('Sold');
  expect((await manager.get(`/vehicles/${car.id}`)).body.soldPriceCents).toBe(
    1_950_000,
  );
});

test('search, Mine and Follow-up due find leads in every tab', async ({
  page,
  stack,
}) => {
  const owner = await stack.addMember('owner');
  const sam = await stack.addMember('sales', {
    dealership: owner.dealership,
    user: await stack.addUser({ displayName: 'Sam Ortiz' }),
  });
  await owner.addLead({ buyerName: 'Ann Lo' });
  await owner.addLead({
    buyerPhone: '5125550147',
    status: 'qualified',
    followUpOn: '2020-01-01',
  });
  await openLeads(page, sam);

  await page
    .getByRole('searchbox', { name: 'Search leads' })
    .fill('+1 (512) 555-0147');
  await expect(leadRows(page)).toHaveText([/Dana/]);
  await statusTab(page, 'New').click();
  await expect(leadRows(page)).toHaveText([/Ann Lo/]);
  await page.getByRole('checkbox', { name: 'Follow-up due' }).click();
  await expect(leadRows(page)).toHaveText([/Dana.*Overdue/]);

  await openLead(page, 'Dana');
  await page.getByRole('checkbox', { name: 'Tomorrow' }).click();
  await button(page, 'Assigned to: Robin Vega').click();
  await page.getByRole('radio', { name: 'Sam Ortiz (you)' }).click();
  await returnToList(page);
  await expect(page.getByText('Nothing due')).toBeVisible();

  await page.getByRole('checkbox', { name: 'Mine' }).click();
  await expect(statusTab(page, 'New')).toHaveText('New0');
  await statusTab(page, 'Qualified').click();
  await expect(leadRows(page)).toHaveText([/Dana.*Follow up.*Sam Ortiz/]);
});

test("an owner erases a buyer's details", async ({ page, stack }) => {
  const owner = await stack.addMember('owner');
  await owner.addLead({
    buyerEmail: 'dana@example.com',
    message: 'Call Dana after five',
  });
  await openLeads(page, owner);
  await openLead(page, 'Dana');
  await button(page, 'Erase buyer’s details').click();
  await button(page, 'Erase').click();

  await expect(
    page.getByRole('heading', { name: 'Erased buyer' }),
  ).toBeVisible();
  await expect(page.locator('body')).not.toContainText(/dana/i);
});
