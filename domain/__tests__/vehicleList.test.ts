import fc from 'fast-check';
import { shiftDay } from '../calendar';
import { AGE_BANDS, VEHICLE_SORTS } from '../vehicle';
import { daysOnLot } from '../vehicleAge';
import { compareVehicles, vehicleFilter } from '../vehicleList';
import { CLOCK, makeCar } from './car';

const TODAY = '2026-03-09';
const aged = (days, fields = {}) =>
  makeCar({ inStockOn: shiftDay(TODAY, -days), ...fields });
const bandsOf = car =>
  AGE_BANDS.filter(age => vehicleFilter({ age }, TODAY)(car));

test.each([
  [0, '0-30'],
  [30, '0-30'],
  [31, '31-60'],
  [60, '31-60'],
  [61, '61-90'],
  [90, '61-90'],
  [91, 'over-90'],
])('an unsold car of %i days is in %s alone', (days, band) => {
  expect(daysOnLot(aged(days), TODAY, CLOCK.timeZone)).toBe(days);
  expect(bandsOf(aged(days, { status: 'pending' }))).toEqual([band]);
  expect(bandsOf(aged(days, { status: 'sold' }))).toEqual([]);
});

test("days on the lot stop on the day of the sale, in the dealership's zone", () => {
  const sale = { status: 'sold', soldAt: '2026-03-05T02:00:00.000Z' };
  expect(daysOnLot(aged(8, sale), TODAY, 'America/Chicago')).toBe(3);
  expect(daysOnLot(aged(8, sale), TODAY, 'Europe/Paris')).toBe(4);
  expect(daysOnLot(aged(0, sale), TODAY, 'Europe/Paris')).toBe(0);
});

const CARS = [
  aged(1, { id: 'a', priceCents: 900, mileage: 30 }),
  aged(3, { id: 'b', priceCents: 10_000, mileage: 200 }),
  aged(2, { id: 'c', priceCents: 80, mileage: 1_000 }),
  aged(2, { id: 'd', priceCents: 80, mileage: 1_000 }),
];
const sorted = (cars, sort) =>
  [...cars]
    .sort(compareVehicles(sort))
    .map(car => car.id)
    .join('');

test('each sort has one order, ties included', () => {
  fc.assert(
    fc.property(fc.shuffledSubarray(CARS, { minLength: 4 }), cars => {
      expect(
        VEHICLE_SORTS.map(sort => `${sort} ${sorted(cars, sort)}`),
      ).toEqual([
        'newest adcb',
        'oldest bcda',
        'priceLow cdab',
        'priceHigh badc',
        'mileageLow abcd',
        'mileageHigh dcba',
      ]);
    }),
  );
});
