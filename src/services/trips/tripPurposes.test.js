import {
  addTrip,
  createRecordingDevice,
  recordConfirmedTrip,
  recordTrip,
} from '../../../dev/testing/tripFixtures';
import { tripDetails } from '../../db/schema/trips';
import { saveTrip } from './tripEdits';
import { listSuggestedPurposes, setTripPurpose } from './tripPurposes';
import { getTrip } from './tripQueries';

let device;
let account;

beforeEach(async () => {
  device = await createRecordingDevice();
  ({ account } = device);
});

test('setTripPurpose keeps the destination and the route', async () => {
  const { id } = await recordConfirmedTrip(device, device.vehicle);
  await saveTrip(account, id, { destination: 'Depot' });
  const trip = await getTrip(account, id);

  await setTripPurpose(account, [id], 'Supplies');

  expect(await getTrip(account, id)).toEqual({ ...trip, purpose: 'Supplies' });
});

test('setTripPurpose reaches a trip that has only its summary', async () => {
  const tripId = await addTrip(account, device.vehicle);
  await account.database.write((db) => db.delete(tripDetails));

  await setTripPurpose(account, [tripId], 'Supplies');

  expect(await getTrip(account, tripId)).toMatchObject({ purpose: 'Supplies', route: null });
});

test('the most used business purposes are suggested before the common ones', async () => {
  for (const [category, purpose] of [
    ['business', 'Repair'],
    ['business', 'Repair'],
    ['business', 'Supplies'],
    ['personal', 'Dentist'],
  ]) {
    const { id } = await recordTrip(device);
    await saveTrip(account, id, { vehicleId: device.vehicle.id, category, purpose });
  }
  expect(await listSuggestedPurposes(account)).toEqual([
    'Repair',
    'Supplies',
    'Client visit',
    'Site visit',
    'Delivery',
    'Meeting',
  ]);
});
