import {
  Logger,
  type Job as QueuedJob,
  type SharedOptions,
} from 'graphile-worker';
import { sql } from 'kysely';
import type { z } from 'zod';
import { LIMITS } from '@lotlight/domain/limits';
import type { Context } from '../context';
import type { Db } from '../db/connect';

export interface Job {
  name: string;
  /** A crontab time pattern, for a job that recurs. */
  schedule?: string;
  run(context: Context, payload: unknown): Promise<void>;
}

/** Jobs that share the workers of one runner. */
export interface JobGroup {
  jobs: Job[];
  concurrency: number;
}

/** A job that is queued with a payload, and retried for days. After a crash it may run twice. */
export function defineJob<Payload>(
  name: string,
  payloadSchema: z.ZodType<Payload>,
  run: (context: Context, payload: Payload) => Promise<void>,
) {
  return {
    name,
    run: (context: Context, payload: unknown) =>
      run(context, payloadSchema.parse(payload)),
    /** Queued in a transaction, the job exists only if that commits. */
    async enqueue(db: Db, payload: Payload, delaySeconds = 0) {
      await sql`select from graphile_worker.add_job(
        ${name}, ${JSON.stringify(payload)}::json, max_attempts => ${LIMITS.jobTries},
        run_at => now() + make_interval(secs => ${delaySeconds}))`.execute(db);
    },
  };
}

export const queueOptions = ({ pool, log }: Context): SharedOptions => ({
  pgPool: pool,
  // The queue's own messages quote errors, which can hold addresses.
  logger: new Logger(() => (level, _message, meta) => {
    if (level === 'error') {
      const job = meta?.job as QueuedJob | undefined;
      log.error(
        {
          err: meta?.error ?? meta?.fatalError,
          job: job?.task_identifier,
          attempt: job?.attempts,
        },
        job ? 'job failed' : 'job queue error',
      );
    }
  }),
});
