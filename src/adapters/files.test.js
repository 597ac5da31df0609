import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createFilesAdapter } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const files = createFilesAdapter();

function writeCacheFile(name, content) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  return file;
}

const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

test('pickDocument returns null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await files.pickDocument({ mimeTypes: ['text/csv'] })).toBeNull();
});

test('pickDocument measures a file whose provider reports no size', async () => {
  const { uri } = writeCacheFile('log.csv', 'a,b');
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: 'log.csv' }] });
  expect(await files.pickDocument({ mimeTypes: ['text/csv'] })).toEqual({
    uri,
    name: 'log.csv',
    mime: null,
    sizeBytes: 3,
  });
});

test('readBytes returns the content of a file', async () => {
  const { uri } = writeCacheFile('data.bin', Uint8Array.of(1, 2));
  expect([...(await files.readBytes(uri))]).toEqual([1, 2]);
});

test('shareBytes shares the content under the file name', async () => {
  await files.shareBytes({ content: 'a,b', fileName: 'trips/2026.csv', mime: 'text/csv' });
  expect(getSharedFile().name).toBe('trips-2026.csv');
  expect(await getSharedFile().text()).toBe('a,b');
});

test('shareChunks shares the chunks as one file', async () => {
  const chunks = [Uint8Array.of(1), Uint8Array.of(9, 2, 3).subarray(1)];
  await files.shareChunks({ chunks, fileName: 'export.zip', mime: 'application/zip' });
  expect([...(await getSharedFile().bytes())]).toEqual([1, 2, 3]);
});

test('shareFile shares a copy and keeps the original', async () => {
  const original = writeCacheFile('print.pdf', 'PDF');
  await files.shareFile({ uri: original.uri, fileName: 'report.pdf', mime: 'application/pdf' });
  expect(await getSharedFile().text()).toBe('PDF');
  expect(original.exists).toBe(true);
});

test('sharing deletes the previously shared file', async () => {
  await files.shareBytes({ content: '1', fileName: 'first.csv', mime: 'text/csv' });
  const firstFile = getSharedFile();
  await files.shareBytes({ content: '2', fileName: 'second.csv', mime: 'text/csv' });
  expect(firstFile.exists).toBe(false);
});
