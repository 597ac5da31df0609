import { expect, test } from 'vitest';
import {
  addRecord,
  addRecurringExpense,
  addVehicle,
  buildRecord,
  getChanges,
  getVehicle,
  startServerWithVehicle,
} from '../support/fixtures.js';

test('an entity appears once, in its current state', async () => {
  const { owner, vehicle } = await startServerWithVehicle();
  const { id } = await addRecord(owner, vehicle);
  const { body: data } = await owner.patch(`/records/${id}`, { notes: 'Edited' });
  expect((await getChanges(owner, vehicle)).items).toEqual([
    { resource: 'record', id, deleted: false, data: { ...data, attachmentIds: undefined } },
  ]);
});

test('only changes after the cursor appear', async () => {
  const { owner, vehicle } = await startServerWithVehicle();
  await addRecord(owner, vehicle);
  const { revision } = await getChanges(owner, vehicle);
  const { id } = await addRecurringExpense(owner, vehicle);
  expect((await getChanges(owner, vehicle, revision)).items).toMatchObject([
    { resource: 'recurringExpense', id },
  ]);
});

test('a tombstone appears, also from revision 0', async () => {
  const { owner, vehicle } = await startServerWithVehicle();
  const { id } = await addRecord(owner, vehicle);
  await owner.delete(`/records/${id}`);
  expect((await getChanges(owner, vehicle)).items).toEqual([
    { resource: 'record', id, deleted: true, data: null },
  ]);
});

test("another vehicle's entities do not appear", async () => {
  const { owner, vehicle } = await startServerWithVehicle();
  await addRecord(owner, await addVehicle(owner));
  expect((await getChanges(owner, vehicle)).items).toEqual([]);
});

test("pages of 500 cover every change and end at the vehicle's revision", async () => {
  const { owner, vehicle } = await startServerWithVehicle();
  const series = await addRecurringExpense(owner, vehicle);
  const records = Array.from({ length: 500 }, () => buildRecord(vehicle));
  await owner.post('/records/batch', { items: records });
  await owner.patch(`/vehicles/${vehicle.id}`, { year: 2019 });

  const firstPage = await getChanges(owner, vehicle);
  const lastPage = await getChanges(owner, vehicle, firstPage.revision);

  expect([firstPage.hasMore, lastPage.hasMore]).toEqual([true, false]);
  expect([...firstPage.items, ...lastPage.items].map(({ id }) => id)).toEqual(
    [series, ...records].map(({ id }) => id),
  );
  expect(lastPage.revision).toBe((await getVehicle(owner, vehicle)).revision);
});
