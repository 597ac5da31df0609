import { addBusinessTrips, loadReport } from '../../../dev/testing/allowanceFixtures';
import { createDevice, createOfflineDevice, syncDevices } from '../../../dev/testing/devices';
import { addVehicle } from '../../../dev/testing/logbookFixtures';
import { addMemberDevice, transferVehicle } from '../../../dev/testing/sharingFixtures';
import { createRecordingDevice, recordTrip } from '../../../dev/testing/tripFixtures';
import { TAX_SCALE_SET } from '../../../domain/allowance/taxScales';
import { inviteMember } from '../sharing';
import { deleteVehicle } from '../vehicles';
import { downloadTaxScales, loadAllowanceYear, savePowerBand } from './allowance';

const CLIO = { plate: 'AB-123-CD', fiscalPower: 5 };

async function createDriver(device) {
  const vehicle = await addVehicle(device.account, CLIO);
  await addBusinessTrips(device.account, vehicle, { distancesKm: [1500, 2500] });
  return { ...device, vehicle };
}

const getTotalMinor = async ({ account }) => (await loadReport(account)).allowance.totalMinor;

test('personal trips and other years do not count', async () => {
  const driver = await createDriver(await createOfflineDevice());
  const { account, vehicle } = driver;
  await addBusinessTrips(account, vehicle, { year: 2024, distancesKm: [100] });
  await addBusinessTrips(account, vehicle, { year: 2026, distancesKm: [100] });
  const times = { startAt: '2025-01-01T12:00:00.000Z', endAt: '2025-01-01T13:00:00.000Z' };
  await addBusinessTrips(account, vehicle, { distancesKm: [100], category: 'personal', ...times });
  expect(await getTotalMinor(driver)).toBe(254_400);
});

test('an unconfirmed trip is counted apart', async () => {
  const device = await createRecordingDevice();
  await recordTrip(device);
  expect(await loadAllowanceYear(device.account, 2027)).toMatchObject({
    pendingTripCount: 1,
    groups: [{ distanceKm: 0 }],
  });
});

test('the trips of another member do not count', async () => {
  const owner = await createDriver(await createDevice());
  const editor = await addMemberDevice(owner, owner.vehicle, 'editor');
  await addBusinessTrips(editor.account, owner.vehicle, { distancesKm: [700] });
  await syncDevices(editor, owner);
  expect(await getTotalMinor(owner)).toBe(254_400);
});

test('the trips of a transferred vehicle still count for their driver', async () => {
  const seller = await createDriver(await createDevice());
  await transferVehicle(seller, seller.vehicle, await createDevice());
  expect(await loadReport(seller.account)).toMatchObject({
    vehicle: { ...CLIO, isFormer: true },
    allowance: { totalMinor: 254_400 },
  });
});

test('a vehicle that is transferred and shared back counts as one', async () => {
  const seller = await createDriver(await createDevice());
  const buyer = await createDevice();
  await transferVehicle(seller, seller.vehicle, buyer);
  await inviteMember(buyer.account, seller.vehicle.id, { email: seller.email, role: 'editor' });
  await syncDevices(seller);
  const times = { startAt: '2025-01-01T12:00:00.000Z', endAt: '2025-01-01T13:00:00.000Z' };
  await addBusinessTrips(seller.account, seller.vehicle, { distancesKm: [2000], ...times });
  expect(await getTotalMinor(seller)).toBe(353_700);
});

test('the trips of a vehicle deleted offline still count', async () => {
  const driver = await createDriver(await createOfflineDevice());
  await deleteVehicle(driver.account, driver.vehicle.id);
  expect(await getTotalMinor(driver)).toBe(254_400);
});

test('a chosen power band is remembered for its vehicle', async () => {
  const { account, vehicle } = await createDriver(await createOfflineDevice());
  await savePowerBand(account, vehicle.id, 'car_7');
  await savePowerBand(account, 'another vehicle', 'car_3');
  const { powerBandIdsByVehicle } = await loadAllowanceYear(account, 2026);
  expect(powerBandIdsByVehicle[vehicle.id]).toBe('car_7');
});

describe('scales from the server', () => {
  async function downloadScales(scaleSet) {
    const { account, adapters } = await createOfflineDevice();
    adapters.network.setOnline(true);
    adapters.network.intercept = async () => ({ status: 200, data: scaleSet });
    await downloadTaxScales(account);
    return account;
  }

  const newScale = { ...TAX_SCALE_SET.items[0], year: 2040 };

  test('the server serves the scales that the app ships', async () => {
    const { api } = await createDevice();
    expect(await api.get('/tax-scales')).toEqual(TAX_SCALE_SET);
  });

  test('a newer version adds its year', async () => {
    const account = await downloadScales({ version: TAX_SCALE_SET.version + 1, items: [newScale] });
    expect((await loadAllowanceYear(account, 2040)).scales).toEqual([newScale]);
  });

  test('an older version is ignored', async () => {
    const account = await downloadScales({ version: TAX_SCALE_SET.version - 1, items: [newScale] });
    expect((await loadAllowanceYear(account, 2040)).scales).toEqual([]);
  });
});
