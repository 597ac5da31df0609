import { and, sql } from 'drizzle-orm';
import { defineInsert, defineQuery, matchPlaceholder } from '../../db/queries.js';
import { tombstones } from '../../db/schema/sync.js';
import { vehicles } from '../../db/schema/vehicles.js';

const incrementQuery = defineQuery((database) =>
  database
    .update(vehicles)
    .set({ revision: sql`${vehicles.revision} + 1` })
    .where(matchPlaceholder(vehicles.id, 'vehicleId'))
    .returning({ revision: vehicles.revision }),
);

/** Returns the vehicle's next revision. Each change has its own, so a page can end at any change. */
export function allocateRevision({ database }, vehicleId) {
  return incrementQuery(database).get({ vehicleId }).revision;
}

const matchesEntity = and(
  matchPlaceholder(tombstones.resource, 'resource'),
  matchPlaceholder(tombstones.id, 'id'),
);
const tombstoneQuery = defineQuery((database) =>
  database.select({ id: tombstones.id }).from(tombstones).where(matchesEntity),
);
const deleteQuery = defineQuery((database) =>
  database
    .delete(tombstones)
    .where(and(matchesEntity, matchPlaceholder(tombstones.vehicleId, 'vehicleId'))),
);
const insertTombstone = defineInsert(tombstones);

export function hasTombstone({ database }, resource, id) {
  return tombstoneQuery(database).get({ resource, id }) !== undefined;
}

export function addTombstone(context, { resource, id, vehicleId, excludedUserId = null }) {
  const revision = allocateRevision(context, vehicleId);
  insertTombstone(context.database, { resource, id, vehicleId, excludedUserId, revision });
}

export function removeTombstone({ database }, { resource, id, vehicleId }) {
  deleteQuery(database).run({ resource, id, vehicleId });
}
