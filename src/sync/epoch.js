import { eq } from 'drizzle-orm';

import { hasPermission } from '../../domain/roles';
import { resetAllFeedCursors } from '../db/feedCursors';
import { getLocalValue, setLocalValue } from '../db/localValues';
import { listOutboxEntriesOf, prependOutboxEntries } from '../db/outbox';
import { tripSummaries } from '../db/schema/logbook';
import { listLocalTombstones } from '../db/tombstones';
import { listVehicleRows } from '../db/vehicles';
import { createOutboxEntry } from './editor';
import { createCreationPayload } from './payloads';
import { RESOURCES, VEHICLE_RESOURCE_NAMES } from './resources';

const SERVER_IDENTITY_KEY = 'serverIdentity';

/** Returns `{ epoch, userId }` as of the last sync, or null before the first one. */
export function getServerIdentity(db) {
  return getLocalValue(db, SERVER_IDENTITY_KEY);
}

/** A create merges into an existing entity by edit time, so it is safe to send for every row. */
function createUploadEntries(resourceName, entities) {
  return entities.map((entity) =>
    createOutboxEntry(resourceName, entity, 'create', {
      payload: createCreationPayload(RESOURCES[resourceName], entity),
      editedAt: entity.updatedAt,
    }),
  );
}

async function listUploadEntries(db, userId) {
  const vehicles = (await listVehicleRows(db)).filter(({ role }) => hasPermission(role, 'write'));
  const ownedVehicles = vehicles.filter(({ role }) => hasPermission(role, 'manage'));
  const entryLists = [createUploadEntries('vehicle', ownedVehicles)];

  for (const resourceName of VEHICLE_RESOURCE_NAMES) {
    const { table, endpoints } = RESOURCES[resourceName];
    if (!endpoints.create) continue;
    for (const vehicle of vehicles) {
      const entities = await db.select().from(table).where(eq(table.vehicleId, vehicle.id));
      entryLists.push(createUploadEntries(resourceName, entities));
    }
  }
  const ownTrips = await db.select().from(tripSummaries).where(eq(tripSummaries.userId, userId));
  entryLists.push(createUploadEntries('tripSummary', ownTrips));
  return entryLists.flat();
}

async function listDeleteEntries(db, editedAt) {
  const tombstones = await listLocalTombstones(db);
  const queuedEntries = await listOutboxEntriesOf(
    db,
    tombstones.map(({ entityId }) => entityId),
  );
  const queuedIds = new Set(queuedEntries.map(({ entityId }) => entityId));
  return tombstones
    .filter(({ entityId }) => !queuedIds.has(entityId))
    .map((tombstone) => ({ ...tombstone, operation: 'delete', payload: {}, editedAt }));
}

/**
 * Compares the server with the one last synced. A new `epoch` means that it was restored from a
 * backup: everything the phone holds is queued again, and every feed is then pulled from the start.
 */
export async function reconcileServerIdentity(db, { epoch, userId, serverTime }) {
  const previous = await getServerIdentity(db);
  if (previous?.epoch === epoch && previous.userId === userId) return;

  if (previous && previous.epoch !== epoch) {
    const deleteEntries = await listDeleteEntries(db, serverTime);
    const uploadEntries = await listUploadEntries(db, previous.userId);
    await prependOutboxEntries(db, [...deleteEntries, ...uploadEntries]);
  }
  await resetAllFeedCursors(db);
  await setLocalValue(db, SERVER_IDENTITY_KEY, { epoch, userId });
}
