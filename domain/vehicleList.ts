import type {
  Vehicle,
  VehicleQuery,
  VehicleSort,
  VehicleSummary,
} from './vehicle';
import { ageBandDates } from './vehicleAge';
import { matchesTerms, searchTerms } from './search';

const ARRIVAL = ['inStockOn', 'createdAt', 'id'] as const;
const PRICE = ['priceCents', ...ARRIVAL] as const;
const MILEAGE = ['mileage', ...ARRIVAL] as const;

export type SortKey = (typeof PRICE | typeof MILEAGE)[number];

/** The server orders its pages by these too. */
export const SORT_ORDERS: Record<
  VehicleSort,
  { keys: readonly SortKey[]; descending: boolean }
> = {
  newest: { keys: ARRIVAL, descending: true },
  oldest: { keys: ARRIVAL, descending: false },
  priceLow: { keys: PRICE, descending: false },
  priceHigh: { keys: PRICE, descending: true },
  mileageLow: { keys: MILEAGE, descending: false },
  mileageHigh: { keys: MILEAGE, descending: true },
};

type Sortable = Pick<VehicleSummary, SortKey>;

export function compareVehicles(sort: VehicleSort) {
  const { keys, descending } = SORT_ORDERS[sort];
  return (a: Sortable, b: Sortable) => {
    const key = keys.find(name => a[name] !== b[name]);
    if (!key) {
      return 0;
    }
    const isLess = a[key] < b[key];
    return isLess === descending ? 1 : -1;
  };
}

/** Whether a car belongs in a list. One without `removedAt` counts as not removed. */
export function vehicleFilter(
  { q = '', status, age }: Pick<VehicleQuery, 'q' | 'status' | 'age'>,
  today: string,
) {
  const terms = searchTerms(q);
  const dates = age && ageBandDates(age, today);
  return (car: VehicleSummary & Partial<Pick<Vehicle, 'removedAt'>>) => {
    const shelf = car.removedAt ? 'removed' : car.status;
    const isOfAge =
      !dates ||
      (car.status !== 'sold' &&
        shelf !== 'removed' &&
        car.inStockOn >= dates.first &&
        car.inStockOn <= dates.last);
    return (
      (status ? shelf === status : shelf !== 'removed') &&
      isOfAge &&
      matchesTerms(car.searchText, terms)
    );
  };
}

export const summaryOf = (car: Vehicle): VehicleSummary => ({
  id: car.id,
  vin: car.vin,
  stockNumber: car.stockNumber,
  year: car.year,
  make: car.make,
  model: car.model,
  trim: car.trim,
  priceCents: car.priceCents,
  mileage: car.mileage,
  exteriorColor: car.exteriorColor,
  status: car.status,
  soldPriceCents: car.soldPriceCents,
  soldAt: car.soldAt,
  inStockOn: car.inStockOn,
  createdAt: car.createdAt,
  searchText: car.searchText,
  coverPath: car.photoPaths[0] ?? null,
});
