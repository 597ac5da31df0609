import { addDays, toLocalDate } from '../../domain/dates.js';
import { FREE_RECORD_LIMIT } from '../../domain/plans.js';
import { createVehicle, test } from '../support/fixtures.mjs';

const today = toLocalDate(Date.now());

async function dragModel(phone, distanceX, distanceY) {
  const { x, y } = await phone.page.getByRole('img', { name: /^3D model/ }).boundingBox();
  await phone.page.mouse.move(x + 20, y + 20);
  await phone.page.mouse.down();
  await phone.page.mouse.move(x + 40, y + 20, { steps: 2 });
  await phone.page.mouse.move(x + 40 + distanceX, y + 20 + distanceY, { steps: 3 });
  await phone.page.mouse.up();
}

test('Reminders', async ({ server, openPhone }) => {
  const { api, vehicles } = await server.seedDemo();
  await api.post('/reminders', {
    vehicleId: vehicles[0].id,
    title: 'Renew the residents’ parking permit for the town centre',
    dueDate: addDays(today, -12),
  });
  const phone = await openPhone(api);
  await phone.capture('reminders-garage');
  await phone.openVehicle('Renault Clio', 'Reminders');
  await phone.capture('reminders-list');
  await phone.press(/^Oil change/);
  await phone.capture('reminders-detail');
  await phone.press('Edit reminder');
  await phone.capture('reminders-editor');
  await phone.press('Close');
  await phone.press('Mark done');
  await phone.press(/^Parts serviced/);
  await phone.capture('reminders-part-selector');
  await phone.press('Done');
  await phone.press('Timing belt');
  await phone.capture('reminders-service');
  await phone.fill({ Odometer: '59150', Amount: '129' });
  await phone.press('Save');
  await phone.expectText('Last done');
  await phone.capture('reminders-rescheduled');
});

test('Reminders on the free plan', async ({ server, openPhone }) => {
  const api = await server.signIn({ premium: false });
  const { id } = await createVehicle(api);
  const expense = { kind: 'expense', date: today, amountMinor: 500, currency: 'EUR' };
  await api.createRecords(id, Array(FREE_RECORD_LIMIT).fill(expense));
  const phone = await openPhone(api);
  await phone.page.evaluate(() =>
    globalThis.kilomark.adapters.notifications.store.setState({ permissionAnswer: 'denied' }),
  );
  await phone.openVehicle('Renault Clio', 'Parts');
  await phone.capture('parts-locked');
  await phone.press('Reminders', 'tab');
  await phone.capture('reminders-empty');
  await phone.press('Add reminder');
  await phone.press('Save');
  await phone.capture('reminders-editor-errors');
  await phone.press('Close');
  await phone.press(/^Oil change/);
  await phone.capture('reminders-suggestion');
  await phone.press('Save');
  await phone.expectText('Notifications are off');
  await phone.capture('reminders-denied');
  await phone.press(/^Oil change/);
  await phone.press('Mark done');
  await phone.capture('reminders-limit');
});

test('Parts of a car', async ({ server, openPhone }) => {
  const phone = await openPhone((await server.seedDemo()).api);
  await phone.openVehicle('Renault Clio', 'Parts');
  await phone.getButton('Reset the view').waitFor();
  await phone.capture('parts-car');
  await dragModel(phone, 230, 0);
  await phone.capture('parts-car-turned');
  await phone.press('Reset the view');
  await phone.press(/^Engine oil/);
  await phone.capture('parts-sheet');
  await phone.press(/^Service life/);
  await phone.capture('parts-life-editor');
});

for (const vehicle of [
  { type: 'motorcycle', make: 'Yamaha', model: 'MT-07', fuelType: 'petrol' },
  { type: 'commercial', make: 'Renault', model: 'Trafic', fuelType: 'diesel' },
]) {
  test(`Parts of a ${vehicle.type} vehicle`, async ({ server, openPhone }) => {
    const api = await server.signIn({ premium: true });
    const { id } = await createVehicle(api, vehicle);
    const partIds = ['engine_oil', 'brake_front', 'tyre_front', 'tyre_rear', 'battery', 'coolant'];
    const service = { kind: 'maintenance', date: addDays(today, -300), odometer: 42_000, partIds };
    await api.createRecords(id, [service]);
    const phone = await openPhone(api);
    await phone.openVehicle(vehicle.make, 'Parts');
    await phone.getButton('Reset the view').waitFor();
    await phone.capture(`parts-${vehicle.type}`);
  });
}
