import { readdir } from 'node:fs/promises';
import { createTextPdf } from '../../../dev/scans/createTextPdf.mjs';
import { createFakeExtractor } from '../../../dev/server/fakeExtractor.mjs';

export const PDF_BYTES = createTextPdf([['Page one'], ['Page two']]);

/** Context entries that start no worker process. */
export function createFastOverrides() {
  const imageBytes = Buffer.from('image');
  return {
    extractor: createFakeExtractor(),
    fileProcessor: {
      prepareFile: async () => ({ cleanedBytes: null, thumbnailBytes: imageBytes, pageCount: 2 }),
      renderPage: async () => imageBytes,
    },
  };
}

export function uploadFile(client, { bytes = PDF_BYTES, name = 'invoice.pdf', ...fields } = {}) {
  return client
    .post('/documents')
    .field({ kind: 'invoice', ...fields })
    .attach('file', bytes, name);
}

export async function addDocument(client, options) {
  return (await uploadFile(client, options).expect(201)).body;
}

export async function downloadBytes(client, path) {
  return (await client.get(path).responseType('blob').expect(200)).body;
}

export function listStoredFiles(server) {
  return readdir(server.context.fileStore.directory);
}
