import { Refusal } from '@lotlight/domain/errors';
import { LIMITS } from '@lotlight/domain/limits';
import { findVin } from '@lotlight/domain/vin';
import { sql } from 'kysely';
import { preferring } from '../catalog/decoder/vocabulary';
import type { Context } from '../context';
import type { Db } from '../db/connect';
import { storePhoto } from '../photos/album';
import { readPhoto } from '../photos/files';
import { preparePhoto } from '../photos/prepare';
import { cleanCell } from './cells/text';

/** "A-104_2.jpg" could be for A-104_2, A-104 or A, in that order. */
function numbersIn(fileName: string) {
  const stem = cleanCell(fileName.slice(0, LIMITS.shortText))
    .replace(/\.\w+$/, '')
    .toUpperCase();
  const vin = findVin(stem);
  const breaks = [...stem.matchAll(/[\s_.(-]+/g)].reverse();
  return vin
    ? [vin]
    : [stem, ...breaks.map(({ index }) => stem.slice(0, index))];
}

async function carNamedBy(db: Db, dealershipId: string, fileName: string) {
  const numbers = numbersIn(fileName);
  const carNumbers = sql<
    (string | null)[]
  >`array[vin, upper(stock_number), upper(chassis_number)]`;
  const cars = await db
    .selectFrom('vehicles')
    .select(['id', 'status', 'photoIds'])
    .select(carNumbers.as('numbers'))
    .where('dealershipId', '=', dealershipId)
    .where('removedAt', 'is', null)
    .where(sql<boolean>`${carNumbers} && ${numbers}::text[]`)
    .execute();
  const named = numbers
    .map(number => cars.filter(car => car.numbers.includes(number)))
    .find(found => found.length > 0);
  const [match, rival] = preferring(named ?? [], car => car.status !== 'sold');
  if (!match) {
    throw new Refusal('not_found', 'No car has this VIN or stock number');
  }
  if (rival) {
    throw new Refusal(
      'conflict',
      'Several cars have this stock number. Name the file by VIN',
    );
  }
  return match;
}

/** Adds a picture to the car that its file name stands for, unless it has it already. */
export async function addNamedPicture(
  context: Context,
  dealershipId: string,
  file: { name: string; bytes: Buffer },
) {
  const vehicle = await carNamedBy(context.db, dealershipId, file.name);
  const car = { dealershipId, vehicleId: vehicle.id };
  const photo = await preparePhoto(file.bytes);
  for (const photoId of vehicle.photoIds) {
    if (photo.thumb.equals(await readPhoto(context, car, photoId, 'thumb'))) {
      return { added: false };
    }
  }
  await storePhoto(context, car, photo);
  return { added: true };
}
