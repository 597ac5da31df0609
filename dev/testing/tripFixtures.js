import { enableAutoTrips } from '../../src/services/trips/autoTrips';
import { registerTripTasks } from '../../src/services/trips/backgroundTasks';
import { confirmTrips, saveTrip } from '../../src/services/trips/tripEdits';
import { getTrip, listPendingTrips } from '../../src/services/trips/tripQueries';
import {
  generateLocations,
  getDurationMs,
  PARKING,
  TOWN_DRIVE,
  UNOBSERVED_RETURN_MS,
} from '../trips/syntheticDrive';
import { createOfflineDevice } from './devices';
import { addVehicle } from './logbookFixtures';

/** Registers the background tasks of `device` and turns automatic trips on. */
export async function startAutoTrips(device) {
  registerTripTasks(device.runtime);
  await enableAutoTrips(device.account);
  return device;
}

/** Returns an offline device that records trips, with a `vehicle` at 50,000 km. */
export async function createRecordingDevice(options) {
  const device = await createOfflineDevice({ time: '2027-01-11T08:00:00', ...options });
  return { ...(await startAutoTrips(device)), vehicle: await addVehicle(device.account) };
}

/** Delivers the fixes of `legs` to the background task, starting now, and moves the clock past them. */
export async function deliverDrive({ adapters: { clock, location } }, legs, origin) {
  const locations = generateLocations(legs, { startMs: clock.now(), origin, intervalSeconds: 5 });
  clock.advance(getDurationMs(legs));
  await location.deliverLocations(locations);
}

/** Records a drive, by default of 12 km, and returns the pending trip. */
export async function recordTrip(device, legs = TOWN_DRIVE, origin) {
  // A drive from the default origin follows a pause, in which the phone returns there unobserved.
  if (!origin) device.adapters.clock.advance(UNOBSERVED_RETURN_MS);
  await deliverDrive(device, [...legs, PARKING], origin);
  const [trip] = await listPendingTrips(device.account);
  return trip;
}

export async function recordConfirmedTrip(device, vehicle, legs) {
  const { id } = await recordTrip(device, legs);
  await confirmTrips(device.account, [id], { vehicleId: vehicle.id });
  return getTrip(device.account, id);
}

export function getNotifications(device) {
  return device.adapters.notifications.store.getState().presented;
}

/** Adds a 12 km business trip by hand, and resolves to its id. */
export function addTrip(account, vehicle) {
  return saveTrip(account, null, {
    vehicleId: vehicle.id,
    date: '2026-06-10',
    startAt: '2026-06-10T08:00:00.000Z',
    endAt: '2026-06-10T08:20:00.000Z',
    distanceKm: 12,
    category: 'business',
    purpose: 'Delivery',
  });
}
