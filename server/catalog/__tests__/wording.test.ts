import fc from 'fast-check';
import { modelsOf } from '../decoder/models';
import { namesakesOf } from '../decoder/namesakes';
import { keyMatches, matchPatterns } from '../decoder/patterns';
import { trimsOf } from '../decoder/trims';
import { DURANGO } from './vins';

it('matches a key as the equivalent regular expression does', () => {
  const parts = fc.constantFrom('A', 'B', '1', '*', '[AB]', '[A-C]', '[1-3D]');
  fc.assert(
    fc.property(
      fc.array(parts, { maxLength: 3 }),
      fc.stringMatching(/^[A-D1-4]{0,4}$/),
      (key, subject) => {
        const expression = new RegExp(`^${key.join('').replaceAll('*', '.')}`);
        expect(keyMatches(key.join(''), subject)).toBe(
          expression.test(subject),
        );
      },
    ),
    { numRuns: 1_000 },
  );
});

it('matches each VIN by its own prefix when VINs share a schema', () => {
  const schema = {
    firstYear: 2019,
    patterns: [
      ['R[A-D]J', 'model', 'Durango', 1],
      ['*J', 'model', 'Cherokee', 1],
    ],
  };
  const getModels = vin => matchPatterns(vin, [schema]).facts.model;
  expect(getModels(DURANGO)).toEqual(['Durango']);
  expect(getModels(DURANGO.replace('RDJ', 'RJF'))).toEqual(['Cherokee']);
  expect(getModels(DURANGO.replace('RDJ', 'RDH'))).toBeUndefined();
});

it('prefers the latest schema, then the latest edit', () => {
  const { facts } = matchPatterns(DURANGO, [
    { firstYear: 2012, patterns: [['RD', 'model', 'Old', 9]] },
    {
      firstYear: 2019,
      patterns: [
        ['RD', 'model', 'Draft', 1],
        ['R*J**|K', 'model', 'Final', 2],
      ],
    },
  ]);
  expect(facts.model[0]).toBe('Final');
});

it.each([
  ['Chevrolet', 'Silverado HD', '2500', ['Silverado 2500HD']],
  ['Chevrolet', 'Silverado', '1/2 Ton', ['Silverado 1500']],
  ['Chevrolet', 'Express', '2500/3500', ['Express']],
  ['Chevrolet', 'GMT-400', '3/4 ton', ['C/K 2500']],
  ['Dodge', 'Caravan/Grand Caravan', '', ['Caravan', 'Grand Caravan']],
  ['Toyota', 'RAV4 Prime (PHEV)', '', ['RAV4 Prime']],
  ['Nissan', 'Nissan Z', '', ['Z']],
])('names the %s filed as "%s" "%s"', (make, model, series, names) => {
  const facts = { make: [make], model: [model], series: [series] };
  expect(modelsOf(facts, 2005).map(({ name }) => name)).toEqual(names);
});

it.each([
  ['Dodge', 'R/T, SXT/SE', ['R/T', 'SXT', 'SE']],
  ['Dodge', 'LA', ['']],
  [
    'Toyota',
    'XLE/Ltd/LE w/Premium pkg',
    ['XLE', 'Limited', 'LE w/Premium pkg'],
  ],
  ['Toyota', 'GSU40L/GSU45L', ['']],
  ['Honda', 'ELITE or EX-L', ['Elite', 'EX-L']],
  [
    'Jeep',
    'Latitude(US,Mex), Longitude(BUX), North(Can)',
    ['Latitude', 'North'],
  ],
  ['Subaru', 'Trg+ES+NAVI(H/K)+M/R', ['Touring']],
  ['Mercedes-Benz', 'GLS450-4M', ['GLS450 4MATIC']],
  ['GMC', '3/4 Ton', ['']],
])('lists the %s trims filed as "%s"', (make, trim, names) => {
  const trims = trimsOf(
    { trim: [trim] },
    { make, name: 'Car', trimPrefix: '' },
  );
  expect(trims.map(({ name }) => name)).toEqual(names);
});

it.each([
  ['F-150', '', ['F150 Pickup']],
  ['Yukon XL', '', ['Yukon 1500']],
  ['X3', 'M40i', ['X3 M40i']],
  ['Cherokee', '', ['Cherokee']],
  ['Grand Am', '', []],
  ['Ioniq 5', '', []],
])(
  "finds the %s %s under the EPA's names, and no other car",
  (name, trim, found) => {
    const lineup = [
      ['F150 Pickup', 'F150'],
      ['Yukon 1500', 'Yukon'],
      ['X3 M40i', 'X3'],
      ['X3 sDrive30i', 'X3'],
      ['X4 M40i', 'X4'],
      ['Cherokee'],
      ['Grand Cherokee'],
      ['Ioniq 6'],
    ].map(([model, baseModel = model]) => ({ model, baseModel }));
    const car = { make: 'Any', name, filedName: name };
    expect(
      namesakesOf(lineup, car, trim, () => true).map(({ model }) => model),
    ).toEqual(found);
  },
);
