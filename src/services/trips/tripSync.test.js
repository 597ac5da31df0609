import { createDevice, syncDevices } from '../../../dev/testing/devices';
import { addVehicle } from '../../../dev/testing/logbookFixtures';
import { editOffline, refuseNextWrite } from '../../../dev/testing/networkFaults';
import { addMemberDevice } from '../../../dev/testing/sharingFixtures';
import { addTrip, recordTrip, startAutoTrips } from '../../../dev/testing/tripFixtures';
import { tripDetails } from '../../db/schema/trips';
import { decideTransfer, removeMember, startTransfer } from '../sharing';
import { discardRejectedEdits, getRejectedEdits } from '../syncStatus';
import { deleteVehicle } from '../vehicles';
import { confirmTrips, saveTrip, setTripCategory, undoConfirmTrips } from './tripEdits';
import { getTrip, listPendingTrips } from './tripQueries';

async function createSyncedTrip() {
  const device = await startAutoTrips(await createDevice());
  const vehicle = await addVehicle(device.account);
  const { id: tripId } = await recordTrip(device);
  await saveTrip(device.account, tripId, { vehicleId: vehicle.id, purpose: 'Delivery' });
  await syncDevices(device);
  return { device, vehicle, tripId };
}

test('a new phone gets the trip without its route or purpose', async () => {
  const { device, tripId } = await createSyncedTrip();
  const newDevice = await createDevice({ email: device.email });

  expect(await getTrip(newDevice.account, tripId)).toMatchObject({
    distanceKm: expect.closeTo(12, 0),
    route: null,
    purpose: '',
  });
});

test('an edit on a new phone leaves the route on the phone that recorded it', async () => {
  const { device, tripId } = await createSyncedTrip();
  const newDevice = await createDevice({ email: device.email });

  await saveTrip(newDevice.account, tripId, { distanceKm: 13 });
  await syncDevices(newDevice, device);

  expect(await getTrip(device.account, tripId)).toMatchObject({
    distanceKm: 13,
    route: expect.any(Array),
    purpose: 'Delivery',
  });
});

test('a trip confirmed again after a synced Undo counts once', async () => {
  const device = await startAutoTrips(await createDevice());
  const { account, api } = device;
  const { id: vehicleId } = await addVehicle(account);
  const trips = await confirmTrips(account, [(await recordTrip(device)).id], { vehicleId });
  await syncDevices(device);
  await undoConfirmTrips(account, trips);
  await syncDevices(device);

  const [{ id }] = await listPendingTrips(account);
  await confirmTrips(account, [id], { vehicleId });
  await syncDevices(device);

  expect((await api.get('/vehicles')).items[0].odometer).toBeCloseTo(50_012, 0);
});

test('the category of a trip whose vehicle was deleted still syncs', async () => {
  const { device, vehicle, tripId } = await createSyncedTrip();
  await deleteVehicle(device.account, vehicle.id);
  await syncDevices(device);

  await setTripCategory(device.account, tripId, 'business');
  await syncDevices(device);

  const newDevice = await createDevice({ email: device.email });
  expect(await getTrip(newDevice.account, tripId)).toMatchObject({
    vehicleId: null,
    vehicleName: 'Renault Clio',
    category: 'business',
  });
});

test('two phones that edit the distance and the category both keep their change', async () => {
  const { device, tripId } = await createSyncedTrip();
  const newDevice = await createDevice({ email: device.email });
  await editOffline(newDevice, (account) => saveTrip(account, tripId, { distanceKm: 13 }));
  await setTripCategory(device.account, tripId, 'business');
  await syncDevices(device, newDevice, device);
  expect(await getTrip(device.account, tripId)).toMatchObject({
    distanceKm: 13,
    category: 'business',
  });
});

test('a delete on another phone wins over a queued edit', async () => {
  const { device, tripId } = await createSyncedTrip();
  await device.api.delete(`/trips/summaries/${tripId}`);
  await setTripCategory(device.account, tripId, 'business');
  await syncDevices(device);
  expect(await getTrip(device.account, tripId)).toBeNull();
});

test('a category set offline after deleting the vehicle syncs', async () => {
  const { device, vehicle, tripId } = await createSyncedTrip();
  await editOffline(device, async (account) => {
    await deleteVehicle(account, vehicle.id);
    await setTripCategory(account, tripId, 'business');
  });
  await syncDevices(device);
  expect((await getTrip(device.account, tripId)).category).toBe('business');
});

describe('the route and purpose leave the phone', () => {
  const listDetails = ({ db }) => db.select().from(tripDetails);

  test('when the trip is deleted on another phone', async () => {
    const { device, tripId } = await createSyncedTrip();
    await device.api.delete(`/trips/summaries/${tripId}`);
    await syncDevices(device);
    expect(await listDetails(device.account)).toEqual([]);
  });

  test('when a refused trip is discarded', async () => {
    const device = await createDevice();
    const vehicle = await addVehicle(device.account);
    await syncDevices(device);
    refuseNextWrite(device, 403, 'read_only');
    await addTrip(device.account, vehicle);
    await syncDevices(device);
    await discardRejectedEdits(device.account, await getRejectedEdits(device.account));
    expect(await listDetails(device.account)).toEqual([]);
  });

  test('when the address signs up again after its account was deleted elsewhere', async () => {
    const { device } = await createSyncedTrip();
    await device.api.delete('/me');
    await device.runtime.signOut();
    const { api } = await createDevice({ email: device.email });
    const account = await device.runtime.signIn(api.session);
    await syncDevices({ account });
    expect(await listDetails(account)).toEqual([]);
  });
});

describe('a trip confirmed offline stays with its author', () => {
  let owner;
  let vehicle;

  beforeEach(async () => {
    owner = await createDevice();
    vehicle = await addVehicle(owner.account);
    await syncDevices(owner);
  });

  async function syncTripAfter(device, changeAccess) {
    const tripId = await editOffline(device, (account) => addTrip(account, vehicle));
    await changeAccess();
    await syncDevices(device);
    return getTrip((await createDevice({ email: device.email })).account, tripId);
  }

  const DETACHED_TRIP = { vehicleId: null, vehicleName: 'Renault Clio', distanceKm: 12 };

  test('when its vehicle was deleted meanwhile', async () => {
    const trip = await syncTripAfter(owner, () => owner.api.delete(`/vehicles/${vehicle.id}`));
    expect(trip).toMatchObject(DETACHED_TRIP);
  });

  test('when its vehicle was transferred meanwhile', async () => {
    const buyer = await createDevice();
    const { id } = await startTransfer(owner.account, vehicle.id, buyer.email);
    const trip = await syncTripAfter(owner, () => decideTransfer(buyer.account, id, 'accept'));
    expect(trip).toMatchObject(DETACHED_TRIP);
  });

  test('when they were revoked meanwhile', async () => {
    const editor = await addMemberDevice(owner, vehicle, 'editor');
    const trip = await syncTripAfter(editor, () => removeMember(owner.account, editor.member));
    expect(trip).toMatchObject(DETACHED_TRIP);
  });
});
