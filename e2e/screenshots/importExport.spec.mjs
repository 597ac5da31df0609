import { readFile } from 'node:fs/promises';

import { createVehicle, test } from '../support/fixtures.mjs';
import {
  chooseFile,
  createFuellyExport,
  FRENCH_SPREADSHEET,
  openVehicleMenuItem,
} from '../support/importFiles.mjs';

const BAD_LINES = ['abc', '-3', 'ten', 'x'].map(
  (gallons) => `"Wagon","Subaru Outback",0,1,0,${gallons},3.4,50,2022-12-01,,"","",0,0,,,""`,
);

test('Import of another app’s export', async ({ server, openPhone }) => {
  const phone = await openPhone(await server.signIn({ premium: false }));
  await phone.press(/^Import/);
  await phone.capture('import-start');
  await chooseFile(phone, 'workbook.csv', Uint8Array.of(0xff, 0xfe, 0x44, 0));
  await phone.capture('import-refused');

  const content = createFuellyExport(64, BAD_LINES);
  await chooseFile(phone, 'fuelups.csv', content, 'Choose another file');
  await phone.capture('import-preview');
  await phone.scroll(600);
  await phone.capture('import-preview-middle');
  await phone.press('Show all 4');
  await phone.capture('import-rejected-rows');
  await phone.press('Back');
  await phone.press('Import 20 records');
  await phone.capture('import-result');
  await chooseFile(phone, 'fuelups.csv', createFuellyExport(64), 'Import another file');
  await phone.getByText('Import duplicates too').scrollIntoViewIfNeeded();
  await phone.capture('import-duplicates');
  await phone.press('Back');
  await openVehicleMenuItem(phone, 'Subaru Outback', 'Import');
  await phone.capture('import-last');
});

test('Import of a spreadsheet', async ({ server, openPhone }) => {
  const api = await server.signIn({ premium: true });
  await createVehicle(api);
  const phone = await openPhone(api);
  await openVehicleMenuItem(phone, 'Renault Clio', 'Import');
  await chooseFile(phone, 'Suivi de la voiture 2025.csv', FRENCH_SPREADSHEET);
  await phone.capture('import-mapping');
  await phone.press(/^Essence mise/);
  await phone.capture('import-mapping-sheet');
  await phone.press('Fuel quantity', 'radio');
  await phone.press('Continue');
  await phone.capture('import-preview-spreadsheet');
});

test('Import of trip distances', async ({ server, openPhone }) => {
  const phone = await openPhone(await server.signIn({ premium: true }));
  await phone.press(/^Import/);
  const content = 'Date,Trip (km),Litres,Cost\n2025-01-01,480,30,50\n2025-01-10,500,35,60';
  await chooseFile(phone, 'fills.csv', content);
  await phone.capture('import-mapping-trips');
  await phone.press('Continue');
  await phone.page.getByRole('textbox', { name: /odometer/i }).fill('80000');
  await phone.expectText('7.0');
  await phone.capture('import-last-odometer');
});

test('Import of a long history', async ({ server, openPhone }) => {
  const phone = await openPhone(await server.signIn({ premium: true }));
  await phone.press(/^Import/);
  await chooseFile(phone, 'fuelups.csv', createFuellyExport(3000));
  await phone.press(/^Import 3,000/);
  await phone.capture('import-progress');
});

test('Export of an empty account', async ({ server, openPhone }) => {
  const phone = await openPhone(await server.signIn());
  await phone.openMenuItem('Settings');
  await phone.press(/^Export/);
  await phone.capture('export-empty');
  await phone.press('Add a vehicle');
  await phone.getField('Make').waitFor();
});

test('Export', async ({ server, openPhone }) => {
  const phone = await openPhone((await server.seedDemo()).api);
  await openVehicleMenuItem(phone, 'Renault Clio', 'Export');
  await phone.expectText('In the ZIP');
  await phone.capture('export');
  await phone.setOnline(false);
  await phone.press('Export');
  await phone.expectText('left out');
  await phone.capture('export-missing-files');

  await phone.setOnline(true);
  const download = phone.page.waitForEvent('download');
  await phone.press('Try again');
  await phone.expectText('Your ZIP is ready');
  await phone.capture('export-result');

  const zip = await readFile(await (await download).path());
  const otherPhone = await openPhone(
    await server.signIn({ email: 'buyer@example.com', premium: true }),
  );
  await otherPhone.press(/^Import/);
  await chooseFile(otherPhone, 'Kilomark.zip', zip);
  await otherPhone.expectText('Will be added');
  await otherPhone.capture('import-preview-archive');
  await otherPhone.press(/^Import \d+ items/);
  await otherPhone.expectText('items imported');
  await otherPhone.capture('import-result-archive');
});
