import { createDevice, syncDevices } from '../../dev/testing/devices';
import { addRecord, addVehicle, editRecord } from '../../dev/testing/logbookFixtures';
import { editOffline, refuseRequests } from '../../dev/testing/networkFaults';
import { DAY_MS } from '../../domain/dates';
import { findRecord, listRecords } from '../db/records';
import { deleteRecord, undoDeleteRecord } from '../services/records';
import { getRejectedEdits, getSyncCounts, retryRejectedEdits } from '../services/syncStatus';

const MAX_BODY_LENGTH = 2000;

let device;
let vehicle;
let record;

beforeEach(async () => {
  device = await createDevice();
  vehicle = await addVehicle(device.account);
  record = await addRecord(device.account, vehicle);
  await syncDevices(device);
});

async function countServerRecords() {
  const { account } = await createDevice({ email: device.email });
  return (await listRecords(account.db, vehicle.id)).length;
}

describe.each([
  ['the API', 'payload_too_large'],
  ['a proxy', null],
])('when %s limits the size of a request', (_limiter, code) => {
  beforeEach(async () => {
    refuseRequests(device, ({ data }) => data?.length > MAX_BODY_LENGTH, 413, code);
    await editOffline(device, async (account) => {
      await addRecord(account, vehicle, { notes: 'x'.repeat(MAX_BODY_LENGTH) });
      for (let index = 0; index < 8; index += 1) await addRecord(account, vehicle);
    });
    await syncDevices(device);
  });

  test('a batch arrives in parts', async () => {
    expect(await countServerRecords()).toBe(9);
  });

  test('a record that is too large alone goes to the Not saved list', async () => {
    expect(await getRejectedEdits(device.account)).toMatchObject([
      { errorCode: 'payload_too_large' },
    ]);
  });
});

test('an edit on which the server keeps failing does not stop the pull', async () => {
  await device.api.patch(`/records/${record.id}`, { vendor: 'Other phone' });
  refuseRequests(device, ({ method }) => method === 'patch', 500, 'internal_error');
  await editRecord(device.account, record, { notes: 'Queued' });
  await device.account.sync.waitUntilIdle();
  expect(await findRecord(device.account.db, record.id)).toMatchObject({
    vendor: 'Other phone',
    notes: 'Queued',
  });
  expect(device.account.sync.store.getState().errorCode).toBe('internal_error');
});

describe('a refusal after which the connection fails before the pull', () => {
  beforeEach(() => {
    const { network } = device.adapters;
    function isWrite({ method }) {
      network.setOnline(method === 'get');
      return method !== 'get';
    }
    refuseRequests(device, isWrite, 403, 'read_only');
  });

  async function retryAfter(edit) {
    await edit(device.account);
    await device.account.sync.waitUntilIdle();
    await retryRejectedEdits(device.account, await getRejectedEdits(device.account));
    return getSyncCounts(device.account);
  }

  test('Retry queues the edit again', async () => {
    const edit = (account) => editRecord(account, record, { notes: 'Refused' });
    expect(await retryAfter(edit)).toMatchObject({ unsentCount: 1, rejectedCount: 0 });
  });

  test('Retry leaves a delete listed until its record is back', async () => {
    const edit = (account) => account.edit((editor) => editor.remove('record', record.id));
    expect(await retryAfter(edit)).toMatchObject({ unsentCount: 0, rejectedCount: 1 });
  });
});

test('Undo is refused once a clock set back has released the delete', async () => {
  await editOffline(device, (account) => deleteRecord(account, record.id));
  device.adapters.clock.advance(-DAY_MS);
  expect(await undoDeleteRecord(device.account, record.id)).toBe(false);
});
