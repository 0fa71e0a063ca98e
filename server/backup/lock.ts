import { sql } from 'kysely';
import type { Pool } from 'pg';
import type { Db } from '../db/connect';

const LOCK = "hashtext('lotlight backup')";

/** While `work` runs, no instance removes a photo's files. */
export async function whileBackingUp<T>(pool: Pool, work: () => Promise<T>) {
  const holder = await pool.connect();
  try {
    await holder.query(`select pg_advisory_lock(${LOCK})`);
    const result = await work();
    // Fails if the connection, and so the lock, was lost on the way.
    await holder.query(`select pg_advisory_unlock(${LOCK})`);
    return result;
  } finally {
    holder.release(true);
  }
}

/** If not, no backup can need a file that the cars have already stopped pointing at. */
export async function isBackingUp(db: Db) {
  const { rows } =
    await sql`select where not pg_try_advisory_xact_lock_shared(${sql.raw(LOCK)})`.execute(
      db,
    );
  return rows.length > 0;
}
