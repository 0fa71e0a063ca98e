import { sql } from 'kysely';
import { LIMITS } from '@lotlight/domain/limits';
import type { Db } from '../db/connect';

const silentSince = () =>
  sql`now() - make_interval(secs => ${LIMITS.silentWorkerSeconds})`;

/** Left alone, the queue keeps a killed server's jobs locked for four hours. */
const freeAbandonedJobs = () => sql`
  with gone as (delete from job_workers where seen_at < ${silentSince()})
  select graphile_worker.force_unlock_workers(array(
    select locked_by from graphile_worker.jobs where locked_at < ${silentSince()}
    except select id from job_workers where seen_at >= ${silentSince()}))`;

/** Its waits between tries also grow to hours, which would outlast an outage. */
function shortenLongWaits() {
  const latest = sql`now() + make_interval(mins => ${LIMITS.jobRetryMinutes})`;
  return sql`
    select from graphile_worker.reschedule_jobs(array(
      select id from graphile_worker.jobs where attempts > 0 and run_at > ${latest}
    ), run_at => ${latest})`;
}

/** Records a heartbeat for `workerId`, unlocks abandoned jobs and caps the backoff. */
export async function maintainQueue(db: Db, workerId: string) {
  await sql`insert into job_workers (id) values (${workerId})
    on conflict (id) do update set seen_at = now()`.execute(db);
  await freeAbandonedJobs().execute(db);
  await shortenLongWaits().execute(db);
}

export async function pruneFailedJobs(db: Db) {
  await sql`select from graphile_worker.complete_jobs(array(
    select id from graphile_worker.jobs where attempts >= max_attempts))`.execute(
    db,
  );
}
