import { and, eq, inArray, isNotNull } from 'drizzle-orm';

import { deleteRowsIn, insertMissingRows, listRowsIn } from './rows';
import { tombstones } from './schema/sync';

export function addTombstones(db, rows) {
  return insertMissingRows(db, tombstones, rows);
}

export function listTombstonesOf(db, entityIds) {
  return listRowsIn(db, tombstones, tombstones.entityId, entityIds);
}

export async function listTombstonedIds(db, entityIds) {
  return (await listTombstonesOf(db, entityIds)).map(({ entityId }) => entityId);
}

export function listLocalTombstones(db) {
  return db.select().from(tombstones).where(isNotNull(tombstones.deletedAt));
}

export function deleteTombstones(db, entityIds) {
  return deleteRowsIn(db, tombstones, tombstones.entityId, entityIds);
}

export async function deleteVehicleTombstones(db, vehicleId, resourceNames) {
  await db
    .delete(tombstones)
    .where(and(eq(tombstones.vehicleId, vehicleId), inArray(tombstones.resource, resourceNames)));
}
