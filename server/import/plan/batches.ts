import type { ArrivingVehicle } from '@lotlight/domain/vehicleChange';
import { sql } from 'kysely';
import type { Db } from '../../db/connect';
import { selectVehicles } from '../../vehicles/read';
import { addVehicles, saveChanges } from '../../vehicles/save';
import { mapInTurns } from '../pace';
import { recordAddition, recordNotes, recordUpdate } from '../report';
import type { Essentials } from '../rows/readCar';
import { planAddition } from './addition';
import type { MatchedRow } from './matcher';
import { runPipeline, type Pass } from './pipeline';
import { planUpdate } from './update';
import { completeFromVin, lookUpVins, type VinFacts } from './vinFacts';

const BATCHES_BEFORE_ANALYZE = 20;

/** A row of Lotlight's own export is imported unchanged, including empty specs. */
const needsDecoding = (values: Essentials) => !values.ownId;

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

/**
 * Without statistics for the dealership, PostgreSQL estimates that it has one
 * vehicle, and scans all of them for each foreign key check and lookup by id.
 */
const refreshStatistics = (db: Db) =>
  sql`analyze (skip_locked) vehicles (dealership_id, id)`.execute(db);

export async function addRows(pass: Pass, rows: MatchedRow[]) {
  const decodedVins = await lookUpVins(
    pass.db,
    rows.map(row => row.values).filter(needsDecoding),
  );
  const plan = (batch: MatchedRow[]) => planAdditions(pass, batch, decodedVins);
  let batchCount = 0;
  async function save(cars: ArrivingVehicle[]) {
    await addVehicles(pass.db, pass.author, cars);
    batchCount += 1;
    if (batchCount === BATCHES_BEFORE_ANALYZE) {
      await refreshStatistics(pass.db);
    }
  }

  const numberedRows = rows.filter(row => row.values.stockNumber);
  const unnumberedRows = rows.filter(row => !row.values.stockNumber);
  await runPipeline(pass, numberedRows, { plan, save, concurrency: 2 });
  // Stock numbers are assigned last and by one worker, so that each is unique.
  await runPipeline(pass, unnumberedRows, { plan, save, concurrency: 1 });
}

export const updateRows = (pass: Pass, rows: MatchedRow[]) =>
  runPipeline(pass, rows, {
    plan: batch => planUpdates(pass, batch),
    save: outcomes => saveChanges(pass.db, pass.author, outcomes),
    concurrency: 2,
  });
