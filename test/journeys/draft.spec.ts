import { expect, openTab, signIn, test } from './support/journey';
import { scanVin } from './support/photos';
import {
  button,
  decode,
  enterDetails,
  field,
  openWizard,
} from './support/wizard';

async function startDraft(page) {
  await openWizard(page);
  await decode(page, '1C4RDJDG2KC812376');
  await enterDetails(page, { 'Stock number': 'D-17' });
}

const choose = (page, name) => page.getByRole('button', { name }).click();

test('a draft survives a restart, in its own dealership, until it is discarded', async ({
  page,
  stack,
}) => {
  const { user } = await stack.addMember('owner');
  const dealership = await stack.addDealership({ name: 'Summit Auto' });
  await stack.addMember('owner', { user, dealership });
  await signIn(page, user);
  await choose(page, /Harbor Motors/);
  await startDraft(page);

  await page.reload();
  await choose(page, /switch dealership/);
  await choose(page, /Summit Auto/);
  await openWizard(page);
  await expect(field(page, 'VIN')).toHaveValue('');

  await choose(page, /switch dealership/);
  await choose(page, /Harbor Motors/);
  await openWizard(page);
  await expect(page.getByText('2019 Dodge Durango GT')).toBeVisible();
  await expect(field(page, 'Stock number')).toHaveValue('D-17');

  await button(page, 'Discard draft').click();
  await button(page, 'Discard').click();
  await expect(field(page, 'VIN')).toHaveValue('');
  await page.reload();
  await openWizard(page);
  await expect(field(page, 'VIN')).toHaveValue('');
});

test('scanning another car asks before it replaces the draft', async ({
  page,
  stack,
}) => {
  const { user } = await stack.addMember('manager');
  await signIn(page, user);
  await startDraft(page);
  await button(page, 'Close').click();

  await openTab(page, 'Inventory');
  await button(page, 'Scan a VIN').click();
  await scanVin(page, '5N1AL0MM9EC526377');
  await button(page, 'Add this vehicle').click();
  await expect(
    page.getByText(/finished adding the 2019 Dodge Durango/),
  ).toBeVisible();
  await button(page, 'Discard').click();
  await expect(
    page.getByRole('heading', { name: '2014 Infiniti QX60' }),
  ).toBeVisible();
});
