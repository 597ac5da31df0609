import { generateRecords } from '../../dev/demo/generateRecords.mjs';
import { createDevice, restartDevice, syncDevices } from '../../dev/testing/devices';
import { addRecord, addVehicle, editRecord } from '../../dev/testing/logbookFixtures';
import { editOffline, loseNextResponse, refuseNextWrite } from '../../dev/testing/networkFaults';
import { DAY_MS } from '../../domain/dates';
import { LOGBOOK_TOPIC } from '../db/openDatabase';
import { findRecord, listRecords } from '../db/records';
import { getUser, updateUser } from '../services/profile';
import { deleteRecord, undoDeleteRecord } from '../services/records';
import {
  discardRejectedEdits,
  getRejectedEdits,
  getSyncCounts,
  retryRejectedEdits,
} from '../services/syncStatus';
import { deleteVehicle, listVehicles } from '../services/vehicles';
import { UNDO_DELAY_MS } from './editor';
import { getRetryDelayMs } from './syncEngine';

let first;
let second;
let vehicle;
let record;

beforeEach(async () => {
  first = await createDevice();
  vehicle = await addVehicle(first.account);
  record = await addRecord(first.account, vehicle);
  await syncDevices(first);
  second = await createDevice({ email: first.email });
});

const getRecordOn = ({ account }) => findRecord(account.db, record.id);
const countRecordsOn = async ({ account }) => (await listRecords(account.db, vehicle.id)).length;

const editRecordOffline = (device, values) =>
  editOffline(device, (account) => editRecord(account, record, values));

describe('merging', () => {
  test('two devices that edit different fields both keep their change', async () => {
    await editRecordOffline(first, { notes: 'From the first' });
    await editRecordOffline(second, { amountMinor: 999 });
    await syncDevices(first, second, first);
    const expected = { notes: 'From the first', amountMinor: 999 };
    expect([await getRecordOn(first), await getRecordOn(second)]).toMatchObject([
      expected,
      expected,
    ]);
  });

  test('the later edit of a field wins although it arrives first', async () => {
    await editRecordOffline(first, { notes: 'Earlier' });
    second.adapters.clock.advance(1000);
    await editRecordOffline(second, { notes: 'Later' });
    await new Promise((resolve) => setTimeout(resolve, 50));
    await syncDevices(second, first);
    expect((await getRecordOn(first)).notes).toBe('Later');
  });

  test('an edit from a phone whose clock is a year behind is not lost', async () => {
    second.adapters.clock.advance(-365 * DAY_MS);
    await editRecord(second.account, record, { notes: 'Wrong clock' });
    await syncDevices(second, first);
    expect((await getRecordOn(first)).notes).toBe('Wrong clock');
  });

  test('an edit of a record deleted elsewhere goes to the Not saved list', async () => {
    await first.account.edit((editor) => editor.remove('record', record.id));
    await editRecordOffline(second, { notes: 'Too late' });
    await syncDevices(first, second);
    expect(await getRecordOn(second)).toBeNull();
    expect(await getRejectedEdits(second.account)).toMatchObject([
      { errorCode: 'deleted', payload: { notes: 'Too late' } },
    ]);
  });

  test('a record added to a vehicle deleted elsewhere goes to the Not saved list', async () => {
    await first.api.delete(`/vehicles/${vehicle.id}`);
    await addRecord(second.account, vehicle);
    await syncDevices(second);
    expect(await getRejectedEdits(second.account)).toMatchObject([
      { errorCode: 'vehicle_deleted' },
    ]);
  });

  test('a pull keeps a field whose edit is still queued', async () => {
    await first.api.patch(`/records/${record.id}`, { notes: 'Server', vendor: 'Server' });
    await editOffline(second, async (account) => {
      await deleteRecord(account, (await addRecord(account, vehicle)).id);
      await editRecord(account, record, { notes: 'Queued behind a held delete' });
    });
    await syncDevices(second);
    expect(await getRecordOn(second)).toMatchObject({
      notes: 'Queued behind a held delete',
      vendor: 'Server',
    });
  });

  test('a deleted vehicle leaves the other device with its records', async () => {
    await deleteVehicle(first.account, vehicle.id);
    await syncDevices(first, second);
    expect([await listVehicles(second.account), await countRecordsOn(second)]).toEqual([[], 0]);
  });

  test('a sync that brings nothing new refreshes no screen', async () => {
    const listener = jest.fn();
    second.account.database.subscribe(listener);
    await syncDevices(second);
    expect(listener).not.toHaveBeenCalledWith(LOGBOOK_TOPIC);
  });

  test('settings reach the other device', async () => {
    await updateUser(first.account, { units: 'mi' });
    await syncDevices(first, second);
    expect((await getUser(second.account)).units).toBe('mi');
  });

  test('more records than one batch and one page arrive whole', async () => {
    const records = generateRecords({ recordCount: 1200, endDate: '2026-01-01' });
    await first.account.edit((editor) =>
      editor.createMany(
        'record',
        records.map((values) => ({ ...values, vehicleId: vehicle.id })),
      ),
    );
    await syncDevices(first, second);
    expect(await countRecordsOn(second)).toBe(1201);
  });
});

