import { splitIntoBatches } from '../../batches';
import type { Db } from '../../db/connect';
import { mergePendingList } from '../../db/pendingList';
import type { Author } from '../../vehicles/save';
import { compareRowNumbers, type Report } from '../report';
import type { Essentials } from '../rows/readCar';
import type { Dater } from './addition';
import type { MatchedRow } from './matcher';

/** One pass over a file. A preview takes every step but the writing. */
export interface Pass {
  /** For reads, so that they do not queue behind the writes of `trx`. */
  db: Db;
  /** Undefined in a preview. */
  trx: Db | undefined;
  author: Author;
  dater: Dater;
  report: Report;
  onRowsProcessed(rowCount: number): void;
}

type GetGroupKey = (values: Essentials) => string | number | undefined;

interface Stages<Plan> {
  /** Rows with the same key are cheaper to process in one batch. */
  getGroupKey: GetGroupKey;
  plan(batch: MatchedRow[]): Promise<Plan>;
  save(trx: Db, plan: Plan): Promise<void>;
}

export const BATCH_SIZE = 500;

/** One batch is planned while PostgreSQL saves a second and indexes a third. */
const CONCURRENCY = 3;

/** `rows`, reordered so that those with the same key are adjacent. */
function groupRows(rows: MatchedRow[], getGroupKey: GetGroupKey) {
  const rowsByKey = new Map<unknown, MatchedRow[]>();
  for (const row of rows) {
    const key = getGroupKey(row.values);
    const group = rowsByKey.get(key) ?? [];
    group.push(row);
    rowsByKey.set(key, group);
  }
  return [...rowsByKey.values()].flat();
}

/** Plans `rows` in batches, and saves each batch if `pass.trx` is set. */
export async function runPipeline<Plan>(
  { db, trx, onRowsProcessed }: Pass,
  rows: MatchedRow[],
  { getGroupKey, plan, save }: Stages<Plan>,
) {
  // Sequential: batches that were planned at once would reach PostgreSQL in bursts.
  async function* planBatches() {
    const groupedRows = groupRows(rows, getGroupKey);
    for (const batch of splitIntoBatches(groupedRows, BATCH_SIZE)) {
      yield await plan(batch.sort(compareRowNumbers));
      onRowsProcessed(batch.length);
    }
  }

  // The workers share this iterator. An error in one closes it for all.
  const plannedBatches = planBatches();
  const workers = Array.from({ length: CONCURRENCY }, async () => {
    for await (const plannedBatch of plannedBatches) {
      if (trx) {
        await save(trx, plannedBatch);
        await mergePendingList(db);
      }
    }
  });
  try {
    await Promise.all(workers);
  } finally {
    // No worker may send a query after the transaction has rolled back.
    await Promise.allSettled(workers);
  }
}
