import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';

import { listRowsIn } from './rows';
import { documents, documentUploads } from './schema/documents';

/** Selects documents, newest first, each with `isPending` and `uploadErrorCode`. */
function selectDocuments(db, condition) {
  return db
    .select({
      ...getTableColumns(documents),
      isPending: sql`${documentUploads.id} is not null`.mapWith(Boolean),
      uploadErrorCode: documentUploads.errorCode,
    })
    .from(documents)
    .leftJoin(documentUploads, eq(documentUploads.id, documents.id))
    .where(condition)
    .orderBy(desc(documents.createdAt), documents.id);
}

export async function findDocument(db, documentId) {
  return (await selectDocuments(db, eq(documents.id, documentId)).get()) ?? null;
}

export function listDocumentsOfVehicle(db, vehicleId, kind) {
  const isOfKind = kind ? eq(documents.kind, kind) : undefined;
  return selectDocuments(db, and(eq(documents.vehicleId, vehicleId), isOfKind));
}

export function listDocumentsOfRecord(db, recordId) {
  return selectDocuments(db, eq(documents.recordId, recordId));
}

export function listDocumentsOfRecords(db, recordIds) {
  return listRowsIn(db, documents, documents.recordId, recordIds);
}

export async function listDocumentIds(db) {
  return (await db.select({ id: documents.id }).from(documents)).map(({ id }) => id);
}
