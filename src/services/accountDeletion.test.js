import { createDevice, restartDevice, syncDevices } from '../../dev/testing/devices';
import { addDocument, syncDocuments } from '../../dev/testing/documentFixtures';
import { addVehicle } from '../../dev/testing/logbookFixtures';
import { holdNextResponse } from '../../dev/testing/networkFaults';
import { deleteAccount } from './accountDeletion';
import { getOriginalUri } from './documents/localFiles';
import { listVehicles } from './vehicles';

let device;
let vehicle;

beforeEach(async () => {
  device = await createDevice();
  vehicle = await addVehicle(device.account);
  await syncDevices(device);
});

test('deleting the account removes its database and session from the phone', async () => {
  await deleteAccount(device.runtime);
  expect(device.adapters.sqlite.databases.size).toBe(0);
  expect((await restartDevice(device)).account).toBeNull();
});

test('the same address then gets an empty account', async () => {
  await deleteAccount(device.runtime);
  const { account } = await createDevice({ email: device.email });
  expect(await listVehicles(account)).toEqual([]);
});

test('offline, nothing is deleted', async () => {
  device.adapters.network.setOnline(false);
  await expect(deleteAccount(device.runtime)).rejects.toMatchObject({ code: 'unreachable' });
  expect(await listVehicles((await restartDevice(device)).account)).toHaveLength(1);
});

test('a sync in progress leaves no database on the phone', async () => {
  const heldResponse = holdNextResponse(device, ({ url }) => url === '/me');
  device.account.sync.requestSync();
  const release = await heldResponse;
  device.runtime.store.subscribe(release);
  await deleteAccount(device.runtime);
  expect(device.adapters.sqlite.databases.size).toBe(0);
});

test('a download in progress leaves no file on the phone', async () => {
  const file = await addDocument(device.account, vehicle);
  await syncDocuments(device);
  const otherDevice = await createDevice({ email: device.email });
  const { account, adapters } = otherDevice;
  const heldResponse = holdNextResponse(otherDevice, ({ url }) => url.startsWith('/documents'));
  const download = getOriginalUri(account, file);
  const release = await heldResponse;
  await deleteAccount(otherDevice.runtime);
  release();
  await Promise.allSettled([download]);
  expect(await adapters.documentStore.listNames(account.storageKey)).toEqual([]);
});
