import { and, eq } from 'drizzle-orm';
import { runTransaction } from '../../db/queries.js';
import { memberships } from '../../db/schema/sharing.js';
import { listUserMemberships } from '../vehicles/access.js';

export function revokeMemberships({ database }, condition) {
  database.update(memberships).set({ status: 'revoked', codeHash: null }).where(condition).run();
}

/** Replaces any other membership of the user, so that one revocation always ends their access. */
export function activateMembership(context, { id, vehicleId }, userId) {
  const { database } = context;
  runTransaction(database, () => {
    revokeMemberships(
      context,
      and(eq(memberships.vehicleId, vehicleId), eq(memberships.userId, userId)),
    );
    database
      .update(memberships)
      .set({ status: 'active', userId, codeHash: null })
      .where(eq(memberships.id, id))
      .run();
  });
}

/**
 * An invitation stays pending until its invitee signs in or syncs, also when the account exists,
 * so that inviting an address does not reveal whether it has an account.
 */
export function activateInvitations(context, user) {
  for (const membership of listUserMemberships(context, user)) {
    if (membership.status === 'pending') activateMembership(context, membership, user.id);
  }
}
