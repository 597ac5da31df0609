import { createDevice, createOfflineDevice, syncDevices } from '../../dev/testing/devices';
import { addRecord, addVehicle, editRecord, getVehicle } from '../../dev/testing/logbookFixtures';
import { addMemberDevice, transferVehicle } from '../../dev/testing/sharingFixtures';
import { DAY_MS, toIsoTime } from '../../domain/dates';
import { FREE_RECORD_LIMIT } from '../../domain/plans';
import { listRecords } from '../db/records';
import { canAddRecord, canAddVehicle, getRecordAccess } from './access';
import { addDueOccurrences } from './recurringExpenses';
import { getRejectedEdits } from './syncStatus';
import { listVehicles } from './vehicles';

// The phone predicts the server's limits. These tests compare the two on the same logbook.

async function addRecords({ account, adapters }, vehicle, recordCount, values) {
  const records = [];
  // The clock starts in the past, because the server caps `createdAt` at its own time.
  adapters.clock.advance(-recordCount * 1000);
  for (let index = 0; index < recordCount; index += 1) {
    adapters.clock.advance(1000);
    records.push(await addRecord(account, vehicle, values));
  }
  return records;
}

async function setPremiumUntil(device, premiumUntil) {
  await syncDevices(device);
  await device.api.post('/dev/premium', { email: device.email, premiumUntil });
  await syncDevices(device);
}

const endPremium = (device) => setPremiumUntil(device, toIsoTime(Date.now() - DAY_MS));

async function listRejectionCodes(device) {
  await syncDevices(device);
  return (await getRejectedEdits(device.account)).map(({ errorCode }) => errorCode);
}

const canAddFreeVehicle = async ({ account }) =>
  canAddVehicle({ isPremium: false, vehicles: await listVehicles(account) });

describe('the free plan', () => {
  test('the phone and the server both refuse a second vehicle', async () => {
    const device = await createDevice({ premium: false });
    await addVehicle(device.account);
    expect(await canAddFreeVehicle(device)).toBe(false);
    await addVehicle(device.account);
    expect(await listRejectionCodes(device)).toEqual(['vehicle_limit_reached']);
  });

  test('the phone and the server both refuse the record after the limit', async () => {
    const device = await createDevice({ premium: false });
    const vehicle = await addVehicle(device.account);
    await addRecords(device, vehicle, FREE_RECORD_LIMIT);
    expect(canAddRecord(await getVehicle(device.account, vehicle.id), 'fuel')).toBe(false);
    await addRecord(device.account, vehicle);
    expect(await listRejectionCodes(device)).toEqual(['record_limit_reached']);
  });

  test('the record limit holds offline, and spares mileage readings', async () => {
    const device = await createOfflineDevice({ premium: false });
    const { id } = await addVehicle(device.account);
    await addRecords(device, { id }, FREE_RECORD_LIMIT);
    const vehicle = await getVehicle(device.account, id);
    const kinds = ['expense', 'odometer'];
    expect(kinds.map((kind) => canAddRecord(vehicle, kind))).toEqual([false, true]);
  });

  test('recurring expenses stop at the record limit', async () => {
    const device = await createDevice({ premium: false });
    const { id: vehicleId } = await addVehicle(device.account);
    await syncDevices(device);
    await device.api.post('/recurring-expenses', {
      vehicleId,
      startDate: '2020-01-05',
      intervalMonths: 1,
      amountMinor: 3000,
      currency: 'EUR',
      category: 'insurance',
    });
    await syncDevices(device);
    await addDueOccurrences(device.account);
    expect(await listRejectionCodes(device)).toEqual([]);
    expect((await getVehicle(device.account, vehicleId)).access.remainingRecordCount).toBe(0);
  });

  test('a shared vehicle follows its owner’s plan and does not count as the member’s', async () => {
    const owner = await createDevice();
    const vehicle = await addVehicle(owner.account);
    await addRecords(owner, vehicle, FREE_RECORD_LIMIT);
    const member = await addMemberDevice(owner, vehicle, 'editor', { premium: false });
    expect(canAddRecord(await getVehicle(member.account, vehicle.id), 'fuel')).toBe(true);
    expect(await canAddFreeVehicle(member)).toBe(true);
  });

  test('a transferred second vehicle is read-only, although it was created first', async () => {
    const seller = await createDevice();
    const soldVehicle = await addVehicle(seller.account);
    const buyer = await createDevice({ premium: false });
    const ownVehicle = await addVehicle(buyer.account);
    await transferVehicle(seller, soldVehicle, buyer);
    expect((await getVehicle(buyer.account, soldVehicle.id)).access.isReadOnly).toBe(true);
    expect((await getVehicle(buyer.account, ownVehicle.id)).access.isReadOnly).toBe(false);
  });
});

describe('after a lapse', () => {
  let device;
  let firstVehicle;
  let secondVehicle;
  let records;

  beforeEach(async () => {
    device = await createDevice();
    firstVehicle = await addVehicle(device.account);
    records = await addRecords(device, firstVehicle, FREE_RECORD_LIMIT + 1);
    secondVehicle = await addVehicle(device.account);
    await endPremium(device);
  });

  async function getAccess(record) {
    return getRecordAccess(
      device.account,
      await getVehicle(device.account, firstVehicle.id),
      record,
    );
  }

  test('a new phone still receives every vehicle and record', async () => {
    const { account } = await createDevice({ email: device.email, premium: false });
    expect(await listVehicles(account)).toHaveLength(2);
    expect(await listRecords(account.db, firstVehicle.id)).toHaveLength(records.length);
  });

  test('the second vehicle is read-only on the phone and the server, and can be deleted', async () => {
    const { access } = await getVehicle(device.account, secondVehicle.id);
    expect(access).toMatchObject({ canWrite: false, canEdit: false, canManage: true });
    await addRecord(device.account, secondVehicle);
    expect(await listRejectionCodes(device)).toEqual(['read_only']);
  });

  test('the last record within the limit stays editable', async () => {
    const record = records[FREE_RECORD_LIMIT - 1];
    expect((await getAccess(record)).canEdit).toBe(true);
    await editRecord(device.account, record, { notes: 'Edited' });
    expect(await listRejectionCodes(device)).toEqual([]);
  });

  test('the first record beyond the limit is read-only, and can be deleted', async () => {
    const record = records[FREE_RECORD_LIMIT];
    expect(await getAccess(record)).toMatchObject({ canEdit: false, canDelete: true });
    await editRecord(device.account, record, { notes: 'Edited' });
    expect(await listRejectionCodes(device)).toEqual(['read_only']);
  });

  test('Premium makes everything editable again', async () => {
    await setPremiumUntil(device, toIsoTime(Date.now() + DAY_MS));
    expect((await getVehicle(device.account, secondVehicle.id)).access.canWrite).toBe(true);
    expect((await getAccess(records.at(-1))).canEdit).toBe(true);
  });
});

test('Premium lapses offline by the phone’s clock', async () => {
  const user = { premiumUntil: '2026-06-01T00:00:00.000Z' };
  const { account, adapters } = await createOfflineDevice({ time: '2026-05-01', user });
  await addVehicle(account);
  adapters.clock.advance(DAY_MS);
  const { id } = await addVehicle(account);
  adapters.clock.setTime(user.premiumUntil);
  expect((await getVehicle(account, id)).access.isReadOnly).toBe(true);
});
