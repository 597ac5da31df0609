import { createDevice, syncDevices } from '../../dev/testing/devices';
import { addRecord, addVehicle, editRecord } from '../../dev/testing/logbookFixtures';
import { editOffline } from '../../dev/testing/networkFaults';
import { addMemberDevice } from '../../dev/testing/sharingFixtures';
import { spawnServer } from '../../dev/testing/spawnServer';
import { addTrip } from '../../dev/testing/tripFixtures';
import { listRecords } from '../db/records';
import { getUser, updateUser } from '../services/profile';
import { getRejectedEdits } from '../services/syncStatus';
import { deleteTrip } from '../services/trips/tripEdits';
import { listConfirmedTrips } from '../services/trips/tripQueries';
import { deleteVehicle, listVehicles } from '../services/vehicles';
import { UNDO_DELAY_MS } from './editor';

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

test('a vehicle deleted after the backup stays deleted', async () => {
  await deleteVehicle(device.account, vehicle.id);
  expect(await listVehicles(await restoreAndOpenNewPhone())).toEqual([]);
});

test('settings that the backup lacks are uploaded again', async () => {
  await updateUser(device.account, { units: 'mi' });
  expect((await getUser(await restoreAndOpenNewPhone())).units).toBe('mi');
});

test('a phone with a queued edit of one field does not undo an edit of another', async () => {
  const staleDevice = await createDevice({ email: device.email, url: server.url });
  await editRecord(device.account, record, { notes: 'In the backup' });
  await syncDevices(device);
  await device.api.post('/dev/snapshot');
  await editOffline(staleDevice, (account) => editRecord(account, record, { amountMinor: 1 }));
  await device.api.post('/dev/restore');
  await syncDevices(staleDevice);
  expect(await device.api.get(`/records/${record.id}`)).toMatchObject({
    notes: 'In the backup',
    amountMinor: 1,
  });
});

test('a member whom the backup lacks keeps only their own records to retry', async () => {
  const editor = await addMemberDevice(device, vehicle, 'editor', { url: server.url });
  await device.api.delete(`/vehicles/${vehicle.id}/members/${editor.member.id}`);
  await device.api.post('/dev/snapshot');
  await device.api.post(`/vehicles/${vehicle.id}/share`, {
    invitedEmail: editor.email,
    role: 'editor',
  });
  const { id } = await addRecord(editor.account, vehicle);
  await syncDevices(editor);
  await device.api.post('/dev/restore');
  await syncDevices(editor);
  expect(await getRejectedEdits(editor.account)).toMatchObject([{ entityId: id }]);
});

describe('the trips of a vehicle deleted after the backup', () => {
  async function deleteVehicleAndListRestoredTrips() {
    await deleteVehicle(device.account, vehicle.id);
    return listConfirmedTrips(await restoreAndOpenNewPhone(), {});
  }

  test('are uploaded again when the backup lacks them', async () => {
    await addTrip(device.account, vehicle);
    expect(await deleteVehicleAndListRestoredTrips()).toMatchObject([
      { vehicleId: null, vehicleName: 'Renault Clio' },
    ]);
  });

  test('stay deleted when they were deleted before it', async () => {
    const tripId = await addTrip(device.account, vehicle);
    await syncDevices(device);
    await device.api.post('/dev/snapshot');
    await deleteTrip(device.account, tripId);
    device.adapters.clock.advance(UNDO_DELAY_MS);
    expect(await deleteVehicleAndListRestoredTrips()).toEqual([]);
  });
});
