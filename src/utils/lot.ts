import type { Page } from '@lotlight/domain/fields';
import type { Vehicle, VehicleSummary } from '@lotlight/domain/vehicle';
import {
  compareVehicles,
  summaryOf,
  vehicleFilter,
} from '@lotlight/domain/vehicleList';
import type { Lot, VehicleFilter } from '../types/vehicles';

type Pages = Page<VehicleSummary>[];

/** A car that changes between two requests can come in both answers. */
export const withoutTwins = (cars: VehicleSummary[]) => [
  ...new Map(cars.map(car => [car.id, car])).values(),
];

/** Whether the kept lot has every car that a list could show. */
export function lotCovers(
  { cutShort }: Lot,
  { status, age }: Partial<VehicleFilter>,
) {
  if (status) {
    return status !== 'removed' && !cutShort.includes(status);
  }
  return cutShort.every(cut => age && cut === 'sold');
}

export const searchLot = (lot: Lot, filter: VehicleFilter, today: string) =>
  lot.cars
    .filter(vehicleFilter(filter, today))
    .sort(compareVehicles(filter.sort));

export function countLot(
  lot: Lot,
  { q, age }: Partial<VehicleFilter>,
  today: string,
) {
  const counts = { available: 0, pending: 0, sold: 0 };
  for (const car of lot.cars.filter(vehicleFilter({ q, age }, today))) {
    counts[car.status] += 1;
  }
  return counts;
}

export function placeInLot(lot: Lot, vehicle: Vehicle): Lot {
  const others = lot.cars.filter(car => car.id !== vehicle.id);
  return {
    ...lot,
    cars: vehicle.removedAt ? others : [...others, summaryOf(vehicle)],
  };
}

/** Puts a changed car where the server would list it, if that page is loaded. */
export function placeInPages(
  pages: Pages,
  vehicle: Vehicle,
  filter: VehicleFilter,
  today: string,
): Pages {
  const compare = compareVehicles(filter.sort);
  const home = vehicleFilter(
    filter,
    today,
  )({ ...summaryOf(vehicle), removedAt: vehicle.removedAt })
    ? pages.find(
        ({ items, nextCursor }) =>
          !nextCursor || items.some(car => compare(vehicle, car) <= 0),
      )
    : undefined;
  return pages.map(page => {
    const others = page.items.filter(car => car.id !== vehicle.id);
    return {
      ...page,
      items:
        page === home ? [...others, summaryOf(vehicle)].sort(compare) : others,
    };
  });
}

/** The server's rows, continued with the kept ones that come after them. */
export function continueWith(
  served: VehicleSummary[],
  kept: VehicleSummary[],
  { sort }: VehicleFilter,
) {
  const compare = compareVehicles(sort);
  const last = served.at(-1);
  const ids = new Set(served.map(car => car.id));
  return [
    ...served,
    ...kept.filter(
      car => !ids.has(car.id) && (!last || compare(car, last) > 0),
    ),
  ];
}
