import { sql } from 'drizzle-orm';
import { index, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { createUserIdColumn } from './accounts.js';
import { createVehicleIdColumn } from './vehicles.js';

/** The viewers and editors of a vehicle. Its owner is `vehicles.ownerId`. */
export const memberships = sqliteTable(
  'memberships',
  {
    id: text().primaryKey(),
    vehicleId: createVehicleIdColumn().notNull(),
    /** Null while the status is 'pending'. */
    userId: createUserIdColumn(),
    invitedEmail: text().notNull(),
    role: text().notNull(),
    status: text({ enum: ['pending', 'active', 'revoked'] }).notNull(),
    codeHash: text().unique(),
    createdAt: text().notNull(),
  },
  (table) => [
    uniqueIndex('memberships_vehicle_email').on(table.vehicleId, table.invitedEmail),
    index('memberships_user').on(table.userId),
    index('memberships_email').on(table.invitedEmail),
  ],
);

export const transfers = sqliteTable(
  'transfers',
  {
    id: text().primaryKey(),
    vehicleId: createVehicleIdColumn().notNull(),
    fromUserId: createUserIdColumn().notNull(),
    toEmail: text().notNull(),
    /** The user who entered the e-mailed code, and who then replaces the user of `toEmail`. */
    toUserId: createUserIdColumn(),
    status: text({ enum: ['pending', 'accepted', 'declined', 'expired', 'cancelled'] }).notNull(),
    codeHash: text().notNull().unique(),
    createdAt: text().notNull(),
    expiresAt: text().notNull(),
  },
  (table) => [
    uniqueIndex('transfers_pending_vehicle')
      .on(table.vehicleId)
      .where(sql`status = 'pending'`),
    index('transfers_vehicle').on(table.vehicleId),
    index('transfers_sender').on(table.fromUserId),
    index('transfers_recipient').on(table.toUserId),
    index('transfers_email').on(table.toEmail),
  ],
);
