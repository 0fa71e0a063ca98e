import { expect, expectAccessible, signIn, test } from './support/journey';
import { addLibraryPhotos, scanVin } from './support/photos';
import {
  advanceTo,
  button,
  decode,
  enterDetails,
  field,
  openWizard,
  saveVehicle,
} from './support/wizard';

const DURANGO = '1C4RDJDG2KC812376';

let owner;
test.beforeEach(async ({ page, stack }) => {
  owner = await stack.addMember('owner');
  await signIn(page, owner.user);
  await openWizard(page);
});

test('Acceptance 3: a wrong check digit shows an error and stays on step 1', async ({
  page,
}) => {
  await decode(page, '1C4RDJDG3KC812376');
  await expect(page.getByRole('alert')).toHaveText(
    /Invalid VIN: the check digit/,
  );
  await expect(page.getByText('Step 1 of 6')).toBeVisible();
  await expect(button(page, 'Next')).toBeHidden();
  await expectAccessible(page);
});

test('Acceptance 4: decoding and picking a trim prefills the specs', async ({
  page,
}) => {
  await decode(page, '1C6SRFFT8MN686565');
  await page.getByRole('radio', { name: 'Big Horn' }).click();
  await expect(
    page.getByRole('heading', { name: '2021 Ram 1500' }),
  ).toBeVisible();
  await advanceTo(page, 'Check the specs');
  const specs = {
    Body: 'Pickup',
    Engine: '5.7L V8',
    Fuel: 'Gasoline',
    Drive: '4WD',
    Doors: '4',
  };
  for (const [label, value] of Object.entries(specs)) {
    await expect(field(page, label)).toHaveValue(value);
  }
});

test('Acceptance 5: declining AI sends nothing and leaves the text editable', async ({
  page,
}) => {
  await decode(page, DURANGO);
  await enterDetails(page);
  await advanceTo(page, 'Describe it');
  const posts = [];
  page.on(
    'request',
    request => request.method() === 'POST' && posts.push(request.url()),
  );

  await button(page, 'Generate with AI').click();
  await button(page, 'Decline').click();
  await field(page, 'Description').fill('One owner.');
  await expect(field(page, 'Description')).toHaveValue('One owner.');
  await advanceTo(page, 'Add photos');
  expect(posts).toEqual([]);
});

test('from a barcode picture to a saved car with three photos and a generated description', async ({
  page,
}) => {
  await button(page, 'Scan VIN').click();
  await scanVin(page, DURANGO);
  await expect(page.getByRole('radio', { name: 'Durango GT' })).toBeChecked();
  await expectAccessible(page);
  await advanceTo(page, 'Check the specs');
  await expectAccessible(page);
  await advanceTo(page, 'Choose features');
  await page.getByRole('checkbox', { name: 'Heated seats' }).click();
  await expectAccessible(page);
  await enterDetails(page);
  await expectAccessible(page);

  await advanceTo(page, 'Describe it');
  await button(page, 'Generate with AI').click();
  await button(page, 'Accept').click();
  await expect(field(page, 'Description')).toHaveValue(/3\.6L V6/);
  const description = await field(page, 'Description').inputValue();
  await expect(button(page, 'Accept')).toBeHidden();
  await expectAccessible(page);

  await advanceTo(page, 'Add photos');
  await addLibraryPhotos(page, 3);
  await expect(page.getByText('3 of 30 photos')).toBeVisible();
  await expectAccessible(page);
  await saveVehicle(page);
  await expect(page.getByText(description)).toBeVisible();

  const [{ id }] = (await owner.get('/vehicles')).body.items;
  const saved = async () => (await owner.get(`/vehicles/${id}`)).body;
  await expect.poll(async () => (await saved()).photoPaths).toHaveLength(3);
  expect(await saved()).toMatchObject({
    vin: DURANGO,
    trim: 'GT',
    features: ['Heated seats'],
    priceCents: 2_000_000,
    status: 'available',
    description,
  });

  await button(page, 'Back').click();
  await openWizard(page);
  await expect(field(page, 'VIN')).toHaveValue('');
});

test('a VIN already in inventory leads to its car', async ({ page }) => {
  await owner.addVehicle({ vin: DURANGO, description: 'Came in last week.' });
  await decode(page, DURANGO);
  await expect(page.getByRole('alert')).toContainText('Already in inventory');
  await button(page, 'View vehicle').click();
  await expect(page.getByText('Came in last week.')).toBeVisible();
});

test('double taps advance one step and save one car', async ({ page }) => {
  await button(page, 'Enter manually').click();
  await field(page, 'Year').fill('1967');
  await field(page, 'Make').fill('Ford');
  await field(page, 'Model').fill('Mustang');
  await expectAccessible(page);
  await enterDetails(page);

  // With the clock stopped, both taps are one gesture however slow the machine.
  await button(page, 'Next').click({ trial: true });
  await page.clock.pauseAt(Date.now() + 60_000);
  await button(page, 'Next').dblclick({ delay: 50 });
  await page.clock.resume();
  await expect(page.getByText('Step 5 of 6')).toBeVisible();

  await advanceTo(page, 'Add photos');
  await button(page, 'Save vehicle').dblclick();
  await expect(button(page, 'Edit')).toBeVisible();
  expect((await owner.get('/vehicles')).body.items).toHaveLength(1);
});
