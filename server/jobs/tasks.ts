import { alertJob, reminderJob } from '../alerts/jobs';
import { pruneSessionsAndCodes } from '../auth/expiry';
import { resetCodeJob } from '../auth/recovery';
import { pruneRetryKeys } from '../http/idempotency';
import { pruneRateWindows } from '../http/rateLimit';
import { pruneIntakeReceipts } from '../intake/receive';
import { pruneVehicleMoves } from '../vehicles/list';
import { importJob } from '../import/job';
import { pruneUploads } from '../import/uploads';
import { sweepPhotosJob } from '../photos/sweep';
import type { Job } from './queue';
import { pruneFailedJobs } from './upkeep';

export const pruneJob: Job = {
  name: 'prune',
  schedule: '17 * * * *',
  async run({ db }) {
    await pruneRetryKeys(db);
    await pruneRateWindows(db);
    await pruneUploads(db);
    await pruneVehicleMoves(db);
    await pruneIntakeReceipts(db);
    await pruneSessionsAndCodes(db);
    await pruneFailedJobs(db);
  },
};

export const JOBS: Job[] = [
  importJob,
  alertJob,
  reminderJob,
  sweepPhotosJob,
  resetCodeJob,
  pruneJob,
];
