import { sql } from 'kysely';
import type { LiveChange } from '@lotlight/domain/live';
import type { Db } from '../db/connect';

export const LIVE_CHANNEL = 'lotlight_live';

/** Tells the dealership's open apps, on every instance, once `trx` commits. */
export async function announce(
  trx: Db,
  dealershipId: string,
  change: LiveChange,
) {
  const payload = JSON.stringify({ dealershipId, ...change });
  await sql`select pg_notify(${LIVE_CHANNEL}, ${payload})`.execute(trx);
}
