// The entry point of the worker thread that `runImportThread` starts.
import { parentPort, workerData } from 'node:worker_threads';
import { Refusal } from '@lotlight/domain/errors';
import { connect } from '../db/connect';
import { createLog } from '../log';
import type { Settings } from '../settings';
import { processUpload } from './processUpload';
import { failActiveUpload, type Attempt } from './attempt';

export interface ImportThreadData {
  settings: Settings;
  attempt: Attempt;
}

async function main({ settings, attempt }: ImportThreadData) {
  const log = createLog(settings.LOG_LEVEL, process.stdout);
  const { db, close } = connect(settings, log);
  try {
    await processUpload(db, attempt, progress =>
      parentPort?.postMessage(progress),
    );
  } catch (error) {
    if (!(error instanceof Refusal)) {
      throw error;
    }
    await failActiveUpload(db, attempt, error.message);
  } finally {
    await close();
  }
}

// A rejection becomes the worker's `error` event. `process.exit` ends only this thread,
// which a socket to a database that no longer answers would otherwise keep alive.
void main(workerData).then(() => process.exit());
