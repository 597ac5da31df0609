import { countPendingUploads } from '../db/documentUploads';
import { countOutboxEntries } from '../db/outbox';
import { countRejectedEdits, deleteRejectedEdits, listRejectedEdits } from '../db/rejectedEdits';
import { findRow } from '../db/rows';
import { hasPulled } from '../sync/pull';
import { RESOURCES } from '../sync/resources';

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
    await editor.create(resource, { ...entity, ...payload });
  } else if (operation === 'delete') {
    await editor.remove(resource, entityId);
  } else if (await findRow(editor.db, RESOURCES[resource].table, entityId)) {
    await editor.update(resource, entityId, payload);
  } else {
    return false;
  }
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

export function discardRejectedEdits(account, edits) {
  return account.database.write((db) => deleteRejectedEdits(db, edits));
}
