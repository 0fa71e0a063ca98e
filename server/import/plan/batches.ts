import { sql } from 'kysely';
import type { Db } from '../../db/connect';
import { selectVehicles } from '../../vehicles/read';
import { addVehicles, saveChanges, type Author } from '../../vehicles/save';
import { mapInTurns } from '../pace';
import {
  recordAddition,
  recordNotes,
  recordUpdate,
  type Report,
} from '../report';
import { planAddition, type Dater } from './addition';
import type { MatchedRow } from './matcher';
import { planUpdate } from './update';
import { completeFromVin, type VinFacts } from './vinFacts';

/** One pass over a file. A preview takes every step but the writing. */
export interface Pass {
  db: Db;
  author: Author;
  dater: Dater;
  report: Report;
  writes: boolean;
}

export async function addBatch(
  { db, author, dater, report, writes }: Pass,
  rows: MatchedRow[],
  decodedVins: Map<string, VinFacts>,
) {
  const cars = await mapInTurns(rows, ({ row, readAll }) => {
    const { values, notes } = readAll();
    const decoded = decodedVins.get(values.vin ?? '');
    const completed = decoded
      ? completeFromVin(values, decoded)
      : { values, notes: [] };
    const car = planAddition(completed.values, dater);
    if (typeof car === 'string') {
      report.skipped.push({ row, reason: car });
      return [];
    }
    recordAddition(report, row, car);
    recordNotes(report, row, [
      ...notes,
      ...completed.notes,
      ...(car.priceCents === 0
        ? ['No price is given, so the car shows "No price"']
        : []),
    ]);
    return car;
  });
  if (writes) {
    await addVehicles(db, author, cars.flat());
  }
}

export async function updateBatch(
  { db, author, dater, report, writes }: Pass,
  rows: MatchedRow[],
) {
  const ids = rows.map(row => row.vehicleId);
  const cars = await selectVehicles(db, author.dealershipId)
    .where(sql<boolean>`id = any(${ids}::uuid[])`)
    .$if(writes, query => query.forNoKeyUpdate())
    .execute();
  const byId = new Map(cars.map(car => [car.id, car]));

  const outcomes = await mapInTurns(rows, ({ row, readAll, vehicleId }) => {
    const { values, notes } = readAll();
    const car = byId.get(vehicleId ?? '');
    if (!car || car.removedAt) {
      report.skipped.push({
        row,
        reason: 'This car was removed. Restore it in the app first',
      });
      return [];
    }
    const { outcome, notes: planNotes } = planUpdate(car, values, dater);
    recordNotes(report, row, [...notes, ...planNotes]);
    if (outcome.events.length === 0) {
      report.unchanged += 1;
      return [];
    }
    recordUpdate(report, row, car, outcome);
    return outcome;
  });
  if (writes) {
    await saveChanges(db, author, outcomes.flat());
  }
}
