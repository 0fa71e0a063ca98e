import type { DistanceUnit } from '@lotlight/domain/account';

const CODES = new Set(Intl.supportedValuesOf('currency'));

const LOCAL_MARKS = new Map([
  ['US$', 'USD'],
  ['C$', 'CAD'],
  ['CA$', 'CAD'],
  ['CAN$', 'CAD'],
  ['CDN', 'CAD'],
  ['CDN$', 'CAD'],
  ['A$', 'AUD'],
  ['AU$', 'AUD'],
  ['NZ$', 'NZD'],
  ['MX$', 'MXN'],
  ['HK$', 'HKD'],
  ['S$', 'SGD'],
  ['R$', 'BRL'],
]);

/** The currency that a text names: its ISO code, else its sign. */
export function currencyIn(text: string): string | undefined {
  const words = text.toUpperCase().match(/[A-Z]+\$?/g) ?? [];
  return (
    words
      .map(word => LOCAL_MARKS.get(word) ?? word.replace('$', ''))
      .find(code => CODES.has(code)) ?? /\p{Sc}/u.exec(text)?.[0]
  );
}

/** The marks that mean a currency: "CAD" and "$". */
export function marksOf(currency: string): string[] {
  const zero = new Intl.NumberFormat('en-US', {
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
  }).format(0);
  return [currency, ...(zero.match(/\p{Sc}/u) ?? [])];
}

const KILOMETRES = /(?<![a-z])(kms?|kilom[eè]t[a-z]+)(?![a-z])/i;
const MILES = /(?<![a-z])(mi|miles?)(?![a-z])/i;

export function distanceUnitIn(text: string): DistanceUnit | undefined {
  if (KILOMETRES.test(text)) {
    return 'km';
  }
  return MILES.test(text) ? 'mi' : undefined;
}

export const UNIT_NAMES: Record<DistanceUnit, string> = {
  mi: 'miles',
  km: 'kilometers',
};

const METRES: Record<DistanceUnit, number> = { mi: 1609.344, km: 1000 };

export const convertDistance = (
  distance: number,
  from: DistanceUnit,
  to: DistanceUnit,
) => Math.round((distance * METRES[from]) / METRES[to]);
