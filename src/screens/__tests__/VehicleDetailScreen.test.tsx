import { fireEvent, screen } from '@testing-library/react-native';
import {
  openInventory,
  openVehicle,
  press,
  type,
} from '../../../test/app/inventory';

test('shows the whole car', async () => {
  await openVehicle({
    trim: 'EX-L',
    specs: { drive: 'AWD' },
    interiorColor: 'Ivory',
    features: ['Sunroof'],
    description: 'One owner.',
  });
  for (const text of [
    'EX-L',
    '48,208 mi',
    'AWD',
    'Ivory',
    'Sunroof',
    'One owner.',
    'Leads for this vehicle',
    'Add lead',
  ]) {
    expect(await screen.findByText(text)).toBeVisible();
  }
});

test("shows the row's data when the rest cannot be had, and loads that on a retry", async () => {
  const { fake } = await openInventory([{ description: 'One owner.' }]);
  fake.fail('network', { matching: /^GET \/vehicles\/[0-9a-f-]{36}/ });
  fireEvent.press(await screen.findByTestId('vehicle-row'));
  expect(await screen.findByText(/The rest will load/)).toBeVisible();
  expect(
    screen.getByRole('heading', { name: '2016 Honda CR-V' }),
  ).toBeVisible();

  fake.recover();
  await press('Try again');
  expect(await screen.findByText('One owner.')).toBeVisible();
});

test('offers nothing that the member may not do', async () => {
  await openVehicle({}, { role: 'sales', permissions: { workLeads: false } });
  expect(screen.queryByText(/^(Edit|Mark as sold|Photos)$|lead/i)).toBeNull();
});

test('sells at the asking price unless told otherwise, and records it', async () => {
  const { savedCar } = await openVehicle();
  await press('Mark as sold');
  await press('Confirm sale');
  expect(await screen.findByText('Marked sold')).toBeVisible();
  expect(await savedCar()).toMatchObject({
    status: 'sold',
    soldPriceCents: 2_000_000,
  });
});

test('a car with no price is not sold for nothing by accident', async () => {
  await openVehicle({ priceCents: 0 });
  await press('Mark as sold');
  await press('Confirm sale');
  expect(await screen.findByText('Enter the sold price')).toBeVisible();
});

test('a second seller is told, and the first sale stands', async () => {
  const { colleagueSaves, savedCar } = await openVehicle();
  await press('Mark as sold');
  await colleagueSaves({ status: 'sold', soldPriceCents: 1_900_000 });
  await type('Sold price', '$19,500');
  await press('Confirm sale');
  expect(await screen.findByText(/already sold for \$19,000/)).toBeVisible();
  expect((await savedCar()).soldPriceCents).toBe(1_900_000);
});

test('a seller learns that the car just went pending, and may go on', async () => {
  const { colleagueSaves } = await openVehicle();
  await press('Mark as sold');
  await colleagueSaves({ status: 'pending' });
  await press('Confirm sale');
  await screen.findByText(/just marked this vehicle as pending/);
  fireEvent.press(
    await screen.findByRole('button', { name: 'Confirm sale', busy: false }),
  );
  expect(await screen.findByText('Marked sold')).toBeVisible();
});

test('closing the sale sheet asks before it drops a typed price', async () => {
  await openVehicle();
  await press('Mark as sold');
  await type('Sold price', '19,500');
  await press('Close');
  await press('Keep editing');
  expect(await screen.findByLabelText('Sold price')).toHaveDisplayValue(
    '19,500',
  );
});

test('an unchanged sale sheet closes without a confirmation', async () => {
  await openVehicle();
  await press('Mark as sold');
  await press('Close');
  expect(await screen.findByRole('button', { name: 'Edit' })).toBeVisible();
});
