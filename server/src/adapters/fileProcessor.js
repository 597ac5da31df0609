import { isPdf } from '../../../domain/documents/documents.js';
import { SCAN_LIMITS } from '../scanning/limits.js';
import { runInWorker } from '../scanning/runInWorker.js';

const MAX_WORKER_COUNT = 2;

/** Returns `run(task)`, which starts the async `task` once fewer than `maxCount` are running. */
function limitConcurrency(maxCount) {
  const waitingResolvers = [];
  let runningCount = 0;
  return async (task) => {
    if (runningCount < maxCount) runningCount += 1;
    else await new Promise((resolve) => waitingResolvers.push(resolve));
    try {
      return await task();
    } finally {
      const startNextTask = waitingResolvers.shift();
      if (startNextTask) startNextTask();
      else runningCount -= 1;
    }
  };
}

/** Returns the decoder of uploaded files. Each call runs in a worker process of its own. */
export function createFileProcessor({ logger }) {
  const runLimited = limitConcurrency(MAX_WORKER_COUNT);
  const runTask = (taskName, input) =>
    runLimited(() => runInWorker(taskName, input, { timeoutMs: SCAN_LIMITS.previewTimeoutMs }));

  return {
    /**
     * Resolves to `{ cleanedBytes, thumbnailBytes, pageCount }`, or to null for an undecodable image.
     * `cleanedBytes` is null when the file can be stored as it is.
     */
    async prepareFile({ filePath, mime }) {
      if (!isPdf({ mime })) return runTask('prepareImage', { filePath });
      // A PDF that needs a password is still worth keeping: another app can open it.
      return runTask('preparePdf', { filePath }).catch((error) => {
        logger.warn({ err: error }, 'A PDF is stored without a preview');
        return { cleanedBytes: null, thumbnailBytes: null, pageCount: null };
      });
    },

    /** Resolves to a JPEG of the 1-based `pageNumber`. */
    renderPage: ({ filePath, mime, pageNumber }) =>
      runTask(isPdf({ mime }) ? 'renderPdfPage' : 'renderImagePage', { filePath, pageNumber }),
  };
}
