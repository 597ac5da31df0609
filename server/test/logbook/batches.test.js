import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { RECORD_LIMITS } from '../../../domain/records.js';
import {
  addRecord,
  addVehicle,
  buildRecord,
  describeFieldError,
  getChanges,
  startServerWithVehicle,
} from '../support/fixtures.js';

const { maxBatchSize, maxNotesLength } = RECORD_LIMITS;

test('each item has its own result, in request order', async () => {
  const { server, owner, vehicle } = await startServerWithVehicle();
  const otherVehicle = await addVehicle(server.signIn());
  const items = [
    buildRecord(vehicle),
    buildRecord(vehicle, { date: 'today' }),
    buildRecord(otherVehicle),
    null,
    buildRecord(vehicle),
  ];

  const response = await owner.post('/records/batch', { items });

  expect(response.body.items).toMatchObject([
    { id: items[0].id, status: 201, data: { id: items[0].id } },
    { id: items[1].id, status: 400, error: { details: [{ field: 'date' }] } },
    { id: items[2].id, status: 403, error: { code: 'forbidden' } },
    { id: null, status: 400 },
    { id: items[4].id, status: 201 },
  ]);
});

test('a replayed batch changes nothing', async () => {
  const { owner, vehicle } = await startServerWithVehicle();
  const items = [buildRecord(vehicle), buildRecord(vehicle)];
  await owner.post('/records/batch', { items });
  const changes = await getChanges(owner, vehicle);
  await owner.post('/records/batch', { items });
  expect(await getChanges(owner, vehicle)).toEqual(changes);
});

test('the largest batch with the longest notes fits the body limit', async () => {
  const { owner, vehicle } = await startServerWithVehicle();
  const notes = '車'.repeat(maxNotesLength);
  const items = Array.from({ length: maxBatchSize }, () => buildRecord(vehicle, { notes }));
  const response = await owner.post('/records/batch', { items });
  expect(response.body.items.at(-1).status).toBe(201);
});

test('a batch past the size limit is refused', async () => {
  const { owner, vehicle } = await startServerWithVehicle();
  const items = Array.from({ length: maxBatchSize + 1 }, () => buildRecord(vehicle));
  expect(await owner.post('/records/batch', { items })).toMatchObject(describeFieldError('items'));
});

test('a batch delete succeeds for unknown ids and refuses foreign ones', async () => {
  const { server, owner, vehicle } = await startServerWithVehicle();
  const stranger = server.signIn();
  const foreignRecord = await addRecord(stranger, await addVehicle(stranger));
  const ids = [foreignRecord.id, randomUUID(), (await addRecord(owner, vehicle)).id];

  const response = await owner.post('/records/batch-delete', { ids });

  expect(response.body.items.map(({ status }) => status)).toEqual([403, 204, 204]);
  expect((await getChanges(owner, vehicle)).items).toMatchObject([{ id: ids[2], deleted: true }]);
});
