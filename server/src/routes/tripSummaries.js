import { z } from 'zod';
import { changeFeedQuerySchema, createChangeFeedSchema } from '../schemas/changeFeed.js';
import { tripSummaryInputSchema, tripSummarySchema } from '../schemas/trips.js';
import { idSchema } from '../schemas/values.js';
import {
  getOwnTripChanges,
  serializeTripSummary,
  tripSummaryResource,
} from '../services/trips/tripFeeds.js';
import {
  deleteTripSummary,
  findAffectedVehicleId,
  saveTripSummary,
} from '../services/trips/tripSummaries.js';

export const tripSummaryRoutes = [
  {
    method: 'post',
    path: '/trips/summaries',
    summary: "Create or replace the caller's summary of a confirmed trip",
    access: {
      permission: 'write',
      getVehicleId: (context, { user, body }) => findAffectedVehicleId(context, user, body),
    },
    request: { body: tripSummaryInputSchema },
    response: { status: 201, schema: tripSummarySchema },
    handle: (context, { user, access, body }) =>
      serializeTripSummary(saveTripSummary(context, { user, vehicle: access?.vehicle }, body)),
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
    request: { params: z.object({ tripId: idSchema }) },
    response: { status: 204 },
    handle: (context, { user, params }) => deleteTripSummary(context, user, params.tripId),
  },
];
