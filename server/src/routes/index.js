import { accountRoutes } from './account.js';
import { appleSignInRoutes } from './appleSignIn.js';
import { assistantRoutes } from './assistant.js';
import { authRoutes } from './auth.js';
import { billingRoutes } from './billing.js';
import { chargePointRoutes } from './chargePoints.js';
import { documentRoutes } from './documents.js';
import { healthRoutes } from './health.js';
import { partRoutes } from './parts.js';
import { professionalRoutes } from './professionals.js';
import { recordRoutes } from './records.js';
import { recurringExpenseRoutes } from './recurringExpenses.js';
import { reminderRoutes } from './reminders.js';
import { scanRoutes } from './scans.js';
import { sharingRoutes } from './sharing.js';
import { stationRoutes } from './stations.js';
import { taxScaleRoutes } from './taxScales.js';
import { transferRoutes } from './transfers.js';
import { tripSummaryRoutes } from './tripSummaries.js';
import { vehicleRoutes } from './vehicles.js';

/** @type {import('../registerRoute.js').Route[]} */
export const routes = [
  ...recordRoutes,
  ...vehicleRoutes,
  ...recurringExpenseRoutes,
  ...tripSummaryRoutes,
  ...reminderRoutes,
  ...partRoutes,
  ...documentRoutes,
  ...scanRoutes,
  ...sharingRoutes,
  ...transferRoutes,
  ...authRoutes,
  ...appleSignInRoutes,
  ...accountRoutes,
  ...billingRoutes,
  ...taxScaleRoutes,
  ...professionalRoutes,
  ...stationRoutes,
  ...chargePointRoutes,
  ...assistantRoutes,
  ...healthRoutes,
];
