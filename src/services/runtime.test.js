import { createDevice, createTestAdapters, restartDevice } from '../../dev/testing/devices';
import { addVehicle } from '../../dev/testing/logbookFixtures';
import { signInToDevServer } from '../../dev/demo/apiClient.mjs';
import { holdNextResponse } from '../../dev/testing/networkFaults';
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

test('an edit that is being sent during the sign-out reaches the server', async () => {
  const heldResponse = holdNextResponse(device, ({ method }) => method === 'post');
  await addVehicle(device.account);
  const release = await heldResponse;
  const signOut = device.runtime.signOut();
  release();
  await signOut;
  const { account } = await createDevice({ email: device.email });
  expect(await listVehicles(account)).toHaveLength(1);
});

test('an account that signs in during the sync of the previous one receives none of its data', async () => {
  await device.api.post('/vehicles', {
    type: 'car',
    make: 'Renault',
    model: 'Clio',
    fuelType: 'petrol',
    odometer: 0,
  });
  const heldResponse = holdNextResponse(device, ({ url }) => url === '/me');
  device.account.sync.requestSync();
  const release = await heldResponse;
  const signOut = device.runtime.signOut();
  const nextSignIn = signIn(`other-${device.email}`);
  release();
  await signOut;
  expect(await listVehicles(await nextSignIn)).toEqual([]);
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
