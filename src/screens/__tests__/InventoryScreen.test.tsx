import { FlashList } from '@shopify/flash-list';
import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { shiftDay, todayIn } from '@lotlight/domain/calendar';
import { Refusal } from '@lotlight/domain/errors';
import { LIMITS } from '@lotlight/domain/limits';
import {
  expectListed,
  openInventory,
  press,
  type,
} from '../../../test/app/inventory';
import { setNetwork } from '../../../test/app/renderApp';
import { VinScanner } from '../../components/scanner/VinScanner';
import * as price from '../../components/vehicles/VehiclePrice';

const daysAgo = days => shiftDay(todayIn('America/Chicago'), -days);

const VIN = '1C4RDJDG2KC812376';
const [DURANGO, CRV, F150] = [
  '2019 Dodge Durango',
  '2016 Honda CR-V',
  '2012 Ford F-150',
];
const CARS = [
  {
    year: 2019,
    make: 'Dodge',
    model: 'Durango',
    vin: VIN,
    priceCents: 2_500_000,
  },
  { exteriorColor: 'Silver', inStockOn: daysAgo(12) },
  {
    year: 2012,
    make: 'Ford',
    model: 'F-150',
    priceCents: 0,
    inStockOn: daysAgo(95),
  },
];

async function openLot(member) {
  const opened = await openInventory(CARS, member);
  await expectListed([DURANGO, CRV, F150]);
  return opened;
}

const search = text => type('Search inventory', text);
const pull = () =>
  fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');
const scan = vin =>
  fireEvent(screen.UNSAFE_getByType(VinScanner), 'scanned', vin);

afterEach(() => jest.restoreAllMocks());

test('rows show mileage, days on the lot, price and status, in the chosen order', async () => {
  await openLot();
  const [, crv, f150] = screen.getAllByTestId('vehicle-row');
  expect(crv).toHaveTextContent(/48,208 mi · 12 days\$20,000Available/);
  expect(f150).toHaveTextContent(/No price/);

  await press(/^Sort by/);
  await press('Oldest in stock', 'radio');
  await expectListed([F150, CRV, DURANGO]);
});

test('a salesperson is offered no way to add to an empty lot', async () => {
  await openInventory([], { role: 'sales' });
  expect(await screen.findByText('No vehicles yet')).toBeVisible();
  expect(screen.queryByText('Add vehicle')).toBeNull();
});

test('search, chips and their counts work with no connection', async () => {
  const { fake } = await openLot();
  fake.fail('network');
  await setNetwork(false);

  await search('silver 2016 crv');
  await expectListed([CRV]);
  expect(screen.getByRole('radio', { name: 'Available' })).toHaveTextContent(
    'Available1',
  );

  await press('Sold', 'radio');
  expect(await screen.findByText('No matching vehicles')).toBeVisible();
  await press('Search all vehicles');
  await expectListed([CRV]);
});

test("the server's answer adds a car that the kept lot had missed", async () => {
  const { colleague } = await openLot();
  await colleague.addVehicle({ model: 'Civic' });
  await search('honda');
  await expectListed(['2016 Honda Civic', CRV]);
  await waitFor(() =>
    expect(screen.getByRole('radio', { name: 'All' })).toHaveTextContent(
      'All2',
    ),
  );
});

test('a pull brings in what colleagues changed', async () => {
  const { colleague, saved } = await openLot();
  await colleague.delete(`/vehicles/${saved[1].id}`);
  pull();
  await expectListed([DURANGO, F150]);
  expect(await screen.findByRole('radio', { name: 'Removed' })).toBeVisible();
});

test('a lot too large to keep is searched on the server, and a failure is not "no match"', async () => {
  const { fake } = await openInventory([
    ...Array(LIMITS.largestPage).fill({}),
    CARS[2],
  ]);
  await screen.findByText('501 vehicles');
  fake.fail(new Refusal('internal', 'Something broke'), {
    matching: /^GET \/vehicles$/,
  });
  await search('f150');
  expect(await screen.findByText('Something broke')).toBeVisible();
  expect(screen.queryByText('No matching vehicles')).toBeNull();

  fake.recover();
  await press('Try again');
  await expectListed([F150]);
});

test('a keystroke renders no row that stays, even when the server answers', async () => {
  const { colleague } = await openLot();
  const rendered = jest.spyOn(price, 'VehiclePrice');
  const added = await colleague.addVehicle({
    model: 'Fit',
    inStockOn: daysAgo(200),
  });
  await search('20');
  await search('201');
  await expectListed([DURANGO, CRV, F150, '2016 Honda Fit']);
  const ids = new Set(rendered.mock.calls.map(([props]) => props.vehicle.id));
  expect([...ids]).toEqual([added.id]);
});

test('scanning a car in stock opens it', async () => {
  await openLot();
  scan(VIN);
  expect(await screen.findByText(VIN)).toBeVisible();
});

test('scanning a new car offers the wizard', async () => {
  await openLot();
  scan('5N1AL0MM9EC526377');
  await press('Add this vehicle');
  expect(await screen.findByLabelText('VIN')).toHaveDisplayValue(
    '5N1AL0MM9EC526377',
  );
});

test('a salesperson who scans a new car is only told so', async () => {
  await openLot({ role: 'sales' });
  scan('5N1AL0MM9EC526377');
  expect(await screen.findByText('Not in inventory')).toBeVisible();
  expect(screen.queryByText('Add this vehicle')).toBeNull();
});

test('a scanned VIN shows in the search box before the server responds', async () => {
  const { fake } = await openLot();
  fake.delayMs = 200;
  scan('5N1AL0MM9EC526377');
  expect(screen.getByLabelText('Search inventory')).toHaveDisplayValue(
    '5N1AL0MM9EC526377',
  );
  await screen.findByText('Not in inventory');
});

describe('a lot larger than the device cache', () => {
  const getRowCount = () =>
    screen.UNSAFE_getByType(FlashList).props.data.length;

  async function loadFirstPage() {
    const { fake } = await openInventory(
      Array(LIMITS.largestPage + 1).fill({}),
    );
    await screen.findByText('501 vehicles');
    await waitFor(() => expect(getRowCount()).toBeLessThan(LIMITS.largestPage));
    return fake;
  }

  test('loads the next page when the end is reached during a refetch', async () => {
    const fake = await loadFirstPage();
    const initialRowCount = getRowCount();
    fake.delayMs = 300;
    await act(async () => pull());
    fireEvent(screen.UNSAFE_getByType(FlashList), 'endReached');
    await waitFor(() => expect(getRowCount()).toBeGreaterThan(initialRowCount));
  });

  test('lists the cached vehicles when the next page fails', async () => {
    const fake = await loadFirstPage();
    fake.fail('network');
    await setNetwork(false);
    fireEvent(screen.UNSAFE_getByType(FlashList), 'endReached');
    await waitFor(() => expect(getRowCount()).toBe(LIMITS.largestPage));
  });

  test('animates no skeleton while no page is loading', async () => {
    await loadFirstPage();
    const list = within(screen.getByTestId('inventory-list'));
    await waitFor(() => expect(list.queryByRole('progressbar')).toBeNull());
  });
});
