import { createStore } from 'zustand/vanilla';

import { ApiError } from '../../api/client';
import { documentEndpoints, uploadDocument } from '../../api/documents';
import { findDocument } from '../../db/documents';
import {
  deleteUpload,
  listUploads,
  queueUploads,
  setUploadErrorCode,
} from '../../db/documentUploads';
import { hasQueuedCreate, listOutboxEntriesOf } from '../../db/outbox';
import { addRejectedEdit, deleteRejectedCreate, listRejectedEdits } from '../../db/rejectedEdits';
import { listTombstonedIds } from '../../db/tombstones';
import { findVehicleRow } from '../../db/vehicles';
import { createOutboxEntry } from '../../sync/editor';
import { applyServerDeletes, applyServerEntities, storeEntities } from '../../sync/localEntities';
import { getChangedValues } from '../../sync/payloads';
import { isRefusal } from '../../sync/push';
import { createFilePart, findOriginalUri, markFileSaved } from './localFiles';

/** The upload in progress: its `documentId`, and its `progress` from 0 to 1. */
export const activeUploadStore = createStore(() => ({ documentId: null, progress: 0 }));

const pickEditableValues = ({ kind, recordId, fileName }) => ({ kind, recordId, fileName });
const isTombstoned = async (db, id) => (await listTombstonedIds(db, [id])).length > 0;
const hasQueuedEdit = async (db, id) => (await listOutboxEntriesOf(db, [id])).length > 0;

/** Queues, in the transaction `db`, the upload of each of `documents` whose file is on the phone. */
export async function queueStoredFiles(account, db, documents) {
  for (const document of documents) {
    if (!(await findOriginalUri(account, document))) continue;
    await queueUploads(db, [{ id: document.id, document, isFileSent: false, errorCode: null }]);
  }
}

/** Lists the document of a lost vehicle as not saved, unless it waits for its vehicle or record. */
async function rejectUpload(db, document) {
  const { id, vehicleId, recordId, updatedAt } = document;
  const isListed = ({ operation, entityId }) =>
    operation === 'create' && [id, vehicleId, recordId].includes(entityId);
  if ((await listRejectedEdits(db)).some(isListed)) return;
  const entry = createOutboxEntry('document', document, 'create', {
    payload: {},
    editedAt: updatedAt,
  });
  await addRejectedEdit(db, { ...entry, errorCode: 'forbidden', entity: document });
}

/** Returns the document to send now, or null. Drops an upload that has lost its purpose. */
async function prepareUpload(db, { id, document: addedDocument, errorCode }) {
  const { vehicleId, recordId } = addedDocument;
  if (await isTombstoned(db, id)) {
    // While its delete is queued, Undo can bring the document back.
    if (!(await hasQueuedEdit(db, id))) await deleteUpload(db, id);
    return null;
  }
  if (!(await findVehicleRow(db, vehicleId))) {
    if (await isTombstoned(db, vehicleId)) await deleteUpload(db, id);
    else await rejectUpload(db, addedDocument);
    return null;
  }
  if (!(await findDocument(db, id))) await storeEntities(db, 'document', [addedDocument]);
  const isWaiting = (await hasQueuedCreate(db, vehicleId)) || (await hasQueuedCreate(db, recordId));
  return errorCode || isWaiting ? null : findDocument(db, id);
}

async function sendDocument(account, document, { isFileSent, signal }) {
  const { id, vehicleId, authorId, createdAt } = document;
  const values = { vehicleId, ...pickEditableValues(document) };
  if (isFileSent) {
    try {
      return await documentEndpoints.update(account.http, id, values);
    } catch (error) {
      // The server discards a scanned file that is not attached within a day.
      if (error.code !== 'not_found') throw error;
    }
  }
  return uploadDocument(account.http, {
    fields: { id, authorId, createdAt, ...values },
    filePart: await createFilePart(account, document),
    onProgress: (progress) => activeUploadStore.setState({ progress }),
    signal,
  });
}

/** Stores the server's document, then repeats on it what the user did during the upload. */
async function settleUpload(editor, sentDocument, serverDocument) {
  const { db } = editor;
  const { id, vehicleId } = sentDocument;
  await deleteUpload(db, id);
  await deleteRejectedCreate(db, id);
  if (!(await findVehicleRow(db, vehicleId))) return;

  const currentDocument = (await findDocument(db, id)) ?? sentDocument;
  const changes = getChangedValues(sentDocument, pickEditableValues(currentDocument));
  await applyServerEntities(db, 'document', [serverDocument]);
  if (await isTombstoned(db, id)) await editor.remove('document', id);
  else await editor.update('document', id, changes);
}

async function settleRefusal(db, { id, vehicleId }, { code }) {
  if (code === 'deleted') await applyServerDeletes(db, 'document', [id], vehicleId);
  else await setUploadErrorCode(db, id, code);
}

async function runUpload(account, upload, signal) {
  markFileSaved(upload.id);
  const document = await account.database.write((db) => prepareUpload(db, upload));
  if (!document) return;

  activeUploadStore.setState({ documentId: document.id, progress: 0 });
  try {
    const { isFileSent } = upload;
    const serverDocument = await sendDocument(account, document, { isFileSent, signal });
    await account.edit((editor) => settleUpload(editor, document, serverDocument));
  } catch (error) {
    if (!isRefusal(error.status) && error.code !== 'file_missing') throw error;
    await account.database.write((db) => settleRefusal(db, document, error));
  } finally {
    activeUploadStore.setState({ documentId: null, progress: 0 });
  }
}

/** Sends the queued documents one at a time. Rejects when one of them has to be tried again. */
export async function uploadPendingDocuments(account, signal) {
  let serverError = null;
  for (const upload of await listUploads(account.db)) {
    try {
      await runUpload(account, upload, signal);
    } catch (error) {
      // A file on which the server fails must not hold back the others.
      if (!(error instanceof ApiError && error.status >= 500)) throw error;
      serverError = error;
    }
  }
  if (serverError) throw serverError;
}
