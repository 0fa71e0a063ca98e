import type { Vehicle } from '@lotlight/domain/vehicle';
import { squash } from '../cells/names';
import type { Essentials } from '../rows/readCar';

export const IDENTITY = [
  'id',
  'vin',
  'chassisNumber',
  'stockNumber',
  'year',
  'make',
  'model',
  'trim',
  'exteriorColor',
  'mileage',
  'priceCents',
  'status',
  'removedAt',
] as const;

export type KnownCar = Pick<Vehicle, (typeof IDENTITY)[number]>;

/** A row and a car can match when both have this key, and it is the same. */
type Key = (car: KnownCar | Essentials) => string | null | undefined;

export interface MatchRule {
  keys: Key[];
  allows?(row: Essentials, car: KnownCar): boolean;
  /** Cars that tie under this rule are as good as each other. */
  anyWillDo?: boolean;
}

const vin: Key = car => car.vin;
const ownId: Key = car => ('id' in car ? car.id : car.ownId);
const chassis: Key = car => squash(car.chassisNumber ?? '');
const stock: Key = car => car.stockNumber?.toUpperCase();
/** A spreadsheet removes leading zeros. */
const getUnpaddedStock: Key = car => stock(car)?.replace(/^0+/, '');
const title: Key = car => squash([car.year, car.make, car.model].join());
const looks: Key = car =>
  squash([car.trim, car.exteriorColor, car.mileage ?? 0].join());
const price: Key = car => String(car.priceCents ?? 0);

/** Numbers get reused. One difference is a correction; two make another car. */
function isCloseEnough({ year, make, model }: Essentials, car: KnownCar) {
  const differences = [
    year && year !== car.year,
    make && squash(make) !== squash(car.make),
    model && squash(model) !== squash(car.model),
  ].filter(Boolean).length;
  const isGone = car.status === 'sold' || car.removedAt;
  return differences <= (isGone ? 0 : 1);
}

const hasNoNumber = (row: Essentials) =>
  ![vin, chassis, stock].some(key => key(row));

/** From the strongest evidence to the weakest. */
export const MATCH_RULES: MatchRule[] = [
  { keys: [vin], anyWillDo: true },
  { keys: [ownId, stock] },
  { keys: [chassis, stock, title] },
  { keys: [chassis, title] },
  { keys: [stock, title] },
  { keys: [chassis], allows: isCloseEnough },
  { keys: [stock], allows: isCloseEnough },
  { keys: [getUnpaddedStock, title] },
  // So that a list without any numbers adds no twins when it is imported again.
  { keys: [title, looks, price], allows: hasNoNumber, anyWillDo: true },
  { keys: [title, looks], allows: hasNoNumber, anyWillDo: true },
];

/** What two rows of one file share when they are about the same car. */
export const duplicateKey = (row: Essentials) =>
  row.vin ??
  (hasNoNumber(row)
    ? undefined
    : [chassis(row) || stock(row), title(row), row.ownId].join());
