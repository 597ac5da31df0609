import { describe, expect, test } from 'vitest';
import {
  addMember,
  addRecord,
  addTripSummary,
  addVehicle,
  buildTripSummary,
  describeError,
  describeFieldError,
  getChanges,
  getVehicle,
  startServerWithVehicle,
} from '../support/fixtures.js';
import { getInstantBeforeStart } from '../support/testServer.js';

const getOdometer = async (client, vehicle) => (await getVehicle(client, vehicle)).odometer;
const getOwnFeed = async (client, since = 0) =>
  (await client.get(`/trips/summaries?since=${since}`)).body;

describe('odometer', () => {
  test('a trip posted twice counts once', async () => {
    const { owner, vehicle } = await startServerWithVehicle();
    const { tripId } = await addTripSummary(owner, vehicle);
    await addTripSummary(owner, vehicle, { tripId });
    expect(await getOdometer(owner, vehicle)).toBe(50_012);
  });

  test('a trip without times counts', async () => {
    const { owner, vehicle } = await startServerWithVehicle();
    await addTripSummary(owner, vehicle, { startAt: undefined, endAt: undefined });
    expect(await getOdometer(owner, vehicle)).toBe(50_012);
  });

  test('a trip without tripId counts', async () => {
    const { owner, vehicle } = await startServerWithVehicle();
    await addTripSummary(owner, vehicle, { tripId: undefined });
    expect(await getOdometer(owner, vehicle)).toBe(50_012);
  });

  test('a trip that spans a reading counts for its share after it', async () => {
    const { owner, vehicle } = await startServerWithVehicle();
    await addTripSummary(owner, vehicle, { distanceKm: 100 });
    await addRecord(owner, vehicle, { odometer: 50_060, recordedAt: '2026-06-10T08:12:00.000Z' });
    expect(await getOdometer(owner, vehicle)).toBe(50_100);
  });

  test('a moved trip counts for its new vehicle only', async () => {
    const { owner, vehicle } = await startServerWithVehicle();
    const otherVehicle = await addVehicle(owner);
    const { tripId } = await addTripSummary(owner, vehicle);
    await addTripSummary(owner, otherVehicle, { tripId });
    expect([await getOdometer(owner, vehicle), await getOdometer(owner, otherVehicle)]).toEqual([
      50_000, 50_012,
    ]);
  });
});

describe('writes', () => {
  test.each([
    ['routePolyline', { routePolyline: '_p~iF~ps|U' }],
    ['endAt', { endAt: '2026-06-10T07:00:00.000Z' }],
    ['vehicleId', { vehicleId: null }],
  ])('an invalid %s is refused', async (field, fields) => {
    const { owner, vehicle } = await startServerWithVehicle();
    expect(await owner.post('/trips/summaries', buildTripSummary(vehicle, fields))).toMatchObject(
      describeFieldError(field),
    );
  });

  test('an older write loses', async () => {
    const { owner, vehicle } = await startServerWithVehicle();
    const { tripId } = await addTripSummary(owner, vehicle);
    const olderEdit = { tripId, distanceKm: 99, editedAt: getInstantBeforeStart(1) };
    expect((await addTripSummary(owner, vehicle, olderEdit)).distanceKm).toBe(12);
  });

  test("another member's summary cannot be replaced", async () => {
    const { server, owner, vehicle } = await startServerWithVehicle();
    const { tripId } = await addTripSummary(addMember(server, vehicle, 'editor'), vehicle);
    const response = await owner.post('/trips/summaries', buildTripSummary(vehicle, { tripId }));
    expect(response).toMatchObject(describeError(403, 'forbidden'));
  });

  test.each([
    [{ category: 'personal' }, 201],
    [{ distanceKm: 999 }, 403],
  ])("a former member's edit %j gets %i", async (fields, status) => {
    const { server, vehicle } = await startServerWithVehicle();
    const editor = addMember(server, vehicle, 'editor');
    const { tripId } = await addTripSummary(editor, vehicle);
    await editor.post(`/vehicles/${vehicle.id}/leave`);
    const response = await editor.post(
      '/trips/summaries',
      buildTripSummary(vehicle, { tripId, ...fields }),
    );
    expect(response.status).toBe(status);
  });

  test("a detached summary is editable and keeps its vehicle's final details", async () => {
    const { owner, vehicle } = await startServerWithVehicle();
    const { tripId } = await addTripSummary(owner, vehicle);
    await owner.patch(`/vehicles/${vehicle.id}`, { fiscalPower: 6 });
    await owner.delete(`/vehicles/${vehicle.id}`);
    expect(await addTripSummary(owner, { id: null }, { tripId, distanceKm: 13 })).toMatchObject({
      vehicleId: null,
      distanceKm: 13,
      vehicleName: 'Peugeot 308',
      fiscalPower: 6,
    });
  });

  test("a former member's summary does not get the vehicle's later plate", async () => {
    const { server, owner, vehicle } = await startServerWithVehicle();
    const editor = addMember(server, vehicle, 'editor');
    await addTripSummary(editor, vehicle);
    await owner.delete(`/vehicles/${vehicle.id}/members/${editor.membershipId}`).expect(204);
    await owner.patch(`/vehicles/${vehicle.id}`, { plate: 'ZZ-999-ZZ' }).expect(200);
    await owner.delete(`/vehicles/${vehicle.id}`).expect(204);
    expect((await getOwnFeed(editor)).items).toMatchObject([
      { data: { vehicleId: null, vehiclePlate: vehicle.plate } },
    ]);
  });
});

