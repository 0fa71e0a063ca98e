import { Refusal } from '@lotlight/domain/errors';
import { findVin } from '@lotlight/domain/vin';
import { isKnownMake } from '../cells/names';
import { bestBy, headerScore } from '../columns/header';
import { normalizeHeading } from '../columns/heading';
import type { Layout } from '../columns/layout';
import type { Row } from '../file/table';

const SUMMARY =
  /^\W*(grand |sub-?)?(totals?|averages?|avg|count|sum)\b[^a-z]*((vehicles|units|cars|records|inventory)[^a-z]*)?$/i;
const RECORD_COUNT = /^\W*\d+ (records|vehicles|units|cars)\b[a-z .]*$/i;
const NUMBER = /^\W*\d/;

/** A vehicle's row can also start with "Average", as its condition. */
const identifiesVehicle = (cell: string) =>
  isKnownMake(cell) || findVin(cell) !== null;

/** Whether the row is a summary, a separator line or a repeated header. */
export function isNonDataRow(
  rowNumber: number,
  cells: string[],
  { header }: Layout,
): boolean {
  const first = cells.find(cell => /[\p{L}\d]/u.test(cell));
  if (first === undefined) {
    return true;
  }
  if (SUMMARY.test(first) || RECORD_COUNT.test(first)) {
    return !cells.some(identifiesVehicle);
  }
  if (cells.some(cell => NUMBER.test(cell)) || headerScore(cells) === 0) {
    return false;
  }
  if (
    cells.some(
      (cell, index) =>
        normalizeHeading(cell) !== normalizeHeading(header?.cells[index] ?? ''),
    )
  ) {
    throw new Refusal(
      'invalid',
      `Row ${rowNumber} starts another table, with other columns. Save each table as its own file.`,
    );
  }
  return true;
}

/** A row with more or fewer cells than the others has its values in the wrong columns. */
export function shapeCheck({ header, rows }: Layout) {
  const counts = new Map<number, number>();
  for (const { width } of header ? [header, ...rows] : rows) {
    counts.set(width, (counts.get(width) ?? 0) + 1);
  }
  const usual =
    bestBy([...counts.keys()], width => counts.get(width) ?? 0) ?? 0;
  const named = header?.cells.length ?? usual;

  return (row: Row): string | undefined => {
    const { width } = row;
    const overflows =
      width > named && row.cells.slice(named).some(cell => cell.trim());
    if (!overflows && (width === usual || width === named)) {
      return undefined;
    }
    const cause =
      width > named
        ? 'A value that holds the separator needs quotation marks'
        : 'It may be cut short or broken across lines';
    return `The file has ${named} columns, but this row has ${width}. ${cause}`;
  };
}
