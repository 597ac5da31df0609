import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { loadFeed } from '../../src/map/feeds/loadFeed.js';
import { openSource } from '../../src/map/feeds/openSource.js';
import { createStationRow, writeTemporaryFile } from './feedFixtures.js';

const FEED_TEXT = JSON.stringify([createStationRow()]);

async function startLoopbackServer(handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}/feed`;
}

const loadStations = (source, signal) => loadFeed({ feedName: 'stations', source, signal });

test('loads a URL', async () => {
  const url = await startLoopbackServer((request, response) => response.end(FEED_TEXT));
  expect((await loadStations(url)).counts.itemCount).toBe(1);
});

test('rejects an HTTP error', async () => {
  const url = await startLoopbackServer((request, response) => response.writeHead(503).end());
  await expect(loadStations(url)).rejects.toThrow('HTTP status 503');
});

test('rejects a download that is interrupted', async () => {
  const url = await startLoopbackServer((request, response) => {
    response.write('ref:FR:prix-carburants,name\n1,Relais Nord\n', () => response.destroy());
  });
  await expect(loadFeed({ feedName: 'stationNames', source: url })).rejects.toThrow('terminated');
});

test('rejects a feed without a usable row', async () => {
  await expect(loadStations(writeTemporaryFile('feed.json', '[]'))).rejects.toThrow(
    'no usable row',
  );
});

test('the signal terminates a stalled download', async () => {
  const abortController = new AbortController();
  const url = await startLoopbackServer(() => abortController.abort());
  await expect(loadStations(url, abortController.signal)).rejects.toThrow('exited');
});

test.each([
  ['feed.json.gz', gzipSync],
  ['feed.json.br', brotliCompressSync],
])('decompresses %s', async (fileName, compress) => {
  const path = writeTemporaryFile(fileName, compress(FEED_TEXT));
  expect(String(await buffer(openSource(path)))).toBe(FEED_TEXT);
});

test('reports a missing compressed file', async () => {
  const path = `${writeTemporaryFile('feed.json', FEED_TEXT)}.gz`;
  await expect(buffer(openSource(path))).rejects.toThrow('ENOENT');
});

test('refuses a source above maxBytes', async () => {
  const path = writeTemporaryFile('feed.json', FEED_TEXT);
  await expect(buffer(openSource(path, 10))).rejects.toThrow('maxBytes (10)');
});
