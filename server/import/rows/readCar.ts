import { LIMITS } from '@lotlight/domain/limits';
import { calmWords } from '../cells/names';
import { paragraphs } from '../cells/text';
import type { Row } from '../file/table';
import { featuresOf, specsOf } from './details';
import { readDates, mileageOf, priceOf, readStatus } from './figures';
import { readIdentity } from './identity';
import { RowReader, type Habits } from './RowReader';

/** What decides whether a row can be imported, and as which car. */
const readEssentials = (row: RowReader) => ({
  priceCents: priceOf(row, 'price'),
  soldPriceCents: priceOf(row, 'soldPrice'),
  mileage: mileageOf(row),
  exteriorColor: row.line('exteriorColor', calmWords),
  ...readIdentity(row),
  ...readDates(row),
});

const readValues = (row: RowReader, essentials: Essentials) => ({
  status: readStatus(row),
  specs: specsOf(row),
  features: featuresOf(row),
  interiorColor: row.line('interiorColor', calmWords),
  description: row.text('description', LIMITS.description, paragraphs),
  ...essentials,
});

export type Essentials = ReturnType<typeof readEssentials>;

/** What a row says. A blank cell, or a zero, says nothing and is undefined. */
export type RowValues = ReturnType<typeof readValues>;

export interface CarRow {
  row: number;
  values: Essentials;
  /** The bulk of a row is read only when its turn comes, to save memory. */
  readAll(): { values: RowValues; notes: string[] };
}

export interface SkippedRow {
  row: number;
  reason: string;
}

/** `cells` is `row.cells`, which is slow to unpack. */
export function readCar(
  row: Row,
  cells: string[],
  habits: Habits,
): CarRow | SkippedRow {
  const reader = new RowReader(cells, habits);
  const values = readEssentials(reader);
  const { problems, notes } = reader;
  if (problems.length > 0) {
    return { row: row.number, reason: problems.join('; ') };
  }
  return {
    row: row.number,
    values,
    readAll() {
      const rest = new RowReader(row.cells, habits);
      return {
        values: readValues(rest, values),
        notes: [...notes, ...rest.notes],
      };
    },
  };
}
