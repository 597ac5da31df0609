import { toIsoTime } from '../../../domain/dates';
import { listDocumentsOfRecords } from '../../db/documents';
import { queueUploads } from '../../db/documentUploads';
import { storeEntities } from '../../sync/localEntities';

/** Adds the picked `files` to a vehicle and queues their uploads. Returns their documents. */
export async function attachFiles(editor, { vehicleId, recordId = null, kind, files }) {
  const createdAt = toIsoTime(editor.nowMs);
  const uploads = files.map(({ isFileSent = false, ...file }) => ({
    id: file.id,
    document: {
      ...file,
      vehicleId,
      recordId,
      kind,
      authorId: editor.userId,
      createdAt,
      updatedAt: createdAt,
    },
    isFileSent,
    errorCode: null,
  }));
  const documents = uploads.map(({ document }) => document);
  await storeEntities(editor.db, 'document', documents);
  await queueUploads(editor.db, uploads);
  return documents;
}

/** Returns the number of attachments by record id, for the `recordIds` that have any. */
export async function countAttachments(db, recordIds) {
  const counts = new Map();
  for (const { recordId } of await listDocumentsOfRecords(db, recordIds)) {
    counts.set(recordId, (counts.get(recordId) ?? 0) + 1);
  }
  return counts;
}
