import { createFormatter } from '../../../domain/formatting/createFormatter';
import { joinDetails } from '../../../domain/formatting/records';
import { getShortVehicleName, QUICK_VEHICLE_COUNT } from '../../../domain/trips/suggestions';
import { listUnannouncedTripIds, updatePendingTrip } from '../../db/trips';
import { formatTripDistance, formatTripEnds, formatTripTimes } from '../../formatting/trips';
import { getUser } from '../profile';
import { listVehicles } from '../vehicles';
import { getTrip, listUsedVehicleIds, rankWritableVehicles } from './tripQueries';

export const TRIP_NOTIFICATION_TYPE = 'trip';

const VEHICLE_ACTION_PREFIX = 'vehicle:';
const OTHER_ACTION = { id: 'other', title: 'Other…', opensApp: true };

const getNotificationId = (tripId) => `trip-${tripId}`;

/** Returns the vehicle that a notification's action names, or null. */
export function getActionVehicleId(actionId) {
  return actionId?.startsWith(VEHICLE_ACTION_PREFIX)
    ? actionId.slice(VEHICLE_ACTION_PREFIX.length)
    : null;
}

function createNotification(trip, rankedVehicles, formatter) {
  const vehicleActions = rankedVehicles.slice(0, QUICK_VEHICLE_COUNT).map((vehicle) => ({
    id: VEHICLE_ACTION_PREFIX + vehicle.id,
    title: getShortVehicleName(vehicle, rankedVehicles),
  }));
  const hasVehicle = vehicleActions.length > 0;
  const subject = trip.category === 'business' ? 'Business trip' : 'Trip';
  const summary = joinDetails(formatTripEnds(trip), formatTripTimes(trip, formatter));
  const prompt = hasVehicle ? 'Which vehicle did you drive?' : 'Add a vehicle to log this trip.';
  return {
    id: getNotificationId(trip.id),
    channel: 'trips',
    title: `${subject} recorded: ${formatTripDistance(trip.distanceKm, formatter)}`,
    body: `${summary}\n${prompt}`,
    data: { type: TRIP_NOTIFICATION_TYPE, tripId: trip.id },
    actions: hasVehicle ? [...vehicleActions, OTHER_ACTION] : [],
  };
}

/** Presents one notification for each pending trip that has had none. */
export async function announcePendingTrips(account) {
  // Marking comes first, so that two concurrent calls cannot both announce a trip.
  const tripIds = await account.database.write(async (db) => {
    const ids = await listUnannouncedTripIds(db);
    for (const id of ids) await updatePendingTrip(db, id, { isAnnounced: true });
    return ids;
  });
  const { locale, notifications } = account.adapters;
  if (tripIds.length === 0 || (await notifications.getPermission()) !== 'granted') return;

  const formatter = createFormatter(locale.getLocale().languageTag, await getUser(account));
  const vehicles = rankWritableVehicles(
    await listVehicles(account),
    await listUsedVehicleIds(account),
  );
  for (const tripId of tripIds) {
    const trip = await getTrip(account, tripId);
    if (trip) await notifications.present(createNotification(trip, vehicles, formatter));
  }
}

export async function dismissTripNotifications({ adapters }, tripIds) {
  await Promise.all(tripIds.map((id) => adapters.notifications.dismiss(getNotificationId(id))));
}
