import { existsSync, mkdirSync, readdirSync } from 'node:fs';
import { join, resolve } from 'node:path';

export function getDataPaths(dataDirectory) {
  const directory = resolve(dataDirectory);
  return {
    databasePath: join(directory, 'kilomark.sqlite'),
    fileDirectory: join(directory, 'files'),
  };
}

/** Makes every file and directory that this process creates private to its user. */
export function restrictFileModes() {
  process.umask(0o077);
}

/** Creates the directories and returns their paths. */
export function prepareDataDirectory(dataDirectory) {
  const paths = getDataPaths(dataDirectory);
  mkdirSync(paths.fileDirectory, { recursive: true });
  // With a new database, the server would remove every stored file as an orphan.
  if (!existsSync(paths.databasePath) && readdirSync(paths.fileDirectory).length > 0) {
    throw new Error(
      `${paths.databasePath} is missing, but ${paths.fileDirectory} holds files. Put the database back, or restore a backup to an empty directory.`,
    );
  }
  return paths;
}
