import { describe, expect, test } from 'vitest';
import { copyVehicleFields } from '../../../domain/trips/trips.js';
import { addTripSummary, describeError, startServerWithVehicle } from '../support/fixtures.js';

describe('PATCH', () => {
  test('changes only the given fields', async () => {
    const { owner, vehicle } = await startServerWithVehicle();
    const summary = await addTripSummary(owner, vehicle);
    const response = await owner.patch(`/trips/summaries/${summary.tripId}`, {
      category: 'personal',
    });
    expect(response.body).toEqual({ ...summary, category: 'personal' });
  });

  test('does not restore a deleted summary', async () => {
    const { owner, vehicle } = await startServerWithVehicle();
    const path = `/trips/summaries/${(await addTripSummary(owner, vehicle)).tripId}`;
    await owner.delete(path);
    expect(await owner.patch(path, { distanceKm: 13 })).toMatchObject(
      describeError(404, 'not_found'),
    );
  });
});

describe('formerVehicle', () => {
  const postDetached = (client, vehicle, fields) =>
    addTripSummary(client, { id: null }, { formerVehicle: copyVehicleFields(vehicle), ...fields });

  test('stores a new summary detached', async () => {
    const { owner, vehicle } = await startServerWithVehicle();
    expect(await postDetached(owner, vehicle)).toMatchObject({
      vehicleId: null,
      vehicleName: 'Peugeot 308',
    });
  });

  test('does not detach a stored summary', async () => {
    const { owner, vehicle } = await startServerWithVehicle();
    const { tripId } = await addTripSummary(owner, vehicle);
    expect((await postDetached(owner, vehicle, { tripId })).vehicleId).toBe(vehicle.id);
  });
});
