import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addRecord, addVehicle, startServerWithVehicle } from '../support/fixtures.js';
import { addDocument, createFastOverrides } from './documentFixtures.js';

const startServer = () => startServerWithVehicle(createFastOverrides());

test('attachmentIds lists the documents that name the record, oldest first', async () => {
  const { server, owner, vehicle } = await startServer();
  const record = await addRecord(owner, vehicle);
  const first = await addDocument(owner, { vehicleId: vehicle.id, recordId: record.id });
  server.clock.advance(1);
  const second = await addDocument(owner, { vehicleId: vehicle.id, recordId: record.id });
  await addDocument(owner, { vehicleId: vehicle.id });
  expect((await owner.get(`/records/${record.id}`)).body.attachmentIds).toEqual([
    first.id,
    second.id,
  ]);
});

test('a new record lists a document that was uploaded before it', async () => {
  const { owner, vehicle } = await startServer();
  const recordId = randomUUID();
  const { id } = await addDocument(owner, { vehicleId: vehicle.id, recordId });
  expect((await addRecord(owner, vehicle, { id: recordId })).attachmentIds).toEqual([id]);
});

test("another account's document that names the record is not listed", async () => {
  const { server, owner, vehicle } = await startServer();
  const record = await addRecord(owner, vehicle);
  const stranger = server.signIn();
  await addDocument(stranger, { vehicleId: (await addVehicle(stranger)).id, recordId: record.id });
  expect((await owner.get(`/records/${record.id}`)).body.attachmentIds).toEqual([]);
});
