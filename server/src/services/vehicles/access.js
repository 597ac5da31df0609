import { and, eq, getTableColumns, or, sql } from 'drizzle-orm';
import { hasPermission } from '../../../../domain/roles.js';
import { defineQuery, matchPlaceholder } from '../../db/queries.js';
import { users } from '../../db/schema/accounts.js';
import { memberships } from '../../db/schema/sharing.js';
import { vehicles, vehicleTombstones } from '../../db/schema/vehicles.js';
import { ApiError, createForbiddenError, createNotFoundError } from '../../errors.js';

const vehicleQuery = defineQuery((database) =>
  database
    .select({ ...getTableColumns(vehicles), ownerPremiumUntil: users.premiumUntil })
    .from(vehicles)
    .innerJoin(users, eq(users.id, vehicles.ownerId))
    .where(matchPlaceholder(vehicles.id, 'id')),
);

const ownedVehiclesQuery = defineQuery((database) =>
  database.select().from(vehicles).where(matchPlaceholder(vehicles.ownerId, 'ownerId')),
);

// An invitation grants access to the user of its address even before it is marked active.
const membershipsQuery = defineQuery((database) =>
  database
    .select()
    .from(memberships)
    .where(
      or(
        and(matchPlaceholder(memberships.userId, 'id'), eq(memberships.status, 'active')),
        and(matchPlaceholder(memberships.invitedEmail, 'email'), eq(memberships.status, 'pending')),
      ),
    )
    .orderBy(sql`${memberships.status} = 'pending'`),
);

/** Returns the vehicle's row with `ownerPremiumUntil`, which the plan limits read. */
export function findVehicle({ database }, id) {
  return vehicleQuery(database).get({ id });
}

export function assertVehicleNotDeleted({ database }, id) {
  const tombstone = database
    .select()
    .from(vehicleTombstones)
    .where(eq(vehicleTombstones.id, id))
    .get();
  if (tombstone) throw new ApiError(410, 'vehicle_deleted', `vehicle ${id} was deleted`);
}

export function getVehicle(context, id) {
  const vehicle = findVehicle(context, id);
  if (vehicle) return vehicle;
  assertVehicleNotDeleted(context, id);
  throw createNotFoundError('vehicle', id);
}

export function listOwnedVehicles({ database }, ownerId) {
  return ownedVehiclesQuery(database).all({ ownerId });
}

/** Lists the memberships that grant `user` access, the active ones first. */
export function listUserMemberships({ database }, { id, email }) {
  return membershipsQuery(database).all({ id, email });
}

/** Returns 'owner', 'editor', 'viewer' or null. */
export function findRole(context, user, vehicle) {
  if (vehicle.ownerId === user.id) return 'owner';
  const membership = listUserMemberships(context, user).find(
    ({ vehicleId }) => vehicleId === vehicle.id,
  );
  return membership?.role ?? null;
}

/** Returns the access `{ user, vehicle, role }`, or throws when the role lacks `permission`. */
export function authorizeVehicle(context, user, vehicleId, permission) {
  const vehicle = getVehicle(context, vehicleId);
  const role = findRole(context, user, vehicle);
  if (!hasPermission(role, permission)) {
    throw createForbiddenError(
      `The caller lacks permission '${permission}' on vehicle ${vehicleId}`,
    );
  }
  return { user, vehicle, role };
}

/** Lists the access to every vehicle that `user` can read, the oldest vehicle first. */
export function listVehicleAccess(context, user) {
  const roles = new Map();
  for (const { id } of listOwnedVehicles(context, user.id)) roles.set(id, 'owner');
  for (const { vehicleId, role } of listUserMemberships(context, user)) {
    if (!roles.has(vehicleId)) roles.set(vehicleId, role);
  }
  return [...roles]
    .map(([vehicleId, role]) => ({ user, vehicle: getVehicle(context, vehicleId), role }))
    .sort((a, b) => Date.parse(a.vehicle.createdAt) - Date.parse(b.vehicle.createdAt));
}
