import { generateRecords } from '../../dev/demo/generateRecords.mjs';
import { createDevice, syncDevices } from '../../dev/testing/devices';
import { importContent } from '../../dev/testing/importFlow';
import { addRecord, addVehicle } from '../../dev/testing/logbookFixtures';
import { editOffline } from '../../dev/testing/networkFaults';
import { listRecords } from '../db/records';
import { getSyncCounts } from '../services/syncStatus';

const RECORD_COUNT = 300;

let device;
let vehicle;

beforeEach(async () => {
  device = await createDevice();
  vehicle = await addVehicle(device.account);
  await syncDevices(device);
});

const getDatabase = ({ adapters }) => [...adapters.sqlite.databases.values()][0];
const countRecords = async ({ account }) => (await listRecords(account.db, vehicle.id)).length;

/** SQLite raises `max_page_count` to the current size, so the file can no longer grow. */
const fillDisk = (phone) => getDatabase(phone).exec('VACUUM; PRAGMA max_page_count = 1');
const freeDisk = (phone) => getDatabase(phone).exec('PRAGMA max_page_count = 1000000');

test('a pull that fills the disk is completed once there is space', async () => {
  const records = generateRecords({ recordCount: RECORD_COUNT, endDate: '2026-01-01' });
  const items = records.map((values) => ({ ...values, vehicleId: vehicle.id }));
  await device.api.post('/records/batch', { items });
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  fillDisk(device);
  await expect(syncDevices(device)).rejects.toThrow('local_failure');
  logError.mockRestore();

  freeDisk(device);
  await syncDevices(device);
  expect(await countRecords(device)).toBe(RECORD_COUNT);
});

test('an import that fills the disk adds nothing, and keeps the unsent edits', async () => {
  await editOffline(device, (account) => addRecord(account, vehicle));
  fillDisk(device);
  const rows = Array.from({ length: RECORD_COUNT }, (_, index) => `2026-01-05,${index + 1}`);
  const content = ['Date,Amount', ...rows].join('\n');
  await expect(importContent(device.account, content)).rejects.toThrow('disk is full');
  expect(await countRecords(device)).toBe(1);
  expect((await getSyncCounts(device.account)).unsentCount).toBe(1);
});
