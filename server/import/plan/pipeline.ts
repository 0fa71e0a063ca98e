import type { Db } from '../../db/connect';
import type { Author } from '../../vehicles/save';
import { inBatches } from '../pace';
import type { Report } from '../report';
import type { Dater } from './addition';
import type { MatchedRow } from './matcher';

/** One pass over a file. A preview takes every step but the writing. */
export interface Pass {
  db: Db;
  author: Author;
  dater: Dater;
  report: Report;
  writes: boolean;
  onRowsProcessed(rowCount: number): void;
}

interface Stages<Plan> {
  plan(batch: MatchedRow[]): Promise<Plan>;
  save(plan: Plan): Promise<void>;
  /** With 2, the next batch is planned while PostgreSQL saves the previous one. */
  concurrency: 1 | 2;
}

// Serializing a batch blocks the event loop, so a larger one delays other requests.
const BATCH_SIZE = 50;

/**
 * Saving a batch updates the running totals of each date in it, so rows are grouped
 * by date. The first batch stays in file order, because the preview shows its rows.
 */
function groupByInStockDate(rows: MatchedRow[]) {
  const rowsByDate = new Map<string | number | undefined, MatchedRow[]>();
  for (const row of rows.slice(BATCH_SIZE)) {
    const date = row.values.inStockOn ?? row.values.ageDays;
    const group = rowsByDate.get(date) ?? [];
    group.push(row);
    rowsByDate.set(date, group);
  }
  return [rows.slice(0, BATCH_SIZE), ...rowsByDate.values()].flat();
}

/** Plans `rows` one batch at a time, and saves each batch if `pass.writes`. */
export async function runPipeline<Plan>(
  pass: Pass,
  rows: MatchedRow[],
  { plan, save, concurrency }: Stages<Plan>,
) {
  async function* planBatches() {
    for (const batch of inBatches(groupByInStockDate(rows), BATCH_SIZE)) {
      yield await plan(batch);
      pass.onRowsProcessed(batch.length);
    }
  }

  // The workers share this iterator. An error in one closes it for all.
  const plannedBatches = planBatches();
  const workers = Array.from({ length: concurrency }, async () => {
    for await (const plannedBatch of plannedBatches) {
      if (pass.writes) {
        await save(plannedBatch);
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
