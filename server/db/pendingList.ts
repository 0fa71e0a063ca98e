import { sql } from 'kysely';
import type { Db } from './connect';

// A GIN index appends new entries to a pending list, which every search scans.
// The writer that finds the list over its limit merges it into the index.

export const PENDING_LIST_SETTING = "gin_pending_list_limit='128kB'";

// Only the index's owner may merge on demand. For another role, both queries select no row.
const OWNED_INDEX = sql`
  pg_class where oid = 'vehicles_search'::regclass and pg_has_role(relowner, 'usage')`;

/** Merging is a third of a bulk write's time, so `trx` leaves it to `mergePendingList`. */
export const deferPendingListMerge = (trx: Db) =>
  sql`select set_config('gin_pending_list_limit', '4MB', true) from ${OWNED_INDEX}`.execute(
    trx,
  );

/** Also merges the entries of uncommitted transactions. */
export const mergePendingList = (db: Db) =>
  sql`select gin_clean_pending_list(oid) from ${OWNED_INDEX}`.execute(db);
