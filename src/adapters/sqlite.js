import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

/** `query` resolves to rows as arrays of column values, the form that Drizzle's proxy driver takes. */
async function openConnection(name) {
  const database = await openDatabaseAsync(name);
  return {
    execute: (sql) => database.execAsync(sql),
    async query(sql, params) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync(params);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    close: () => database.closeAsync(),
  };
}

export function createSqliteAdapter() {
  return { open: openConnection, remove: (name) => deleteDatabaseAsync(name) };
}
