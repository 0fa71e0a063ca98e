import { expect, openTab, signIn } from './journey';
import { button } from './wizard';

export const vehicleRows = page =>
  page.getByTestId('inventory-list').getByTestId('vehicle-row');

export const searchBox = page =>
  page.getByRole('searchbox', { name: 'Search inventory' });

export const statusChip = (page, name) =>
  page.getByRole('radio', { name: new RegExp(`^${name}`) });

export async function openInventory(page, member) {
  await signIn(page, member.user);
  await openTab(page, 'Inventory');
}

export async function openVehicle(page, hasText = '') {
  await vehicleRows(page).filter({ hasText }).click();
  await expect(page.getByText('Added to inventory')).toBeVisible();
  await expect(
    page.getByRole('heading', { name: 'Specifications' }),
  ).toBeVisible();
}

export async function sell(page, price) {
  await button(page, 'Mark as sold').click();
  await page.getByRole('textbox', { name: 'Sold price' }).fill(price);
  await button(page, 'Confirm sale').click();
  await expect(page.getByText('Marked sold')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function expectSalesTiles(page, count, value) {
  await expect(page.getByLabel(`Vehicles sold: ${count}`)).toBeVisible();
  await expect(page.getByLabel(`Sold value: ${value}`)).toBeVisible();
}
