import type { Insertable, Selectable } from 'kysely';
import type { Dealership } from '@lotlight/domain/account';
import { notFound } from '@lotlight/domain/errors';
import type { Db } from '../db/connect';
import type { DealershipTables } from './tables';

type Table = DealershipTables['dealerships'];

export const toDealership = (row: Selectable<Table>): Dealership => ({
  id: row.id,
  name: row.name,
  currency: row.currency,
  timeZone: row.timeZone,
  distanceUnit: row.distanceUnit,
  aiConsent:
    row.aiConsentBy && row.aiConsentAt
      ? { acceptedBy: row.aiConsentBy, acceptedAt: row.aiConsentAt }
      : null,
});

export const addDealership = (
  db: Db,
  fields: Insertable<Table>,
): Promise<Dealership> =>
  db
    .insertInto('dealerships')
    .values(fields)
    .returningAll()
    .executeTakeFirstOrThrow()
    .then(toDealership);

export const getDealership = (db: Db, id: string): Promise<Dealership> =>
  db
    .selectFrom('dealerships')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('Dealership'))
    .then(toDealership);

/**
 * Blocks `changeDealership` until `trx` ends. Call it before locking a vehicle:
 * a mileage conversion locks in that order, and the reverse order would deadlock.
 */
export async function lockDealershipSettings(trx: Db, id: string) {
  await trx
    .selectFrom('dealerships')
    .select('id')
    .where('id', '=', id)
    .forKeyShare()
    .execute();
}
