import {
  addLocations,
  advanceClock,
  INITIAL_DETECTOR_STATE,
  isManual,
  needsAccurateFixes,
  startManualTrip,
  stopTrip,
} from '../../../domain/trips/detector';
import { allowsManualTrip, findAccessProblem } from '../../../domain/trips/locationAccess';
import { getLocalValue, setLocalValue } from '../../db/localValues';
import { getUser } from '../profile';
import { getDetectorState, runDetector } from './recorder';
import { announcePendingTrips } from './tripNotifications';

// Decides when the phone's location updates run, and feeds them to the recorder.

const STATUS_KEY = 'tripMonitoringStatus';

/**
 * As of the last check: `accessProblem` is that of `findAccessProblem`; `canAsk` means that a
 * prompt, not Settings, can solve it; `wasInterrupted` that the system had stopped the updates.
 */
const INITIAL_STATUS = {
  accessProblem: null,
  canAsk: true,
  notificationPermission: 'granted',
  isUpdating: false,
  wasInterrupted: false,
};

export async function getMonitoringStatus({ db }) {
  return (await getLocalValue(db, STATUS_KEY)) ?? INITIAL_STATUS;
}

function updateStatus(account, changes) {
  return account.database.write(async (db) => {
    const status = await getMonitoringStatus({ db });
    const isChanged = Object.keys(changes).some((name) => changes[name] !== status[name]);
    if (isChanged) await setLocalValue(db, STATUS_KEY, { ...status, ...changes });
  });
}

/** Returns 'driving', 'parked', or null when no location update should run. */
async function getUpdateMode(account) {
  const state = await getDetectorState(account.db);
  const { accessProblem } = await getMonitoringStatus(account);
  if (isManual(state) && allowsManualTrip(accessProblem)) return 'driving';
  if (accessProblem !== null || !(await getUser(account)).autoTrips) return null;
  return needsAccurateFixes(state) ? 'driving' : 'parked';
}

/** Stops the updates, keeping an open trip as a pending one, and forgets the last position. */
export async function stopMonitoring(account) {
  await account.adapters.location.stopUpdates();
  await runDetector(account, (state) => ({ ...stopTrip(state), state: INITIAL_DETECTOR_STATE }));
  await updateStatus(account, { isUpdating: false });
}

async function applyUpdateMode(account) {
  const mode = await getUpdateMode(account);
  if (mode === null) {
    await stopMonitoring(account);
    await announcePendingTrips(account);
  } else {
    await account.adapters.location.startUpdates(mode);
    await updateStatus(account, { isUpdating: true });
  }
}

async function runTransition(account, transition) {
  const { previousState, state, trips } = await runDetector(account, transition);
  if (trips.length > 0) await announcePendingTrips(account);
  const changesMode =
    needsAccurateFixes(state) !== needsAccurateFixes(previousState) ||
    isManual(state) !== isManual(previousState);
  if (changesMode) await applyUpdateMode(account);
  return trips;
}

export async function recordLocations(account, locations) {
  if ((await getUpdateMode(account)) === null) await applyUpdateMode(account);
  else await runTransition(account, (state) => addLocations(state, locations));
}

/** Ends a trip after which the phone delivered no more fixes. */
export async function endIdleTrip(account) {
  await runTransition(account, (state) => advanceClock(state, account.adapters.clock.now()));
}

async function checkAccess(account) {
  const { location, notifications } = account.adapters;
  const { isUpdating, wasInterrupted } = await getMonitoringStatus(account);
  const access = await location.getAccess();
  const accessProblem = findAccessProblem(access);
  const promptedPermission = { permission: access.foreground, background: access.background };
  await updateStatus(account, {
    accessProblem,
    canAsk: promptedPermission[accessProblem] === 'undetermined',
    notificationPermission: await notifications.getPermission(),
    wasInterrupted: wasInterrupted || (isUpdating && !(await location.hasStartedUpdates())),
  });
  return accessProblem;
}

/**
 * Brings the updates in line with the setting and the permissions. It runs whenever the app opens,
 * which is also the only time that Android lets its foreground service start.
 */
export async function refreshMonitoring(account) {
  await checkAccess(account);
  await endIdleTrip(account);
  await applyUpdateMode(account);
  await announcePendingTrips(account);
}

export function dismissInterruption(account) {
  return updateStatus(account, { wasInterrupted: false });
}

/** Starts a trip by hand. Resolves to the access problem that prevents it, or null. */
export async function startTripByHand(account) {
  const { clock, location } = account.adapters;
  await location.requestForegroundPermission();
  const accessProblem = await checkAccess(account);
  if (!allowsManualTrip(accessProblem)) return accessProblem;
  await runTransition(account, (state) => startManualTrip(state, clock.now()));
  return null;
}

/** Ends the open trip. Resolves to false when it was too short to keep. */
export async function stopTripByHand(account) {
  return (await runTransition(account, stopTrip)).length > 0;
}
