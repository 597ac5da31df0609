import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

// No table of this file is synced. A confirmed trip's synced part is in `tripSummaries`.

/** Recorded trips that await confirmation. `vehicleId` and `category` start as suggestions. */
export const pendingTrips = sqliteTable(
  'pending_trips',
  {
    id: text().primaryKey(),
    vehicleId: text(),
    date: text().notNull(),
    startAt: text().notNull(),
    endAt: text().notNull(),
    distanceKm: real().notNull(),
    category: text().notNull(),
    isAnnounced: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [index('pending_trips_by_start').on(table.startAt)],
);

/** The private part of a pending or confirmed trip. `id` is the trip's id. */
export const tripDetails = sqliteTable('trip_details', {
  id: text().primaryKey(),
  purpose: text().notNull(),
  destination: text().notNull(),
  /** The route's `{ start, end }`, so that matching journeys parses no route. */
  ends: text({ mode: 'json' }),
  route: text({ mode: 'json' }),
});

/** The route of the trip being recorded, appended batch by batch. */
export const routePoints = sqliteTable(
  'route_points',
  { timeMs: integer().notNull(), lat: real().notNull(), lng: real().notNull() },
  (table) => [index('route_points_by_time').on(table.timeMs)],
);

export const namedLocations = sqliteTable('named_locations', {
  id: text().primaryKey(),
  name: text().notNull(),
  lat: real().notNull(),
  lng: real().notNull(),
});
