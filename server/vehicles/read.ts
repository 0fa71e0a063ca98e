import { sql } from 'kysely';
import { notFound } from '@lotlight/domain/errors';
import {
  VEHICLE_STATUSES,
  type Vehicle,
  type VehicleCounts,
} from '@lotlight/domain/vehicle';
import type { Db } from '../db/connect';
import { jsonObject } from '../db/json';
import { prepared } from '../db/prepared';
import { vehicleFields } from './json';

const VEHICLE = vehicleFields('vehicles');

/** A dealership's cars, removed ones included. */
export const selectVehicles = (db: Db, dealershipId: string) =>
  db
    .selectFrom('vehicles')
    .select(
      Object.entries(VEHICLE).map(([name, field]) => sql.raw(field).as(name)),
    )
    .where('dealershipId', '=', dealershipId)
    .$castTo<Vehicle>();

export const getVehicle = (db: Db, dealershipId: string, id: string) =>
  selectVehicles(db, dealershipId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('Vehicle'));

export const lockVehicle = (trx: Db, dealershipId: string, id: string) =>
  selectVehicles(trx, dealershipId)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound('Vehicle'));

export const vehicleQuery = prepared<
  { dealershipId: string; id: string },
  { json: string }
>(
  param => sql`
    select ${jsonObject(VEHICLE)}::text as json from vehicles
    where dealership_id = ${param('dealershipId')} and id = ${param('id')}`,
);

export const countsQuery = prepared<{ dealershipId: string }, VehicleCounts>(
  param => sql`
    select ${sql.join(
      [...VEHICLE_STATUSES, 'removed'].map(
        shelf =>
          sql`coalesce(sum(count) filter (where measure = ${sql.lit(shelf)}), 0) as ${sql.id(shelf)}`,
      ),
    )}
    from lot_totals where dealership_id = ${param('dealershipId')} and day = 'infinity'`,
);
