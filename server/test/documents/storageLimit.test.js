import { expect, test } from 'vitest';
import { addMember, describeError, startServerWithVehicle } from '../support/fixtures.js';
import { addDocument, createFastOverrides, PDF_BYTES, uploadFile } from './documentFixtures.js';

const LIMIT_REACHED = describeError(403, 'storage_limit_reached');

/** The owner's one document fills their storage. */
async function startServerWithFullAccount() {
  const overrides = { ...createFastOverrides(), accountStorageBytes: PDF_BYTES.length };
  const { server, owner, vehicle } = await startServerWithVehicle(overrides);
  const document = await addDocument(owner, { vehicleId: vehicle.id });
  return { owner, vehicle, document, editor: addMember(server, vehicle, 'editor') };
}

test("a scan past the account's limit is refused", async () => {
  const { owner } = await startServerWithFullAccount();
  expect(await uploadFile(owner)).toMatchObject(LIMIT_REACHED);
});

test("a member's upload counts against the owner's limit", async () => {
  const { editor, vehicle } = await startServerWithFullAccount();
  expect(await uploadFile(editor, { vehicleId: vehicle.id })).toMatchObject(LIMIT_REACHED);
});

test("a member's scan cannot be attached past the owner's limit", async () => {
  const { editor, vehicle } = await startServerWithFullAccount();
  const { id } = await addDocument(editor);
  const response = await editor.patch(`/documents/${id}`, { vehicleId: vehicle.id });
  expect(response).toMatchObject(LIMIT_REACHED);
});

test('a scan that fills the storage can be attached', async () => {
  const { owner, vehicle, document } = await startServerWithFullAccount();
  await owner.delete(`/documents/${document.id}`).expect(204);
  const { id } = await addDocument(owner);
  const response = await owner.patch(`/documents/${id}`, { vehicleId: vehicle.id });
  expect(response.body.vehicleId).toBe(vehicle.id);
});
