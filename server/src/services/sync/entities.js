import { randomUUID } from 'node:crypto';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { toIsoTime } from '../../../../domain/dates.js';
import { canDeleteEntity } from '../../../../domain/roles.js';
import { matchPlaceholder, runTransaction } from '../../db/queries.js';
import { createDeletedError, createForbiddenError, createNotFoundError } from '../../errors.js';
import { capClientTimeMs } from '../time.js';
import { assertVehicleWritable } from '../vehicles/planLimits.js';
import { findAuthor } from './authors.js';
import { createFieldTimes, getLatestFieldInstant, mergeFields } from './fieldMerge.js';
import { addTombstone, allocateRevision, hasTombstone } from './revisions.js';

// `resource` is the result of defineSyncedResource, and `access` that of authorizeVehicle.
// On the insert path, no object literal starts with a spread and then adds keys: V8 in Node 20
// builds a new hidden class for each such object, which multiplies an import's time and memory.

export function findEntity({ database }, resource, id) {
  return resource.rowQuery(database).get({ id });
}

export function assertNotDeleted(context, resource, id) {
  if (hasTombstone(context, resource.name, id)) throw createDeletedError(resource.name, id);
}

export function getEntity(context, resource, id) {
  const row = findEntity(context, resource, id);
  if (row) return row;
  assertNotDeleted(context, resource, id);
  throw createNotFoundError(resource.name, id);
}

/** Returns `row` as the resource's own routes do, with its derived fields. */
export function serializeEntity(context, resource, row) {
  return Object.assign(resource.serialize(row), resource.deriveFields?.(context, row));
}

/** Builds a new row from a create's input, without its revision. */
export function buildEntity(context, resource, { id, createdAt, editedAt, ...values }) {
  const editedAtMs = capClientTimeMs(context, editedAt);
  return {
    id: id ?? randomUUID(),
    createdAt: toIsoTime(capClientTimeMs(context, createdAt)),
    updatedAt: toIsoTime(editedAtMs),
    fieldTimes: createFieldTimes(editedAtMs),
    ...resource.defaults,
    ...values,
  };
}

/** Inserts and publishes the result of `buildEntity`, without checks. Call in a transaction. */
export function insertEntity(context, resource, entity) {
  const row = { revision: allocateRevision(context, entity.vehicleId), ...entity };
  resource.insertRow(context.database, row);
  return row;
}

function completeFields(context, resource, write) {
  return resource.completeFields?.(context, write) ?? write.fields;
}

function checkWrite(context, resource, write) {
  assertVehicleWritable(context, write.access.vehicle);
  resource.checkWrite?.(context, write);
}

/** Stores the result of `mergeFields`, without checks. Call in a transaction. */
export function applyMerge(context, { table }, row, { changes, fieldTimes, hasChanges }) {
  const values = { ...changes, fieldTimes };
  // Clients see `updatedAt`, so it changes only together with the revision.
  if (hasChanges) {
    values.updatedAt = getLatestFieldInstant(fieldTimes);
    values.revision = allocateRevision(context, row.vehicleId);
  }
  context.database.update(table).set(values).where(eq(table.id, row.id)).run();
  return { ...row, ...values };
}

function mergeEntity(context, resource, access, previous, { editedAt, ...inputFields }) {
  if (previous.vehicleId !== access.vehicle.id) {
    throw createForbiddenError(`${resource.name} ${previous.id} belongs to another vehicle`);
  }
  const fields = completeFields(context, resource, { fields: inputFields, previous, access });
  const merge = mergeFields(previous, fields, capClientTimeMs(context, editedAt));
  if (merge.hasChanges) {
    checkWrite(context, resource, { entity: { ...previous, ...merge.changes }, previous, access });
  }
  return applyMerge(context, resource, previous, merge);
}

/** Inserts an entity, or merges the fields when its id exists, so that a replay changes nothing. */
export function createEntity(context, resource, access, input) {
  const { id = randomUUID(), vehicleId, authorId, createdAt, editedAt, ...fields } = input;
  return runTransaction(context.database, () => {
    const previous = findEntity(context, resource, id);
    if (previous) return mergeEntity(context, resource, access, previous, { ...fields, editedAt });

    assertNotDeleted(context, resource, id);
    const author = findAuthor(context, access, authorId);
    const entity = buildEntity(context, resource, {
      id,
      vehicleId: access.vehicle.id,
      authorId: author?.id ?? null,
      createdAt,
      editedAt,
      ...completeFields(context, resource, { fields, author, access }),
    });
    checkWrite(context, resource, { entity, access });
    return insertEntity(context, resource, entity);
  });
}

export function updateEntity(context, resource, access, { id, ...input }) {
  return runTransaction(context.database, () =>
    mergeEntity(context, resource, access, getEntity(context, resource, id), input),
  );
}

/** Deletes `row` and leaves its tombstone, without checks. Call in a transaction. */
function removeEntity(context, resource, row) {
  resource.deleteQuery(context.database).run({ id: row.id });
  addTombstone(context, { resource: resource.name, id: row.id, vehicleId: row.vehicleId });
  resource.onDelete?.(context, row);
}

/** Plan limits never block a delete. */
export function deleteEntity(context, resource, { user, role }, id) {
  runTransaction(context.database, () => {
    const row = getEntity(context, resource, id);
    if (!canDeleteEntity({ role, userId: user.id, authorId: row.authorId })) {
      throw createForbiddenError(`Role '${role}' cannot delete another member's ${resource.name}`);
    }
    removeEntity(context, resource, row);
  });
}

/** Gives a new revision to each entity of `authorId`, after a change to the author's account. */
export function republishAuthoredEntities(context, { table }, authorId) {
  const { database } = context;
  const rows = database
    .select({ id: table.id, vehicleId: table.vehicleId })
    .from(table)
    .where(and(eq(table.authorId, authorId), isNotNull(table.vehicleId)))
    .all();
  const updateQuery = database
    .update(table)
    .set({ revision: sql.placeholder('revision') })
    .where(matchPlaceholder(table.id, 'id'))
    .prepare();
  for (const { id, vehicleId } of rows) {
    updateQuery.run({ id, revision: allocateRevision(context, vehicleId) });
  }
}
