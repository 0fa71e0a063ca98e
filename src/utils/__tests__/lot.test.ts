import fc from 'fast-check';
import { clockIn, todayIn } from '@lotlight/domain/calendar';
import {
  AGE_BANDS,
  VEHICLE_SORTS,
  VEHICLE_STATUSES,
} from '@lotlight/domain/vehicle';
import { createVehicle } from '@lotlight/domain/vehicleChange';
import {
  compareVehicles,
  summaryOf,
  vehicleFilter,
} from '@lotlight/domain/vehicleList';
import { anyCar } from '../../../test/support/cars';
import {
  continueWith,
  lotCovers,
  placeInLot,
  placeInPages,
  searchLot,
} from '../lot';

const clock = clockIn('America/Chicago');
const today = todayIn(clock.timeZone);

const saved = (fields, index) =>
  createVehicle(fields, { id: `car-${index}`, stockNumber: `${index}` }, clock)
    .vehicle;

const anyCars = fc
  .array(anyCar, { minLength: 8, maxLength: 25 })
  .map(cars => cars.map(saved));

/** A car of the lot after an edit or a removal, or a new one. */
const anyChange = fc
  .tuple(anyCar, fc.nat(12), fc.constantFrom(null, null, clock.now))
  .map(([fields, index, removedAt]) => ({
    ...saved(fields, index),
    removedAt,
  }));

const anyFilter = fc.record({
  q: fc.constantFrom(undefined, undefined, 'honda', '201'),
  status: fc.constantFrom(undefined, undefined, ...VEHICLE_STATUSES, 'removed'),
  age: fc.oneof(fc.constant(undefined), fc.constantFrom(...AGE_BANDS)),
  sort: fc.constantFrom(...VEHICLE_SORTS),
});

const serverList = (cars, filter) =>
  cars
    .filter(vehicleFilter(filter, today))
    .sort(compareVehicles(filter.sort))
    .map(summaryOf);

const after = (cars, changed) => [
  ...cars.filter(car => car.id !== changed.id),
  changed,
];

test('the kept lot answers as the server would after any change', () => {
  fc.assert(
    fc.property(anyCars, anyChange, anyFilter, (cars, changed, filter) => {
      const lot = placeInLot(
        { cars: cars.map(summaryOf), cutShort: [] },
        changed,
      );
      fc.pre(lotCovers(lot, filter));
      expect(searchLot(lot, filter, today)).toEqual(
        serverList(after(cars, changed), filter),
      );
    }),
  );
});

test('a lot that lacks cars claims to cover only lists that need none of them', () => {
  fc.assert(
    fc.property(
      anyCars,
      fc.subarray([...VEHICLE_STATUSES]),
      anyFilter,
      (cars, cutShort, filter) => {
        const lot = {
          cars: cars
            .filter(car => !cutShort.includes(car.status))
            .map(summaryOf),
          cutShort,
        };
        fc.pre(lotCovers(lot, filter));
        expect(searchLot(lot, filter, today)).toEqual(serverList(cars, filter));
      },
    ),
  );
});

test('loaded pages and the pages still to come list each car once after a change', () => {
  fc.assert(
    fc.property(anyCars, anyChange, anyFilter, (cars, changed, filter) => {
      const before = serverList(cars, filter);
      const pages = [0, 3]
        .filter(start => start === 0 || start < before.length)
        .map(start => ({
          items: before.slice(start, start + 3),
          nextCursor: start + 3 < before.length ? before[start + 2] : null,
        }));
      const cursor = pages.at(-1).nextCursor;
      const expected = serverList(after(cars, changed), filter);
      const toCome = expected.filter(
        car => cursor && compareVehicles(filter.sort)(car, cursor) > 0,
      );

      const loaded = placeInPages(pages, changed, filter, today).flatMap(
        page => page.items,
      );
      expect([...loaded, ...toCome]).toEqual(expected);
    }),
  );
});

test("the server's first page overrules the kept rows that it spans", () => {
  const [a, b, c, d] = [1, 2, 3, 4].map(priceCents => ({
    id: `car-${priceCents}`,
    priceCents,
  }));
  const repriced = { ...d, priceCents: 0 };
  const rows = continueWith([repriced, b], [a, b, c, d], { sort: 'priceLow' });
  expect(rows).toEqual([repriced, b, c]);
});
