import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createUserIdColumn } from './accounts.js';
import { vehicles } from './vehicles.js';

export const tripSummaries = sqliteTable(
  'trip_summaries',
  {
    tripId: text().primaryKey(),
    userId: createUserIdColumn().notNull(),
    /** Null once the vehicle is transferred or deleted. */
    vehicleId: text().references(() => vehicles.id),
    date: text().notNull(),
    startAt: text().notNull(),
    endAt: text().notNull(),
    distanceKm: real().notNull(),
    category: text().notNull(),
    vehicleName: text().notNull(),
    vehiclePlate: text().notNull(),
    vehicleType: text().notNull(),
    vehicleFuelType: text().notNull(),
    fiscalPower: integer(),
    updatedAt: text().notNull(),
    fieldTimes: text({ mode: 'json' }).notNull(),
    // A summary appears in two feeds: its vehicle's and its author's.
    vehicleRevision: integer(),
    userRevision: integer().notNull(),
  },
  (table) => [
    index('trip_summaries_vehicle_revision').on(table.vehicleId, table.vehicleRevision),
    index('trip_summaries_user_revision').on(table.userId, table.userRevision),
    index('trip_summaries_end').on(table.vehicleId, table.endAt),
  ],
);

/** The deletions in each author's trip summary feed. */
export const tripTombstones = sqliteTable(
  'trip_tombstones',
  {
    userId: createUserIdColumn().notNull(),
    tripId: text().notNull(),
    revision: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.tripId] }),
    index('trip_tombstones_revision').on(table.userId, table.revision),
  ],
);
