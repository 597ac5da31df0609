import { createEntityEndpoints } from './entities';

const PATH = '/trips/summaries';

/** @param {import('./schema').components['schemas']['TripSummary']} summary */
export function fromApiTripSummary({ tripId, ...summary }) {
  return { id: tripId, ...summary };
}

export async function fetchOwnTripChanges(http, since) {
  return (await http.get(PATH, { params: { since } })).data;
}

const endpoints = createEntityEndpoints(PATH);

export const tripSummaryEndpoints = {
  create: (http, { id, ...body }) => endpoints.create(http, { tripId: id, ...body }),
  update: (http, id, body) => endpoints.create(http, { tripId: id, ...body }),
  remove: endpoints.remove,
};
