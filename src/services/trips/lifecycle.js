import { LOGBOOK_TOPIC } from '../../db/openDatabase';
import { getUser } from '../profile';
import { requestedTripStore } from './backgroundTasks';
import { endIdleTrip, refreshMonitoring, stopMonitoring } from './monitoring';
import { dismissTripNotifications } from './tripNotifications';
import { listPendingTrips } from './tripQueries';

const IDLE_CHECK_INTERVAL_MS = 30_000;

function openRequestedTrips(navigate) {
  function openTrip({ tripId }) {
    if (tripId === null) return;
    requestedTripStore.setState({ tripId: null });
    navigate('Trip', { tripId });
  }
  openTrip(requestedTripStore.getState());
  return requestedTripStore.subscribe(openTrip);
}

/** Starts the trip work of an open app, and returns its stop function. Recording outlives it. */
export function startTripMonitoring(account, { navigate }) {
  // A failure is retried at the next foreground or interval, and must not reject unobserved.
  const runTask = (task) => task(account).catch(console.error);

  // The setting can also change on another phone, and arrive with a sync.
  let appliedAutoTrips = null;
  async function applySetting() {
    const { autoTrips } = await getUser(account);
    if (autoTrips === appliedAutoTrips) return;
    appliedAutoTrips = autoTrips;
    await refreshMonitoring(account);
  }

  runTask(applySetting);
  const intervalId = setInterval(() => runTask(endIdleTrip), IDLE_CHECK_INTERVAL_MS);
  const stopFunctions = [
    () => clearInterval(intervalId),
    account.database.subscribe((topic) => topic === LOGBOOK_TOPIC && runTask(applySetting)),
    account.adapters.appState.subscribeToForeground(() => runTask(refreshMonitoring)),
    openRequestedTrips(navigate),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}

export async function stopTripRecording(account) {
  await stopMonitoring(account);
  const tripIds = (await listPendingTrips(account)).map(({ id }) => id);
  await dismissTripNotifications(account, tripIds);
}
