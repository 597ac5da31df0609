import { existsSync } from 'node:fs';
import { copyFile, readdir, rename, rm, stat } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import Database from 'better-sqlite3';
import { syncPath } from '../adapters/fileStore.js';
import { getDataPaths, prepareDataDirectory } from '../dataDirectory.js';
import { closeDatabase, openDatabase } from '../db/database.js';
import { renewEpoch } from '../db/epoch.js';

// A backup has the layout of a data directory. Both commands give the database its final name
// last, so an interrupted run never leaves a directory that looks complete.

/** Stored files are immutable, so a copy of equal size is complete. */
async function copyMissingFile(sourcePath, targetPath) {
  if (existsSync(targetPath) && (await stat(targetPath)).size === (await stat(sourcePath)).size)
    return;
  await copyFile(sourcePath, targetPath);
  await syncPath(targetPath);
}

async function copyMissingFiles(sourceDirectory, targetDirectory) {
  for (const name of await readdir(sourceDirectory)) {
    const sourcePath = join(sourceDirectory, name);
    await copyMissingFile(sourcePath, join(targetDirectory, name)).catch((error) => {
      // The running server may have deleted the file since the listing.
      if (existsSync(sourcePath)) throw error;
    });
  }
  await syncPath(targetDirectory);
}

/** Writes a consistent snapshot without blocking a server that uses the source. */
function copyDatabase(sourcePath, targetPath) {
  const client = new Database(sourcePath, { readonly: true });
  try {
    client.prepare('VACUUM INTO ?').run(targetPath);
  } finally {
    client.close();
  }
}

/** Copies into the empty `targetDirectory`; `prepareCopy(path)` may change the copied database. */
async function copyDataDirectory(sourceDirectory, targetDirectory, prepareCopy) {
  const source = getDataPaths(sourceDirectory);
  if (!existsSync(source.databasePath)) throw new Error(`${source.databasePath} does not exist`);
  if (existsSync(targetDirectory) && (await readdir(targetDirectory)).length > 0) {
    throw new Error(`${resolve(targetDirectory)} is not empty`);
  }

  const target = prepareDataDirectory(targetDirectory);
  const partialPath = `${target.databasePath}.partial`;
  try {
    // The first pass keeps files deleted just after the snapshot; the second adds those stored just before.
    await copyMissingFiles(source.fileDirectory, target.fileDirectory);
    copyDatabase(source.databasePath, partialPath);
    await copyMissingFiles(source.fileDirectory, target.fileDirectory);
    prepareCopy?.(partialPath);
    await syncPath(partialPath);
  } catch (error) {
    await rm(partialPath, { force: true });
    await rm(target.fileDirectory, { recursive: true });
    throw error;
  }
  await rename(partialPath, target.databasePath);
  await syncPath(targetDirectory);
}

function startNewEpoch(databasePath) {
  const database = openDatabase(databasePath);
  renewEpoch(database);
  closeDatabase(database);
}

export const backupCommands = {
  backup: {
    parameters: ['BACKUP_DIRECTORY'],
    description:
      'Copies the database and its files to an empty directory. The server may be running.',
    async run({ dataDirectory }, backupDirectory) {
      await copyDataDirectory(dataDirectory, backupDirectory);
      return `Backed up to ${resolve(backupDirectory)}`;
    },
  },
  restore: {
    parameters: ['BACKUP_DIRECTORY'],
    description: 'Fills the empty DATA_DIRECTORY from a backup, and starts a new epoch.',
    async run({ dataDirectory }, backupDirectory) {
      await copyDataDirectory(backupDirectory, dataDirectory, startNewEpoch);
      return `Restored to ${resolve(dataDirectory)}`;
    },
  },
};
