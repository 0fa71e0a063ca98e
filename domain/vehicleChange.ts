import { dayOf, isFutureDay, type Clock } from './calendar';
import { invalidField, Refusal } from './errors';
import { LIMITS } from './limits';
import {
  UNKNOWN_SPECS,
  type NewVehicle,
  type Vehicle,
  type VehicleChanges,
  type VehiclePatch,
} from './vehicle';
import { refuseConflicts } from './vehicleConflict';
import { tidyChanges } from './vehicleDifference';
import {
  arrivalOf,
  happening,
  happeningsBetween,
  type Happening,
} from './vehicleHistory';
import { vehicleSearchText } from './vehicleSearch';

/** A car as it should be saved, with its history. No events means no change. */
export interface VehicleOutcome {
  vehicle: Vehicle;
  events: Happening[];
}

type Sale = Pick<Vehicle, 'status' | 'soldPriceCents' | 'soldAt'>;

/** A new car; an imported one may bring its past with it. */
export type ArrivingVehicle = NewVehicle &
  Partial<Sale & Pick<Vehicle, 'createdAt'>>;

const UNSOLD = { soldPriceCents: null, soldAt: null };
const AVAILABLE: Sale = { status: 'available', ...UNSOLD };

function notAfterNow(soldAt: string, { now }: Clock) {
  const secondsAhead = (Date.parse(soldAt) - Date.parse(now)) / 1000;
  if (secondsAhead > LIMITS.clockSkewSeconds) {
    throw invalidField('soldAt', "A sale can't be dated in the future");
  }
  return secondsAhead > 0 ? now : soldAt;
}

function nextSale(
  before: Sale,
  changes: Partial<Sale>,
  priceCents: number,
  clock: Clock,
): Sale {
  const status = changes.status ?? before.status;
  if (status === 'sold') {
    const isRedated = changes.soldAt !== before.soldAt;
    return {
      status,
      soldPriceCents:
        changes.soldPriceCents ?? before.soldPriceCents ?? priceCents,
      soldAt:
        changes.soldAt && isRedated
          ? notAfterNow(changes.soldAt, clock)
          : (before.soldAt ?? clock.now),
    };
  }
  const stray = (['soldPriceCents', 'soldAt'] as const).find(
    field => (changes[field] ?? null) !== null,
  );
  if (stray && !changes.status) {
    throw invalidField(stray, 'Mark the vehicle as sold first');
  }
  return { status, ...UNSOLD };
}

function refuseFutureArrival({ inStockOn }: VehicleChanges, clock: Clock) {
  if (inStockOn && isFutureDay(inStockOn, clock)) {
    throw invalidField('inStockOn', "The in-stock date can't be in the future");
  }
}

/** Fills in what was left out. `identity.stockNumber` serves when none was entered. */
export function createVehicle(
  arriving: ArrivingVehicle,
  identity: Pick<Vehicle, 'id' | 'dealershipId' | 'createdBy' | 'stockNumber'>,
  clock: Clock,
): VehicleOutcome {
  const entered = tidyChanges(arriving);
  refuseFutureArrival(entered, clock);
  const createdAt = new Date(entered.createdAt ?? clock.now).toISOString();
  const sale = nextSale(AVAILABLE, entered, entered.priceCents, clock);
  // Spreads would be several times slower, and an import creates thousands of vehicles.
  const vehicle: Vehicle = {
    id: identity.id,
    dealershipId: identity.dealershipId,
    vin: entered.vin ?? null,
    chassisNumber: entered.chassisNumber ?? null,
    stockNumber: entered.stockNumber || identity.stockNumber,
    year: entered.year,
    make: entered.make,
    model: entered.model,
    trim: entered.trim ?? '',
    specs: { ...UNKNOWN_SPECS, ...entered.specs },
    features: entered.features ?? [],
    priceCents: entered.priceCents,
    mileage: entered.mileage,
    exteriorColor: entered.exteriorColor ?? '',
    interiorColor: entered.interiorColor ?? '',
    description: entered.description ?? '',
    status: sale.status,
    soldPriceCents: sale.soldPriceCents,
    soldAt: sale.soldAt,
    inStockOn: entered.inStockOn ?? dayOf(createdAt, clock.timeZone),
    photoPaths: [],
    searchText: '',
    createdAt,
    createdBy: identity.createdBy,
    updatedAt: clock.now,
    removedAt: null,
  };
  vehicle.searchText = vehicleSearchText(vehicle);
  return { vehicle, events: [arrivalOf(vehicle)] };
}

export function patchVehicle(
  before: Vehicle,
  { base = {}, ...entered }: VehiclePatch,
  clock: Clock,
): VehicleOutcome {
  if (before.removedAt) {
    throw new Refusal('conflict', 'This vehicle was removed. Restore it first');
  }
  const changes = tidyChanges(entered);
  refuseConflicts(before, changes, tidyChanges(base));
  if (changes.stockNumber === '') {
    throw invalidField('stockNumber', 'Enter a stock number');
  }
  if (changes.inStockOn !== before.inStockOn) {
    refuseFutureArrival(changes, clock);
  }
  const priceCents = changes.priceCents ?? before.priceCents;
  const after = {
    ...before,
    ...changes,
    ...nextSale(before, changes, priceCents, clock),
    specs: { ...before.specs, ...changes.specs },
    updatedAt: clock.now,
  };
  const events = happeningsBetween(before, after);
  return events.length > 0
    ? { vehicle: { ...after, searchText: vehicleSearchText(after) }, events }
    : { vehicle: before, events };
}

/** Takes a car that was added by mistake out of every list and figure, or puts it back. */
export function setRemoved(
  before: Vehicle,
  removed: boolean,
  { now }: Clock,
): VehicleOutcome {
  if (removed === (before.removedAt !== null)) {
    return { vehicle: before, events: [] };
  }
  return {
    vehicle: { ...before, removedAt: removed ? now : null, updatedAt: now },
    events: [happening(removed ? 'removed' : 'restored')],
  };
}
