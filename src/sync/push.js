import { RECORD_LIMITS } from '../../domain/records';
import { resetFeedCursor } from '../db/feedCursors';
import { deleteOutboxEntries, listOldestOutboxEntries } from '../db/outbox';
import { addRejectedEdit } from '../db/rejectedEdits';
import { deleteRowsIn, findRow } from '../db/rows';
import { deleteTombstones } from '../db/tombstones';
import { getHoldMs } from './editor';
import { applyServerDeletes, applyServerEntities, removeVehicleData } from './localEntities';
import { RESOURCES, VEHICLE_RESOURCE_NAMES } from './resources';

const BATCH_ENDPOINT_NAMES = { create: 'createMany', delete: 'removeMany' };
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** Tells whether repeating the request cannot succeed. */
export function isRefusal(status) {
  return status >= 400 && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status);
}

/** Returns the first of `entries`, with those that follow it and can share its request. */
function takeBatch(entries, nowMs) {
  const [first] = entries;
  if (!RESOURCES[first.resource].endpoints[BATCH_ENDPOINT_NAMES[first.operation]]) return [first];
  const endIndex = entries.findIndex(
    (entry) =>
      entry.resource !== first.resource ||
      entry.operation !== first.operation ||
      getHoldMs(entry, nowMs) > 0,
  );
  return endIndex === -1 ? entries : entries.slice(0, endIndex);
}

const toBody = ({ payload, editedAt }) => ({ ...payload, editedAt });

async function sendEntry(http, entry) {
  const { create, update, remove } = RESOURCES[entry.resource].endpoints;
  try {
    if (entry.operation === 'delete') return { data: await remove(http, entry.entityId) };
    if (entry.operation === 'create') return { data: await create(http, toBody(entry)) };
    return { data: await update(http, entry.entityId, toBody(entry)) };
  } catch (error) {
    if (isRefusal(error.status)) return { error };
    throw error;
  }
}

/** Returns `{ data }` or `{ error }` for each entry. Throws when the request should be retried. */
async function sendBatch(http, entries) {
  const [{ resource, operation }] = entries;
  if (entries.length === 1) return [await sendEntry(http, entries[0])];

  const { createMany, removeMany } = RESOURCES[resource].endpoints;
  try {
    if (operation === 'create') return await createMany(http, entries.map(toBody));
    return await removeMany(
      http,
      entries.map(({ entityId }) => entityId),
    );
  } catch (error) {
    if (!isRefusal(error.status)) throw error;
    // A batch refused as a whole, as for its size, is halved down to the entries at fault.
    const middleIndex = Math.ceil(entries.length / 2);
    return [
      ...(await sendBatch(http, entries.slice(0, middleIndex))),
      ...(await sendBatch(http, entries.slice(middleIndex))),
    ];
  }
}

/** Moves a refused entry to the "Not saved" list and arranges for the server's state to return. */
async function rejectEntry(db, entry, errorCode) {
  const { table, getFeedId } = RESOURCES[entry.resource];
  const entity = entry.undo?.entity ?? (await findRow(db, table, entry.entityId));
  await addRejectedEdit(db, { ...entry, errorCode, entity });
  if (entry.operation === 'create') await deleteRowsIn(db, table, table.id, [entry.entityId]);
  if (entry.operation === 'delete') await deleteTombstones(db, [entry.entityId]);
  const feedId = getFeedId(entry.vehicleId);
  if (feedId) await resetFeedCursor(db, feedId);
}

/** After a restore, a document's creation payload travels as an update; an edit has no `vehicleId`. */
function hasCreationPayload({ resource, operation, payload }) {
  return operation === 'create' || (resource === 'document' && 'vehicleId' in payload);
}

async function settleRefusal(db, entry, { code }) {
  const isGone = ['deleted', 'vehicle_deleted', 'not_found'].includes(code);
  if (entry.operation === 'delete' && isGone) return;
  // After a restore, the upload of a document that the server lacks carries the same values.
  if (entry.resource === 'document' && code === 'not_found') return;
  // A create that meets a tombstone is a replay, or a recurring occurrence deleted elsewhere.
  const meetsTombstone =
    hasCreationPayload(entry) &&
    code === 'deleted' &&
    VEHICLE_RESOURCE_NAMES.includes(entry.resource);
  if (meetsTombstone)
    await applyServerDeletes(db, entry.resource, [entry.entityId], entry.vehicleId);
  else await rejectEntry(db, entry, code);
}

async function settleBatch(db, userId, entries, results) {
  const [{ resource, operation, entityId }] = entries;
  await deleteOutboxEntries(db, entries);
  // The response is the merged entity, in which this edit may have lost to a later one.
  const mergedEntities = results.map(({ data }) => data).filter(Boolean);
  if (operation !== 'delete') await applyServerEntities(db, resource, mergedEntities);
  // Responses to the vehicle's earlier entries may have stored rows after its local removal.
  else if (resource === 'vehicle') await removeVehicleData(db, entityId, userId);

  for (const [index, { error }] of results.entries()) {
    if (error) await settleRefusal(db, entries[index], error);
  }
}

/**
 * Sends the outbox in order, until it is empty or its next entry waits for Undo.
 * Returns `{ sentCount, holdMs }`, `holdMs` being that entry's remaining wait, or 0.
 */
export async function pushOutbox({ database, http, userId, clock }) {
  for (let sentCount = 0; ;) {
    const entries = await listOldestOutboxEntries(database.reader, RECORD_LIMITS.maxBatchSize);
    if (entries.length === 0) return { sentCount, holdMs: 0 };
    const holdMs = getHoldMs(entries[0], clock.now());
    if (holdMs > 0) return { sentCount, holdMs };

    const batch = takeBatch(entries, clock.now());
    const results = await sendBatch(http, batch);
    await database.write((db) => settleBatch(db, userId, batch, results));
    sentCount += batch.length;
  }
}
