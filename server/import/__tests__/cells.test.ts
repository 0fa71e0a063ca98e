import { csv, DURANGO, open, readRow } from './files';

test.each([
  ['Price', '$45,425.00', { priceCents: 4_542_500 }],
  ['Price', '    8900.00', { priceCents: 890_000 }],
  ['Price', '48900.00 USD', { priceCents: 4_890_000 }],
  ['Price', '19.500,50', { priceCents: 1_950_050 }],
  ['Price', '19499.990000000002', { priceCents: 1_949_999 }],
  ['Price', '1.95e4', { priceCents: 1_950_000 }],
  ['Price', '$5,500 OBO', { priceCents: 550_000 }],
  ['Price', 'Call for price', { priceCents: undefined }],
  ['Price', 'Call 555-0100', { priceCents: undefined }],
  ['Price', '.00', { priceCents: undefined }],
  ['Price', '$6,995*', { priceCents: 699_500 }],
  ['Price', 'SOLD', { priceCents: undefined, status: 'sold' }],
  ['Price', 'NULL', { priceCents: undefined }],
  ['Mileage', '48,208 mi', { mileage: 48_208 }],
  ['Mileage', '48208.000', { mileage: 48_208 }],
  ['Mileage', '~180,000', { mileage: 180_000 }],
  ['Mileage', '101,000 TMU', { mileage: 101_000 }],
  ['Mileage', '48k', { mileage: 48_000 }],
  ['Mileage', 'EXEMPT', { mileage: undefined }],
  ['Year', '0', { year: undefined }],
  ['Year', '2016.0', { year: 2016 }],
  ['Year', "'98", { year: 1998 }],
  ['Stock', '00042', { stockNumber: '00042' }],
  ['Stock', '="00042"', { stockNumber: '00042' }],
  ['Stock', '4008.0', { stockNumber: '4008' }],
  ['Stock', '4\u00a0008', { stockNumber: '4008' }],
  ['VIN', `${DURANGO} (checked)`, { vin: DURANGO }],
  ['Make', 'ＢＭＷ', { make: 'BMW' }],
  ['Stock', '12E3', { stockNumber: '12E3' }],
  [
    'VIN',
    ` ${DURANGO.toLowerCase()} `,
    { vin: DURANGO, chassisNumber: undefined },
  ],
  ['VIN', 'PENDING', { vin: undefined, chassisNumber: undefined }],
  ['Serial No.', DURANGO, { vin: DURANGO, chassisNumber: undefined }],
  ['Make', 'DODGE', { make: 'Dodge' }],
  ['Make', 'FORD TRUCK', { make: 'Ford' }],
  ['Vehicle', "'09 Chevy Malibu", { year: 2009, make: 'Chevrolet' }],
  ['Vehicle', '16 ft trailer', { year: undefined, make: undefined }],
  ['Make', 'bmw', { make: 'BMW' }],
  ['Make', 'MERCEDES BENZ', { make: 'Mercedes-Benz' }],
  ['Model', 'SANTA FE', { model: 'Santa Fe' }],
  ['Model', 'CR-V', { model: 'CR-V' }],
  ['Model', 'SIERRA 2500HD', { model: 'Sierra 2500HD' }],
  ['Trim', '430i', { trim: '430i' }],
  ['Trim', 'XLT SUPERCREW', { trim: 'XLT SuperCrew' }],
  ['Color', 'DARK RED', { exteriorColor: 'Dark Red' }],
  [
    'Description',
    'One owner.<br>New tires &amp; brakes',
    { description: 'One owner.\nNew tires & brakes' },
  ],
  ['Description', 'Clean&lt;br/&gt;Quiet', { description: 'Clean\nQuiet' }],
  [
    'Description',
    'Under <50k miles, R&D\0',
    { description: 'Under <50k miles, R&D' },
  ],
  [
    'Options',
    'ABS, Seats (heated, cooled), 7,100 lb GVWR',
    { features: ['ABS', 'Seats (heated, cooled)', '7,100 lb GVWR'] },
  ],
  [
    'Options',
    'Mirrors, heated|Sunroof|AM/FM',
    { features: ['Mirrors, heated', 'Sunroof', 'AM/FM'] },
  ],
  ['Options', 'POWER LOCKS; ABS;', { features: ['Power Locks', 'ABS'] }],
  [
    'Options',
    '["Sunroof","Tow hitch"]',
    { features: ['Sunroof', 'Tow hitch'] },
  ],
  [
    'Options',
    'A roomy wagon, quiet on the road, and ready for summer.',
    { features: undefined },
  ],
  ['Options', 'Quick, quiet, and a very roomy SUV.', { features: undefined }],
  ['Engine', 'gasoline', { specs: { engine: undefined } }],
  ['Sold?', 'Yes', { status: 'sold' }],
  ['Sold?', 'no', { status: undefined }],
  ['Age', '1,204 days', { ageDays: 1204 }],
  ['Status', 'Sale Pending', { status: 'pending' }],
  ['Status', 'S', { status: undefined }],
])('%s %j reads as %j', async (heading, cell, values) => {
  expect((await readRow({ [heading]: cell })).values).toMatchObject(values);
});

