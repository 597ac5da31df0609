import { createDevice, createTestAdapters, restartDevice } from '../../dev/testing/devices';
import { addVehicle } from '../../dev/testing/logbookFixtures';
import { signInToDevServer } from '../../dev/demo/apiClient.mjs';
import { createRuntime } from './runtime';
import { listVehicles } from './vehicles';

let device;

beforeEach(async () => {
  device = await createDevice();
});

async function addVehicleOfflineAndSignOut(options) {
  device.adapters.network.setOnline(false);
  await addVehicle(device.account);
  await device.runtime.signOut(options);
}

async function signIn(email) {
  const { session } = await signInToDevServer(process.env.TEST_SERVER_URL, { email });
  return device.runtime.signIn(session);
}

test('a signed-in user is signed in after a restart offline', async () => {
  device.adapters.network.setOnline(false);
  expect((await restartDevice(device)).account.userId).toBe(device.account.userId);
});

test('signing out revokes the session', async () => {
  await device.runtime.signOut();
  await expect(device.api.get('/me')).rejects.toThrow('401');
});

test('unsent edits are still there after signing out and in', async () => {
  await addVehicleOfflineAndSignOut();
  expect(await listVehicles(await signIn(device.email))).toHaveLength(1);
});

test('another account on the same phone sees none of them', async () => {
  await addVehicleOfflineAndSignOut();
  expect(await listVehicles(await signIn(`other-${device.email}`))).toEqual([]);
});

test('deleting the data removes the database', async () => {
  await addVehicleOfflineAndSignOut({ shouldDeleteData: true });
  expect(device.adapters.sqlite.databases.size).toBe(0);
});

test('a failed read of the secure store is tried again instead of signing out', async () => {
  const { secureStore } = device.adapters;
  const read = jest.fn(secureStore.read).mockRejectedValueOnce(new Error('keychain is locked'));
  const runtime = createRuntime({
    ...createTestAdapters({}),
    secureStore: { ...secureStore, read },
  });
  await expect(runtime.getAccount()).rejects.toThrow('keychain is locked');
  expect((await runtime.getAccount()).userId).toBe(device.account.userId);
});
