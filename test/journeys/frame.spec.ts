import { tap } from './support/account';
import {
  expect,
  expectAccessible,
  openTab,
  signIn,
  test,
} from './support/journey';

test.use({ viewport: { width: 320, height: 640 } });

test('a focused field stays in sight when the keyboard takes half the screen', async ({
  page,
}) => {
  await page.goto('/');
  const password = page.getByLabel('Password', { exact: true });
  await password.click();
  await page.setViewportSize({ width: 320, height: 300 });
  await expect(password).toBeInViewport({ ratio: 1 });
});

test('a narrow phone cuts short neither a huge sum nor a tab’s name', async ({
  page,
  stack,
}) => {
  const owner = await stack.addMember('owner');
  const { id } = await owner.addVehicle({ priceCents: 999_999_999 });
  await owner.patch(`/vehicles/${id}`, { status: 'sold' });
  await signIn(page, owner.user);

  const tabNames = page.getByRole('tab').getByText(/^(Dashboard|Inventory)$/);
  const texts = page.getByText('$9,999,999.99').or(tabNames);
  await expect
    .poll(() =>
      texts.evaluateAll(all =>
        all.map(text => text.scrollWidth - text.clientWidth),
      ),
    )
    .toEqual([0, 0, 0]);
});

test('a sheet closes by a drag or a tap outside, and opens again', async ({
  page,
  stack,
}) => {
  const owner = await stack.addMember('owner');
  await owner.addVehicle();
  await signIn(page, owner.user);
  await openTab(page, 'Inventory');
  const sheet = page.getByRole('dialog');

  await tap(page, /^Sort/);
  await sheet.getByRole('heading').hover();
  await expectAccessible(page);
  await sheet.getByRole('heading').hover();
  await page.mouse.down();
  await page.mouse.move(100, 635, { steps: 20 });
  await page.mouse.up();
  await expect(sheet).toBeHidden();

  await tap(page, /^Sort/);
  await sheet.click({ position: { x: 100, y: 20 } });
  await expect(sheet).toBeHidden();
});

test('a lead’s row can be scrolled into view when the keyboard takes half the screen', async ({
  page,
  stack,
}) => {
  const owner = await stack.addMember('owner');
  await owner.addLead();
  await signIn(page, owner.user);
  await openTab(page, 'Leads');
  await page.setViewportSize({ width: 320, height: 320 });

  const row = page.getByTestId('lead-row');
  await row.scrollIntoViewIfNeeded();
  await expect(row).toBeInViewport({ ratio: 1 });
});
