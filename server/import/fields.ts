import { distanceUnitSchema } from '@lotlight/domain/account';
import { z } from 'zod';

/** What a column of a file can hold. */
export const FIELD_LABELS = {
  vin: 'VIN',
  chassisNumber: 'Chassis number',
  stockNumber: 'Stock number',
  year: 'Year',
  make: 'Make',
  model: 'Model',
  title: 'Year, make and model',
  trim: 'Trim',
  price: 'Price',
  currency: 'Currency',
  mileage: 'Mileage',
  mileageUnit: 'Mileage unit',
  exteriorColor: 'Exterior color',
  interiorColor: 'Interior color',
  body: 'Body',
  engine: 'Engine',
  displacement: 'Engine size',
  cylinders: 'Cylinders',
  fuel: 'Fuel',
  transmission: 'Transmission',
  drive: 'Drive',
  doors: 'Doors',
  seats: 'Seats',
  features: 'Features',
  description: 'Description',
  inStockOn: 'Date in stock',
  age: 'Days in stock',
  status: 'Status',
  isSold: 'Sold (yes or no)',
  soldPrice: 'Sold price',
  soldOn: 'Date sold',
  /** Marks a file that Lotlight wrote itself. */
  ownId: 'Lotlight ID',
} as const;

export type Field = keyof typeof FIELD_LABELS;
export const FIELDS = Object.keys(FIELD_LABELS) as Field[];

export const DATE_ORDERS = ['month-first', 'day-first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** What the owner can say about a file, where it does not speak for itself. */
export const choicesSchema = z
  .object({
    /** By column; null leaves a column out. */
    columns: z.array(z.enum(FIELDS).nullable()),
    dateOrder: z.enum(DATE_ORDERS),
    /** The unit of the file's mileages, which are converted from it. */
    distanceUnit: distanceUnitSchema,
    /** For a text file that isn't Unicode. */
    encoding: z.literal('windows-1252'),
  })
  .partial();
export type Choices = z.infer<typeof choicesSchema>;
