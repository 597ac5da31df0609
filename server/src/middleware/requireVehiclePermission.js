import { authorizeVehicle } from '../services/vehicles/access.js';

/**
 * Sets `response.locals.access` to `{ user, vehicle, role }`, or refuses the request.
 * `getVehicleId` returns null for a request that addresses no vehicle; `access` is then null.
 */
export function requireVehiclePermission(context, { permission, getVehicleId }) {
  return (_request, response, next) => {
    const { locals } = response;
    const vehicleId = getVehicleId(context, locals);
    locals.access =
      vehicleId === null ? null : authorizeVehicle(context, locals.user, vehicleId, permission);
    next();
  };
}

/** The `access` of a route whose `:id` parameter is a vehicle's id. */
export function createVehicleParamAccess(permission) {
  return { permission, getVehicleId: (_context, { params }) => params.id };
}
