import { createReadStream } from 'node:fs';
import { extname } from 'node:path';
import { pipeline, Readable } from 'node:stream';
import { createBrotliDecompress, createGunzip } from 'node:zlib';

const DOWNLOAD_TIMEOUT_MS = 10 * 60_000;
const MAX_SOURCE_BYTES = 500 * 1024 * 1024;
const DECOMPRESSOR_FACTORIES = { '.gz': createGunzip, '.br': createBrotliDecompress };

async function openUrl(url) {
  const response = await fetch(url, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) });
  if (!response.ok) {
    await response.body?.cancel();
    throw new Error(`Feed request failed with HTTP status ${response.status}`);
  }
  return Readable.fromWeb(response.body);
}

function openFile(path) {
  const file = createReadStream(path);
  const createDecompressor = DECOMPRESSOR_FACTORIES[extname(path)];
  // pipeline destroys the returned stream with any error, which its consumer then receives.
  return createDecompressor ? pipeline(file, createDecompressor(), () => {}) : file;
}

/** Yields the bytes of `source`: an http(s) URL, or the path of a plain, .gz or .br file. */
export async function* openSource(source, maxBytes = MAX_SOURCE_BYTES) {
  const stream = /^https?:\/\//i.test(source) ? await openUrl(source) : openFile(source);
  let byteCount = 0;
  for await (const chunk of stream) {
    byteCount += chunk.length;
    if (byteCount > maxBytes) throw new Error(`Source exceeds maxBytes (${maxBytes})`);
    yield chunk;
  }
}
