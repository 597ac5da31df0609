import { File } from 'expo-file-system';

import { createDocumentStoreAdapter } from './documentStore';

const store = createDocumentStoreAdapter();

test('a written file is found with its latest bytes', async () => {
  await store.write('first', 'a.jpg', Uint8Array.of(1));
  await store.write('first', 'a.jpg', Uint8Array.of(2, 3));
  expect([...(await new File(await store.findUri('first', 'a.jpg')).bytes())]).toEqual([2, 3]);
});

test('a directory lists only its own complete files', async () => {
  await store.write('second', 'b.pdf', Uint8Array.of(1));
  expect(await store.listNames('second')).toEqual(['b.pdf']);
  expect(await store.listNames('unused')).toEqual([]);
});

test('a removed file is not found, and can be removed again', async () => {
  await store.write('third', 'c.png', Uint8Array.of(1));
  await store.remove('third', 'c.png');
  await store.remove('third', 'c.png');
  expect(await store.findUri('third', 'c.png')).toBeNull();
});
