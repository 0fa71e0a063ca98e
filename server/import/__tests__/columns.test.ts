import { vinEnding } from '../../../test/support/cars';
import { matchHeading } from '../columns/heading';
import { COLUMN_NAMES } from '../columns/names';
import { csv, open, readRow } from './files';

test.each([
  ['Stock #', 'stockNumber'],
  ['STK NO.', 'stockNumber'],
  ['Vehicle Vin', 'vin'],
  ['Vehicle Trim Level', 'trim'],
  ['Series', 'trim'],
  ['Colour', 'exteriorColor'],
  ['Int_Color_Generic', 'interiorColor'],
  ['SpecialPrice', 'price'],
  ['Asking Price ($)', 'price'],
  ['Inet Prc', 'price'],
  ['Price /\n% Mkt', 'price'],
  ['VEHICLES_Price_Asking', 'price'],
  ['Ext Clr', 'exteriorColor'],
  ['Days In Inv', 'age'],
  ['Mileage (approx)', 'mileage'],
  ['price_usd', 'price'],
  ['Mileage in km', 'mileage'],
  ['Année', 'year'],
  ['WebAdDescription', 'description'],
  ['Date In Stock (mm/dd/yyyy)', 'inStockOn'],
  ['days_on_lot', 'age'],
])('%s holds the %s', (heading, field) => {
  expect(matchHeading(heading).field).toBe(field);
});

test('no name is claimed by two fields', () => {
  for (const [field, names] of Object.entries(COLUMN_NAMES)) {
    for (const name of names.split(',')) {
      expect([name, matchHeading(name).field]).toEqual([name, field]);
    }
  }
});

test.each([
  'Cost',
  'Unit Cost',
  'Cost Price',
  'Invoice Price',
  'Wholesale Price',
  'Price (wholesale)',
  'Price (MSRP)',
  'MSRP',
  'Sticker Price',
  'Suggested Retail Price',
  'Purchase Price',
  'Book Retail',
  'Other Price/Cost',
  'Down Payment',
  'Price per month',
  'Price ($/mo)',
  'Price ($k)',
  'Price ($000)',
  'Inv Price',
  'Price %',
])('%s is never the price', async heading => {
  const file = await open(
    csv([{ Stock: 'A1', Model: 'Civic', [heading]: 9000 }]),
  );
  expect(file.rows[0].values.priceCents).toBeUndefined();
  expect(file.warnings[0]).toContain('No column is read as the price');
});

test.each([
  [['300', '200', '100'], 100],
  [['300', '200', '0.00'], 200],
  [['300', 'NULL', ''], 300],
])(
  'of retail, selling and internet prices %j, %d wins',
  async ([Retail, SellingPrice, Internet_Price], price) => {
    const { values } = await readRow({
      MSRP: 900,
      Retail,
      SellingPrice,
      Internet_Price,
    });
    expect(values.priceCents).toBe(price * 100);
  },
);

describe('a file without a header', () => {
  const content = csv(
    [1, 2].map(n => [
      'U',
      vinEnding(n),
      'DODGE',
      'DURANGO',
      2019,
      48_000 + n,
      9000,
      19_500,
    ]),
  );

  test('waits for the owner, offering only the columns that are unmistakable', async () => {
    const { obstacle, columns, rows } = await open(content);
    expect(obstacle).toContain('no header');
    expect(columns.map(column => column.field)).toEqual([
      null,
      'vin',
      'make',
      null,
      'year',
      null,
      null,
      null,
    ]);
    expect(rows).toEqual([]);
  });

  test("is read from its first row with the owner's columns", async () => {
    const columns = [
      null,
      'vin',
      'make',
      'model',
      'year',
      'mileage',
      null,
      'price',
    ];
    const { rows } = await open(content, { choices: { columns } });
    expect(rows).toMatchObject([
      { row: 1, values: { mileage: 48_001, priceCents: 1_950_000 } },
      { row: 2, values: { mileage: 48_002 } },
    ]);
  });
});

test('a header of unknown names is still a header', async () => {
  const { obstacle, columns } = await open('Nummer;Typ;Betrag\n17;Golf;9500');
  expect(obstacle).toContain('No column is known');
  expect(columns[1]).toEqual({
    heading: 'Typ',
    field: null,
    examples: ['Golf'],
  });
});

test('a row of units under the header applies to its columns', async () => {
  const { rows } = await open(
    'Stock,Model,Price,Odometer\n,,$,[km]\nA1,Fit,9500,7560',
  );
  expect(rows).toEqual([
    { row: 3, reason: expect.stringContaining('is in kilometers') },
  ]);
});

test('an Internet Special flag is not a price of $1', async () => {
  const { values } = await readRow({ InternetSpecial: 1, Price: 9500 });
  expect(values.priceCents).toBe(950_000);
});

test.each([
  [{ store_code: 'S1' }, 'G7'],
  [{}, undefined],
])(
  'beside the columns %j, id gives the stock number %s',
  async (cells, expected) => {
    const { rows } = await open(
      csv([{ vin: vinEnding(1), id: 'G7', ...cells }]),
    );
    expect(rows[0].values.stockNumber).toBe(expected);
  },
);

test('VINs under an unknown heading are detected by content', async () => {
  const { values } = await readRow({ 'Ident.': vinEnding(1) });
  expect(values.vin).toBe(vinEnding(1));
});

test('a Description of year, make and model identifies the vehicle', async () => {
  const { rows } = await open('Stock,Description\nA1,2016 Honda Fit');
  expect(rows[0].values).toMatchObject({
    year: 2016,
    make: 'Honda',
    model: 'Fit',
    description: undefined,
  });
});

test('the last 6 characters of the VIN are not a chassis number', async () => {
  const vin = vinEnding(1);
  const { values } = await readRow({ VIN: vin, 'Last 6': vin.slice(-6) });
  expect(values).toMatchObject({ vin, chassisNumber: undefined });
});
