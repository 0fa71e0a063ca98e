import { expectDashboard, mailedCode, tap } from './support/account';
import { expect, expectAccessible, test } from './support/journey';

async function openGoogle(page, email = '') {
  await page.goto('/');
  const [browser] = await Promise.all([
    page.waitForEvent('popup'),
    tap(page, 'Continue with Google'),
  ]);
  await browser.getByLabel('Email').fill(email);
  return browser;
}

test('Google signs in a known address', async ({ page, stack }) => {
  const { user } = await stack.addMember('sales');
  await tap(await openGoogle(page, user.email), 'Continue');
  await expectDashboard(page);
});

test('Google refuses an unknown address', async ({ page }) => {
  await tap(await openGoogle(page, 'stranger@example.com'), 'Continue');
  await expect(page.getByRole('alert')).toContainText(
    'No Lotlight account uses that Google address',
  );
});

test('cancelling at Google returns to Sign-in', async ({ page }) => {
  await tap(await openGoogle(page), 'Cancel');
  await expect(page.getByText('Google sign-in was cancelled.')).toBeVisible();
});

test('an address that Google does not vouch for is confirmed by mail', async ({
  page,
  stack,
}) => {
  const { user } = await stack.addMember('sales');
  const browser = await openGoogle(page, user.email);
  await browser.getByRole('checkbox').check();
  await tap(browser, 'Continue');

  const code = page.getByLabel('Code from the email');
  await code.fill('0');
  await tap(page, 'Confirm');
  await expect(page.getByRole('alert')).toContainText('wrong or has expired');
  await expectAccessible(page);
  await code.fill(await mailedCode(stack, user));
  await tap(page, 'Confirm');
  await expectDashboard(page);
});

test('Google signs in after the app was closed behind the browser', async ({
  page,
  stack,
}) => {
  const { user } = await stack.addMember('sales');
  const browser = await openGoogle(page, user.email);
  await page.close();
  await tap(browser, 'Continue');
  await expectDashboard(browser);
});
