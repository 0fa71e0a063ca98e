import { runMigrations } from 'graphile-worker';
import { loadCatalog } from '../catalog/loadCatalog';
import type { Context } from '../context';
import { queueOptions } from '../jobs/queue';
import { migrate } from './migrate';
import { explainUnreachable } from './unreachable';

/** Instances that start together take turns, and the later ones find nothing to do. */
export async function prepareDatabase(context: Context) {
  const turn = await context.pool.connect().catch(explainUnreachable);
  try {
    await turn.query("select pg_advisory_lock(hashtext('lotlight prepare'))");
    await migrate(context.db, context.log);
    await runMigrations(queueOptions(context));
    await loadCatalog(turn);
  } finally {
    // Closing the connection frees the lock.
    turn.release(true);
  }
}
