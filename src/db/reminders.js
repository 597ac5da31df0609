import { eq } from 'drizzle-orm';

import { findRow } from './rows';
import { parts, reminders } from './schema/reminders';

export function listReminderRows(db, vehicleId) {
  return db.select().from(reminders).where(eq(reminders.vehicleId, vehicleId));
}

export function findReminderRow(db, reminderId) {
  return findRow(db, reminders, reminderId);
}

export function listPartRows(db, vehicleId) {
  return db.select().from(parts).where(eq(parts.vehicleId, vehicleId));
}
