import { generateRecords } from '../../dev/demo/generateRecords.mjs';
import { toLocalDate } from '../../domain/dates.js';
import { createVehicle, test } from '../support/fixtures.mjs';

const today = toLocalDate(Date.now());

async function capturePages(phone, name, pageCount) {
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
    await phone.capture(`${name}-${pageNumber}`);
    await phone.scroll(phone.page.viewportSize().height - 120);
  }
  await phone.scroll(-10_000);
}

const selectColumn = (phone, title, index) =>
  phone.page.getByRole('group', { name: title }).getByRole('button').nth(index).click();

test('Statistics of the demo logbook', async ({ server, openPhone }) => {
  const phone = await openPhone((await server.seedDemo()).api);
  await phone.openMenuItem('Statistics');
  await capturePages(phone, 'statistics-all-vehicles', 4);
  await phone.press('Choose vehicle');
  await phone.capture('statistics-vehicle-filter');
  await phone.press(/^Renault Clio/, 'radio');
  await selectColumn(phone, 'Cost per month', 1);
  await phone.capture('statistics-selected-month');
  await phone.press('Custom');
  await phone.pickDate('From', '2001-01-01');
  await phone.pickDate('To', '2001-12-31');
  await phone.capture('statistics-empty-period');
  await phone.openMenuItem('Garage');
  await phone.openVehicle('Renault Clio', 'Stats');
  await phone.press('All time');
  await capturePages(phone, 'statistics-tab', 3);
});

test('Statistics with no record, one record, then a second currency', async ({
  server,
  openPhone,
}) => {
  const api = await server.signIn({ premium: true });
  const phone = await openPhone(api);
  await phone.openMenuItem('Statistics');
  await phone.capture('statistics-no-vehicle');
  const vehicle = await createVehicle(api);
  await phone.sync();
  await phone.capture('statistics-no-record');

  const expense = { kind: 'expense', date: today, category: 'tolls', currency: 'EUR' };
  await api.createRecords(vehicle.id, [{ ...expense, amountMinor: 2378 }]);
  await phone.sync();
  await capturePages(phone, 'statistics-one-record', 2);
  await api.createRecords(vehicle.id, [
    { ...expense, amountMinor: 4000, currency: 'CHF' },
    { ...expense, amountMinor: -1500, kind: 'maintenance', category: null },
  ]);
  await phone.sync();
  await phone.capture('statistics-currencies-and-refund');
});

test('Statistics with 10,000 records, in miles', async ({ server, openPhone }) => {
  test.slow();
  const preferences = { units: 'mi', volumeUnit: 'usGal', economyUnit: 'mpgUs' };
  const api = await server.signIn({ premium: true, preferences });
  const records = generateRecords({ recordCount: 10_000, endDate: today });
  const vehicle = await createVehicle(api, {
    odometer: 0,
    initialOdometerAt: `${records[0].date}T00:00:00.000Z`,
  });
  await api.createRecords(vehicle.id, records);
  const phone = await openPhone(api);
  await phone.openMenuItem('Statistics');
  await phone.press('All time');
  await selectColumn(phone, 'Cost per year', 0);
  await capturePages(phone, 'statistics-large', 3);
});

test('Statistics on the free plan', async ({ server, openPhone }) => {
  const phone = await openPhone(await server.signIn());
  await phone.openMenuItem('Statistics');
  await phone.capture('statistics-locked');
});
