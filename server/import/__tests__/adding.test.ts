import { shiftDay, todayIn } from '@lotlight/domain/calendar';
import { vinEnding } from '../../../test/support/cars';
import { serverForTests } from '../../../test/support/testServer';
import { DURANGO } from './files';
import { addImporter, counts } from './lot';

const server = serverForTests();
let owner;

beforeEach(async () => {
  owner = await addImporter(server);
});

const many = count =>
  Array.from({ length: count }, (_, n) => ({
    VIN: vinEnding(n + 1),
    Stock: '',
  }));

test('the VIN fills what the file leaves out', async () => {
  const report = await owner.import([{ VIN: DURANGO, Cylinders: 6 }]);
  expect(await owner.cars()).toMatchObject([
    {
      year: 2019,
      make: 'Dodge',
      model: 'Durango',
      priceCents: 0,
      specs: { body: 'SUV', engine: expect.stringContaining('3.6L') },
    },
  ]);
  expect(report.notes).toEqual([
    { row: 2, note: expect.stringContaining('"No price"') },
  ]);
});

test('where the VIN disagrees, the file wins and the report says so', async () => {
  const { notes } = await owner.import([
    {
      VIN: DURANGO,
      Year: 2018,
      Model: 'DURANGO GT',
      Engine: '5.7L V8',
      Price: 1,
    },
  ]);
  expect(await owner.cars()).toMatchObject([
    { year: 2018, model: 'Durango GT', specs: { engine: '5.7L V8' } },
  ]);
  expect(notes.map(({ note }) => note)).toEqual([
    "The VIN says the year is 2019; the file's 2018 is kept",
    expect.stringMatching(/engine is 3.6L.*5.7L V8 is kept/),
  ]);
});

test("old stock and old sales stay out of today's dashboard", async () => {
  const today = todayIn(owner.dealership.timeZone);
  const blank = { Age: '', 'Date In Stock': '', Status: '', 'Sold Date': '' };
  const report = await owner.import([
    { ...blank, VIN: vinEnding(1), Age: 45 },
    { ...blank, VIN: vinEnding(2), 'Date In Stock': shiftDay(today, -3) },
    { ...blank, VIN: vinEnding(3), 'Sold Date': shiftDay(today, -2) },
    { ...blank, VIN: vinEnding(4), Status: 'Sold' },
    { ...blank, VIN: vinEnding(5) },
  ]);
  const tiles = async period =>
    (await owner.get(`/dashboard?period=${period}`)).body;

  expect(report.skipped).toEqual([
    { row: 5, reason: expect.stringContaining('no date sold') },
  ]);
  expect((await owner.cars())[0].inStockOn).toBe(shiftDay(today, -45));
  expect(await tiles('today')).toMatchObject({
    vehiclesAdded: 1,
    vehiclesSold: 0,
  });
  expect(await tiles('7d')).toMatchObject({
    vehiclesAdded: 3,
    vehiclesSold: 1,
  });
});

test('each skipped row has its number and reason, and the others come in', async () => {
  const report = await owner.import(
    `Lot report\n\nVIN,Make,Price\n${DURANGO},Dodge,100\n${DURANGO},Dodge,200\n,Honda,300\n${vinEnding(1)},Dodge,1x2`,
  );
  expect(report.added).toBe(1);
  expect(report.skipped).toEqual([
    { row: 5, reason: `Duplicate of row 4: VIN ${DURANGO}` },
    { row: 6, reason: expect.stringContaining('No year or model') },
    { row: 7, reason: 'Price: "1x2" is not a number' },
  ]);
});

test('an imported car is found by its chassis number, with its history', async () => {
  await owner.import([
    { VIN: 'CHX12345B898', Year: 1998, Make: 'LAKE CRAFT', Model: 'PONTOON' },
  ]);
  const [boat] = (await owner.get('/vehicles?q=12345b')).body.items;
  expect(boat).toMatchObject({ vin: null, make: 'Lake Craft' });
  expect(
    (await owner.get(`/vehicles/${boat.id}/history`)).body.items,
  ).toMatchObject([{ type: 'created', imported: true, userId: owner.user.id }]);
});

test('an assigned stock number is never one that a later row brings', async () => {
  const other = await addImporter(server);
  await other.import(many(1));
  const [{ stockNumber: firstAssigned }] = await other.cars();

  await owner.import([...many(1_200), { VIN: DURANGO, Stock: firstAssigned }]);
  expect(new Set((await owner.cars()).map(car => car.stockNumber)).size).toBe(
    1_201,
  );
});

test('a preview reports the same and saves nothing', async () => {
  const preview = await owner.preview(many(3));
  expect(await owner.cars()).toEqual([]);
  expect(await owner.import(many(3))).toEqual(preview);
});

test('the same file imported twice at once adds each car once', async () => {
  const reports = await Promise.all([
    owner.import(many(120)),
    owner.import(many(120)),
  ]);
  expect(reports.map(counts).sort()).toEqual([
    [0, 0, 120, 0],
    [120, 0, 0, 0],
  ]);
});

describe.each([
  [
    { Vehicle: '2019 Dodge Durango GT Plus' },
    { model: 'Durango', trim: 'GT Plus' },
  ],
  [{ Make: 'DODG' }, { make: 'Dodge' }],
])('a row with a VIN and %j', (cells, expected) => {
  const rows = [{ VIN: DURANGO, ...cells }];

  test(`is saved as ${JSON.stringify(expected)}`, async () => {
    await owner.import(rows);
    expect(await owner.cars()).toMatchObject([expected]);
  });

  test('is unchanged by a second import', async () => {
    await owner.import(rows);
    expect(await owner.import(rows)).toMatchObject({ unchanged: 1 });
  });
});
