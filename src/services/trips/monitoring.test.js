import { createOfflineDevice, restartDevice } from '../../../dev/testing/devices';
import {
  createRecordingDevice,
  deliverDrive,
  getNotifications,
  recordTrip,
  startAutoTrips,
} from '../../../dev/testing/tripFixtures';
import {
  createMove,
  createStop,
  DEFAULT_ORIGIN,
  offsetPosition,
  PARKING,
} from '../../../dev/trips/syntheticDrive';
import { routePoints } from '../../db/schema/trips';
import { setAutoTrips } from './autoTrips';
import { registerTripTasks } from './backgroundTasks';
import {
  getMonitoringStatus,
  refreshMonitoring,
  startTripByHand,
  stopTripByHand,
} from './monitoring';
import { getLiveRecording } from './recorder';
import { listPendingTrips } from './tripQueries';

const FIVE_KM = createMove(5, 50);
const getUpdateMode = ({ adapters }) => adapters.location.store.getState().updateMode;
const listPendingDistances = async ({ account }) =>
  (await listPendingTrips(account)).map(({ distanceKm }) => Math.round(distanceKm));

describe('recording', () => {
  test('a drive becomes a pending trip whose route joins its ends', async () => {
    const trip = await recordTrip(await createRecordingDevice(), [FIVE_KM]);
    const end = offsetPosition(DEFAULT_ORIGIN, 5, 90);

    expect(trip.route).toEqual([
      [DEFAULT_ORIGIN.lat, DEFAULT_ORIGIN.lng],
      [expect.closeTo(end.lat, 3), expect.closeTo(end.lng, 3)],
    ]);
  });

  test('accuracy is high only while driving', async () => {
    const device = await createRecordingDevice();
    const modes = [getUpdateMode(device)];
    await deliverDrive(device, [FIVE_KM]);
    modes.push(getUpdateMode(device));
    await deliverDrive(device, [PARKING], offsetPosition(DEFAULT_ORIGIN, 5, 90));

    expect([...modes, getUpdateMode(device)]).toEqual(['parked', 'driving', 'parked']);
  });

  test('a move seen only by cell towers turns the accuracy up', async () => {
    const device = await createRecordingDevice();
    const { clock, location } = device.adapters;
    await deliverDrive(device, [createStop(60)]);
    const { lat, lng } = offsetPosition(DEFAULT_ORIGIN, 3, 90);
    clock.advance(180_000);

    await location.deliverLocations([
      { timestamp: clock.now(), coords: { latitude: lat, longitude: lng, accuracy: 1000 } },
    ]);

    expect(getUpdateMode(device)).toBe('driving');
  });

  test('a process killed mid-drive loses no distance', async () => {
    const device = await createRecordingDevice();
    await deliverDrive(device, [FIVE_KM]);

    const restartedDevice = await restartDevice(device);
    registerTripTasks(restartedDevice.runtime);
    await recordTrip(restartedDevice, [FIVE_KM], offsetPosition(DEFAULT_ORIGIN, 5, 90));

    expect(await listPendingDistances(restartedDevice)).toEqual([10]);
  });

  test('opening the app ends a trip after which no fix came', async () => {
    const device = await createRecordingDevice();
    await deliverDrive(device, [FIVE_KM, createStop(10), createStop(600, { hasSignal: false })]);

    await refreshMonitoring(device.account);

    expect(getNotifications(device)).toMatchObject([{ title: 'Trip recorded: 5.0\u00a0km' }]);
  });

  test('a discarded trip leaves no route point behind', async () => {
    const device = await createRecordingDevice();
    await deliverDrive(device, [createMove(0.5, 30), PARKING]);
    expect(await device.account.db.select().from(routePoints)).toEqual([]);
  });

  test('the error of a failed write, which the task manager logs, holds no coordinate', async () => {
    const device = await createRecordingDevice();
    const trigger = `create trigger reject_points before insert on route_points
      begin select raise(fail, 'disk I/O error'); end`;
    await device.account.database.write((db) => db.run(trigger));

    await expect(deliverDrive(device, [FIVE_KM])).rejects.toThrow(/^disk I\/O error$/);
  });

  test('turning the switch off mid-drive keeps the trip so far', async () => {
    const device = await createRecordingDevice();
    await deliverDrive(device, [FIVE_KM]);

    await setAutoTrips(device.account, false);

    expect(getUpdateMode(device)).toBeNull();
    expect(await listPendingDistances(device)).toEqual([5]);
  });

  test('signing out stops the updates and clears the notifications', async () => {
    const device = await createRecordingDevice();
    await recordTrip(device);

    await device.runtime.signOut();

    expect(getUpdateMode(device)).toBeNull();
    expect(getNotifications(device)).toEqual([]);
  });

  test('a task that outlives the session stops itself', async () => {
    const device = await createRecordingDevice();
    await device.runtime.signOut();
    await device.adapters.location.startUpdates('parked');

    await deliverDrive(device, [FIVE_KM]);

    expect(getUpdateMode(device)).toBeNull();
  });
});

describe('permissions', () => {
  test.each([
    ['permission', { foregroundAnswer: 'denied' }],
    ['background', { backgroundAnswer: 'denied' }],
    ['precision', { isPrecise: false }],
    ['services', { areServicesEnabled: false }],
  ])('automatic trips stay off with the problem %s', async (accessProblem, locationState) => {
    const device = await createOfflineDevice();
    device.adapters.location.store.setState(locationState);

    await startAutoTrips(device);

    expect(getUpdateMode(device)).toBeNull();
    expect(await getMonitoringStatus(device.account)).toMatchObject({
      accessProblem,
      canAsk: false,
    });
  });

  test('a revoked permission stops the updates when the app opens', async () => {
    const device = await createRecordingDevice();
    device.adapters.location.store.setState({ background: 'denied' });
    await refreshMonitoring(device.account);
    expect(getUpdateMode(device)).toBeNull();
  });

  test('a permission granted in Settings starts the updates when the app opens', async () => {
    const device = await createOfflineDevice({ user: { autoTrips: true } });
    await refreshMonitoring(device.account);
    device.adapters.location.store.setState({ foreground: 'granted', background: 'granted' });

    await refreshMonitoring(device.account);

    expect(getUpdateMode(device)).toBe('parked');
  });

  test('a task that the system stopped is restarted and reported when the app opens', async () => {
    const device = await createRecordingDevice();
    await device.adapters.location.stopUpdates();

    await refreshMonitoring(device.account);

    expect(getUpdateMode(device)).toBe('parked');
    expect((await getMonitoringStatus(device.account)).wasInterrupted).toBe(true);
  });
});

describe('trip started by hand', () => {
  async function startWithoutAutoTrips() {
    const device = await createOfflineDevice();
    registerTripTasks(device.runtime);
    await startTripByHand(device.account);
    return device;
  }

  test('is live at once, without the background permission', async () => {
    const device = await startWithoutAutoTrips();
    expect(await getLiveRecording(device.account)).toMatchObject({ isManual: true, distanceKm: 0 });
  });

  test('becomes a pending trip and stops the updates', async () => {
    const device = await startWithoutAutoTrips();
    await deliverDrive(device, [FIVE_KM, createStop(10)]);

    await stopTripByHand(device.account);

    expect(await listPendingDistances(device)).toEqual([5]);
    expect(getUpdateMode(device)).toBeNull();
  });

  test('reports a denied permission', async () => {
    const device = await createOfflineDevice();
    device.adapters.location.store.setState({ foregroundAnswer: 'denied' });
    expect(await startTripByHand(device.account)).toBe('permission');
  });
});
