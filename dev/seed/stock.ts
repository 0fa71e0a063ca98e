import { sql } from 'kysely';
import {
  vehicleTitle,
  type Vehicle,
  type VehicleChanges,
} from '@lotlight/domain/vehicle';
import { patchVehicle } from '@lotlight/domain/vehicleChange';
import { vinCheckDigit } from '@lotlight/domain/vin';
import type { Context } from '../../server/context';
import type { Db } from '../../server/db/connect';
import { addPhoto } from '../../server/photos/album';
import {
  addVehicles,
  saveChanges,
  type Author,
} from '../../server/vehicles/save';
import type { BodyStyle } from './bodies';
import { cycle, daysAgo } from './cycle';
import { MODELS } from './models';
import { drawCar, PAINTS, VIEW_NAMES, type Paint } from './pictures';

const OPTIONS = [
  'Heated seats',
  'Apple CarPlay',
  'Blind-spot monitor',
  'Sunroof',
  'Adaptive cruise',
  'Remote start',
  'Navigation',
  'Leather seats',
  'Premium audio',
  'Lane-keep assist',
];
const REMARKS = [
  'It came to us on trade from a local family and has just been serviced.',
  'New tires and front brakes were fitted in our shop, and it comes with both keys.',
  'The interior is spotless, and the service book is stamped throughout.',
];

function inventCar(n: number, daysHere: number) {
  const { vinStart, priceCents, ...model } = cycle(MODELS, n);
  const vin = vinStart + (104_729 + n * 7_919);
  return {
    ...model,
    vin: vin.slice(0, 8) + vinCheckDigit(vin) + vin.slice(9),
    priceCents: priceCents + cycle([0, 9_500, -60_000, 105_000], n),
    mileage: (2026 - model.year) * 9_400 + ((n * 3_571) % 9_000),
    exteriorColor: cycle(Object.keys(PAINTS), n * 3 + 1),
    interiorColor: cycle(['Black', 'Gray', 'Black', 'Beige', 'Tan'], n),
    features: [
      'Bluetooth',
      'Backup camera',
      'Alloy wheels',
      ...OPTIONS.filter((_, at) => (at + n) % 3 > 0),
    ],
    description: `A well-kept ${vehicleTitle(model)} ${model.trim} with the ${model.specs.engine} and ${model.specs.drive}. ${cycle(REMARKS, n)}`,
    createdAt: daysAgo(daysHere),
  };
}

/** What became of a car since it arrived, each with how many days ago. */
function inventPast(car: Vehicle, place: number, daysHere: number) {
  const past: [number, VehicleChanges][] = [];
  if (daysHere > 35) {
    past.push([daysHere - 5, { priceCents: car.priceCents - 50_000 }]);
  }
  if (place > 2 && place % 5 > 2) {
    const soldDaysAgo = Math.min(
      daysHere,
      cycle(
        [0.01, 2, 1, 2, 4, 5, 5, 5, 8, 11, 13, 13, 17, 20, 24, 27],
        Math.floor((place - 2) * 0.4),
      ),
    );
    past.push([
      soldDaysAgo,
      { status: 'sold', soldPriceCents: car.priceCents - 90_000 },
    ]);
  } else if (place % 10 === 2) {
    past.push([0.2, { status: 'pending' }]);
  }
  return past;
}

/** Stocks a lot over the last four months, and sells some of it in the last one. */
export async function seedStock(
  db: Db,
  author: Author,
  count: number,
  firstModel: number,
) {
  const daysHere = (place: number) => 0.02 + 125 * (place / count) ** 1.8;
  const cars = await addVehicles(
    db,
    author,
    Array.from({ length: count }, (_, place) =>
      inventCar(firstModel + place, daysHere(place)),
    ).reverse(),
  );
  await sql`update vehicle_events set at = vehicles.created_at from vehicles
    where vehicles.id = vehicle_id and type = 'created'`.execute(db);

  const stock: Vehicle[] = [];
  for (let car of cars.reverse()) {
    for (const [days, changes] of inventPast(
      car,
      stock.length,
      daysHere(stock.length),
    )) {
      const outcome = patchVehicle(car, changes, {
        now: daysAgo(days),
        timeZone: author.timeZone,
      });
      await saveChanges(db, author, [outcome]);
      car = outcome.vehicle;
    }
    stock.push(car);
  }
  return stock;
}

export async function photograph(
  context: Context,
  car: Vehicle,
  scene: number,
) {
  for (const view of VIEW_NAMES.slice(
    0,
    car.status === 'sold' ? 1 : undefined,
  )) {
    const picture = await drawCar(
      car.specs.body as BodyStyle,
      car.exteriorColor as Paint,
      view,
      scene,
    );
    await addPhoto(
      context,
      { dealershipId: car.dealershipId, vehicleId: car.id },
      picture,
    );
  }
}
