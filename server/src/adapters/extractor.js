import { mkdtemp, rm } from 'node:fs/promises';
import { constants, tmpdir } from 'node:os';
import path from 'node:path';

import { SCAN_LIMITS } from '../scanning/limits.js';
import { runInWorker } from '../scanning/runInWorker.js';

/** Returns the extractor that reads documents on this machine, one worker process a document. */
export function createExtractor({ timeoutMs = SCAN_LIMITS.timeoutMs } = {}) {
  return {
    /** Resolves to the `{ value, confidence }` fields of `target` in the file at `filePath`. */
    async extractFields({ filePath, mime, target, today, signal }) {
      const workDirectory = await mkdtemp(path.join(tmpdir(), 'kilomark-scan-'));
      try {
        const input = { filePath, mime, target, today, workDirectory };
        const priority = constants.priority.PRIORITY_LOW;
        return await runInWorker('extractFields', input, { timeoutMs, priority, signal });
      } finally {
        await rm(workDirectory, { recursive: true, force: true });
      }
    },
  };
}
