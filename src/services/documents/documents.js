import { getNameWithExtension, normalizeDocumentName } from '../../../domain/documents/documents';
import { canDeleteEntity } from '../../../domain/roles';
import { findDocument, listDocumentsOfRecord, listDocumentsOfVehicle } from '../../db/documents';
import { setUploadErrorCode } from '../../db/documentUploads';
import { findRecord } from '../../db/records';
import { storeEntities } from '../../sync/localEntities';
import { attachFiles } from './attachments';
import { getOriginalUri } from './localFiles';

export function listVehicleDocuments(account, vehicleId) {
  return listDocumentsOfVehicle(account.db, vehicleId);
}

export function listRecordDocuments(account, recordId) {
  return listDocumentsOfRecord(account.db, recordId);
}

/** Returns the document with the `record` that it is attached to, or null. */
export async function getDocumentDetails({ db }, documentId) {
  const document = await findDocument(db, documentId);
  const record = document?.recordId ? await findRecord(db, document.recordId) : null;
  return document && { ...document, record };
}

/** Returns the vehicle's digital registration: the one that it names, else the newest, or null. */
export async function findRegistration(account, { id, registrationDocId }) {
  const registrations = await listDocumentsOfVehicle(account.db, id, 'registration');
  return (
    registrations.find((document) => document.id === registrationDocId) ?? registrations[0] ?? null
  );
}

export function canDeleteDocument(account, { role }, { authorId }) {
  return canDeleteEntity({ role, userId: account.userId, authorId });
}

async function updateDocument(editor, documentId, values) {
  const document = await findDocument(editor.db, documentId);
  // The server does not know a pending document; its upload carries the new values.
  if (document?.isPending) await storeEntities(editor.db, 'document', [{ ...document, ...values }]);
  else await editor.update('document', documentId, values);
}

/** Adds the picked `file` to `vehicle`, or edits the saved document `original`. */
export function saveDocument(account, { vehicle, file, original, kind, fileName: typedName }) {
  const fileName = normalizeDocumentName(typedName);
  const { id } = original ?? file;
  return account.edit(async (editor) => {
    if (original) await updateDocument(editor, id, { kind, fileName });
    else await attachFiles(editor, { vehicleId: vehicle.id, kind, files: [{ ...file, fileName }] });

    const isNewRegistration = kind === 'registration' && original?.kind !== kind;
    if (isNewRegistration && vehicle.access.canEdit) {
      await editor.update('vehicle', vehicle.id, { registrationDocId: id });
    }
  });
}

export function deleteDocument(account, documentId) {
  return account.edit((editor) => editor.remove('document', documentId, { isUndoable: true }));
}

/** Resolves to false when the delete can no longer be undone. */
export function undoDeleteDocument(account, documentId) {
  return account.edit((editor) => editor.undoRemove('document', documentId));
}

/** The sync that follows the edit restarts the upload queue. */
export function retryUpload(account, documentId) {
  return account.edit((editor) => setUploadErrorCode(editor.db, documentId, null));
}

export async function shareDocument(account, document) {
  const uri = await getOriginalUri(account, document);
  const fileName = getNameWithExtension(document);
  await account.adapters.files.shareFile({ uri, fileName, mime: document.mime });
}
