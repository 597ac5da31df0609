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

export async function deleteExpiredUploads(context) {
  const cutoffMs = context.clock.now() - UNATTACHED_LIFETIME_MS;
  const isExpired = and(isNull(documents.vehicleId), lt(documents.uploadedAt, toIsoTime(cutoffMs)));
  runTransaction(context.database, () => deleteDocumentsWhere(context, isExpired));
  await purgeDeletedFiles(context);
}
