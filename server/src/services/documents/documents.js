import { eq } from 'drizzle-orm';
import { runTransaction } from '../../db/queries.js';
import { documents } from '../../db/schema/documents.js';
import { createFieldError, createForbiddenError } from '../../errors.js';
import { documentResource } from '../../resources/documents.js';
import { purgeDeletedFiles } from '../fileDeletions.js';
import { deleteEntity, findEntity, getEntity, updateEntity } from '../sync/entities.js';
import { allocateRevision } from '../sync/revisions.js';
import { assertVehicleWritable } from '../vehicles/planLimits.js';
import { deleteDocumentsWhere } from './cleanup.js';
import { assertStorageAvailable } from './storageLimit.js';

export const findDocument = (context, id) => findEntity(context, documentResource, id);
export const getDocument = (context, id) => getEntity(context, documentResource, id);

/** Returns the vehicle whose roles guard `document`. One without a vehicle admits only its author. */
export function getGuardingVehicleId(document, user) {
  if (document.vehicleId === null && document.authorId !== user.id) {
    throw createForbiddenError(`document ${document.id} is another user's upload`);
  }
  return document.vehicleId;
}

/** Refuses a request that would move a document to the vehicle `requestedId`. */
export function assertSameVehicle(currentId, requestedId) {
  if (requestedId && requestedId !== currentId) {
    throw createFieldError('vehicleId', `Cannot change from ${currentId} to ${requestedId}`);
  }
}

function attachDocument(context, document, vehicle) {
  assertVehicleWritable(context, vehicle);
  assertStorageAvailable(context, vehicle.ownerId, document);
  const values = { vehicleId: vehicle.id, revision: allocateRevision(context, vehicle.id) };
  context.database.update(documents).set(values).where(eq(documents.id, document.id)).run();
}

/** Merges `fields` into the document, and attaches it to the vehicle of `access` if it has none. */
export function updateDocument(context, access, { id, vehicleId, ...fields }) {
  if (access === null) throw createFieldError('vehicleId', 'Required for an unattached document');
  assertSameVehicle(access.vehicle.id, vehicleId);
  return runTransaction(context.database, () => {
    const document = getDocument(context, id);
    if (document.vehicleId === null) attachDocument(context, document, access.vehicle);
    return updateEntity(context, documentResource, access, { id, ...fields });
  });
}

/** `access` is null for an unattached or unknown document. */
export async function deleteDocument(context, access, id) {
  if (access) deleteEntity(context, documentResource, access, id);
  else runTransaction(context.database, () => deleteDocumentsWhere(context, eq(documents.id, id)));
  await purgeDeletedFiles(context);
}
