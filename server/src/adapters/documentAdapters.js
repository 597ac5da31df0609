import { EventEmitter } from 'node:events';
import { createExtractor } from './extractor.js';
import { createFileProcessor } from './fileProcessor.js';

const DEFAULT_STORAGE_GIGABYTES = 5;

export function createDocumentAdapters({ settings, logger }) {
  const timeoutSeconds = settings.SCAN_TIMEOUT_SECONDS;
  return {
    accountStorageBytes: (settings.ACCOUNT_STORAGE_GIGABYTES ?? DEFAULT_STORAGE_GIGABYTES) * 1e9,
    extractor: createExtractor({ timeoutMs: timeoutSeconds && timeoutSeconds * 1000 }),
    fileProcessor: createFileProcessor({ logger }),
    // Wakes the scan queue when a route adds a job.
    scanEvents: new EventEmitter(),
  };
}
