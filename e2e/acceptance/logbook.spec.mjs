import { generateRecords } from '../../dev/demo/generateRecords.mjs';
import { addDays, toLocalDate } from '../../domain/dates.js';
import { createVehicle, expect, test } from '../support/fixtures.mjs';

const today = toLocalDate(Date.now());

async function listServerRecords(api, vehicle) {
  const { items } = await api.get(`/vehicles/${vehicle.id}/changes?since=0`);
  return items.filter(({ deleted }) => !deleted).map(({ data }) => data);
}

test('a first car at 50,000 km is one card in the Garage', async ({ server, openPhone }) => {
  const phone = await openPhone(await server.signIn());
  await phone.press('Add your first vehicle');
  await phone.fill({ Make: 'Renault', Model: 'Clio', Odometer: '50000' });
  await phone.press('Save');
  await expect(phone.getButton(/^Renault Clio 50,000 km/)).toHaveCount(1);
});

test('a fill below the odometer is saved only after confirmation', async ({
  server,
  openPhone,
}) => {
  const api = await server.signIn();
  const vehicle = await createVehicle(api);
  const phone = await openPhone(api);
  await phone.press('Fuel, Renault Clio');
  await phone.fill({ Odometer: '49000', Total: '60', Quantity: '35' });
  await phone.press('Save');
  await phone.expectText('49,000 km is lower than the earlier reading of 50,000 km');
  await phone.press('Go back');
  await phone.sync();
  expect(await listServerRecords(api, vehicle)).toEqual([]);

  await phone.press('Save');
  await phone.press('Save anyway');
  await expect.poll(() => listServerRecords(api, vehicle)).toMatchObject([{ odometer: 49_000 }]);
});

test('a user of miles and gallons enters and reads those, and the server gets km and litres', async ({
  server,
  openPhone,
}) => {
  const preferences = { units: 'mi', volumeUnit: 'usGal', economyUnit: 'mpgUs', currency: 'USD' };
  const api = await server.signIn({ preferences });
  const vehicle = await createVehicle(api, { odometer: 0 });
  const firstFill = {
    kind: 'fuel',
    date: addDays(today, -7),
    odometer: 0,
    quantity: 40,
    fullTank: true,
  };
  await api.createRecords(vehicle.id, [firstFill]);
  const phone = await openPhone(api, { locale: 'en-US' });
  await phone.press('Fuel, Renault Clio');
  await phone.fill({ Odometer: '400', Price: '3.25', Quantity: '10' });
  await phone.expectText('40.0 mpg on this tank');
  await phone.press('Save');
  await expect
    .poll(async () => (await listServerRecords(api, vehicle)).at(-1))
    .toMatchObject({ odometer: 643.738, quantity: 37.854118, amountMinor: 3250, currency: 'USD' });
});

test('a deleted record comes back with Undo', async ({ server, openPhone }) => {
  const api = await server.signIn();
  const vehicle = await createVehicle(api);
  await api.createRecords(vehicle.id, [{ kind: 'odometer', date: today, odometer: 50_500 }]);
  const phone = await openPhone(api);
  await phone.openVehicle('Renault Clio', 'History');
  await phone.press(/^Mileage .*50,500/);
  await phone.press('Delete');
  await phone.expectText('No records yet');
  await phone.press('Undo');
  await expect(phone.getButton(/^Mileage .*50,500/)).toBeVisible();
});

test('a vehicle is deleted only after the typed confirmation', async ({ server, openPhone }) => {
  const api = await server.signIn();
  await createVehicle(api);
  const phone = await openPhone(api);
  await phone.openVehicle('Renault Clio');
  await phone.press('Vehicle menu');
  await phone.press('Delete');
  await expect(phone.getButton('Delete vehicle')).toBeDisabled();
  await phone.fill({ 'Type “delete” to confirm': 'Delete' });
  await phone.press('Delete vehicle');
  await phone.expectText('Add your first vehicle');
  await expect.poll(async () => (await api.get('/vehicles')).items).toEqual([]);
});

test('History loads older records as it scrolls', async ({ server, openPhone }) => {
  const api = await server.signIn({ premium: true });
  const vehicle = await createVehicle(api, { odometer: 0 });
  await api.createRecords(vehicle.id, generateRecords({ recordCount: 160, endDate: today }));
  const phone = await openPhone(api);
  await phone.openVehicle('Renault Clio', 'History');
  await expect(async () => {
    await phone.scroll(4000);
    await expect(phone.getByText('Service 1', { exact: true })).toBeVisible({ timeout: 500 });
  }).toPass({ timeout: 60_000 });
});
