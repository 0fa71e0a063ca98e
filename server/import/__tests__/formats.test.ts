import { LIMITS } from '@lotlight/domain/limits';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { csv, DURANGO, open, workbook } from './files';

const HEADER = [
  'Stock',
  'VIN',
  'Year',
  'Make',
  'Model',
  'Price',
  'Miles',
  'Stock Date',
  'Options',
];
const CARS = [
  [
    '0042',
    DURANGO,
    2019,
    'Dodge',
    'Durango',
    19_499.99,
    48_208,
    '2026-03-04',
    'ABS, Sunroof, Tow hitch',
  ],
  ['B7', null, 1972, 'Citroën', 'DS', 31_000, 90_000, '2026-01-02', null],
];
const TABLE = [HEADER, ...CARS];

const valuesIn = async (content, options?) =>
  (await open(content, options)).rows.map(row => row.values ?? row);

test.each([
  ['semicolons', () => csv(TABLE, { delimiter: ';' })],
  ['tabs', () => csv(TABLE, { delimiter: '\t' })],
  ['pipes', () => csv(TABLE, { delimiter: '|' })],
  [
    'a sep= line',
    () => `sep=;\n${csv(TABLE, { delimiter: ';', quotes: true })}`,
  ],
  ['a byte order mark', () => `\ufeff${csv(TABLE)}`],
  [
    'UTF-16',
    () => Buffer.from(`\ufeff${csv(TABLE, { delimiter: '\t' })}`, 'utf16le'),
  ],
  ['old Mac line ends', () => csv(TABLE, { newline: '\r' })],
  ['mixed line ends', () => csv(TABLE).replace('\r\n', '\n')],
  ['reversed columns', () => csv(TABLE.map(row => row.toReversed()))],
  [
    'a title',
    () => csv([['Stock list; June 2026'], ['Printed by', 'Sam'], [], ...TABLE]),
  ],
  [
    'empty rows',
    () => csv([HEADER, CARS[0], [], Array(9).fill(' '), CARS[1], []]),
  ],
  [
    'a repeated header and totals',
    () =>
      csv([
        HEADER,
        CARS[0],
        HEADER,
        CARS[1],
        ['Total: 2 vehicles', '', 50_499.99],
      ]),
  ],
  [
    'an .xlsx behind a cover sheet',
    () =>
      workbook(
        [['Read me']],
        [
          ['Stock list'],
          [],
          HEADER,
          ...CARS.map(car => car.with(7, new Date(car[7]))),
        ],
      ),
  ],
])('the same cars come from %s', async (_way, save) => {
  const plain = await valuesIn(csv(TABLE));
  expect(plain).toMatchObject([
    { stockNumber: '0042', priceCents: 1_949_999, inStockOn: '2026-03-04' },
    { make: 'Citroën', mileage: 90_000 },
  ]);
  expect(await valuesIn(await save())).toEqual(plain);
});

test('rows are numbered as a spreadsheet numbers them, across a long file', async () => {
  const rows = Array.from({ length: 9000 }, (_, n) => [
    `S${n}`,
    'Civic',
    'One.\r\nTwo.',
  ]);
  const file = await open(
    csv([['Title'], [], ['Stock', 'Model', 'Description'], ...rows]),
  );
  expect(file.rows.map(({ row, values }) => [row, values.description])).toEqual(
    rows.map((_, n) => [n + 4, 'One.\nTwo.']),
  );
});

test("text that isn't Unicode is named, and read once its encoding is chosen", async () => {
  const bytes = Buffer.from(csv(TABLE), 'latin1');
  expect((await open(bytes)).rows[1].notes[0]).toMatch(/^Make .* encoding/);
  expect(
    (await valuesIn(bytes, { choices: { encoding: 'windows-1252' } }))[1].make,
  ).toBe('Citroën');
});

test('a row whose cells have slipped is skipped, not misread', async () => {
  const rows = await valuesIn(
    'Stock,Price,Miles,Color\nA,1,2,\nB,$19,500,48208,\nC,19\nD,1,2,Red',
  );
  expect(rows.map(row => row.stockNumber ?? row.reason)).toEqual([
    'A',
    expect.stringContaining('4 columns, but this row has 5'),
    expect.stringContaining('4 columns, but this row has 2'),
    'D',
  ]);
});

test.each([
  ['Condition,Stock,Make\nAverage,A1,Honda', 'A1'],
  ['Stock,Price\nSUM001,9500', 'SUM001'],
  ['Stock,Price\nA1,9500\n1 records listed.', 'A1'],
])('only summary rows are dropped from %j', async (content, stockNumber) => {
  expect(await valuesIn(content)).toMatchObject([{ stockNumber }]);
});

