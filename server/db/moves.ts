import { sql } from 'kysely';
import { z } from 'zod';
import { LIMITS } from '@lotlight/domain/limits';
import type { Db } from './connect';
import type { Sql } from './pages';

// A move is a row's sort key before an update. A cursor holds the first page's
// snapshot, and later pages sort a row by its first move since that snapshot.

/** PostgreSQL's "xmin:xmax:running,running", whose transaction ids must ascend. */
function isValidSnapshot(snapshot: string) {
  const [xmin = 0, xmax = 0, ...running] = (snapshot.match(/\d+/g) ?? []).map(
    Number,
  );
  return (
    !running.includes(xmax) &&
    [xmin, ...running, xmax].every(
      (id, index, ids) => id % 2 ** 32 > 0 && id >= (ids[index - 1] ?? 0),
    )
  );
}

export const snapshotSchema = z
  .string()
  .regex(/^\d{1,15}:\d{1,15}:(\d{1,15}(,\d{1,15})*)?$/)
  .refine(isValidSnapshot);

/** The condition for the moves that `snapshot` does not see. */
export const isCommittedAfter = (snapshot: Sql) => sql`
  not pg_visible_in_snapshot(transaction_id, ${snapshot}::pg_snapshot)
  and transaction_id >= pg_snapshot_xmin(${snapshot}::pg_snapshot)
  and transaction_id < pg_snapshot_xmax(pg_current_snapshot())`;

export async function pruneMoves(db: Db) {
  const cutoff = sql<string>`now() - make_interval(days => ${LIMITS.cursorDays})`;
  for (const table of ['vehicleMoves', 'leadMoves'] as const) {
    await db.deleteFrom(table).where('at', '<', cutoff).execute();
  }
}
