import { toLocalDate } from '../../domain/dates.js';
import { createVehicle, test } from '../support/fixtures.mjs';

const today = toLocalDate(Date.now());

test('Garage and vehicle page', async ({ server, openPhone }) => {
  const phone = await openPhone((await server.seedDemo()).api);
  await phone.capture('garage');
  await phone.press('Open menu');
  await phone.capture('garage-drawer');
  await phone.press('Garage', 'menuitem');
  await phone.openVehicle('Renault Clio');
  await phone.capture('vehicle-overview');
  await phone.scroll();
  await phone.capture('vehicle-overview-end');
  await phone.press('Vehicle menu');
  await phone.capture('vehicle-menu');
  await phone.press('Delete');
  await phone.capture('vehicle-delete');
  await phone.press('Cancel');
  await phone.press('Vehicle menu');
  await phone.press('Recurring expenses');
  await phone.capture('recurring-list');
  await phone.press(/^Insurance/);
  await phone.capture('recurring-editor');
});

test('History', async ({ server, openPhone }) => {
  const phone = await openPhone((await server.seedDemo()).api);
  await phone.openVehicle('Renault Clio', 'History');
  await phone.capture('history');
  await phone.press('Expenses');
  await phone.press('Date');
  await phone.capture('history-periods');
  await phone.press('Custom', 'radio');
  await phone.capture('history-filtered');
  await phone.press('All');
  await phone.press('Search');
  await phone.page.getByRole('searchbox').fill('turbo');
  await phone.capture('history-no-match');
  await phone.press('Show all records');
  await phone.page
    .getByRole('button', { name: /^Full tank/ })
    .first()
    .click();
  await phone.capture('history-record');
  await phone.press('Delete');
  await phone.capture('history-undo');
});

test('Record editor', async ({ server, openPhone }) => {
  const phone = await openPhone((await server.seedDemo()).api);
  await phone.openVehicle('Renault Clio');
  await phone.press('Add record');
  await phone.capture('editor-kinds');
  await phone.press(/^Fuel A fill/);
  await phone.press('Save');
  await phone.capture('editor-fuel-invalid');
  await phone.fill({ Odometer: '59712', Total: '66.60', Quantity: '37' });
  await phone.expectText('on this tank');
  await phone.capture('editor-fuel');
  await phone.fill({ Odometer: '60400' });
  await phone.press('Save');
  await phone.expectText('Did you miss a fill-up?');
  await phone.capture('editor-missed-fill');
  await phone.press('No');
  await phone.expectText('Check the figures');
  await phone.press('Go back');
  await phone.press('Maintenance', 'radio');
  await phone.capture('editor-maintenance');
  await phone.press('Expense', 'radio');
  await phone.press('Tolls');
  await phone.capture('editor-expense');
  await phone.press('Currency: EUR');
  await phone.capture('editor-currency');
  await phone.press(/^CHF/, 'radio');
  await phone.press('Mileage', 'radio');
  await phone.capture('editor-mileage');
  await phone.press('Close');
  await phone.capture('editor-discard');
});

test('A new account', async ({ server, openPhone }) => {
  const phone = await openPhone(await server.signIn());
  await phone.capture('new-garage');
  await phone.press('Add your first vehicle');
  await phone.capture('new-vehicle');
  await phone.page.getByRole('combobox', { name: 'Type' }).selectOption('motorcycle');
  await phone.fill({ Make: 'Yamaha', VIN: 'JYARM0410IA000001' });
  await phone.press('Save');
  await phone.capture('new-vehicle-invalid');
  await phone.fill({ Model: 'MT-07', Odometer: '12 400', VIN: '' });
  await phone.press('Save');
  await phone.openVehicle('Yamaha');
  await phone.capture('new-overview');
  await phone.press('History', 'tab');
  await phone.capture('new-history');
  await phone.press('Vehicle menu');
  await phone.press('Recurring expenses');
  await phone.capture('new-recurring');
});

test('Long texts, offline and refused edits', async ({ server, openPhone }) => {
  const api = await server.signIn({ premium: true });
  await createVehicle(api, {
    type: 'motorcycle',
    make: 'Yamaha',
    model: 'MT-07',
    odometer: 12_400,
  });
  const van = await createVehicle(api, {
    type: 'commercial',
    make: 'Mercedes-Benz',
    model: 'Sprinter 317 CDI Long High Roof',
    plate: 'WW-123-AB',
    fuelType: 'diesel',
    odometer: 1_234_567,
  });
  const title = 'Gearbox overhaul with a new clutch, flywheel and both drive shafts';
  await api.createRecords(van.id, [
    {
      kind: 'maintenance',
      date: today,
      title,
      amountMinor: 1_245_090,
      currency: 'EUR',
      notes: title,
    },
    { kind: 'expense', date: today, category: 'tolls', amountMinor: -4000, currency: 'CHF' },
  ]);
  const phone = await openPhone(api);
  await phone.capture('long-garage');
  await phone.setOnline(false);
  await phone.press(/^Expense, Mercedes/);
  await phone.fill({ Amount: '23.78' });
  await phone.press('Save');
  await phone.openVehicle('Mercedes');
  await phone.capture('long-overview');
  await phone.press('History', 'tab');
  await phone.capture('long-history-offline');

  await api.delete(`/vehicles/${van.id}`);
  await phone.setOnline(true);
  await phone.expectText('no longer here');
  await phone.capture('long-vehicle-gone');
  await phone.press('Open the Garage');
  await phone.capture('long-garage-not-saved');
  await phone.press('Review');
  await phone.capture('long-not-saved');
});
