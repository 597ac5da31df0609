import { addDays, getLocalDayStartMs, toLocalDate } from '../../domain/dates';
import { addLocations, INITIAL_DETECTOR_STATE } from '../../domain/trips/detector';
import { getUser } from '../../src/services/profile';
import { saveNamedLocation } from '../../src/services/trips/namedLocations';
import { runDetector } from '../../src/services/trips/recorder';
import { saveTrip } from '../../src/services/trips/tripEdits';
import { announcePendingTrips } from '../../src/services/trips/tripNotifications';
import { listConfirmedTrips, listPendingTrips } from '../../src/services/trips/tripQueries';
import { setTripTexts } from '../../src/services/trips/tripRestore';
import { listVehicles } from '../../src/services/vehicles';
import {
  createMove,
  DEFAULT_ORIGIN,
  generateLocations,
  offsetPosition,
  PARKING,
  TOWN_DRIVE,
} from '../trips/syntheticDrive';
import { BUSINESS_TRIP_TEXTS } from './businessTrips.mjs';
import { DEMO_EMAIL } from './demoEmail.mjs';

const HOUR_MS = 3_600_000;

const createRoad = (legKm, speedKmh, headings) =>
  headings.map((heading) => createMove(legKm, speedKmh, { heading }));

const SITE_ROAD = createRoad(4.1, 75, [150, 170, 200, 120, 95, 140, 175]);
const MARKET_ROAD = createRoad(1.36, 35, [350, 20, 80, 100, 30]);
const LAKE_ROAD = createRoad(9.64, 90, [100, 80, 60, 110, 130, 70, 20, 45, 10, 60]);
const HOMEWARD_HEADINGS = [90, 60, 120, 150, 100, 70];
const HOMEWARD_ROAD = createRoad(2.3, 45, HOMEWARD_HEADINGS);
const HOMEWARD_ORIGIN = HOMEWARD_HEADINGS.reduce(
  (position, heading) => offsetPosition(position, -2.3, heading),
  DEFAULT_ORIGIN,
);
const BUSINESS = { category: 'business', vehicleIndex: 0 };

// A drive without `values` stays pending.
const DRIVES = [
  {
    daysAgo: 7,
    hour: 10.2,
    legs: LAKE_ROAD,
    values: { category: 'personal', destination: 'Lake Annecy', vehicleIndex: 0 },
  },
  { daysAgo: 5, hour: 8.2, legs: TOWN_DRIVE, values: { ...BUSINESS, purpose: 'Team meeting' } },
  {
    daysAgo: 4,
    hour: 14.1,
    legs: SITE_ROAD,
    values: { ...BUSINESS, purpose: 'Site visit', destination: 'Vienne' },
  },
  { daysAgo: 2, hour: 9.1, legs: MARKET_ROAD, values: { category: 'personal', vehicleIndex: 1 } },
  { daysAgo: 1, hour: 13.1, legs: HOMEWARD_ROAD, origin: HOMEWARD_ORIGIN },
  { daysAgo: 1, hour: 13.6, legs: TOWN_DRIVE },
];

async function recordDrive(account, { daysAgo, hour, legs, origin }, today) {
  const startMs = getLocalDayStartMs(addDays(today, -daysAgo)) + Math.round(hour * HOUR_MS);
  const locations = generateLocations([...legs, PARKING], { startMs, origin, intervalSeconds: 5 });
  await runDetector(account, () => ({
    ...addLocations(INITIAL_DETECTOR_STATE, locations),
    state: { ...INITIAL_DETECTOR_STATE, lastTimeMs: locations.at(-1).timestamp },
  }));
  const [trip] = await listPendingTrips(account);
  return trip;
}

/** The latest two keep no purpose, which the allowance points out. */
async function describeSyncedTrips(account) {
  const trips = (await listConfirmedTrips(account, { category: 'business' })).slice(0, -2);
  const tripTexts = trips.map(({ id }, index) => ({
    id,
    ...BUSINESS_TRIP_TEXTS[index % BUSINESS_TRIP_TEXTS.length],
  }));
  await account.edit((editor) => setTripTexts(editor, tripTexts));
}

export async function seedRecordedTrips(account) {
  await account.sync.requestSync();
  const today = toLocalDate(account.adapters.clock.now());
  const vehicles = await listVehicles(account);
  const recentTrips = await listConfirmedTrips(account, { startDate: addDays(today, -7) });
  if (vehicles.length < 2 || recentTrips.length > 0) return;

  await describeSyncedTrips(account);
  let trip;
  for (const drive of DRIVES) {
    trip = await recordDrive(account, drive, today);
    if (!drive.values) continue;
    const { vehicleIndex, ...values } = drive.values;
    await saveTrip(account, trip.id, { ...values, vehicleId: vehicles[vehicleIndex].id });
  }
  await saveNamedLocation(account, { name: 'Home', ...DEFAULT_ORIGIN });
  await saveNamedLocation(account, { name: 'Office', ...trip.ends.end });
  await announcePendingTrips(account);
}

/** Records a week of drives with routes whenever the demo account signs in and has none. */
export function seedDemoRoutesOnSignIn(runtime) {
  runtime.store.subscribe(async ({ account }, previousState) => {
    if (!account || account === previousState.account) return;
    if ((await getUser(account)).email === DEMO_EMAIL) await seedRecordedTrips(account);
  });
}
