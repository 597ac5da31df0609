import { getUserKey } from '../middleware/limitRate.js';
import { createSearchQuerySchema, createSearchResultSchema } from '../schemas/map.js';

/** `search(context, { bounds, ...filters })` receives the query parameters of `filterShape`. */
export function createMapSearchRoute({ path, summary, filterShape, itemSchema, search }) {
  return {
    method: 'get',
    path,
    summary,
    access: 'user',
    request: { query: createSearchQuerySchema(filterShape) },
    rateLimits: [{ limit: 120, windowMs: 60_000, getKey: getUserKey }],
    response: { status: 200, schema: createSearchResultSchema(itemSchema) },
    handle: (context, { query: { south, west, north, east, ...filters } }) =>
      search(context, { bounds: { south, west, north, east }, ...filters }),
  };
}
