import { toIsoTime } from '../../domain/dates';
import { getFeedCursor, setFeedCursor } from '../db/feedCursors';
import { appendOutboxEntries, deleteOutboxEntries, listOutboxEntriesOf } from '../db/outbox';
import { deleteRowsIn, findRow, listRowsIn } from '../db/rows';
import { addTombstones, deleteTombstones } from '../db/tombstones';
import { takeEditTime } from './editClock';
import { removeVehicleData, storeEntities } from './localEntities';
import { createCreationPayload, createUpdatePayload, getChangedValues } from './payloads';
import { RESOURCES } from './resources';

/** How long an undoable delete waits in the outbox; the Undo toast is shown for less. */
export const UNDO_DELAY_MS = 8000;

/** Returns how long the outbox `entry` still waits for Undo. A clock set back ends the wait. */
export function getHoldMs(entry, nowMs) {
  const remainingMs = (entry.undo?.untilMs ?? 0) - nowMs;
  return remainingMs > 0 && remainingMs <= UNDO_DELAY_MS ? remainingMs : 0;
}

export class EntityMissingError extends Error {
  constructor(resourceName, id) {
    super(`No local ${resourceName} has the id ${id}`);
    this.name = 'EntityMissingError';
    this.code = 'deleted';
  }
}

export function createOutboxEntry(resourceName, entity, operation, fields) {
  const vehicleId = RESOURCES[resourceName].getVehicleId(entity);
  return { resource: resourceName, entityId: entity.id, vehicleId, operation, ...fields };
}

/** Returns the operations that change a synced entity and queue that change, on transaction `db`. */
export function createEditor({ db, userId, nowMs, createId }) {
  const nowAt = toIsoTime(nowMs);

  /** Creates entities, by default with new ids. `editedAt` overrides the time of the edit. */
  async function createMany(resourceName, valuesList, { editedAt: fixedEditedAt } = {}) {
    if (valuesList.length === 0) return [];
    const resource = RESOURCES[resourceName];
    const editedAt = fixedEditedAt ?? (await takeEditTime(db, nowMs));
    const defaults = resource.getDefaults({ userId, nowAt });
    const entities = valuesList.map((values) => ({
      authorId: userId,
      createdAt: nowAt,
      ...defaults,
      ...values,
      id: values.id ?? createId(),
      updatedAt: editedAt,
    }));
    await storeEntities(db, resourceName, entities);
    await deleteTombstones(
      db,
      entities.map(({ id }) => id),
    );
    const createEntry = (entity) =>
      createOutboxEntry(resourceName, entity, 'create', {
        payload: createCreationPayload(resource, entity, userId),
        editedAt,
      });
    await appendOutboxEntries(db, entities.map(createEntry));
    return entities;
  }

  async function create(resourceName, values) {
    const [entity] = await createMany(resourceName, [values]);
    return entity;
  }

  /**
   * Applies `values`, and queues the editable fields among them that changed, or all of them with
   * `includesUnchanged`. `updatedAt` stays the server's: it dates the fields that were not edited.
   */
  async function update(resourceName, id, values, { includesUnchanged = false } = {}) {
    const resource = RESOURCES[resourceName];
    const original = await findRow(db, resource.table, id);
    if (!original) throw new EntityMissingError(resourceName, id);

    const entity = { ...original, ...values };
    const payload = createUpdatePayload(
      resource,
      entity,
      includesUnchanged ? values : getChangedValues(original, values),
    );
    if (Object.keys(payload).length > 0) {
      const editedAt = await takeEditTime(db, nowMs);
      await appendOutboxEntries(db, [
        createOutboxEntry(resourceName, entity, 'update', { payload, editedAt }),
      ]);
    }
    await storeEntities(db, resourceName, [entity]);
    return entity;
  }

  const getFeedId = (resourceName, entity) => RESOURCES[resourceName].getFeedId(entity.vehicleId);

  async function createUndo(resourceName, entity) {
    const revision = await getFeedCursor(db, getFeedId(resourceName, entity));
    return { untilMs: nowMs + UNDO_DELAY_MS, entity, revision };
  }

  /** Deletes entities. With `isUndoable`, `undoRemove` restores each for UNDO_DELAY_MS. */
  async function removeMany(resourceName, ids, { isUndoable = false } = {}) {
    const { table } = RESOURCES[resourceName];
    const editedAt = await takeEditTime(db, nowMs);
    const entries = [];
    for (const entity of await listRowsIn(db, table, table.id, ids)) {
      const undo = isUndoable ? await createUndo(resourceName, entity) : null;
      entries.push(
        createOutboxEntry(resourceName, entity, 'delete', { payload: {}, editedAt, undo }),
      );
      if (resourceName === 'vehicle') await removeVehicleData(db, entity.id, userId);
    }
    await deleteRowsIn(db, table, table.id, ids);
    await addTombstones(
      db,
      entries.map((entry) => ({ ...entry, deletedAt: editedAt })),
    );
    await appendOutboxEntries(db, entries);
  }

  /** Restores an entity whose delete is still held. Returns false when it is too late. */
  async function undoRemove(resourceName, id) {
    const entry = (await listOutboxEntriesOf(db, [id])).at(-1);
    if (!entry || getHoldMs(entry, nowMs) === 0) return false;

    const { entity, revision } = entry.undo;
    await deleteOutboxEntries(db, [entry]);
    await deleteTombstones(db, [id]);
    await storeEntities(db, resourceName, [entity]);
    // A pull skips an entity whose delete is queued, so the feed is read again from the delete.
    const feedId = getFeedId(resourceName, entity);
    await setFeedCursor(db, feedId, Math.min(revision, await getFeedCursor(db, feedId)));
    return true;
  }

  const remove = (resourceName, id, options) => removeMany(resourceName, [id], options);

  return { db, userId, nowMs, create, createMany, update, remove, removeMany, undoRemove };
}
