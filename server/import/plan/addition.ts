import {
  dayOf,
  instantOn,
  shiftDay,
  type Clock,
} from '@lotlight/domain/calendar';
import type { ArrivingVehicle } from '@lotlight/domain/vehicleChange';
import type { RowValues } from '../rows/readCar';

/** Finding a day's instant is slow, and a lot's cars share a few hundred days. */
export function createDater(clock: Clock) {
  const instants = new Map<string, string>();
  return {
    clock,
    today: dayOf(clock.now, clock.timeZone),
    instantOn(day: string) {
      const instant = instants.get(day) ?? instantOn(day, clock);
      instants.set(day, instant);
      return instant;
    },
  };
}
export type Dater = ReturnType<typeof createDater>;

/** A date of sale says "sold" where no status says otherwise. */
export const statusIn = ({ status, soldOn }: RowValues) =>
  status ?? (soldOn ? 'sold' : undefined);

const EITHER = new Intl.ListFormat('en', { type: 'disjunction' });

/** The car that a row describes, or the reason why it is not enough for one. */
export function planAddition(
  values: RowValues,
  dater: Dater,
): ArrivingVehicle | string {
  const { year, make, model, ageDays, soldOn, soldPriceCents } = values;
  if (!year || !make || !model) {
    const missing = Object.entries({ year, make, model }).filter(
      ([, value]) => !value,
    );
    return `No ${EITHER.format(missing.map(([name]) => name))}, and no car on the lot matches`;
  }
  const status = statusIn(values);
  if (status === 'sold' && !soldOn) {
    return "Sold, but with no date sold. It would count among today's sales";
  }
  const inStockOn =
    values.inStockOn ??
    shiftDay((status === 'sold' && soldOn) || dater.today, -(ageDays ?? 0));
  const soldAt =
    status === 'sold' && soldOn ? dater.instantOn(soldOn) : undefined;
  return {
    vin: values.vin,
    chassisNumber: values.chassisNumber,
    stockNumber: values.stockNumber,
    year,
    make,
    model,
    trim: values.trim,
    specs: values.specs,
    features: values.features,
    priceCents: values.priceCents ?? 0,
    mileage: values.mileage ?? 0,
    exteriorColor: values.exteriorColor,
    interiorColor: values.interiorColor,
    description: values.description,
    inStockOn,
    createdAt: dater.instantOn(inStockOn),
    status,
    soldPriceCents: soldAt ? soldPriceCents : undefined,
    soldAt,
  };
}
