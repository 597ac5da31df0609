import { createDevice, restartDevice, syncDevices } from '../../../dev/testing/devices';
import {
  addDocument,
  pickTestFile,
  PNG_BYTES,
  syncDocuments,
} from '../../../dev/testing/documentFixtures';
import { addVehicle, createRecordValues } from '../../../dev/testing/logbookFixtures';
import { createNetworkError } from '../../../dev/standIns/network';
import { ApiError } from '../../api/client';
import { UNDO_DELAY_MS } from '../../sync/editor';
import { saveRecord } from '../records';
import { getRejectedEdits, retryRejectedEdits } from '../syncStatus';
import { countAttachments } from './attachments';
import { readDocumentBytes } from './documentExchange';
import {
  deleteDocument,
  findRegistration,
  getDocumentDetails,
  listVehicleDocuments,
  retryUpload,
  saveDocument,
  undoDeleteDocument,
} from './documents';
import { startDocumentUploads } from './lifecycle';
import { getImageUri, removeUnusedFiles } from './localFiles';

async function createDeviceWithVehicle() {
  const device = await createDevice();
  const vehicle = await addVehicle(device.account);
  await syncDevices(device);
  return { ...device, vehicle };
}

async function listServerDocuments({ api, vehicle }) {
  const { items } = await api.get(`/vehicles/${vehicle.id}/changes?since=0`);
  return items
    .filter(({ resource, data }) => resource === 'document' && data)
    .map(({ data }) => data);
}

/** Routes the next upload through `handleUpload(sendUpload, config)`. */
function interceptNextUpload({ adapters: { network } }, handleUpload) {
  const { intercept } = network;
  network.intercept = (config, send) => {
    if (config.url !== '/documents') return send(config);
    network.intercept = intercept;
    return handleUpload(() => send(config), config);
  };
}

test("a file attached offline reaches the user's other phone after a restart", async () => {
  const device = await createDevice();
  device.adapters.network.setOnline(false);
  const vehicle = await addVehicle(device.account);
  const file = await pickTestFile(device.account);
  const values = createRecordValues(device.account, vehicle);
  const record = await saveRecord(device.account, { values, files: [file] });

  const restartedDevice = await restartDevice(device);
  device.adapters.network.setOnline(true);
  await syncDocuments(restartedDevice);

  const { account } = await createDevice({ email: device.email });
  const [document] = await listVehicleDocuments(account, vehicle.id);
  expect(document).toMatchObject({ fileName: 'révision.png', isPending: false });
  expect(await countAttachments(account.db, [record.id])).toEqual(new Map([[record.id, 1]]));
  expect([...(await readDocumentBytes(account, document))]).toEqual([...PNG_BYTES]);
});

test('the running queue uploads after the sync that follows a save', async () => {
  const device = await createDeviceWithVehicle();
  const stopUploads = startDocumentUploads(device.account);
  const serverResponse = new Promise((resolve) =>
    interceptNextUpload(device, (sendUpload) => sendUpload().finally(resolve)),
  );
  await addDocument(device.account, device.vehicle);
  await serverResponse;
  stopUploads();
  expect(await listServerDocuments(device)).toHaveLength(1);
});

test('an upload whose response is lost is stored once', async () => {
  const device = await createDeviceWithVehicle();
  const { id } = await addDocument(device.account, device.vehicle);
  interceptNextUpload(device, async (sendUpload, config) => {
    await sendUpload();
    throw createNetworkError(config);
  });

  await expect(syncDocuments(device)).rejects.toMatchObject({ code: 'unreachable' });
  await syncDocuments(device);

  expect(await listServerDocuments(device)).toHaveLength(1);
  expect(await getDocumentDetails(device.account, id)).toMatchObject({ isPending: false });
});

