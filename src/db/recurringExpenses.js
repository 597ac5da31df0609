import { desc, eq } from 'drizzle-orm';

import { findRow } from './rows';
import { recurringExpenses } from './schema/logbook';

export function listRecurringExpenses(db, vehicleId) {
  return db
    .select()
    .from(recurringExpenses)
    .where(eq(recurringExpenses.vehicleId, vehicleId))
    .orderBy(desc(recurringExpenses.createdAt));
}

export function findRecurringExpense(db, seriesId) {
  return findRow(db, recurringExpenses, seriesId);
}
