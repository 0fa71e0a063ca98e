import { dayOf, daysBetween, shiftDay } from './calendar';
import type { AgeBand, VehicleSummary } from './vehicle';

/** The fewest and the most days on the lot in each band. */
export const AGE_BAND_DAYS: Record<AgeBand, { min?: number; max?: number }> = {
  '0-30': { max: 30 },
  '31-60': { min: 31, max: 60 },
  '61-90': { min: 61, max: 90 },
  'over-90': { min: 91 },
};

/** The first and last in-stock dates that put a car in a band today. */
export function ageBandDates(band: AgeBand, today: string) {
  const { min, max } = AGE_BAND_DAYS[band];
  return {
    first: max === undefined ? '0001-01-01' : shiftDay(today, -max),
    last: min === undefined ? '9999-12-31' : shiftDay(today, -min),
  };
}

/** Until today, or until the day that it was sold. */
export function daysOnLot(
  car: Pick<VehicleSummary, 'inStockOn' | 'soldAt'>,
  today: string,
  timeZone: string,
): number {
  const until = car.soldAt ? dayOf(car.soldAt, timeZone) : today;
  return Math.max(0, daysBetween(car.inStockOn, until));
}
