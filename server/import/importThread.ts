// The entry point of the worker thread that `runImportThread` starts.
import { parentPort, workerData } from 'node:worker_threads';
import { Refusal } from '@lotlight/domain/errors';
import { connect } from '../db/connect';
import { createLog } from '../log';
import type { Settings } from '../settings';
import { processUpload } from './processUpload';
import { failActiveUpload, type Turn } from './turn';

export interface ImportThreadData {
  settings: Settings;
  turn: Turn;
}

async function main({ settings, turn }: ImportThreadData) {
  const log = createLog(settings.LOG_LEVEL, process.stdout);
  const { db, close } = connect(settings, log);
  try {
    await processUpload(db, turn, progress =>
      parentPort?.postMessage(progress),
    );
  } catch (error) {
    if (!(error instanceof Refusal)) {
      throw error;
    }
    await failActiveUpload(db, turn, error.message);
  } finally {
    await close();
  }
}

// A rejection becomes the worker's `error` event.
void main(workerData);
