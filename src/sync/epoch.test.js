import { createDevice, syncDevices } from '../../dev/testing/devices';
import { addRecord, addVehicle, editRecord } from '../../dev/testing/logbookFixtures';
import { editOffline } from '../../dev/testing/networkFaults';
import { addMemberDevice } from '../../dev/testing/sharingFixtures';
import { spawnServer } from '../../dev/testing/spawnServer';
import { addTrip } from '../../dev/testing/tripFixtures';
import { listRecords } from '../db/records';
import { getUser, updateUser } from '../services/profile';
import { acceptConsent, withdrawConsent } from '../services/assistant';
import { changeMemberRole, inviteMember, removeMember } from '../services/sharing';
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

test('the records of an account that the backup lacks keep it as their author', async () => {
  const newcomer = await createDevice({ url: server.url });
  const { id } = await addRecord(newcomer.account, await addVehicle(newcomer.account));
  await syncDevices(newcomer);
  await device.api.post('/dev/restore');
  await newcomer.runtime.signOut();

  const { api } = await createDevice({ email: newcomer.email, url: server.url });
  await syncDevices({ account: await newcomer.runtime.signIn(api.session) });
  expect(await api.get(`/records/${id}`)).toMatchObject({ authorId: api.user.id });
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

describe('a phone that missed a delete does not bring back', () => {
  let staleDevice;

  beforeEach(async () => {
    staleDevice = await createDevice({ email: device.email, url: server.url });
    await device.api.post('/dev/snapshot');
  });

  /** Returns the account as a new phone sees it after both phones have met the restored server. */
  async function deleteAndUploadFromStalePhone(deleteEntity) {
    await syncDevices(device, staleDevice);
    await deleteEntity();
    device.adapters.clock.advance(UNDO_DELAY_MS);
    await restoreAndOpenNewPhone();
    await syncDevices(staleDevice, device);
    return (await createDevice({ email: device.email, url: server.url })).account;
  }

  test('a record that the backup lacks', async () => {
    const { id } = await addRecord(device.account, vehicle);
    const { db } = await deleteAndUploadFromStalePhone(() =>
      device.account.edit((editor) => editor.remove('record', id)),
    );
    expect(await listRecords(db, vehicle.id)).toMatchObject([{ id: record.id }]);
  });

  test('a trip', async () => {
    const tripId = await addTrip(device.account, vehicle);
    const account = await deleteAndUploadFromStalePhone(() => deleteTrip(device.account, tripId));
    expect(await listConfirmedTrips(account, {})).toEqual([]);
  });

  test('a vehicle that the backup lacks', async () => {
    const { id } = await addVehicle(device.account);
    const account = await deleteAndUploadFromStalePhone(() => deleteVehicle(device.account, id));
    expect(await listVehicles(account)).toMatchObject([{ id: vehicle.id }]);
  });
});

describe('with a member in the backup', () => {
  let editor;

  beforeEach(async () => {
    editor = await addMemberDevice(device, vehicle, 'editor', { url: server.url });
    await device.api.post('/dev/snapshot');
  });

  test("the member's record keeps its author when the owner uploads it", async () => {
    const { id } = await addRecord(editor.account, vehicle);
    await syncDevices(editor);
    await restoreAndOpenNewPhone();
    expect(await device.api.get(`/records/${id}`)).toMatchObject({
      authorId: editor.account.userId,
      authorName: editor.member.name,
    });
  });

  test('a revocation made after the backup is repeated', async () => {
    await removeMember(device.account, editor.member);
    await restoreAndOpenNewPhone();
    expect((await editor.api.get('/vehicles')).items).toEqual([]);
  });

  test('an editor who was made a viewer after the backup stays a viewer', async () => {
    await changeMemberRole(device.account, editor.member, 'viewer');
    await restoreAndOpenNewPhone();
    expect((await editor.api.get('/vehicles')).items).toMatchObject([{ role: 'viewer' }]);
  });

  test('a member who was invited again after a revocation keeps access', async () => {
    await removeMember(device.account, editor.member);
    await inviteMember(device.account, vehicle.id, { email: editor.email, role: 'editor' });
    await restoreAndOpenNewPhone();
    expect((await editor.api.get('/vehicles')).items).toHaveLength(1);
  });
});

describe('an AI consent in the backup', () => {
  beforeEach(async () => {
    await acceptConsent(device.account);
    await device.api.post('/dev/snapshot');
  });

  test('is withdrawn again when it was withdrawn after the backup', async () => {
    await withdrawConsent(device.account);
    expect((await getUser(await restoreAndOpenNewPhone())).aiConsentAt).toBeNull();
  });

  test('otherwise stays', async () => {
    expect((await getUser(await restoreAndOpenNewPhone())).aiConsentAt).not.toBeNull();
  });
});
