import { z } from 'zod';
import {
  daySchema,
  filterParam,
  idSchema,
  pageQuerySchema,
  queryParam,
  requiredText,
  text,
  timestampSchema,
} from './fields';
import { LIMITS } from './limits';
import { groupDigits } from './numbers';
import { vinSchema } from './vin';

export const VEHICLE_STATUSES = ['available', 'pending', 'sold'] as const;
export const vehicleStatusSchema = z.enum(VEHICLE_STATUSES);
export type VehicleStatus = z.infer<typeof vehicleStatusSchema>;

const between = (min: number, max: number, message: string) =>
  z.int(message).min(min, message).max(max, message);

const countUpTo = (max: number) =>
  between(1, max, `Enter a number from 1 to ${max}`);

export const priceCentsSchema = between(
  0,
  LIMITS.priceCents,
  `Enter a price from 0 to ${groupDigits(LIMITS.priceCents / 100)}`,
);

/** An unknown spec is null. */
export const specsSchema = z.object({
  body: text().nullable(),
  engine: text().nullable(),
  fuel: text().nullable(),
  transmission: text().nullable(),
  drive: text().nullable(),
  doors: countUpTo(LIMITS.doors).nullable(),
  seats: countUpTo(LIMITS.seats).nullable(),
});
export type Specs = z.infer<typeof specsSchema>;

export const SPEC_KEYS = specsSchema.keyof().options;

export const UNKNOWN_SPECS: Specs = {
  body: null,
  engine: null,
  fuel: null,
  transmission: null,
  drive: null,
  doors: null,
  seats: null,
};

/** What people enter about a car. */
export const vehicleFieldsSchema = z.object({
  vin: vinSchema.nullable(),
  /** For a car whose number fails the VIN rules. */
  chassisNumber: text(LIMITS.stockNumber).nullable(),
  stockNumber: text(LIMITS.stockNumber),
  year: between(
    LIMITS.earliestYear,
    LIMITS.latestYear,
    'Enter a four-digit model year',
  ),
  make: requiredText('Enter the make'),
  model: requiredText('Enter the model'),
  trim: text(),
  specs: specsSchema.partial(),
  features: z
    .array(requiredText('Name the feature', LIMITS.featureLength))
    .max(LIMITS.features, `Choose at most ${LIMITS.features} features`),
  priceCents: priceCentsSchema,
  mileage: between(
    0,
    LIMITS.mileage,
    `Enter a whole number from 0 to ${groupDigits(LIMITS.mileage)}`,
  ),
  exteriorColor: text(),
  interiorColor: text(),
  description: text(LIMITS.description),
  inStockOn: daySchema,
});

export const newVehicleSchema = vehicleFieldsSchema.partial().extend(
  vehicleFieldsSchema.pick({
    year: true,
    make: true,
    model: true,
    priceCents: true,
    mileage: true,
  }).shape,
);
export type NewVehicle = z.infer<typeof newVehicleSchema>;

const editableSchema = vehicleFieldsSchema.extend({
  status: vehicleStatusSchema,
  soldPriceCents: priceCentsSchema.nullable(),
  soldAt: timestampSchema.nullable(),
});

export const vehicleChangesSchema = editableSchema.partial();
export type VehicleChanges = z.infer<typeof vehicleChangesSchema>;

export const vehiclePatchSchema = vehicleChangesSchema.extend({
  /** The changed fields as the user saw them. */
  base: vehicleChangesSchema.optional(),
});
export type VehiclePatch = z.infer<typeof vehiclePatchSchema>;

export const vehicleSchema = editableSchema.extend({
  id: idSchema,
  dealershipId: idSchema,
  vin: z.string().nullable(),
  specs: specsSchema,
  photoPaths: z.array(z.string()),
  createdAt: timestampSchema,
  /** Null for a car that an operator imported by command. */
  createdBy: idSchema.nullable(),
  updatedAt: timestampSchema,
  removedAt: timestampSchema.nullable(),
  searchText: z.string(),
});
export type Vehicle = z.infer<typeof vehicleSchema>;

/** A car as lists carry it. */
export const vehicleSummarySchema = vehicleSchema
  .pick({
    id: true,
    vin: true,
    stockNumber: true,
    year: true,
    make: true,
    model: true,
    trim: true,
    priceCents: true,
    mileage: true,
    exteriorColor: true,
    status: true,
    soldPriceCents: true,
    soldAt: true,
    inStockOn: true,
    createdAt: true,
    searchText: true,
  })
  .extend({ coverPath: z.string().nullable() });
export type VehicleSummary = z.infer<typeof vehicleSummarySchema>;

export const VEHICLE_SORTS = [
  'newest',
  'oldest',
  'priceLow',
  'priceHigh',
  'mileageLow',
  'mileageHigh',
] as const;
export type VehicleSort = (typeof VEHICLE_SORTS)[number];

/** Unsold stock by days on the lot. */
export const AGE_BANDS = ['0-30', '31-60', '61-90', 'over-90'] as const;
export const ageBandSchema = z.enum(AGE_BANDS);
export type AgeBand = z.infer<typeof ageBandSchema>;

export const vehicleQuerySchema = pageQuerySchema.extend({
  q: text(LIMITS.searchLength).optional(),
  /** "removed" lists the cars that can be restored. */
  status: filterParam(z.enum([...VEHICLE_STATUSES, 'removed'])),
  age: filterParam(ageBandSchema),
  sort: queryParam(z.enum(VEHICLE_SORTS).default('newest')),
});
export type VehicleQuery = z.infer<typeof vehicleQuerySchema>;

export const vehicleCountsSchema = z.record(
  z.enum([...VEHICLE_STATUSES, 'removed']),
  z.int(),
);
export type VehicleCounts = z.infer<typeof vehicleCountsSchema>;

export const vehicleEventSchema = z.object({
  id: z.string(),
  type: z.enum([
    'created',
    'status',
    'price',
    'mileage',
    'sale',
    'details',
    'removed',
    'restored',
  ]),
  fromStatus: vehicleStatusSchema.nullable(),
  toStatus: vehicleStatusSchema.nullable(),
  /** Cents or distance, before and after. */
  fromValue: z.int().nullable(),
  toValue: z.int().nullable(),
  /** The sale that was made, corrected or unwound. */
  soldPriceCents: z.int().nullable(),
  soldAt: timestampSchema.nullable(),
  /** The names of the fields that a "details" event changed. */
  fields: z.array(z.string()),
  imported: z.boolean(),
  userId: idSchema.nullable(),
  userName: z.string().nullable(),
  at: timestampSchema,
});
export type VehicleEvent = z.infer<typeof vehicleEventSchema>;

export const vehicleTitle = (car: Pick<Vehicle, 'year' | 'make' | 'model'>) =>
  `${car.year} ${car.make} ${car.model}`;