test('a refused upload keeps its document and waits for Retry', async () => {
  const device = await createDeviceWithVehicle();
  const { id } = await addDocument(device.account, device.vehicle);
  interceptNextUpload(device, () =>
    Promise.reject(new ApiError({ code: 'read_only', status: 403 })),
  );
  await syncDocuments(device, device);
  expect(await getDocumentDetails(device.account, id)).toMatchObject({
    uploadErrorCode: 'read_only',
  });

  await retryUpload(device.account, id);
  await syncDocuments(device);
  expect(await listServerDocuments(device)).toHaveLength(1);
});

test('a server error on one file does not hold back the next', async () => {
  const device = await createDeviceWithVehicle();
  await addDocument(device.account, device.vehicle);
  const { id } = await addDocument(device.account, device.vehicle);
  interceptNextUpload(device, () =>
    Promise.reject(new ApiError({ code: 'internal_error', status: 500 })),
  );
  await expect(syncDocuments(device)).rejects.toMatchObject({ status: 500 });
  expect(await listServerDocuments(device)).toMatchObject([{ id }]);
});

test('a rename during the upload reaches the server', async () => {
  const device = await createDeviceWithVehicle();
  const { account, vehicle } = device;
  const original = await addDocument(account, vehicle);
  interceptNextUpload(device, async (sendUpload) => {
    await saveDocument(account, { vehicle, original, kind: 'other', fileName: 'Renamed' });
    return sendUpload();
  });
  await syncDocuments(device);
  expect(await listServerDocuments(device)).toMatchObject([{ kind: 'other', fileName: 'Renamed' }]);
});

test('a delete that overtakes the upload still deletes the document', async () => {
  const device = await createDeviceWithVehicle();
  const { id } = await addDocument(device.account, device.vehicle);
  interceptNextUpload(device, async (sendUpload) => {
    await deleteDocument(device.account, id);
    device.adapters.clock.advance(UNDO_DELAY_MS);
    await syncDevices(device);
    return sendUpload();
  });
  await syncDocuments(device);
  expect(await listServerDocuments(device)).toEqual([]);
  expect(await getDocumentDetails(device.account, id)).toBeNull();
});

test('undoing the delete of a pending document resumes its upload', async () => {
  const device = await createDeviceWithVehicle();
  const { id } = await addDocument(device.account, device.vehicle);
  await deleteDocument(device.account, id);
  await syncDocuments(device);
  await undoDeleteDocument(device.account, id);
  await syncDocuments(device);
  expect(await listServerDocuments(device)).toMatchObject([{ id }]);
});

test('the document of a refused vehicle uploads once the vehicle is retried', async () => {
  const device = await createDevice({ premium: false });
  const { account, api, email } = device;
  await addVehicle(account);
  await syncDevices(device);
  account.adapters.network.setOnline(false);
  const vehicle = await addVehicle(account);
  const { id } = await addDocument(account, vehicle);
  account.adapters.network.setOnline(true);
  await syncDocuments(device);
  await removeUnusedFiles(account);

  await api.post('/dev/sessions', { email, premium: true });
  await retryRejectedEdits(account, await getRejectedEdits(account));
  await syncDocuments(device);

  expect(await listServerDocuments({ api, vehicle })).toMatchObject([{ id }]);
});

test('only the registration is downloaded for offline use without being opened', async () => {
  const device = await createDeviceWithVehicle();
  await addDocument(device.account, device.vehicle, 'registration');
  const photo = await addDocument(device.account, device.vehicle);
  await syncDocuments(device);
  const otherDevice = await createDevice({ email: device.email });
  const { account } = otherDevice;
  await syncDocuments(otherDevice);

  account.adapters.network.setOnline(false);

  const registration = await findRegistration(account, device.vehicle);
  expect(await getImageUri(account, registration, 1)).toEqual(expect.any(String));
  await expect(
    getImageUri(account, await getDocumentDetails(account, photo.id), 1),
  ).rejects.toMatchObject({
    code: 'unreachable',
  });
});

test("a download that the server refuses has the server's error code", async () => {
  const { account } = await createDevice();
  const document = { id: account.adapters.ids.createId(), mime: 'image/png' };
  await expect(readDocumentBytes(account, document)).rejects.toMatchObject({ code: 'not_found' });
});
