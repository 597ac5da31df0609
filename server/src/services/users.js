import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { DEFAULT_PREFERENCES } from '../../../domain/preferences.js';
import { defineQuery, matchPlaceholder } from '../db/queries.js';
import { users } from '../db/schema/accounts.js';
import { pickSchemaFields } from '../schemas/serialize.js';
import { userSchema } from '../schemas/users.js';
import { createFieldTimes } from './sync/fieldMerge.js';
import { getCurrentInstant } from './time.js';

const userQuery = defineQuery((database) =>
  database.select().from(users).where(matchPlaceholder(users.id, 'userId')),
);

/** Returns the name that other users see. It never contains the whole address. */
export function getPublicName({ displayName, email }) {
  return displayName || email.split('@')[0];
}

export function findUserById({ database }, userId) {
  return userQuery(database).get({ userId });
}

export function findUserByEmail({ database }, email) {
  return database.select().from(users).where(eq(users.email, email)).get();
}

/** `initialValues` (preferences, displayName) apply only when the account is created. */
export function findOrCreateUser(context, email, initialValues) {
  return (
    findUserByEmail(context, email) ??
    context.database
      .insert(users)
      .values({
        id: randomUUID(),
        email,
        displayName: '',
        ...DEFAULT_PREFERENCES,
        ...initialValues,
        fieldTimes: createFieldTimes(0),
        createdAt: getCurrentInstant(context),
      })
      .returning()
      .get()
  );
}

/** Sets columns without a field merge, and returns the updated user. */
export function setUserValues({ database }, userId, values) {
  return database.update(users).set(values).where(eq(users.id, userId)).returning().get();
}

export function serializeUser(user) {
  return pickSchemaFields(userSchema, user);
}
