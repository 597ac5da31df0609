import { count, eq, sql } from 'drizzle-orm';

import { upsertRows } from './rows';
import { documents, documentUploads } from './schema/documents';

export function queueUploads(db, uploads) {
  return upsertRows(db, documentUploads, uploads);
}

/** Lists the queued uploads, oldest first. */
export function listUploads(db) {
  return db
    .select()
    .from(documentUploads)
    .orderBy(sql`rowid`);
}

/** Counts the uploads of documents that have not been deleted meanwhile. */
export async function countPendingUploads(db) {
  const { uploadCount } = await db
    .select({ uploadCount: count() })
    .from(documentUploads)
    .innerJoin(documents, eq(documents.id, documentUploads.id))
    .get();
  return uploadCount;
}

export async function setUploadErrorCode(db, documentId, errorCode) {
  await db.update(documentUploads).set({ errorCode }).where(eq(documentUploads.id, documentId));
}

export async function deleteUpload(db, documentId) {
  await db.delete(documentUploads).where(eq(documentUploads.id, documentId));
}
