import { describe, expect, test } from 'vitest';
import { readAllRows } from '../support/database.js';
import {
  addRecord,
  addVehicle,
  buildRecord,
  buildVehicle,
  describeError,
  describeFieldError,
  getVehicle,
  listVehicles,
  startServerWithVehicle,
} from '../support/fixtures.js';
import { getInstantBeforeStart, startTestServer } from '../support/testServer.js';

describe('create', () => {
  test('a minimal vehicle is listed with its defaults and derived fields', async () => {
    const client = (await startTestServer()).signIn({ email: 'owner@example.com' });
    await client.post('/vehicles', {
      type: 'car',
      make: 'Fiat',
      model: '500',
      fuelType: 'petrol',
      odometer: 50_000,
    });
    expect(await listVehicles(client)).toMatchObject([
      {
        odometer: 50_000,
        initialOdometer: 50_000,
        plate: '',
        year: null,
        role: 'owner',
        ownerName: 'owner',
        isShared: false,
        isReadOnly: false,
      },
    ]);
  });

  test('a VIN is normalised', async () => {
    const client = (await startTestServer()).signIn();
    expect((await addVehicle(client, { vin: 'vf3 lbbhzh-fs123456' })).vin).toBe(
      'VF3LBBHZHFS123456',
    );
  });

  test.each([
    ['vin', 'VF3LBBHZHFS12345O'],
    ['make', '  '],
    ['year', 1885],
    ['odometer', -1],
    ['ownerId', '00000000-0000-4000-8000-000000000000'],
  ])('an invalid %s is named and nothing is stored', async (field, value) => {
    const client = (await startTestServer()).signIn();
    expect(await client.post('/vehicles', buildVehicle({ [field]: value }))).toMatchObject(
      describeFieldError(field),
    );
    expect(await listVehicles(client)).toEqual([]);
  });

  test("a replay passes the free plan's limit and keeps later edits", async () => {
    const client = (await startTestServer()).signIn();
    const body = buildVehicle({ editedAt: getInstantBeforeStart(5) });
    await addVehicle(client, body);
    const { body: editedVehicle } = await client.patch(`/vehicles/${body.id}`, { plate: 'NEW' });
    expect(await addVehicle(client, body)).toEqual(editedVehicle);
  });
});

test('edits of different fields both survive, in any order', async () => {
  const client = (await startTestServer()).signIn();
  const { id } = await addVehicle(client, { editedAt: getInstantBeforeStart(9) });
  await client.patch(`/vehicles/${id}`, { plate: 'NEW', editedAt: getInstantBeforeStart(1) });
  const olderEdit = { plate: 'OLD', year: 2019, editedAt: getInstantBeforeStart(2) };
  const response = await client.patch(`/vehicles/${id}`, olderEdit);
  expect(response.body).toMatchObject({
    plate: 'NEW',
    year: 2019,
    updatedAt: getInstantBeforeStart(1),
  });
});

describe('odometer', () => {
  test('is the highest reading, whatever the order of entry', async () => {
    const { owner, vehicle } = await startServerWithVehicle();
    await addRecord(owner, vehicle, { date: '2026-06-10', odometer: 60_000 });
    await addRecord(owner, vehicle, { date: '2026-06-01', odometer: 59_400 });
    expect((await getVehicle(owner, vehicle)).odometer).toBe(60_000);
  });

  test('falls when a mistyped reading is corrected', async () => {
    const { owner, vehicle } = await startServerWithVehicle();
    const record = await addRecord(owner, vehicle, { odometer: 505_000 });
    await owner.patch(`/records/${record.id}`, { odometer: 50_500 });
    expect((await getVehicle(owner, vehicle)).odometer).toBe(50_500);
  });
});

describe('delete', () => {
  test("removes the vehicle's records", async () => {
    const { server, owner, vehicle } = await startServerWithVehicle();
    await addRecord(owner, vehicle);
    await owner.delete(`/vehicles/${vehicle.id}`).expect(204);
    expect(readAllRows(server.database)).toMatchObject({ vehicles: [], records: [] });
  });

  test('is idempotent', async () => {
    const { owner, vehicle } = await startServerWithVehicle();
    await owner.delete(`/vehicles/${vehicle.id}`);
    expect((await owner.delete(`/vehicles/${vehicle.id}`)).status).toBe(204);
  });

  test.each([
    ['a replayed create', (owner, { id }) => owner.post('/vehicles', buildVehicle({ id }))],
    ['an edit', (owner, { id }) => owner.patch(`/vehicles/${id}`, { year: 2019 })],
    ['a new record', (owner, vehicle) => owner.post('/records', buildRecord(vehicle))],
  ])('wins over %s', async (_name, sendWrite) => {
    const { owner, vehicle } = await startServerWithVehicle();
    await owner.delete(`/vehicles/${vehicle.id}`);
    expect(await sendWrite(owner, vehicle)).toMatchObject(describeError(410, 'vehicle_deleted'));
  });
});
