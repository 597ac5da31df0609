import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState, Linking, Platform } from 'react-native';

import { colors } from '../constants/theme';

const UPDATES_TASK_NAME = 'kilomark-location-updates';
const MAX_CACHED_POSITION_AGE_MS = 120_000;
const POSITION_TIMEOUT_MS = 15_000;

// Expo resolves a background request as denied if the foreground prompt is still closing on iOS.
const PROMPT_DISMISSAL_MS = 700;

/** docs/trips.md gives the reason for each value. `timeInterval` applies to Android only. */
const UPDATE_OPTIONS_BY_MODE = {
  parked: {
    accuracy: Location.Accuracy.Balanced,
    timeInterval: 15_000,
    distanceInterval: Platform.select({ android: 50, default: 0 }),
    deferredUpdatesInterval: 0,
  },
  driving: {
    accuracy: Location.Accuracy.High,
    timeInterval: 2000,
    distanceInterval: 0,
    deferredUpdatesInterval: 10_000,
  },
};

const FOREGROUND_SERVICE = {
  notificationTitle: 'Kilomark is ready to record your trips',
  notificationBody: 'Routes stay on this phone.',
  notificationColor: colors.primary,
  killServiceOnDestroy: false,
};

/** Expo has no timeout of its own, and indoors a fix may never come. */
function requestPosition() {
  return new Promise((resolve, reject) => {
    const timeoutError = new Error(`No position within ${POSITION_TIMEOUT_MS} ms`);
    const timer = setTimeout(() => reject(timeoutError), POSITION_TIMEOUT_MS);
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

async function getCurrentPosition() {
  try {
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_CACHED_POSITION_AGE_MS })) ??
      (await requestPosition());
    return { lat: coords.latitude, lng: coords.longitude };
  } catch {
    // Both calls reject without the permission, with location services off, or without a fix.
    return null;
  }
}

/** Returns `{ foreground, background, isPrecise, areServicesEnabled }`. */
async function getAccess() {
  const [foreground, background, areServicesEnabled] = await Promise.all([
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
    Location.hasServicesEnabledAsync(),
  ]);
  return {
    foreground: foreground.status,
    background: background.status,
    isPrecise: foreground.ios?.accuracy === 'full' || foreground.android?.accuracy === 'fine',
    areServicesEnabled,
  };
}

async function requestBackgroundPermission() {
  if (Platform.OS === 'ios') {
    await new Promise((resolve) => setTimeout(resolve, PROMPT_DISMISSAL_MS));
  }
  return (await Location.requestBackgroundPermissionsAsync()).status;
}

/** Must run at module scope of the entry: Expo unregisters a task that fires while undefined. */
function defineUpdatesTask(handleLocations) {
  TaskManager.defineTask(UPDATES_TASK_NAME, async ({ data, error }) => {
    // An error means no fix for now or a revoked permission, which is checked when the app opens.
    if (!error) await handleLocations(data.locations);
  });
}

/** Starts the updates, or changes their `mode` ('parked' or 'driving'). */
function startUpdates(mode) {
  return Location.startLocationUpdatesAsync(UPDATES_TASK_NAME, {
    ...UPDATE_OPTIONS_BY_MODE[mode],
    activityType: Location.ActivityType.AutomotiveNavigation,
    // The native default is true, and paused updates never resume.
    pausesUpdatesAutomatically: false,
    // Android rejects this option in the background, where omitting it leaves the service running.
    ...(AppState.currentState === 'active' && { foregroundService: FOREGROUND_SERVICE }),
  });
}

const hasStartedUpdates = () => Location.hasStartedLocationUpdatesAsync(UPDATES_TASK_NAME);

async function stopUpdates() {
  if (await hasStartedUpdates()) await Location.stopLocationUpdatesAsync(UPDATES_TASK_NAME);
}

/** A permission is 'granted', 'denied' or 'undetermined'. */
export function createLocationAdapter() {
  return {
    getForegroundPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
    requestForegroundPermission: async () =>
      (await Location.requestForegroundPermissionsAsync()).status,
    requestBackgroundPermission,
    getAccess,
    getCurrentPosition,
    openSettings: () => Linking.openSettings(),
    defineUpdatesTask,
    startUpdates,
    hasStartedUpdates,
    stopUpdates,
  };
}
