import { and, eq, isNull, ne, or, sql } from 'drizzle-orm';

import { resetFeedCursor } from '../db/feedCursors';
import { listOutboxEntriesOf } from '../db/outbox';
import { deleteRowsIn, listRowsIn, upsertRows } from '../db/rows';
import { tripSummaries, vehicles } from '../db/schema/logbook';
import { addTombstones, deleteVehicleTombstones } from '../db/tombstones';
import { RESOURCES, VEHICLE_RESOURCE_NAMES } from './resources';

export function storeEntities(db, resourceName, entities) {
  const { table, toRow } = RESOURCES[resourceName];
  return upsertRows(db, table, entities.map(toRow));
}

/** Stores the server's state of entities, keeping on top of it each edit that is still queued. */
export async function applyServerEntities(db, resourceName, responseObjects) {
  const entities = responseObjects.map(RESOURCES[resourceName].fromApi);
  const entitiesById = new Map(entities.map((entity) => [entity.id, entity]));
  for (const entry of await listOutboxEntriesOf(db, [...entitiesById.keys()])) {
    const entity = entitiesById.get(entry.entityId);
    if (entry.operation === 'delete') entitiesById.delete(entry.entityId);
    else if (entity) entitiesById.set(entry.entityId, { ...entity, ...entry.payload });
  }
  await storeEntities(db, resourceName, [...entitiesById.values()]);
}

/** Deletes the unsynced part, such as a trip's route, of those `entityIds` that no longer exist. */
export async function deleteOrphanedPrivateRows(db, resourceName, entityIds) {
  const { table, privateTable } = RESOURCES[resourceName];
  if (!privateTable) return;
  const storedIds = new Set((await listRowsIn(db, table, table.id, entityIds)).map(({ id }) => id));
  const orphanedIds = entityIds.filter((id) => !storedIds.has(id));
  await deleteRowsIn(db, privateTable, privateTable.id, orphanedIds);
}

/** Removes entities that the server reports as deleted from the feed of `vehicleId`. */
export async function applyServerDeletes(db, resourceName, entityIds, vehicleId) {
  const { table } = RESOURCES[resourceName];
  // A trip summary that moved is deleted in its old vehicle's feed and present in the new one's.
  // The unary plus keeps SQLite from reading the whole vehicle through its index.
  const isInFeed = vehicleId ? sql`+${table.vehicleId} = ${vehicleId}` : undefined;
  await deleteRowsIn(db, table, table.id, entityIds, isInFeed);
  await deleteOrphanedPrivateRows(db, resourceName, entityIds);
  if (!VEHICLE_RESOURCE_NAMES.includes(resourceName)) return;
  await addTombstones(
    db,
    entityIds.map((entityId) => ({ entityId, resource: resourceName, vehicleId })),
  );
}

/** Removes a vehicle and all that belongs to it. The trip summaries of `userId` stay. */
export async function removeVehicleData(db, vehicleId, userId) {
  for (const resourceName of VEHICLE_RESOURCE_NAMES) {
    const { table } = RESOURCES[resourceName];
    await db.delete(table).where(eq(table.vehicleId, vehicleId));
  }
  const isOtherAuthor = or(ne(tripSummaries.userId, userId), isNull(tripSummaries.userId));
  await db.delete(tripSummaries).where(and(eq(tripSummaries.vehicleId, vehicleId), isOtherAuthor));
  await db.delete(vehicles).where(eq(vehicles.id, vehicleId));
  // The tombstones of the vehicle itself and of trips stay, to be repeated after a server restore.
  await deleteVehicleTombstones(db, vehicleId, VEHICLE_RESOURCE_NAMES);
  await resetFeedCursor(db, vehicleId);
}
