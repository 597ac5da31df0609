import { createDevice, createOfflineDevice, syncDevices } from '../../../dev/testing/devices';
import {
  addRecord,
  addVehicle,
  editRecord,
  getVehicle,
} from '../../../dev/testing/logbookFixtures';
import { deleteRecord } from '../records';
import {
  listPartLivesForExport,
  listRemindersForExport,
  restorePartLives,
  restoreReminders,
} from './archive';
import { listParts, savePartLife } from './parts';
import {
  completeWithoutRecord,
  createCompletionDraft,
  listReminders,
  saveReminder,
  undoCompleteWithoutRecord,
} from './reminders';

const TODAY = '2027-01-10';
const OIL_CHANGE = {
  title: 'Oil change',
  partId: 'engine_oil',
  dueOdometer: 60_000,
  intervalKm: 10_000,
};

async function setUpReminder(device) {
  const { account } = device ?? (await createOfflineDevice({ time: `${TODAY}T12:00` }));
  const vehicle = await addVehicle(account, {
    initialOdometer: 40_000,
    initialOdometerAt: '2026-01-01T12:00:00.000Z',
  });
  const reminder = await saveReminder(account, vehicle, { values: OIL_CHANGE });
  return {
    account,
    vehicle,
    reminder,
    getReminder: async (reader = account) => (await listReminders(reader, vehicle, TODAY))[0],
    markDone: (values) =>
      addRecord(account, vehicle, { ...createCompletionDraft(reminder), ...values }),
  };
}

describe('marking a reminder done', () => {
  test('follows the service as it is corrected, then deleted', async () => {
    const { account, getReminder, markDone } = await setUpReminder();
    const record = await markDone({ odometer: 54_000 });
    await editRecord(account, record, { odometer: 45_000 });
    expect((await getReminder()).dueOdometer).toBe(55_000);
    await deleteRecord(account, record.id);
    expect((await getReminder()).dueOdometer).toBe(60_000);
  });

  test('counts from the last reading when the service has no odometer', async () => {
    const { account, vehicle, getReminder, markDone } = await setUpReminder();
    await addRecord(account, vehicle, { date: '2027-01-08', odometer: 59_100 });
    await markDone();
    expect((await getReminder()).dueOdometer).toBe(69_100);
  });

  test('reschedules every reminder that one service completes', async () => {
    const { account, vehicle, reminder, markDone } = await setUpReminder();
    const values = { title: 'Brakes', dueOdometer: 61_000, intervalKm: 40_000 };
    const brakes = await saveReminder(account, vehicle, { values });
    await markDone({ odometer: 59_000, reminderIds: [reminder.id, brakes.id] });
    const reminders = await listReminders(account, vehicle, TODAY);
    expect(reminders.map(({ dueOdometer }) => dueOdometer)).toEqual([69_000, 99_000]);
  });

  test("renews the reminder's part", async () => {
    const { account, vehicle, markDone } = await setUpReminder();
    await markDone({ odometer: 59_000 });
    const [part] = await listParts(account, vehicle, TODAY);
    expect(part).toMatchObject({ key: 'engine_oil', wear: 0, condition: 'green' });
  });

  test('without a record reschedules until it is undone', async () => {
    const { account, vehicle, reminder, getReminder } = await setUpReminder();
    await completeWithoutRecord(account, vehicle, reminder.id);
    expect((await getReminder()).dueOdometer).toBe(50_000);
    await undoCompleteWithoutRecord(account, reminder.id);
    expect((await getReminder()).dueOdometer).toBe(60_000);
  });
});

test('each part wears from its own latest service', async () => {
  const { account, vehicle } = await setUpReminder();
  const addService = (date, odometer, partIds) =>
    addRecord(account, vehicle, { kind: 'maintenance', date, odometer, partIds });
  await addService('2026-09-01', 48_000, ['wipers']);
  await addService('2026-03-01', 42_000, ['wipers', 'engine_oil']);
  expect((await listParts(account, vehicle, TODAY)).slice(0, 2)).toMatchObject([
    { key: 'engine_oil', lastService: { odometer: 42_000 } },
    { key: 'wipers', lastService: { odometer: 48_000 } },
  ]);
});

test('a rename on one phone and a service on another both hold after a sync', async () => {
  const first = await createDevice();
  const { vehicle, getReminder, markDone } = await setUpReminder(first);
  await syncDevices(first);
  const second = await createDevice({ email: first.email });
  const original = await getReminder(second.account);

  await markDone({ odometer: 59_000 });
  await syncDevices(first, second);
  const values = { ...OIL_CHANGE, title: 'Vidange' };
  await saveReminder(second.account, await getVehicle(second.account, vehicle.id), {
    original,
    values,
  });
  await syncDevices(second, first);

  expect(await getReminder()).toMatchObject({ title: 'Vidange', dueOdometer: 69_000 });
});

test('an edited life reaches the server', async () => {
  const device = await createDevice();
  const vehicle = await addVehicle(device.account);
  await savePartLife(device.account, vehicle.id, { key: 'wipers', lifeKm: null, lifeMonths: 6 });
  await savePartLife(device.account, vehicle.id, { key: 'wipers', lifeKm: 9000, lifeMonths: null });
  await syncDevices(device);
  const { items } = await device.api.get(`/vehicles/${vehicle.id}/parts`);
  expect(items.find(({ key }) => key === 'wipers')).toMatchObject({
    lifeKm: 9000,
    lifeMonths: null,
  });
});

describe('an export restores', () => {
  test('the current due values and the status of each reminder', async () => {
    const { account, vehicle, markDone } = await setUpReminder();
    await markDone({ odometer: 59_000 });
    const values = { title: 'Recall', dueDate: '2026-12-01' };
    const recall = await saveReminder(account, vehicle, { values });
    await completeWithoutRecord(account, vehicle, recall.id);
    const rows = await listRemindersForExport(account, vehicle.id);

    const { id: copyId } = await addVehicle(account);
    await account.edit((editor) => restoreReminders(editor, copyId, rows));

    expect(await listRemindersForExport(account, copyId)).toMatchObject([
      { title: 'Oil change', dueOdometer: 69_000, status: 'upcoming' },
      { title: 'Recall', status: 'done' },
    ]);
  });

  test('a life only where the vehicle has none of its own', async () => {
    const { account, vehicle } = await setUpReminder();
    const ownLife = { key: 'battery', lifeKm: null, lifeMonths: 36 };
    const newLife = { key: 'wipers', lifeKm: null, lifeMonths: 6 };
    await savePartLife(account, vehicle.id, ownLife);
    const rows = [{ ...ownLife, lifeMonths: 99 }, newLife];
    await account.edit((editor) => restorePartLives(editor, vehicle.id, rows));
    expect(await listPartLivesForExport(account, vehicle.id)).toEqual([ownLife, newLife]);
  });
});
