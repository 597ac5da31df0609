import { chargePointSchema, connectorTypeSchema } from '../schemas/map.js';
import { createMapSearchRoute } from './mapSearchRoute.js';

export const chargePointRoutes = [
  createMapSearchRoute({
    path: '/chargepoints',
    summary: 'List the charging sites in a bounding box, closest to its centre first',
    filterShape: { connector: connectorTypeSchema.optional() },
    itemSchema: chargePointSchema,
    search: ({ mapFeeds }, criteria) => mapFeeds.searchChargePoints(criteria),
  }),
];
