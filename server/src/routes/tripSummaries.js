import { z } from 'zod';
import { changeFeedQuerySchema, createChangeFeedSchema } from '../schemas/changeFeed.js';
import {
  tripSummaryInputSchema,
  tripSummarySchema,
  tripSummaryUpdateSchema,
} from '../schemas/trips.js';
import { idSchema } from '../schemas/values.js';
import {
  getOwnTripChanges,
  serializeTripSummary,
  tripSummaryResource,
} from '../services/trips/tripFeeds.js';
import {
  deleteTripSummary,
  findAffectedVehicleId,
  prepareTripCreate,
  prepareTripUpdate,
  saveTripSummary,
} from '../services/trips/tripSummaries.js';

const tripParamsSchema = z.object({ tripId: idSchema });

/** Returns the `access` and `handle` of a route that saves `prepareWrite(context, locals)`. */
function createSaveBehavior(prepareWrite) {
  return {
    access: {
      permission: 'write',
      getVehicleId: (context, locals) => findAffectedVehicleId(prepareWrite(context, locals)),
    },
    handle(context, locals) {
      const write = prepareWrite(context, locals);
      return serializeTripSummary(saveTripSummary(context, write, locals.access?.vehicle));
    },
  };
}

export const tripSummaryRoutes = [
  {
    method: 'post',
    path: '/trips/summaries',
    summary: "Create the caller's summary of a confirmed trip, or merge the fields when it exists",
    request: { body: tripSummaryInputSchema },
    response: { status: 201, schema: tripSummarySchema },
    ...createSaveBehavior((context, { user, body }) => prepareTripCreate(context, user, body)),
  },
  {
    method: 'patch',
    path: '/trips/summaries/:tripId',
    summary: "Change fields of the caller's summary of a trip",
    request: { params: tripParamsSchema, body: tripSummaryUpdateSchema },
    response: { status: 200, schema: tripSummarySchema },
    ...createSaveBehavior((context, { user, params, body }) =>
      prepareTripUpdate(context, user, params.tripId, body),
    ),
  },
  {
    method: 'get',
    path: '/trips/summaries',
    summary: "Page through the changes to the caller's own summaries after a revision",
    access: 'user',
    request: { query: changeFeedQuerySchema },
    response: { status: 200, schema: createChangeFeedSchema([tripSummaryResource]) },
    handle: (context, { user, query }) => getOwnTripChanges(context, user, query.since),
  },
  {
    method: 'delete',
    path: '/trips/summaries/:tripId',
    summary: "Delete the caller's summary of a trip; idempotent",
    access: 'user',
    request: { params: tripParamsSchema },
    response: { status: 204 },
    handle: (context, { user, params }) => deleteTripSummary(context, user, params.tripId),
  },
];
