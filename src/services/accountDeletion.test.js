import { createDevice, restartDevice, syncDevices } from '../../dev/testing/devices';
import { addVehicle } from '../../dev/testing/logbookFixtures';
import { deleteAccount } from './accountDeletion';
import { listVehicles } from './vehicles';

let device;

beforeEach(async () => {
  device = await createDevice();
  await addVehicle(device.account);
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
