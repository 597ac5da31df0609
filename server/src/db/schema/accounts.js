import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const users = sqliteTable('users', {
  id: text().primaryKey(),
  email: text().notNull().unique(),
  displayName: text().notNull(),
  units: text().notNull(),
  volumeUnit: text().notNull(),
  economyUnit: text().notNull(),
  currency: text().notNull(),
  autoTrips: integer({ mode: 'boolean' }).notNull().default(false),
  aiConsentAt: text(),
  premiumUntil: text(),
  /** The cursor of the user's own trip summary feed. */
  tripRevision: integer().notNull().default(0),
  fieldTimes: text({ mode: 'json' }).notNull(),
  createdAt: text().notNull(),
});

/** A reference to the user whose account deletion also deletes the row. */
export function createUserIdColumn() {
  return text().references(() => users.id, { onDelete: 'cascade' });
}

export const sessions = sqliteTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: createUserIdColumn().notNull(),
    createdAt: text().notNull(),
  },
  (table) => [index('sessions_user').on(table.userId)],
);

export const signInCodes = sqliteTable('sign_in_codes', {
  email: text().primaryKey(),
  salt: text().notNull(),
  codeHash: text().notNull(),
  failedAttemptCount: integer().notNull(),
  expiresAt: text().notNull(),
});
