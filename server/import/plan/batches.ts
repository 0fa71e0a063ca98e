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
import type { Essentials } from '../rows/readCar';
import { planAddition, type Dater } from './addition';
import type { MatchedRow } from './matcher';
import { planUpdate } from './update';
import { completeFromVin, lookUpVins, sortByVinSchema } from './vinFacts';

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

/** A row of Lotlight's own export is imported unchanged, including empty specs. */
const needsDecoding = (values: Essentials) => !values.ownId;

async function addBatch(
  { db, author, dater, report, writes }: Pass,
  rows: MatchedRow[],
) {
  const decodedVins = await lookUpVins(
    db,
    rows.map(row => row.values).filter(needsDecoding),
  );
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

async function updateBatch(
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

async function processBatches(
  pass: Pass,
  rows: MatchedRow[],
  concurrency: number,
  processBatch: (batch: MatchedRow[]) => Promise<void>,
) {
  // The workers share this iterator. An error in one closes it for all.
  const batches = inBatches(rows, BATCH_SIZE);
  const workers = Array.from({ length: concurrency }, async () => {
    for (const batch of batches) {
      await processBatch(batch);
      pass.onRowsProcessed(batch.length);
    }
  });
  try {
    await Promise.all(workers);
  } finally {
    // No worker may send a query after the transaction has rolled back.
    await Promise.allSettled(workers);
  }
}

/** With two workers, one batch is planned while PostgreSQL saves another. */
const getConcurrency = (pass: Pass) => (pass.writes ? 2 : 1);

/**
 * Without statistics for the dealership, PostgreSQL estimates that it has one
 * vehicle, and scans all of them for each foreign key check and lookup by id.
 */
const refreshStatistics = (db: Db) =>
  sql`analyze (skip_locked) vehicles (dealership_id, id)`.execute(db);

export async function addRows(pass: Pass, rows: MatchedRow[]) {
  let batchCount = 0;
  async function processBatch(batch: MatchedRow[]) {
    await addBatch(pass, batch);
    batchCount += 1;
    if (pass.writes && batchCount === BATCHES_BEFORE_ANALYZE) {
      await refreshStatistics(pass.db);
    }
  }

  // The first batch stays in file order, because the preview shows its rows.
  const sortedRows = [
    ...rows.slice(0, BATCH_SIZE),
    ...sortByVinSchema(rows.slice(BATCH_SIZE)),
  ];
  const numberedRows = sortedRows.filter(row => row.values.stockNumber);
  const unnumberedRows = sortedRows.filter(row => !row.values.stockNumber);
  await processBatches(pass, numberedRows, getConcurrency(pass), processBatch);
  // Stock numbers are assigned last and by one worker, so that each is unique.
  await processBatches(pass, unnumberedRows, 1, processBatch);
}

export const updateRows = (pass: Pass, rows: MatchedRow[]) =>
  processBatches(pass, rows, getConcurrency(pass), batch =>
    updateBatch(pass, batch),
  );
