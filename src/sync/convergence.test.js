import fc from 'fast-check';

import { createDevice, restartDevice, syncDevices } from '../../dev/testing/devices';
import { addRecord, addVehicle, editRecord } from '../../dev/testing/logbookFixtures';
import { loseNextResponse, refuseNextWrite } from '../../dev/testing/networkFaults';
import { spawnServer } from '../../dev/testing/spawnServer';
import { listRecords } from '../db/records';
import { deleteRecord, undoDeleteRecord } from '../services/records';
import { getSyncCounts } from '../services/syncStatus';
import { UNDO_DELAY_MS } from './editor';

const DEVICE_COUNT = 3;

// A restore would disturb the other tests on the shared server.
let server;
beforeAll(async () => {
  server = await spawnServer();
});
afterAll(() => server.close());

// Each step receives the device, one of its records (or undefined), a number and the scenario.
const STEPS = {
  async create({ account }, record, number, { vehicle, expectedIds }) {
    expectedIds.add((await addRecord(account, vehicle, { amountMinor: number })).id);
  },
  editNotes: ({ account }, record, number) =>
    record && editRecord(account, record, { notes: `${number}` }),
  editAmount: ({ account }, record, number) =>
    record && editRecord(account, record, { amountMinor: number }),
  async remove({ account }, record, number, { expectedIds }) {
    if (!record) return;
    await account.edit((editor) => editor.remove('record', record.id));
    expectedIds.delete(record.id);
  },
  async removeAndUndo({ account }, record) {
    if (!record) return;
    await deleteRecord(account, record.id);
    await account.sync.requestSync();
    await undoDeleteRecord(account, record.id);
  },
  toggleNetwork: ({ adapters: { network } }) =>
    network.setOnline(!network.store.getState().isOnline),
  loseResponse: (device) => loseNextResponse(device),
  failRequest: (device) => refuseNextWrite(device, 503, 'unavailable'),
  changeClock: ({ adapters }, record, number) => adapters.clock.advance((number - 500) * 60_000),
  restart: async (device) => Object.assign(device, await restartDevice(device)),
  backUpServer: ({ api }) => api.post('/dev/snapshot'),
  restoreServer: ({ api }) => api.post('/dev/restore'),
  sync: ({ account }) => account.sync.requestSync(),
};

const anySteps = fc.array(
  fc.record({
    name: fc.constantFrom(...Object.keys(STEPS), 'create', 'editNotes', 'editAmount', 'sync'),
    deviceIndex: fc.nat(DEVICE_COUNT - 1),
    number: fc.nat(1000),
  }),
  { minLength: 15, maxLength: 40, size: 'max' },
);

async function createScenario() {
  const devices = [await createDevice({ url: server.url })];
  const vehicle = await addVehicle(devices[0].account);
  const record = await addRecord(devices[0].account, vehicle);
  await syncDevices(devices[0]);
  while (devices.length < DEVICE_COUNT)
    devices.push(await createDevice({ email: devices[0].email, url: server.url }));
  await devices[0].api.post('/dev/snapshot');
  return { devices, vehicle, expectedIds: new Set([record.id]) };
}

async function runSteps(scenario, steps) {
  for (const { name, deviceIndex, number } of steps) {
    const device = scenario.devices[deviceIndex];
    const records = await listRecords(device.account.db, scenario.vehicle.id);
    // A sync runs behind the steps, and can remove the record between this read and its edit.
    await Promise.resolve(
      STEPS[name](device, records[number % records.length], number, scenario),
    ).catch((error) => {
      if (error.code !== 'deleted') throw error;
    });
  }
}

async function reconnectAndSync(devices) {
  for (const { account, adapters } of devices) {
    await account.sync.waitUntilIdle();
    adapters.network.setOnline(true);
    adapters.network.intercept = (config, send) => send(config);
    adapters.clock.advance(UNDO_DELAY_MS);
  }
  // The third round spreads a delete that was repeated in the second.
  await syncDevices(...devices, ...devices, ...devices);
}

test('three devices converge after any edits, failures, restores and syncs', async () => {
  const property = fc.asyncProperty(anySteps, async (steps) => {
    const scenario = await createScenario();
    const { devices, vehicle, expectedIds } = scenario;
    await runSteps(scenario, steps);
    await reconnectAndSync(devices);

    const newPhone = await createDevice({ email: devices[0].email, url: server.url });
    const serverRecords = await listRecords(newPhone.account.db, vehicle.id);
    expect(new Set(serverRecords.map(({ id }) => id))).toEqual(expectedIds);
    for (const { account } of devices) {
      expect(await listRecords(account.db, vehicle.id)).toEqual(serverRecords);
      expect((await getSyncCounts(account)).unsentCount).toBe(0);
    }
  });
  await fc.assert(property, { numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 20) });
}, 300_000);
