import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

const MAX_CACHED_STATEMENT_COUNT = 100;

/**
 * `query` resolves to rows as arrays of column values, the form that Drizzle's proxy driver takes.
 * It reuses prepared statements, which halves the calls into native code, so only one query may
 * run at a time.
 */
async function openConnection(name) {
  const database = await openDatabaseAsync(name);
  const statementsBySql = new Map();

  async function finalizeStatements() {
    const statements = [...statementsBySql.values()];
    statementsBySql.clear();
    await Promise.all(statements.map((statement) => statement.finalizeAsync()));
  }

  async function getStatement(sql) {
    if (!statementsBySql.has(sql)) {
      if (statementsBySql.size >= MAX_CACHED_STATEMENT_COUNT) await finalizeStatements();
      statementsBySql.set(sql, await database.prepareAsync(sql));
    }
    return statementsBySql.get(sql);
  }

  async function query(sql, params) {
    const statement = await getStatement(sql);
    try {
      const result = await statement.executeForRawResultAsync(params);
      return await result.getAllAsync();
    } catch (error) {
      statementsBySql.delete(sql);
      // Finalizing a failed statement reports its error a second time.
      await statement.finalizeAsync().catch(() => {});
      throw error;
    }
  }

  async function close() {
    await finalizeStatements();
    await database.closeAsync();
  }

  return { execute: (sql) => database.execAsync(sql), query, close };
}

export function createSqliteAdapter() {
  return { open: openConnection, remove: (name) => deleteDatabaseAsync(name) };
}
