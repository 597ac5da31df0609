import { getEpoch } from '../db/epoch.js';
import { createVehicleParamAccess } from '../middleware/requireVehiclePermission.js';
import { syncedResources } from '../resources/index.js';
import { changeFeedQuerySchema, createChangeFeedSchema } from '../schemas/changeFeed.js';
import { idParamsSchema } from '../schemas/values.js';
import {
  vehicleCreateSchema,
  vehicleListSchema,
  vehicleSchema,
  vehicleUpdateSchema,
} from '../schemas/vehicles.js';
import { activateInvitations } from '../services/sharing/membershipStatus.js';
import { getVehicleChanges } from '../services/sync/changeFeed.js';
import { getCurrentInstant } from '../services/time.js';
import { tripSummaryResource } from '../services/trips/tripFeeds.js';
import { findVehicle, listVehicleAccess } from '../services/vehicles/access.js';
import { serializeVehicle } from '../services/vehicles/serializeVehicle.js';
import { createVehicle, deleteVehicle, updateVehicle } from '../services/vehicles/vehicles.js';
import { getUpdateFields } from './syncedRoutes.js';

const findExistingId = (context, id) => (id && findVehicle(context, id) ? id : null);

export const vehicleRoutes = [
  {
    method: 'get',
    path: '/vehicles',
    summary: 'List the vehicles that the caller can access, with the cursors of a pull',
    access: 'user',
    response: { status: 200, schema: vehicleListSchema },
    handle(context, { user }) {
      activateInvitations(context, user);
      return {
        items: listVehicleAccess(context, user).map((access) => serializeVehicle(context, access)),
        epoch: getEpoch(context.database),
        serverTime: getCurrentInstant(context),
        tripRevision: user.tripRevision,
      };
    },
  },
  {
    method: 'post',
    path: '/vehicles',
    summary: 'Create a vehicle, or merge the fields when the id exists',
    access: {
      permission: 'manage',
      getVehicleId: (context, { body }) => findExistingId(context, body.id),
    },
    request: { body: vehicleCreateSchema },
    response: { status: 201, schema: vehicleSchema },
    handle: (context, { user, body }) =>
      serializeVehicle(context, { vehicle: createVehicle(context, user, body), role: 'owner' }),
  },
  {
    method: 'get',
    path: '/vehicles/:id',
    summary: 'Get a vehicle',
    access: createVehicleParamAccess('read'),
    request: { params: idParamsSchema },
    response: { status: 200, schema: vehicleSchema },
    handle: (context, { access }) => serializeVehicle(context, access),
  },
  {
    method: 'patch',
    path: '/vehicles/:id',
    summary: 'Merge fields into a vehicle',
    access: createVehicleParamAccess('manage'),
    request: { params: idParamsSchema, body: vehicleUpdateSchema },
    response: { status: 200, schema: vehicleSchema },
    handle(context, { access, params, body }) {
      const vehicle = updateVehicle(context, access.vehicle, getUpdateFields(params, body));
      return serializeVehicle(context, { ...access, vehicle });
    },
  },
  {
    method: 'delete',
    path: '/vehicles/:id',
    summary: 'Delete a vehicle with its records and files; idempotent',
    access: {
      permission: 'manage',
      getVehicleId: (context, { params }) => findExistingId(context, params.id),
    },
    request: { params: idParamsSchema },
    response: { status: 204 },
    handle: (context, { access }) => access && deleteVehicle(context, access.vehicle),
  },
  {
    method: 'get',
    path: '/vehicles/:id/changes',
    summary: "Page through a vehicle's changes after a revision",
    access: createVehicleParamAccess('read'),
    request: { params: idParamsSchema, query: changeFeedQuerySchema },
    response: {
      status: 200,
      schema: createChangeFeedSchema([...syncedResources, tripSummaryResource]),
    },
    handle: (context, { access, query }) => getVehicleChanges(context, access, query.since),
  },
];
