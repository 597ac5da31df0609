import { addRecord, addVehicle, getVehicle } from '../../../dev/testing/logbookFixtures';
import {
  createRecordingDevice,
  recordConfirmedTrip,
  recordTrip,
} from '../../../dev/testing/tripFixtures';
import { createMove, DEFAULT_ORIGIN, TOWN_DRIVE } from '../../../dev/trips/syntheticDrive';
import { tripDetails } from '../../db/schema/trips';
import { saveNamedLocation } from './namedLocations';
import {
  confirmTrips,
  deleteTrip,
  mergeConsecutiveTrips,
  saveTrip,
  undoConfirmTrips,
  undoDeleteTrip,
} from './tripEdits';
import { getTrip, getTripHistory, listConfirmedTrips, listPendingTrips } from './tripQueries';
import { restoreTrips, setTripTexts } from './tripRestore';

const HOUR_MS = 3_600_000;
const PAST_TRIP = {
  date: '2027-01-05',
  startAt: '2027-01-05T10:00:00.000Z',
  endAt: '2027-01-05T11:00:00.000Z',
  distanceKm: 40,
  category: 'business',
  purpose: 'Site visit',
  destination: 'Vienne',
};

let device;
let account;
let vehicle;

const getOdometer = async ({ id } = vehicle) =>
  Math.round((await getVehicle(account, id)).odometer);
const addPastTrip = (values) =>
  saveTrip(account, null, { ...PAST_TRIP, vehicleId: vehicle.id, ...values });

beforeEach(async () => {
  device = await createRecordingDevice();
  ({ account, vehicle } = device);
});

describe('odometer', () => {
  test('ignores a pending trip', async () => {
    await recordTrip(device);
    expect(await getOdometer()).toBe(50_000);
  });

  test('follows several trips confirmed at once', async () => {
    const tripIds = [(await recordTrip(device)).id, (await recordTrip(device)).id];
    await confirmTrips(account, tripIds, { vehicleId: vehicle.id });
    expect(await getOdometer()).toBe(50_024);
  });

  test('does not count again a trip that a later reading includes', async () => {
    const trip = await recordTrip(device);
    await addRecord(account, vehicle, { kind: 'fuel', odometer: 50_012 });
    await confirmTrips(account, [trip.id], { vehicleId: vehicle.id });
    expect(await getOdometer()).toBe(50_012);
  });

  test('follows an edited distance', async () => {
    const trip = await recordConfirmedTrip(device, vehicle);
    await saveTrip(account, trip.id, { distanceKm: 15 });
    expect(await getOdometer()).toBe(50_015);
  });

  test('follows a trip to another vehicle', async () => {
    const van = await addVehicle(account, { model: 'Trafic' });
    const trip = await recordConfirmedTrip(device, vehicle);
    await saveTrip(account, trip.id, { vehicleId: van.id });
    expect([await getOdometer(), await getOdometer(van)]).toEqual([50_000, 50_012]);
  });

  test('follows a deletion', async () => {
    await deleteTrip(account, (await recordConfirmedTrip(device, vehicle)).id);
    expect(await getOdometer()).toBe(50_000);
  });
});

test('Undo makes a confirmed trip wait again as it was', async () => {
  const trip = await recordTrip(device);
  const values = { vehicleId: vehicle.id, category: 'business', purpose: 'Repair' };

  await undoConfirmTrips(account, await confirmTrips(account, [trip.id], values));

  expect(await listPendingTrips(account)).toEqual([{ ...trip, id: expect.any(String) }]);
  expect(await listConfirmedTrips(account)).toEqual([]);
});

describe('deleting', () => {
  test('removes the route', async () => {
    await deleteTrip(account, (await recordTrip(device)).id);
    expect(await account.db.select().from(tripDetails)).toEqual([]);
  });

  test.each([
    ['pending', () => recordTrip(device)],
    ['confirmed', () => recordConfirmedTrip(device, vehicle)],
  ])('Undo restores a %s trip with its route', async (_, createTrip) => {
    const trip = await createTrip();
    await undoDeleteTrip(account, await deleteTrip(account, trip.id));
    expect(await getTrip(account, trip.id)).toEqual(trip);
  });
});

