import { createStore } from 'zustand/vanilla';

import { updateReminderNotifications } from '../reminders/lifecycle';
import { recordLocations } from './monitoring';
import { confirmTrips, TripError } from './tripEdits';
import {
  dismissTripNotifications,
  getActionVehicleId,
  TRIP_NOTIFICATION_TYPE,
} from './tripNotifications';
import { getTrip } from './tripQueries';

/** Holds the trip that a notification asks to open, until the navigator is there to open it. */
export const requestedTripStore = createStore(() => ({ tripId: null }));

export async function handleLocations(runtime, locations) {
  const account = await runtime.getAccount();
  if (account) await recordLocations(account, locations);
  else await runtime.adapters.location.stopUpdates();
}

async function handleNotificationResponse(runtime, { actionId, data: { tripId } }) {
  const account = await runtime.getAccount();
  if (!account) return;
  if ((await getTrip(account, tripId))?.status !== 'pending') {
    await dismissTripNotifications(account, [tripId]);
    return;
  }

  const vehicleId = getActionVehicleId(actionId);
  if (vehicleId === null) {
    requestedTripStore.setState({ tripId });
    return;
  }
  try {
    await confirmTrips(account, [tripId], { vehicleId });
    // With the app closed, nothing else notices that the new odometer makes a reminder due.
    await updateReminderNotifications(account);
  } catch (error) {
    if (!(error instanceof TripError)) throw error;
    // The vehicle has gone since the notification was shown, so the user chooses another.
    requestedTripStore.setState({ tripId });
  }
}

/** Must run at module scope of the entry: the system starts both tasks with no component mounted. */
export function registerTripTasks(runtime) {
  const { location, notifications } = runtime.adapters;
  location.defineUpdatesTask((locations) => handleLocations(runtime, locations));
  notifications.addResponseListener(TRIP_NOTIFICATION_TYPE, (response) =>
    handleNotificationResponse(runtime, response),
  );
}
