import { pruneSessionsAndCodes } from '../auth/expiry';
import { resetCodeJob } from '../auth/recovery';
import { pruneRetryKeys } from '../http/idempotency';
import { pruneRateWindows } from '../http/rateLimit';
import { pruneVehicleMoves } from '../vehicles/list';
import type { Job } from './queue';

export const pruneJob: Job = {
  name: 'prune',
  schedule: '17 * * * *',
  async run({ db }) {
    await pruneRetryKeys(db);
    await pruneRateWindows(db);
    await pruneVehicleMoves(db);
    await pruneSessionsAndCodes(db);
  },
};

export const JOBS: Job[] = [resetCodeJob, pruneJob];
