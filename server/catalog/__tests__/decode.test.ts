import fc from 'fast-check';
import { vinSpecsSchema } from '@lotlight/domain/vinSpecs';
import { serverForTests } from '../../../test/support/testServer';
import { decodeVins } from '../decodeVins';
import { SCION, vinOf } from './vins';

const server = serverForTests();
let member;
beforeAll(async () => {
  member = await server.addMember('sales');
});

const decode = async vin => (await member.get(`/vin/${vin}/specs`)).body;

it('decodes from the national tables alone, leaving unknown specs null', async () => {
  expect(await decode('1c4rdjdg2 kc812376')).toMatchObject({
    year: 2019,
    make: 'Dodge',
    options: [
      {
        model: 'Durango',
        trim: 'GT',
        specs: {
          body: 'SUV',
          engine: '3.6L V6',
          fuel: 'Gasoline',
          transmission: null,
          doors: 4,
          seats: null,
        },
      },
    ],
  });
});

it.each([
  ['a shared WMI', '5N1AL0MM9EC526377', '2014 Infiniti QX60'],
  ['a shared WMI', 'KMHGN4JE7HU175699', '2017 Genesis G80'],
  ['a digit in position 7', 'YV4A221K6L1557310', '2020 Volvo XC90'],
  ['a weight class', 'W1W8ND6Y4ST198001', '2025 Mercedes-Benz Sprinter 3500'],
  ["a parent's make", SCION, '2008 Scion tC'],
  ["a parent's make", vinOf('1C6RD7PT', 'CS'), '2012 Ram 1500'],
  ['the years before Ram', vinOf('1D7HU182', '8S'), '2008 Dodge Ram 1500'],
  ['a series', vinOf('WBAPK5G5', 'BN'), '2011 BMW 3 Series'],
  [
    'a year missing from the filings',
    vinOf('2T3B1RFV', 'NW'),
    '2022 Toyota RAV4',
  ],
])('names a car with %s (%s)', async (_, vin, title) => {
  const { year, make, options } = await decode(vin);
  expect(`${year} ${make} ${options[0].model}`).toBe(title);
});

it('offers each trim of a list, and reads the cab filed beside them', async () => {
  const { options } = await decode('1C6SRFFT8MN686565');
  expect(
    options.map(({ trim, specs }) => [trim, specs.doors, specs.drive]),
  ).toEqual([
    ['Big Horn', 4, '4WD'],
    ['Lonestar', 4, '4WD'],
  ]);
});

it.each([
  [vinOf('5UXTY5C0', 'L9'), { drive: 'AWD' }],
  [vinOf('WBAPK5G5', 'BN'), { engine: '3.0L I6' }],
  [vinOf('1FTEW1CP', 'JF'), { drive: 'RWD', doors: 4 }],
  [vinOf('1FTMF1EP', 'JF'), { drive: '4WD', doors: 2 }],
  [vinOf('2CNFLFE5', 'B6'), { drive: null }],
  [vinOf('2CNFLGE5', 'B6'), { drive: '4WD' }],
  [vinOf('5LMFU285', '9L'), { drive: '4WD' }],
  [vinOf('1HGCM554', '5A'), { transmission: 'Manual' }],
  [vinOf('1HGCM564', '5A'), { transmission: 'Automatic' }],
])("reads trim names and makers' codes in %s", async (vin, specs) => {
  expect((await decode(vin)).options[0].specs).toMatchObject(specs);
});

it('gives what it can of a car newer than the data', async () => {
  expect(await decode('3GNARHEG4VL148443')).toEqual({
    year: 2027,
    make: 'Chevrolet',
    options: [],
  });
});

it('leaves the make open for an unknown WMI', async () => {
  expect(await decode(vinOf('AAAZZZAB', 'KU'))).toEqual({
    year: 2019,
    make: null,
    options: [],
  });
});

it('refuses an invalid VIN with the cause', async () => {
  const { status, body } = await member.get('/vin/1C4RDJDG3KC812376/specs');
  expect(status).toBe(400);
  expect(body.fields.vin).toMatch(/check digit/);
});

it('decodes any VIN, the same in a batch as alone', async () => {
  const vins = fc.sample(
    fc
      .tuple(
        fc.constantFrom(
          '1C4RDJ',
          '1GCEK1',
          'WBAPK',
          '4T1B',
          '1FTEW1',
          'WP0A',
          '1H9',
        ),
        fc.stringMatching(/^[A-HJ-NPR-Z0-9]{7}$/),
      )
      .map(([start, rest]) => vinOf((start + rest).slice(0, 8), rest.slice(5))),
    150,
  );
  const batch = await decodeVins(server.db, vins);
  expect([...batch.values()].some(car => car.options.length > 0)).toBe(true);
  for (const vin of vins) {
    expect(vinSpecsSchema.parse(batch.get(vin))).toEqual(await decode(vin));
  }
});
