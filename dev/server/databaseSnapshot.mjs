import { renewEpoch } from '../../server/src/db/epoch.js';

// The snapshot is an attached in-memory database, so a restore keeps the open connection valid.

export function listTableNames(client) {
  const tables = client.pragma('main.table_list');
  return tables
    .filter(({ type, name }) => type === 'table' && !name.startsWith('sqlite_'))
    .map(({ name }) => name);
}

export function saveSnapshot({ $client: client }) {
  if (client.pragma('database_list').some(({ name }) => name === 'snapshot')) {
    client.exec('DETACH snapshot');
  }
  client.exec("ATTACH ':memory:' AS snapshot");
  for (const name of listTableNames(client)) {
    client.exec(`CREATE TABLE snapshot."${name}" AS SELECT * FROM main."${name}"`);
  }
}

/** Acts on the rows like a restore from backup, which includes a new epoch. */
export function restoreSnapshot(database) {
  const client = database.$client;
  const restoreTables = client.transaction(() => {
    for (const name of listTableNames(client)) {
      client.exec(`DELETE FROM main."${name}"`);
      client.exec(`INSERT INTO main."${name}" SELECT * FROM snapshot."${name}"`);
    }
    renewEpoch(database);
  });
  client.pragma('foreign_keys = OFF');
  try {
    restoreTables();
  } finally {
    client.pragma('foreign_keys = ON');
  }
}
