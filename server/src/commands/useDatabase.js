import { prepareDataDirectory } from '../dataDirectory.js';
import { closeDatabase, openDatabase } from '../db/database.js';

/** Opens the database of `dataDirectory` for the duration of `callback(database)`. */
export async function useDatabase(dataDirectory, callback) {
  const database = openDatabase(prepareDataDirectory(dataDirectory).databasePath);
  try {
    return await callback(database);
  } finally {
    closeDatabase(database);
  }
}
