import { createDevice } from '../../../dev/testing/devices';
import { addDocument, syncDocuments } from '../../../dev/testing/documentFixtures';
import { addVehicle } from '../../../dev/testing/logbookFixtures';
import { spawnServer } from '../../../dev/testing/spawnServer';
import { inviteMember } from '../sharing';
import { discardRejectedEdits, getRejectedEdits, retryRejectedEdits } from '../syncStatus';
import { listVehicleDocuments, saveDocument } from './documents';
import { findOriginalUri, removeUnusedFiles } from './localFiles';

let server;
beforeAll(async () => {
  server = await spawnServer();
});
afterAll(() => server.close());

test('a document that a server restore lost is uploaded again', async () => {
  const { url } = server;
  const device = await createDevice({ url });
  await device.api.post('/dev/snapshot');
  const vehicle = await addVehicle(device.account);
  const { id } = await addDocument(device.account, vehicle);
  await syncDocuments(device);

  await device.api.post('/dev/restore');
  await syncDocuments(device);

  const { account } = await createDevice({ url, email: device.email });
  expect(await listVehicleDocuments(account, vehicle.id)).toMatchObject([{ id }]);
});

describe('a document of a vehicle that the restored server refuses', () => {
  let device;
  let vehicle;
  let file;

  beforeEach(async () => {
    const { url } = server;
    device = await createDevice({ url, premium: false });
    await addVehicle(device.account);
    await syncDocuments(device);
    await device.api.post('/dev/snapshot');
    await createDevice({ url, email: device.email, premium: true });
    vehicle = await addVehicle(device.account);
    file = await addDocument(device.account, vehicle);
    await syncDocuments(device);
    await device.api.post('/dev/restore');
    await syncDocuments(device);
  });

  test('is uploaded once the vehicle is retried', async () => {
    await createDevice({ url: server.url, email: device.email, premium: true });
    await retryRejectedEdits(device.account, await getRejectedEdits(device.account));
    await syncDocuments(device);
    const { account } = await createDevice({ url: server.url, email: device.email });
    expect(await listVehicleDocuments(account, vehicle.id)).toMatchObject([{ id: file.id }]);
  });

  test('leaves the phone once the vehicle is discarded', async () => {
    await discardRejectedEdits(device.account, await getRejectedEdits(device.account));
    await syncDocuments(device);
    expect(await listVehicleDocuments(device.account, vehicle.id)).toEqual([]);
  });
});

test('a rename that the backup lacks is uploaded again', async () => {
  const device = await createDevice({ url: server.url });
  const vehicle = await addVehicle(device.account);
  const original = await addDocument(device.account, vehicle);
  await syncDocuments(device);
  await device.api.post('/dev/snapshot');
  await saveDocument(device.account, { vehicle, original, kind: 'photo', fileName: 'Renamed' });
  await syncDocuments(device);

  await device.api.post('/dev/restore');
  await syncDocuments(device);

  const { account } = await createDevice({ url: server.url, email: device.email });
  expect(await listVehicleDocuments(account, vehicle.id)).toMatchObject([{ fileName: 'Renamed' }]);
});

test('a phone that missed the delete of a document lists nothing as not saved', async () => {
  const device = await createDevice({ url: server.url });
  const { id } = await addDocument(device.account, await addVehicle(device.account));
  await syncDocuments(device);
  const staleDevice = await createDevice({ url: server.url, email: device.email });
  await device.account.edit((editor) => editor.remove('document', id));
  await syncDocuments(device);
  await device.api.post('/dev/snapshot');

  await device.api.post('/dev/restore');
  await syncDocuments(staleDevice);

  expect(await getRejectedEdits(staleDevice.account)).toEqual([]);
});

describe('the file of a member whom the backup lacks', () => {
  let owner;
  let editor;
  let vehicle;
  let file;

  const inviteEditor = () =>
    inviteMember(owner.account, vehicle.id, { email: editor.email, role: 'editor' });

  beforeEach(async () => {
    owner = await createDevice({ url: server.url });
    editor = await createDevice({ url: server.url });
    vehicle = await addVehicle(owner.account);
    await syncDocuments(owner);
    await owner.api.post('/dev/snapshot');
    await inviteEditor();
    await syncDocuments(editor);
    file = await addDocument(editor.account, vehicle);
    await syncDocuments(editor);
    await owner.api.post('/dev/restore');
    await syncDocuments(editor);
    await removeUnusedFiles(editor.account);
  });

  test('waits in the Not saved list', async () => {
    expect(await getRejectedEdits(editor.account)).toMatchObject([
      { resource: 'document', operation: 'create', entityId: file.id },
    ]);
  });

  test('is uploaded once the member is invited again', async () => {
    await inviteEditor();
    await syncDocuments(editor, owner);
    expect(await listVehicleDocuments(owner.account, vehicle.id)).toMatchObject([{ id: file.id }]);
    expect(await getRejectedEdits(editor.account)).toEqual([]);
  });

  test('leaves the phone once it is discarded', async () => {
    await discardRejectedEdits(editor.account, await getRejectedEdits(editor.account));
    await removeUnusedFiles(editor.account);
    expect(await findOriginalUri(editor.account, file)).toBeNull();
  });
});
