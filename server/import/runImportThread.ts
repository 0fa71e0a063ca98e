import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { ImportThreadData } from './importThread';

// importThread.ts when the server runs from source, dist/importThread.js in the build.
const ENTRY_PATH = require.resolve('./importThread');

// A thread does not inherit its parent's TypeScript loader.
const LOADER_ARGUMENTS = ENTRY_PATH.endsWith('.ts')
  ? ['--require', 'tsx/cjs']
  : undefined;

// The defaults scale with the machine's memory, and so does the uncollected garbage.
const RESOURCE_LIMITS = {
  maxOldGenerationSizeMb: 768,
  maxYoungGenerationSizeMb: 24,
};

/**
 * Processes an upload in a worker thread, which cannot block the event loop that
 * serves requests, and whose heap is freed when it exits.
 */
export async function runImportThread(
  workerData: ImportThreadData,
  onProgress: (fraction: number) => void,
) {
  const worker = new Worker(ENTRY_PATH, {
    workerData,
    execArgv: LOADER_ARGUMENTS,
    resourceLimits: RESOURCE_LIMITS,
  });
  worker.on('message', onProgress);
  await once(worker, 'exit');
}

export const isOutOfMemory = (error: unknown) =>
  (error as NodeJS.ErrnoException).code === 'ERR_WORKER_OUT_OF_MEMORY';
