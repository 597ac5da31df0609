import { utimes } from 'node:fs/promises';
import { expect, test } from 'vitest';
import {
  deleteExpiredUploads,
  UNATTACHED_LIFETIME_MS,
} from '../../src/services/documents/cleanup.js';
import {
  MIN_ORPHAN_AGE_MS,
  removeOrphanedFiles,
} from '../../src/services/documents/orphanedFiles.js';
import {
  addMember,
  addVehicle,
  describeError,
  describeFieldError,
  getChanges,
  startServerWithVehicle,
} from '../support/fixtures.js';
import { addDocument, createFastOverrides, listStoredFiles } from './documentFixtures.js';

const startServer = () => startServerWithVehicle(createFastOverrides());

test.each(['get', 'delete'])(
  "%s of another user's unattached upload is refused",
  async (method) => {
    const { server, owner } = await startServer();
    const { id } = await addDocument(owner);
    const response = await server.signIn()[method](`/documents/${id}`);
    expect(response).toMatchObject(describeError(403, 'forbidden'));
  },
);

test("another user's unattached upload cannot be attached", async () => {
  const { server, owner, vehicle } = await startServer();
  const { id } = await addDocument(server.signIn());
  const response = await owner.patch(`/documents/${id}`, { vehicleId: vehicle.id });
  expect(response).toMatchObject(describeError(403, 'forbidden'));
});

test("attaching an upload publishes it in the vehicle's change feed", async () => {
  const { owner, vehicle } = await startServer();
  const { id } = await addDocument(owner);
  await owner.patch(`/documents/${id}`, { vehicleId: vehicle.id }).expect(200);
  expect((await getChanges(owner, vehicle)).items).toMatchObject([{ resource: 'document', id }]);
});

test('uploading an unattached id again with a vehicle attaches it', async () => {
  const { owner, vehicle } = await startServer();
  const { id } = await addDocument(owner);
  const document = await addDocument(owner, { id, vehicleId: vehicle.id, kind: 'other' });
  expect(document).toMatchObject({ vehicleId: vehicle.id, kind: 'other' });
});

test('a viewer cannot attach an upload', async () => {
  const { server, vehicle } = await startServer();
  const viewer = addMember(server, vehicle, 'viewer');
  const { id } = await addDocument(viewer);
  const response = await viewer.patch(`/documents/${id}`, { vehicleId: vehicle.id });
  expect(response).toMatchObject(describeError(403, 'forbidden'));
});

test('a document cannot move to another vehicle', async () => {
  const { owner, vehicle } = await startServer();
  const { id } = await addDocument(owner, { vehicleId: vehicle.id });
  const response = await owner.patch(`/documents/${id}`, {
    vehicleId: (await addVehicle(owner)).id,
  });
  expect(response).toMatchObject(describeFieldError('vehicleId'));
});

test('only unattached uploads expire', async () => {
  const { server, owner, vehicle } = await startServer();
  const unattached = await addDocument(owner);
  const attached = await addDocument(owner, { vehicleId: vehicle.id });

  server.clock.advance(UNATTACHED_LIFETIME_MS + 1);
  await deleteExpiredUploads(server.context);

  expect((await owner.get(`/documents/${unattached.id}`)).status).toBe(404);
  expect((await owner.get(`/documents/${attached.id}`)).status).toBe(200);
  await expect.poll(() => listStoredFiles(server)).toHaveLength(2);
});

test.each([
  ['the document', ({ document }) => `/documents/${document.id}`],
  ['its vehicle', ({ vehicle }) => `/vehicles/${vehicle.id}`],
])('deleting %s removes the file and its thumbnail', async (_name, getPath) => {
  const { server, owner, vehicle } = await startServer();
  const document = await addDocument(owner, { vehicleId: vehicle.id });
  await owner.delete(getPath({ document, vehicle })).expect(204);
  await expect.poll(() => listStoredFiles(server)).toEqual([]);
});

test('deleting the account removes its attached and unattached files', async () => {
  const { server, owner, vehicle } = await startServer();
  await addDocument(owner, { vehicleId: vehicle.id });
  await addDocument(owner);
  await owner.delete('/me').expect(200);
  await expect.poll(() => listStoredFiles(server)).toEqual([]);
});

test('an old file that no document names is removed', async () => {
  const { server, owner, vehicle } = await startServer();
  const { fileStore, clock } = server.context;
  await addDocument(owner, { vehicleId: vehicle.id });
  await expect.poll(() => listStoredFiles(server)).toHaveLength(2);
  const documentFiles = await listStoredFiles(server);
  await fileStore.write('orphan.jpg', 'bytes');
  const oldTime = new Date(clock.now() - MIN_ORPHAN_AGE_MS - 1000);
  for (const name of await listStoredFiles(server))
    await utimes(fileStore.getPath(name), oldTime, oldTime);

  await removeOrphanedFiles(server.context);

  expect(await listStoredFiles(server)).toEqual(documentFiles);
});

test('a new file that no document names yet is kept', async () => {
  const { server } = await startServer();
  const { fileStore, clock } = server.context;
  await fileStore.write('upload.tmp', 'bytes');
  await utimes(fileStore.getPath('upload.tmp'), new Date(clock.now()), new Date(clock.now()));
  await removeOrphanedFiles(server.context);
  expect(await listStoredFiles(server)).toEqual(['upload.tmp']);
});

test("a missing file gives a JSON error without the server's paths", async () => {
  const { server, owner } = await startServer();
  const { fileStore } = server.context;
  const { id } = await addDocument(owner);
  for (const name of await listStoredFiles(server)) await fileStore.remove(name);
  const response = await owner.get(`/documents/${id}`);
  expect(response).toMatchObject(describeError(404, 'not_found'));
  expect(response.text).not.toContain(fileStore.directory);
});
