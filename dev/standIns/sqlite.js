import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

const sqlJsPromise = initSqlJs();

function createConnection(database) {
  return {
    execute: async (sql) => database.exec(sql),
    query: async (sql, params) => database.exec(sql, params)[0]?.values ?? [],
    close: async () => {},
  };
}

/** Real SQLite in memory, for Node. A database outlives its connection, as a file would. */
export function createSqliteStandIn() {
  const databases = new Map();
  return {
    databases,
    async open(name) {
      const { Database } = await sqlJsPromise;
      if (!databases.has(name)) databases.set(name, new Database());
      return createConnection(databases.get(name));
    },
    async remove(name) {
      databases.get(name).close();
      databases.delete(name);
    },
  };
}
