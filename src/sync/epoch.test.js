import { createDevice, syncDevices } from '../../dev/testing/devices';
import { addRecord, addVehicle, editRecord } from '../../dev/testing/logbookFixtures';
import { spawnServer } from '../../dev/testing/spawnServer';
import { listRecords } from '../db/records';
import { getRejectedEdits } from '../services/syncStatus';
import { listVehicles } from '../services/vehicles';

let server;
let device;
let vehicle;
let record;

beforeAll(async () => {
  server = await spawnServer();
});

afterAll(() => server.close());

beforeEach(async () => {
  device = await createDevice({ url: server.url });
  vehicle = await addVehicle(device.account);
  record = await addRecord(device.account, vehicle);
  await syncDevices(device);
  await device.api.post('/dev/snapshot');
});

/** Restores the snapshot, syncs, and returns the account as a new phone then sees it. */
async function restoreAndOpenNewPhone() {
  await syncDevices(device);
  await device.api.post('/dev/restore');
  await syncDevices(device);
  return (await createDevice({ email: device.email, url: server.url })).account;
}

const listRestoredRecords = async () =>
  listRecords((await restoreAndOpenNewPhone()).db, vehicle.id);

test('a vehicle that the backup lacks is uploaded again', async () => {
  await addVehicle(device.account);
  expect(await listVehicles(await restoreAndOpenNewPhone())).toHaveLength(2);
});

test('a record that the backup lacks is uploaded again', async () => {
  await addRecord(device.account, vehicle);
  expect(await listRestoredRecords()).toHaveLength(2);
});

test('an edit that the backup lacks is uploaded again', async () => {
  await editRecord(device.account, record, { notes: 'After the backup' });
  expect(await listRestoredRecords()).toMatchObject([{ notes: 'After the backup' }]);
});

test('a delete that the backup lacks is repeated', async () => {
  await device.account.edit((editor) => editor.remove('record', record.id));
  expect(await listRestoredRecords()).toEqual([]);
});

test('a phone that missed an edit does not undo it', async () => {
  const staleDevice = await createDevice({ email: device.email, url: server.url });
  await device.api.post('/dev/snapshot');
  await editRecord(device.account, record, { notes: 'After the backup' });
  await restoreAndOpenNewPhone();
  await syncDevices(staleDevice);
  expect(await listRecords(staleDevice.account.db, vehicle.id)).toMatchObject([
    { notes: 'After the backup' },
  ]);
});

test('uploading again leaves nothing in the Not saved list', async () => {
  await restoreAndOpenNewPhone();
  expect(await getRejectedEdits(device.account)).toEqual([]);
});

test('an account that the backup lacks is uploaded after signing in again', async () => {
  const newcomer = await createDevice({ url: server.url });
  await addVehicle(newcomer.account);
  await syncDevices(newcomer);
  await device.api.post('/dev/restore');
  await newcomer.runtime.signOut();

  const otherPhone = await createDevice({ email: newcomer.email, url: server.url });
  const account = await newcomer.runtime.signIn(otherPhone.api.session);
  await syncDevices({ account }, otherPhone);
  expect(await listVehicles(otherPhone.account)).toHaveLength(1);
});
