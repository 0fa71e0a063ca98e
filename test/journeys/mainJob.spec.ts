import { openedLinks } from '../device/browser';
import { addUserOfTwo } from './support/account';
import {
  expectSalesTiles,
  openVehicle,
  searchBox,
  sell,
  vehicleRows,
} from './support/inventory';
import { expect, openTab, signIn, test } from './support/journey';
import { openLead, returnToList, timelineOf } from './support/leads';
import {
  advanceTo,
  button,
  decode,
  enterDetails,
  field,
  openWizard,
  saveVehicle,
} from './support/wizard';

test('a car is stocked by its VIN, found, asked about, sold and counted @tablet', async ({
  page,
  stack,
}) => {
  const { user, harbor } = await addUserOfTwo(stack);
  await harbor.addVehicle();

  await test.step('sign in and pick one of two dealerships', async () => {
    await signIn(page, user);
    await expect(page.getByText('Summit Auto')).toBeVisible();
    await page.getByText('Harbor Motors').click();
    await expectSalesTiles(page, 0, '$0');
  });

  await test.step('stock the car', async () => {
    await openWizard(page);
    await decode(page, '1C4RDJDG2KC812376');
    await page.getByRole('radio', { name: 'Durango GT' }).click();
    await advanceTo(page, 'Check the specs');
    await expect(field(page, 'Body')).toHaveValue('SUV');
    await expect(field(page, 'Engine')).toHaveValue('3.6L V6');
    await enterDetails(page, { Price: '20,000' });
    await saveVehicle(page);
    await expect(
      page.getByText('Added to inventory', { exact: true }).first(),
    ).toBeVisible();
    await expect(button(page, 'Mark as sold')).toBeVisible();
    await button(page, 'Back').click();
  });

  await test.step('find it by the end of its VIN', async () => {
    await openTab(page, 'Inventory');
    await expect(vehicleRows(page)).toHaveCount(2);
    await searchBox(page).fill('812376');
    await expect(vehicleRows(page)).toHaveText([
      /^2019 Dodge Durango.*\$20,000Available$/,
    ]);
  });

  await test.step('call and move a lead about it', async () => {
    const [durango] = (await harbor.get('/vehicles?q=812376')).body.items;
    await harbor.addLead({ vehicleId: durango.id, buyerPhone: '512 555 0147' });
    await openTab(page, 'Leads');
    await openLead(page, '2019 Dodge Durango');
    await button(page, 'Call').click();
    await expect(timelineOf(page).first()).toHaveText(/^Called/);
    expect(await openedLinks(page)).toEqual(['tel:5125550147']);
    await page.getByRole('radio', { name: 'Qualified' }).click();
    await expect(timelineOf(page).first()).toHaveText(/to Qualified/);
    await returnToList(page);
  });

  await test.step("sell it, and see today's tiles rise", async () => {
    await openTab(page, 'Inventory');
    await openVehicle(page, 'Durango');
    await sell(page, '$19,500');
    await returnToList(page);
    await openTab(page, 'Dashboard');
    await expectSalesTiles(page, 1, '$19,500');
  });
});
