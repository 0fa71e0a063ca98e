import type { ArrivingVehicle } from '@lotlight/domain/vehicleChange';
import { wmiOf } from '@lotlight/domain/vin';
import { sql } from 'kysely';
import type { Db } from '../../db/connect';
import { selectVehicles } from '../../vehicles/read';
import { addVehicles, saveChanges } from '../../vehicles/save';
import { recordAddition, recordNotes, recordUpdate } from '../report';
import type { Essentials } from '../rows/readCar';
import { planAddition } from './addition';
import type { MatchedRow } from './matcher';
import { runPipeline, type Pass } from './pipeline';
import { planUpdate } from './update';
import { completeFromVin, lookUpVins } from './vinFacts';

const MIN_ROWS_FOR_ANALYZE = 1_000;

/** A row of Lotlight's own export is imported unchanged, including empty specs. */
const needsDecoding = (values: Essentials) => !values.ownId;

async function planAdditions({ db, dater, report }: Pass, rows: MatchedRow[]) {
  const decodedVins = await lookUpVins(
    db,
    rows.map(row => row.values).filter(needsDecoding),
  );
  return rows.flatMap(({ row, readAll }) => {
    const { values, notes } = readAll();
    const decoded = decodedVins.get(values.vin ?? '');
    if (decoded) {
      const completed = completeFromVin(values, decoded);
      Object.assign(values, completed.resolvedValues);
      notes.push(...completed.notes);
    }
    const car = planAddition(values, dater);
    if (typeof car === 'string') {
      report.skipped.push({ row, reason: car });
      return [];
    }
    recordAddition(report, row, car);
    recordNotes(report, row, [
      ...notes,
      ...(car.priceCents === 0
        ? ['No price is given, so the car shows "No price"']
        : []),
    ]);
    return car;
  });
}

function selectMatchedVehicles(db: Db, { author }: Pass, rows: MatchedRow[]) {
  const ids = rows.map(row => row.vehicleId);
  return selectVehicles(db, author.dealershipId).where(
    sql<boolean>`id = any(${ids}::uuid[])`,
  );
}

async function planUpdates(pass: Pass, rows: MatchedRow[]) {
  const { db, dater, report } = pass;
  const cars = await selectMatchedVehicles(db, pass, rows).execute();
  const byId = new Map(cars.map(car => [car.id, car]));

  return rows.flatMap(({ row, readAll, vehicleId }) => {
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
}

/**
 * Without statistics for the dealership, PostgreSQL estimates that it has one
 * vehicle, and scans all of them for each foreign key check and lookup by id.
 */
const refreshStatistics = (db: Db) =>
  sql`analyze (skip_locked) vehicles (dealership_id, id)`.execute(db);

/** PostgreSQL ends a transaction that sends nothing, as for an unchanged file. */
const resetIdleTimeout = (trx: Db) => sql`select`.execute(trx);

/** VINs with the same WMI are decoded from the same schemas. */
const getWmi = ({ vin }: Essentials) => vin && wmiOf(vin);

/** Saving a batch updates the running totals of each date in it. */
const getInStockDate = ({ inStockOn, ageDays }: Essentials) =>
  inStockOn ?? ageDays;

export async function addRows(pass: Pass, rows: MatchedRow[]) {
  let needsAnalyze = rows.length >= MIN_ROWS_FOR_ANALYZE;
  const stages = {
    getGroupKey: getWmi,
    plan: (batch: MatchedRow[]) => planAdditions(pass, batch),
    async save(trx: Db, cars: ArrivingVehicle[]) {
      await addVehicles(trx, pass.author, cars);
      if (needsAnalyze) {
        needsAnalyze = false;
        await refreshStatistics(trx);
      }
    },
  };

  const numberedRows = rows.filter(row => row.values.stockNumber);
  const unnumberedRows = rows.filter(row => !row.values.stockNumber);
  await runPipeline(pass, numberedRows, stages);
  // Stock numbers are assigned last, so that none repeats one in the file.
  await runPipeline(pass, unnumberedRows, stages);
}

export async function updateRows(pass: Pass, rows: MatchedRow[]) {
  // Once locked, the vehicles can be read outside the transaction.
  if (pass.trx) {
    await selectMatchedVehicles(pass.trx, pass, rows)
      .clearSelect()
      .forNoKeyUpdate()
      .execute();
  }
  await runPipeline(pass, rows, {
    getGroupKey: getInStockDate,
    plan: batch => planUpdates(pass, batch),
    async save(trx, outcomes) {
      if (outcomes.length > 0) {
        await saveChanges(trx, pass.author, outcomes);
      } else {
        await resetIdleTimeout(trx);
      }
    },
  });
}
