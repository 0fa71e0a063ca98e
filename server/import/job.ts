import { defineJob } from '../jobs/queue';
import { tooLargeForMemory } from './file/table';
import { isOutOfMemory, runImportThread } from './runImportThread';
import { failActiveUpload, attemptSchema, updateActiveUpload } from './attempt';

const PROGRESS_INTERVAL_MS = 500;

export const importJob = defineJob(
  'import',
  attemptSchema,
  async ({ db, log, settings }, attempt) => {
    let progress = 0;
    // A lost progress update is harmless.
    const progressTimer = setInterval(
      () => updateActiveUpload(db, attempt, { progress }).catch(() => {}),
      PROGRESS_INTERVAL_MS,
    );
    try {
      await runImportThread(
        { settings, attempt },
        fraction => (progress = fraction),
      );
    } catch (err) {
      log.error({ err }, 'import failed');
      const failure = isOutOfMemory(err) ? tooLargeForMemory().message : null;
      await failActiveUpload(db, attempt, failure);
    } finally {
      clearInterval(progressTimer);
    }
  },
);
