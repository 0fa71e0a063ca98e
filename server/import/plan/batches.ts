import { sql } from 'kysely';
import type { Db } from '../../db/connect';
import { selectVehicles } from '../../vehicles/read';
import { addVehicles, saveChanges, type Author } from '../../vehicles/save';
import { inBatches, mapInTurns } from '../pace';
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
  onRowsProcessed(rowCount: number): void;
}

const BATCH_SIZE = 100;
const BATCHES_BEFORE_ANALYZE = 10;

async function planAdditions(
  { dater, report }: Pass,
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
  return cars.flat();
}

async function planUpdates(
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
  return outcomes.flat();
}

/** Plans each batch while the database saves the previous one. */
async function processBatches<Planned>(
  pass: Pass,
  rows: MatchedRow[],
  planBatch: (batch: MatchedRow[]) => Promise<Planned>,
  saveBatch: (planned: Planned) => Promise<void>,
) {
  let pendingSave = Promise.resolve();
  for (const batch of inBatches(rows, BATCH_SIZE)) {
    const pendingPlan = planBatch(batch);
    // Both settle before either error is thrown, so no query follows the rollback.
    await Promise.allSettled([pendingSave, pendingPlan]);
    await pendingSave;
    const planned = await pendingPlan;
    pass.onRowsProcessed(batch.length);
    if (pass.writes) {
      pendingSave = saveBatch(planned);
    }
  }
  await pendingSave;
}

/**
 * Without statistics for the dealership, PostgreSQL estimates that it has one
 * vehicle, and scans all of them for each foreign key check and lookup by id.
 */
const refreshStatistics = (db: Db) =>
  sql`analyze (skip_locked) vehicles (dealership_id, id)`.execute(db);

export function addRows(
  pass: Pass,
  rows: MatchedRow[],
  decodedVins: Map<string, VinFacts>,
) {
  let savedBatchCount = 0;
  return processBatches(
    pass,
    rows,
    batch => planAdditions(pass, batch, decodedVins),
    async vehicles => {
      await addVehicles(pass.db, pass.author, vehicles);
      savedBatchCount += 1;
      if (savedBatchCount === BATCHES_BEFORE_ANALYZE) {
        await refreshStatistics(pass.db);
      }
    },
  );
}

export const updateRows = (pass: Pass, rows: MatchedRow[]) =>
  processBatches(
    pass,
    rows,
    batch => planUpdates(pass, batch),
    outcomes => saveChanges(pass.db, pass.author, outcomes),
  );
