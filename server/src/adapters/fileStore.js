import { open, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

/** Flushes the file or directory at `path` to the disk. */
export async function syncPath(path) {
  const handle = await open(path, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Stores immutable files in `directory`. A `storagePath` is a file name that the server generated. */
export function createFileStore(directory) {
  const getPath = (storagePath) => join(directory, storagePath);
  const remove = (storagePath) => rm(getPath(storagePath), { force: true });

  /** Resolves once the buffer or stream `content` is durable, so that a row may refer to it. */
  async function write(storagePath, content) {
    try {
      await writeFile(getPath(storagePath), content, { flush: true });
      await syncPath(directory);
    } catch (error) {
      await remove(storagePath);
      throw error;
    }
  }

  /** Gives the file that `write` stored at `filePath` the durable name `storagePath`. */
  async function move(filePath, storagePath) {
    await rename(filePath, getPath(storagePath));
    await syncPath(directory);
  }

  return { directory, getPath, write, move, remove };
}
