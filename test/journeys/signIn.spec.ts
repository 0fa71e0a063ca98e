import { randomUUID } from 'node:crypto';
import {
  addUserOfTwo,
  expectDashboard,
  mailedCode,
  tap,
} from './support/account';
import {
  expect,
  expectAccessible,
  openTab,
  signIn,
  test,
} from './support/journey';

const signInButton = page =>
  page.getByRole('button', { name: 'Sign in', exact: true });

async function countSessions(stack, user) {
  const sessions = await stack.db
    .selectFrom('sessions')
    .select('id')
    .where('userId', '=', user.id)
    .execute();
  return sessions.length;
}

test('Acceptance 1: a user with two memberships chooses one and sees its dashboard', async ({
  page,
  stack,
}) => {
  const { user, summit } = await addUserOfTwo(stack);
  await summit.addLead({ buyerName: 'Dana Whitlock' });
  await signIn(page, user);

  await expect(
    page.getByRole('button', { name: 'Harbor Motors Owner' }),
  ).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Summit Auto Salesperson');
  await expect(page.getByLabel('New leads: 1')).toBeVisible();

  await tap(page, 'Summit Auto, switch dealership');
  await tap(page, 'Harbor Motors Owner');
  await expect(page.getByLabel('New leads: 0')).toBeVisible();
  await expect(page.getByText('Dana Whitlock')).toHaveCount(0);
});

test('a wrong password shows the error line, and a user without access can sign out', async ({
  page,
  stack,
}) => {
  const user = await stack.addUser();
  await signIn(page, { ...user, password: randomUUID() });
  await expect(page.getByRole('alert')).toContainText(/email or password/i);
  await expectAccessible(page);

  await page.getByLabel('Password', { exact: true }).fill(user.password);
  await page.keyboard.press('Enter');
  await expect(page.getByText('No dealership access')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Sign out');
  await expect(signInButton(page)).toBeVisible();
});

test('a forgotten password is reset by a mailed code', async ({
  page,
  stack,
}) => {
  const { user } = await stack.addMember('sales');
  await page.goto('/');
  await page.getByLabel('Email').fill(` ${user.email.toUpperCase()}`);
  await tap(page, 'Forgot password?');
  await tap(page, 'Send code');

  const password = randomUUID();
  await page.getByLabel('Code from the email').fill('0');
  await page.getByLabel('New password').fill(password);
  await tap(page, 'Set password and sign in');
  await expect(page.getByRole('alert')).toContainText('wrong or has expired');
  await expectAccessible(page);

  await page
    .getByLabel('Code from the email')
    .fill(await mailedCode(stack, user));
  await tap(page, 'Set password and sign in');
  await expectDashboard(page);
  const login = await stack.anonymous.post('/auth/login', {
    email: user.email,
    password,
  });
  expect(login.status).toBe(200);
});

test('an old token is renewed unseen, and an expired session returns to Sign-in', async ({
  page,
  stack,
}) => {
  const owner = await stack.addMember('owner');
  const expire = column =>
    stack.db
      .updateTable('sessions')
      .set({ tokenExpiresAt: new Date(0), [column]: new Date(0) })
      .where('userId', '=', owner.user.id)
      .execute();
  await signIn(page, owner.user);
  await expectDashboard(page);

  await page.goto('about:blank');
  await owner.addVehicle();
  await expire('tokenExpiresAt');
  await page.goto('/');
  await expect(page.getByLabel('Vehicles added: 1')).toBeVisible();

  await page.goto('about:blank');
  await expire('expiresAt');
  await page.goto('/');
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await expect(signInButton(page)).toBeVisible();
});

test('a lead’s link outlasts sign-in and picks its dealership', async ({
  page,
  stack,
}) => {
  const { user, summit } = await addUserOfTwo(stack);
  const lead = await summit.addLead({ buyerName: 'Dana Whitlock' });
  await page.goto(`/open/leads/${lead.id}?dealership=${summit.dealership.id}`);
  await page.getByLabel('Email').fill(user.email);
  await page.getByLabel('Password', { exact: true }).fill(user.password);
  await signInButton(page).click();

  await expect(
    page.getByRole('heading', { name: 'Dana Whitlock' }),
  ).toBeVisible();
  await tap(page, 'Back');
  await expect(page.getByLabel('New leads: 1')).toBeVisible();
});

test('Settings turns alerts off, withdraws AI consent, changes the password and signs out', async ({
  page,
  stack,
}) => {
  const owner = await stack.addMember('owner');
  await owner.post(`/dealerships/${owner.dealership.id}/ai-consent`, {
    accepted: true,
  });
  await signIn(page, owner.user);
  await openTab(page, 'Settings');
  await expect(page.getByText(owner.user.email)).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('switch', { name: 'Lead alerts' }).click();
  await expect
    .poll(async () => (await owner.get('/me')).body.leadAlerts)
    .toBe(false);

  await tap(page, 'Withdraw consent');
  await tap(page, 'Withdraw');
  await expect(page.getByText(/^Off\. You’ll be asked/)).toBeVisible();
  const { items } = (await owner.get('/me/memberships')).body;
  expect(items[0].dealership.aiConsent).toBeNull();

  const password = randomUUID();
  await tap(page, 'Change password');
  await page.getByLabel('Current password').fill(owner.user.password);
  await page.getByLabel('New password').fill(password);
  await tap(page, 'Back');
  await expect(
    page.getByRole('dialog', { name: 'Discard your changes?' }),
  ).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Keep editing');
  await tap(page, 'Save password');
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();

  await tap(page, 'Sign out');
  await expect.poll(() => countSessions(stack, owner.user)).toBe(0);
  await signIn(page, { ...owner.user, password });
  await expectDashboard(page);
});

test('a sign-out without a connection ends the server’s session on reconnection', async ({
  page,
  context,
  stack,
}) => {
  const user = await stack.addUser();
  await signIn(page, user);
  await expect(page.getByText('No dealership access')).toBeVisible();

  await context.setOffline(true);
  await tap(page, 'Sign out');
  await expect(signInButton(page)).toBeVisible();
  await expect(page.getByText('No connection')).toBeVisible();
  expect(await countSessions(stack, user)).toBe(1);

  await context.setOffline(false);
  await expect.poll(() => countSessions(stack, user)).toBe(0);
});
