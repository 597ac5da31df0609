import { describe, expect, test } from 'vitest';
import {
  addMember,
  addRecord,
  describeError,
  describeFieldError,
  getChanges,
  postCreated,
  startServerWithVehicle,
} from '../support/fixtures.js';
import { buildPart, buildReminder } from './fixtures.js';

async function getFirstItem(client, vehicle, collection) {
  const response = await client.get(`/vehicles/${vehicle.id}/${collection}`).expect(200);
  return response.body.items[0];
}

describe('reminders', () => {
  test('become due when a record comes within 1,000 km', async () => {
    const { owner, vehicle } = await startServerWithVehicle();
    await postCreated(owner, '/reminders', buildReminder(vehicle));
    await addRecord(owner, vehicle, { odometer: 58_900 });
    expect(await getFirstItem(owner, vehicle, 'reminders')).toMatchObject({ status: 'upcoming' });
    await addRecord(owner, vehicle, { odometer: 59_100 });
    expect(await getFirstItem(owner, vehicle, 'reminders')).toMatchObject({ status: 'due' });
  });

  test('follow their service as it is added, corrected and deleted', async () => {
    const { owner, vehicle } = await startServerWithVehicle();
    const reminder = buildReminder(vehicle, { intervalKm: 10_000 });
    await postCreated(owner, '/reminders', reminder);
    const getDueOdometer = async () =>
      (await getFirstItem(owner, vehicle, 'reminders')).dueOdometer;

    const service = { kind: 'maintenance', odometer: 54_000, reminderIds: [reminder.id] };
    const { id } = await addRecord(owner, vehicle, service);
    expect(await getDueOdometer()).toBe(64_000);
    await owner.patch(`/records/${id}`, { odometer: 45_000 }).expect(200);
    expect(await getDueOdometer()).toBe(55_000);
    await owner.delete(`/records/${id}`).expect(204);
    expect(await getDueOdometer()).toBe(60_000);
  });

  test("estimate their date from the vehicle's use", async () => {
    const { owner, vehicle } = await startServerWithVehicle();
    await postCreated(owner, '/reminders', buildReminder(vehicle));
    const addReading = (date, odometer) =>
      addRecord(owner, vehicle, { date, recordedAt: `${date}T12:00:00.000Z`, odometer });
    await addReading('2026-03-12', 50_100);
    await addReading('2026-06-10', 59_100);
    expect((await getFirstItem(owner, vehicle, 'reminders')).estimatedDate).toBe('2026-06-19');
  });

  test('reach a member through the change feed', async () => {
    const { server, owner, vehicle } = await startServerWithVehicle();
    const reminder = await postCreated(owner, '/reminders', buildReminder(vehicle));
    const { items } = await getChanges(addMember(server, vehicle, 'viewer'), vehicle);
    expect(items).toMatchObject([{ resource: 'reminder', data: reminder }]);
  });

  test.each([
    ['title', { title: '  ' }],
    ['dueDate', { dueOdometer: null }],
    ['intervalMonths', { intervalMonths: 0 }],
    ['intervalKm', { intervalKm: -5 }],
    ['partId', { partId: 'turbocharger' }],
  ])('are refused with an invalid %s', async (field, fields) => {
    const { owner, vehicle } = await startServerWithVehicle();
    const response = await owner.post('/reminders', buildReminder(vehicle, fields));
    expect(response).toMatchObject(describeFieldError(field));
  });
});

describe('parts', () => {
  test('wear against their edited life', async () => {
    const { owner, vehicle } = await startServerWithVehicle();
    await postCreated(owner, '/parts', buildPart(vehicle));
    await addRecord(owner, vehicle, {
      kind: 'maintenance',
      odometer: 51_000,
      partIds: ['engine_oil'],
    });
    await addRecord(owner, vehicle, { date: '2026-06-10', odometer: 58_000 });
    expect(await getFirstItem(owner, vehicle, 'parts')).toMatchObject({
      key: 'engine_oil',
      lastServiceOdometer: 51_000,
      wear: 0.7,
      condition: 'amber',
    });
  });

  test('show their condition to Premium users only', async () => {
    const { server, vehicle } = await startServerWithVehicle();
    const member = addMember(server, vehicle, 'editor', { premium: false });
    const response = await member.get(`/vehicles/${vehicle.id}/parts`);
    expect(response).toMatchObject(describeError(403, 'premium_required'));
  });
});
