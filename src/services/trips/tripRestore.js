import { copyVehicleFields } from '../../../domain/trips/trips';
import { listRowsIn } from '../../db/rows';
import { tripDetails } from '../../db/schema/trips';
import { listVehicleRows } from '../../db/vehicles';
import { deriveId } from '../ids';
import { createConfirmedTrips, storeTripDetails } from './tripStore';

/** Adds exported `trips` that the user does not have as confirmed ones. Resolves to their ids. */
export async function restoreTrips(editor, trips) {
  const vehicles = await listVehicleRows(editor.db);
  const newTrips = trips.map((trip) => ({
    ...trip,
    ...copyVehicleFields(vehicles.find(({ id }) => id === trip.vehicleId)),
    // The same archive restored on two phones gives one trip.
    id: deriveId('trip', editor.userId, trip.vehicleId, trip.startAt, trip.endAt),
  }));
  await createConfirmedTrips(editor, newTrips);
  return newTrips.map(({ id }) => id);
}

/** Sets the `{ id, purpose, destination }` of existing trips, keeping their routes. */
export async function setTripTexts({ db }, tripTexts) {
  const tripIds = tripTexts.map(({ id }) => id);
  const storedDetails = await listRowsIn(db, tripDetails, tripDetails.id, tripIds);
  const routesById = new Map(storedDetails.map(({ id, route }) => [id, route]));
  await storeTripDetails(
    db,
    tripTexts.map((texts) => ({ ...texts, route: routesById.get(texts.id) })),
  );
}
