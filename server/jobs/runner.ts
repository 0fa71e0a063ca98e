import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseCronItems, run, type WorkerEvents } from 'graphile-worker';
import type { Context } from '../context';
import { queueOptions, type JobGroup } from './queue';
import { maintainQueue } from './upkeep';

const MAINTENANCE_INTERVAL_MS = 3_000;

async function startRunner(context: Context, { jobs, concurrency }: JobGroup) {
  const state = { id: '', isRunning: true };
  const events: WorkerEvents = new EventEmitter();
  events.on('pool:create', ({ workerPool }) => (state.id = workerPool.id));
  events.on('stop', () => (state.isRunning = false));
  const runner = await run({
    ...queueOptions(context),
    events,
    concurrency,
    noHandleSignals: true,
    // Unless batched, a job's outcome is saved by a query that nothing awaits or
    // catches. Batched, a failure to save it stops only the runner.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: Object.fromEntries(
      jobs.map(job => [
        job.name,
        (payload: unknown) => job.run(context, payload),
      ]),
    ),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) =>
        schedule ? { task: name, match: schedule } : [],
      ),
    ),
  });
  return Object.assign(state, { stop: runner.stop });
}

/** Runs the jobs of `group` until `close`, which waits for the running ones. */
export async function startJobs(context: Context, group: JobGroup) {
  let runner = await startRunner(context, group);
  const shutdown = new AbortController();
  const waitForNextInterval = () =>
    sleep(MAINTENANCE_INTERVAL_MS, true, { signal: shutdown.signal }).catch(
      () => false,
    );

  async function superviseRunner() {
    while (await waitForNextInterval()) {
      try {
        if (!runner.isRunning) {
          runner = await startRunner(context, group);
        }
        await maintainQueue(context.db, runner.id);
      } catch (err) {
        context.log.warn({ err }, 'job queue unreachable');
      }
    }
    if (runner.isRunning) {
      await runner.stop();
    }
  }

  const stopped = superviseRunner();
  return {
    close() {
      shutdown.abort();
      return stopped;
    },
  };
}
