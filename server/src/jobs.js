import { startDocumentJobs } from './services/documents/jobs.js';
import { startMaintenanceJob } from './services/maintenance.js';
import { startMapJobs } from './services/map/jobs.js';

/** Starts the background work, and returns an async function that stops it. */
export function startJobs(context) {
  const stopFunctions = [
    startMaintenanceJob(context),
    startDocumentJobs(context),
    startMapJobs(context),
  ];
  return () => Promise.all(stopFunctions.map((stopJob) => stopJob()));
}
