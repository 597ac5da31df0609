import { countPendingUploads, deleteUpload, listUploads } from '../db/documentUploads';
import { countOutboxEntries } from '../db/outbox';
import { countRejectedEdits, deleteRejectedEdits, listRejectedEdits } from '../db/rejectedEdits';
import { findRow } from '../db/rows';
import { findVehicleRow } from '../db/vehicles';
import { deleteOrphanedPrivateRows, removeVehicleData } from '../sync/localEntities';
import { hasPulled } from '../sync/pull';
import { RESOURCES } from '../sync/resources';

const PLAN_LIMIT_CODES = ['vehicle_limit_reached', 'record_limit_reached', 'read_only'];

export async function getSyncCounts({ db }) {
  return {
    unsentCount: (await countOutboxEntries(db)) + (await countPendingUploads(db)),
    rejectedCount: await countRejectedEdits(db),
    hasSynced: await hasPulled(db),
  };
}

export function getRejectedEdits(account) {
  return listRejectedEdits(account.db);
}

/** Returns false, and changes nothing, when the edit's entity no longer exists. */
async function reapplyEdit(editor, { resource, operation, entityId, payload, entity }) {
  if (operation === 'create') {
    // A document's upload is still queued, and runs after the next sync.
    if (resource !== 'document') await editor.create(resource, { ...entity, ...payload });
    return true;
  }
  if (!(await findRow(editor.db, RESOURCES[resource].table, entityId))) return false;
  if (operation === 'delete') await editor.remove(resource, entityId);
  // Until a pull brings the server's state back, the row still holds the refused values.
  else await editor.update(resource, entityId, payload, { includesUnchanged: true });
  return true;
}

/** Queues `edits` again, in order. Resolves to the number that could not be, and stay listed. */
export function retryRejectedEdits(account, edits) {
  return account.edit(async (editor) => {
    const queuedEdits = [];
    for (const edit of edits) {
      if (await reapplyEdit(editor, edit)) queuedEdits.push(edit);
    }
    await deleteRejectedEdits(editor.db, queuedEdits);
    return edits.length - queuedEdits.length;
  });
}

/** Queues again what the free plan refused, with the edits that failed for lack of it. */
export async function retryEditsBeyondPlan(account) {
  const edits = await listRejectedEdits(account.db);
  const isBeyondPlan = ({ errorCode }) => PLAN_LIMIT_CODES.includes(errorCode);
  const refusedIds = new Set(edits.filter(isBeyondPlan).map(({ entityId }) => entityId));
  if (refusedIds.size === 0) return;
  const isDependent = ({ errorCode, entityId, vehicleId }) =>
    errorCode === 'not_found' && (refusedIds.has(entityId) || refusedIds.has(vehicleId));
  await retryRejectedEdits(
    account,
    edits.filter((edit) => isBeyondPlan(edit) || isDependent(edit)),
  );
}

/** Deletes the uploads that waited, without a vehicle to show them, for one of `entityIds`. */
async function deleteWaitingUploads(db, entityIds) {
  for (const { id, document } of await listUploads(db)) {
    const { vehicleId, recordId } = document;
    const isWaiting = [id, vehicleId, recordId].some((entityId) => entityIds.includes(entityId));
    if (isWaiting && !(await findVehicleRow(db, vehicleId))) await deleteUpload(db, id);
  }
}

/** Deletes what a refused create keeps for its retry: a trip's route, a vehicle's documents. */
async function deleteRetainedData(db, { resource, entityId }, userId) {
  await deleteOrphanedPrivateRows(db, resource, [entityId]);
  if (resource === 'vehicle' && !(await findVehicleRow(db, entityId))) {
    await removeVehicleData(db, entityId, userId);
  }
}

export function discardRejectedEdits(account, edits) {
  return account.database.write(async (db) => {
    await deleteRejectedEdits(db, edits);
    const creates = edits.filter(({ operation }) => operation === 'create');
    for (const edit of creates) await deleteRetainedData(db, edit, account.userId);
    await deleteWaitingUploads(
      db,
      creates.map(({ entityId }) => entityId),
    );
  });
}
