import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { users } from './accounts.js';
import { createVehicleIdColumn } from './vehicles.js';

/** The columns of every table behind a synced resource. */
export function createSyncedColumns() {
  return {
    id: text().primaryKey(),
    vehicleId: createVehicleIdColumn().notNull(),
    authorId: text().references(() => users.id, { onDelete: 'set null' }),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
    fieldTimes: text({ mode: 'json' }).notNull(),
    revision: integer().notNull(),
  };
}

export function createSyncedIndexes(tableName, table) {
  return [
    index(`${tableName}_revision`).on(table.vehicleId, table.revision),
    index(`${tableName}_author`).on(table.authorId),
  ];
}

/** The deletions in each vehicle's change feed. */
export const tombstones = sqliteTable(
  'tombstones',
  {
    resource: text().notNull(),
    id: text().notNull(),
    vehicleId: createVehicleIdColumn().notNull(),
    /** The user whose feed omits the tombstone: the author of a trip summary. */
    excludedUserId: text().references(() => users.id, { onDelete: 'set null' }),
    revision: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.resource, table.id, table.vehicleId] }),
    index('tombstones_revision').on(table.vehicleId, table.revision),
    index('tombstones_excluded_user').on(table.excludedUserId),
  ],
);

/** One row. */
export const serverState = sqliteTable('server_state', {
  id: integer().primaryKey(),
  epoch: text().notNull(),
});
