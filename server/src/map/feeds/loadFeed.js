import { Worker } from 'node:worker_threads';
import { FEED_TYPES } from './feedTypes.js';

const WORKER_URL = new URL('./feedWorker.js', import.meta.url);
const MAX_WORKER_HEAP_MB = 1024;

/**
 * Downloads, parses and indexes `source` in a worker thread, which `signal` terminates.
 * Resolves to `{ data, counts: { itemCount, rowCount, rejectedCounts } }`.
 */
export function loadFeed({ feedName, source, signal }) {
  return new Promise((resolve, reject) => {
    const worker = new Worker(WORKER_URL, {
      workerData: { feedName, source },
      resourceLimits: { maxOldGenerationSizeMb: MAX_WORKER_HEAP_MB },
    });
    const terminateWorker = () => worker.terminate();
    signal?.addEventListener('abort', terminateWorker);

    worker.once('message', ({ buffers, counts }) => {
      resolve({ data: FEED_TYPES[feedName].openBuffers(buffers), counts });
    });
    worker.once('error', reject);
    worker.once('exit', (exitCode) => {
      signal?.removeEventListener('abort', terminateWorker);
      reject(new Error(`Feed worker exited with code ${exitCode} before sending a result`));
    });
  });
}
