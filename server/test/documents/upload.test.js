import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { request as sendRequest } from 'node:http';
import { expect, test } from 'vitest';
import { DOCUMENT_LIMITS } from '../../../domain/documents/documents.js';
import {
  describeError,
  describeFieldError,
  getChanges,
  startServerWithVehicle,
} from '../support/fixtures.js';
import {
  addDocument,
  createFastOverrides,
  downloadBytes,
  listStoredFiles,
  PDF_BYTES,
  uploadFile,
} from './documentFixtures.js';

const startServer = () => startServerWithVehicle(createFastOverrides());
const padPdf = (sizeBytes) => Buffer.concat([PDF_BYTES], sizeBytes);

test('a downloaded PDF has the uploaded bytes', async () => {
  const { owner, vehicle } = await startServer();
  const { id } = await addDocument(owner, { vehicleId: vehicle.id });
  expect(await downloadBytes(owner, `/documents/${id}`)).toEqual(PDF_BYTES);
});

test("an upload appears in its vehicle's change feed", async () => {
  const { owner, vehicle } = await startServer();
  const document = await addDocument(owner, { vehicleId: vehicle.id, recordId: randomUUID() });
  const { items } = await getChanges(owner, vehicle);
  expect(items).toMatchObject([{ resource: 'document', data: document }]);
});

test('an accented file name survives the upload and the download', async () => {
  const { owner } = await startServer();
  const { id, fileName } = await addDocument(owner, { name: 'révision – 车.pdf' });
  const response = await owner.get(`/documents/${id}`);
  expect(fileName).toBe('révision – 车.pdf');
  expect(response.headers['content-disposition']).toContain(encodeURIComponent(fileName));
});

test('the type comes from the content, not from the name', async () => {
  const { owner } = await startServer();
  const { id, mime } = await addDocument(owner, { name: 'page.html' });
  const response = await owner.get(`/documents/${id}`);
  expect([mime, response.type]).toEqual(['application/pdf', 'application/pdf']);
});

test.each([
  ['text', Buffer.from('<html></html>')],
  ['an empty file', Buffer.alloc(0)],
  ['a large GIF', Buffer.concat([Buffer.from('GIF89a')], 2_000_000)],
])('%s named photo.jpg is refused and not kept', async (_name, bytes) => {
  const { server, owner } = await startServer();
  const response = await uploadFile(owner, { bytes, name: 'photo.jpg' });
  expect(response).toMatchObject(describeError(415, 'unsupported_file_type'));
  await expect.poll(() => listStoredFiles(server)).toEqual([]);
});

test('a file of exactly maxSizeBytes is accepted', async () => {
  const { owner } = await startServer();
  const { sizeBytes } = await addDocument(owner, { bytes: padPdf(DOCUMENT_LIMITS.maxSizeBytes) });
  expect(sizeBytes).toBe(DOCUMENT_LIMITS.maxSizeBytes);
});

test('a file one byte over maxSizeBytes is refused and not kept', async () => {
  const { server, owner } = await startServer();
  const response = await uploadFile(owner, { bytes: padPdf(DOCUMENT_LIMITS.maxSizeBytes + 1) });
  expect(response).toMatchObject(describeError(413, 'file_too_large'));
  await expect.poll(() => listStoredFiles(server)).toEqual([]);
});

test('a form without a file is refused', async () => {
  const { owner } = await startServer();
  const response = await owner.post('/documents').field({ kind: 'photo' });
  expect(response).toMatchObject(describeFieldError('file'));
});

test('an unknown kind is refused and its file is not kept', async () => {
  const { server, owner } = await startServer();
  expect(await uploadFile(owner, { kind: 'poster' })).toMatchObject(describeFieldError('kind'));
  await expect.poll(() => listStoredFiles(server)).toEqual([]);
});

test('an interrupted upload leaves no file', async () => {
  const { server, owner } = await startServer();
  const request = sendRequest(`${server.url}/documents`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${owner.token}`,
      'Content-Type': 'multipart/form-data; boundary=b',
    },
  });
  request.write('--b\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n');
  request.write(padPdf(100_000));
  await expect.poll(() => listStoredFiles(server)).toHaveLength(1);

  await once(request.destroy(), 'error');

  await expect.poll(() => listStoredFiles(server)).toEqual([]);
});

test('an upload whose received file is removed during its processing stores nothing', async () => {
  const { server, owner, vehicle } = await startServer();
  const { fileProcessor } = server.context;
  const { prepareFile } = fileProcessor;
  // A disconnection removes the file.
  fileProcessor.prepareFile = ({ filePath }) => rm(filePath).then(prepareFile);
  await uploadFile(owner, { vehicleId: vehicle.id });
  expect(await listStoredFiles(server)).toEqual([]);
  expect((await getChanges(owner, vehicle)).items).toEqual([]);
});

test('concurrent uploads of one id store one document', async () => {
  const { server, owner, vehicle } = await startServer();
  const fields = { id: randomUUID(), vehicleId: vehicle.id };
  const [first, second] = await Promise.all([
    addDocument(owner, fields),
    addDocument(owner, fields),
  ]);
  expect(second).toEqual(first);
  await expect.poll(() => listStoredFiles(server)).toHaveLength(2);
});

test("uploading with the id of another user's document is refused", async () => {
  const { server, owner, vehicle } = await startServer();
  const { id } = await addDocument(owner, { vehicleId: vehicle.id });
  expect(await uploadFile(server.signIn(), { id })).toMatchObject(describeError(403, 'forbidden'));
});

test('a replayed upload does not restore a deleted document', async () => {
  const { owner, vehicle } = await startServer();
  const { id } = await addDocument(owner, { vehicleId: vehicle.id });
  await owner.delete(`/documents/${id}`).expect(204);
  const response = await uploadFile(owner, { id, vehicleId: vehicle.id });
  expect(response).toMatchObject(describeError(410, 'deleted'));
});
