import { createEntityEndpoints } from './entities';

/** @typedef {import('./schema').components['schemas']['Vehicle']} Vehicle */

/** @returns {Promise<{ items: Vehicle[], epoch: string, serverTime: string, tripRevision: number }>} */
export async function fetchVehicles(http) {
  return (await http.get('/vehicles')).data;
}

export async function fetchVehicleChanges(http, vehicleId, since) {
  return (await http.get(`/vehicles/${vehicleId}/changes`, { params: { since } })).data;
}

const endpoints = createEntityEndpoints('/vehicles');

export const vehicleEndpoints = {
  ...endpoints,
  create: (http, { initialOdometer, ...body }) =>
    endpoints.create(http, { ...body, odometer: initialOdometer }),
};
