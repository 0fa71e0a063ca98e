import { clockIn, type Clock } from '@lotlight/domain/calendar';
import type {
  NewVehicle,
  Vehicle,
  VehiclePatch,
} from '@lotlight/domain/vehicle';
import {
  patchVehicle,
  setRemoved,
  type VehicleOutcome,
} from '@lotlight/domain/vehicleChange';
import type { Member } from '../auth/identify';
import type { Db } from '../db/connect';
import { lockDealershipSettings } from '../dealerships/queries';
import { createOnce, type RetryKey } from '../http/idempotency';
import { announce } from '../live/announce';
import { explainDuplicateVin, refuseHeldStockNumber } from './duplicates';
import { getVehicle, lockVehicle } from './read';
import { addVehicles, saveChanges, type Author } from './save';
import { lockSeries } from './stockNumbers';

const byHand = ({ dealershipId, timeZone, userId }: Member): Author => ({
  dealershipId,
  timeZone,
  userId,
  imported: false,
});

export function addVehicle(
  db: Db,
  member: Member,
  car: NewVehicle,
  retryKey?: RetryKey,
): Promise<Vehicle> {
  const author = byHand(member);
  const { dealershipId } = author;
  const add = async (trx: Db, id: string) => {
    if (car.stockNumber) {
      await lockSeries(trx, author);
    }
    const [vehicle] = await addVehicles(trx, author, [{ ...car, id }]);
    if (vehicle && car.stockNumber) {
      await refuseHeldStockNumber(trx, vehicle);
    }
    await announce(trx, dealershipId, { topic: 'vehicles', id });
  };
  return db
    .transaction()
    .execute(async trx => {
      const id = await createOnce(trx, retryKey, newId => add(trx, newId));
      return getVehicle(trx, dealershipId, id);
    })
    .catch(error =>
      explainDuplicateVin(db, error, { dealershipId, vin: car.vin ?? null }),
    );
}

async function changeVehicle(
  db: Db,
  member: Member,
  id: string,
  change: (before: Vehicle, clock: Clock) => VehicleOutcome,
): Promise<Vehicle> {
  const author = byHand(member);
  const { dealershipId, timeZone } = author;
  let vin: string | null = null;
  return db
    .transaction()
    .execute(async trx => {
      await lockDealershipSettings(trx, dealershipId);
      const before = await lockVehicle(trx, dealershipId, id);
      const outcome = change(before, clockIn(timeZone));
      const { vehicle, events } = outcome;
      if (events.length === 0) {
        return vehicle;
      }
      vin = vehicle.vin;
      const isRenumbered = vehicle.stockNumber !== before.stockNumber;
      // Serialized: two vehicles that swapped VINs or stock numbers concurrently would deadlock.
      if (isRenumbered || vin !== before.vin) {
        await lockSeries(trx, author);
      }
      await saveChanges(trx, author, [outcome]);
      if (isRenumbered && vehicle.status !== 'sold') {
        await refuseHeldStockNumber(trx, vehicle);
      }
      await announce(trx, dealershipId, { topic: 'vehicles', id });
      return vehicle;
    })
    .catch(error => explainDuplicateVin(db, error, { dealershipId, vin }));
}

export const editVehicle = (
  db: Db,
  member: Member,
  id: string,
  patch: VehiclePatch,
) =>
  changeVehicle(db, member, id, (before, clock) =>
    patchVehicle(before, patch, clock),
  );

export const markRemoved = (
  db: Db,
  member: Member,
  id: string,
  removed: boolean,
) =>
  changeVehicle(db, member, id, (before, clock) =>
    setRemoved(before, removed, clock),
  );
