import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createSyncedColumns, createSyncedIndexes } from './sync.js';

export const reminders = sqliteTable(
  'reminders',
  {
    ...createSyncedColumns(),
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
  (table) => createSyncedIndexes('reminders', table),
);

/** The service lives that differ from the catalog's. */
export const parts = sqliteTable(
  'parts',
  {
    ...createSyncedColumns(),
    key: text().notNull(),
    lifeKm: real(),
    lifeMonths: integer(),
  },
  (table) => createSyncedIndexes('parts', table),
);
