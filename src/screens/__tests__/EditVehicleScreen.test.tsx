import { act, fireEvent, screen } from '@testing-library/react-native';
import { openVehicle, press, type } from '../../../test/app/inventory';
import * as frame from '../../components/FieldFrame';

async function openEditor(fields) {
  const opened = await openVehicle(fields);
  await press('Edit');
  await screen.findByLabelText('Price');
  return opened;
}

const save = async () =>
  fireEvent.press(
    await screen.findByRole('button', { name: 'Save', busy: false }),
  );

const backOnDetail = () => screen.findByText('History');

afterEach(() => jest.restoreAllMocks());

test('every part of a car can be corrected', async () => {
  const { savedCar } = await openEditor({ features: ['SUNROOF'] });
  await type('Price', '$19,500');
  await press('Blue', 'radio');
  await press('Vehicle');
  await type('Trim', 'Touring');
  await press('Specifications');
  await press('AWD', 'radio');
  await press('Features');
  await press('Sunroof', 'checkbox');
  await press('Bluetooth', 'checkbox');
  await type('Custom feature', 'New');
  await type('Custom feature', 'New tires');
  await save();

  expect(await screen.findByText('$20,000 → $19,500')).toBeVisible();
  expect(await savedCar()).toMatchObject({
    priceCents: 1_950_000,
    exteriorColor: 'Blue',
    trim: 'Touring',
    specs: { drive: 'AWD' },
    features: ['Bluetooth', 'New tires'],
  });
});

test("an error stands beside its field, whether the form's or the server's", async () => {
  const { colleague } = await openEditor();
  await colleague.addVehicle({ vin: '1C4RDJDG2KC812376' });
  await press('Vehicle');
  await type('VIN', '1c4rdjdg2kc812376');
  await type('Price', '10,000,001');
  await save();
  expect(
    await screen.findByText('Enter a price from 0 to 10,000,000'),
  ).toBeVisible();

  await type('Price', '10,000,000');
  await save();
  expect(await screen.findByText('Already in inventory')).toBeVisible();
  await press('View vehicle');
  expect(await screen.findByText('1C4RDJDG2KC812376')).toBeVisible();
});

test('a lower mileage is saved only once confirmed', async () => {
  const { savedCar } = await openEditor();
  await type('Mileage', '4,820');
  await save();
  await press('Cancel');
  expect((await savedCar()).mileage).toBe(48_208);

  await save();
  await press('Lower mileage');
  expect(await screen.findByText('48,208 mi → 4,820 mi')).toBeVisible();
});

test('an undone sale leaves its price in the history', async () => {
  const { savedCar } = await openEditor();
  await press('Sold', 'radio');
  expect(await screen.findByLabelText('Sold price')).toHaveDisplayValue(
    '20,000',
  );
  await save();
  await press('Edit');
  await press('Available', 'radio');
  await save();
  expect(await screen.findByText(/^Was \$20,000 on /)).toBeVisible();
  expect(await savedCar()).toMatchObject({
    soldPriceCents: null,
    soldAt: null,
  });
});

test('leaving asks before edits are dropped', async () => {
  await openEditor();
  await type('Price', '1');
  await press('Back');
  await press('Keep editing');
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('1');
  await press('Back');
  await press('Discard');
  expect(await backOnDetail()).toBeVisible();
});

test('a failed save says so and keeps what was typed', async () => {
  const { fake, savedCar } = await openEditor();
  fake.fail('network', { matching: /^PATCH/, times: 1 });
  await type('Price', '18,000');
  await save();
  await screen.findByText(/The server didn’t answer/);
  await save();
  await backOnDetail();
  expect((await savedCar()).priceCents).toBe(1_800_000);
});

test('each contested field is chosen by itself, and other changes all stand', async () => {
  const { colleagueSaves, savedCar } = await openEditor();
  await colleagueSaves({
    priceCents: 1_890_000,
    specs: { drive: 'FWD' },
    trim: 'LX',
  });
  await type('Price', '19,500');
  await type('Mileage', '50,000');
  await press('Specifications');
  await type('Drive', 'AWD');
  await save();

  await press('$18,900', 'radio');
  await press('AWD', 'radio');
  await press('Save choices');
  await backOnDetail();
  expect(await savedCar()).toMatchObject({
    priceCents: 1_890_000,
    specs: { drive: 'AWD' },
    mileage: 50_000,
    trim: 'LX',
  });
});

test('a second seller is told, and their other edits are saved', async () => {
  const { colleagueSaves, savedCar } = await openEditor();
  await colleagueSaves({ status: 'sold', soldPriceCents: 1_900_000 });
  await press('Sold', 'radio');
  await type('Mileage', '48,300');
  await save();
  await screen.findByText(/already sold for \$19,000/);
  await press('Got it');
  await backOnDetail();
  expect(await savedCar()).toMatchObject({
    soldPriceCents: 1_900_000,
    mileage: 48_300,
  });
});

test("a status change shows a colleague's sale before it can undo it", async () => {
  const { colleagueSaves, savedCar } = await openEditor();
  const { body: sold } = await colleagueSaves({
    status: 'sold',
    soldPriceCents: 1_900_000,
  });
  await press('Pending', 'radio');
  await save();
  await press(/^Sold for \$19,000 on /, 'radio');
  await press('Save choices');
  await backOnDetail();
  expect(await savedCar()).toEqual(sold);
});

test('typing renders no other field, from the first keystroke through an error', async () => {
  const rendered = jest.spyOn(frame, 'FieldFrame');
  await openEditor();
  await press('Vehicle');
  await press('Specifications');
  for (const label of [
    'Price',
    'Exterior color',
    'Description',
    'Make',
    'Doors',
  ]) {
    const input = await screen.findByLabelText(label);
    rendered.mockClear();
    for (const text of ['1', 'x', '', '2']) {
      await act(async () => fireEvent.changeText(input, text));
      await act(async () => fireEvent(input, 'blur'));
    }
    const labels = new Set(rendered.mock.calls.map(([props]) => props.label));
    expect([...labels]).toEqual([label]);
  }
});
