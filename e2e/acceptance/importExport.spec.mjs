import { readFile } from 'node:fs/promises';

import { createVehicle, expect, test } from '../support/fixtures.mjs';
import {
  chooseFile,
  createFuellyExport,
  FRENCH_SPREADSHEET,
  openVehicleMenuItem,
} from '../support/importFiles.mjs';

async function listServerRecords(api) {
  const [vehicle] = (await api.get('/vehicles')).items;
  const { items } = await api.get(`/vehicles/${vehicle.id}/changes?since=0`);
  return items
    .filter(({ resource, data }) => resource === 'record' && data)
    .map(({ data }) => data);
}

test('an export of another app becomes a vehicle with its history, once', async ({
  server,
  openPhone,
}) => {
  const api = await server.signIn({ premium: true });
  const phone = await openPhone(api);
  await phone.press('Import from another app');
  await chooseFile(phone, 'fuelups.csv', createFuellyExport(30));
  await phone.press('Import 30 records');
  await chooseFile(phone, 'fuelups.csv', createFuellyExport(30), 'Import another file');

  await phone.expectText('Nothing new');
  await phone.sync();
  expect(await listServerRecords(api)).toHaveLength(30);
});

test('a spreadsheet is imported through its column mapping and the answers', async ({
  server,
  openPhone,
}) => {
  const api = await server.signIn({ premium: false });
  await createVehicle(api);
  const phone = await openPhone(api);
  await openVehicleMenuItem(phone, 'Renault Clio', 'Import');
  await chooseFile(phone, 'suivi.csv', FRENCH_SPREADSHEET);
  await phone.press(/^Essence mise/);
  await phone.press('Fuel quantity', 'radio');
  await phone.press('Continue');
  await phone.expectText('The quantity “abc” isn’t a number.');
  await phone.press('Month first', 'radio');
  await phone.press('Import 2 records');
  await phone.press('Open the history');

  await phone.expectText('May 2025');
  await phone.sync();
  expect(await listServerRecords(api)).toContainEqual(
    expect.objectContaining({ date: '2025-05-01', odometer: 50_400, quantity: 38.5 }),
  );
});

test('the free limit is told before importing, and Undo removes the import', async ({
  server,
  openPhone,
}) => {
  const api = await server.signIn({ premium: false });
  const phone = await openPhone(api);
  await phone.press('Import from another app');
  await chooseFile(phone, 'fuelups.csv', createFuellyExport(30));
  await phone.expectText('10 records won’t fit');
  await phone.press('Import 20 records');
  await phone.press('Undo this import');
  await phone.press('Undo import');

  await phone.expectText('Import undone');
  await phone.sync();
  expect((await api.get('/vehicles')).items).toEqual([]);
});

test('a ZIP exported offline on the free plan restores the vehicle in another account', async ({
  server,
  openPhone,
}) => {
  const api = await server.signIn({ premium: false });
  const vehicle = await createVehicle(api);
  const expense = { kind: 'expense', category: 'tolls', date: '2026-03-02', notes: '=1+1' };
  await api.post('/records', {
    ...expense,
    vehicleId: vehicle.id,
    amountMinor: -850,
    currency: 'CHF',
  });
  const phone = await openPhone(api);
  await phone.setOnline(false);
  await openVehicleMenuItem(phone, 'Renault Clio', 'Export');
  const download = phone.page.waitForEvent('download');
  await phone.press('Export');
  const zip = await readFile(await (await download).path());

  const otherApi = await server.signIn({ email: 'buyer@example.com', premium: false });
  const otherPhone = await openPhone(otherApi);
  await otherPhone.press('Import from another app');
  await chooseFile(otherPhone, 'export.zip', zip);
  await otherPhone.press('Import 1 record');
  await otherPhone.expectText('1 record imported');
  await otherPhone.sync();
  expect(await listServerRecords(otherApi)).toMatchObject([{ ...expense, amountMinor: -850 }]);
});