test('specs are worded as decoded VINs word them', async () => {
  const { values } = await readRow({
    body_style: 'Sport Utility',
    EngineDisplacement: '3.6',
    Cylinders: '6',
    Fuel_Type: 'Gasoline Fuel',
    Trans: 'A',
    'Drivetrain Desc': 'All Wheel Drive',
    'Body Door Ct': '4',
    PassengerCapacity: '7',
  });
  expect(values.specs).toEqual({
    body: 'SUV',
    engine: '3.6L 6-Cylinder',
    fuel: 'Gasoline',
    transmission: 'Automatic',
    drive: 'AWD',
    doors: 4,
    seats: 7,
  });
});

test('one column may hold year, make and model', async () => {
  const { values } = await readRow({
    Model: '',
    Vehicle: 'Used 2019 LAND ROVER DISCOVERY',
  });
  expect(values).toMatchObject({
    year: 2019,
    make: 'Land Rover',
    model: 'Discovery',
  });
});

test.each([
  [{ Price: '48900.00 CAD' }, 'is in CAD, but this dealership uses USD'],
  [{ Price: '€9,500' }, 'is in €'],
  [{ 'Price (CAD)': '9500' }, 'is in CAD'],
  [{ Price: '9500', Currency: 'cad' }, 'is in CAD'],
  [{ Price: '$299/mo' }, 'not a number'],
  [{ Price: '299 pcm' }, 'not a price'],
  [{ Price: '12.500' }, 'could be 12500 or a decimal'],
  [{ Price: '-500' }, 'below zero'],
  [{ Price: '99999999' }, 'above 10,000,000'],
  [{ Mileage: '7560 km' }, 'is in kilometers'],
  [{ OdometerKm: '7560' }, 'is in kilometers'],
  [{ 'mileage.value': '7560', 'mileage.unit': 'KM' }, 'is in kilometers'],
  [{ Year: '20166' }, 'not a model year'],
  [{ Stock: '1.23457E+11' }, 'lost digits'],
  [{ 'Date In Stock': '01/02/2026' }, '"01/02/2026" is ambiguous'],
  [{ 'Date In Stock': '2026-02-30' }, 'not a date'],
])('%j is skipped: %s', async (cells, reason) => {
  expect(await readRow(cells)).toEqual({
    row: 2,
    reason: expect.stringContaining(reason),
  });
});

test("a dealership's own currency and unit are read, and a stated unit is converted", async () => {
  const cells = { Price: '48900.00 CAD', Mileage: '7560 km' };
  const lot = { currency: 'CAD', distanceUnit: 'km' };
  expect((await readRow(cells, { lot })).values).toMatchObject({
    priceCents: 4_890_000,
    mileage: 7560,
  });
  const stated = await readRow(
    { Mileage: '7560' },
    { choices: { distanceUnit: 'km' } },
  );
  expect(stated.values.mileage).toBe(4698);
});

test.each([
  '2026-03-25',
  '2026/3/25 14:05:00',
  '20260325',
  ' 3/25/2026 6:15:33 PM',
  '25.03.26',
  '25-Mar-26',
  'Wednesday, March 25th, 2026',
  '2026-03-26T02:00:00.000Z',
  '2026-03-25T00:00:00Z',
  '46106',
])('%j is 25 March 2026 in Chicago', async cell => {
  expect((await readRow({ 'Inventory Date': cell })).values.inStockOn).toBe(
    '2026-03-25',
  );
});

test('one clear date or number, or the owner, settles the unclear ones', async () => {
  const unclear = { Stock: 1, Price: '12.500', 'Stock Date': '01/02/2026' };
  const { rows } = await open(
    csv([unclear, { Stock: 2, Price: '9.999,50', 'Stock Date': '25/02/2026' }]),
  );
  expect(rows[0].values).toMatchObject({
    priceCents: 1_250_000,
    inStockOn: '2026-02-01',
  });

  const stated = await readRow(
    { 'Stock Date': '01/02/2026' },
    { choices: { dateOrder: 'month-first' } },
  );
  expect(stated.values.inStockOn).toBe('2026-01-02');
});

test.each([
  [
    { VIN: 'CHX12345B898' },
    { chassisNumber: 'CHX12345B898' },
    'kept as the chassis number',
  ],
  [
    { Description: 'word '.repeat(900) },
    { description: `${'word '.repeat(799).trim()}…` },
    'cut to 4,000',
  ],
  [{ 'Stock Date': '2026-07-20' }, { inStockOn: undefined }, 'in the future'],
  [
    { Status: 'In Transit' },
    { status: undefined },
    '"In Transit" is not available',
  ],
])('what is changed or left out is noted (%#)', async (cells, values, note) => {
  expect(await readRow(cells)).toMatchObject({
    values,
    notes: [expect.stringContaining(note)],
  });
});

test('an age of 0 replaces an ambiguous date', async () => {
  const { values } = await readRow({ 'Inventory Date': '01/02/2026', Age: 0 });
  expect(values).toMatchObject({ ageDays: 0, inStockOn: undefined });
});
