import JSZip from 'jszip';

import { createDevice, createOfflineDevice } from '../../../dev/testing/devices';
import {
  addDocument,
  pickTestFile,
  PNG_BYTES,
  syncDocuments,
} from '../../../dev/testing/documentFixtures';
import { exportLogbook, importContent, previewImport } from '../../../dev/testing/importFlow';
import { addVehicle, createRecordValues } from '../../../dev/testing/logbookFixtures';
import { listVehicleDocuments } from '../documents/documentExchange';
import { undoImport } from '../import/lastImport';
import { saveRecord } from '../records';
import { listVehicles, saveVehicle } from '../vehicles';
import { createArchive, listExportContent } from './exportArchive';

const FIRST_DOCUMENT_PATH = 'documents/Renault Clio/1 révision.png';

async function createLogbookWithDocument() {
  const { account } = await createOfflineDevice();
  const vehicle = await addVehicle(account);
  await addDocument(account, vehicle);
  return { account, vehicle };
}

async function exportZip(account) {
  return JSZip.loadAsync((await exportLogbook(account)).bytes);
}

const packZip = (zip) => zip.generateAsync({ type: 'uint8array' });

test('the ZIP holds each file under its accented name, also two of one name', async () => {
  const { account, vehicle } = await createLogbookWithDocument();
  await addDocument(account, vehicle);
  const zip = await exportZip(account);
  expect(zip.file(/révision\.png$/)).toHaveLength(2);
  expect(await zip.file(FIRST_DOCUMENT_PATH).async('uint8array')).toEqual(PNG_BYTES);
});

test('names a file that is not on the phone while offline', async () => {
  const phone = await createDevice();
  await addDocument(phone.account, await addVehicle(phone.account));
  await syncDocuments(phone);
  const { account, adapters } = await createDevice({ email: phone.email });
  adapters.network.setOnline(false);
  expect((await exportLogbook(account)).missingDocuments).toMatchObject([
    { fileName: 'révision.png', failure: 'unavailable' },
  ]);
});

test('a cancelled export gives no archive', async () => {
  const { account } = await createLogbookWithDocument();
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  expect(await createArchive(account, await listExportContent(account, null), options)).toBeNull();
});

test('restores an invoice to its record and the registration to its vehicle', async () => {
  const { account } = await createOfflineDevice();
  const original = await addVehicle(account);
  await saveVehicle(account, {
    original,
    values: {},
    registrationFile: await pickTestFile(account),
  });
  const values = createRecordValues(account, original);
  await saveRecord(account, { values, files: [await pickTestFile(account)] });

  const phone = await createDevice();
  await importContent(phone.account, (await exportLogbook(account)).bytes);
  await syncDocuments(phone);

  const otherPhone = await createDevice({ email: phone.email });
  const { vehicles, records, documents } = await listExportContent(otherPhone.account, null);
  const findDocument = (kind) => documents.find((document) => document.kind === kind);
  expect(findDocument('invoice').recordId).toBe(records[0].id);
  expect(findDocument('registration').id).toBe(vehicles[0].registrationDocId);
});

test.each([
  ['without a photo takes the restored one', false],
  ['with a photo keeps it', true],
])('an existing vehicle %s', async (_name, hasPhoto) => {
  async function createLogbook(isWithPhoto) {
    const { account } = await createOfflineDevice();
    const original = await addVehicle(account);
    const name = `${account.userId}.png`;
    const photoFile = isWithPhoto ? await pickTestFile(account, { name }) : undefined;
    await saveVehicle(account, { original, values: {}, photoFile });
    return { account, photoFile };
  }
  const { bytes } = await exportLogbook((await createLogbook(true)).account);
  const { account, photoFile } = await createLogbook(hasPhoto);
  const [{ documentIds }] = (await importContent(account, bytes)).vehicles;
  expect(await listVehicles(account)).toMatchObject([
    { photoDocId: photoFile?.id ?? documentIds[0] },
  ]);
});

test('undo removes the restored documents with their vehicle', async () => {
  const { account } = await createLogbookWithDocument();
  const phone = await createDevice();
  const receipt = await importContent(phone.account, (await exportLogbook(account)).bytes);
  await undoImport(phone.account, receipt);
  await syncDocuments(phone);
  expect(await listVehicleDocuments(phone.account, receipt.vehicles[0].vehicleId)).toEqual([]);
  expect(await listVehicles(phone.account)).toEqual([]);
});

test('a document that is absent from the ZIP is a rejected row', async () => {
  const { account } = await createLogbookWithDocument();
  const zip = (await exportZip(account)).remove(FIRST_DOCUMENT_PATH);
  const { draft } = await previewImport(account, await packZip(zip));
  expect(draft.rejectedArchiveRows).toMatchObject([{ problem: { code: 'missingFile' } }]);
});

test('a document that is not an image or a PDF is named, and nothing is imported', async () => {
  const { account } = await createLogbookWithDocument();
  const zip = (await exportZip(account)).file(FIRST_DOCUMENT_PATH, 'plain text');
  const { account: otherAccount } = await createOfflineDevice();
  await expect(importContent(otherAccount, await packZip(zip))).rejects.toThrow('révision.png');
  expect(await listVehicles(otherAccount)).toEqual([]);
});
