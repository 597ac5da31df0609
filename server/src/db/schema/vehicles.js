import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createUserIdColumn } from './accounts.js';

export const vehicles = sqliteTable(
  'vehicles',
  {
    id: text().primaryKey(),
    ownerId: createUserIdColumn().notNull(),
    type: text().notNull(),
    make: text().notNull(),
    model: text().notNull(),
    year: integer(),
    plate: text().notNull(),
    vin: text(),
    fuelType: text().notNull(),
    fiscalPower: integer(),
    initialOdometer: real().notNull(),
    initialOdometerAt: text().notNull(),
    // No foreign keys: the documents may still be uploading.
    photoDocId: text(),
    registrationDocId: text(),
    ownedSince: text().notNull(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
    fieldTimes: text({ mode: 'json' }).notNull(),
    /** The revision of the latest change to the vehicle or to one of its entities. */
    revision: integer().notNull().default(0),
  },
  (table) => [index('vehicles_owner').on(table.ownerId)],
);

/** A reference to the vehicle whose deletion also deletes the row. */
export function createVehicleIdColumn() {
  return text().references(() => vehicles.id, { onDelete: 'cascade' });
}

/** Keeps a replayed create from restoring a deleted vehicle. */
export const vehicleTombstones = sqliteTable('vehicle_tombstones', {
  id: text().primaryKey(),
});
