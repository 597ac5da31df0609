import { appendOutboxEntries, listOutboxEntriesOf } from '../db/outbox';
import { deleteTombstones, listLocalTombstones, listTombstonesOf } from '../db/tombstones';

// A server restore can undo a delete in two ways: the backup holds the entity, or a phone that
// missed the delete uploads it again.

function createDeleteEntry({ resource, entityId, vehicleId, deletedAt }) {
  return { resource, entityId, vehicleId, operation: 'delete', payload: {}, editedAt: deletedAt };
}

async function omitQueuedDeletes(db, tombstones) {
  const entityIds = tombstones.map(({ entityId }) => entityId);
  const queuedEntries = await listOutboxEntriesOf(db, entityIds);
  const queuedIds = new Set(queuedEntries.map(({ entityId }) => entityId));
  return tombstones.filter(({ entityId }) => !queuedIds.has(entityId));
}

/** Returns an outbox entry for each delete that this phone has made and sent. */
export async function listDeleteEntries(db) {
  const tombstones = await omitQueuedDeletes(db, await listLocalTombstones(db));
  return tombstones.map(createDeleteEntry);
}

/**
 * Queues again this phone's delete of any of the server's `entities`. A trip that was written after
 * the delete stays, since importing an archive again gives its trips the same ids.
 */
export async function repeatUndoneDeletes(db, entities) {
  const editTimesById = new Map(entities.map(({ id, updatedAt }) => [id, updatedAt]));
  const tombstones = await listTombstonesOf(db, [...editTimesById.keys()]);
  const localTombstones = tombstones.filter(({ deletedAt }) => deletedAt !== null);
  for (const tombstone of await omitQueuedDeletes(db, localTombstones)) {
    const { resource, entityId, deletedAt } = tombstone;
    const isAddedAgain = resource === 'tripSummary' && editTimesById.get(entityId) > deletedAt;
    if (isAddedAgain) await deleteTombstones(db, [entityId]);
    else await appendOutboxEntries(db, [createDeleteEntry(tombstone)]);
  }
}
