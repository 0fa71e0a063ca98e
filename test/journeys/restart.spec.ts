import {
  expect,
  expectAccessible,
  openTab,
  signIn,
  test,
} from './support/journey';

const plainStorage = page => page.evaluate(() => JSON.stringify(localStorage));

/** Signs in, looks around, and waits until the device has saved what it may. */
async function openOnce(page, stack) {
  const owner = await stack.addMember('owner');
  await owner.addVehicle({ make: 'Honda', model: 'CR-V' });
  await owner.addVehicle({ make: 'Dodge', model: 'Durango' });
  await owner.addLead({ buyerName: 'Dana Whitlock' });
  await signIn(page, owner.user);
  await expect(page.getByText('Dana Whitlock')).toBeVisible();
  await openTab(page, 'Leads');
  await expect(
    page.getByRole('button', { name: /Dana Whitlock/ }),
  ).toBeVisible();
  await expect
    .poll(() => plainStorage(page))
    .toMatch(/^(?=.*Durango)(?=.*vehiclesAdded)/);
  return owner;
}

test('after a restart without signal the lot is there, and the app recovers by itself', async ({
  page,
  stack,
}) => {
  const owner = await openOnce(page, stack);
  await page.route('**/api/**', route => route.abort('internetdisconnected'));
  await page.reload();

  await expect(page.getByText('No connection')).toBeVisible();
  await expect(page.getByLabel('Vehicles added: 2')).toBeVisible();
  await expect(page.getByText(/^These figures are from/)).toBeVisible();
  expect(await plainStorage(page)).not.toContain('Whitlock');
  await expectAccessible(page);

  await openTab(page, 'Inventory');
  await page.getByRole('searchbox').fill('dodge');
  await expect(page.getByRole('button', { name: /Durango/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /CR-V/ })).toBeHidden();

  await owner.addVehicle({ make: 'Dodge', model: 'Charger' });
  await page.unrouteAll();
  await expect(page.getByRole('button', { name: /Charger/ })).toBeVisible();
  await expect(page.getByText('No connection')).toBeHidden();
});

test('a saved session opens the dashboard before any request is answered', async ({
  page,
  stack,
}) => {
  await openOnce(page, stack);
  const unanswered = [];
  await page.route('**/api/**', route =>
    unanswered.push(route.request().url()),
  );
  await page.reload();

  await expect(page.getByLabel('Vehicles added: 2')).toBeVisible();
  await expect
    .poll(() => unanswered.join())
    .toContain('/dashboard?period=today');
});
