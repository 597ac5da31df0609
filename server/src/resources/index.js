import { documentResource } from './documents.js';
import { recordResource } from './records.js';
import { recurringExpenseResource } from './recurringExpenses.js';
import { partResource, reminderResource } from './reminders.js';

/** The resources in a vehicle's change feed, besides trip summaries. */
export const syncedResources = [
  recordResource,
  recurringExpenseResource,
  reminderResource,
  partResource,
  documentResource,
];
