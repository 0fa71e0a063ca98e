import fc from 'fast-check';
import { vinEnding } from '../../../test/support/cars';
import { serverForTests } from '../../../test/support/testServer';
import { DURANGO } from './files';
import { addImporter, counts } from './lot';

const SUV = {
  VIN: DURANGO,
  Stock: '0042',
  Year: 2019,
  Make: 'DODGE',
  Model: 'DURANGO',
  Price: 20_000,
  Miles: 48_208,
  Color: 'RED',
  Age: 12,
};
const CLASSIC = {
  ...SUV,
  VIN: '',
  Stock: 'C7',
  Year: 1972,
  Make: 'Volvo',
  Model: '1800E',
};

const server = serverForTests();
let owner, suv, classic;

beforeEach(async () => {
  owner = await addImporter(server);
  await owner.import([SUV, CLASSIC]);
  [suv, classic] = await owner.cars();
});

test.each([
  ['the same file', {}],
  [
    'blank cells and a price of 0',
    { Price: 0, Miles: 'NULL', Color: '', Model: '' },
  ],
  ['a later age', { Age: 30 }],
])('%s changes nothing', async (_kind, cells) => {
  const report = await owner.import([
    { ...SUV, ...cells, Stock: 42 },
    { ...CLASSIC, ...cells },
  ]);
  expect(counts(report)).toEqual([0, 0, 2, 0]);
  expect(await owner.cars()).toEqual([suv, classic]);
});

test('changes are matched by VIN, then stock number, and written to history', async () => {
  const report = await owner.import([
    { ...SUV, Stock: 'A9', Price: 19_500, Miles: 48_000 },
    { ...CLASSIC, Stock: 'c7', Color: 'Blue' },
  ]);
  expect(counts(report)).toEqual([0, 2, 0, 0]);
  expect(report.notes).toEqual([
    { row: 2, note: expect.stringContaining('mileage goes down') },
  ]);
  expect(
    (await owner.get(`/vehicles/${suv.id}/history`)).body.items,
  ).toMatchObject([
    { type: 'price', fromValue: 2_000_000, toValue: 1_950_000, imported: true },
    { type: 'mileage', toValue: 48_000 },
    { type: 'details', fields: ['stockNumber'] },
    { type: 'created' },
  ]);
  expect((await owner.get('/vehicles?q=blue')).body.items).toMatchObject([
    { id: classic.id },
  ]);
});

test('a vehicle without a VIN matches after its stock number loses leading zeros', async () => {
  await owner.import([{ ...CLASSIC, Stock: '0099' }]);
  const report = await owner.import([{ ...CLASSIC, Stock: '99' }]);
  expect(report).toMatchObject({ added: 0, unchanged: 1 });
});

test('a sheet of stock numbers and prices reprices the lot', async () => {
  const report = await owner.import(
    'Stock,Price\n0042,18000\nC7,25000\nZ1,900',
  );
  expect(counts(report)).toEqual([0, 2, 0, 1]);
  expect((await owner.cars()).map(car => car.priceCents)).toEqual([
    1_800_000, 2_500_000,
  ]);
});

test('a reused stock number never overwrites the car that had it', async () => {
  const report = await owner.import([
    { ...SUV, VIN: vinEnding(1) },
    { ...CLASSIC, Year: 1965, Make: 'Ford', Model: 'Mustang' },
  ]);
  expect(counts(report)).toEqual([2, 0, 0, 0]);
  expect(await owner.cars()).toEqual(expect.arrayContaining([suv, classic]));
  expect((await owner.import('Stock,Price\nC7,1')).skipped[0].reason).toContain(
    'belongs to both',
  );
});

test('a sold car is not put back on sale, nor a removed one brought back', async () => {
  await owner.patch(`/vehicles/${suv.id}`, { status: 'sold' });
  await owner.delete(`/vehicles/${classic.id}`);
  const before = await owner.cars();

  const report = await owner.import(
    [SUV, CLASSIC].map(row => ({ ...row, Price: 5, Status: 'Available' })),
  );

  expect(await owner.cars()).toEqual(before);
  expect(report.notes).toEqual([
    { row: 2, note: expect.stringContaining('has been sold') },
  ]);
  expect(report.skipped).toEqual([
    { row: 3, reason: expect.stringContaining('was removed') },
  ]);
});

test("another dealership's cars are never matched", async () => {
  const other = await addImporter(server);
  expect(counts(await other.import([{ ...SUV, Price: 1 }, CLASSIC]))).toEqual([
    2, 0, 0, 0,
  ]);
  expect(await owner.cars()).toEqual([suv, classic]);
});

test('whatever numbers its rows share or lack, a file imported again changes nothing', async () => {
  const row = fc.record({
    VIN: fc.constantFrom(
      '',
      '',
      vinEnding(1),
      vinEnding(2),
      'HULL-1',
      'HULL-2',
    ),
    Stock: fc.constantFrom('', '1', '2'),
    Year: fc.constantFrom(2018, 2019),
    Make: fc.constant('Dodge'),
    Model: fc.constantFrom('DURANGO', 'Dart'),
    Price: fc.constantFrom('', 100, 200),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(row, { minLength: 1, maxLength: 6 }),
      async rows => {
        const dealer = await addImporter(server);
        const first = await dealer.import(rows);
        const again = await dealer.import(rows);
        expect(counts(again)).toEqual([
          0,
          0,
          first.added,
          first.skipped.length,
        ]);
      },
    ),
    { numRuns: 80 },
  );
});
