import { and, eq } from 'drizzle-orm';
import { defineQuery, matchPlaceholder } from '../../db/queries.js';
import { memberships } from '../../db/schema/sharing.js';
import { pickSchemaFields } from '../../schemas/serialize.js';
import { vehicleSchema } from '../../schemas/vehicles.js';
import { findUserById, getPublicName } from '../users.js';
import { getVehicleOdometer } from './odometer.js';
import { isOwnerPremium, isVehicleReadOnly } from './planLimits.js';

const activeMemberQuery = defineQuery((database) =>
  database
    .select({ id: memberships.id })
    .from(memberships)
    .where(and(matchPlaceholder(memberships.vehicleId, 'id'), eq(memberships.status, 'active')))
    .limit(1),
);

export function serializeVehicle(context, { vehicle, role }) {
  return pickSchemaFields(vehicleSchema, {
    ...vehicle,
    role,
    odometer: getVehicleOdometer(context, vehicle).odometer,
    photoPath: vehicle.photoDocId && `/documents/${vehicle.photoDocId}`,
    ownerName: getPublicName(findUserById(context, vehicle.ownerId)),
    ownerIsPremium: isOwnerPremium(context, vehicle),
    isReadOnly: isVehicleReadOnly(context, vehicle),
    isShared: role !== 'owner' || activeMemberQuery(context.database).get(vehicle) !== undefined,
  });
}
