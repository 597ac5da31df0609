import {
  createDevice,
  createOfflineDevice,
  restartDevice,
  syncDevices,
} from '../../../dev/testing/devices';
import { addRecord, addVehicle } from '../../../dev/testing/logbookFixtures';
import { toIsoTime } from '../../../domain/dates';
import {
  requestNotificationPermission,
  startReminderNotifications,
  updateReminderNotifications,
} from './lifecycle';
import { deleteReminder, listReminders, saveReminder, undoDeleteReminder } from './reminders';

const OIL_CHANGE = { title: 'Oil change', dueOdometer: 60_000 };
const INSPECTION = { title: 'Inspection', dueDate: '2027-06-30' };

// The notification's title has a no-break space before its unit.
const DUE_TITLE = 'Oil change in 900\u00a0km';

async function setUpReminder(values, { device, permission = 'granted' } = {}) {
  const testDevice = device ?? (await createOfflineDevice({ time: '2027-01-10T12:00' }));
  const { account, adapters } = testDevice;
  const { store } = adapters.notifications;
  store.setState({ permission });
  const present = jest.spyOn(adapters.notifications, 'present');
  const navigate = jest.fn();
  startReminderNotifications(account, { navigate });
  const vehicle = await addVehicle(account, { initialOdometer: 58_900 });
  const reminder = await saveReminder(account, vehicle, { values });

  /** Waits for the runs that are already queued, without requesting one. */
  async function waitUntilIdle() {
    await account.sync.waitUntilIdle();
    await new Promise(setImmediate);
  }
  async function listPresentedTitles() {
    await waitUntilIdle();
    return present.mock.calls.map(([{ title }]) => title);
  }
  async function listScheduled() {
    await waitUntilIdle();
    return store.getState().scheduled;
  }
  await waitUntilIdle();
  return { ...testDevice, vehicle, reminder, navigate, listPresentedTitles, listScheduled };
}

describe('becoming due is announced', () => {
  test('once, after the record that causes it', async () => {
    const { account, vehicle, listPresentedTitles } = await setUpReminder(OIL_CHANGE);
    await addRecord(account, vehicle, { odometer: 59_100 });
    await listPresentedTitles();
    await addRecord(account, vehicle, { odometer: 59_400 });
    expect(await listPresentedTitles()).toEqual([DUE_TITLE]);
  });

  test('after a confirmed trip', async () => {
    const { account, adapters, vehicle, listPresentedTitles } = await setUpReminder(OIL_CHANGE);
    const startMs = adapters.clock.now() + 1000;
    const trip = {
      vehicleId: vehicle.id,
      date: '2027-01-10',
      startAt: toIsoTime(startMs),
      endAt: toIsoTime(startMs + 7_200_000),
      distanceKm: 200,
      category: 'personal',
    };
    await account.edit((editor) => editor.create('tripSummary', trip));
    expect(await listPresentedTitles()).toEqual([DUE_TITLE]);
  });

  test('after a record from another phone', async () => {
    const device = await createDevice();
    const { vehicle, listPresentedTitles } = await setUpReminder(OIL_CHANGE, { device });
    const reading = { kind: 'odometer', date: '2027-01-10', odometer: 59_100 };
    await device.api.createRecords(vehicle.id, [reading]);
    await syncDevices(device);
    expect(await listPresentedTitles()).toEqual([DUE_TITLE]);
  });

  test('not again after a restart', async () => {
    const device = await setUpReminder({ ...OIL_CHANGE, dueOdometer: 59_800 });
    await updateReminderNotifications((await restartDevice(device)).account);
    expect(await device.listPresentedTitles()).toEqual([DUE_TITLE]);
  });

  test('not again after its reminder is deleted and restored', async () => {
    const device = await setUpReminder({ ...OIL_CHANGE, dueOdometer: 59_800 });
    await deleteReminder(device.account, device.reminder.id);
    await device.listPresentedTitles();
    await undoDeleteReminder(device.account, device.reminder.id);
    expect(await device.listPresentedTitles()).toEqual([DUE_TITLE]);
  });

  test('once permission is granted, if it was missing', async () => {
    const values = { ...OIL_CHANGE, dueOdometer: 59_800 };
    const { account, listPresentedTitles } = await setUpReminder(values, {
      permission: 'undetermined',
    });
    await requestNotificationPermission(account);
    expect(await listPresentedTitles()).toEqual([DUE_TITLE]);
  });
});

describe('the notifications of a date', () => {
  test('are scheduled ahead, worded for the day on which they arrive', async () => {
    const { listScheduled } = await setUpReminder(INSPECTION);
    expect(await listScheduled()).toMatchObject([
      { title: 'Inspection in 30 days', body: 'Renault Clio · Due on 30 Jun 2027' },
      { title: 'Inspection due today' },
    ]);
  });

  test('follow a new title', async () => {
    const { account, vehicle, listScheduled } = await setUpReminder(INSPECTION);
    const [original] = await listReminders(account, vehicle, '2027-01-10');
    await saveReminder(account, vehicle, { original, values: { title: 'MOT' } });
    expect(await listScheduled()).toMatchObject([
      { title: 'MOT in 30 days' },
      { title: 'MOT due today' },
    ]);
  });

  test('stay pending while the system is late to deliver them', async () => {
    const { adapters, listScheduled } = await setUpReminder(INSPECTION);
    adapters.clock.setTime('2027-05-31T09:05');
    adapters.appState.enterForeground();
    expect(await listScheduled()).toHaveLength(2);
  });

  test('are cancelled with their reminder', async () => {
    const { account, reminder, listScheduled } = await setUpReminder(INSPECTION);
    await deleteReminder(account, reminder.id);
    expect(await listScheduled()).toEqual([]);
  });

  test('are cancelled at sign-out', async () => {
    const { runtime, listScheduled } = await setUpReminder(INSPECTION);
    await runtime.signOut();
    expect(await listScheduled()).toEqual([]);
  });

  test('open their reminder when tapped', async () => {
    const { adapters, vehicle, reminder, navigate, listScheduled } =
      await setUpReminder(INSPECTION);
    await adapters.notifications.pressNotification((await listScheduled())[0]);
    expect(navigate).toHaveBeenCalledWith('Reminder', {
      vehicleId: vehicle.id,
      reminderId: reminder.id,
    });
  });
});