describe('merging', () => {
  test('a pending trip with a confirmed one adds its distance once', async () => {
    const earlier = await recordConfirmedTrip(device, vehicle);
    const later = await recordTrip(device);

    await mergeConsecutiveTrips(account, later.id, earlier.id);

    expect(await listPendingTrips(account)).toEqual([]);
    expect(await getOdometer()).toBe(50_024);
  });

  test('two confirmed trips leaves one', async () => {
    const earlier = await recordConfirmedTrip(device, vehicle);
    const later = await recordConfirmedTrip(device, vehicle);

    await mergeConsecutiveTrips(account, earlier.id, later.id);

    expect(await listConfirmedTrips(account)).toMatchObject([
      { id: earlier.id, endAt: later.endAt },
    ]);
  });

  test('is refused across a reading taken during a long stop', async () => {
    const earlier = await recordConfirmedTrip(device, vehicle);
    await addRecord(account, vehicle, { kind: 'odometer', odometer: 50_012 });
    device.adapters.clock.advance(2 * HOUR_MS);
    const later = await recordConfirmedTrip(device, vehicle);

    await expect(mergeConsecutiveTrips(account, earlier.id, later.id)).rejects.toMatchObject({
      code: 'reading_between',
    });
  });
});

describe('adding by hand', () => {
  test('stores a confirmed trip with its vehicle’s details', async () => {
    await addPastTrip();
    expect(await listConfirmedTrips(account)).toMatchObject([
      { ...PAST_TRIP, vehicleName: 'Renault Clio' },
    ]);
  });

  test('is refused during another trip', async () => {
    await addPastTrip();
    await expect(addPastTrip({ startAt: '2027-01-05T10:59:00.000Z' })).rejects.toMatchObject({
      code: 'trip_overlap',
    });
  });
});

describe('named locations and suggestions', () => {
  test('a later trip takes the name of its start', async () => {
    await saveNamedLocation(account, { name: 'Home', ...DEFAULT_ORIGIN });
    expect(await recordTrip(device)).toMatchObject({
      startLocation: { name: 'Home' },
      endLocation: null,
    });
  });

  test('a named end is the default destination of a report', async () => {
    const trip = await recordConfirmedTrip(device, vehicle);
    await saveNamedLocation(account, { name: 'Office', ...trip.ends.end });
    expect(await listConfirmedTrips(account)).toMatchObject([{ destination: 'Office' }]);
  });

  test.each([
    ['a repeated journey', TOWN_DRIVE, true],
    ['another journey', [createMove(5, 50, { heading: 180 })], false],
  ])('%s and the last vehicle, category and purpose', async (_, legs, isSuggested) => {
    const values = { vehicleId: vehicle.id, category: 'business', purpose: 'Delivery' };
    await saveTrip(account, (await recordTrip(device)).id, values);

    const expected = isSuggested ? values : { vehicleId: null, category: 'personal', purpose: '' };
    expect(await recordTrip(device, legs)).toMatchObject({ status: 'pending', ...expected });
  });
});

test('a period’s total includes the trips beyond the loaded page', async () => {
  await addPastTrip();
  await addPastTrip({ startAt: '2027-01-05T12:00:00.000Z', endAt: '2027-01-05T13:00:00.000Z' });

  const history = await getTripHistory(account, { limit: 1, today: '2027-01-11' });

  expect(history).toMatchObject({ hasMore: true, distanceByPeriod: new Map([['2027-01-04', 80]]) });
});

test('a month’s history has its trips alone, in one period', async () => {
  await addPastTrip();
  for (const date of ['2026-12-01', '2026-12-31']) {
    await addPastTrip({ date, startAt: `${date}T12:00:00.000Z`, endAt: `${date}T13:00:00.000Z` });
  }

  const options = { month: '2026-12', limit: 1, today: '2027-01-05' };

  expect(await getTripHistory(account, options)).toMatchObject({
    trips: [{ date: '2026-12-31', period: { type: 'month', startDate: '2026-12-01' } }],
    distanceByPeriod: new Map([['2026-12-01', 80]]),
  });
});

test('restoreTrips adds exported trips with their purposes and destinations', async () => {
  await account.edit((editor) => restoreTrips(editor, [{ ...PAST_TRIP, vehicleId: vehicle.id }]));
  expect(await listConfirmedTrips(account)).toMatchObject([PAST_TRIP]);
});

test('setTripTexts keeps the route', async () => {
  const trip = await recordConfirmedTrip(device, vehicle);
  const texts = { id: trip.id, purpose: 'Delivery', destination: 'Depot' };
  await account.edit((editor) => setTripTexts(editor, [texts]));
  expect(await getTrip(account, trip.id)).toEqual({ ...trip, ...texts });
});
