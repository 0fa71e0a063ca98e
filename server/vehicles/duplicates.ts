import { sql } from 'kysely';
import type { Vehicle } from '@lotlight/domain/vehicle';
import {
  duplicateStockNumber,
  duplicateVin,
} from '@lotlight/domain/vehicleDuplicates';
import { violates, type Db } from '../db/connect';

/** Turns the unique index's refusal of a VIN into one that names the car which has it. */
export async function explainDuplicateVin(
  db: Db,
  error: unknown,
  { dealershipId, vin }: Pick<Vehicle, 'dealershipId' | 'vin'>,
): Promise<never> {
  if (!violates(error, 'vehicles_vin')) {
    throw error;
  }
  const holder = await db
    .selectFrom('vehicles')
    .select('id')
    .where('dealershipId', '=', dealershipId)
    .where('vin', '=', vin)
    .where('removedAt', 'is', null)
    .executeTakeFirst();
  throw duplicateVin(holder?.id);
}

/** Only a car that has left the lot gives up its stock number. */
export async function refuseHeldStockNumber(trx: Db, car: Vehicle) {
  const holder = await trx
    .selectFrom('vehicles')
    .select(['id', 'year', 'make', 'model'])
    .where('dealershipId', '=', car.dealershipId)
    .where(sql`upper(stock_number)`, '=', sql`upper(${car.stockNumber})`)
    .where('status', '<>', 'sold')
    .where('removedAt', 'is', null)
    .where('id', '<>', car.id)
    .executeTakeFirst();
  if (holder) {
    throw duplicateStockNumber(holder);
  }
}
