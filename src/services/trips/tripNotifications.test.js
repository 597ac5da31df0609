import { createNotificationsStandIn } from '../../../dev/standIns/notifications';
import { createOfflineDevice, restartDevice } from '../../../dev/testing/devices';
import { addVehicle, getVehicle } from '../../../dev/testing/logbookFixtures';
import {
  createRecordingDevice,
  getNotifications,
  recordConfirmedTrip,
  recordTrip,
  startAutoTrips,
} from '../../../dev/testing/tripFixtures';
import { deleteVehicle } from '../vehicles';
import { registerTripTasks, requestedTripStore } from './backgroundTasks';
import { startTripMonitoring } from './lifecycle';
import { refreshMonitoring } from './monitoring';
import { saveTrip } from './tripEdits';
import { countPendingTrips, getTrip } from './tripQueries';

const getActionTitles = (device) => getNotifications(device)[0].actions.map(({ title }) => title);
const getOdometer = async ({ account, vehicle }) =>
  Math.round((await getVehicle(account, vehicle.id)).odometer);

/** Records a trip, and returns a function that presses its notification's action by index. */
async function recordAnnouncedTrip(device) {
  const trip = await recordTrip(device);
  const [notification] = getNotifications(device);
  const pressAction = (index, { notifications } = device.adapters) =>
    notifications.pressNotification(notification, notification.actions[index].id);
  return { trip, pressAction };
}

afterEach(() => requestedTripStore.setState({ tripId: null }));

describe('actions', () => {
  test('are the two most-used vehicles and Other', async () => {
    const device = await createRecordingDevice();
    const van = await addVehicle(device.account, { model: 'Trafic' });
    const scooter = await addVehicle(device.account, { model: 'Vespa' });
    for (const vehicle of [scooter, scooter, van]) await recordConfirmedTrip(device, vehicle);

    await recordTrip(device);

    expect(getActionTitles(device)).toEqual(['Vespa', 'Trafic', 'Other…']);
  });

  test('leave out a vehicle that is read-only', async () => {
    const device = await createRecordingDevice({ premium: false });
    device.adapters.clock.advance(1000);
    await addVehicle(device.account, { model: 'Trafic' });
    await recordTrip(device);
    expect(getActionTitles(device)).toEqual(['Clio', 'Other…']);
  });

  test('are absent without a vehicle', async () => {
    const device = await startAutoTrips(await createOfflineDevice());
    await recordTrip(device);
    expect(getActionTitles(device)).toEqual([]);
  });
});

test('a dismissed notification is not presented again', async () => {
  const device = await createRecordingDevice();
  await recordTrip(device);
  device.adapters.notifications.store.setState({ presented: [] });

  await refreshMonitoring(device.account);

  expect(getNotifications(device)).toEqual([]);
});

test('an action delivered twice at once confirms once, and dismisses the notification', async () => {
  const device = await createRecordingDevice();
  const { pressAction } = await recordAnnouncedTrip(device);

  await Promise.all([pressAction(0), pressAction(0)]);

  expect(await getOdometer(device)).toBe(50_012);
  expect(getNotifications(device)).toEqual([]);
});

test('an action delivered again later does not undo an edit', async () => {
  const device = await createRecordingDevice();
  const van = await addVehicle(device.account, { model: 'Trafic' });
  const { trip, pressAction } = await recordAnnouncedTrip(device);
  await pressAction(0);
  await saveTrip(device.account, trip.id, { vehicleId: van.id });

  await pressAction(0);

  expect((await getTrip(device.account, trip.id)).vehicleId).toBe(van.id);
});

test('an action confirms from a cold start', async () => {
  const device = await createRecordingDevice();
  const { pressAction } = await recordAnnouncedTrip(device);
  const adapters = { ...device.adapters, notifications: createNotificationsStandIn() };
  const restartedDevice = await restartDevice({ ...device, adapters });
  registerTripTasks(restartedDevice.runtime);

  await pressAction(0, adapters);

  expect(await getOdometer(restartedDevice)).toBe(50_012);
});

test('an action for a deleted vehicle keeps the trip pending and asks to open it', async () => {
  const device = await createRecordingDevice();
  const { trip, pressAction } = await recordAnnouncedTrip(device);
  await deleteVehicle(device.account, device.vehicle.id);

  await pressAction(0);

  expect(await countPendingTrips(device.account)).toBe(1);
  expect(requestedTripStore.getState().tripId).toBe(trip.id);
});

test('Other opens the trip once the navigator is ready', async () => {
  const device = await createRecordingDevice();
  const { trip, pressAction } = await recordAnnouncedTrip(device);
  await pressAction(1);

  const navigate = jest.fn();
  startTripMonitoring(device.account, { navigate })();

  expect(navigate.mock.calls).toEqual([['Trip', { tripId: trip.id }]]);
});
