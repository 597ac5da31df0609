import { createEntityEndpoints } from './entities';

/** The batch requests return `{ id, status, data, error }` for each item, in request order. */
export const recordEndpoints = {
  ...createEntityEndpoints('/records'),
  createMany: async (http, items) => (await http.post('/records/batch', { items })).data.items,
  removeMany: async (http, ids) => (await http.post('/records/batch-delete', { ids })).data.items,
};
