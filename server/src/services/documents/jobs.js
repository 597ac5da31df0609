import { DAY_MS } from '../../../../domain/dates.js';
import { startPeriodicJob } from '../periodicJob.js';
import { deleteExpiredUploads } from './cleanup.js';
import { removeOrphanedFiles } from './orphanedFiles.js';
import { startScanQueue } from './scanQueue.js';

const EXPIRY_INTERVAL_MS = 3_600_000;

export function startDocumentJobs(context) {
  const stopExpiry = startPeriodicJob(context, {
    name: 'upload expiry',
    intervalMs: EXPIRY_INTERVAL_MS,
    run: () => deleteExpiredUploads(context),
  });
  const stopOrphanRemoval = startPeriodicJob(context, {
    name: 'orphaned file removal',
    intervalMs: DAY_MS,
    run: () => removeOrphanedFiles(context),
  });
  const stopScanQueue = startScanQueue(context);
  return () => Promise.all([stopExpiry(), stopOrphanRemoval(), stopScanQueue()]);
}
