import { readdirSync, readFileSync } from 'node:fs';
import Database from 'better-sqlite3';
import { describe, expect, test } from 'vitest';
import { prepareDataDirectory } from '../../src/dataDirectory.js';
import { readAllRows } from '../support/database.js';
import { getChanges, listVehicles } from '../support/fixtures.js';
import { createTemporaryDirectory } from '../support/processes.js';
import { startTestServer } from '../support/testServer.js';

// The dumps of released databases. test/fixtures/writeDatabaseFixture.js adds one.
const DUMP_DIRECTORY = new URL('../fixtures/databases/', import.meta.url);

/** Loads the dump into a data directory and starts a server on it, which migrates it. */
async function startServerOnDump(fileName) {
  const dataDirectory = createTemporaryDirectory();
  const client = new Database(prepareDataDirectory(dataDirectory).databasePath);
  client.pragma('synchronous = OFF');
  client.exec(readFileSync(new URL(fileName, DUMP_DIRECTORY), 'utf8'));
  const { __drizzle_migrations, ...dumpedRows } = readAllRows({ $client: client });
  client.close();
  return { server: await startTestServer({ dataDirectory }), dumpedRows };
}

describe.each(readdirSync(DUMP_DIRECTORY))('after migrating %s', (fileName) => {
  test('every row keeps its values', async () => {
    const { server, dumpedRows } = await startServerOnDump(fileName);
    expect(readAllRows(server.database)).toMatchObject(dumpedRows);
  });

  test('no foreign key is broken', async () => {
    const { server } = await startServerOnDump(fileName);
    expect(server.database.$client.pragma('foreign_key_check')).toEqual([]);
  });

  test("the owner's vehicle and its feed are served", async () => {
    const { server } = await startServerOnDump(fileName);
    const owner = server.signIn({ email: 'owner@example.com' });
    const [vehicle] = await listVehicles(owner);
    const { items } = await getChanges(owner, vehicle);
    expect(vehicle.odometer).toBe(50_612);
    expect(new Set(items.map(({ resource }) => resource))).toEqual(
      new Set(['record', 'recurringExpense', 'tripSummary', 'reminder', 'part', 'document']),
    );
  });
});
