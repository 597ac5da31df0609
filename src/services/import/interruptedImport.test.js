import { createDevice, restartDevice, syncDevices } from '../../../dev/testing/devices';
import { FUELIO_EXPORT } from '../../../dev/testing/importFixtures';
import { importContent } from '../../../dev/testing/importFlow';
import { listRecords } from '../../db/records';
import { listVehicles } from '../vehicles';

const WHOLE_IMPORT = [7];
const NO_IMPORT = [];

/**
 * Imports in a process that is killed at its first step that matches `pattern`, `timing` 'before'
 * or 'after' that step. A step is a statement or a request; none completes after the kill.
 */
async function importUntilKilled(device, timing, pattern) {
  const { sqlite, transport } = device.adapters;
  let isImporting = false;
  let isKilled = false;
  let reportKill;
  const killed = new Promise((resolve) => (reportKill = resolve));

  async function runStep(description, step) {
    if (isKilled) return new Promise(() => {});
    isKilled = isImporting && pattern.test(description);
    if (!isKilled) return step();
    if (timing === 'after') await step();
    reportKill();
    return new Promise(() => {});
  }

  let connection;
  async function open(name) {
    connection = await sqlite.open(name);
    return {
      execute: (sql) => runStep(sql, () => connection.execute(sql)),
      query: (sql, params) => runStep(sql, () => connection.query(sql, params)),
    };
  }
  const adapter = (config) =>
    runStep(`${config.method} ${config.url}`, () => transport.adapter(config));

  const adapters = { ...device.adapters, sqlite: { open }, transport: { ...transport, adapter } };
  const { account } = await restartDevice({ ...device, adapters });
  await syncDevices({ account });
  isImporting = true;
  importContent(account, FUELIO_EXPORT);
  await killed;
  // SQLite discards an open transaction at the next start; ROLLBACK fails when there is none.
  await connection.execute('ROLLBACK').catch(() => {});
}

async function countRecordsByVehicle({ account }) {
  const vehicles = await listVehicles(account);
  return Promise.all(vehicles.map(async ({ id }) => (await listRecords(account.db, id)).length));
}

describe.each([
  ['after', 'its records are inserted', /^insert into "records"/, NO_IMPORT],
  ['before', 'its commit', /^COMMIT/, NO_IMPORT],
  ['after', 'its commit', /^COMMIT/, WHOLE_IMPORT],
  ['after', 'the server stores its vehicle', /^post \/vehicles$/, WHOLE_IMPORT],
  ['after', 'the server stores its records', /^post \/records\/batch$/, WHOLE_IMPORT],
])('an import killed %s %s', (timing, _step, pattern, expectedCounts) => {
  let device;

  beforeAll(async () => {
    const originalDevice = await createDevice();
    await importUntilKilled(originalDevice, timing, pattern);
    device = await restartDevice(originalDevice);
  });

  test('leaves all of it or nothing', async () => {
    expect(await countRecordsByVehicle(device)).toEqual(expectedCounts);
  });

  test('reaches the server once when the file is imported again', async () => {
    await importContent(device.account, FUELIO_EXPORT);
    await syncDevices(device);
    const otherDevice = await createDevice({ email: device.email });
    expect(await countRecordsByVehicle(otherDevice)).toEqual(WHOLE_IMPORT);
  });
});
