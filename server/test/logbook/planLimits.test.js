import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../../../domain/dates.js';
import { FREE_RECORD_LIMIT } from '../../../domain/plans.js';
import {
  addMember,
  addRecord,
  addTripSummary,
  addVehicle,
  buildRecord,
  buildTripSummary,
  buildVehicle,
  describeError,
  listVehicles,
  startServerWithVehicle,
} from '../support/fixtures.js';
import { getInstantBeforeStart } from '../support/testServer.js';

const RECORD_LIMIT_REACHED = describeError(403, 'record_limit_reached');
const READ_ONLY = describeError(403, 'read_only');
const READING = { kind: 'odometer', odometer: 51_000, amountMinor: null };

/** The owner adds `recordCount` records, the oldest first, and then loses Premium. */
async function startFreeServer(recordCount) {
  const fixture = await startServerWithVehicle();
  const { server, owner, vehicle } = fixture;
  const items = Array.from({ length: recordCount }, (_, index) => {
    const createdAt = getInstantBeforeStart(recordCount - index);
    return buildRecord(vehicle, { createdAt, editedAt: createdAt });
  });
  await owner.post('/records/batch', { items });
  server.endPremium(owner);
  return { ...fixture, records: items };
}

describe('the free plan', () => {
  test('allows one vehicle', async () => {
    const { owner } = await startFreeServer(0);
    expect(await owner.post('/vehicles', buildVehicle())).toMatchObject(
      describeError(403, 'vehicle_limit_reached'),
    );
  });

  test('does not count shared vehicles', async () => {
    const { server, vehicle } = await startServerWithVehicle();
    const editor = addMember(server, vehicle, 'editor');
    expect((await editor.post('/vehicles', buildVehicle())).status).toBe(201);
  });

  test('allows 20 records, also in a batch', async () => {
    const { owner, vehicle } = await startFreeServer(FREE_RECORD_LIMIT - 1);
    const response = await owner.post('/records/batch', {
      items: [buildRecord(vehicle), buildRecord(vehicle)],
    });
    expect(response.body.items).toMatchObject([
      { status: 201 },
      { error: { code: 'record_limit_reached' } },
    ]);
  });

  test('does not count mileage readings', async () => {
    const { owner, vehicle } = await startFreeServer(FREE_RECORD_LIMIT - 1);
    await addRecord(owner, vehicle, READING);
    expect((await owner.post('/records', buildRecord(vehicle))).status).toBe(201);
  });

  test('accepts readings and trips at the limit', async () => {
    const { owner, vehicle } = await startFreeServer(FREE_RECORD_LIMIT);
    await expect(addRecord(owner, vehicle, READING)).resolves.toBeDefined();
    await expect(addTripSummary(owner, vehicle)).resolves.toBeDefined();
  });

  test("limits a Premium editor by the owner's plan", async () => {
    const { server, vehicle } = await startFreeServer(FREE_RECORD_LIMIT);
    const editor = addMember(server, vehicle, 'editor', { premium: true });
    expect(await editor.post('/records', buildRecord(vehicle))).toMatchObject(RECORD_LIMIT_REACHED);
  });
});

describe('after a lapse', () => {
  test('the first 20 records stay editable and the next is read-only', async () => {
    const { owner, records } = await startFreeServer(FREE_RECORD_LIMIT + 1);
    const editRecord = ({ id }) => owner.patch(`/records/${id}`, { notes: 'Edited' });
    expect((await editRecord(records.at(-2))).status).toBe(200);
    expect(await editRecord(records.at(-1))).toMatchObject(READ_ONLY);
  });

  test('a replay of a read-only record succeeds', async () => {
    const { owner, records } = await startFreeServer(FREE_RECORD_LIMIT + 1);
    expect((await owner.post('/records', records.at(-1))).status).toBe(201);
  });

  async function startWithLapsedVehicle() {
    const { server, owner } = await startServerWithVehicle();
    server.clock.advance(DAY_MS);
    const vehicle = await addVehicle(owner);
    const record = await addRecord(owner, vehicle);
    server.clock.advance(365 * DAY_MS);
    return { owner, vehicle, record };
  }

  test('only the vehicle owned longest stays editable', async () => {
    const { owner } = await startWithLapsedVehicle();
    expect(await listVehicles(owner)).toMatchObject([{ isReadOnly: false }, { isReadOnly: true }]);
  });

  test.each([
    ['an edit', ({ owner, vehicle }) => owner.patch(`/vehicles/${vehicle.id}`, { year: 2019 })],
    ['a new record', ({ owner, vehicle }) => owner.post('/records', buildRecord(vehicle))],
    [
      'a record edit',
      ({ owner, record }) => owner.patch(`/records/${record.id}`, { notes: 'Edited' }),
    ],
    ['a trip', ({ owner, vehicle }) => owner.post('/trips/summaries', buildTripSummary(vehicle))],
  ])('a read-only vehicle refuses %s', async (_name, sendWrite) => {
    expect(await sendWrite(await startWithLapsedVehicle())).toMatchObject(READ_ONLY);
  });

  test('a read-only vehicle and its records can be deleted', async () => {
    const { owner, vehicle, record } = await startWithLapsedVehicle();
    expect((await owner.delete(`/records/${record.id}`)).status).toBe(204);
    expect((await owner.delete(`/vehicles/${vehicle.id}`)).status).toBe(204);
  });
});
