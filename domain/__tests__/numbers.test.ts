import fc from 'fast-check';
import { LIMITS } from '../limits';
import { formatMoney, readDistance, readMoney } from '../numbers';

const anyPrice = fc.integer({ min: 0, max: LIMITS.priceCents });

test.each([
  ['$19,500', 1950000],
  [' 19500 ', 1950000],
  ['$ 19,500.5', 1950050],
  ['19 500,50 €', 1950050],
  ['19.500,50', 1950050],
  ['1.234.567', 123456700],
  ['19’500', 1950000],
  ['48900.00 CAD', 4890000],
  ['USD 100', 10000],
  ['19500.0000', 1950000],
  ['19.5k', 1950000],
  ['0', 0],
])('reads the price %j', (typed, cents) => {
  expect(readMoney(typed)).toEqual({ value: cents });
});

test.each([
  ['19.500', 'could be 19500 or a decimal'],
  ['-5', 'below zero'],
  ['($5.00)', 'below zero'],
  ['19,50,0', 'not a number'],
  ['1e5', 'not a number'],
  ['call', 'not a number'],
  ['', 'not a number'],
])('names what is wrong with the price %j', (typed, cause) => {
  expect(readMoney(typed).problem).toContain(cause);
});

test.each([
  ['48,208', 48208],
  ['48208 mi.', 48208],
  ['7560 KM', 7560],
  ['48k miles', 48000],
  ['48,208.7', 48208],
])('reads the distance %j', (typed, distance) => {
  expect(readDistance(typed)).toEqual({ value: distance });
});

test('reads back every price that it shows', () => {
  const currencies = fc.constantFrom('USD', 'CAD', 'EUR', 'GBP', 'CHF', 'MXN');
  fc.assert(
    fc.property(anyPrice, currencies, (cents, currency) => {
      expect(readMoney(formatMoney(cents, currency))).toEqual({ value: cents });
    }),
  );
});

test('reads a price in any locale as the same amount', () => {
  const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'fr-CA');
  fc.assert(
    fc.property(anyPrice, locales, (cents, locale) => {
      const typed = (cents / 100).toLocaleString(locale, {
        minimumFractionDigits: 2,
      });
      expect(readMoney(typed)).toEqual({ value: cents });
    }),
  );
});

test('answers any text with whole cents or a problem', () => {
  const nearlyNumbers = fc.string({ unit: fc.constantFrom(...'0129,. $k-e') });
  fc.assert(
    fc.property(
      fc.oneof(nearlyNumbers, fc.string({ unit: 'binary' })),
      typed => {
        const { value, problem } = readMoney(typed);
        expect(
          Boolean(problem) || (Number.isInteger(value) && value >= 0),
        ).toBe(true);
      },
    ),
    { numRuns: 2000 },
  );
});
