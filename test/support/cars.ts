import fc from 'fast-check';
import { shiftDay, todayIn } from '@lotlight/domain/calendar';
import { VEHICLE_STATUSES } from '@lotlight/domain/vehicle';
import { vinCheckDigit } from '@lotlight/domain/vin';

/** A valid VIN that ends in `serial`. */
export function vinEnding(serial) {
  const vin = `1C4RDJDG0KC${String(serial).padStart(6, '0')}`;
  return vin.slice(0, 8) + vinCheckDigit(vin) + vin.slice(9);
}

const NAMES = [
  ['Honda', 'CR-V', 'EX-L'],
  ['Honda', 'Civic', 'Si'],
  ['Ford', 'F-150', 'XLT 4x4'],
  ['Ford', 'Mustang', 'GT Premium'],
  ['Mazda', 'CX-5', 'Preferred'],
  ['Land Rover', 'Range Rover Sport', ''],
  ['Citroën', 'Méhari', 'Azur'],
  ['Lexus', 'RX', '350 F Sport'],
  ['Лада', 'Нива', ''],
];
const color = fc.constantFrom('Black', 'Silver', 'Red', 'Tan', 'Crème', '');

/** Cars that often share a price, a mileage or a date, so that sorts meet ties. */
export const anyCar = fc
  .record({
    name: fc.constantFrom(...NAMES),
    serial: fc.integer({ min: 0, max: 999_999 }),
    daysAgo: fc.constantFrom(0, 30, 31, 60, 61, 90, 91, 400),
    year: fc.integer({ min: 2015, max: 2019 }),
    priceCents: fc.constantFrom(0, 950_000, 1_950_000, 1_000_000_000),
    mileage: fc.constantFrom(0, 9_000, 48_208),
    exteriorColor: color,
    interiorColor: color,
    status: fc.constantFrom(...VEHICLE_STATUSES),
  })
  .map(({ name: [make, model, trim], serial, daysAgo, ...fields }) => ({
    ...fields,
    make,
    model,
    trim,
    vin: vinEnding(serial),
    inStockOn: shiftDay(todayIn('America/Chicago'), -daysAgo),
  }));

export const sampleCars = count =>
  fc.sample(fc.noBias(anyCar), count).map((car, index) => ({
    ...car,
    vin: vinEnding(100_000 + ((index * 731) % 900_000)),
  }));
