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

const LOST_VEHICLE_CODES = ['forbidden', 'vehicle_deleted'];

/** A trip whose vehicle the user has lost is sent detached, since it counts for their allowance. */
async function createTripSummary(http, summary) {
  const { id, vehicleName, vehiclePlate, vehicleType, vehicleFuelType, fiscalPower, ...fields } =
    summary;
  const body = { tripId: id, ...fields };
  if (body.vehicleId !== null) {
    try {
      return await endpoints.create(http, body);
    } catch (error) {
      if (!LOST_VEHICLE_CODES.includes(error.code)) throw error;
    }
  }
  const formerVehicle = { vehicleName, vehiclePlate, vehicleType, vehicleFuelType, fiscalPower };
  return endpoints.create(http, { ...body, vehicleId: null, formerVehicle });
}

export const tripSummaryEndpoints = { ...endpoints, create: createTripSummary };
