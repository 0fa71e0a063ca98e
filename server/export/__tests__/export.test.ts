import { Readable } from 'node:stream';
import { vehicleChangesSchema } from '@lotlight/domain/vehicle';
import fc from 'fast-check';
import Papa from 'papaparse';
import { vinEnding } from '../../../test/support/cars';
import { serverForTests } from '../../../test/support/testServer';
import { DURANGO } from '../../import/__tests__/files';
import { addImporter, counts } from '../../import/__tests__/lot';
import { startExport } from '../startExport';

const server = serverForTests();
let owner;

beforeEach(async () => {
  owner = await addImporter(server);
});

async function exported(kind) {
  const pieces = await startExport(
    server.db,
    owner.dealership,
    owner.user.id,
    kind,
  );
  return (await Readable.from(pieces).toArray()).join('');
}

const rowsOf = async kind =>
  Papa.parse(await exported(kind), { header: true, skipEmptyLines: true }).data;

const sell = (car, soldAt) =>
  owner.patch(`/vehicles/${car.id}`, {
    status: 'sold',
    soldPriceCents: 1_950_050,
    soldAt,
  });

test('exported vehicles, imported into an empty dealership, are the same cars', async () => {
  const text = fc.oneof(
    fc.constantFrom(
      'DODGE',
      'NULL',
      '007',
      '1.0',
      '=1+1',
      "'=A1",
      '- a, b; c|d',
      '<br> &amp;',
      'Citroën "DS"',
    ),
    fc
      .string({ minLength: 1, unit: 'grapheme', maxLength: 5 })
      .filter(value => value.trim()),
  );
  const fields = fc.record({
    make: text,
    model: text,
    trim: text,
    chassisNumber: fc.option(text),
    specs: fc.record(
      { body: text, engine: text, doors: fc.constant(4) },
      { requiredKeys: [] },
    ),
    features: fc.array(text, { maxLength: 3 }),
    priceCents: fc.nat(1e9),
    mileage: fc.nat(2e6),
    exteriorColor: text,
    description: fc.array(text).map(lines => lines.join('\n')),
    inStockOn: fc.constantFrom('2024-01-02', '2023-12-31'),
  });
  for (const [index, car] of fc.sample(fields, 60).entries()) {
    const added = await owner.addVehicle({
      ...car,
      stockNumber: `00${index}`,
      vin: index % 3 ? vinEnding(index) : null,
    });
    if (index % 5 === 0) {
      await sell(added, '2024-03-04T18:00:00.000Z');
      await owner.addVehicle({
        ...car,
        year: 2017,
        stockNumber: added.stockNumber,
      });
    } else if (index % 7 === 0) {
      await owner.patch(`/vehicles/${added.id}`, { status: 'pending' });
    }
  }
  const file = await exported('vehicles');
  const other = await addImporter(server);
  const lotOf = async dealer =>
    (await dealer.cars()).map(car => vehicleChangesSchema.parse(car));

  expect(counts(await other.import(file))).toEqual([72, 0, 0, 0]);
  expect(await lotOf(other)).toEqual(await lotOf(owner));
  expect(counts(await owner.import(file))).toEqual([0, 0, 72, 0]);
});

test('a long lot is exported whole, without removed cars or those of others', async () => {
  await (await addImporter(server)).addVehicle();
  await owner.delete(`/vehicles/${(await owner.addVehicle()).id}`);
  const vins = Array.from({ length: 450 }, (_, n) => vinEnding(n + 1));
  await owner.import(vins.map(VIN => ({ VIN })));
  expect((await rowsOf('vehicles')).map(row => row.VIN)).toEqual(vins);
});

test("sales are dated in the dealership's time zone", async () => {
  await owner.addVehicle();
  await sell(
    await owner.addVehicle({ vin: DURANGO, inStockOn: '2024-03-01' }),
    '2024-03-11T03:00:00.000Z',
  );
  expect(await rowsOf('sales')).toMatchObject([
    {
      VIN: DURANGO,
      'Date sold': '2024-03-10',
      'Sold price (USD)': '19500.50',
      'Days in stock': '9',
    },
  ]);
});

test("leads open in Excel with their accents, and a buyer's formula stays text", async () => {
  const car = await owner.addVehicle();
  await (await addImporter(server)).addLead();
  await owner.addLead({
    buyerName: '=Zoë()',
    buyerPhone: '+1 555 0100',
    source: '@web',
    message: '-1\n+2',
    vehicleId: car.id,
  });

  expect(await exported('leads')).toMatch(/^\ufeffReceived,.*\r\n/);
  expect(await rowsOf('leads')).toMatchObject([
    {
      Received: expect.stringMatching(/^\d{4}-\d\d-\d\d \d\d:\d\d$/),
      Buyer: "'=Zoë()",
      Phone: "'+1 555 0100",
      Source: "'@web",
      Message: "'-1\n+2",
      Vehicle: '2016 Honda CR-V',
    },
  ]);
});
