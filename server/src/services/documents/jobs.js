import { startPeriodicJob } from '../periodicJob.js';
import { deleteExpiredUploads } from './cleanup.js';
import { startScanQueue } from './scanQueue.js';

const EXPIRY_INTERVAL_MS = 3_600_000;

export function startDocumentJobs(context) {
  const stopExpiry = startPeriodicJob(context, {
    name: 'upload expiry',
    intervalMs: EXPIRY_INTERVAL_MS,
    run: () => deleteExpiredUploads(context),
  });
  const stopScanQueue = startScanQueue(context);
  return () => Promise.all([stopExpiry(), stopScanQueue()]);
}
