import { randomUUID } from 'node:crypto';
import { sql, type RawBuilder } from 'kysely';
import { clockIn } from '@lotlight/domain/calendar';
import {
  vehicleChangesSchema,
  vehicleEventSchema,
  type Vehicle,
} from '@lotlight/domain/vehicle';
import {
  createVehicle,
  type ArrivingVehicle,
  type VehicleOutcome,
} from '@lotlight/domain/vehicleChange';
import type { Db } from '../db/connect';
import { columnList, insertRows, buildRecordSet } from '../db/manyRows';
import { assignStockNumbers } from './stockNumbers';

export interface Author {
  dealershipId: string;
  timeZone: string;
  /** Null for an operator's command. */
  userId: string | null;
  imported: boolean;
}

const CHANGING: (keyof Vehicle)[] = [
  ...vehicleChangesSchema.keyof().options,
  'searchText',
  'updatedAt',
  'removedAt',
];
const FIXED: (keyof Vehicle)[] = [
  'id',
  'dealershipId',
  'createdAt',
  'createdBy',
];
const EVENT_COLUMNS = [
  ...vehicleEventSchema.omit({ id: true, userName: true }).keyof().options,
  'dealershipId',
  'vehicleId',
] as const;

/** Runs `writeVehicles` and inserts the events of `outcomes`, as one statement. */
async function saveWithHistory(
  trx: Db,
  { dealershipId, userId, imported }: Author,
  outcomes: VehicleOutcome[],
  writeVehicles: RawBuilder<unknown>,
) {
  const rows = outcomes.flatMap(({ vehicle, events }) =>
    events.map(event => ({
      dealershipId,
      userId,
      imported,
      vehicleId: vehicle.id,
      at: vehicle.updatedAt,
      ...event,
    })),
  );
  await sql`
    with written as (${writeVehicles})
    ${insertRows('vehicleEvents', EVENT_COLUMNS, rows)}`.execute(trx);
}

/** Adds cars with their history, and gives a stock number to each that has none. */
export async function addVehicles(
  trx: Db,
  author: Author,
  cars: (ArrivingVehicle & { id?: string })[],
): Promise<Vehicle[]> {
  const { dealershipId, userId: createdBy } = author;
  const entered = cars.flatMap(car => car.stockNumber || []);
  const assigned = await assignStockNumbers(
    trx,
    author,
    cars.length - entered.length,
    entered,
  );
  const clock = clockIn(author.timeZone);
  const outcomes = cars.map(car => {
    const id = car.id ?? randomUUID();
    const stockNumber = car.stockNumber || assigned.shift()!;
    const identity = { id, dealershipId, createdBy, stockNumber };
    return createVehicle(car, identity, clock);
  });
  const vehicles = outcomes.map(({ vehicle }) => vehicle);
  const insert = insertRows('vehicles', [...FIXED, ...CHANGING], vehicles);
  await saveWithHistory(trx, author, outcomes, insert);
  return vehicles;
}

/** Each is saved only if an event's `fields` lists it, so none may have an event type of its own. */
const LARGE_COLUMNS = ['specs', 'features', 'description'];

/** `CHANGING` without the large columns that no outcome changes, as in a repricing. */
function getColumnsToUpdate(outcomes: VehicleOutcome[]) {
  const changedFields = new Set(
    outcomes.flatMap(({ events }) => events).flatMap(({ fields }) => fields),
  );
  return CHANGING.filter(
    column => changedFields.has(column) || !LARGE_COLUMNS.includes(column),
  );
}

/** Saves what became of cars that `trx` has locked, with their history. */
export async function saveChanges(
  trx: Db,
  author: Author,
  outcomes: VehicleOutcome[],
) {
  const changed = outcomes.filter(({ events }) => events.length > 0);
  if (changed.length === 0) {
    return;
  }
  const vehicles = changed.map(({ vehicle }) => vehicle);
  const columns = getColumnsToUpdate(changed);
  const update = sql`
    update vehicles set (${columnList(columns)}) = (${columnList(columns, 'changed.')})
    from ${buildRecordSet('vehicles', ['id', ...columns], vehicles)} changed
    where vehicles.id = changed.id and vehicles.dealership_id = ${author.dealershipId}
      and vehicles.id = any (${vehicles.map(({ id }) => id)})`;
  await saveWithHistory(trx, author, changed, update);
}
