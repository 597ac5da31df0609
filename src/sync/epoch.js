import { eq } from 'drizzle-orm';

import { hasPermission } from '../../domain/roles';
import { resetAllFeedCursors } from '../db/feedCursors';
import { getLocalValue, setLocalValue } from '../db/localValues';
import { prependOutboxEntries } from '../db/outbox';
import { getProfile } from '../db/profile';
import { tripSummaries } from '../db/schema/logbook';
import { listVehicleRows } from '../db/vehicles';
import { getLastEditTime } from './editClock';
import { createOutboxEntry } from './editor';
import { applyServerDeletes } from './localEntities';
import { createCreationPayload, createUpdatePayload } from './payloads';
import { listDeleteEntries } from './repeatedDeletes';
import { RESOURCES, VEHICLE_RESOURCE_NAMES } from './resources';

const SERVER_IDENTITY_KEY = 'serverIdentity';

/** Returns `{ epoch, userId }` as of the last sync, or null before the first one. */
function getServerIdentity(db) {
  return getLocalValue(db, SERVER_IDENTITY_KEY);
}

/** Tells whether the server was restored from a backup since the last sync. */
export async function isServerRestored(db, epoch) {
  const previous = await getServerIdentity(db);
  return previous !== null && previous.epoch !== epoch;
}

/**
 * A create merges into an existing entity by edit time, so it is safe to send for every row.
 * A document is created by the upload of its file, so its fields travel as an update.
 */
function createUploadEntry(resourceName, entity, userId) {
  const resource = RESOURCES[resourceName];
  return createOutboxEntry(resourceName, entity, resource.endpoints.create ? 'create' : 'update', {
    payload: createCreationPayload(resource, entity, userId),
    editedAt: entity.updatedAt,
  });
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

/** Returns the entities to upload by resource name, each resource after those it refers to. */
async function listUploadableEntities(db, { userId, previousUserId, serverVehicles }) {
  const vehicles = (await listVehicleRows(db)).filter(({ role }) => hasPermission(role, 'write'));
  const entitiesByResource = {
    vehicle: vehicles.filter(({ role }) => hasPermission(role, 'manage')),
  };
  for (const resourceName of VEHICLE_RESOURCE_NAMES) {
    const { table } = RESOURCES[resourceName];
    const entityLists = [];
    for (const vehicle of vehicles) {
      const entities = await db.select().from(table).where(eq(table.vehicleId, vehicle.id));
      entityLists.push(
        entities.filter((entity) => isUploadable(entity, vehicle, { userId, serverVehicles })),
      );
    }
    entitiesByResource[resourceName] = entityLists.flat();
  }
  return { ...entitiesByResource, tripSummary: await listOwnTrips(db, previousUserId) };
}

/** An account that the backup lacks has a new id after its next sign-in. */
async function replaceAuthorId(db, previousUserId, userId) {
  for (const resourceName of VEHICLE_RESOURCE_NAMES) {
    const { table } = RESOURCES[resourceName];
    await db.update(table).set({ authorId: userId }).where(eq(table.authorId, previousUserId));
  }
}

async function queueEverything(db, { userId, queueFileUploads }, previousUserId, vehicleList) {
  if (previousUserId !== userId) await replaceAuthorId(db, previousUserId, userId);
  const entitiesByResource = await listUploadableEntities(db, {
    userId,
    previousUserId,
    serverVehicles: vehicleList.items,
  });
  await prependOutboxEntries(db, [
    await createSettingsEntry(db),
    ...(await listDeleteEntries(db)),
    ...Object.entries(entitiesByResource).flatMap(([resourceName, entities]) =>
      entities.map((entity) => createUploadEntry(resourceName, entity, userId)),
    ),
  ]);
  await queueFileUploads(db, entitiesByResource.document);
}

/**
 * Compares the server with the one last synced. A new `epoch` means that it was restored from a
 * backup: everything the phone holds is queued again, and every feed is then pulled from the start.
 * A new `userId` alone means that the address's earlier account was deleted on another phone.
 */
export async function reconcileServerIdentity(db, context, vehicleList) {
  const { userId } = context;
  const { epoch } = vehicleList;
  const previous = await getServerIdentity(db);
  if (previous?.epoch === epoch && previous.userId === userId) return;

  if (previous && previous.epoch !== epoch) {
    await queueEverything(db, context, previous.userId, vehicleList);
  } else if (previous) {
    const tripIds = (await listOwnTrips(db, previous.userId)).map(({ id }) => id);
    await applyServerDeletes(db, 'tripSummary', tripIds, null);
  }
  await resetAllFeedCursors(db);
  await setLocalValue(db, SERVER_IDENTITY_KEY, { epoch, userId });
}