test('a price that fails to decode reports the encoding', async () => {
  const bytes = Buffer.from('Stock,Price\nA1,£9500', 'latin1');
  expect(await valuesIn(bytes)).toEqual([
    { row: 2, reason: expect.stringMatching(/^Price .* encoding/) },
  ]);
});

test('a 16-digit stock number in a workbook keeps every digit', async () => {
  const file = await workbook([
    ['Stock', 'Model'],
    [1234567890123456, 'Civic'],
  ]);
  expect(await valuesIn(file)).toMatchObject([
    { stockNumber: '1234567890123456' },
  ]);
});

test('a second sheet of cars is named', async () => {
  const { warnings } = await open(await workbook(TABLE, TABLE));
  expect(warnings).toEqual([expect.stringContaining('"Sheet 2" is not read')]);
});

async function withSheetXml(change) {
  const parts = unzipSync(await workbook(TABLE));
  const name = 'xl/worksheets/sheet1.xml';
  return Buffer.from(
    zipSync({ ...parts, [name]: strToU8(change(strFromU8(parts[name]))) }),
  );
}

/** A valid workbook whose last entry exceeds the limit. */
async function createZipBomb() {
  const parts = unzipSync(await workbook(TABLE));
  parts['padding.bin'] = new Uint8Array(LIMITS.importUnpackedBytes + 1);
  return Buffer.from(zipSync(parts, { level: 1 }));
}

function understateLastEntry(zip) {
  zip.writeUInt32LE(100, zip.lastIndexOf('PK\x03\x04') + 22);
  zip.writeUInt32LE(100, zip.lastIndexOf('PK\x01\x02') + 24);
  return zip;
}

test.each([
  ['an empty file', () => ' \n', 'empty'],
  [
    'an .xls',
    () => Buffer.from('d0cf11e0a1b11ae1', 'hex'),
    'older or password-protected',
  ],
  ['a web page', () => '<html><table>', 'web page'],
  [
    'a cut-off workbook',
    async () => (await workbook(TABLE)).subarray(0, 900),
    'damaged',
  ],
  [
    'another kind of zip',
    () => zipSync({ 'a.txt': strToU8('hi') }),
    "isn't an Excel workbook",
  ],
  [
    'an unclosed quote',
    () => 'Stock,Model\nA,"Civic\nB,Fit',
    'Row 2 has a quotation mark',
  ],
  [
    'a quote that swallows a row',
    () => 'Stock,Model\nA,"Civic\nB,"Fit"\nC,Rio',
    'Row 2 has a quotation mark',
  ],
  [
    'a second table',
    () => csv([...TABLE, HEADER.toReversed()]),
    'Row 4 starts another table',
  ],
  [
    'too many bytes',
    () => Buffer.alloc(LIMITS.importBytes + 1, 'PK\x03\x04'),
    '60 MB',
  ],
  [
    'too many rows',
    () => `Stock,Model\n${'A,B\n'.repeat(LIMITS.importRows + 1)}`,
    '50,000 rows',
  ],
  [
    'too many columns',
    () => `Stock,Model${','.repeat(LIMITS.importColumns)}`,
    '500 columns',
  ],
  [
    'an endless row',
    () => `Stock,Model\n"${'a"b'.repeat(1e6)}`,
    'Row 2 is longer',
  ],
  ['a zip bomb', createZipBomb, 'once unpacked'],
  [
    'a zip bomb that lies about its size',
    async () => understateLastEntry(await createZipBomb()),
    'damaged',
  ],
  [
    'a workbook that repeats one long shared string',
    () => workbook(Array(4_000).fill(['x'.repeat(30_000)])),
    '100 MB of text in its cells',
  ],
  [
    'a workbook with an overlong row',
    () => workbook([HEADER, HEADER.map(() => 'x'.repeat(30_000))]),
    '250,000 characters in one row',
  ],
  [
    'a sheet with a cell in its far corner',
    () =>
      withSheetXml(xml =>
        xml.replace(
          '</sheetData>',
          '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>$&',
        ),
      ),
    'more than can be read',
  ],
])('%s is refused with its cause', async (_kind, save, cause) => {
  await expect(open(await save())).rejects.toMatchObject({
    code: expect.stringMatching(/invalid|too_large/),
    message: expect.stringContaining(cause),
  });
});
