import { dayOf } from '@lotlight/domain/calendar';
import { groupDigits } from '@lotlight/domain/numbers';
import type { Vehicle, VehicleChanges } from '@lotlight/domain/vehicle';
import { patchVehicle } from '@lotlight/domain/vehicleChange';
import { isMakeCode, squash } from '../cells/names';
import type { RowValues } from '../rows/readCar';
import { statusIn, type Dater } from './addition';
import { isCylindersOnly } from './vinFacts';

/** Capitals and hyphens that staff, or the VIN tables, put right stay right. */
const unlessRespelled = (saved: string, written: string | undefined) =>
  written && squash(written) !== squash(saved) ? written : undefined;

/** A spreadsheet turns 0042 into 42. */
const unlessZerosLost = (saved: string, written: string | undefined) =>
  saved.replace(/^0+/, '') === written ? undefined : written;

function saleChanges(
  car: Vehicle,
  values: RowValues,
  dater: Dater,
): VehicleChanges {
  const { soldOn, soldPriceCents } = values;
  const savedDay = car.soldAt && dayOf(car.soldAt, dater.clock.timeZone);
  return {
    soldPriceCents,
    soldAt: soldOn && soldOn !== savedDay ? dater.instantOn(soldOn) : undefined,
  };
}

/** An age is left out: the same file would give another date each day. */
function buildChanges(
  car: Vehicle,
  values: RowValues,
  dater: Dater,
): VehicleChanges {
  const status = statusIn(values);
  const { engine } = values.specs;
  return {
    vin: values.vin,
    chassisNumber: car.vin && !values.vin ? undefined : values.chassisNumber,
    stockNumber: unlessZerosLost(car.stockNumber, values.stockNumber),
    year: values.year,
    make:
      values.make && isMakeCode(values.make, car.make)
        ? undefined
        : unlessRespelled(car.make, values.make),
    model: unlessRespelled(
      car.model + car.trim,
      unlessRespelled(car.model, values.model),
    ),
    trim:
      values.trim?.toLowerCase() === car.trim.toLowerCase()
        ? undefined
        : values.trim,
    exteriorColor: unlessRespelled(car.exteriorColor, values.exteriorColor),
    interiorColor: unlessRespelled(car.interiorColor, values.interiorColor),
    specs: {
      ...values.specs,
      engine: car.specs.engine && isCylindersOnly(engine) ? undefined : engine,
    },
    features: values.features,
    description: values.description,
    priceCents: values.priceCents,
    mileage: values.mileage,
    inStockOn: values.inStockOn,
    status,
    ...(status === 'sold' && saleChanges(car, values, dater)),
  };
}

/** What a row does to the car that it matched. */
export function planUpdate(car: Vehicle, values: RowValues, dater: Dater) {
  if (car.status === 'sold' && statusIn(values) !== 'sold') {
    return {
      outcome: { vehicle: car, events: [] },
      notes: ['This car has been sold, so it is left as it is'],
    };
  }
  const outcome = patchVehicle(
    car,
    buildChanges(car, values, dater),
    dater.clock,
  );
  const { mileage } = outcome.vehicle;
  return {
    outcome,
    notes:
      mileage < car.mileage
        ? [
            `The mileage goes down, from ${groupDigits(car.mileage)} to ${groupDigits(mileage)}`,
          ]
        : [],
  };
}
