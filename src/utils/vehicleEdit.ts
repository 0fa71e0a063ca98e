import { dayOf, instantOn, type Clock } from '@lotlight/domain/calendar';
import {
  vehicleStatusSchema,
  type Vehicle,
  type VehicleChanges,
  type VehiclePatch,
} from '@lotlight/domain/vehicle';
import {
  differingFields,
  differingSpecs,
} from '@lotlight/domain/vehicleDifference';
import { z } from 'zod';
import { vehicleFormText } from '../constants/text/vehicleForm';
import {
  centsToForm,
  saleFormSchema,
  vehicleFormSchema,
  vehicleToForm,
} from './vehicleForm';

const savedVehicleForm = vehicleFormSchema.extend({
  stockNumber: vehicleFormSchema.shape.stockNumber.min(
    1,
    vehicleFormText.missingStockNumber,
  ),
});

const ignored = z.string().transform(() => null);

export const editFormSchema = z.discriminatedUnion('status', [
  savedVehicleForm.extend({
    status: z.literal('sold'),
    ...saleFormSchema.shape,
  }),
  savedVehicleForm.extend({
    status: vehicleStatusSchema.exclude(['sold']),
    soldPriceCents: ignored,
    soldAt: ignored,
  }),
]);
export type EditFormValues = z.input<typeof editFormSchema>;
export type EditFormOutput = z.output<typeof editFormSchema>;

export const toEditForm = (car: Vehicle, timeZone: string): EditFormValues => ({
  ...vehicleToForm(car),
  status: car.status,
  soldPriceCents:
    car.soldPriceCents === null ? '' : centsToForm(car.soldPriceCents),
  soldAt: car.soldAt ? dayOf(car.soldAt, timeZone) : '',
});

/** A new sale of today is left for the server to date: a phone's clock can be off. */
export function saleInstant(day: string, saved: string | null, clock: Clock) {
  const isAsIs =
    day === '' || day === dayOf(saved ?? clock.now, clock.timeZone);
  return isAsIs ? undefined : instantOn(day, clock);
}

export const SALE_FIELDS = ['status', 'soldPriceCents', 'soldAt'] as const;

export const isSaleField = (field: string) =>
  SALE_FIELDS.some(name => name === field);

const pick = <T>(from: T, keys: (keyof T)[]) =>
  Object.fromEntries(keys.map(key => [key, from[key]])) as Partial<T>;

/** Only what the user changed, with what they saw there. Null when that is nothing. */
export function patchFor(
  seen: Vehicle,
  entered: EditFormOutput,
  clock: Clock,
): VehiclePatch | null {
  const wanted: VehicleChanges = {
    ...entered,
    soldAt:
      entered.soldAt === null
        ? null
        : saleInstant(entered.soldAt, seen.soldAt, clock),
  };
  const changed = differingFields(seen, wanted);
  // Naming these too makes the server tell of a sale made or undone meanwhile.
  const watched =
    entered.status === 'sold' ? (['status'] as const) : SALE_FIELDS;
  const fields = changed.some(isSaleField) ? [...changed, ...watched] : changed;
  const specs = differingSpecs(seen.specs, wanted.specs);
  const changedIn = (car: VehicleChanges) =>
    pick({ ...car, specs: pick(car.specs ?? {}, specs) }, fields);
  return fields.length > 0
    ? { ...changedIn(wanted), base: changedIn(seen) }
    : null;
}
