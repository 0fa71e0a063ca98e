import { Refusal } from '@lotlight/domain/errors';
import { bestBy, headerScore } from '../columns/header';
import { nameKey } from '../columns/heading';
import type { Layout } from '../columns/layout';
import type { Row } from '../file/table';

const SUMMARY =
  /^\W*(grand |sub-?)?(totals?|averages?|avg|count|sum)[^a-z]*((vehicles|units|cars|records|inventory)[^a-z]*)?$/i;
const NUMBER = /^\W*\d/;

/** Whether a row is a report's furniture: totals, a rule, a repeated header. */
export function isFurniture(
  { number, cells }: Row,
  { header }: Layout,
): boolean {
  const first = cells.find(cell => /[\p{L}\d]/u.test(cell));
  if (first === undefined || SUMMARY.test(first)) {
    return true;
  }
  if (cells.some(cell => NUMBER.test(cell)) || headerScore(cells) === 0) {
    return false;
  }
  if (
    cells.some(
      (cell, index) => nameKey(cell) !== nameKey(header?.cells[index] ?? ''),
    )
  ) {
    throw new Refusal(
      'invalid',
      `Row ${number} starts another table, with other columns. Save each table as its own file.`,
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
