import { createFieldError } from '../errors.js';
import { idParamsSchema } from '../schemas/values.js';
import {
  createEntity,
  deleteEntity,
  findEntity,
  getEntity,
  serializeEntity,
  updateEntity,
} from '../services/sync/entities.js';

/** Returns a PATCH body without its optional `id`, which has to equal the path's. */
export function getUpdateFields(params, { id = params.id, ...fields }) {
  if (id !== params.id) throw createFieldError('id', `Expected ${params.id}, as in the path`);
  return fields;
}

/** The `access` of a route whose `:id` parameter is the id of an entity of `resource`. */
function createEntityAccess(resource, permission) {
  return {
    permission,
    getVehicleId: (context, { params }) => getEntity(context, resource, params.id).vehicleId,
  };
}

/** Returns the create, read, update and delete routes of a synced resource under `path`. */
export function createSyncedRoutes(path, resource) {
  const { name, schema } = resource;
  return [
    {
      method: 'post',
      path,
      summary: `Create a ${name}, or merge the fields when the id exists`,
      access: { permission: 'write', getVehicleId: (_context, { body }) => body.vehicleId },
      request: { body: resource.createSchema },
      response: { status: 201, schema },
      handle: (context, { access, body }) =>
        serializeEntity(context, resource, createEntity(context, resource, access, body)),
    },
    {
      method: 'get',
      path: `${path}/:id`,
      summary: `Get a ${name}`,
      access: createEntityAccess(resource, 'read'),
      request: { params: idParamsSchema },
      response: { status: 200, schema },
      handle: (context, { params }) =>
        serializeEntity(context, resource, getEntity(context, resource, params.id)),
    },
    {
      method: 'patch',
      path: `${path}/:id`,
      summary: `Merge fields into a ${name}`,
      access: createEntityAccess(resource, 'write'),
      request: { params: idParamsSchema, body: resource.updateSchema },
      response: { status: 200, schema },
      handle(context, { access, params, body }) {
        const input = { ...getUpdateFields(params, body), id: params.id };
        return serializeEntity(context, resource, updateEntity(context, resource, access, input));
      },
    },
    {
      method: 'delete',
      path: `${path}/:id`,
      summary: `Delete a ${name}; idempotent`,
      access: {
        permission: 'write',
        getVehicleId: (context, { params }) =>
          findEntity(context, resource, params.id)?.vehicleId ?? null,
      },
      request: { params: idParamsSchema },
      response: { status: 204 },
      handle: (context, { access, params }) =>
        access && deleteEntity(context, resource, access, params.id),
    },
  ];
}
