import {
  FREE_RECORD_LIMIT,
  FREE_VEHICLE_LIMIT,
  isPremium,
  LIMITED_RECORD_KINDS,
  listFreeVehicleIds,
} from '../../domain/plans';
import { canDeleteEntity, hasPermission } from '../../domain/roles';
import { countLimitedRecords, listFreeRecordIds } from '../db/records';

// The server enforces roles and plans. These functions predict its answer, so that the app can say
// so before the user fills in a form, also offline.

const listOwned = (vehicles) => vehicles.filter(({ role }) => role === 'owner');

export function canAddVehicle({ isPremium: hasPremium, vehicles }) {
  return hasPremium || listOwned(vehicles).length < FREE_VEHICLE_LIMIT;
}

/**
 * Returns what the user may do with `vehicle`, one of all their `vehicles`:
 * - `canWrite`: add and edit its entries; `canEdit`: edit the vehicle itself;
 * - `canManage`: share, transfer or delete it;
 * - `isReadOnly`: it is beyond its owner's free limit;
 * - `remainingRecordCount`: how many limited records can be added, Infinity on Premium.
 */
export async function getVehicleAccess(db, vehicle, { user, vehicles, nowMs }) {
  const isOwner = vehicle.role === 'owner';
  const isUnlimited = isOwner ? isPremium(user, nowMs) : vehicle.ownerIsPremium;
  const isReadOnly = isOwner
    ? !isUnlimited && !listFreeVehicleIds(listOwned(vehicles)).includes(vehicle.id)
    : vehicle.isReadOnly;
  const canManage = hasPermission(vehicle.role, 'manage');
  return {
    canWrite: hasPermission(vehicle.role, 'write') && !isReadOnly,
    canEdit: canManage && !isReadOnly,
    canManage,
    isReadOnly,
    remainingRecordCount: isUnlimited
      ? Infinity
      : FREE_RECORD_LIMIT - (await countLimitedRecords(db, vehicle.id)),
  };
}

export function canAddRecord({ access }, kind) {
  return (
    access.canWrite && (access.remainingRecordCount > 0 || !LIMITED_RECORD_KINDS.includes(kind))
  );
}

/** Returns `{ canEdit, canDelete, isBeyondLimit }` for one of the vehicle's records. */
export async function getRecordAccess(account, vehicle, record) {
  const { access, role } = vehicle;
  const isBeyondLimit =
    access.remainingRecordCount === 0 &&
    LIMITED_RECORD_KINDS.includes(record.kind) &&
    !(await listFreeRecordIds(account.db, vehicle.id)).includes(record.id);
  return {
    canEdit: access.canWrite && !isBeyondLimit,
    canDelete: canDeleteEntity({ role, userId: account.userId, authorId: record.authorId }),
    isBeyondLimit,
  };
}
