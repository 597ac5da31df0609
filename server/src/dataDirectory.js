import { mkdirSync } from 'node:fs';
import { join, resolve } from 'node:path';

export function getDataPaths(dataDirectory) {
  const directory = resolve(dataDirectory);
  return {
    databasePath: join(directory, 'kilomark.sqlite'),
    fileDirectory: join(directory, 'files'),
  };
}

/** Creates the directories, readable by the server's user only, and returns their paths. */
export function prepareDataDirectory(dataDirectory) {
  const paths = getDataPaths(dataDirectory);
  mkdirSync(paths.fileDirectory, { recursive: true, mode: 0o700 });
  return paths;
}
