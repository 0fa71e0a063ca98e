import { dayOf, shiftDay, todayIn } from '@lotlight/domain/calendar';
import {
  expectSalesTiles,
  openInventory,
  openVehicle,
  statusChip,
  vehicleRows,
} from './support/inventory';
import {
  expect,
  expectAccessible,
  openTab,
  signIn,
  test,
} from './support/journey';
import { returnToList } from './support/leads';
import { button, field } from './support/wizard';

let manager;
let path;

const savedCar = async () => (await manager.get(path)).body;

async function openEditor(page) {
  await openInventory(page, manager);
  await openVehicle(page);
  await button(page, 'Edit').click();
}

test.beforeEach(async ({ stack }) => {
  manager = await stack.addMember('manager');
  const car = await manager.addVehicle({ priceCents: 2_000_000 });
  path = `/vehicles/${car.id}`;
});

test('Acceptance 6: a salesperson sees no edit or photo controls', async ({
  page,
  stack,
}) => {
  const { dealership } = manager;
  await openInventory(page, await stack.addMember('sales', { dealership }));
  await openVehicle(page);
  await expect(button(page, 'Add lead')).toBeVisible();
  await expect(
    page.getByRole('button', { name: /edit|sold|photo|(add|new) vehicle/i }),
  ).toHaveCount(0);
  await expectAccessible(page);
});

test("Acceptance 8: a car priced 20,000 and sold at 19,500 shows in today's tiles", async ({
  page,
}) => {
  await signIn(page, manager.user);
  await expectSalesTiles(page, 0, '$0');
  await openTab(page, 'Inventory');
  await openVehicle(page);
  await button(page, 'Edit').click();
  await page.getByRole('radio', { name: 'Sold', exact: true }).click();
  await expect(field(page, 'Sold price')).toHaveValue('20,000');
  await field(page, 'Sold price').fill('$19,500');
  await button(page, 'Save').click();

  await expect(page.getByText('Marked sold')).toBeVisible();
  await returnToList(page);
  await expect(vehicleRows(page)).toHaveText([/\$19,500Sold/]);
  await openTab(page, 'Dashboard');
  await expectSalesTiles(page, 1, '$19,500');
});

test('Acceptance 11: in airplane mode a price cannot be saved, and the banner shows', async ({
  page,
  context,
}) => {
  await openEditor(page);
  await context.setOffline(true);
  await field(page, 'Price').fill('18,750');
  await expect(page.getByText('No connection')).toBeVisible();
  await expect(button(page, 'Save')).toBeDisabled();

  await context.setOffline(false);
  await expect(page.getByText('No connection')).toBeHidden();
  expect((await savedCar()).priceCents).toBe(2_000_000);
  await button(page, 'Save').dblclick();
  await expect(page.getByText('$20,000 → $18,750')).toBeVisible();
});

test("the second editor of a field is shown the other's value and chooses", async ({
  page,
}) => {
  await openEditor(page);
  for (const name of [/^Vehicle Year/, /^Specifications/, /^Features/]) {
    await page.getByRole('button', { name }).click();
  }
  await expectAccessible(page);
  await field(page, 'Price').fill('19,500');
  await manager.patch(path, { priceCents: 1_890_000, mileage: 48_300 });
  await button(page, 'Save').click();

  await expect(
    page.getByRole('radio', { name: 'Theirs $18,900' }),
  ).toBeVisible();
  await page.getByRole('radio', { name: 'Yours $19,500' }).click();
  await expectAccessible(page);
  await button(page, 'Save choices').click();
  await expect(page.getByText('$18,900 → $19,500')).toBeVisible();
  expect(await savedCar()).toMatchObject({
    priceCents: 1_950_000,
    mileage: 48_300,
  });
});

test('the second seller is told, even after the news has reached their screen', async ({
  page,
}) => {
  await openInventory(page, manager);
  await openVehicle(page);
  await button(page, 'Mark as sold').click();
  await field(page, 'Sold price').fill('19,500');
  await manager.patch(path, { status: 'sold', soldPriceCents: 1_900_000 });
  await expect(page.getByRole('dialog').getByText('$19,000')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Confirm sale').click();
  await expect(page.getByText('already sold for $19,000')).toBeVisible();
  expect((await savedCar()).soldPriceCents).toBe(1_900_000);
});

test('a sale can be back-dated, and a later edit does not move it', async ({
  page,
}) => {
  const { timeZone } = manager.dealership;
  const lastMonth = shiftDay(`${todayIn(timeZone).slice(0, 7)}-01`, -1).slice(
    0,
    7,
  );
  await openInventory(page, manager);
  await openVehicle(page);
  await button(page, 'Mark as sold').click();
  await button(page, 'Sale date: Today').click();
  await button(page, 'Previous month').click();
  await page
    .getByRole('dialog', { name: 'Sale date' })
    .getByText('15', { exact: true })
    .click();
  await button(page, 'Confirm sale').click();
  await expect(page.getByText('Marked sold')).toBeVisible();
  const { soldAt } = await savedCar();
  expect(dayOf(soldAt, timeZone)).toBe(`${lastMonth}-15`);

  await button(page, 'Edit').click();
  await field(page, 'Sold price').fill('19.8k');
  await button(page, 'Save').click();
  await expect(page.getByText('Sale corrected')).toBeVisible();
  expect(await savedCar()).toMatchObject({ soldAt, soldPriceCents: 1_980_000 });
});

test('a car added by mistake is removed, and can be restored @tablet', async ({
  page,
}) => {
  await openEditor(page);
  await button(page, 'Remove vehicle').click();
  await button(page, 'Remove').click();
  await expect(button(page, 'Restore vehicle')).toBeVisible();
  await returnToList(page);
  await expect(page.getByText('No vehicles yet')).toBeVisible();

  await statusChip(page, 'Removed').click();
  await openVehicle(page);
  await button(page, 'Restore vehicle').click();
  await expect(page.getByText('Restored to inventory')).toBeVisible();
  await returnToList(page);
  await statusChip(page, 'All').click();
  await expect(vehicleRows(page)).toHaveText([/CR-V.*Available/]);
});
