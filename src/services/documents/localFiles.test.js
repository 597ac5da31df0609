import { createOfflineDevice } from '../../../dev/testing/devices';
import { addDocument, pickTestFile, PNG_BYTES } from '../../../dev/testing/documentFixtures';
import { addVehicle } from '../../../dev/testing/logbookFixtures';
import { DOCUMENT_LIMITS } from '../../../domain/documents/documents';
import { deleteVehicle } from '../vehicles';
import { deleteDocument, shareDocument } from './documents';
import { getImageUri, removeUnusedFiles } from './localFiles';
import { pickFile } from './pickFile';
import { uploadPendingDocuments } from './uploadQueue';

const listStoredNames = ({ adapters, storageKey }) => adapters.documentStore.listNames(storageKey);

test.each([
  ['unsupported_file_type', 'plain text'],
  ['file_too_large', new Uint8Array(DOCUMENT_LIMITS.maxSizeBytes + 1)],
])('picking rejects with %s and stores nothing', async (code, content) => {
  const { account } = await createOfflineDevice();
  await expect(pickTestFile(account, { name: 'scan.pdf', content })).rejects.toMatchObject({
    code,
  });
  expect(await listStoredNames(account)).toEqual([]);
});

test('the camera is not opened without its permission', async () => {
  const { account, adapters } = await createOfflineDevice();
  adapters.imagePicker.store.setState({ isCameraAllowed: false });
  await expect(pickFile(account, 'camera', 'photo')).rejects.toMatchObject({
    code: 'camera_denied',
  });
});

test('a photo during which the app was closed is used when the user agrees', async () => {
  const { account, adapters } = await createOfflineDevice();
  adapters.files.queuePickedFile({ name: 'photo.png', content: PNG_BYTES });
  adapters.imagePicker.store.setState({ interruptedPhoto: await adapters.files.pickDocument({}) });
  expect(await pickFile(account, 'camera', 'photo', async () => true)).toMatchObject({
    sizeBytes: PNG_BYTES.length,
  });
});

test('a shared document gets the extension of its content', async () => {
  const { account, adapters } = await createOfflineDevice();
  await shareDocument(account, await pickTestFile(account, { name: 'Carte grise' }));
  expect(adapters.files.sharedFiles).toMatchObject([
    { fileName: 'Carte grise.png', mime: 'image/png' },
  ]);
  expect([...adapters.files.sharedFiles[0].bytes]).toEqual([...PNG_BYTES]);
});

test("a captive portal's page is not stored as a document", async () => {
  const { account, adapters } = await createOfflineDevice();
  adapters.network.setOnline(true);
  adapters.network.intercept = async () => ({
    status: 200,
    headers: { 'content-type': 'text/html' },
  });
  const document = { id: 'a', mime: 'application/pdf', pageCount: 1 };
  await expect(getImageUri(account, document, 1)).rejects.toMatchObject({ code: 'unreachable' });
});

describe('removeUnusedFiles', () => {
  test('keeps a file that an open form holds', async () => {
    const { account } = await createOfflineDevice();
    await pickTestFile(account);
    await removeUnusedFiles(account);
    expect(await listStoredNames(account)).toHaveLength(1);
  });

  test('keeps a file whose delete can be undone', async () => {
    const { account } = await createOfflineDevice();
    const { id } = await addDocument(account, await addVehicle(account));
    await deleteDocument(account, id);
    await uploadPendingDocuments(account);
    await removeUnusedFiles(account);
    expect(await listStoredNames(account)).toHaveLength(1);
  });

  test('removes the files of a deleted vehicle', async () => {
    const { account } = await createOfflineDevice();
    const vehicle = await addVehicle(account);
    await addDocument(account, vehicle);
    await deleteVehicle(account, vehicle.id);
    await uploadPendingDocuments(account);
    await removeUnusedFiles(account);
    expect(await listStoredNames(account)).toEqual([]);
  });
});