describe('undo', () => {
  beforeEach(async () => {
    await deleteRecord(first.account, record.id);
  });

  test('a delete is not sent while it can be undone', async () => {
    await syncDevices(first, second);
    expect(await countRecordsOn(second)).toBe(1);
  });

  test('a delete is sent after the delay', async () => {
    first.adapters.clock.advance(UNDO_DELAY_MS);
    await syncDevices(first, second);
    expect(await countRecordsOn(second)).toBe(0);
  });

  test('a restored record has the changes pulled meanwhile', async () => {
    await editRecord(second.account, record, { notes: 'Meanwhile' });
    await syncDevices(second, first);
    await undoDeleteRecord(first.account, record.id);
    await syncDevices(first);
    expect((await getRecordOn(first)).notes).toBe('Meanwhile');
  });
});

describe('failures', () => {
  test('a lost response and its replay make no duplicate', async () => {
    loseNextResponse(first);
    await addRecord(first.account, vehicle);
    await first.account.sync.waitUntilIdle();
    await syncDevices(first, second);
    expect(await countRecordsOn(second)).toBe(2);
  });

  test('an app killed with a full outbox loses nothing', async () => {
    await editOffline(first, async (account) => {
      for (let index = 0; index < 5; index += 1) await addRecord(account, vehicle);
    });
    await syncDevices(await restartDevice(first), second);
    expect(await countRecordsOn(second)).toBe(6);
  });

  test.each([
    [500, 'internal_error'],
    [507, 'storage_full'],
    [429, 'rate_limited'],
    [401, 'unauthenticated'],
    [404, null],
  ])('status %i with the code %s keeps the edit queued', async (status, code) => {
    refuseNextWrite(first, status, code);
    await editRecord(first.account, record, { notes: 'Kept' });
    await first.account.sync.waitUntilIdle();
    expect(await getSyncCounts(first.account)).toMatchObject({ unsentCount: 1, rejectedCount: 0 });
  });

  test('the retry delay doubles up to five minutes', () => {
    expect([1, 2, 3, 20].map(getRetryDelayMs)).toEqual([2000, 4000, 8000, 300_000]);
  });

  test('reconnecting starts a sync', async () => {
    const stop = first.account.sync.start();
    await editRecordOffline(first, { notes: 'After the tunnel' });
    await first.account.sync.waitUntilIdle();
    stop();
    expect((await first.api.get(`/records/${record.id}`)).notes).toBe('After the tunnel');
  });
});

describe('an edit that the server refuses', () => {
  let edits;

  beforeEach(async () => {
    refuseNextWrite(first, 403, 'forbidden');
    await editRecord(first.account, record, { notes: 'Refused' });
    await syncDevices(first);
    edits = await getRejectedEdits(first.account);
  });

  test('gives way to the state of the server', async () => {
    expect((await getRecordOn(first)).notes).toBe('');
  });

  test('can be retried', async () => {
    await retryRejectedEdits(first.account, edits);
    await syncDevices(first, second);
    expect((await getRecordOn(second)).notes).toBe('Refused');
  });

  test('can be discarded', async () => {
    await discardRejectedEdits(first.account, edits);
    expect(await getRejectedEdits(first.account)).toEqual([]);
  });
});

test('a refused vehicle and its records return when they are retried', async () => {
  refuseNextWrite(first, 403, 'vehicle_limit_reached');
  await editOffline(first, async (account) => {
    vehicle = await addVehicle(account);
    await addRecord(account, vehicle);
  });
  await syncDevices(first);
  await retryRejectedEdits(first.account, await getRejectedEdits(first.account));
  await syncDevices(first, second);
  expect(await countRecordsOn(second)).toBe(1);
});
