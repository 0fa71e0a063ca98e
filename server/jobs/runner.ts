import { parseCronItems, run } from 'graphile-worker';
import type { Context } from '../context';
import { queueOptions } from './queue';
import { JOBS } from './tasks';

export const startJobs = (context: Context) =>
  run({
    ...queueOptions(context),
    concurrency: 3,
    noHandleSignals: true,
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
