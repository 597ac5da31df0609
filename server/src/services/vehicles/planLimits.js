import { and } from 'drizzle-orm';
import {
  FREE_RECORD_LIMIT,
  FREE_VEHICLE_LIMIT,
  isPremium,
  LIMITED_RECORD_KINDS,
  listFreeVehicleIds,
} from '../../../../domain/plans.js';
import { defineQuery, matchPlaceholder } from '../../db/queries.js';
import { IS_LIMITED_RECORD, records } from '../../db/schema/records.js';
import { ApiError } from '../../errors.js';
import { listOwnedVehicles } from './access.js';

const freeRecordsQuery = defineQuery((database) =>
  database
    .select({ id: records.id })
    .from(records)
    .where(and(matchPlaceholder(records.vehicleId, 'vehicleId'), IS_LIMITED_RECORD))
    .orderBy(records.createdAt, records.id)
    .limit(FREE_RECORD_LIMIT),
);

/** A vehicle's limits follow its owner's plan, whoever writes to it. */
export function isOwnerPremium({ clock }, vehicle) {
  return isPremium({ premiumUntil: vehicle.ownerPremiumUntil }, clock.now());
}

export function isVehicleReadOnly(context, vehicle) {
  if (isOwnerPremium(context, vehicle)) return false;
  return !listFreeVehicleIds(listOwnedVehicles(context, vehicle.ownerId)).includes(vehicle.id);
}

export function assertPremium({ clock }, user) {
  if (!isPremium(user, clock.now())) {
    throw new ApiError(403, 'premium_required', 'This route requires Premium');
  }
}

export function assertCanAddVehicle(context, user) {
  if (isPremium(user, context.clock.now())) return;
  if (listOwnedVehicles(context, user.id).length >= FREE_VEHICLE_LIMIT) {
    const message = `The free plan's vehicle limit is ${FREE_VEHICLE_LIMIT}`;
    throw new ApiError(403, 'vehicle_limit_reached', message);
  }
}

export function assertVehicleWritable(context, vehicle) {
  if (isVehicleReadOnly(context, vehicle)) {
    throw new ApiError(403, 'read_only', `vehicle ${vehicle.id} exceeds its owner's free plan`);
  }
}

/** On the free plan, only the first records by creation can be added (`isNew`) or edited. */
export function assertRecordWithinLimit(context, vehicle, record, { isNew }) {
  if (!LIMITED_RECORD_KINDS.includes(record.kind) || isOwnerPremium(context, vehicle)) return;
  const freeRecords = freeRecordsQuery(context.database).all({ vehicleId: vehicle.id });
  if (isNew && freeRecords.length >= FREE_RECORD_LIMIT) {
    const message = `The free plan's record limit is ${FREE_RECORD_LIMIT} per vehicle`;
    throw new ApiError(403, 'record_limit_reached', message);
  }
  if (!isNew && !freeRecords.some(({ id }) => id === record.id)) {
    throw new ApiError(403, 'read_only', `record ${record.id} exceeds the owner's free plan`);
  }
}
