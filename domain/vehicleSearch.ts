import { searchTextOf, splitTokens, wordPieces } from './search';
import type { Vehicle } from './vehicle';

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
    splitTokens(car.make),
    splitTokens(`${car.model} ${badge}`),
    ...wordPieces(`${car.trim} ${car.exteriorColor} ${car.interiorColor}`),
  ];
  const numbers = [car.vin, car.chassisNumber, car.stockNumber];
  return searchTextOf(
    names.flatMap(tails),
    numbers.map(number => splitTokens(number ?? '').join('')),
  );
}
