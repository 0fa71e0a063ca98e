import { LIMITS } from '@lotlight/domain/limits';
import { groupDigits } from '@lotlight/domain/numbers';
import { vehicleTitle, type Vehicle } from '@lotlight/domain/vehicle';
import type {
  ArrivingVehicle,
  VehicleOutcome,
} from '@lotlight/domain/vehicleChange';
import type { SkippedRow } from './rows/readCar';

/** One car as a preview shows it. */
export interface ShownCar {
  row: number;
  title: string;
  trim: string;
  number: string;
  stockNumber: string;
  priceCents: number;
  mileage: number;
  inStockOn: string;
  /** For a changed car: its figures until now, and what else changes. */
  before?: { priceCents: number; mileage: number; otherFields: string[] };
}

export interface Report {
  added: number;
  updated: number;
  unchanged: number;
  skipped: SkippedRow[];
  /** About rows that were imported. */
  notes: { row: number; note: string }[];
  /** About the whole file. */
  warnings: string[];
  /** The first of the cars that are added, and of those that are changed. */
  shown: { added: ShownCar[]; updated: ShownCar[] };
}

export const SHOWN_ROWS = 50;

export const emptyReport = (): Report => ({
  added: 0,
  updated: 0,
  unchanged: 0,
  skipped: [],
  notes: [],
  warnings: [],
  shown: { added: [], updated: [] },
});

const show = (row: number, car: ArrivingVehicle): ShownCar => ({
  row,
  title: vehicleTitle(car),
  trim: car.trim ?? '',
  number: car.vin ?? car.chassisNumber ?? '',
  stockNumber: car.stockNumber ?? '',
  priceCents: car.priceCents,
  mileage: car.mileage,
  inStockOn: car.inStockOn ?? '',
});

export const compareRowNumbers = (a: { row: number }, b: { row: number }) =>
  a.row - b.row;

/** Rows are recorded in any order. `shownCars` keeps those that are first in the file. */
function addShownCar(shownCars: ShownCar[], car: ShownCar) {
  const lastShownRow = shownCars[SHOWN_ROWS - 1]?.row ?? Infinity;
  if (car.row < lastShownRow) {
    shownCars.push(car);
    shownCars.sort(compareRowNumbers).splice(SHOWN_ROWS);
  }
}

const NOTES_OMITTED = `Only ${groupDigits(LIMITS.importNotes)} of the notes about this file's rows are listed.`;

export function recordNotes(report: Report, row: number, notes: string[]) {
  for (const note of new Set(notes)) {
    if (report.notes.length < LIMITS.importNotes) {
      report.notes.push({ row, note });
    } else if (!report.warnings.includes(NOTES_OMITTED)) {
      report.warnings.push(NOTES_OMITTED);
    }
  }
}

export function recordAddition(
  report: Report,
  row: number,
  car: ArrivingVehicle,
) {
  report.added += 1;
  addShownCar(report.shown.added, show(row, car));
}

export function recordUpdate(
  report: Report,
  row: number,
  { priceCents, mileage }: Vehicle,
  { vehicle, events }: VehicleOutcome,
) {
  report.updated += 1;
  const otherFields = events.flatMap(({ type, fields }) =>
    type === 'status' || type === 'sale' ? type : fields,
  );
  addShownCar(report.shown.updated, {
    before: { priceCents, mileage, otherFields },
    ...show(row, vehicle),
  });
}

/** Each distinct message once, with the rows that it concerns. */
export function byMessage(entries: Report['notes'] | Report['skipped']) {
  const groups = new Map<string, number[]>();
  for (const entry of entries) {
    const message = 'note' in entry ? entry.note : entry.reason;
    const rows = groups.get(message) ?? [];
    rows.push(entry.row);
    groups.set(message, rows);
  }
  return [...groups].map(([message, rows]) => ({
    message,
    rows: asRanges(rows),
  }));
}

/** "2-5, 9" */
function asRanges(rows: number[]) {
  return rows
    .map((row, index) => {
      if (rows[index - 1] !== row - 1) {
        return `, ${row}`;
      }
      return rows[index + 1] === row + 1 ? '' : `-${row}`;
    })
    .join('')
    .slice(2);
}
