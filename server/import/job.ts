import { defineJob } from '../jobs/queue';
import { runImportThread } from './runImportThread';
import { failActiveUpload, turnSchema, updateActiveUpload } from './turn';

const PROGRESS_INTERVAL_MS = 500;

export const importJob = defineJob(
  'import',
  turnSchema,
  async ({ db, log, settings }, turn) => {
    let progress = 0;
    // A lost progress update is harmless.
    const progressTimer = setInterval(
      () => updateActiveUpload(db, turn, { progress }).catch(() => {}),
      PROGRESS_INTERVAL_MS,
    );
    try {
      await runImportThread(
        { settings, turn },
        fraction => (progress = fraction),
      );
    } catch (err) {
      log.error({ err }, 'import failed');
      await failActiveUpload(db, turn, null);
    } finally {
      clearInterval(progressTimer);
    }
  },
);
