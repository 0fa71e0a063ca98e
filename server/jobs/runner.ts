import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseCronItems, run, type WorkerEvents } from 'graphile-worker';
import type { Context } from '../context';
import { queueOptions } from './queue';
import { JOBS } from './tasks';
import { tendQueue } from './upkeep';

const TEND_EVERY_MS = 3_000;

async function startRunner(context: Context) {
  const state = { id: '', isRunning: true };
  const events: WorkerEvents = new EventEmitter();
  events.on('pool:create', ({ workerPool }) => (state.id = workerPool.id));
  events.on('stop', () => (state.isRunning = false));
  const runner = await run({
    ...queueOptions(context),
    events,
    concurrency: 3,
    noHandleSignals: true,
    // Unless batched, a job's outcome is saved by a query that nothing awaits or
    // catches. Batched, a failure to save it stops only the runner.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: Object.fromEntries(
      JOBS.map(job => [
        job.name,
        (payload: unknown) => job.run(context, payload),
      ]),
    ),
    parsedCronItems: parseCronItems(
      JOBS.flatMap(({ name, schedule }) =>
        schedule ? { task: name, match: schedule } : [],
      ),
    ),
  });
  return Object.assign(state, { stop: runner.stop });
}

/** Runs jobs until `close`, which lets those in hand finish. */
export async function startJobs(context: Context) {
  let runner = await startRunner(context);
  const stopping = new AbortController();
  const isTimeToTend = () =>
    sleep(TEND_EVERY_MS, true, { signal: stopping.signal }).catch(() => false);

  async function keepRunning() {
    while (await isTimeToTend()) {
      try {
        if (!runner.isRunning) {
          runner = await startRunner(context);
        }
        await tendQueue(context.db, runner.id);
      } catch (err) {
        context.log.warn({ err }, 'job queue unreachable');
      }
    }
    if (runner.isRunning) {
      await runner.stop();
    }
  }

  const stopped = keepRunning();
  return {
    close() {
      stopping.abort();
      return stopped;
    },
  };
}
