import { recurringExpenseResource } from '../resources/recurringExpenses.js';
import { createSyncedRoutes } from './syncedRoutes.js';

export const recurringExpenseRoutes = createSyncedRoutes(
  '/recurring-expenses',
  recurringExpenseResource,
);
