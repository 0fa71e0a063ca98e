import { LIMITS } from '@lotlight/domain/limits';
import { calmWords } from '../cells/names';
import { paragraphs } from '../cells/text';
import type { Row } from '../file/table';
import { featuresOf, specsOf } from './details';
import { datesOf, mileageOf, priceOf, statusOf } from './figures';
import { readIdentity } from './identity';
import { RowReader, type Habits } from './RowReader';

const valuesOf = (row: RowReader) => ({
  ...readIdentity(row),
  ...datesOf(row),
  priceCents: priceOf(row, 'price'),
  soldPriceCents: priceOf(row, 'soldPrice'),
  mileage: mileageOf(row),
  status: statusOf(row),
  specs: specsOf(row),
  features: featuresOf(row),
  exteriorColor: row.line('exteriorColor', calmWords),
  interiorColor: row.line('interiorColor', calmWords),
  description: row.text('description', LIMITS.description, paragraphs),
});

/** What a row says. A blank cell, or a zero, says nothing and is undefined. */
export type RowValues = ReturnType<typeof valuesOf>;

export interface CarRow {
  row: number;
  values: RowValues;
  notes: string[];
}

export interface SkippedRow {
  row: number;
  reason: string;
}

export function readCar(
  { number, cells }: Row,
  habits: Habits,
): CarRow | SkippedRow {
  const reader = new RowReader(cells, habits);
  const values = valuesOf(reader);
  return reader.problems.length > 0
    ? { row: number, reason: reader.problems.join('; ') }
    : { row: number, values, notes: reader.notes };
}
