import { act, screen } from '@testing-library/react-native';
import { setNetwork } from '../../../../test/app/renderApp';
import { updateDealership } from '../../../stores/dealerships';
import {
  decode,
  DURANGO,
  next,
  openWizard,
  press,
  reachDescription,
  type,
} from './driver';

const IN_STOCK = {
  year: 2019,
  make: 'Dodge',
  model: 'Durango',
  priceCents: 100,
  mileage: 1,
};

it('saves a decoded car, with no photo step for a manager', async () => {
  const { sent } = await openWizard();
  await decode('1c4rdjdg2 kc812376');
  await press(/Durango GT/, 'radio');
  await reachDescription();
  expect(screen.getByText(/Step 5 of 5/)).toBeOnTheScreen();
  await press('Save vehicle');

  expect(sent('POST /vehicles')).toMatchObject([
    {
      vin: DURANGO,
      year: 2019,
      make: 'Dodge',
      trim: 'GT',
      specs: { engine: '3.6L V6', drive: null },
      priceCents: 1_950_000,
      mileage: 48_208,
    },
  ]);
  expect(await screen.findByRole('button', { name: 'Edit' })).toBeOnTheScreen();
});

it('keeps entered specs when the trim changes or the VIN is retyped', async () => {
  await openWizard();
  await decode();
  await press(/Durango GT/, 'radio');
  await next();
  await press('AWD', 'radio');
  await press('Back');
  await decode();
  await press(/Durango R\/T/, 'radio');
  await next();
  expect(screen.getByLabelText('Engine')).toHaveDisplayValue('5.7L V8');
  expect(screen.getByLabelText('Drive')).toHaveDisplayValue('AWD');
});

it('stays on a step until its fields are valid, and renders no other field meanwhile', async () => {
  await openWizard();
  await decode();
  await next(4);
  expect(screen.getByText('Enter the mileage')).toBeOnTheScreen();

  const { props } = screen.getByLabelText('Price');
  await type('Mileage', '4');
  expect(screen.queryByText('Enter the mileage')).toBeNull();
  expect(screen.getByLabelText('Price').props).toBe(props);
});

it('takes a number that is not a VIN as the chassis number', async () => {
  const { sent } = await openWizard();
  await decode('7R02C123456');
  expect(screen.getByText(/needs 17 characters and has 11/)).toBeOnTheScreen();
  await press('Enter manually');
  await type('Year', '1967');
  await type('Make', 'Ford');
  await type('Model', 'Mustang');
  await reachDescription();
  await press('Save vehicle');
  expect(sent('POST /vehicles')).toMatchObject([
    { vin: null, chassisNumber: '7R02C123456', year: 1967 },
  ]);
});

it('reads the year and offers the makes offline, but does not save', async () => {
  const { fake } = await openWizard();
  fake.fail('network');
  await setNetwork(false);
  await decode();
  expect(await screen.findByLabelText('Year')).toHaveDisplayValue('2019');
  await press('Dodge', 'radio');
  await type('Model', 'Durango');
  await reachDescription();
  expect(screen.getByRole('button', { name: 'Save vehicle' })).toBeDisabled();
});

it('asks for the make of an unknown manufacturer', async () => {
  await openWizard();
  await decode('AAAZZZAB1KU100001');
  expect(await screen.findByText(/Pick the make/)).toBeOnTheScreen();
  await next();
  expect(screen.getByText('Enter the make')).toBeOnTheScreen();
});

it('links to the car that a colleague added meanwhile', async () => {
  const { member } = await openWizard();
  await decode();
  await reachDescription();
  await member.post('/vehicles', { ...IN_STOCK, vin: DURANGO });
  await press('Save vehicle');
  expect(await screen.findByText('Already in inventory')).toBeOnTheScreen();
  await press('View vehicle');
  expect(await screen.findByRole('button', { name: 'Edit' })).toBeOnTheScreen();
});

it('returns to the step of a field that the server refuses', async () => {
  const { member } = await openWizard();
  await member.post('/vehicles', { ...IN_STOCK, stockNumber: 'A7' });
  await decode();
  await reachDescription({ 'Stock number': 'A7' });
  await press('Save vehicle');
  expect(await screen.findByLabelText('Stock number')).toHaveDisplayValue('A7');
  expect(
    screen.getByRole('alert', { name: /stock number/i }),
  ).toBeOnTheScreen();
});

it("asks for a draft's mileage again after a change of unit", async () => {
  const { member } = await openWizard();
  await decode();
  await reachDescription();
  await press('Close');
  act(() => updateDealership({ ...member.dealership, distanceUnit: 'km' }));
  await press('New vehicle');
  expect(await screen.findByLabelText('Mileage')).toHaveDisplayValue('');
  expect(screen.getByLabelText('Price')).toHaveDisplayValue(/19,500/);
});

const getCreateKeys = fake =>
  fake.requests
    .filter(({ line }) => line === 'POST /vehicles')
    .map(({ headers }) => headers['Idempotency-Key']);

async function failFirstSave() {
  const { fake } = await openWizard();
  await decode();
  await reachDescription();
  fake.fail('network', { matching: /^POST \/vehicles$/, times: 1 });
  await press('Save vehicle');
  return fake;
}

it('reuses the idempotency key when a reopened draft is saved again', async () => {
  const fake = await failFirstSave();
  await press('Close');
  await press('New vehicle');
  await press('Save vehicle');
  const [firstKey] = getCreateKeys(fake);
  expect(getCreateKeys(fake)).toEqual([firstKey, firstKey]);
});

it('uses a new idempotency key when the draft changed after a failed save', async () => {
  const fake = await failFirstSave();
  await type('Description', 'Two keys.');
  await press('Save vehicle');
  expect(new Set(getCreateKeys(fake)).size).toBe(2);
});

it('summarizes a price of 0 as "No price"', async () => {
  await openWizard();
  await decode();
  await reachDescription({ Price: '0' });
  expect(screen.getByText('No price')).toBeOnTheScreen();
});

it('fills in the make that is picked from the list', async () => {
  await openWizard();
  await press('Enter manually');
  await press('Choose a common make');
  await press('Land Rover', 'radio');
  expect(await screen.findByDisplayValue('Land Rover')).toBeOnTheScreen();
});
