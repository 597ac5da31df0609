import { updateUser } from '../profile';
import { getMonitoringStatus, refreshMonitoring } from './monitoring';

/**
 * Stores the user's choice. Recording starts only once the permissions allow it, which may be when
 * the user returns from the system's Settings.
 */
export async function setAutoTrips(account, autoTrips) {
  await updateUser(account, { autoTrips });
  await refreshMonitoring(account);
}

/** Shows the system's prompts in the order it requires. Resolves to the remaining access problem. */
export async function enableAutoTrips(account) {
  const { location, notifications } = account.adapters;
  const isGranted =
    (await location.requestForegroundPermission()) === 'granted' &&
    (await location.requestBackgroundPermission()) === 'granted';
  if (isGranted) await notifications.requestPermission();
  await setAutoTrips(account, true);
  return (await getMonitoringStatus(account)).accessProblem;
}

/** Asks for notifications, or opens Settings when the system no longer shows its prompt. */
export async function enableTripNotifications(account) {
  const { notifications } = account.adapters;
  if ((await notifications.getPermission()) === 'denied') await notifications.openSettings();
  else await notifications.requestPermission();
  await refreshMonitoring(account);
}
