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

export const appleIdentities = sqliteTable(
  'apple_identities',
  {
    /** The identity token's `sub` claim. */
    subject: text().primaryKey(),
    userId: createUserIdColumn().notNull(),
    /** Kept only to revoke it when the account is deleted. */
    refreshToken: text(),
  },
  (table) => [index('apple_identities_user').on(table.userId)],
);

export const appleNonces = sqliteTable('apple_nonces', {
  nonceHash: text().primaryKey(),
  expiresAt: text().notNull(),
});

/** Binds each store subscription to one account. */
export const purchases = sqliteTable(
  'purchases',
  {
    id: text().primaryKey(),
    userId: createUserIdColumn().notNull(),
  },
  (table) => [index('purchases_user').on(table.userId)],
);
