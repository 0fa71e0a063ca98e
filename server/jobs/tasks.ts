import { alertJob, reminderJob } from '../alerts/jobs';
import { pruneSessionsAndCodes } from '../auth/expiry';
import { resetCodeJob } from '../auth/recovery';
import { pruneMoves } from '../db/moves';
import { pruneRetryKeys } from '../http/idempotency';
import { pruneRateWindows } from '../http/rateLimit';
import { pruneIntakeReceipts } from '../intake/receive';
import { importJob } from '../import/job';
import { pruneUploads } from '../import/uploads';
import { sweepPhotosJob } from '../photos/sweep';
import type { Job, JobGroup } from './queue';
import { pruneFailedJobs } from './upkeep';

export const pruneJob: Job = {
  name: 'prune',
  schedule: '17 * * * *',
  async run({ db }) {
    await pruneRetryKeys(db);
    await pruneRateWindows(db);
    await pruneUploads(db);
    await pruneMoves(db);
    await pruneIntakeReceipts(db);
    await pruneSessionsAndCodes(db);
    await pruneFailedJobs(db);
  },
};

export const GENERAL_JOBS: JobGroup = {
  jobs: [alertJob, reminderJob, resetCodeJob, sweepPhotosJob, pruneJob],
  concurrency: 3,
};

/** Separate, so that mail never waits behind imports. Each holds its file in memory. */
export const IMPORT_JOBS: JobGroup = { jobs: [importJob], concurrency: 1 };
