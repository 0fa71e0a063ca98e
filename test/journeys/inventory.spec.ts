import { LIMITS } from '@lotlight/domain/limits';
import { addVehicles } from '../../server/vehicles/save';
import { vinEnding } from '../support/cars';
import {
  openInventory,
  openVehicle,
  searchBox,
  statusChip,
  vehicleRows,
} from './support/inventory';
import { expect, expectAccessible, openTab, test } from './support/journey';
import { returnToList } from './support/leads';
import { scanVin } from './support/photos';
import { button } from './support/wizard';

test('Acceptance 2: an empty lot shows "No vehicles yet" and Add to a manager', async ({
  page,
  stack,
}) => {
  await openInventory(page, await stack.addMember('manager'));
  await expect(page.getByText('No vehicles yet')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Add vehicle').click();
  await expect(button(page, 'Decode')).toBeVisible();
});

test('Acceptance 12: the last 6 of a VIN list only that vehicle', async ({
  page,
  stack,
}) => {
  const manager = await stack.addMember('manager');
  await manager.addVehicle({ model: 'Pilot', vin: vinEnding(812376) });
  await manager.addVehicle({ model: 'Civic', vin: vinEnding(812377) });
  await manager.addVehicle();
  await openInventory(page, manager);
  await expect(vehicleRows(page)).toHaveCount(3);
  await expectAccessible(page);

  await searchBox(page).pressSequentially('812376');
  await expect(vehicleRows(page)).toHaveText([/Honda Pilot/]);
  await searchBox(page).press('9');
  await expect(page.getByText('No matching vehicles')).toBeVisible();
});

test('a barcode scanned from the search pill opens its car', async ({
  page,
  stack,
}) => {
  const manager = await stack.addMember('manager');
  const { vin } = await manager.addVehicle({ vin: vinEnding(812376) });
  await openInventory(page, manager);
  await button(page, 'Scan a VIN').click();
  await scanVin(page, vin);
  await expect(
    page.getByRole('heading', { name: '2016 Honda CR-V' }),
  ).toBeVisible();
});

test("a colleague's changes show in the open list", async ({ page, stack }) => {
  const manager = await stack.addMember('manager');
  const car = await manager.addVehicle();
  await openInventory(page, manager);
  await statusChip(page, 'Available').click();
  await expect(vehicleRows(page)).toHaveText([/CR-V/]);

  await manager.patch(`/vehicles/${car.id}`, { status: 'pending' });
  await manager.addVehicle({ model: 'Civic' });
  await expect(vehicleRows(page)).toHaveText([/Civic/]);
  await expect(statusChip(page, 'Pending')).toHaveText('Pending1');
});

function addCivics(stack, { dealership }, count) {
  const { id: dealershipId, timeZone } = dealership;
  const author = { dealershipId, timeZone, userId: null, imported: true };
  const civic = {
    year: 2020,
    make: 'Honda',
    model: 'Civic',
    priceCents: 0,
    mileage: 0,
  };
  return stack.db
    .transaction()
    .execute(trx => addVehicles(trx, author, Array(count).fill(civic)));
}

test('a lot larger than the device cache scrolls to its last vehicle', async ({
  page,
  stack,
}) => {
  const manager = await stack.addMember('manager');
  await addCivics(stack, manager, LIMITS.largestPage);
  await manager.addVehicle({ model: 'Element', inStockOn: '2020-01-01' });
  await openInventory(page, manager);
  await expect(statusChip(page, 'All')).toHaveText('All501');

  await page.getByTestId('inventory-list').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 8_000);
    expect(await vehicleRows(page).filter({ hasText: 'Element' }).count()).toBe(
      1,
    );
  }).toPass({ intervals: [200] });
  expect(await vehicleRows(page).count()).toBeLessThan(40);
});

test('the list keeps its scroll position while a vehicle is open', async ({
  page,
  stack,
}) => {
  const manager = await stack.addMember('manager');
  await addCivics(stack, manager, 60);
  await manager.addVehicle({ model: 'Element', inStockOn: '2020-01-01' });
  await openInventory(page, manager);
  const lastRow = vehicleRows(page).filter({ hasText: 'Element' });
  await page.getByTestId('inventory-list').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(lastRow).toBeInViewport({ timeout: 1_000 });
  }).toPass();

  await openVehicle(page, 'Element');
  await returnToList(page);
  await expect(lastRow).toBeInViewport();
});

test('after a restart with the server gone, the lot and opened cars can be read', async ({
  page,
  stack,
}) => {
  const manager = await stack.addMember('manager');
  await manager.addVehicle({ description: 'Two keys.' });
  await manager.addVehicle({ model: 'Civic' });
  await openInventory(page, manager);
  await openVehicle(page, 'CR-V');
  await expect
    .poll(async () =>
      JSON.stringify(await page.context().storageState({ indexedDB: true })),
    )
    .toContain('Two keys.');

  await page.route('**/api/**', route => route.abort());
  await page.reload();
  await openTab(page, 'Inventory');
  await expect(page.getByText('No connection')).toBeVisible();
  await vehicleRows(page).filter({ hasText: 'Civic' }).click();
  await expect(page.getByText('The rest will load')).toBeVisible();
  await returnToList(page);

  await searchBox(page).fill('crv');
  await expect(vehicleRows(page)).toHaveCount(1);
  await vehicleRows(page).click();
  await expect(page.getByText('Two keys.')).toBeVisible();
});
