import { randomUUID } from 'node:crypto';
import {
  FILE_EXTENSIONS_BY_MIME,
  normalizeDocumentName,
} from '../../../../domain/documents/documents.js';
import { runTransaction } from '../../db/queries.js';
import { ApiError } from '../../errors.js';
import { documentResource } from '../../resources/documents.js';
import { findAuthor } from '../sync/authors.js';
import { assertNotDeleted, buildEntity, insertEntity } from '../sync/entities.js';
import { createFieldTimes } from '../sync/fieldMerge.js';
import { getCurrentInstant } from '../time.js';
import { authorizeVehicle } from '../vehicles/access.js';
import { assertVehicleWritable } from '../vehicles/planLimits.js';
import {
  assertSameVehicle,
  findDocument,
  getGuardingVehicleId,
  updateDocument,
} from './documents.js';
import { assertStorageAvailable } from './storageLimit.js';

/** Returns the document that an earlier upload of `id` stored, attached to `vehicleId` if given. */
function findReplayedUpload(context, user, { id, vehicleId, kind, recordId, fileName }) {
  const document = findDocument(context, id);
  if (!document) return null;
  const currentVehicleId = getGuardingVehicleId(document, user);
  if (currentVehicleId !== null) {
    authorizeVehicle(context, user, currentVehicleId, 'write');
    assertSameVehicle(currentVehicleId, vehicleId);
  }
  if (currentVehicleId !== null || vehicleId === null) return document;
  const access = authorizeVehicle(context, user, vehicleId, 'write');
  return updateDocument(context, access, { id, kind, recordId, fileName });
}

/** Returns the caller's access to the document's vehicle, or null when it has no vehicle. */
function authorizeUpload(context, user, document) {
  const { id, vehicleId } = document;
  assertNotDeleted(context, documentResource, id);
  const access = vehicleId && authorizeVehicle(context, user, vehicleId, 'write');
  if (access) assertVehicleWritable(context, access.vehicle);
  assertStorageAvailable(context, access ? access.vehicle.ownerId : user.id, document);
  return access;
}

/** Removes files that no row names. It needs no write to the database, which a full disk refuses. */
async function discardFiles({ fileStore }, { storagePath, thumbnailPath }) {
  await fileStore.remove(storagePath);
  if (thumbnailPath) await fileStore.remove(thumbnailPath);
}

/** Stores the file without its metadata, and its thumbnail. Returns their columns. */
async function storeFiles(context, { path, mime, size }) {
  const { fileProcessor, fileStore } = context;
  const prepared = await fileProcessor.prepareFile({ filePath: path, mime });
  if (!prepared) {
    throw new ApiError(
      415,
      'unreadable_file',
      `The ${mime} file is damaged or has too many pixels`,
    );
  }
  const { cleanedBytes, thumbnailBytes, pageCount } = prepared;
  const baseName = randomUUID();
  const storagePath = `${baseName}.${FILE_EXTENSIONS_BY_MIME[mime]}`;
  const thumbnailPath = thumbnailBytes && `${baseName}-thumbnail.jpg`;
  try {
    if (thumbnailPath) await fileStore.write(thumbnailPath, thumbnailBytes);
    if (cleanedBytes) await fileStore.write(storagePath, cleanedBytes);
    else await fileStore.move(path, storagePath);
  } catch (error) {
    await discardFiles(context, { storagePath, thumbnailPath });
    throw error;
  }
  return { mime, sizeBytes: cleanedBytes?.length ?? size, pageCount, storagePath, thumbnailPath };
}

function insertDocument(context, user, values) {
  // The vehicle or the caller's role may have changed while the file was being processed.
  const access = authorizeUpload(context, user, values);
  const author = access ? findAuthor(context, access, values.authorId) : user;
  const authorId = author?.id ?? null;
  const uploadedAt = getCurrentInstant(context);
  const entity = {
    ...buildEntity(context, documentResource, { ...values, authorId, uploadedAt }),
    // Any edit is newer than the uploaded values, even one made while the file was in transit.
    fieldTimes: createFieldTimes(0),
  };
  if (entity.vehicleId !== null) return insertEntity(context, documentResource, entity);
  documentResource.insertRow(context.database, { ...entity, revision: 0 });
  return entity;
}

/** Creates the document of the received `file`. Uploading the same `id` again stores nothing more. */
export async function storeUpload(context, user, { file, body }) {
  const values = {
    id: randomUUID(),
    vehicleId: null,
    recordId: null,
    fileName: normalizeDocumentName(file.originalname),
    ...body,
  };
  const replayedDocument = findReplayedUpload(context, user, values);
  if (replayedDocument) return replayedDocument;
  authorizeUpload(context, user, { ...values, sizeBytes: file.size });

  const storedFiles = await storeFiles(context, file);
  let document;
  try {
    document = runTransaction(
      context.database,
      () =>
        findReplayedUpload(context, user, values) ??
        insertDocument(context, user, { ...values, ...storedFiles }),
    );
    return document;
  } finally {
    if (document?.storagePath !== storedFiles.storagePath) await discardFiles(context, storedFiles);
  }
}
