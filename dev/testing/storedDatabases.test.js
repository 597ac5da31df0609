import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import { getHistoryPage } from '../../src/services/history';
import { createRuntime } from '../../src/services/runtime';
import { getSyncCounts } from '../../src/services/syncStatus';
import { listVehicles } from '../../src/services/vehicles';
import { createTestAdapters } from './devices';

// The databases of released versions. `npm run fixture:database` adds one.
const FIXTURE_DIRECTORY = join(__dirname, 'databases');

function readRows(database, sql) {
  const [{ columns, values } = { values: [] }] = database.exec(sql);
  return values.map((row) =>
    Object.fromEntries(columns.map((column, index) => [column, row[index]])),
  );
}

function readAllTables(database) {
  const tables = readRows(database, "select name from sqlite_schema where type = 'table'");
  return Object.fromEntries(
    tables.map(({ name }) => [name, readRows(database, `select * from "${name}"`)]),
  );
}

/** Starts the app on a copy of the stored database, which migrates it. */
async function openStoredDatabase(fileName) {
  const { Database } = await initSqlJs();
  const database = new Database(readFileSync(join(FIXTURE_DIRECTORY, fileName)));
  const storedTables = readAllTables(database);
  const adapters = createTestAdapters({ isOnline: false });
  const openByName = adapters.sqlite.open;
  adapters.sqlite.open = (name) => {
    adapters.sqlite.databases.set(name, database);
    return openByName(name);
  };
  const [{ id, email }] = storedTables.profile;
  const account = await createRuntime(adapters).signIn({ token: 'offline', user: { id, email } });
  return { account, database, storedTables };
}

describe.each(readdirSync(FIXTURE_DIRECTORY))('after migrating %s', (fileName) => {
  test('every row keeps its values', async () => {
    const { database, storedTables } = await openStoredDatabase(fileName);
    expect(readAllTables(database)).toMatchObject(storedTables);
  });

  test('the Garage and History show the logbook', async () => {
    const { account } = await openStoredDatabase(fileName);
    const [vehicle] = await listVehicles(account);
    expect(vehicle).toMatchObject({ model: 'Clio', odometer: 50_600 });
    expect((await getHistoryPage(account, vehicle.id)).records).toHaveLength(4);
  });

  test('the unsent and the refused edits are still there', async () => {
    const { account } = await openStoredDatabase(fileName);
    expect(await getSyncCounts(account)).toMatchObject({ unsentCount: 5, rejectedCount: 1 });
  });
});
