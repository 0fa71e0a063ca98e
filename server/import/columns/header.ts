import { findVin } from '@lotlight/domain/vin';
import { HEADER_ROWS, type Row } from '../file/table';
import { matchHeading } from './heading';

/** The first item with the highest score, if any scores above zero. */
export function bestBy<T>(items: T[], score: (item: T) => number) {
  const scores = items.map(score);
  const best = Math.max(0, ...scores);
  return best > 0 ? items[scores.indexOf(best)] : undefined;
}

/** How many fields a row names. One name alone is chance, unless it is "VIN". */
export function headerScore(cells: string[]): number {
  const fields = new Set(
    cells.flatMap(cell => matchHeading(cell)?.field ?? []),
  );
  const identifiesCars = (
    ['vin', 'chassisNumber', 'stockNumber', 'make', 'model', 'title'] as const
  ).some(field => fields.has(field));
  const convincing = identifiesCars && (fields.size > 1 || fields.has('vin'));
  return convincing && !cells.some(findVin) ? fields.size : 0;
}

const holdsData = ({ cells }: Row) =>
  cells.some(cell => /^\W*\d[\d\s.,]*$/.test(cell) || findVin(cell));

const filledCells = ({ cells }: Row) => cells.filter(Boolean).length;

export const knownHeader = (rows: Row[]) =>
  bestBy(rows.slice(0, HEADER_ROWS), row => headerScore(row.cells));

/** The row of column names: known ones, else the fullest row above the data. */
export function findHeader(rows: Row[]): Row | undefined {
  const top = rows.slice(0, HEADER_ROWS);
  const firstData = top.find(holdsData);
  const above = firstData ? top.slice(0, top.indexOf(firstData)) : [];
  const half = firstData ? filledCells(firstData) / 2 : 0;
  return knownHeader(rows) ?? bestBy(above, row => filledCells(row) - half);
}
