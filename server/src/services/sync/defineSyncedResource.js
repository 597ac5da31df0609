import { z } from 'zod';
import { defineInsert, defineQuery, matchPlaceholder } from '../../db/queries.js';
import { pickSchemaFields } from '../../schemas/serialize.js';
import {
  authorIdSchema,
  editedAtSchema,
  idSchema,
  instantSchema,
  makeFieldsOptional,
} from '../../schemas/values.js';
import { defineChangesQuery } from './pagination.js';

/**
 * A kind of entity that belongs to a vehicle, is edited offline and appears in the change feed.
 * Each hook receives the context first and runs inside the write's transaction.
 *
 * @typedef {object} SyncedResourceDefinition
 * @property {string} name The name in the change feed, in camel case.
 * @property {object} table A Drizzle table with `createSyncedColumns()`.
 * @property {object} fields The zod shape of the fields that clients write.
 * @property {object} [defaults] The value of each field that a create may leave out.
 * @property {object} [readOnlyFields] The zod shape of the response's columns that the server sets.
 * @property {object} [derivedFields] The zod shape of the fields that follow from other entities.
 *   They change without a new revision, so the change feed omits them.
 * @property {Function} [deriveFields] `(context, row)` returns the values of `derivedFields`.
 * @property {Function} [completeFields] `(context, { fields, previous, author, access })` returns
 *   the fields to write, with those that follow from them. An insert has `author`, not `previous`.
 * @property {Function} [checkWrite] `(context, { entity, previous, access })` throws to refuse an
 *   insert, or a merge that changes a value. `entity` is the row as it would be stored.
 * @property {Function} [onDelete] `(context, row)`
 */

function createSchemas({ name, fields, defaults, readOnlyFields, derivedFields }) {
  const entitySchema = z.object({
    id: idSchema,
    vehicleId: idSchema,
    authorId: idSchema.nullable(),
    ...fields,
    ...readOnlyFields,
    createdAt: instantSchema,
    updatedAt: instantSchema,
  });
  return {
    schema: entitySchema
      .extend(makeFieldsOptional(derivedFields))
      .meta({ id: name[0].toUpperCase() + name.slice(1) }),
    serialize: (row) => pickSchemaFields(entitySchema, row),
    createSchema: z.strictObject({
      id: idSchema.optional(),
      vehicleId: idSchema,
      authorId: authorIdSchema,
      ...makeFieldsOptional(fields, Object.keys(defaults)),
      createdAt: instantSchema.optional(),
      editedAt: editedAtSchema,
    }),
    updateSchema: z.strictObject({
      ...makeFieldsOptional({ id: idSchema, ...fields }),
      editedAt: editedAtSchema,
    }),
  };
}

function defineQueries(table) {
  const matchesId = matchPlaceholder(table.id, 'id');
  const matchesVehicle = matchPlaceholder(table.vehicleId, 'vehicleId');
  return {
    rowQuery: defineQuery((database) => database.select().from(table).where(matchesId)),
    deleteQuery: defineQuery((database) => database.delete(table).where(matchesId)),
    changesQuery: defineChangesQuery(table, table.revision, matchesVehicle),
    insertRow: defineInsert(table),
  };
}

/** @param {SyncedResourceDefinition} definition */
export function defineSyncedResource(definition) {
  const resource = { defaults: {}, derivedFields: {}, ...definition };
  return { ...resource, ...createSchemas(resource), ...defineQueries(resource.table) };
}
