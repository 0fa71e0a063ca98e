import { daySchema } from '@lotlight/domain/fields';
import {
  groupDigits,
  readDistance,
  readMoney,
  type Reading,
} from '@lotlight/domain/numbers';
import {
  specsSchema,
  vehicleFieldsSchema,
  type Specs,
  type Vehicle,
} from '@lotlight/domain/vehicle';
import type { FieldPath, FieldValues, UseFormSetError } from 'react-hook-form';
import { z } from 'zod';
import { fieldLabels, vehicleFormText } from '../constants/text/vehicleForm';
import { ApiError } from '../services/http/ApiError';

// A form holds text as it was typed. These read it, then apply the API's rules.
const rules = vehicleFieldsSchema.shape;
const specRules = specsSchema.shape;

const optionalText = z.string().transform(typed => typed.trim() || null);

const toWhole = (typed: string) =>
  /^\s*\d+\s*$/.test(typed) ? Number(typed) : NaN;

const optionalWhole = optionalText.transform(typed =>
  typed === null ? null : toWhole(typed),
);

const amount = (read: (typed: string) => Reading<number>, missing: string) =>
  z.string().transform((typed, context) => {
    const { value, problem } = read(typed);
    if (value === undefined) {
      context.addIssue(typed.trim() ? problem : missing);
      return z.NEVER;
    }
    return value;
  });

export const vehicleFormSchema = vehicleFieldsSchema.extend({
  vin: optionalText.pipe(rules.vin),
  chassisNumber: optionalText.pipe(rules.chassisNumber),
  year: z.string().transform(toWhole).pipe(rules.year),
  specs: z.object({
    body: optionalText.pipe(specRules.body),
    engine: optionalText.pipe(specRules.engine),
    fuel: optionalText.pipe(specRules.fuel),
    transmission: optionalText.pipe(specRules.transmission),
    drive: optionalText.pipe(specRules.drive),
    doors: optionalWhole.pipe(specRules.doors),
    seats: optionalWhole.pipe(specRules.seats),
  }),
  priceCents: amount(readMoney, vehicleFormText.missingPrice).pipe(
    rules.priceCents,
  ),
  mileage: amount(readDistance, vehicleFormText.missingMileage).pipe(
    rules.mileage,
  ),
  /** Blank stands for the day on which the car is saved. */
  inStockOn: z
    .string()
    .transform(day => day || undefined)
    .pipe(rules.inStockOn.optional()),
});
export type VehicleFormValues = z.input<typeof vehicleFormSchema>;
export type VehicleFormOutput = z.output<typeof vehicleFormSchema>;

export const saleFormSchema = z.object({
  soldPriceCents: amount(readMoney, vehicleFormText.missingSoldPrice).pipe(
    rules.priceCents,
  ),
  /** The day of the sale, or blank for now. */
  soldAt: daySchema.or(z.literal('')),
});
export type SaleFormValues = z.input<typeof saleFormSchema>;

export const IDENTITY_FIELDS = ['year', 'make', 'model', 'trim'] as const;

export const DETAIL_FIELDS = [
  'priceCents',
  'mileage',
  'exteriorColor',
  'interiorColor',
  'stockNumber',
  'inStockOn',
] as const;

export const specsToForm = (
  specs: Partial<Specs>,
): VehicleFormValues['specs'] => ({
  body: specs.body ?? '',
  engine: specs.engine ?? '',
  fuel: specs.fuel ?? '',
  transmission: specs.transmission ?? '',
  drive: specs.drive ?? '',
  doors: String(specs.doors ?? ''),
  seats: String(specs.seats ?? ''),
});

export function centsToForm(cents: number) {
  const whole = groupDigits(Math.floor(cents / 100));
  return cents % 100 === 0
    ? whole
    : `${whole}.${String(cents % 100).padStart(2, '0')}`;
}

export const EMPTY_VEHICLE_FORM: VehicleFormValues = {
  vin: '',
  chassisNumber: '',
  year: '',
  make: '',
  model: '',
  trim: '',
  specs: specsToForm({}),
  features: [],
  priceCents: '',
  mileage: '',
  exteriorColor: '',
  interiorColor: '',
  stockNumber: '',
  inStockOn: '',
  description: '',
};

export const vehicleToForm = (car: Vehicle): VehicleFormValues => ({
  vin: car.vin ?? '',
  chassisNumber: car.chassisNumber ?? '',
  year: String(car.year),
  make: car.make,
  model: car.model,
  trim: car.trim,
  specs: specsToForm(car.specs),
  features: car.features,
  priceCents: centsToForm(car.priceCents),
  mileage: groupDigits(car.mileage),
  exteriorColor: car.exteriorColor,
  interiorColor: car.interiorColor,
  stockNumber: car.stockNumber,
  inStockOn: car.inStockOn,
  description: car.description,
});

/** Puts the server's objections beside their fields. False when it named none. */
export function showFieldErrors<Values extends FieldValues>(
  error: unknown,
  setError: UseFormSetError<Values>,
) {
  if (!(error instanceof ApiError)) {
    return false;
  }
  const messages = Object.entries(
    error.code === 'duplicate_vin'
      ? { vin: vehicleFormText.duplicateVin }
      : (error.fields ?? {}),
  ).filter(([path]) => path.replace('specs.', '') in fieldLabels);
  for (const [path, message] of messages) {
    setError(path as FieldPath<Values>, { message }, { shouldFocus: true });
  }
  return messages.length > 0;
}
