import { deleteExpiredAppleNonces } from './auth/appleSignIn.js';
import { deleteExpiredSignInCodes } from './auth/signInCodes.js';
import { purgeDeletedFiles } from './fileDeletions.js';
import { startPeriodicJob } from './periodicJob.js';

const INTERVAL_MS = 600_000;

export function startMaintenanceJob(context) {
  return startPeriodicJob(context, {
    name: 'maintenance',
    intervalMs: INTERVAL_MS,
    async run() {
      deleteExpiredSignInCodes(context);
      deleteExpiredAppleNonces(context);
      await purgeDeletedFiles(context);
    },
  });
}
