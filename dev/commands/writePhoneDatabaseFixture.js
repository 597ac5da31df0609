// Usage: npm run fixture:database
// Writes a phone database with rows of every feature, named after the latest migration.
// Run it once for each release that adds a migration, and never rewrite a released file.

import { writeFileSync } from 'node:fs';

import migrationBundle from '../../src/db/migrations/migrations';
import { attachFiles } from '../../src/services/documents/attachments';
import { storeNewFile } from '../../src/services/documents/localFiles';
import { saveRecord } from '../../src/services/records';
import { savePartLife } from '../../src/services/reminders/parts';
import { saveReminder } from '../../src/services/reminders/reminders';
import { seedRecordedTrips } from '../demo/seedRecordedTrips';
import { createDevice, syncDevices } from '../testing/devices';
import { addRecord, addVehicle, createRecordValues, editRecord } from '../testing/logbookFixtures';
import { refuseNextWrite } from '../testing/networkFaults';
import { spawnServer } from '../testing/spawnServer';

async function addSyncedData(device) {
  const { account } = device;
  const vehicle = await addVehicle(account);
  await addVehicle(account, { type: 'motorcycle', make: 'Yamaha', model: 'MT-07' });
  await addRecord(account, vehicle, { kind: 'fuel', odometer: 50_600 });
  await addRecord(account, vehicle, {
    kind: 'maintenance',
    partIds: ['engine_oil'],
    notes: 'Révision d’été',
  });
  await saveRecord(account, { values: createRecordValues(account, vehicle), intervalMonths: 12 });
  await saveReminder(account, vehicle, { values: { title: 'Oil change', dueOdometer: 65_000 } });
  await savePartLife(account, vehicle.id, { key: 'engine_oil', lifeKm: 10_000, lifeMonths: 12 });
  await seedRecordedTrips(account);
  await syncDevices(device);
  return vehicle;
}

async function addUnsentData(device, vehicle) {
  const { account, adapters } = device;
  refuseNextWrite(device, 403, 'forbidden');
  await addRecord(account, vehicle);
  await syncDevices(device);

  adapters.network.setOnline(false);
  const record = await addRecord(account, vehicle);
  await editRecord(account, record, { notes: 'Not sent yet' });
  const { id: deletedId } = await addRecord(account, vehicle);
  const file = await storeNewFile(account, {
    bytes: new TextEncoder().encode('%PDF-1.4'),
    fileName: 'invoice.pdf',
  });
  await account.edit(async (editor) => {
    await editor.remove('record', deletedId);
    await attachFiles(editor, {
      vehicleId: vehicle.id,
      recordId: record.id,
      kind: 'invoice',
      files: [file],
    });
  });
  await account.sync.waitUntilIdle();
}

async function writeFixture() {
  const server = await spawnServer();
  const device = await createDevice({ email: 'owner@example.com', url: server.url });
  await addUnsentData(device, await addSyncedData(device));
  await server.close();

  const [database] = device.adapters.sqlite.databases.values();
  database.exec('PRAGMA journal_mode = DELETE; PRAGMA page_size = 512; VACUUM');
  const path = `dev/testing/databases/${migrationBundle.journal.entries.at(-1).tag}.db`;
  writeFileSync(path, database.export());
  console.log(`Wrote ${path}`);
}

writeFixture();
