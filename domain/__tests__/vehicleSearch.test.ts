import fc from 'fast-check';
import { matchesTerms, searchTerms } from '../search';
import { makeCar } from './car';

const finds = (query, fields) =>
  matchesTerms(makeCar(fields).searchText, searchTerms(query));

test.each([
  ['silver 2016 honda', { exteriorColor: 'Lunar Silver' }],
  ['honda,2016', {}],
  ['crv', {}],
  ['CR-V', { model: 'CRV' }],
  ['cr v', {}],
  ['f150', { model: 'F-150' }],
  ['f 150', { model: 'F150' }],
  ['rav 4', { model: 'RAV4' }],
  ['landrover', { make: 'Land Rover' }],
  ['benz', { make: 'Mercedes-Benz' }],
  ['rx350', { model: 'RX', trim: '350 F Sport' }],
  ['citroen', { make: 'Citroën' }],
  ['ŠKODA', { make: 'Skoda' }],
  ['weiss', { exteriorColor: 'Weiß' }],
  ['tan', { interiorColor: 'Black/Tan' }],
  ['town & country', { model: 'Town & Country' }],
  ['t-204', { stockNumber: 'UT 2041' }],
  ['5f07', { chassisNumber: '5F07C-123456' }],
  [' ', {}],
])('"%s" finds %j', (query, fields) => {
  expect(finds(query, fields)).toBe(true);
});

test.each([
  ['red', { trim: 'Preferred' }],
  ['tan', { model: 'Mustang' }],
  ['xlt', { trim: 'XL Tremor' }],
  ['honda civic', {}],
  ['376a1', { vin: '1C4RDJDG2KC812376' }],
  ['ion', { trim: 'A|Edition' }],
])('"%s" does not find %j', (query, fields) => {
  expect(finds(query, fields)).toBe(false);
});

test('any part of a VIN finds its car', () => {
  const vin = '1C4RDJDG2KC812376';
  fc.assert(
    fc.property(fc.nat(16), fc.nat(16), (start, length) => {
      expect(finds(vin.substr(start, length + 1), { vin })).toBe(true);
    }),
  );
});

test('a car is found by any of its own words, in any order and any script', () => {
  const anyText = fc.oneof(fc.string(), fc.string({ unit: 'grapheme' }));
  const fieldsAndWords = fc
    .record({
      make: anyText,
      model: anyText,
      trim: anyText,
      stockNumber: anyText,
    })
    .chain(fields =>
      fc.tuple(
        fc.constant(fields),
        fc.shuffledSubarray(Object.values(fields).join(' ').split(' ')),
      ),
    );
  fc.assert(
    fc.property(fieldsAndWords, ([fields, words]) => {
      expect(finds(words.join(' '), fields)).toBe(true);
      expect(searchTerms(words.join(' ')).join('')).toMatch(/^[\p{L}\p{N}]*$/u);
    }),
    { numRuns: 500 },
  );
});
