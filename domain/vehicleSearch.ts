import { searchWords, wordPieces } from './search';
import type { Vehicle } from './vehicle';

/**
 * A search text is " word word|number number". A term must start a word, so that
 * "tan" finds no Mustang, or be any part of a VIN, chassis or stock number.
 */
const NUMBERS_MARK = '|';

export type Searchable = Pick<
  Vehicle,
  | 'year'
  | 'make'
  | 'model'
  | 'trim'
  | 'exteriorColor'
  | 'interiorColor'
  | 'vin'
  | 'chassisNumber'
  | 'stockNumber'
>;

/** A name from each of its pieces on: "f150" and "150", "landrover" and "rover". */
const tails = (pieces: string[]) =>
  pieces.map((_, start) => pieces.slice(start).join(''));

export function vehicleSearchText(car: Searchable): string {
  // People write an RX whose trim is "350 F Sport" as "rx350".
  const badge = /^\d{3,}[a-z]?\b/i.exec(car.trim)?.[0] ?? '';
  const names = [
    [String(car.year)],
    wordPieces(car.make).flat(),
    wordPieces(`${car.model} ${badge}`).flat(),
    ...wordPieces(`${car.trim} ${car.exteriorColor} ${car.interiorColor}`),
  ];
  const words = [...new Set(names.flatMap(tails))];
  const numbers = [car.vin, car.chassisNumber, car.stockNumber]
    .map(number => searchWords(number ?? '').join(''))
    .filter(Boolean);
  return ` ${words.join(' ')}${NUMBERS_MARK}${numbers.join(' ')}`;
}

/** What a query asks for; every term must match, in any order. */
export const searchTerms = (query: string) => [...new Set(searchWords(query))];

export function matchesTerms(searchText: string, terms: string[]): boolean {
  const numbersFrom = searchText.indexOf(NUMBERS_MARK);
  return terms.every(
    term =>
      searchText.includes(` ${term}`) || searchText.includes(term, numbersFrom),
  );
}
