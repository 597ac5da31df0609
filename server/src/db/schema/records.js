import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { LIMITED_RECORD_KINDS } from '../../../../domain/plans.js';
import { createSyncedColumns, createSyncedIndexes } from './sync.js';

// Literal SQL: SQLite uses a partial index only for a query that repeats its condition.
export const IS_LIMITED_RECORD = sql.raw(`kind in ('${LIMITED_RECORD_KINDS.join("', '")}')`);
export const IS_SERVICE_RECORD = sql.raw("(reminder_ids <> '[]' or part_ids <> '[]')");

export const records = sqliteTable(
  'records',
  {
    ...createSyncedColumns(),
    /** A copy of the author's public name, so that reading a record needs no join. */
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
  },
  (table) => [
    ...createSyncedIndexes('records', table),
    // The last three columns let the assistant total a logbook without reading its rows.
    index('records_kind_date').on(
      table.vehicleId,
      table.kind,
      table.date,
      table.currency,
      table.category,
      table.amountMinor,
    ),
    index('records_odometer').on(table.vehicleId, table.odometer, table.recordedAt),
    index('records_reading_time')
      .on(table.vehicleId, table.recordedAt)
      .where(sql`odometer is not null`),
    index('records_services').on(table.vehicleId).where(IS_SERVICE_RECORD),
    index('records_limited')
      .on(table.vehicleId, table.createdAt, table.id)
      .where(IS_LIMITED_RECORD),
  ],
);

export const recurringExpenses = sqliteTable(
  'recurring_expenses',
  {
    ...createSyncedColumns(),
    startDate: text().notNull(),
    endDate: text(),
    intervalMonths: integer().notNull(),
    amountMinor: integer().notNull(),
    currency: text().notNull(),
    category: text(),
    title: text().notNull(),
    vendor: text().notNull(),
    notes: text().notNull(),
  },
  (table) => createSyncedIndexes('recurring_expenses', table),
);
