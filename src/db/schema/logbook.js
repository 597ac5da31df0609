import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The columns that every entity of a vehicle's change feed has. */
export const createEntityColumns = () => ({
  id: text().primaryKey(),
  vehicleId: text().notNull(),
  authorId: text(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
});

/** One row: the signed-in user. */
export const profile = sqliteTable('profile', {
  id: text().primaryKey(),
  email: text(),
  displayName: text(),
  units: text().notNull(),
  volumeUnit: text().notNull(),
  economyUnit: text().notNull(),
  currency: text().notNull(),
  autoTrips: integer({ mode: 'boolean' }).notNull(),
  aiConsentAt: text(),
  premiumUntil: text(),
});

export const vehicles = sqliteTable('vehicles', {
  id: text().primaryKey(),
  ownerId: text().notNull(),
  ownerName: text(),
  ownerIsPremium: integer({ mode: 'boolean' }).notNull().default(false),
  ownedSince: text().notNull(),
  role: text().notNull(),
  isReadOnly: integer({ mode: 'boolean' }).notNull().default(false),
  isShared: integer({ mode: 'boolean' }).notNull().default(false),
  type: text().notNull(),
  make: text().notNull(),
  model: text().notNull(),
  year: integer(),
  plate: text().notNull().default(''),
  vin: text(),
  fuelType: text().notNull(),
  fiscalPower: integer(),
  initialOdometer: real().notNull(),
  initialOdometerAt: text().notNull(),
  photoDocId: text(),
  registrationDocId: text(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
});

/** Matches the records that reminders and parts derive from. Use it verbatim: it has an index. */
export const IS_SERVICE_RECORD = sql`(reminder_ids <> '[]' or part_ids <> '[]')`;

export const records = sqliteTable(
  'records',
  {
    ...createEntityColumns(),
    authorName: text(),
    kind: text().notNull(),
    date: text().notNull(),
    recordedAt: text().notNull(),
    odometer: real(),
    amountMinor: integer(),
    currency: text(),
    quantity: real(),
    energyType: text(),
    fullTank: integer({ mode: 'boolean' }),
    missedFill: integer({ mode: 'boolean' }).notNull(),
    category: text(),
    title: text().notNull(),
    vendor: text().notNull(),
    notes: text().notNull(),
    partIds: text({ mode: 'json' }).notNull(),
    seriesId: text(),
    reminderIds: text({ mode: 'json' }).notNull(),
    /** The record's texts without case and accents; SQLite folds ASCII only. */
    searchText: text().notNull(),
  },
  (table) => [
    index('records_by_date').on(table.vehicleId, table.date),
    index('records_by_kind').on(table.vehicleId, table.kind, table.date),
    index('records_by_odometer').on(table.vehicleId, table.odometer, table.recordedAt, table.date),
    index('service_records').on(table.vehicleId).where(IS_SERVICE_RECORD),
  ],
);

export const recurringExpenses = sqliteTable('recurring_expenses', {
  ...createEntityColumns(),
  startDate: text().notNull(),
  endDate: text(),
  intervalMonths: integer().notNull(),
  amountMinor: integer().notNull(),
  currency: text().notNull(),
  category: text().notNull(),
  title: text().notNull(),
  vendor: text().notNull(),
  notes: text().notNull(),
});

/** The synced part of confirmed trips, the user's own and other members'. `id` is the trip's id. */
export const tripSummaries = sqliteTable(
  'trip_summaries',
  {
    id: text().primaryKey(),
    userId: text(),
    vehicleId: text(),
    date: text().notNull(),
    startAt: text().notNull(),
    endAt: text().notNull(),
    distanceKm: real().notNull(),
    category: text().notNull(),
    vehicleName: text(),
    vehiclePlate: text(),
    vehicleType: text(),
    vehicleFuelType: text(),
    fiscalPower: integer(),
    updatedAt: text().notNull(),
  },
  (table) => [
    index('trip_summaries_by_vehicle').on(table.vehicleId, table.endAt),
    index('trip_summaries_by_user').on(table.userId, table.startAt),
  ],
);
