import Papa from 'papaparse';

import { addBusinessTrips, loadReport } from '../../../dev/testing/allowanceFixtures';
import { createOfflineDevice } from '../../../dev/testing/devices';
import { addVehicle } from '../../../dev/testing/logbookFixtures';
import { shareReportCsv, shareReportPdf } from './exportReport';

/** Exports both formats. Returns the CSV's `rows`, and the PDF's `html` and its plain `text`. */
async function exportReport({ user, vehicle: vehicleValues, ...tripValues } = {}) {
  const { account, adapters } = await createOfflineDevice({ user });
  const values = { plate: 'AB-123-CD', fiscalPower: 5, ...vehicleValues };
  const vehicle = await addVehicle(account, values);
  await addBusinessTrips(account, vehicle, { distancesKm: [1500.125, 2499.875], ...tripValues });
  const report = await loadReport(account, tripValues.year);
  await shareReportCsv(account, report);
  await shareReportPdf(account, report);

  const [csvFile] = adapters.files.sharedFiles;
  const [{ html, fileName }] = adapters.printer.sharedDocuments;
  return {
    fileNames: [csvFile.fileName, fileName],
    rows: Papa.parse(new TextDecoder().decode(csvFile.bytes)).data,
    html,
    text: html.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' '),
  };
}

const findValue = (rows, label) => rows.find(([firstCell]) => firstCell === label)[1];

test('the files are named after the year and the plate', async () => {
  expect((await exportReport()).fileNames).toEqual([
    'Mileage allowance 2025 AB-123-CD.csv',
    'Mileage allowance 2025 AB-123-CD.pdf',
  ]);
});

test('the CSV lists each trip', async () => {
  expect((await exportReport()).rows.slice(0, 3)).toEqual([
    ['Date', 'Vehicle', 'Plate', 'Purpose', 'Destination', 'Distance (km)'],
    ['2025-01-01', 'Renault Clio', 'AB-123-CD', 'Client meeting', 'Lyon, Part-Dieu', '1500.125'],
    ['2025-07-02', 'Renault Clio', 'AB-123-CD', 'Site survey', 'Grenoble', '2499.875'],
  ]);
});

test('the PDF lists each trip with distances that add up to the total', async () => {
  expect((await exportReport()).text).toContain(
    '1 01/01/2025 Client meeting Lyon, Part-Dieu 1 500,125 2 02/07/2025 Site survey Grenoble 2 499,875 Total 4 000,000',
  );
});

test('both formats spell out the formula and the electric bonus', async () => {
  const { rows, text } = await exportReport({
    vehicle: { fuelType: 'electric' },
    distancesKm: [3000, 3000],
  });
  expect(findValue(rows, 'Formula')).toBe('6000 km × 0.357 + 1395');
  expect(findValue(rows, 'Electric bonus of 20% (EUR)')).toBe('707.40');
  expect(findValue(rows, 'Allowance (EUR)')).toBe('4244.40');
  expect(text).toContain('6 000 km × 0,357 + 1 395 = 3 537,00 €');
  expect(text).toContain('Electric bonus 707,40 € Frais kilométriques Allowance 4 244,40 €');
});

test('the report is in km and euros for a user of miles and dollars', async () => {
  const { text } = await exportReport({ user: { units: 'mi', currency: 'USD' } });
  expect(text).toContain('4 000 km × 0,636 = 2 544,00 €');
});

test.each([
  [2025, 'Published', false],
  [2026, 'Provisional', true],
])('the scale of %i is marked %s', async (year, status, isProvisional) => {
  const { rows, text } = await exportReport({ year });
  expect(findValue(rows, 'Scale status')).toBe(status);
  expect(text.includes('Montant provisoire')).toBe(isProvisional);
});

test('text that begins like a formula stays text in the CSV', async () => {
  const { rows } = await exportReport({ purpose: '=1+1', destination: '@home' });
  expect(rows[1].slice(3, 5)).toEqual(["'=1+1", "'@home"]);
});

test('markup in any of the user’s texts stays text in the PDF', async () => {
  const markup = '<b>R&D</b>';
  const { html } = await exportReport({
    user: { displayName: markup },
    vehicle: { make: markup, plate: markup },
    purpose: markup,
    destination: markup,
  });
  expect(html).toContain('&lt;b&gt;R&amp;D&lt;/b&gt;');
  expect(html).not.toContain('<b>');
});
