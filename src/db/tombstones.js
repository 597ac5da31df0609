import { and, eq, inArray } from 'drizzle-orm';

import { deleteRowsIn, listRowsIn, splitIntoChunks } from './rows';
import { tombstones } from './schema/sync';

export async function addTombstones(db, rows) {
  for (const chunk of splitIntoChunks(rows)) {
    await db.insert(tombstones).values(chunk).onConflictDoNothing();
  }
}

export function listTombstonesOf(db, entityIds) {
  return listRowsIn(db, tombstones, tombstones.entityId, entityIds);
}

export async function listTombstonedIds(db, entityIds) {
  return (await listTombstonesOf(db, entityIds)).map(({ entityId }) => entityId);
}

export function listLocalTombstones(db) {
  return db.select().from(tombstones).where(eq(tombstones.isLocal, true));
}

export function deleteTombstones(db, entityIds) {
  return deleteRowsIn(db, tombstones, tombstones.entityId, entityIds);
}

export async function deleteVehicleTombstones(db, vehicleId, resourceNames) {
  await db
    .delete(tombstones)
    .where(and(eq(tombstones.vehicleId, vehicleId), inArray(tombstones.resource, resourceNames)));
}