describe("the author's feed", () => {
  test('ends at the tripRevision of GET /vehicles', async () => {
    const { owner, vehicle } = await startServerWithVehicle();
    const data = await addTripSummary(owner, vehicle);
    expect(await getOwnFeed(owner)).toEqual({
      items: [{ resource: 'tripSummary', id: data.tripId, deleted: false, data }],
      revision: (await owner.get('/vehicles')).body.tripRevision,
      hasMore: false,
    });
  });

  test('reports a deletion', async () => {
    const { owner, vehicle } = await startServerWithVehicle();
    const { tripId } = await addTripSummary(owner, vehicle);
    await owner.delete(`/trips/summaries/${tripId}`);
    expect((await getOwnFeed(owner)).items).toMatchObject([{ id: tripId, deleted: true }]);
  });

  test('reports a detachment', async () => {
    const { owner, vehicle } = await startServerWithVehicle();
    await addTripSummary(owner, vehicle);
    const { revision } = await getOwnFeed(owner);
    await owner.delete(`/vehicles/${vehicle.id}`);
    expect((await getOwnFeed(owner, revision)).items).toMatchObject([
      { data: { vehicleId: null } },
    ]);
  });
});

describe("the vehicle's feed", () => {
  test("omits the caller's own summaries and their deletions", async () => {
    const { owner, vehicle } = await startServerWithVehicle();
    await addTripSummary(owner, vehicle);
    await owner.delete(`/trips/summaries/${(await addTripSummary(owner, vehicle)).tripId}`);
    expect((await getChanges(owner, vehicle)).items).toEqual([]);
  });

  test("reports another member's moved summary as deleted", async () => {
    const { server, owner, vehicle } = await startServerWithVehicle();
    const editor = addMember(server, vehicle, 'editor');
    const { tripId } = await addTripSummary(editor, vehicle);
    await addTripSummary(editor, await addVehicle(editor), { tripId });
    expect((await getChanges(owner, vehicle)).items).toMatchObject([{ id: tripId, deleted: true }]);
  });
});

test('a summary that is deleted and posted again has no tombstone in either feed', async () => {
  const { server, owner, vehicle } = await startServerWithVehicle();
  const editor = addMember(server, vehicle, 'editor');
  const { tripId } = await addTripSummary(editor, vehicle);
  await editor.delete(`/trips/summaries/${tripId}`);
  await addTripSummary(editor, vehicle, { tripId });
  const expectedItems = [{ id: tripId, deleted: false }];
  expect((await getChanges(owner, vehicle)).items).toMatchObject(expectedItems);
  expect((await getOwnFeed(editor)).items).toMatchObject(expectedItems);
});
