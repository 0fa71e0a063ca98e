import {
  instantOn,
  clockIn,
  shiftDay,
  todayIn,
} from '@lotlight/domain/calendar';
import { tap } from './support/account';
import { expect, expectAccessible, signIn, test } from './support/journey';

test('the dashboard counts each period, and leads to its cars and leads @tablet', async ({
  page,
  stack,
}) => {
  const owner = await stack.addMember('owner');
  const { timeZone } = owner.dealership;
  const daysAgo = days => shiftDay(todayIn(timeZone), -days);
  await owner.addVehicle({ model: 'Civic' });
  await owner.addVehicle({ model: 'Pilot', inStockOn: daysAgo(100) });
  const sold = await owner.addVehicle({ inStockOn: daysAgo(50) });
  await owner.patch(`/vehicles/${sold.id}`, {
    status: 'sold',
    soldPriceCents: 1_950_000,
    soldAt: instantOn(daysAgo(10), clockIn(timeZone)),
  });
  await owner.addLead({ buyerName: 'Dana Whitlock' });
  await signIn(page, owner.user);

  await expect(page.getByLabel('Sold value: $0')).toBeVisible();
  await page.getByRole('radio', { name: '30 days' }).click();
  await expect(page.getByLabel('Sold value: $19,500')).toBeVisible();
  const chart = page.getByRole('img', { name: /^1 sold in 30 days, 1 on / });
  await expect(chart.locator('svg').first()).toBeVisible();
  await expectAccessible(page);

  await tap(page, /Dana Whitlock/);
  await expect(
    page.getByRole('heading', { name: 'Dana Whitlock' }),
  ).toBeVisible();
  await tap(page, 'Back');

  await tap(page, 'Over 90 days 1 vehicle $20,000');
  await expect(
    page.getByRole('button', { name: /Honda Pilot/ }).first(),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: /Honda Civic/ })).toBeHidden();
});
