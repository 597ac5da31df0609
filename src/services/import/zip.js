import JSZip from 'jszip';

import { ImportError } from '../../../domain/import/problems.js';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

export function isZip(bytes) {
  return ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

/** Returns the archive's files by path, without the hidden ones that macOS adds. */
export async function listZipEntries(bytes) {
  const zip = await JSZip.loadAsync(bytes).catch((error) => {
    throw new ImportError('damagedArchive', { cause: error.message });
  });
  const entries = zip.filter((path, { dir }) => !dir && !/(^|\/)(\.|__MACOSX\/)/.test(path));
  return new Map(entries.map((entry) => [entry.name, entry]));
}

function concatenateChunks(chunks, byteCount) {
  const bytes = new Uint8Array(byteCount);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Inflates `entry`, or resolves to null as soon as it exceeds `maxBytes`, whatever its header says. */
export function readZipEntry(entry, maxBytes) {
  return new Promise((resolve, reject) => {
    const chunks = [];
    let byteCount = 0;
    const stream = entry.internalStream('uint8array');
    stream.on('data', (chunk) => {
      byteCount += chunk.length;
      if (byteCount <= maxBytes) {
        chunks.push(chunk);
      } else {
        stream.pause();
        resolve(null);
      }
    });
    stream.on('error', ({ message }) =>
      reject(new ImportError('damagedArchive', { cause: message })),
    );
    stream.on('end', () =>
      resolve(byteCount <= maxBytes ? concatenateChunks(chunks, byteCount) : null),
    );
    stream.resume();
  });
}
