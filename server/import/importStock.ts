import type { Dealership } from '@lotlight/domain/account';
import { clockIn, todayIn } from '@lotlight/domain/calendar';
import { sql } from 'kysely';
import type { Db } from '../db/connect';
import { deferPendingListMerge } from '../db/pendingList';
import { logAccess } from '../dealerships/accessLog';
import { announce } from '../live/announce';
import type { Choices } from './fields';
import type { FileSource } from './file/readSheets';
import { createDater } from './plan/addition';
import { addRows, updateRows } from './plan/batches';
import { matchRows } from './plan/matcher';
import type { Pass } from './plan/pipeline';
import { recallChoices, rememberChoices } from './remembered';
import { compareRowNumbers, emptyReport, type Report } from './report';
import { openStockFile, type StockFile } from './stockFile';

export interface Importer {
  dealership: Dealership;
  /** Null for an operator's command. */
  userId: string | null;
  onProgress?(fraction: number): void;
}

/** Opens a file, by default with what the dealership chose for its layout before. */
export const openFor = (
  db: Db,
  dealership: Dealership,
  source: FileSource,
  { choices, recalls = true }: { choices?: Choices; recalls?: boolean } = {},
) =>
  openStockFile(source, {
    lot: dealership,
    today: todayIn(dealership.timeZone),
    choices,
    recall: recalls
      ? signature => recallChoices(db, dealership.id, signature)
      : undefined,
  });

async function runPass(db: Db, file: StockFile, importer: Importer, trx?: Db) {
  const { id: dealershipId, timeZone } = importer.dealership;
  const verdicts = await matchRows(db, dealershipId, file.rows);
  const report: Report = {
    ...emptyReport(),
    skipped: verdicts.filter(row => 'reason' in row),
    warnings: [...file.warnings],
  };
  const rows = verdicts.filter(row => 'values' in row);
  let processedRowCount = 0;
  const pass: Pass = {
    db,
    trx,
    author: { dealershipId, timeZone, userId: importer.userId, imported: true },
    dater: createDater(clockIn(timeZone)),
    report,
    onRowsProcessed(rowCount) {
      processedRowCount += rowCount;
      importer.onProgress?.(processedRowCount / rows.length);
    },
  };
  const matchedRows = rows.filter(row => row.vehicleId);
  const newRows = rows.filter(row => !row.vehicleId);
  await updateRows(pass, matchedRows);
  await addRows(pass, newRows);
  report.skipped.sort(compareRowNumbers);
  report.notes.sort(compareRowNumbers);
  return report;
}

/** What importing the file would do. */
export const previewImport = (db: Db, file: StockFile, importer: Importer) =>
  runPass(db, file, importer);

/**
 * Imports `file` in one transaction, which `beforeCommit` can add to.
 * The imports of a dealership are serialized.
 */
export function applyImport(
  db: Db,
  file: StockFile,
  importer: Importer,
  beforeCommit?: (trx: Db, report: Report) => Promise<void>,
) {
  const dealershipId = importer.dealership.id;
  return db.transaction().execute(async trx => {
    await sql`select pg_advisory_xact_lock(hashtextextended(${`import ${dealershipId}`}, 0))`.execute(
      trx,
    );
    await deferPendingListMerge(trx);
    const report = await runPass(db, file, importer, trx);
    await rememberChoices(trx, dealershipId, file.signature, file.choices);
    await logAccess(trx, {
      dealershipId,
      userId: importer.userId,
      event: 'import',
      detail: `Imported a stock file: ${report.added} added, ${report.updated} changed, ${report.skipped.length} skipped`,
    });
    await announce(trx, dealershipId, { topic: 'vehicles' });
    await beforeCommit?.(trx, report);
    return report;
  });
}
