import { newSecret } from '../../server/secrets';
import { linkIn, mailCausedBy } from '../support/mail';
import { mailedCode, tap } from './support/account';
import {
  expect,
  expectAccessible,
  openTab,
  signIn,
  test,
} from './support/journey';
import { follow, openOffice } from './support/office';

const expectPage = (page, title) =>
  expect(page.getByRole('heading', { level: 1 })).toHaveText(title);

for (const width of [320, 1180]) {
  test(`every office page is accessible, and fits a width of ${width}`, async ({
    page,
    stack,
  }) => {
    test.slow();
    const longName = 'Featherstonehaugh'.repeat(7);
    const dealership = await stack.addDealership({ name: longName });
    const { user } = await stack.addMember('owner', { dealership });
    await stack.addMember('owner', { user });
    const invitee = `${'featherstonehaugh'.repeat(3)}${width}@example.com`;
    async function check(title) {
      await expectPage(page, title);
      await expectAccessible(page);
      expect(
        await page.locator('html').evaluate(root => root.scrollWidth),
      ).toBeLessThanOrEqual(width);
    }
    await page.setViewportSize({ width, height: 820 });

    for (const [path, title] of [
      ['', 'Sign in to the office'],
      ['/forgot-password', 'Forgot your password?'],
      ['/reset-password', 'Check your email'],
      ['/google/return?confirm=1', 'Check your email'],
      ['/invitation/spent', 'This link is used up'],
      ['/ready', 'Your password is set'],
      ['/missing', 'Nothing here'],
    ]) {
      await page.goto(`/office${path}`);
      await check(title);
    }

    await openOffice(page, user);
    await check('Choose a dealership');
    await follow(page, /Feather/);
    await page.getByLabel('Name').fill(longName);
    await page.getByLabel('Email').fill(user.email);
    await tap(page, 'Send invitation');
    await expect(page.getByLabel('Email')).toHaveAccessibleDescription(
      'This person is already on the staff',
    );
    await check('Staff');
    await page.getByLabel('Email').fill(invitee);
    const mail = await mailCausedBy(stack.mailbox, invitee, () =>
      page.getByText('Send invitation').dblclick(),
    );
    await expect(page.getByRole('status')).toContainText('Invitation sent');
    await check('Staff');

    for (const [link, title] of [
      [/Invited/, longName],
      ['Remove from staff', `Remove ${longName}?`],
      ['Dealership', 'Dealership'],
      ['Replace address', 'Replace the lead address?'],
      ['Access log', 'Access log'],
      ['Erasures', 'Access log'],
    ]) {
      await follow(page, link);
      await check(title);
    }
    await page.goto(linkIn(mail).href);
    await check('Welcome to Lotlight');
  });
}

test('an owner who forgot the password gets in with a mailed code, and signs out', async ({
  page,
  stack,
}) => {
  const { user } = await stack.addMember('owner');
  await openOffice(page, { ...user, password: 'a wrong guess' });
  await expect(page.getByRole('alert')).toHaveText('Wrong email or password');

  await follow(page, 'Forgot password?');
  await page.getByLabel('Email').fill(user.email);
  await tap(page, 'Send code');
  await page
    .getByLabel('Code from the email')
    .fill(await mailedCode(stack, user));
  await page.getByLabel('New password').fill(newSecret());
  await page.waitForLoadState();
  await tap(page, 'Show what you typed');
  await expect(page.getByLabel('New password')).toHaveAttribute('type', 'text');
  await tap(page, 'Set password');
  await expectPage(page, 'Staff');

  await tap(page, 'Sign out');
  await expect(page.getByRole('status')).toHaveText("You're signed out");
  await page.goBack();
  await expectPage(page, 'Sign in to the office');
});

test('an owner with no password gets in with Google, and a stranger does not', async ({
  page,
  stack,
}) => {
  const user = await stack.addUser({ passwordHash: null });
  await stack.addMember('owner', { user });
  async function continueAs(email) {
    await follow(page, 'Continue with Google');
    await page.getByLabel('Email').fill(email);
    await page.getByLabel(/doesn't vouch/).check();
    await tap(page, 'Continue');
  }
  await page.goto('/office');

  await continueAs('stranger@example.com');
  await expect(page.getByRole('alert')).toContainText(
    "isn't linked to a Lotlight account",
  );

  await continueAs(user.email);
  await page
    .getByLabel('Code from the email')
    .fill(await mailedCode(stack, user));
  await tap(page, 'Confirm');
  await tap(page, 'Sign out');

  await continueAs(user.email);
  await expectPage(page, 'Staff');
});

test('a promotion and a new distance unit reach an open app', async ({
  page: phone,
  context,
  stack,
}) => {
  const owner = await stack.addMember('owner');
  const sam = await stack.addMember('sales', { dealership: owner.dealership });
  await owner.addVehicle({ mileage: 48_208 });
  await signIn(phone, sam.user);
  await openTab(phone, 'Inventory');
  await expect(phone.getByTestId('vehicle-row')).toContainText('48,208 mi');
  const office = await context.newPage();
  await openOffice(office, owner.user);

  await follow(office, /Salesperson/);
  await office.waitForLoadState();
  await office.getByRole('radio', { name: 'Manager' }).check();
  await expect(
    office.getByRole('checkbox', { name: 'Edit vehicles' }),
  ).toBeChecked();
  await tap(office, 'Save changes');
  await expect(
    phone.getByRole('button', { name: 'Add vehicle' }).first(),
  ).toBeVisible();

  await follow(office, 'Dealership');
  await expect(office.getByText('Convert them')).toBeHidden();
  await office.getByLabel('Distance unit').selectOption('Kilometers');
  await office.getByRole('radio', { name: 'Convert them' }).check();
  await tap(office, 'Save changes');
  await expect(phone.getByTestId('vehicle-row')).toContainText('77,583 km');
});
