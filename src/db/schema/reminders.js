import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { createEntityColumns } from './logbook';

export const reminders = sqliteTable(
  'reminders',
  {
    ...createEntityColumns(),
    title: text().notNull(),
    partId: text(),
    dueDate: text(),
    dueOdometer: real(),
    intervalMonths: integer(),
    intervalKm: real(),
    hasFixedDate: integer({ mode: 'boolean' }).notNull(),
    appliedRecordIds: text({ mode: 'json' }).notNull(),
    unrecordedCompletions: text({ mode: 'json' }).notNull(),
  },
  (table) => [index('reminders_by_vehicle').on(table.vehicleId)],
);

/** The service lives that the user has edited. */
export const parts = sqliteTable(
  'parts',
  { ...createEntityColumns(), key: text().notNull(), lifeKm: real(), lifeMonths: integer() },
  (table) => [index('parts_by_vehicle').on(table.vehicleId)],
);
