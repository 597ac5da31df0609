import { and, eq, inArray, isNull, ne, or, sum } from 'drizzle-orm';
import { documents } from '../../db/schema/documents.js';
import { vehicles } from '../../db/schema/vehicles.js';
import { ApiError } from '../../errors.js';

/** Sums the files of the user's vehicles and of their scans in progress, except `documentId`. */
function getUsedBytes({ database }, userId, documentId) {
  const ownedVehicleIds = database
    .select({ id: vehicles.id })
    .from(vehicles)
    .where(eq(vehicles.ownerId, userId));
  const isCounted = or(
    inArray(documents.vehicleId, ownedVehicleIds),
    and(eq(documents.authorId, userId), isNull(documents.vehicleId)),
  );
  const { usedBytes } = database
    .select({ usedBytes: sum(documents.sizeBytes).mapWith(Number) })
    .from(documents)
    .where(and(isCounted, ne(documents.id, documentId)))
    .get();
  return usedBytes ?? 0;
}

/** Throws when `document` does not fit the storage of `userId`, its vehicle's owner. */
export function assertStorageAvailable(context, userId, { id, sizeBytes }) {
  const { accountStorageBytes } = context;
  if (getUsedBytes(context, userId, id) + sizeBytes > accountStorageBytes) {
    const message = `An account's files are limited to ${accountStorageBytes} bytes`;
    throw new ApiError(403, 'storage_limit_reached', message);
  }
}
