import { fuelSchema, stationSchema } from '../schemas/map.js';
import { createMapSearchRoute } from './mapSearchRoute.js';

export const stationRoutes = [
  createMapSearchRoute({
    path: '/stations',
    summary: 'List the fuel stations in a bounding box, closest to its centre first',
    filterShape: { fuel: fuelSchema.optional() },
    itemSchema: stationSchema,
    search: ({ mapFeeds }, criteria) => mapFeeds.searchStations(criteria),
  }),
];
