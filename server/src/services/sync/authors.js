import { and, eq } from 'drizzle-orm';
import { memberships } from '../../db/schema/sharing.js';
import { findUserById } from '../users.js';

function hasMembership({ database }, vehicleId, userId) {
  const isMatch = and(eq(memberships.vehicleId, vehicleId), eq(memberships.userId, userId));
  return database.select().from(memberships).where(isMatch).get() !== undefined;
}

/**
 * Returns the author of a new entity: the caller, unless `authorId` names another user, as when a
 * phone uploads what a restored backup lacks. Returns null when that user is neither the vehicle's
 * owner nor a present or former member.
 */
export function findAuthor(context, { user, vehicle }, authorId = user.id) {
  if (authorId === user.id) return user;
  if (authorId === null) return null;
  const isKnown = authorId === vehicle.ownerId || hasMembership(context, vehicle.id, authorId);
  return isKnown ? findUserById(context, authorId) : null;
}
