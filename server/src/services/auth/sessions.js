import { eq, getTableColumns } from 'drizzle-orm';
import { defineQuery, matchPlaceholder } from '../../db/queries.js';
import { sessions, users } from '../../db/schema/accounts.js';
import { activateInvitations } from '../sharing/membershipStatus.js';
import { getCurrentInstant } from '../time.js';
import { serializeUser } from '../users.js';
import { generateToken, hashSecret } from './secrets.js';

const sessionUserQuery = defineQuery((database) =>
  database
    .select(getTableColumns(users))
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(matchPlaceholder(sessions.tokenHash, 'tokenHash')),
);

export function findSessionUser({ database }, token) {
  return sessionUserQuery(database).get({ tokenHash: hashSecret(token) });
}

/** Signs `user` in and returns `{ token, user }`. Only the token's hash is stored. */
export function createSession(context, user) {
  activateInvitations(context, user);
  const token = generateToken();
  context.database
    .insert(sessions)
    .values({
      tokenHash: hashSecret(token),
      userId: user.id,
      createdAt: getCurrentInstant(context),
    })
    .run();
  return { token, user: serializeUser(user) };
}

export function revokeSession({ database }, token) {
  database
    .delete(sessions)
    .where(eq(sessions.tokenHash, hashSecret(token)))
    .run();
}
