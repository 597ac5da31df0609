import { readdir, stat } from 'node:fs/promises';
import { and, eq, isNull, lt } from 'drizzle-orm';
import { DAY_MS, toIsoTime } from '../../../../domain/dates.js';
import { runTransaction } from '../../db/queries.js';
import { documents } from '../../db/schema/documents.js';
import { purgeDeletedFiles, scheduleFileDeletion } from '../fileDeletions.js';

export const UNATTACHED_LIFETIME_MS = DAY_MS;

export function scheduleDocumentFileDeletion(context, { storagePath, thumbnailPath }) {
  scheduleFileDeletion(context, storagePath);
  if (thumbnailPath) scheduleFileDeletion(context, thumbnailPath);
}

/** Deletes the documents that match `condition`, without tombstones. Call in a transaction. */
export function deleteDocumentsWhere(context, condition) {
  const rows = context.database.delete(documents).where(condition).returning().all();
  for (const row of rows) scheduleDocumentFileDeletion(context, row);
}

export function deleteVehicleDocuments(context, vehicleId) {
  deleteDocumentsWhere(context, eq(documents.vehicleId, vehicleId));
}

export function deleteUnattachedDocuments(context, userId) {
  deleteDocumentsWhere(context, and(isNull(documents.vehicleId), eq(documents.authorId, userId)));
}

/** Removes what a crash during an upload left behind. */
async function removeOrphanedFiles({ database, fileStore }, cutoffMs) {
  const fileNames = await readdir(fileStore.directory);
  const { storagePath, thumbnailPath } = documents;
  const usedNames = new Set(
    database.select({ storagePath, thumbnailPath }).from(documents).values().flat(),
  );
  for (const fileName of fileNames.filter((name) => !usedNames.has(name))) {
    // An upload in progress may remove its file at any moment.
    const fileStatus = await stat(fileStore.getPath(fileName)).catch(() => null);
    if (fileStatus?.isFile() && fileStatus.mtimeMs < cutoffMs) await fileStore.remove(fileName);
  }
}

export async function deleteExpiredUploads(context) {
  const cutoffMs = context.clock.now() - UNATTACHED_LIFETIME_MS;
  const isExpired = and(isNull(documents.vehicleId), lt(documents.uploadedAt, toIsoTime(cutoffMs)));
  runTransaction(context.database, () => deleteDocumentsWhere(context, isExpired));
  await purgeDeletedFiles(context);
  await removeOrphanedFiles(context, cutoffMs);
}
