import { createDevice, syncDevices } from '../../../dev/testing/devices';
import { addVehicle } from '../../../dev/testing/logbookFixtures';
import { recordTrip, startAutoTrips } from '../../../dev/testing/tripFixtures';
import { deleteVehicle } from '../vehicles';
import { saveTrip, setTripCategory } from './tripEdits';
import { getTrip } from './tripQueries';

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
