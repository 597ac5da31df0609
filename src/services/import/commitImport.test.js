import { createDevice, createOfflineDevice, syncDevices } from '../../../dev/testing/devices';
import { FUELIO_EXPORT, FUELLY_EXPORT, joinRows } from '../../../dev/testing/importFixtures';
import { importContent, previewImport } from '../../../dev/testing/importFlow';
import { addRecord, addVehicle } from '../../../dev/testing/logbookFixtures';
import { addDays } from '../../../domain/dates';
import { countOutboxEntries } from '../../db/outbox';
import { listRecords } from '../../db/records';
import { listVehicles } from '../vehicles';
import { getLastImport, undoImport } from './lastImport';

const getDate = (index) => addDays('2020-01-01', index);
const createTollsCsv = (rowCount) =>
  joinRows('Date,Type,Cost', ...Array.from({ length: rowCount }, (_, i) => `${getDate(i)},Toll,8`));

async function createDeviceWithVehicle(options) {
  const { account } = await createOfflineDevice(options);
  return { account, vehicle: await addVehicle(account) };
}

test('creates the vehicle that the file describes', async () => {
  const { account } = await createOfflineDevice();
  await importContent(account, FUELIO_EXPORT);
  expect(await listVehicles(account)).toMatchObject([
    {
      make: 'Fiat',
      model: 'Panda',
      year: 2018,
      plate: 'AB-123-CD',
      fuelType: 'cng',
      initialOdometer: 20_000,
      odometer: 20_700,
    },
  ]);
});

test.each([
  ['Fuelio', FUELIO_EXPORT],
  ['Fuelly', FUELLY_EXPORT],
])('a repeated %s import adds nothing', async (_format, content) => {
  const { account } = await createOfflineDevice();
  await importContent(account, content);
  expect((await previewImport(account, content)).plan.vehiclePlans).toEqual([]);
});

test('imports a double submission on request', async () => {
  const { account } = await createOfflineDevice();
  const receipt = await importContent(account, FUELLY_EXPORT, { includesDuplicates: true });
  expect(receipt.counts.fuel).toBe(6);
});

test('a failure part of the way through leaves nothing behind', async () => {
  const { account, vehicle } = await createDeviceWithVehicle();
  const entryCount = await countOutboxEntries(account.db);
  function onProgress(progress) {
    if (progress > 0.5) throw new Error('database or disk is full');
  }
  await expect(importContent(account, createTollsCsv(500), { onProgress })).rejects.toThrow('disk');
  expect(await listRecords(account.db, vehicle.id)).toEqual([]);
  expect(await countOutboxEntries(account.db)).toBe(entryCount);
});

test('reports progress up to 1', async () => {
  const { account } = await createDeviceWithVehicle();
  const onProgress = jest.fn();
  await importContent(account, createTollsCsv(400), { onProgress });
  expect(onProgress.mock.calls.flat()).toEqual([0.5, 1]);
});

describe('on the free plan', () => {
  test('imports the newest records that fit', async () => {
    const { account, vehicle } = await createDeviceWithVehicle({ premium: false });
    await addRecord(account, vehicle);
    await importContent(account, createTollsCsv(25));
    const records = await listRecords(account.db, vehicle.id);
    expect([records.length, records.at(-1).date]).toEqual([20, getDate(6)]);
  });

  test('tells how many records do not fit before importing', async () => {
    const { account } = await createDeviceWithVehicle({ premium: false });
    expect((await previewImport(account, createTollsCsv(25))).plan.overLimitCount).toBe(5);
  });

  test('does not limit mileage readings', async () => {
    const { account } = await createDeviceWithVehicle({ premium: false });
    const lines = Array.from({ length: 25 }, (_, index) => `${getDate(index)},${100 + index}`);
    const receipt = await importContent(account, joinRows('Date,Odometer', ...lines));
    expect(receipt.counts.odometer).toBe(25);
  });
});

describe('undo', () => {
  test('keeps the records that were there before', async () => {
    const { account, vehicle } = await createDeviceWithVehicle();
    const record = await addRecord(account, vehicle);
    await undoImport(account, await importContent(account, createTollsCsv(3)));
    expect(await listRecords(account.db, vehicle.id)).toMatchObject([{ id: record.id }]);
  });

  test('removes a vehicle that the import created', async () => {
    const { account } = await createOfflineDevice();
    await importContent(account, FUELIO_EXPORT);
    await undoImport(account, await getLastImport(account));
    expect([await listVehicles(account), await getLastImport(account)]).toEqual([[], null]);
  });

  test('keeps a created vehicle that has gained a record since', async () => {
    const { account } = await createOfflineDevice();
    const receipt = await importContent(account, FUELIO_EXPORT);
    const [vehicle] = await listVehicles(account);
    const record = await addRecord(account, vehicle);
    await undoImport(account, receipt);
    expect(await listRecords(account.db, vehicle.id)).toMatchObject([{ id: record.id }]);
  });
});

describe('with the server', () => {
  test('syncs 600 records in two requests, and another phone receives them', async () => {
    const phone = await createDevice();
    const vehicle = await addVehicle(phone.account);
    await syncDevices(phone);
    const urls = [];
    phone.account.http.interceptors.request.use((request) => {
      if (request.method === 'post') urls.push(request.url);
      return request;
    });

    await importContent(phone.account, createTollsCsv(600));
    await syncDevices(phone);

    const otherPhone = await createDevice({ email: phone.email });
    expect(urls).toEqual(['/records/batch', '/records/batch']);
    expect(await listRecords(otherPhone.account.db, vehicle.id)).toHaveLength(600);
  });

  test('a file can be imported again after an undo', async () => {
    const phone = await createDevice({ premium: false });
    await undoImport(phone.account, await importContent(phone.account, FUELIO_EXPORT));
    await importContent(phone.account, FUELIO_EXPORT);
    await syncDevices(phone);

    const { account } = await createDevice({ email: phone.email, premium: false });
    const [vehicle] = await listVehicles(account);
    expect(await listRecords(account.db, vehicle.id)).toHaveLength(7);
  });
});
