import { eq } from 'drizzle-orm';

import { hasPermission } from '../../domain/roles';
import { resetAllFeedCursors } from '../db/feedCursors';
import { getLocalValue, setLocalValue } from '../db/localValues';
import { listOutboxEntriesOf, prependOutboxEntries } from '../db/outbox';
import { getProfile } from '../db/profile';
import { tripSummaries } from '../db/schema/logbook';
import { listLocalTombstones } from '../db/tombstones';
import { listVehicleRows } from '../db/vehicles';
import { getLastEditTime } from './editClock';
import { createOutboxEntry } from './editor';
import { applyServerDeletes } from './localEntities';
import { createCreationPayload, createUpdatePayload } from './payloads';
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

/** The profile has no edit time of its own. It is known to be current as of the last edit or sync. */
async function createSettingsEntry(db) {
  const user = await getProfile(db);
  return createOutboxEntry('user', user, 'update', {
    payload: createUpdatePayload(RESOURCES.user, user, user),
    editedAt: await getLastEditTime(db),
  });
}

/** What the server refuses stays in the "Not saved" list, where others' entries do not belong. */
function isUploadable({ authorId }, vehicle, { userId, serverVehicles }) {
  const serverRole = serverVehicles.find(({ id }) => id === vehicle.id)?.role;
  return (
    authorId === userId ||
    hasPermission(vehicle.role, 'manage') ||
    hasPermission(serverRole, 'write')
  );
}

function listOwnTrips(db, userId) {
  return db.select().from(tripSummaries).where(eq(tripSummaries.userId, userId));
}

async function listUploadEntries(db, userId, serverVehicles) {
  const vehicles = (await listVehicleRows(db)).filter(({ role }) => hasPermission(role, 'write'));
  const ownedVehicles = vehicles.filter(({ role }) => hasPermission(role, 'manage'));
  const entryLists = [createUploadEntries('vehicle', ownedVehicles)];

  for (const resourceName of VEHICLE_RESOURCE_NAMES) {
    const { table, endpoints } = RESOURCES[resourceName];
    if (!endpoints.create) continue;
    for (const vehicle of vehicles) {
      const entities = await db.select().from(table).where(eq(table.vehicleId, vehicle.id));
      const uploads = entities.filter((entity) =>
        isUploadable(entity, vehicle, { userId, serverVehicles }),
      );
      entryLists.push(createUploadEntries(resourceName, uploads));
    }
  }
  entryLists.push(createUploadEntries('tripSummary', await listOwnTrips(db, userId)));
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
 * A new `userId` alone means that the address's earlier account was deleted on another phone.
 */
export async function reconcileServerIdentity(db, userId, { epoch, serverTime, items }) {
  const previous = await getServerIdentity(db);
  if (previous?.epoch === epoch && previous.userId === userId) return;

  if (previous && previous.epoch !== epoch) {
    const deleteEntries = await listDeleteEntries(db, serverTime);
    const uploadEntries = await listUploadEntries(db, previous.userId, items);
    await prependOutboxEntries(db, [
      await createSettingsEntry(db),
      ...deleteEntries,
      ...uploadEntries,
    ]);
  } else if (previous) {
    const tripIds = (await listOwnTrips(db, previous.userId)).map(({ id }) => id);
    await applyServerDeletes(db, 'tripSummary', tripIds, null);
  }
  await resetAllFeedCursors(db);
  await setLocalValue(db, SERVER_IDENTITY_KEY, { epoch, userId });
}
